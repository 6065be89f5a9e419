import { screen } from '@testing-library/react-native';
import { holdMicrophone } from '@test/app/log-meal';
import { listStoredMeals } from '@test/app/meal-editor';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { buildMeal, buildMealTime, buildProfile } from '@test/fixtures/builders';

import { createMeal } from '@/db/meals';
import { createProfile, listProfiles } from '@/db/profiles';

// Every test starts on Today. Each pressControl and holdMicrophone call is one tap.

async function renderToday(lastLogMealTab = 'text') {
  const { services, database, profile } = await createSignedInPhone({
    preferences: { lastLogMealTab },
  });
  createMeal(database, buildMeal(profile.id, buildMealTime('2027-01-06T13:00')));
  await renderApp(services);
}

/** A field that does not open focused would cost another tap. */
async function fillFocusedField(label, text) {
  expect(screen.getByLabelText(label)).toHaveProp('autoFocus', true);
  await fillField(label, text);
}

it('water takes 1 tap and no AI action', async () => {
  await renderToday();

  await pressControl('+250 ml of water');

  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(0);
});

it('a frequent meal takes 1 tap and no AI action', async () => {
  await renderToday();

  await pressControl('Repeat Boiled eggs, 155 kcal');

  expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(0);
});

it('calories only take 3 taps and no AI action', async () => {
  await renderToday();

  await pressControl('Log meal');
  await pressControl('Enter manually');
  await fillFocusedField('Calories', '600');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 600 kcal/)).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(0);
});

it('a typed meal takes 3 taps and 1 AI action', async () => {
  await renderToday('text');

  await pressControl('Log meal');
  await fillFocusedField('What did you eat?', 'two boiled eggs and toast');
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(1);
});

it('a spoken meal takes 4 taps and 1 AI action', async () => {
  await renderToday('voice');

  await pressControl('Log meal');
  await holdMicrophone();
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(1);
});

it('a photographed meal takes 4 taps and 1 AI action', async () => {
  await renderToday('photo');

  await pressControl('Log meal');
  await pressControl('Take photo');
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
  expect(backend.account.aiUsage.used).toBe(1);
});

it('one typed dinner for four takes 6 taps and 1 AI action', async () => {
  const phone = await createSignedInPhone({ account: { plan: 'pro' } });
  // A later `createdAt` keeps Mum the first profile, and so the active one.
  jest.advanceTimersByTime(1);
  for (const name of ['Dad', 'Son', 'Daughter']) {
    createProfile(phone.database, buildProfile({ name }));
  }
  await renderApp(phone.services);

  await pressControl('Log meal');
  await fillFocusedField('What did you eat?', 'two boiled eggs and toast');
  await pressControl('Estimate');
  await pressControl('Dad', 'checkbox');
  await pressControl('Son', 'checkbox');
  await pressControl('Daughter', 'checkbox');
  await pressControl('Save');

  const mealCounts = listProfiles(phone.database).map(
    ({ id }) => listStoredMeals(phone, id).length,
  );
  expect(mealCounts).toEqual([1, 1, 1, 1]);
  expect(backend.account.aiUsage.used).toBe(1);
});
