import {
  buildMealRecord,
  buildProfileRecord,
  buildTombstone,
  EARLIER_INSTANT,
  LATER_INSTANT,
  pullPage,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { describe, expect } from 'vitest';

import { dumpDatabase, runInParallel, setPlan, test } from './fixtures';

const profile = buildProfileRecord();
const otherProfile = buildProfileRecord({ name: 'Child' });
const meal = buildMealRecord(profile.id);

function buildProfiles(count) {
  return Array.from({ length: count }, () => buildProfileRecord());
}

describe("a profile's tombstone", () => {
  const tombstone = buildTombstone(profile, EARLIER_INSTANT);

  test('wins over a later version of the profile', async ({ client }) => {
    await pushRecords(client, [profile]);

    expect(await pushRecords(client, [tombstone])).toEqual(['accepted']);
    expect(await pullRecords(client)).toEqual([tombstone]);
  });

  test('erases the records of that profile only', async ({ client }) => {
    const otherMeal = buildMealRecord(otherProfile.id);
    await pushRecords(client, [profile, otherProfile, meal, otherMeal]);

    await pushRecords(client, [tombstone]);

    expect(await pullRecords(client)).toEqual([otherProfile, otherMeal, tombstone]);
  });

  test('is final for a profile that the server never saw', async ({ client }) => {
    await pushRecords(client, [tombstone]);

    expect(await pushRecords(client, [profile, meal])).toEqual(['superseded', 'superseded']);
    expect(await pullRecords(client)).toEqual([tombstone]);
  });

  test('discards the records that precede it in its batch', async ({ client }) => {
    const outcomes = await pushRecords(client, [profile, meal, tombstone]);

    expect(outcomes).toEqual(['superseded', 'superseded', 'accepted']);
    expect(await pullRecords(client)).toEqual([tombstone]);
  });

  test('is superseded when it is pushed again', async ({ client }) => {
    await pushRecords(client, [tombstone]);

    expect(await pushRecords(client, [tombstone])).toEqual(['superseded']);
  });
});

describe('a meal that moves to another profile', () => {
  const movedMeal = { ...meal, profileId: otherProfile.id, updatedAt: LATER_INSTANT };

  test('stays one record', async ({ client }) => {
    await pushRecords(client, [profile, otherProfile, meal]);

    await pushRecords(client, [movedMeal]);

    expect(await pullRecords(client)).toEqual([profile, otherProfile, movedMeal]);
  });

  test('survives the deletion of its former profile in the same batch', async ({ client }) => {
    await pushRecords(client, [profile, otherProfile, meal]);

    await pushRecords(client, [movedMeal, buildTombstone(profile)]);

    expect(await pullRecords(client)).toContainEqual(movedMeal);
  });

  test('leaves a tombstone when its new profile is deleted', async ({ client }) => {
    await pushRecords(client, [profile, otherProfile, meal]);
    const { cursor } = await pullPage(client);
    await pushRecords(client, [movedMeal]);

    await pushRecords(client, [buildTombstone(otherProfile)]);

    expect(await pullRecords(client, cursor)).toEqual([
      buildTombstone(movedMeal),
      buildTombstone(otherProfile),
    ]);
  });

  test('leaves no content when its new profile is deleted', async ({ server, client }) => {
    const data = { ...meal.data, inputText: 'Private meal' };
    await pushRecords(client, [profile, otherProfile, meal, { ...movedMeal, data }]);

    await pushRecords(client, [buildTombstone(otherProfile)]);

    expect(await dumpDatabase(server)).not.toContain('Private meal');
  });

  test('is deleted from its former profile if the new one is deleted', async ({ client }) => {
    await pushRecords(client, [profile, meal, buildTombstone(otherProfile)]);
    const { cursor } = await pullPage(client);

    expect(await pushRecords(client, [movedMeal])).toEqual(['superseded']);
    expect(await pullRecords(client, cursor)).toEqual([buildTombstone(meal)]);
  });

  test('is kept if the move to a deleted profile is the earlier edit', async ({ client }) => {
    await pushRecords(client, [profile, meal, buildTombstone(otherProfile)]);

    await pushRecords(client, [{ ...movedMeal, updatedAt: EARLIER_INSTANT }]);

    expect(await pullRecords(client)).toContainEqual(meal);
  });
});

describe('the profile limit', () => {
  test.for([
    ['free', 3],
    ['pro', 8],
  ])('on the %s plan is %i', async ([plan, limit], { client }) => {
    await setPlan(client, plan);

    const outcomes = await pushRecords(client, buildProfiles(limit + 1));

    expect(outcomes).toEqual([...Array(limit).fill('accepted'), 'profile_limit']);
  });

  test("leaves a rejected profile's records unknown", async ({ client }) => {
    await pushRecords(client, buildProfiles(3));

    const outcomes = await pushRecords(client, [profile, meal]);

    expect(outcomes).toEqual(['profile_limit', 'unknown_profile']);
  });

  test('does not count a profile that is deleted later in the batch', async ({ client }) => {
    await pushRecords(client, [profile, ...buildProfiles(2)]);

    const outcomes = await pushRecords(client, [otherProfile, buildTombstone(profile)]);

    expect(outcomes).toEqual(['accepted', 'accepted']);
  });

  test('holds for parallel pushes', async ({ client }) => {
    await runInParallel(8, () => pushRecords(client, buildProfiles(1)));

    expect(await pullRecords(client)).toHaveLength(3);
  });

  test('after pro expires blocks only new profiles', async ({ server, client }) => {
    await setPlan(client, 'pro');
    await pushRecords(client, [...buildProfiles(4), profile]);
    await server.query("UPDATE accounts SET plan_expires_at = '2020-01-01' WHERE id = $1", [
      client.account.id,
    ]);
    const editedProfile = { ...profile, updatedAt: LATER_INSTANT };

    const outcomes = await pushRecords(client, [editedProfile, meal, otherProfile]);

    expect(outcomes).toEqual(['accepted', 'accepted', 'profile_limit']);
  });
});
