import { runScript } from '@test/server/script-process';
import { buildProfileRecord, pullPage, pushRecords } from '@test/server/sync-records';
import { expect } from 'vitest';

import { test } from './fixtures';

function runOperator(server, ...args) {
  return runScript(['server/operator/main.ts', ...args], { DATABASE_URL: server.databaseUrl });
}

test('grant-plan sets the plan of an email address until a date', async ({ server, client }) => {
  const result = await runOperator(server, 'grant-plan', client.email, 'pro', '--until=2099-01-31');

  expect(result.stdout).toBe(`${client.email} has the pro plan until 2099-01-31T23:59:59.999Z.\n`);
  expect((await client.get('/account')).body).toMatchObject({
    plan: 'pro',
    planExpiresAt: '2099-01-31T23:59:59.999Z',
  });
});

test('grant-plan changes only the account with the given id', async ({ server, client }) => {
  const otherAccount = await server.signIn();

  await runOperator(server, 'grant-plan', client.account.id, 'pro');

  expect((await client.get('/account')).body.plan).toBe('pro');
  expect((await otherAccount.get('/account')).body.plan).toBe('free');
});

test('grant-plan fails for an unknown address', async ({ server }) => {
  expect(await runOperator(server, 'grant-plan', 'nobody@miska.test', 'pro')).toMatchObject({
    exitCode: 1,
    stderr: 'No account has the email nobody@miska.test. Its owner must sign in first.\n',
  });
});

test('change-epoch changes the epoch and keeps the records', async ({ server, client }) => {
  await pushRecords(client, [buildProfileRecord()]);
  const previousPage = await pullPage(client);

  await runOperator(server, 'change-epoch');

  const page = await pullPage(client);
  expect(page.epoch).not.toBe(previousPage.epoch);
  expect(page.records).toEqual(previousPage.records);
});
