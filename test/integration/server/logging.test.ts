import { buildProfileRecord } from '@test/server/sync-records';
import { expect, test } from 'vitest';

import { signInWithConsent, startServerForTest } from './fixtures';

async function startLoggingServer() {
  const lines = [];
  const stream = { write: (line) => lines.push(line) };
  const server = await startServerForTest({ log: { level: 'info', stream } });
  return { server, client: await signInWithConsent(server), getLog: () => lines.join('') };
}

test('a sign-in is logged without its address, code and token', async () => {
  const { server, client, getLog } = await startLoggingServer();

  expect(getLog()).toContain('/auth/verify');
  expect(getLog()).not.toContain(client.email);
  expect(getLog()).not.toContain(`"${server.smtp.getLatestCode(client.email)}"`);
  expect(getLog()).not.toContain(client.token);
});

test('a request is logged without the text of its URL', async () => {
  const { client, getLog } = await startLoggingServer();

  await client.get('/confidential?text=confidential');

  expect(getLog()).toContain('"statusCode":404');
  expect(getLog()).not.toContain('confidential');
});

test('an SMTP failure is logged without the address', async () => {
  const { server, getLog } = await startLoggingServer();
  server.smtp.setBehavior('reject');

  await server.anonymous.post('/auth/code', { email: 'confidential@miska.test', language: 'en' });

  expect(getLog()).toContain('mail_failed');
  expect(getLog()).not.toContain('confidential');
});

test('an SMTP timeout is logged with its reason', async () => {
  const lines = [];
  const stream = { write: (line) => lines.push(line) };
  const server = await startServerForTest({ log: { level: 'error', stream }, smtpTimeoutMs: 300 });
  server.smtp.setBehavior('hang');

  await server.anonymous.post('/auth/code', { email: 'parent@miska.test', language: 'en' });

  // The timeout of one step and that of the whole exchange can expire in either order.
  expect(lines.join('')).toMatch(/exceeded 300 ms|ETIMEDOUT/);
});

test('an LLM error that quotes the prompt is logged without it', async () => {
  const { server, client, getLog } = await startLoggingServer();
  server.llm.setResponder((response, { body }) =>
    response.writeHead(400).end(JSON.stringify({ error: body })),
  );

  await client.post('/ai/estimate', { language: 'en', text: 'confidential meal' });

  expect(getLog()).toContain('The LLM answered with status 400.');
  expect(getLog()).not.toContain('confidential');
});

test('a failed query reveals its parameters to neither the log nor the client', async () => {
  const { server, client, getLog } = await startLoggingServer();
  await server.query('ALTER TABLE records ADD CHECK (false)');

  const records = [buildProfileRecord({ name: 'confidential' })];
  const response = await client.post('/sync/push', { records });

  expect(response.body.message).toBe('The server failed unexpectedly.');
  expect(getLog()).toContain('"code":"23514"');
  expect(getLog()).not.toContain('confidential');
});
