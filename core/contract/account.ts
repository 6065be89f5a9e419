import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import { instantSchema } from '../calendar/local-timestamp';
import { idSchema } from '../id';
import { languageSchema } from '../language';
import { planSchema } from '../plans/plan';
import { unitSystemSchema } from '../units/units';

// Intl.supportedValuesOf('timeZone') omits valid names such as Europe/Kyiv.
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, { error: 'Expected an IANA time zone name' });

export const aiUsageSchema = z.object({
  periodStart: localDateSchema,
  used: z.int().min(0),
  limit: z.int().min(0),
});
export type AiUsage = z.infer<typeof aiUsageSchema>;

export const accountSchema = z.object({
  id: idSchema,
  authUserId: z.string(),
  plan: planSchema,
  planExpiresAt: instantSchema.nullable(),
  aiConsentAt: instantSchema.nullable(),
  /** `null` until the first phone has sent its onboarding choices. */
  disclaimerAcceptedAt: instantSchema.nullable(),
  language: languageSchema,
  units: unitSystemSchema,
  activeProfileId: idSchema.nullable(),
  timeZone: z.string(),
  aiUsage: aiUsageSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z
  .object({
    language: languageSchema,
    units: unitSystemSchema,
    timeZone: timeZoneSchema,
    aiConsentAt: instantSchema.nullable(),
    disclaimerAcceptedAt: instantSchema,
    activeProfileId: idSchema.nullable(),
  })
  .partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const planRequestSchema = z.object({ receipt: z.string().min(1).max(50_000) });
export type PlanRequest = z.infer<typeof planRequestSchema>;
