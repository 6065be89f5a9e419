import { createUniqueEmail } from '@test/server/api-client';
import { describe, expect } from 'vitest';

import { countOutcomes, dumpDatabase, runInParallel, startServerForTest, test } from './fixtures';

function requestCode(server, email, language = 'en') {
  return server.anonymous.post('/auth/code', { email, language });
}

async function receiveCode(server, email = createUniqueEmail(), language = 'en') {
  await requestCode(server, email, language);
  return { email, code: server.smtp.getLatestCode(email) };
}

function verifyCode(server, { email, code, timeZone = 'Europe/Kyiv' }) {
  return server.anonymous.post('/auth/verify', { email, code, timeZone });
}

function verifyWrongCode(server, { email, code }) {
  return verifyCode(server, { email, code: code === '111111' ? '222222' : '111111' });
}

describe('a sign-in code', () => {
  test('creates a free account without consent', async ({ server }) => {
    const credentials = await receiveCode(server);

    const response = await verifyCode(server, credentials);

    expect(response.body.account).toMatchObject({
      authUserId: credentials.email,
      plan: 'free',
      aiConsentAt: null,
      disclaimerAcceptedAt: null,
      timeZone: 'Europe/Kyiv',
      aiUsage: { used: 0, limit: 5 },
    });
  });

  test('signs in with UTC from an unknown time zone', async ({ server }) => {
    const credentials = await receiveCode(server);

    const response = await verifyCode(server, { ...credentials, timeZone: 'GMT+02:00' });

    expect(response.body.account.timeZone).toBe('UTC');
  });

  test('is mailed in the requested language', async ({ server }) => {
    const { code } = await receiveCode(server, createUniqueEmail(), 'uk');

    expect(server.smtp.messages.at(-1).body).toContain(`Ваш код для входу в Миску: ${code}`);
  });

  test('gives a new account the language of its request', async ({ server }) => {
    const credentials = await receiveCode(server, createUniqueEmail(), 'uk');

    const response = await verifyCode(server, credentials);

    expect(response.body.account.language).toBe('uk');
  });

  test('opens the same account for an address with spaces and capitals', async ({ server }) => {
    const { account } = await server.signIn('parent@miska.test');
    await requestCode(server, ' Parent@Miska.TEST ');
    const code = server.smtp.getLatestCode('parent@miska.test');

    const response = await verifyCode(server, { email: 'PARENT@miska.test', code });

    expect(response.body.account.id).toBe(account.id);
  });

  test('is not sent to an address that adds a header', async ({ server }) => {
    const response = await requestCode(server, 'a@miska.test\r\nBcc: b@miska.test');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  test('works once, also for parallel requests', async ({ server }) => {
    const credentials = await receiveCode(server);

    const responses = await runInParallel(4, () => verifyCode(server, credentials));

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_code: 3 });
  });

  test('works on the fifth attempt', async ({ server }) => {
    const credentials = await receiveCode(server);
    await runInParallel(4, () => verifyWrongCode(server, credentials));

    expect((await verifyCode(server, credentials)).status).toBe(200);
  });

  test('fails on the sixth attempt', async ({ server }) => {
    const credentials = await receiveCode(server);
    await runInParallel(5, () => verifyWrongCode(server, credentials));

    expect((await verifyCode(server, credentials)).body.code).toBe('invalid_code');
  });

  test.for([
    { age: '9 minutes', status: 200 },
    { age: '10 minutes', status: 401 },
  ])('gets status $status after $age', async ({ age, status }, { server }) => {
    const credentials = await receiveCode(server);
    await server.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [age]);

    expect((await verifyCode(server, credentials)).status).toBe(status);
  });

  test('does not work for another address', async ({ server }) => {
    const { code } = await receiveCode(server);

    const response = await verifyCode(server, { email: createUniqueEmail(), code });

    expect(response.body.code).toBe('invalid_code');
  });

  test('is replaced by the next one', async () => {
    const codes = ['111111', '222222'];
    const server = await startServerForTest({ generateCode: () => codes.shift() });
    const credentials = await receiveCode(server);
    await requestCode(server, credentials.email);

    expect((await verifyCode(server, credentials)).body.code).toBe('invalid_code');
  });

  test('is stored without its digits and its address', async ({ server }) => {
    const { email, code } = await receiveCode(server);

    const dump = await dumpDatabase(server);

    expect(dump).not.toContain(email);
    expect(dump).not.toContain(`"${code}"`);
  });
});

describe('sign-in rate limits', () => {
  test('count the codes of an address across instances', async () => {
    const rateLimits = { codesPerEmailPerHour: 2 };
    const first = await startServerForTest({ rateLimits });
    const second = await startServerForTest({ rateLimits, databaseUrl: first.databaseUrl });

    const responses = await Promise.all(
      [first, second, first, second].map((server) => requestCode(server, 'parent@miska.test')),
    );

    expect(countOutcomes(responses)).toEqual({ success: 2, rate_limited: 2 });
  });

  test('count the codes of an IP address', async () => {
    const server = await startServerForTest({ rateLimits: { codesPerIpPerHour: 2 } });

    const responses = await runInParallel(3, () => requestCode(server, createUniqueEmail()));

    expect(countOutcomes(responses)).toEqual({ success: 2, rate_limited: 1 });
  });

  test('count the attempts of an IP address', async () => {
    const server = await startServerForTest({ rateLimits: { signInsPerIpPerHour: 2 } });

    const responses = await runInParallel(3, () =>
      verifyCode(server, { email: createUniqueEmail(), code: '123456' }),
    );

    expect(countOutcomes(responses)).toEqual({ invalid_code: 2, rate_limited: 1 });
  });

  test('do not count a failed delivery against the address', async () => {
    const server = await startServerForTest({ rateLimits: { codesPerEmailPerHour: 1 } });
    server.smtp.setBehavior('reject');
    await requestCode(server, 'parent@miska.test');
    server.smtp.setBehavior('accept');

    expect((await requestCode(server, 'parent@miska.test')).status).toBe(204);
  });
});

describe('an SMTP server', () => {
  const MAIL_FAILED = { status: 502, body: { code: 'mail_failed' } };

  test('that rejects the message gives mail_failed', async ({ server }) => {
    server.smtp.setBehavior('reject');

    expect(await requestCode(server, createUniqueEmail())).toMatchObject(MAIL_FAILED);
  });

  test('that hangs gives mail_failed', async () => {
    const server = await startServerForTest({ smtpTimeoutMs: 300 });
    server.smtp.setBehavior('hang');

    expect(await requestCode(server, createUniqueEmail())).toMatchObject(MAIL_FAILED);
  });

  test('that is down gives mail_failed', async () => {
    const server = await startServerForTest();
    await server.smtp.close();

    expect(await requestCode(server, createUniqueEmail())).toMatchObject(MAIL_FAILED);
  });

  test('that fails leaves the earlier code valid', async ({ server }) => {
    const credentials = await receiveCode(server);
    server.smtp.setBehavior('reject');
    await requestCode(server, credentials.email);

    expect((await verifyCode(server, credentials)).status).toBe(200);
  });
});
