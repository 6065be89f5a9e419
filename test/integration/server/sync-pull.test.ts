import {
  buildMealRecord,
  buildProfileRecord,
  buildTombstone,
  pullPage,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { expect } from 'vitest';

import { runInParallel, test } from './fixtures';

const profile = buildProfileRecord();

function buildMeals(count) {
  return Array.from({ length: count }, () => buildMealRecord(profile.id));
}

/** Returns the 1,201 pushed records. */
async function pushTwoPages(client) {
  const batches = [[profile], buildMeals(400), buildMeals(400), buildMeals(400)];
  for (const batch of batches) {
    await pushRecords(client, batch);
  }
  return batches.flat();
}

test('an empty account has one empty page', async ({ client }) => {
  expect(await pullPage(client)).toMatchObject({ records: [], cursor: 0, remainingCount: 0 });
});

test('a pull returns only the changes after its cursor', async ({ client }) => {
  await pushRecords(client, [profile]);
  const { cursor } = await pullPage(client);
  const meals = buildMeals(1);
  await pushRecords(client, meals);

  expect(await pullRecords(client, cursor)).toEqual(meals);
});

test('a page has at most 1000 records and counts the rest', async ({ client }) => {
  await pushTwoPages(client);

  const page = await pullPage(client);

  expect(page.records).toHaveLength(1000);
  expect(page.remainingCount).toBe(201);
});

test('the pages hold each record once, in the order of the changes', async ({ client }) => {
  const records = await pushTwoPages(client);

  expect(await pullRecords(client)).toEqual(records);
});

test('erased records leave no empty page', async ({ client }) => {
  await pushTwoPages(client);
  await pushRecords(client, [buildTombstone(profile)]);

  const page = await pullPage(client);

  expect(page).toMatchObject({ records: [buildTombstone(profile)], remainingCount: 0 });
});

test('a cursor skips no record of parallel pushes', async ({ client }) => {
  await pushRecords(client, [profile]);
  const pulledIds = new Set();
  let cursor = 0;

  const pushes = runInParallel(30, () => pushRecords(client, buildMeals(10)));
  while (cursor < 301) {
    const page = await pullPage(client, cursor);
    page.records.forEach(({ id }) => pulledIds.add(id));
    cursor = page.cursor;
  }
  await pushes;

  expect(pulledIds.size).toBe(301);
});

test.for(['gzip', 'br'])('a page is compressed with %s', async (encoding, { server, client }) => {
  await pushRecords(client, [profile, ...buildMeals(400)]);

  const response = await fetch(`${server.url}/sync/pull`, {
    headers: { authorization: `Bearer ${client.token}`, 'accept-encoding': encoding },
  });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect((await response.json()).records).toHaveLength(401);
});

test('the latest cursor keeps the epoch', async ({ client }) => {
  await pushRecords(client, [profile]);
  const { epoch, cursor } = await pullPage(client);

  expect(await pullPage(client, cursor)).toEqual({ epoch, cursor, records: [], remainingCount: 0 });
});

test('a cursor above the revision gets a new epoch and the first page', async ({ client }) => {
  await pushRecords(client, [profile]);
  const { epoch, cursor } = await pullPage(client);

  const page = await pullPage(client, cursor + 1);

  expect(page.epoch).not.toBe(epoch);
  expect(page).toEqual(await pullPage(client, 0));
});

test("a new epoch does not change another account's", async ({ server, client }) => {
  const otherAccount = await server.signIn();
  const { epoch } = await pullPage(otherAccount);

  await pullPage(client, Number.MAX_SAFE_INTEGER);

  expect((await pullPage(otherAccount)).epoch).toBe(epoch);
});

test.for(['-1', '1.5', 'abc', '1e30'])('the cursor %s is invalid', async (cursor, { client }) => {
  expect((await client.get(`/sync/pull?cursor=${cursor}`)).body.code).toBe('invalid_request');
});
