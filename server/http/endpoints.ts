import {
  accountSchema,
  accountUpdateSchema,
  planRequestSchema,
} from '@miska/core/contract/account';
import {
  appleRequestSchema,
  codeRequestSchema,
  signInResponseSchema,
  verifyRequestSchema,
} from '@miska/core/contract/auth';
import { coachRequestSchema, coachResponseSchema } from '@miska/core/contract/coach';
import type { ErrorCode } from '@miska/core/contract/error';
import {
  estimateRequestSchema,
  estimateResponseSchema,
  MAX_PHOTO_BASE64_LENGTH,
} from '@miska/core/contract/estimate';
import { MAX_PUSH_BODY_BYTES } from '@miska/core/contract/limits';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@miska/core/contract/sync';
import { z } from 'zod';

export const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a bearer token unless this is set. */
    isPublic?: boolean;
  }
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  bodyLimit?: number;
  /** `errorCodes` omits the codes that any route can return. */
  config: { isPublic?: boolean; errorCodes: ErrorCode[] };
  schema: {
    summary: string;
    body?: z.ZodObject;
    querystring?: z.ZodObject;
    response: { 200?: z.ZodObject; 204?: z.ZodUndefined };
  };
}

const NO_CONTENT = { 204: z.undefined() };

/** Every route without its handler. The server and the API documentation are built from this. */
export const ENDPOINTS = {
  requestCode: {
    method: 'POST',
    url: '/auth/code',
    config: { isPublic: true, errorCodes: ['mail_failed'] },
    schema: {
      summary: 'Emails a six-digit sign-in code, which replaces any earlier one.',
      body: codeRequestSchema,
      response: NO_CONTENT,
    },
  },
  verifyCode: {
    method: 'POST',
    url: '/auth/verify',
    config: { isPublic: true, errorCodes: ['invalid_code'] },
    schema: {
      summary: 'Exchanges a sign-in code for a token. The first sign-in creates the account.',
      body: verifyRequestSchema,
      response: { 200: signInResponseSchema },
    },
  },
  signInWithApple: {
    method: 'POST',
    url: '/auth/apple',
    config: { isPublic: true, errorCodes: ['invalid_apple_token', 'apple_unavailable'] },
    schema: {
      summary: 'Exchanges an Apple credential for a token. The first sign-in creates the account.',
      body: appleRequestSchema,
      response: { 200: signInResponseSchema },
    },
  },
  signOut: {
    method: 'DELETE',
    url: '/auth/session',
    config: { errorCodes: [] },
    schema: { summary: 'Revokes the bearer token.', response: NO_CONTENT },
  },
  getAccount: {
    method: 'GET',
    url: '/account',
    config: { errorCodes: [] },
    schema: {
      summary: "Returns the account with today's AI usage. An expired plan is `free`.",
      response: { 200: accountSchema },
    },
  },
  updateAccount: {
    method: 'PUT',
    url: '/account',
    config: { errorCodes: [] },
    schema: {
      summary: 'Changes the given fields. An `aiConsentAt` of `null` withdraws consent.',
      body: accountUpdateSchema,
      response: { 200: accountSchema },
    },
  },
  deleteAccount: {
    method: 'DELETE',
    url: '/account',
    config: { errorCodes: ['apple_unavailable'] },
    schema: {
      summary: "Revokes Apple's token and erases the account with all its records.",
      response: NO_CONTENT,
    },
  },
  submitReceipt: {
    method: 'POST',
    url: '/account/plan',
    config: { errorCodes: ['invalid_receipt'] },
    schema: {
      summary:
        'Verifies a purchase receipt and applies its plan, unless the current one lasts longer.',
      body: planRequestSchema,
      response: { 200: accountSchema },
    },
  },
  estimateMeal: {
    method: 'POST',
    url: '/ai/estimate',
    bodyLimit: MAX_PHOTO_BASE64_LENGTH + DEFAULT_BODY_LIMIT_BYTES,
    config: { errorCodes: ['consent_required', 'quota_exceeded', 'no_food_found', 'llm_failed'] },
    schema: {
      summary: 'Estimates a meal from text, a JPEG or PNG photo, or both. Costs one AI action.',
      body: estimateRequestSchema,
      response: { 200: estimateResponseSchema },
    },
  },
  askCoach: {
    method: 'POST',
    url: '/ai/coach',
    config: { errorCodes: ['consent_required', 'quota_exceeded', 'llm_failed'] },
    schema: {
      summary: 'Answers a wellness question or refers it to a professional. Costs one AI action.',
      body: coachRequestSchema,
      response: { 200: coachResponseSchema },
    },
  },
  pushRecords: {
    method: 'POST',
    url: '/sync/push',
    bodyLimit: MAX_PUSH_BODY_BYTES,
    config: { errorCodes: [] },
    schema: {
      summary: 'Stores changed records and returns a result for each, in request order.',
      body: pushRequestSchema,
      response: { 200: pushResponseSchema },
    },
  },
  pullRecords: {
    method: 'GET',
    url: '/sync/pull',
    config: { errorCodes: [] },
    schema: {
      summary:
        'Returns a page of the records changed after `cursor`. ' +
        '`remainingCount` is an upper bound, and is 0 exactly on the last page.',
      querystring: pullQuerySchema,
      response: { 200: pullResponseSchema },
    },
  },
  checkHealth: {
    method: 'GET',
    url: '/healthz',
    config: { isPublic: true, errorCodes: [] },
    schema: {
      summary: 'Succeeds while the database answers.',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
  },
} satisfies Record<string, Endpoint>;
