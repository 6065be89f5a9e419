import { hash } from 'node:crypto';

import { type AppleRequest, emailSchema } from '@miska/core/contract/auth';
import { createRemoteJWKSet, decodeJwt, errors, type JWTPayload, jwtVerify } from 'jose';

import { ApiError } from '../http/api-error';
import {
  APPLE_ISSUER,
  APPLE_TIMEOUT_MS,
  type AppleConfig,
  createAppleClient,
} from './apple-client';

/** jose's other errors mean that Apple's key set could not be read. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export interface AppleIdentity {
  appleUserId: string;
  verifiedEmail: string | null;
  refreshToken: string;
}

/** A failure is an `invalid_apple_token` or an `apple_unavailable` error. */
export interface AppleVerifier {
  verifyCredential(credential: AppleRequest): Promise<AppleIdentity>;
  revokeToken(refreshToken: string): Promise<void>;
}

function getVerifiedEmail(claims: JWTPayload): string | null {
  // Apple sends `email_verified` as a boolean or as a string.
  const isVerified = String(claims.email_verified) === 'true';
  const email = emailSchema.safeParse(claims.email);
  return isVerified && email.success ? email.data : null;
}

function throwAsApiError(cause: unknown): never {
  if (cause instanceof ApiError) {
    throw cause;
  }
  const isInvalidToken = INVALID_TOKEN_ERRORS.some((errorClass) => cause instanceof errorClass);
  throw new ApiError(isInvalidToken ? 'invalid_apple_token' : 'apple_unavailable', { cause });
}

export function createAppleVerifier(config: AppleConfig, baseUrl = APPLE_ISSUER): AppleVerifier {
  const client = createAppleClient(config, baseUrl);
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: APPLE_TIMEOUT_MS,
  });

  async function verifyCredential(credential: AppleRequest): Promise<AppleIdentity> {
    const { payload: claims } = await jwtVerify(credential.identityToken, keySet, {
      issuer: APPLE_ISSUER,
      audience: config.clientId,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    });
    if (!claims.sub || claims.nonce !== hash('sha256', credential.nonce)) {
      throw new ApiError('invalid_apple_token');
    }
    // The code works once and must be the same user's, so an identity token cannot be replayed.
    const tokens = await client.exchangeCode(credential.authorizationCode);
    if (!tokens || decodeJwt(tokens.id_token).sub !== claims.sub) {
      throw new ApiError('invalid_apple_token');
    }
    return {
      appleUserId: claims.sub,
      verifiedEmail: getVerifiedEmail(claims),
      refreshToken: tokens.refresh_token,
    };
  }

  return {
    verifyCredential: (credential) => verifyCredential(credential).catch(throwAsApiError),
    revokeToken: (refreshToken) => client.revokeToken(refreshToken).catch(throwAsApiError),
  };
}
