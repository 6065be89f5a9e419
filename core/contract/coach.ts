import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import { createTextSchema } from '../input/text';
import { languageSchema } from '../language';
import { goalTargetsSchema } from '../profiles/goal';
import { aiUsageSchema } from './account';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_COACH_SUMMARY_COUNT = 7;

const amountSchema = z.number().min(0).max(1_000_000);

/** A metric is absent on a day with no entry for it. */
const coachDailySummarySchema = z.object({
  date: localDateSchema,
  kcal: amountSchema.optional(),
  proteinG: amountSchema.optional(),
  carbsG: amountSchema.optional(),
  fatG: amountSchema.optional(),
  waterMl: amountSchema.optional(),
  steps: amountSchema.optional(),
  sleepMinutes: amountSchema.optional(),
});
export type CoachDailySummary = z.infer<typeof coachDailySummarySchema>;

export const coachRequestSchema = z.object({
  language: languageSchema,
  question: createTextSchema(1, MAX_QUESTION_LENGTH),
  goals: goalTargetsSchema,
  dailySummaries: z.array(coachDailySummarySchema).max(MAX_COACH_SUMMARY_COUNT),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachResponseSchema = z.object({
  reply: z.string(),
  isReferral: z.boolean(),
  aiUsage: aiUsageSchema,
});
export type CoachResponse = z.infer<typeof coachResponseSchema>;
