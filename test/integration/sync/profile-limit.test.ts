import { buildMeal, buildProfile } from '@test/fixtures/builders';
import { startTestServer } from '@test/server/start-test-server';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { countUnsyncedRecords } from '@/db/dirty-records';
import { createMeal, findMeal } from '@/db/meals';
import { createProfile, deleteProfile, updateProfile } from '@/db/profiles';
import { listOverLimitProfileIds } from '@/db/rejected-records';
import { runSync } from '@/sync/run-sync';

import { setPlan } from './server-operations';
import { syncInOrder } from './sync-phone';
import { createTwoPhones } from './two-phones';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Each phone creates a third profile, and that of the second phone arrives last. */
async function exceedLimit() {
  const phones = await createTwoPhones(server);
  const { first, second } = phones;
  createProfile(first.database, buildProfile({ name: 'Son' }));
  const daughter = createProfile(second.database, buildProfile({ name: 'Daughter' }));
  const daughterMeal = createMeal(second.database, buildMeal(daughter.id));
  await syncInOrder(first, second);
  return { ...phones, daughter, daughterMeal };
}

it('keeps a rejected profile and its records on their phone', async () => {
  const { second, daughter, daughterMeal } = await exceedLimit();

  expect(listOverLimitProfileIds(second.database)).toEqual([daughter.id]);
  expect(findMeal(second.database, daughterMeal.id)).toEqual(daughterMeal);
});

it('does not push them again while the plan has no room', async () => {
  const { second } = await exceedLimit();
  const pushSpy = vi.spyOn(second.api, 'pushRecords');

  await runSync(second);

  expect(pushSpy).not.toHaveBeenCalled();
});

it('syncs them after an upgrade', async () => {
  const { client, first, second, daughterMeal } = await exceedLimit();
  await setPlan(server, client.account.id, 'pro');

  await syncInOrder(second, first);

  expect(findMeal(first.database, daughterMeal.id)).toEqual(daughterMeal);
});

it('syncs them after another phone deletes a profile', async () => {
  const { first, second, dad, daughterMeal } = await exceedLimit();
  deleteProfile(first.database, dad.id);

  await syncInOrder(first, second, first);

  expect(findMeal(first.database, daughterMeal.id)).toEqual(daughterMeal);
});

it('syncs the records when the profile is accepted through an edit', async () => {
  const { first, second, dad, daughter, daughterMeal } = await exceedLimit();
  deleteProfile(first.database, dad.id);
  updateProfile(second.database, { ...daughter, name: 'Eldest' });

  await syncInOrder(first, second, first);

  expect(findMeal(first.database, daughterMeal.id)).toEqual(daughterMeal);
});

it('leaves nothing unsynced after the rejected profile is deleted', async () => {
  const { second, daughter } = await exceedLimit();
  deleteProfile(second.database, daughter.id);

  await runSync(second);

  expect(countUnsyncedRecords(second.database)).toBe(0);
});
