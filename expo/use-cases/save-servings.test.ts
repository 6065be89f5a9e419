import { buildMeal, buildProfile } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { createMeal, findMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';

import { saveServings } from './save-servings';

it('saves no serving when one of them fails', async () => {
  const database = await createPhoneDatabase();
  const profile = createProfile(database, buildProfile());
  const meal = createMeal(database, buildMeal(profile.id, { status: 'pendingReview' }));
  const servings = [
    { profileId: profile.id, portion: 1 },
    { profileId: 'unknown', portion: 1 },
  ];

  expect(() => saveServings(database, { meal, servings })).toThrow('No profile has id unknown');
  expect(findMeal(database, meal.id).status).toBe('pendingReview');
});
