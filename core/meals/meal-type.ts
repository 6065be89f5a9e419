import { z } from 'zod';

import type { TimeOfDay } from '../calendar/local-timestamp';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealTypeSchema = z.enum(MEAL_TYPES);
export type MealType = z.infer<typeof mealTypeSchema>;

export function inferMealType({ hours }: TimeOfDay): MealType {
  if (hours >= 4 && hours < 11) {
    return 'breakfast';
  }
  if (hours >= 11 && hours < 16) {
    return 'lunch';
  }
  if (hours >= 17 && hours < 22) {
    return 'dinner';
  }
  return 'snack';
}
