import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { screen, userEvent } from '@testing-library/react-native';
import { createOfflinePhone } from '@test/app/offline-phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { TODAY, YESTERDAY } from '@test/fixtures/builders';

import { listGoals } from '@/db/goals';
import { createMeasurement, listMeasurements } from '@/db/measurements';
import { listProfiles, updateProfile } from '@/db/profiles';

async function openNewProfile(birthYearText) {
  const phone = await createOfflinePhone();
  await renderApp(phone.services, '/profiles/new');
  await fillField('Birth year', birthYearText);
  return phone;
}

/** The form under the dialog has a field with the same label. */
async function fillDialogHeight(text) {
  await userEvent.paste(screen.getAllByLabelText('Height').at(-1), text);
}

async function saveAdultSuggestion() {
  await pressControl('Continue');
  await pressControl('Use these goals');
  await pressControl('Save');
}

it('asks an adult for what it lacks, and saves the answers with the goals', async () => {
  const { database } = await openNewProfile('');
  await fillField('Name', 'Dad');
  await pressControl('Male', 'radio');

  await pressControl('Suggest goals');
  await fillField('Year of birth', '1997');
  await pressControl('Continue');
  await fillDialogHeight('180');
  await fillField('Weight', '80');
  await pressControl(/^Moderately active/, 'radio');
  await saveAdultSuggestion();

  const profile = listProfiles(database).at(-1);
  expect(profile).toMatchObject({ birthYear: 1997, heightCm: 180 });
  expect(listMeasurements(database, profile.id)).toMatchObject([{ date: TODAY, weightKg: 80 }]);
  expect(listGoals(database, profile.id)).toMatchObject([
    { kcal: 2759, proteinG: 138, carbsG: 345, fatG: 92, waterMl: 2000, steps: 8000 },
  ]);
});

it('keeps the suggestion if the second tap on Continue hits Cancel', async () => {
  await openNewProfile('');
  await pressControl('Suggest goals');
  await fillField('Year of birth', '2019');

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Use these goals' })).toBeOnTheScreen();
});

it('adds the height that it asked for to an existing profile', async () => {
  const { services, database, profile } = await createOfflinePhone();
  updateProfile(database, { ...profile, heightCm: null });
  await renderApp(services, `/profiles/${profile.id}`);

  await pressControl('Suggest goals');
  await fillDialogHeight('165,1');
  await fillField('Weight', '75');
  await saveAdultSuggestion();

  expect(listProfiles(database)[0].heightCm).toBe(165.1);
});

it('does not record a known weight again', async () => {
  const { services, database, profile } = await createOfflinePhone({
    preferences: { units: 'us' },
  });
  const measurement = { ...createEmptyMeasurement(YESTERDAY), weightKg: 64 };
  createMeasurement(database, { ...measurement, profileId: profile.id });
  await renderApp(services, `/profiles/${profile.id}`);

  await pressControl('Suggest goals');
  await saveAdultSuggestion();

  expect(listMeasurements(database, profile.id)).toMatchObject([measurement]);
});

it('suggests for a child without asking for a weight, and names the source', async () => {
  await openNewProfile('2018');

  await pressControl('Suggest goals');

  expect(screen.getByText('1,700 kcal a day')).toBeOnTheScreen();
  expect(screen.getByText(/Dietary Guidelines for Americans/)).toBeOnTheScreen();
});

it('explains that a child under 2 gets no suggestion', async () => {
  await openNewProfile('2026');

  await pressControl('Suggest goals');

  expect(screen.getByText(/doesn’t suggest goals for children under 2/)).toBeOnTheScreen();
});
