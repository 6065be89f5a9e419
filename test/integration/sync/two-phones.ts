import type { Meal } from '@miska/core/meals/meal';
import type { Profile } from '@miska/core/profiles/profile';
import { buildMeal, buildProfile } from '@test/fixtures/builders';
import type { SignedInClient } from '@test/server/api-client';
import type { TestServer } from '@test/server/start-test-server';

import { createMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';

import { createSyncPhone, syncInOrder, type SyncPhone } from './sync-phone';

interface TwoPhones {
  client: SignedInClient;
  first: SyncPhone;
  second: SyncPhone;
  mum: Profile;
  dad: Profile;
  /** Belongs to `mum`. Its photo, `photo.jpg`, is on the first phone. */
  meal: Meal;
}

/** Creates a free account whose two phones have synced two profiles and one meal. */
export async function createTwoPhones(server: TestServer): Promise<TwoPhones> {
  const client = await server.signIn();
  const first = await createSyncPhone(server.url, client);
  const second = await createSyncPhone(server.url, client);
  const mum = createProfile(first.database, buildProfile({ name: 'Mum' }));
  const dad = createProfile(first.database, buildProfile({ name: 'Dad' }));
  const meal = createMeal(first.database, buildMeal(mum.id, { photoUri: 'photo.jpg' }));
  await syncInOrder(first, second);
  return { client, first, second, mum, dad, meal };
}
