import { z } from 'zod';

import { localDateSchema } from '../calendar/local-date';
import {
  instantSchema,
  type LocalTimestamp,
  utcOffsetMinutesSchema,
} from '../calendar/local-timestamp';
import { idSchema } from '../id';
import { createTextSchema } from '../input/text';
import { foodItemSchema } from './food-item';
import { mealTypeSchema } from './meal-type';
import { MACROS } from './nutrients';

export const MAX_MEAL_TEXT_LENGTH = 500;
export const MAX_MEAL_ITEM_COUNT = 50;

export const OPTIONAL_ITEM_FIELDS = ['name', 'grams', ...MACROS] as const;
export type OptionalItemField = (typeof OPTIONAL_ITEM_FIELDS)[number];

const mealItemSchema = foodItemSchema.extend({
  id: idSchema,
  /** The fields that the user left empty, so that they hold a default. Absent if there is none. */
  defaultedFields: z
    .array(z.enum(OPTIONAL_ITEM_FIELDS))
    .max(OPTIONAL_ITEM_FIELDS.length)
    .optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** The fields of a meal that are synced. */
export const mealDataSchema = z.object({
  eatenAt: instantSchema,
  localDate: localDateSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  type: mealTypeSchema,
  source: z.enum(['photo', 'text', 'voice', 'watchVoice', 'manual']),
  inputText: createTextSchema(0, MAX_MEAL_TEXT_LENGTH).nullable().default(null),
  aiEstimated: z.boolean(),
  createdAt: instantSchema,
  items: z.array(mealItemSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
});
export type MealData = z.infer<typeof mealDataSchema>;
export type MealTime = Pick<MealData, 'eatenAt' | 'localDate' | 'utcOffsetMinutes'>;

export interface Meal extends MealData {
  id: string;
  profileId: string;
  /** A `pendingReview` meal is a draft: it can have no items, and is in no total. */
  status: 'pendingReview' | 'saved';
  /** Relative to the document directory, whose absolute path changes on an iOS update. */
  photoUri: string | null;
  /** Relative, like `photoUri`. Only a draft has a recording. */
  recordingUri: string | null;
}

export function isFieldDefaulted(item: MealItem, field: OptionalItemField): boolean {
  return item.defaultedFields?.includes(field) ?? false;
}

export function toMealTime({ at, localDate, utcOffsetMinutes }: LocalTimestamp): MealTime {
  return { eatenAt: at, localDate, utcOffsetMinutes };
}

export function getMealTimestamp({
  eatenAt,
  localDate,
  utcOffsetMinutes,
}: MealTime): LocalTimestamp {
  return { at: eatenAt, localDate, utcOffsetMinutes };
}
