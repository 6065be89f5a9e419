import { once } from 'node:events';
import { connect } from 'node:net';

import { DEV_APPLE_IDENTITY_TOKEN } from '@dev/server/apple-token';
import { createDevReceipt } from '@dev/server/dev-receipt';
import { connectClient } from '@miska/server/db/connect-client';
import { createApiClient, signInByEmail } from '@test/server/api-client';
import { sendDefaultReply } from '@test/server/llm-mock';
import { runScript, startServerProcess } from '@test/server/script-process';
import { TEST_AUTH_CODE_SECRET } from '@test/server/start-test-server';
import {
  buildMealRecord,
  buildProfileRecord,
  pullRecords,
  pushRecords,
} from '@test/server/sync-records';
import { describe, expect, onTestFinished } from 'vitest';

import { ESTIMATE_REQUEST, getAiUsage, runInParallel, test, waitUntil } from './fixtures';

/** Starts the production entry point as a second instance of `server`, with the same mocks. */
async function startProcess(server, token) {
  const serverProcess = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.smtp.url,
    MAIL_FROM: 'Miska <miska@miska.test>',
    AUTH_CODE_SECRET: TEST_AUTH_CODE_SECRET,
    LLM_BASE_URL: server.llm.baseUrl,
    LLM_MODEL: 'configured-model',
    LLM_API_KEY: 'configured-key',
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, ...createApiClient(serverProcess.url, token) };
}

function isRefusingConnections(instance) {
  return instance.get('/healthz').then(
    () => false,
    () => true,
  );
}

describe('the production server', () => {
  test('mails a working code from MAIL_FROM', async ({ server }) => {
    const instance = await startProcess(server);

    const client = await signInByEmail(instance.url, server.smtp);

    expect((await client.get('/account')).status).toBe(200);
    expect(server.smtp.messages.at(-1).headers).toContain('From: Miska <miska@miska.test>');
  });

  test('calls the configured LLM', async ({ server, client }) => {
    const instance = await startProcess(server, client.token);

    await instance.post('/ai/estimate', ESTIMATE_REQUEST);

    expect(server.llm.requests[0]).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer configured-key' },
      body: { model: 'configured-model' },
    });
  });

  test('rejects a development receipt', async ({ server, client }) => {
    const instance = await startProcess(server, client.token);
    const receipt = createDevReceipt({ plan: 'pro', expiresAt: null });

    expect((await instance.post('/account/plan', { receipt })).body.code).toBe('invalid_receipt');
  });

  test('does not accept the development Apple token', async ({ server }) => {
    const instance = await startProcess(server);

    const response = await instance.post('/auth/apple', {
      identityToken: DEV_APPLE_IDENTITY_TOKEN,
      authorizationCode: 'code',
      nonce: 'nonce',
      timeZone: 'UTC',
    });

    expect(response.body.code).toBe('apple_unavailable');
  });

  test('names a missing variable and exits', async () => {
    expect(await runScript(['server/main.ts'], {})).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('DATABASE_URL: is required'),
    });
  });

  test('finishes a running estimate on SIGTERM and exits', async ({ server, client }) => {
    const instance = await startProcess(server, client.token);
    let exitCode;
    server.llm.setResponder(async (response, request) => {
      exitCode = instance.stop('SIGTERM');
      await waitUntil(() => isRefusingConnections(instance));
      sendDefaultReply(response, request);
    });

    expect((await instance.post('/ai/estimate', ESTIMATE_REQUEST)).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('finishes a running estimate when a signal arrives twice', async ({ server, client }) => {
    const instance = await startProcess(server, client.token);
    server.llm.setResponder(async (response, request) => {
      instance.stop('SIGINT');
      await waitUntil(() => isRefusingConnections(instance));
      instance.stop('SIGINT');
      sendDefaultReply(response, request);
    });

    expect((await instance.post('/ai/estimate', ESTIMATE_REQUEST)).status).toBe(200);
  });

  test('exits on SIGTERM while a connection has sent no request', async ({ server }) => {
    const instance = await startProcess(server);
    const { hostname, port } = new URL(instance.url);
    await once(connect(port, hostname), 'connect');
    // The answer shows that the server has accepted the earlier connection.
    await instance.get('/healthz');

    expect(await instance.stop('SIGTERM')).toBe(0);
  });
});

describe('a server that is killed', () => {
  async function killDuringEstimate(server, client) {
    const instance = await startProcess(server, client.token);
    server.llm.setResponder(() => instance.stop('SIGKILL'));
    await expect(instance.post('/ai/estimate', ESTIMATE_REQUEST)).rejects.toThrow('fetch failed');
    server.llm.reset();
  }

  test('during an estimate counts nothing', async ({ server, client }) => {
    await killDuringEstimate(server, client);

    expect((await getAiUsage(client)).used).toBe(0);
  });

  test('during an estimate holds the last action for 30 s', async ({ server, client }) => {
    await runInParallel(4, () => client.post('/ai/estimate', ESTIMATE_REQUEST));
    await killDuringEstimate(server, client);
    expect((await client.post('/ai/estimate', ESTIMATE_REQUEST)).body.code).toBe('rate_limited');

    await server.query("UPDATE ai_reservations SET expires_at = expires_at - interval '30 s'");

    expect((await client.post('/ai/estimate', ESTIMATE_REQUEST)).body.aiUsage.used).toBe(5);
  });

  test('during a push stores none of it, and the retry succeeds', async ({ server, client }) => {
    const instance = await startProcess(server, client.token);
    const profile = buildProfileRecord();
    const records = [profile, buildMealRecord(profile.id)];
    // This lock blocks the push after it has inserted the records, at the update of the revision.
    const lockHolder = await connectClient(server.databaseUrl);
    await lockHolder.query('BEGIN; LOCK TABLE accounts IN SHARE MODE');
    const push = instance.post('/sync/push', { records }).catch((error) => error.message);
    const waitingLocks =
      "SELECT FROM pg_locks WHERE relation = 'accounts'::regclass AND NOT granted";
    await waitUntil(async () => (await server.query(waitingLocks)).length > 0);

    await instance.stop('SIGKILL');
    await lockHolder.end();

    expect(await push).toBe('fetch failed');
    expect(await pushRecords(client, records)).toEqual(['accepted', 'accepted']);
    expect(await pullRecords(client)).toEqual(records);
  });
});
