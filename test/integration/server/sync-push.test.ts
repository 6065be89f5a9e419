import { randomUUID } from 'node:crypto';

import {
  buildMealRecord,
  buildProfileRecord,
  buildTombstone,
  DEFAULT_INSTANT,
  EARLIER_INSTANT,
  LATER_INSTANT,
  pullPage,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { describe, expect } from 'vitest';

import { test } from './fixtures';

const profile = buildProfileRecord();
const meal = buildMealRecord(profile.id);

function editMeal(updatedAt) {
  return buildMealRecord(profile.id, { id: meal.id, updatedAt, inputText: 'edited' });
}

function buildRecord(type, data) {
  return { type, id: randomUUID(), profileId: profile.id, updatedAt: DEFAULT_INSTANT, data };
}

describe('a push', () => {
  test('stores a record of each type', async ({ client }) => {
    const date = '2026-01-08';
    const macros = { proteinG: 100, carbsG: 250, fatG: 67 };
    const lengths = { waistCm: null, hipsCm: null, chestCm: null };
    const records = [
      profile,
      meal,
      buildRecord('goal', { effectiveDate: date, kcal: 2000, ...macros, waterMl: 0, steps: 0 }),
      buildRecord('waterEntry', {
        at: DEFAULT_INSTANT,
        localDate: date,
        utcOffsetMinutes: 0,
        ml: 237,
      }),
      buildRecord('measurement', { date, weightKg: 105.6888, ...lengths, bodyFatPct: null }),
    ];

    await pushRecords(client, records);

    expect(await pullRecords(client)).toEqual(records);
  });

  test('answers in request order when a profile follows its meal', async ({ client }) => {
    const response = await client.post('/sync/push', { records: [meal, { id: 'x' }, profile] });

    expect(response.body.results).toEqual([
      { id: meal.id, status: 'accepted' },
      { id: 'x', status: 'rejected', code: 'invalid_record' },
      { id: profile.id, status: 'accepted' },
    ]);
  });

  test('of no records returns the epoch', async ({ client }) => {
    const { epoch } = await pullPage(client);

    expect((await client.post('/sync/push', { records: [] })).body).toEqual({ epoch, results: [] });
  });

  test('that is repeated changes nothing', async ({ client }) => {
    await pushRecords(client, [profile, meal]);
    const { cursor } = await pullPage(client);

    expect(await pushRecords(client, [profile, meal])).toEqual(['superseded', 'superseded']);
    expect(await pullRecords(client, cursor)).toEqual([]);
  });

  test('of 501 records is invalid', async ({ client }) => {
    const response = await client.post('/sync/push', { records: Array(501).fill(meal) });

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('a conflict', () => {
  test('is won by a later updatedAt', async ({ client }) => {
    const edit = editMeal(LATER_INSTANT);
    await pushRecords(client, [profile, meal]);

    expect(await pushRecords(client, [edit])).toEqual(['accepted']);
    expect(await pullRecords(client)).toEqual([profile, edit]);
  });

  test.for([
    ['an earlier updatedAt', EARLIER_INSTANT],
    ['an equal updatedAt', DEFAULT_INSTANT],
    ['an equal updatedAt without milliseconds', '2026-01-08T10:00:00Z'],
  ])('is lost by %s', async ([, updatedAt], { client }) => {
    await pushRecords(client, [profile, meal]);

    expect(await pushRecords(client, [editMeal(updatedAt)])).toEqual(['superseded']);
    expect(await pullRecords(client)).toEqual([profile, meal]);
  });

  test('is won by a later tombstone', async ({ client }) => {
    await pushRecords(client, [profile, meal]);

    await pushRecords(client, [buildTombstone(meal)]);

    expect(await pullRecords(client)).toEqual([profile, buildTombstone(meal)]);
  });

  test('is won by an undo that is later than the tombstone', async ({ client }) => {
    await pushRecords(client, [profile, buildTombstone(meal, EARLIER_INSTANT)]);

    await pushRecords(client, [meal]);

    expect(await pullRecords(client)).toEqual([profile, meal]);
  });

  test('within a batch is won by the latest version', async ({ client }) => {
    const edit = editMeal(LATER_INSTANT);
    await pushRecords(client, [profile]);

    const outcomes = await pushRecords(client, [meal, edit, editMeal(EARLIER_INSTANT)]);

    expect(outcomes).toEqual(['accepted', 'accepted', 'superseded']);
    expect(await pullRecords(client)).toEqual([profile, edit]);
  });

  test('is detected for an id in upper case', async ({ client }) => {
    await pushRecords(client, [profile, meal]);

    const outcomes = await pushRecords(client, [{ ...meal, id: meal.id.toUpperCase() }]);

    expect(outcomes).toEqual(['superseded']);
  });
});

describe('a record is rejected alone', () => {
  const otherMeal = buildMealRecord(profile.id);

  test.for([
    ['an unknown type', { ...otherMeal, type: 'recipe' }, 'invalid_record'],
    ['an id that is no UUID', { ...otherMeal, id: "\0'; --" }, 'invalid_record'],
    ['no data field', { ...otherMeal, data: undefined }, 'invalid_record'],
    ['no items', { ...otherMeal, data: { ...otherMeal.data, items: [] } }, 'invalid_record'],
    ['an impossible date', { ...otherMeal, updatedAt: '2026-02-30T10:00:00Z' }, 'invalid_record'],
    ['the id of a profile', { ...otherMeal, id: profile.id }, 'invalid_record'],
    ['a changed type', { ...buildTombstone(meal), type: 'goal' }, 'invalid_record'],
    ["another profile's profileId", { ...profile, id: randomUUID() }, 'invalid_record'],
    ['a megabyte of text', { ...otherMeal, note: 'x'.repeat(1_000_000) }, 'record_too_large'],
    ['an unknown profile', buildMealRecord(randomUUID()), 'unknown_profile'],
    ['a meal as its profile', buildMealRecord(meal.id), 'unknown_profile'],
  ])('for %s', async ([, record, code], { client }) => {
    const outcomes = await pushRecords(client, [profile, meal, record]);

    expect(outcomes).toEqual(['accepted', 'accepted', code]);
    expect(await pullRecords(client)).toEqual([profile, meal]);
  });
});

describe("a record's content", () => {
  test.for([
    ['emoji and Cyrillic', 'борщ 🥣 з м’ясом', 'борщ 🥣 з м’ясом'],
    ['quotes and backslashes', `"a" 'b' \\u0000 $1`, `"a" 'b' \\u0000 $1`],
    ['NUL', 'so\0up', 'soup'],
    ['half an emoji', 'soup\ud83e', 'soup'],
  ])('can have text with %s', async ([, inputText, expectedText], { client }) => {
    await pushRecords(client, [profile, buildMealRecord(profile.id, { inputText })]);

    const [, pulledMeal] = await pullRecords(client);

    expect(pulledMeal.data.inputText).toBe(expectedText);
  });

  test('can be the largest valid meal', async ({ client }) => {
    const amount = 1000 / 3;
    const amounts = { grams: amount, kcal: amount, proteinG: amount, carbsG: amount, fatG: amount };
    const items = Array(50).fill({ id: randomUUID(), name: '🥣'.repeat(60), ...amounts });
    const data = { ...meal.data, inputText: '🥣'.repeat(500), items };

    const outcomes = await pushRecords(client, [profile, { ...meal, data }]);

    expect(outcomes).toEqual(['accepted', 'accepted']);
  });

  test('loses the fields that are not synced', async ({ client }) => {
    await pushRecords(client, [profile, { ...meal, data: { ...meal.data, photoUri: 'a.jpg' } }]);

    expect((await client.get('/sync/pull')).body.records).toEqual([profile, meal]);
  });
});

describe('another account', () => {
  test('pulls none of the records', async ({ server, client }) => {
    await pushRecords(client, [profile, meal]);

    expect(await pullRecords(await server.signIn())).toEqual([]);
  });

  test('cannot add a record to the profile', async ({ server, client }) => {
    await pushRecords(client, [profile]);

    expect(await pushRecords(await server.signIn(), [meal])).toEqual(['unknown_profile']);
  });

  test('cannot change a record by its id', async ({ server, client }) => {
    await pushRecords(client, [profile, meal]);

    await pushRecords(await server.signIn(), [profile, editMeal(LATER_INSTANT)]);

    expect(await pullRecords(client)).toEqual([profile, meal]);
  });

  test('cannot delete the profile by its id', async ({ server, client }) => {
    await pushRecords(client, [profile, meal]);

    await pushRecords(await server.signIn(), [buildTombstone(profile)]);

    expect(await pullRecords(client)).toEqual([profile, meal]);
  });
});
