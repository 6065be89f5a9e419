import { z } from 'zod';

import { languageSchema } from '../language';
import { accountSchema, timeZoneSchema } from './account';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/);

/** A phone can report a time zone that the server does not know, and must still sign in. */
const signInTimeZoneSchema = z.string().max(64).pipe(timeZoneSchema.catch('UTC'));

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  timeZone: signInTimeZoneSchema,
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const appleRequestSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  authorizationCode: z.string().min(1).max(1024),
  /** The raw value. Apple receives its SHA-256. */
  nonce: z.string().min(1).max(256),
  timeZone: signInTimeZoneSchema,
});
export type AppleRequest = z.infer<typeof appleRequestSchema>;

export const signInResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
