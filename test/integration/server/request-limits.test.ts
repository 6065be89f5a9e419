import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { DEFAULT_BODY_LIMIT_BYTES, ENDPOINTS } from '@miska/server/http/endpoints';
import { buildProfileRecord } from '@test/server/sync-records';
import { describe, expect } from 'vitest';

import { startServerForTest, test } from './fixtures';

const ALL_ENDPOINTS = Object.values(ENDPOINTS);
const BODY_ENDPOINTS = ALL_ENDPOINTS.filter(({ schema }) => schema.body);
const NESTED_JSON = '['.repeat(30_000) + ']'.repeat(30_000);
const INVALID_REQUEST = { status: 400, body: { code: 'invalid_request' } };

/** Unlike `fetch`, this sends any header and body as given. */
async function sendRawRequest(server, { method, url, token = 'none', headers, body }) {
  const request = createRequest(server.url, {
    method,
    path: url,
    agent: false,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
  const [response] = await once(request.end(body), 'response');
  const text = await readText(response);
  return { status: response.statusCode, headers: response.headers, body: text && JSON.parse(text) };
}

describe.for(BODY_ENDPOINTS)('$method $url', ({ method, url, bodyLimit }) => {
  test('refuses an oversized body before reading it', async ({ server, client }) => {
    const { token } = client;
    const headers = { 'content-length': (bodyLimit ?? DEFAULT_BODY_LIMIT_BYTES) + 1 };

    const response = await sendRawRequest(server, { method, url, token, headers });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  test.for([
    ['deeply nested JSON', `{"language":${NESTED_JSON}}`],
    ['malformed JSON', '{"language":'],
    ['a null body', 'null'],
    ['an empty body', ''],
  ])('rejects %s', async ([, body], { server, client }) => {
    const { token } = client;
    const response = await sendRawRequest(server, { method, url, token, body });

    expect(response).toMatchObject(INVALID_REQUEST);
  });
});

test.for(ALL_ENDPOINTS)('$method $url refuses oversized headers', async (endpoint, { server }) => {
  const response = await sendRawRequest(server, { ...endpoint, token: 'x'.repeat(20_000) });

  expect(response.status).toBe(431);
});

test('an oversized body with no declared length is refused', async ({ server }) => {
  const response = await sendRawRequest(server, {
    ...ENDPOINTS.requestCode,
    headers: { 'transfer-encoding': 'chunked' },
    body: ' '.repeat(DEFAULT_BODY_LIMIT_BYTES + 1),
  });

  expect(response.body.code).toBe('payload_too_large');
});

test.for([
  ['deep nesting', `{"id":"x","data":${NESTED_JSON}}`],
  ['a __proto__ key', '{"id":"x","__proto__":{"type":"meal"}}'],
])('a record with %s does not fail its batch', async ([, record], { server, client }) => {
  const response = await sendRawRequest(server, {
    ...ENDPOINTS.pushRecords,
    token: client.token,
    body: `{"records":[${record},${JSON.stringify(buildProfileRecord())}]}`,
  });

  expect(response.body.results).toMatchObject([{ status: 'rejected' }, { status: 'accepted' }]);
});

test('a body of another content type is invalid', async ({ server }) => {
  const response = await sendRawRequest(server, {
    ...ENDPOINTS.requestCode,
    headers: { 'content-type': 'application/xml' },
    body: '<email/>',
  });

  expect(response).toMatchObject(INVALID_REQUEST);
});

test('a DELETE can have a JSON content type and no body', async ({ server, client }) => {
  const response = await sendRawRequest(server, { ...ENDPOINTS.signOut, token: client.token });

  expect(response.status).toBe(204);
});

test('a malformed path is invalid', async ({ server }) => {
  const response = await sendRawRequest(server, { method: 'GET', url: '/%E0%A4%A' });

  expect(response).toMatchObject(INVALID_REQUEST);
});

test('an unknown path is not_found', async ({ server }) => {
  const response = await server.anonymous.get('/recipes');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

describe('the request rate limit', () => {
  function startLimitedServer({ databaseUrl }, options = {}) {
    const rateLimits = { requestsPerIpPerMinute: 1 };
    return startServerForTest({ databaseUrl, rateLimits, ...options });
  }

  async function getForwardedStatus(server, forwardedFor) {
    const headers = { 'x-forwarded-for': forwardedFor };
    const response = await sendRawRequest(server, { ...ENDPOINTS.checkHealth, headers });
    return response.status;
  }

  test.for(ALL_ENDPOINTS)('applies to $method $url', async (endpoint, { server }) => {
    const limitedServer = await startLimitedServer(server);
    await sendRawRequest(limitedServer, endpoint);

    expect(await sendRawRequest(limitedServer, endpoint)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'rate_limited' },
    });
  });

  test('ignores X-Forwarded-For by default', async ({ server }) => {
    const limitedServer = await startLimitedServer(server);
    await getForwardedStatus(limitedServer, '192.0.2.1');

    expect(await getForwardedStatus(limitedServer, '192.0.2.2')).toBe(429);
  });

  test('behind a proxy counts each client separately', async ({ server }) => {
    const limitedServer = await startLimitedServer(server, { isBehindProxy: true });
    await getForwardedStatus(limitedServer, '192.0.2.1');

    expect(await getForwardedStatus(limitedServer, '192.0.2.2')).toBe(200);
  });

  test("behind a proxy ignores the client's own X-Forwarded-For entries", async ({ server }) => {
    const limitedServer = await startLimitedServer(server, { isBehindProxy: true });
    await getForwardedStatus(limitedServer, '192.0.2.1');

    expect(await getForwardedStatus(limitedServer, '192.0.2.2, 192.0.2.1')).toBe(429);
  });
});
