import { generateKeyPairSync } from 'node:crypto';

import { createAppleVerifier } from '@miska/server/auth/apple-verifier';
import { createApiClient, createUniqueEmail } from '@test/server/api-client';
import { startAppleMock } from '@test/server/apple-mock';
import { startTestServer } from '@test/server/start-test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { runInParallel, startServerForTest } from './fixtures';

const INVALID_TOKEN = { status: 401, body: { code: 'invalid_apple_token' } };
const UNAVAILABLE = { status: 503, body: { code: 'apple_unavailable' } };

let apple;
let server;

beforeAll(async () => {
  apple = await startAppleMock();
  server = await startTestServer({ appleVerifier: createAppleVerifier(apple.config, apple.url) });
});
beforeEach(() => apple.setAvailable(true));
afterAll(() => Promise.all([server.close(), apple.close()]));

function sendCredential(credential, targetServer = server) {
  return targetServer.anonymous.post('/auth/apple', credential);
}

async function signInWithClaims(claims) {
  const { body } = await sendCredential(await apple.createCredential(claims));
  return { ...createApiClient(server.url, body.token), accountId: body.account.id };
}

describe('an Apple user', () => {
  test('is identified by subject, whatever the address', async () => {
    const claims = { sub: 'returning-user', email_verified: true };
    const first = await signInWithClaims({ ...claims, email: createUniqueEmail() });

    const second = await signInWithClaims({ ...claims, email: createUniqueEmail() });

    expect(second.accountId).toBe(first.accountId);
  });

  test('gets one account from parallel first sign-ins', async () => {
    const claims = { sub: 'parallel-user', email: createUniqueEmail(), email_verified: true };

    const clients = await runInParallel(4, () => signInWithClaims(claims));

    expect(new Set(clients.map(({ accountId }) => accountId)).size).toBe(1);
  });

  test('needs no address', async () => {
    const client = await signInWithClaims({ sub: 'anonymous-user' });

    expect((await client.get('/account')).body.authUserId).toBe('apple:anonymous-user');
  });

  test.for([true, 'true'])('joins the account of an address verified as %j', async (flag) => {
    const { email, account } = await server.signIn();

    const client = await signInWithClaims({ email: email.toUpperCase(), email_verified: flag });

    expect(client.accountId).toBe(account.id);
  });

  test.for([false, 'false'])('does not join the account of one verified as %j', async (flag) => {
    const { email, account } = await server.signIn();

    const client = await signInWithClaims({ email, email_verified: flag });

    expect(client.accountId).not.toBe(account.id);
  });

  test("does not join another Apple user's account with the same address", async () => {
    const claims = { email: createUniqueEmail(), email_verified: true };
    const first = await signInWithClaims(claims);

    const second = await signInWithClaims(claims);

    expect(second.accountId).not.toBe(first.accountId);
  });
});

describe('a credential is refused', () => {
  test.for([
    { reason: 'another audience', claims: { aud: 'other.app' } },
    { reason: 'another issuer', claims: { iss: 'https://issuer.test' } },
    { reason: 'a past expiry', claims: { exp: 1 } },
    { reason: 'another nonce', claims: { nonce: 'other' } },
    { reason: 'no nonce', claims: { nonce: undefined } },
  ])('with $reason', async ({ claims }) => {
    const credential = await apple.createCredential(claims);

    expect(await sendCredential(credential)).toMatchObject(INVALID_TOKEN);
  });

  test('with the signature of another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const credential = await apple.createCredential({}, privateKey);

    expect(await sendCredential(credential)).toMatchObject(INVALID_TOKEN);
  });

  test('with an identity token that is no JWT', async () => {
    const credential = { ...(await apple.createCredential()), identityToken: 'text' };

    expect(await sendCredential(credential)).toMatchObject(INVALID_TOKEN);
  });

  test("with another user's authorization code", async () => {
    const { authorizationCode } = await apple.createCredential();
    const credential = { ...(await apple.createCredential()), authorizationCode };

    expect(await sendCredential(credential)).toMatchObject(INVALID_TOKEN);
  });

  test('on its second use', async () => {
    const credential = await apple.createCredential();
    await sendCredential(credential);

    expect(await sendCredential(credential)).toMatchObject(INVALID_TOKEN);
  });
});

describe('Sign in with Apple is unavailable', () => {
  test("while Apple's keys cannot be read", async () => {
    const appleVerifier = createAppleVerifier(apple.config, apple.url);
    const newServer = await startServerForTest({ appleVerifier });
    const credential = await apple.createCredential();
    apple.setAvailable(false);

    expect(await sendCredential(credential, newServer)).toMatchObject(UNAVAILABLE);
  });

  test('with a wrong team id, and the message names the reason', async () => {
    const appleVerifier = createAppleVerifier({ ...apple.config, teamId: 'WRONG' }, apple.url);
    const newServer = await startServerForTest({ appleVerifier });

    const response = await sendCredential(await apple.createCredential(), newServer);

    expect(response.body).toEqual({
      code: 'apple_unavailable',
      message: 'Apple answered /auth/token with invalid_client.',
    });
  });

  test('on a server without the Apple configuration', async () => {
    const newServer = await startServerForTest({ appleVerifier: null });
    const credential = await apple.createCredential();

    expect(await sendCredential(credential, newServer)).toMatchObject(UNAVAILABLE);
  });
});

describe('deleting the account', () => {
  test("revokes Apple's refresh token", async () => {
    const client = await signInWithClaims({});

    await client.delete('/account');

    expect(apple.revokedRefreshTokens).toContain(apple.issuedRefreshTokens.at(-1));
  });

  test('erases nothing while Apple is down', async () => {
    const client = await signInWithClaims({});
    apple.setAvailable(false);

    expect(await client.delete('/account')).toMatchObject(UNAVAILABLE);
    expect((await client.get('/account')).status).toBe(200);
  });
});
