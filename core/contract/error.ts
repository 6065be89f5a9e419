import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'payload_too_large',
  'not_found',
  'unauthorized',
  'account_deleted',
  'invalid_code',
  'invalid_apple_token',
  'apple_unavailable',
  'mail_failed',
  'invalid_receipt',
  'consent_required',
  'quota_exceeded',
  'rate_limited',
  'llm_failed',
  'no_food_found',
  'service_unavailable',
  'internal_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
