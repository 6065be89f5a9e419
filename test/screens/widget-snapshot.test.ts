import { randomUUID } from 'node:crypto';

import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { advanceTime, pressControl, renderApp, setAppState } from '@test/app/render-app';
import { buildAccount, buildMeal, buildProfile, NOW } from '@test/fixtures/builders';

import { createMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';

let services, database, profile;

beforeEach(async () => {
  ({ services, database, profile } = await createSignedInPhone());
  createMeal(database, buildMeal(profile.id));
});

function getSnapshot() {
  return services.watchBridge.getWidgetSnapshot();
}

it('holds the day of the active profile', async () => {
  await renderApp(services);

  expect(getSnapshot()).toEqual({
    accountId: buildAccount().id,
    profileId: profile.id,
    profileName: 'Mum',
    date: '2027-01-07',
    kcalEaten: 155,
    kcalGoal: 2000,
    waterMl: 0,
    waterGoalMl: 2000,
    units: 'metric',
    language: 'en',
  });
});

it('follows added water', async () => {
  await renderApp(services);

  await pressControl('+250 ml of water');

  expect(getSnapshot().waterMl).toBe(250);
});

it('follows a profile switch', async () => {
  createProfile(database, buildProfile({ name: 'Dad' }));
  await renderApp(services);

  await pressControl('Dad', 'radio');

  expect(getSnapshot()).toMatchObject({ profileName: 'Dad', kcalEaten: 0 });
});

it.each([
  ['US', { units: 'us' }],
  ['Українська', { language: 'uk' }],
])('follows the setting %s', async (optionName, expectedFields) => {
  await renderApp(services, '/settings');

  await pressControl(optionName, 'radio');

  expect(getSnapshot()).toMatchObject(expectedFields);
});

it('follows a meal that a sync delivers while Today is not mounted', async () => {
  await renderApp(services, '/settings');
  const pushedMeal = backend.records.find((record) => record.type === 'meal');
  backend.records.push({ ...pushedMeal, id: randomUUID(), updatedAt: NOW.toISOString() });

  await setAppState('active');

  expect(getSnapshot().kcalEaten).toBe(310);
});

it('starts the new day at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:59'));
  await renderApp(services);

  await advanceTime(60_000);

  expect(getSnapshot()).toMatchObject({ date: '2027-01-08', kcalEaten: 0 });
});
