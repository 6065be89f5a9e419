import { z } from 'zod';

import { createTextSchema } from '../input/text';
import { languageSchema } from '../language';
import { foodItemSchema } from '../meals/food-item';
import { MAX_MEAL_ITEM_COUNT, MAX_MEAL_TEXT_LENGTH } from '../meals/meal';
import { aiUsageSchema } from './account';

/** The base64 length of a 3 MiB image. */
export const MAX_PHOTO_BASE64_LENGTH = 4 * 1024 * 1024;

export const estimateRequestSchema = z
  .object({
    language: languageSchema,
    text: createTextSchema(0, MAX_MEAL_TEXT_LENGTH).optional(),
    photoBase64: z.base64().max(MAX_PHOTO_BASE64_LENGTH).optional(),
  })
  .refine(({ text, photoBase64 }) => Boolean(text) || Boolean(photoBase64), {
    error: 'Expected a non-empty text or photoBase64',
  });
export type EstimateRequest = z.infer<typeof estimateRequestSchema>;

export const estimateResponseSchema = z.object({
  items: z.array(foodItemSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
  aiUsage: aiUsageSchema,
});
export type EstimateResponse = z.infer<typeof estimateResponseSchema>;
