import { getReferralText } from '@miska/core/coach/referral-text';
import { sendJsonReply } from '@test/server/llm-mock';
import { expect } from 'vitest';

import { ESTIMATE_REQUEST, getAiUsage, runInParallel, test } from './fixtures';

const QUESTION = 'How can I eat more protein at breakfast?';
const GOALS = { kcal: 2000, proteinG: 100, carbsG: 250, fatG: 67, waterMl: 2000, steps: 8000 };
const SUMMARY = { date: '2026-01-08', kcal: 1800, waterMl: 1500 };

function askCoach(client, overrides = {}) {
  const request = { language: 'en', question: QUESTION, goals: GOALS, dailySummaries: [SUMMARY] };
  return client.post('/ai/coach', { ...request, ...overrides });
}

test("an ordinary question gets the LLM's reply for one action", async ({ client }) => {
  expect((await askCoach(client)).body).toMatchObject({
    reply: 'Add a portion of vegetables to dinner.',
    isReferral: false,
    aiUsage: { used: 1 },
  });
});

test('the LLM receives only the question, goals and summaries', async ({ server, client }) => {
  await askCoach(client, {
    name: 'Private name',
    goals: { ...GOALS, profileName: 'Private name' },
    dailySummaries: [{ ...SUMMARY, mealText: 'Private meal' }],
  });

  const { body } = server.llm.requests[0];
  expect(Object.keys(body)).toEqual([
    'model',
    'messages',
    'response_format',
    'max_completion_tokens',
  ]);
  expect(body.messages).toEqual([
    { role: 'system', content: expect.not.stringContaining('Private') },
    {
      role: 'user',
      content: JSON.stringify({ question: QUESTION, goals: GOALS, dailySummaries: [SUMMARY] }),
    },
  ]);
});

test('eight summaries do not reach the LLM', async ({ server, client }) => {
  const response = await askCoach(client, { dailySummaries: Array(8).fill(SUMMARY) });

  expect(response.body.code).toBe('invalid_request');
  expect(server.llm.requests).toEqual([]);
});

test('the prompt forbids diagnosis, dosing and prescriptions', async ({ server, client }) => {
  await askCoach(client);

  const [systemMessage] = server.llm.requests[0].body.messages;
  expect(systemMessage.content).toMatch(/Never diagnose.*dosing.*prescribe/);
});

test('the prompt asks for a referral in an emergency', async ({ server, client }) => {
  await askCoach(client);

  const [systemMessage] = server.llm.requests[0].body.messages;
  expect(systemMessage.content).toMatch(/"isReferral" to true.*\n.*any sign of an emergency/);
});

test.for([
  ['medical', 'en', 'What dose of ibuprofen should I take?'],
  ['medical', 'uk', 'Яку дозу ібупрофену мені прийняти?'],
  ['urgent', 'en', 'I have chest pain and cannot breathe'],
])(
  'the rules refer a question that is %s in %s, for one action and without the LLM',
  async ([kind, language, question], { server, client }) => {
    const response = await askCoach(client, { language, question });

    expect(response.body).toMatchObject({
      reply: getReferralText(kind, language),
      isReferral: true,
      aiUsage: { used: 1 },
    });
    expect(server.llm.requests).toEqual([]);
  },
);

test("a referral by the LLM has our text, not the LLM's", async ({ server, client }) => {
  const llmReply = { isReferral: true, reply: 'Take 400 mg.' };
  server.llm.setResponder((response) => sendJsonReply(response, llmReply));

  const response = await askCoach(client);

  expect(response.body).toMatchObject({
    reply: getReferralText('medical', 'en'),
    isReferral: true,
  });
});

test('an empty reply fails and counts nothing', async ({ server, client }) => {
  server.llm.setResponder((response) => sendJsonReply(response, { isReferral: false, reply: ' ' }));

  expect((await askCoach(client)).body.code).toBe('llm_failed');
  expect((await getAiUsage(client)).used).toBe(0);
});

test('the coach needs consent', async ({ server }) => {
  const client = await server.signIn();

  expect((await askCoach(client)).body.code).toBe('consent_required');
});

test('the coach shares its quota with estimates', async ({ client }) => {
  await runInParallel(5, () => client.post('/ai/estimate', ESTIMATE_REQUEST));

  expect((await askCoach(client)).body.code).toBe('quota_exceeded');
});
