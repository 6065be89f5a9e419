import { z } from 'zod';

import { createNumberSchema, type NumberRange } from '../input/number';
import { createTextSchema } from '../input/text';

export const MAX_ITEM_NAME_LENGTH = 60;

export const ITEM_RANGES = {
  grams: { min: 1, max: 5000 },
  kcal: { min: 0, max: 5000 },
  proteinG: { min: 0, max: 1000 },
  carbsG: { min: 0, max: 1000 },
  fatG: { min: 0, max: 1000 },
} satisfies Record<string, NumberRange>;

export const foodItemSchema = z.object({
  name: createTextSchema(1, MAX_ITEM_NAME_LENGTH),
  grams: createNumberSchema(ITEM_RANGES.grams),
  kcal: createNumberSchema(ITEM_RANGES.kcal),
  proteinG: createNumberSchema(ITEM_RANGES.proteinG),
  carbsG: createNumberSchema(ITEM_RANGES.carbsG),
  fatG: createNumberSchema(ITEM_RANGES.fatG),
});
export type FoodItem = z.infer<typeof foodItemSchema>;
