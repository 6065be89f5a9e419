import {
  type AppleRequest,
  type CodeRequest,
  type SignInResponse,
  signInResponseSchema,
  type VerifyRequest,
} from '@miska/core/contract/auth';
import { z } from 'zod';

import { sendRequest } from './send-request';

/** The calls that need no session token. */
export interface AuthApi {
  requestCode(body: CodeRequest): Promise<void>;
  verifyCode(body: VerifyRequest): Promise<SignInResponse>;
  verifyAppleCredential(body: AppleRequest): Promise<SignInResponse>;
}

export function createAuthApi(apiUrl: string): AuthApi {
  function postJson<Result>(
    path: string,
    body: object,
    responseSchema: z.ZodType<Result>,
  ): Promise<Result> {
    return sendRequest(apiUrl, { method: 'POST', path, body, responseSchema });
  }

  return {
    requestCode: (body) => postJson('/auth/code', body, z.void()),
    verifyCode: (body) => postJson('/auth/verify', body, signInResponseSchema),
    verifyAppleCredential: (body) => postJson('/auth/apple', body, signInResponseSchema),
  };
}
