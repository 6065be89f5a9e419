import { runAdminStatement } from '@dev/server/local-database';
import { runTransaction } from '@miska/server/db/database';
import { migrateDatabase } from '@miska/server/db/migrate-database';
import {
  buildMealRecord,
  buildProfileRecord,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { createTestDatabase } from '@test/server/test-database';
import { expect, onTestFinished, test } from 'vitest';

import { runInParallel, startServerForTest, waitUntil } from './fixtures';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };

async function createDatabaseForTest() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

function dropConnections({ name, url }) {
  return runAdminStatement(
    url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
  );
}

function setConnectionsAllowed({ name, url }, isAllowed) {
  return runAdminStatement(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
}

/** Retries as a phone does, and returns the status of each attempt. */
async function pushUntilAvailable(client, record) {
  const { status } = await client.post('/sync/push', { records: [record] });
  return status === 503 ? [status, ...(await pushUntilAvailable(client, record))] : [status];
}

test('connections that drop under load give 503 and lose no record', async () => {
  const database = await createDatabaseForTest();
  const server = await startServerForTest({ databaseUrl: database.url });
  const client = await server.signIn();
  const profile = buildProfileRecord();
  await pushRecords(client, [profile]);
  const statuses = [];
  let isLoadRunning = true;

  const load = runInParallel(20, async () => {
    while (isLoadRunning) {
      statuses.push(...(await pushUntilAvailable(client, buildMealRecord(profile.id))));
    }
  });
  await waitUntil(async () => {
    await dropConnections(database);
    return statuses.filter((status) => status !== 200).length >= 30;
  });
  isLoadRunning = false;
  await load;

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  const mealCount = statuses.filter((status) => status === 200).length;
  expect(await pullRecords(client)).toHaveLength(1 + mealCount);
});

test('a connection that fails at BEGIN is returned to the pool', async () => {
  const { database } = await startServerForTest();
  database.$client.once('acquire', (client) => client.end());

  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});

test.for(['/healthz', '/account'])('%s is unavailable only during an outage', async (path) => {
  const database = await createDatabaseForTest();
  const server = await startServerForTest({ databaseUrl: database.url });
  const client = await server.signIn();

  await setConnectionsAllowed(database, false);
  await dropConnections(database);
  await waitUntil(() => server.database.$client.totalCount === 0);
  expect(await client.get(path)).toMatchObject(UNAVAILABLE);

  await setConnectionsAllowed(database, true);
  expect((await client.get(path)).status).toBe(200);
});

test('instances that migrate at once apply each migration once', async () => {
  const database = await createDatabaseForTest();

  await runInParallel(4, () => migrateDatabase(database.url));

  const server = await startServerForTest({ databaseUrl: database.url });
  const applicationCounts = await server.query(
    'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
  );
  expect(applicationCounts).toEqual([{ count: 1 }]);
});
