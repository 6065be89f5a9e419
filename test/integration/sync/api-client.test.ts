import { buildAccount } from '@test/fixtures/builders';
import { startLoopbackHttpServer } from '@test/server/loopback-http-server';
import { afterEach, expect, it, vi } from 'vitest';

import { createAccountApi } from '@/api/account-api';

let server;
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

async function createApi(handleRequest, overrides) {
  server = await startLoopbackHttpServer(handleRequest);
  return createAccountApi({
    apiUrl: server.url,
    readToken: async () => 'token',
    onError: () => {},
    ...overrides,
  });
}

function respondWith(status, body) {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

it('sends the stored token as a bearer token', async () => {
  const handleRequest = vi.fn(respondWith(200, buildAccount()));
  const api = await createApi(handleRequest);

  await api.getAccount();

  expect(handleRequest.mock.calls[0][0].headers.authorization).toBe('Bearer token');
});

it.each(['quota_exceeded', 'rate_limited'])('rejects with the code %s of a 429', async (code) => {
  const api = await createApi(respondWith(429, { code, message: code }));

  await expect(api.getAccount()).rejects.toMatchObject({ code });
});

it.each([200, 401, 502])('treats HTML with status %i as no connection', async (status) => {
  const api = await createApi((_request, response) => response.writeHead(status).end('<html>'));

  await expect(api.getAccount()).rejects.toMatchObject({ code: 'no_connection' });
});

it.each([200, 401])(
  'treats JSON outside the contract with status %i as an outage',
  async (status) => {
    const api = await createApi(respondWith(status, { error: 'proxy' }));

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'service_unavailable' });
  },
);

it('treats a dropped connection as no connection', async () => {
  const api = await createApi((request) => request.socket.destroy());

  await expect(api.pushRecords({ records: [] })).rejects.toMatchObject({ code: 'no_connection' });
});

it('times out after 20 seconds', async () => {
  const api = await createApi(() => vi.advanceTimersByTime(20_000));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'no_connection',
    message: expect.stringContaining('AbortError'),
  });
});

it('does not report unauthorized for a token that has since been replaced', async () => {
  const onError = vi.fn();
  const readToken = vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  const api = await createApi(respondWith(401, { code: 'unauthorized', message: '' }), {
    readToken,
    onError,
  });

  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onError).not.toHaveBeenCalled();
});
