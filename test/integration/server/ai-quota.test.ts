import { createApiClient } from '@test/server/api-client';
import { sendDefaultReply } from '@test/server/llm-mock';
import { expect } from 'vitest';

import {
  countOutcomes,
  ESTIMATE_REQUEST,
  getAiUsage,
  requestEstimate,
  runInParallel,
  setPlan,
  signInWithConsent,
  startServerForTest,
  test,
  waitUntil,
} from './fixtures';

// UTC+14 and UTC-11: the date in the first is always later than in the second.
const EASTERN_TIME_ZONE = 'Pacific/Kiritimati';
const WESTERN_TIME_ZONE = 'Pacific/Pago_Pago';

function requestEstimates(client, count) {
  return runInParallel(count, () => requestEstimate(client));
}

function sendServerError(response) {
  response.writeHead(500).end();
}

test('the sixth action on the free plan is refused and not counted', async ({ client }) => {
  await requestEstimates(client, 5);

  const response = await requestEstimate(client);

  expect(response).toMatchObject({ status: 429, body: { code: 'quota_exceeded' } });
  expect((await getAiUsage(client)).used).toBe(5);
});

test('an upgrade allows the sixth action', async ({ client }) => {
  await requestEstimates(client, 5);
  await setPlan(client, 'pro');

  expect((await requestEstimate(client)).body.aiUsage).toMatchObject({ used: 6, limit: 100 });
});

test('20 parallel estimates across two instances give 5 results', async ({ server, client }) => {
  const secondServer = await startServerForTest({ databaseUrl: server.databaseUrl });
  const clients = [client, createApiClient(secondServer.url, client.token)];

  const responses = await runInParallel(20, (index) => requestEstimate(clients[index % 2]));

  expect(countOutcomes(responses).success).toBe(5);
  expect(server.llm.requests.length + secondServer.llm.requests.length).toBe(5);
  expect((await getAiUsage(client)).used).toBe(5);
});

test('a limit that only running calls fill gives rate_limited', async ({ server, client }) => {
  const llmResponses = [];
  server.llm.setResponder((response) => llmResponses.push(response));
  const runningEstimates = requestEstimates(client, 5);
  await waitUntil(() => llmResponses.length === 5);

  const response = await requestEstimate(client);
  llmResponses.forEach(sendServerError);
  await runningEstimates;

  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('failed calls leave the whole quota available', async ({ server, client }) => {
  server.llm.setResponder(sendServerError);
  await requestEstimates(client, 5);
  server.llm.reset();

  expect(countOutcomes(await requestEstimates(client, 5))).toEqual({ success: 5 });
});

test('failed calls have their own rate limit', async () => {
  const server = await startServerForTest({ rateLimits: { aiFailuresPerAccountPerHour: 2 } });
  const client = await signInWithConsent(server);
  server.llm.setResponder(sendServerError);
  await requestEstimates(client, 2);

  expect((await requestEstimate(client)).body.code).toBe('rate_limited');
  expect(server.llm.requests).toHaveLength(2);
});

test('a client that disconnects cancels the LLM call and uses no action', async () => {
  const server = await startServerForTest({ llmTimeoutMs: 600_000 });
  const client = await signInWithConsent(server);
  const controller = new AbortController();
  server.llm.setResponder(() => controller.abort());

  const request = fetch(`${server.url}/ai/estimate`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(ESTIMATE_REQUEST),
    signal: controller.signal,
  });
  await expect(request).rejects.toThrow('aborted');
  await waitUntil(async () => (await server.query('TABLE ai_reservations')).length === 0);

  expect((await getAiUsage(client)).used).toBe(0);
});

test('an account that is deleted during a call gets account_deleted', async ({
  server,
  client,
}) => {
  server.llm.setResponder(async (response, request) => {
    await client.delete('/account');
    sendDefaultReply(response, request);
  });

  expect((await requestEstimate(client)).body.code).toBe('account_deleted');
});

test('the quota resets on the next local day', async ({ server, client }) => {
  await requestEstimates(client, 5);
  await server.query('UPDATE accounts SET ai_period_start = ai_period_start - 1 WHERE id = $1', [
    client.account.id,
  ]);

  expect((await requestEstimate(client)).body.aiUsage.used).toBe(1);
});

test('moving west and back east does not reset the quota', async ({ client }) => {
  await client.put('/account', { timeZone: EASTERN_TIME_ZONE });
  await requestEstimates(client, 5);

  await client.put('/account', { timeZone: WESTERN_TIME_ZONE });
  await client.put('/account', { timeZone: EASTERN_TIME_ZONE });

  expect((await requestEstimate(client)).body.code).toBe('quota_exceeded');
});

test('moving west does not move an unused period back', async ({ client }) => {
  await client.put('/account', { timeZone: EASTERN_TIME_ZONE });
  const { periodStart } = await getAiUsage(client);

  await client.put('/account', { timeZone: WESTERN_TIME_ZONE });

  expect((await getAiUsage(client)).periodStart).toBe(periodStart);
});
