import { createApiClient } from '@test/server/api-client';
import { expect } from 'vitest';

import { dumpDatabase, test } from './fixtures';

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

function ageSessions(server, client, age) {
  return server.query(
    'UPDATE sessions SET expires_at = expires_at - $1::interval WHERE account_id = $2',
    [age, client.account.id],
  );
}

test.for([
  ['delete', '/auth/session'],
  ['get', '/account'],
  ['put', '/account'],
  ['delete', '/account'],
  ['post', '/account/plan'],
  ['post', '/ai/estimate'],
  ['post', '/ai/coach'],
  ['post', '/sync/push'],
  ['get', '/sync/pull'],
])('%s %s needs a token', async ([method, path], { server }) => {
  expect(await server.anonymous[method](path, {})).toMatchObject(UNAUTHORIZED);
});

test('an unknown token is unauthorized', async ({ server }) => {
  const client = createApiClient(server.url, 'unknown-token');

  expect(await client.get('/account')).toMatchObject(UNAUTHORIZED);
});

test('signing out revokes the token', async ({ client }) => {
  await client.delete('/auth/session');

  expect(await client.get('/account')).toMatchObject(UNAUTHORIZED);
});

test("signing out keeps another phone's session", async ({ server, client }) => {
  const otherPhone = await server.signIn(client.email);

  await client.delete('/auth/session');

  expect((await otherPhone.get('/account')).status).toBe(200);
});

test('a session expires after 180 days without use', async ({ server, client }) => {
  await ageSessions(server, client, '180 days 1 hour');

  expect(await client.get('/account')).toMatchObject(UNAUTHORIZED);
});

test('using a session renews it', async ({ server, client }) => {
  await ageSessions(server, client, '179 days');
  await client.get('/account');
  await ageSessions(server, client, '179 days');

  expect((await client.get('/account')).status).toBe(200);
});

test('a token is not stored', async ({ server, client }) => {
  expect(await dumpDatabase(server)).not.toContain(client.token);
});

test.for(['/account', '/sync/pull'])(
  'a response of %s forbids caching',
  async (path, { client }) => {
    expect((await client.get(path)).headers.get('cache-control')).toBe('no-store');
  },
);
