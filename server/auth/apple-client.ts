import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { ApiError } from '../http/api-error';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_TIMEOUT_MS = 7000;

export interface AppleConfig {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

interface AppleClient {
  /** Returns `null` if the code is invalid, expired or used. */
  exchangeCode(authorizationCode: string): Promise<z.infer<typeof tokenResponseSchema> | null>;
  /** Succeeds also for a token that is already invalid. */
  revokeToken(refreshToken: string): Promise<void>;
}

function createClientSecret({ clientId, teamId, keyId, privateKey }: AppleConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Creates a client of the Sign in with Apple REST API. */
export function createAppleClient(config: AppleConfig, baseUrl: string): AppleClient {
  /** Returns the response body, or `null` for `invalid_grant`. */
  async function postForm(path: string, fields: Record<string, string>): Promise<string | null> {
    const clientSecret = await createClientSecret(config);
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: config.clientId,
        client_secret: clientSecret,
      }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (response.ok) {
      return response.text();
    }
    const { error } = errorResponseSchema.parse(await response.json());
    if (error === 'invalid_grant') {
      return null;
    }
    throw new ApiError('apple_unavailable', { message: `Apple answered ${path} with ${error}.` });
  }

  return {
    async exchangeCode(code) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return body === null ? null : tokenResponseSchema.parse(JSON.parse(body));
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
