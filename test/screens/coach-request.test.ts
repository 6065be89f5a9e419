import { sendQuestion } from '@test/app/coach';
import { API_URL, backend, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { renderApp } from '@test/app/render-app';
import {
  buildGoal,
  buildMeal,
  buildMealTime,
  buildProfile,
  buildWaterEntry,
  TODAY,
} from '@test/fixtures/builders';
import { http } from 'msw';

import { saveGoal } from '@/db/goals';
import { storeCachedDays } from '@/db/health-cache/cached-days';
import { createMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';
import { createWaterEntry } from '@/db/water-entries';
import { openHealthCache } from '@/use-cases/account-storage';
import { createAppRuntime } from '@/use-cases/app-runtime';
import { bindHealthProfile } from '@/use-cases/health-binding';

const HEALTH_DAYS = [{ date: TODAY, steps: 8200, activeKcal: 400, sleepMinutes: 450 }];

async function connectHealthStore(services, profileId) {
  services.healthReader.setAccess('granted');
  services.healthReader.setDays(HEALTH_DAYS);
  bindHealthProfile(createAppRuntime(services), backend.account.id, profileId);
  storeCachedDays(await openHealthCache(services, backend.account.id), profileId, HEALTH_DAYS);
}

/** Returns the body as sent: the schema of the mock backend would strip an extra field. */
async function captureRequestBody(question) {
  let body;
  mockServer.use(
    http.post(`${API_URL}/ai/coach`, async ({ request }) => {
      body = await request.clone().json();
    }),
  );
  await sendQuestion(question);
  return body;
}

it('holds only the question, today’s goals and 7 daily summaries', async () => {
  const { services, database, profile } = await createSignedInPhone();
  saveGoal(database, profile.id, buildGoal({ effectiveDate: TODAY, kcal: 1800 }));
  createMeal(database, buildMeal(profile.id, buildMealTime('2026-12-31T13:00')));
  createMeal(database, buildMeal(profile.id, buildMealTime('2027-01-01T13:00')));
  createWaterEntry(database, buildWaterEntry(profile.id));
  await connectHealthStore(services, profile.id);
  await renderApp(services, '/coach');
  await sendQuestion('What is a good breakfast?');

  const body = await captureRequestBody(' How was my week? ');

  expect(body).toEqual({
    language: 'en',
    question: 'How was my week?',
    goals: { kcal: 1800, proteinG: 100, carbsG: 250, fatG: 67, waterMl: 2000, steps: 8000 },
    dailySummaries: [
      { date: '2027-01-01', kcal: 155, proteinG: 13, carbsG: 1, fatG: 11 },
      { date: '2027-01-02' },
      { date: '2027-01-03' },
      { date: '2027-01-04' },
      { date: '2027-01-05' },
      { date: '2027-01-06' },
      { date: '2027-01-07', waterMl: 250, steps: 8200, sleepMinutes: 450 },
    ],
  });
});

it('holds no records or health data of another profile', async () => {
  const { services, database } = await createSignedInPhone();
  // Profiles are ordered by `createdAt`, and the first one is active.
  jest.advanceTimersByTime(1);
  const otherProfile = createProfile(database, buildProfile({ name: 'Dad' }));
  createMeal(database, buildMeal(otherProfile.id));
  await connectHealthStore(services, otherProfile.id);
  await renderApp(services, '/coach');

  const body = await captureRequestBody('How was my week?');

  expect(body.dailySummaries.at(-1)).toEqual({ date: '2027-01-07' });
});
