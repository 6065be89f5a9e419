import { buildGoal, buildProfile, TODAY } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { listGoals, saveGoal } from '@/db/goals';
import { createProfile, listProfiles } from '@/db/profiles';

import { saveEditedProfile, saveNewProfile } from './save-profile';

const TARGETS = { kcal: 1600, proteinG: 80, carbsG: 200, fatG: 53, waterMl: 1600, steps: 0 };
const NO_CHANGES = { changedDetails: {}, changedTargets: {}, newWeightKg: null };

it('stores no profile if its first measurement cannot be stored', async () => {
  const database = await createPhoneDatabase();
  const input = { details: buildProfile(), targets: TARGETS, newWeightKg: 9000 };

  expect(() => saveNewProfile(database, input)).toThrow(/weightKg/);

  expect(listProfiles(database)).toEqual([]);
});

it('overwrites a goal that another time zone dated tomorrow', async () => {
  const database = await createPhoneDatabase();
  const profile = createProfile(database, buildProfile());
  saveGoal(database, profile.id, buildGoal({ effectiveDate: '2027-01-08', kcal: 2500 }));

  saveEditedProfile(database, { ...NO_CHANGES, profile, changedTargets: TARGETS });

  expect(listGoals(database, profile.id)).toMatchObject([
    { effectiveDate: TODAY, kcal: 1600 },
    { effectiveDate: '2027-01-08', kcal: 1600 },
  ]);
});

it.each([
  ['goal', { changedTargets: { kcal: 1600 } }],
  ['profile', { changedDetails: { name: 'Olena' } }],
])('writes no other record than the changed %s', async (resource, changes) => {
  const database = await createPhoneDatabase();
  const profile = createProfile(database, buildProfile());
  const changedResources = [];
  database.subscribe((change) => changedResources.push(...change.resources));

  saveEditedProfile(database, { ...NO_CHANGES, ...changes, profile });

  expect(changedResources).toEqual([resource]);
});
