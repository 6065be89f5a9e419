import { generateKeyPairSync, hash, type KeyObject, randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { AppleRequest } from '@miska/core/contract/auth';
import type { AppleConfig } from '@miska/server/auth/apple-client';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

import { startLoopbackHttpServer } from './loopback-http-server';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'test.miska.app';
const TEAM_ID = 'TEAM123456';
const SIGNING_KEY_ID = 'signing-key';

interface AppleMock {
  url: string;
  config: AppleConfig;
  issuedRefreshTokens: string[];
  revokedRefreshTokens: string[];
  /** Returns what the app receives from Apple. `claims` override those of the identity token. */
  createCredential(claims?: JWTPayload, signingKey?: KeyObject): Promise<AppleRequest>;
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts the key, token and revocation endpoints of Sign in with Apple on a loopback port. */
export async function startAppleMock(): Promise<AppleMock> {
  const appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicJwk = { ...appleKeys.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID };
  const identityTokensByCode = new Map<string, string>();
  const issuedRefreshTokens: string[] = [];
  const revokedRefreshTokens: string[] = [];
  let isServiceAvailable = true;

  async function isClientValid(form: URLSearchParams): Promise<boolean> {
    const expectedClaims = { issuer: TEAM_ID, audience: ISSUER, subject: CLIENT_ID };
    try {
      await jwtVerify(form.get('client_secret') ?? '', developerKeys.publicKey, expectedClaims);
      return form.get('client_id') === CLIENT_ID;
    } catch {
      return false;
    }
  }

  function exchangeCode(code: string, response: ServerResponse): void {
    const identityToken = identityTokensByCode.get(code);
    if (!identityTokensByCode.delete(code)) {
      sendJson(response, 400, { error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    issuedRefreshTokens.push(refreshToken);
    sendJson(response, 200, { refresh_token: refreshToken, id_token: identityToken });
  }

  const server = await startLoopbackHttpServer(async (request, response) => {
    const form = new URLSearchParams(await readText(request));
    if (!isServiceAvailable) {
      response.writeHead(503).end('Service Unavailable');
    } else if (request.url === '/auth/keys') {
      sendJson(response, 200, { keys: [publicJwk] });
    } else if (!(await isClientValid(form))) {
      sendJson(response, 400, { error: 'invalid_client' });
    } else if (request.url === '/auth/token' && form.get('grant_type') === 'authorization_code') {
      exchangeCode(form.get('code') ?? '', response);
    } else if (request.url === '/auth/revoke') {
      revokedRefreshTokens.push(form.get('token') ?? '');
      response.end();
    } else {
      sendJson(response, 400, { error: 'invalid_request' });
    }
  });

  return {
    ...server,
    config: {
      clientId: CLIENT_ID,
      teamId: TEAM_ID,
      keyId: 'KEY1234567',
      privateKey: developerKeys.privateKey,
    },
    issuedRefreshTokens,
    revokedRefreshTokens,
    async createCredential(claims = {}, signingKey = appleKeys.privateKey) {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      const identityToken = await new SignJWT({
        iss: ISSUER,
        aud: CLIENT_ID,
        sub: randomUUID(),
        exp: Math.floor(Date.now() / 1000) + 600,
        nonce: hash('sha256', nonce),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
        .sign(signingKey);
      identityTokensByCode.set(authorizationCode, identityToken);
      return { identityToken, authorizationCode, nonce, timeZone: 'Europe/Kyiv' };
    },
    setAvailable(isAvailable) {
      isServiceAvailable = isAvailable;
    },
  };
}
