import type { LocalDate } from '@miska/core/calendar/local-date';
import { createTimestampOnDate, getTimeOfDay } from '@miska/core/calendar/local-timestamp';
import { type Meal, toMealTime } from '@miska/core/meals/meal';
import { inferMealType, type MealType } from '@miska/core/meals/meal-type';

import type { Database } from '@/db/database';
import { createMeal } from '@/db/meals';

export interface MealCopyRequest {
  original: Pick<Meal, 'profileId' | 'items' | 'aiEstimated'>;
  date: LocalDate;
  /** Defaults to the type for the current time. */
  type?: MealType;
}

/** Logs the items of a past meal again, with no AI action. The photo stays with the original. */
export function logMealCopy(database: Database, { original, date, type }: MealCopyRequest): Meal {
  const timestamp = createTimestampOnDate(date, database.getNow());
  return createMeal(database, {
    ...toMealTime(timestamp),
    profileId: original.profileId,
    items: original.items,
    aiEstimated: original.aiEstimated,
    type: type ?? inferMealType(getTimeOfDay(timestamp)),
    source: 'manual',
    status: 'saved',
    inputText: null,
    photoUri: null,
    recordingUri: null,
  });
}
