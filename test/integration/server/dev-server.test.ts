import { DEV_APPLE_IDENTITY_TOKEN } from '@dev/server/apple-token';
import { startDevServer } from '@dev/server/start-dev-server';
import { createApiClient } from '@test/server/api-client';
import { startLoopbackHttpServer } from '@test/server/loopback-http-server';
import { createTestDatabase } from '@test/server/test-database';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const consoleLog = vi.spyOn(console, 'log').mockImplementation(() => {});

let database;
let server;
let client;

beforeAll(async () => {
  vi.stubEnv('LLM_BASE_URL', '');
  // Dropping the database leaves its unique name for the development server to create.
  database = await createTestDatabase();
  await database.drop();
  server = await startDevServer({ databaseUrl: database.url, host: '127.0.0.1', port: 0 });
  client = createApiClient(server.url);
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

function verifyCode(email, code) {
  return client.post('/auth/verify', { email, code, timeZone: 'UTC' });
}

test.for(['new@miska.test', 'family@miska.test'])('%s signs in with 000000', async (email) => {
  await client.post('/auth/code', { email, language: 'en' });

  expect((await verifyCode(email, '000000')).status).toBe(200);
});

test('another address signs in with the printed code', async () => {
  await client.post('/auth/code', { email: 'parent@miska.test', language: 'en' });
  const [code] = consoleLog.mock.lastCall[0].match(/\d{6}/);

  expect((await verifyCode('parent@miska.test', code)).status).toBe(200);
});

test('the development Apple token signs in', async () => {
  const response = await client.post('/auth/apple', {
    identityToken: DEV_APPLE_IDENTITY_TOKEN,
    authorizationCode: 'code',
    nonce: 'nonce',
    timeZone: 'UTC',
  });

  expect(response.status).toBe(200);
});

test.for([
  ['http://localhost:8081', true],
  ['http://192.168.1.20:8081', true],
  ['http://localhost.site.test', false],
  ['https://site.test', false],
])('CORS for the origin %s is allowed: %s', async ([origin, isAllowed]) => {
  const response = await fetch(`${server.url}/account`, { headers: { origin } });

  expect(response.headers.has('access-control-allow-origin')).toBe(isAllowed);
});

test('an address where PostgreSQL does not answer gives one line with no password', async () => {
  const otherService = await startLoopbackHttpServer(() => {});
  const { host } = new URL(otherService.url);
  const databaseUrl = `postgres://miska:confidential@${host}/miska`;

  const error = await startDevServer({ databaseUrl, host: '127.0.0.1', port: 0 }).catch(
    (reason) => reason,
  );
  await otherService.close();

  expect(error.message).toContain(`Cannot connect to PostgreSQL at ${host}`);
  expect(error.message).not.toMatch(/confidential|\n/);
});
