import { buildFoodItem, buildMeal, buildWaterEntry } from '@test/fixtures/builders';
import { startTestServer } from '@test/server/start-test-server';
import { buildMealRecord } from '@test/server/sync-records';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { countUnsyncedRecords } from '@/db/dirty-records';
import { createMeal, findMeal, saveMeal } from '@/db/meals';
import { storeRecords } from '@/db/record-writes';
import { countRejectedRecords } from '@/db/rejected-records';
import { createWaterEntry } from '@/db/water-entries';
import { runSync } from '@/sync/run-sync';

import { changeEpoch, createBackup } from './server-operations';
import {
  createSyncPhone,
  dropResponse,
  interceptFirstResponse,
  listLiveRecords,
  syncInOrder,
} from './sync-phone';
import { createTwoPhones } from './two-phones';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('removes NUL from text and keeps emoji and quotes', async () => {
  const { first, second, meal } = await createTwoPhones(server);
  saveMeal(first.database, { ...meal, inputText: 'бор\0щ 🥣 "big" \\u0000 \'); --' });

  await syncInOrder(first, second);

  expect(findMeal(second.database, meal.id).inputText).toBe('борщ 🥣 "big" \\u0000 \'); --');
});

it('reports no changed record for the echo of its own push', async () => {
  const { first, mum } = await createTwoPhones(server);
  createMeal(first.database, buildMeal(mum.id));
  const changedResources = [];
  first.database.subscribe(({ resources }) => changedResources.push(...resources));

  await runSync(first);

  expect(new Set(changedResources)).toEqual(new Set(['account', 'syncState']));
});

it('stores one copy when a push is repeated after a lost response', async () => {
  const { first, second, mum } = await createTwoPhones(server);
  createWaterEntry(first.database, buildWaterEntry(mum.id));
  await expect(runSync(interceptFirstResponse(first, 'pushRecords', dropResponse))).rejects.toThrow(
    'lost',
  );

  await syncInOrder(first, second);

  expect(listLiveRecords(second).filter(({ type }) => type === 'waterEntry')).toHaveLength(1);
});

it('syncs the rest of a batch that holds an invalid record', async () => {
  const { first, second, mum } = await createTwoPhones(server);
  storeRecords(first.database, [buildMealRecord(mum.id, { inputText: 'a'.repeat(501) })], 'local');
  const validMeal = createMeal(first.database, buildMeal(mum.id));

  await syncInOrder(first, second);

  expect(countRejectedRecords(first.database)).toBe(1);
  expect(findMeal(second.database, validMeal.id)).toEqual(validMeal);
});

it('splits large meals into requests of at most 64 KiB of records', async () => {
  const { first, mum } = await createTwoPhones(server);
  const items = Array(50).fill(buildFoodItem({ name: '🥣'.repeat(60) }));
  for (let mealCount = 0; mealCount < 7; mealCount += 1) {
    createMeal(first.database, buildMeal(mum.id, { items }));
  }
  const pushSpy = vi.spyOn(first.api, 'pushRecords');

  await runSync(first);

  expect(pushSpy.mock.calls.map(([{ records }]) => records.length)).toEqual([3, 3, 1]);
});

describe('a first pull of more than one page', () => {
  let client;
  let oldPhone;
  beforeAll(async () => {
    const { mum, ...phones } = await createTwoPhones(server);
    client = phones.client;
    oldPhone = phones.first;
    const meals = Array.from({ length: 1200 }, () => buildMealRecord(mum.id));
    storeRecords(oldPhone.database, meals, 'local');
    await runSync(oldPhone);
  });

  it('resumes after the last stored page', async () => {
    const newPhone = await createSyncPhone(server.url, client);
    await expect(runSync(newPhone, { onProgress: dropResponse })).rejects.toThrow('lost');
    const pullSpy = vi.spyOn(newPhone.api, 'pullRecords');

    await runSync(newPhone);

    expect(pullSpy.mock.calls).toEqual([[1000]]);
    expect(listLiveRecords(newPhone)).toEqual(listLiveRecords(oldPhone));
  });

  it('skips no record when it is interrupted inside a page', async () => {
    const newPhone = await createSyncPhone(server.url, client);
    const controller = new AbortController();
    newPhone.database.subscribe(
      ({ resources }) => resources.includes('meal') && controller.abort(),
    );
    await expect(runSync(newPhone, { signal: controller.signal })).rejects.toThrow('aborted');
    expect(listLiveRecords(newPhone)).toHaveLength(250);

    await runSync(newPhone);

    expect(listLiveRecords(newPhone)).toHaveLength(1203);
  });
});

it('stores no page that arrives after the session has ended', async () => {
  const { client } = await createTwoPhones(server);
  const phone = await createSyncPhone(server.url, client);
  const controller = new AbortController();
  const abortingPhone = interceptFirstResponse(phone, 'pullRecords', () => controller.abort());

  await expect(runSync(abortingPhone, { signal: controller.signal })).rejects.toThrow('aborted');

  expect(listLiveRecords(phone)).toEqual([]);
});

it('pushes again only what a restored backup lacks', async () => {
  const { client, first, mum } = await createTwoPhones(server);
  const restoreBackup = await createBackup(server, client.account.id);
  const laterMeal = createMeal(first.database, buildMeal(mum.id));
  await runSync(first);
  await restoreBackup();
  await changeEpoch(server, client.account.id);
  const pushSpy = vi.spyOn(first.api, 'pushRecords');

  await runSync(first);

  expect(pushSpy.mock.calls).toMatchObject([[{ records: [{ id: laterMeal.id }] }]]);
  expect(countUnsyncedRecords(first.database)).toBe(0);
});
