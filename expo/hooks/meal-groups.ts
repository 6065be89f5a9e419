import { getTrailingRange } from '@miska/core/calendar/local-date';
import { groupMeals, type MealGroup } from '@miska/core/meals/frequent-meals';

import { listSavedMeals } from '@/db/meals';

import { useCalendar } from './calendar';
import { useDatabaseQuery } from './database';

/** Reads only the last `dayCount` days, so the work does not grow with the history. */
export function useMealGroups(profileId: string, dayCount: number): MealGroup[] {
  const range = getTrailingRange(useCalendar().today, dayCount);
  return useDatabaseQuery(['mealGroups', profileId, range], ['meal'], (database) =>
    groupMeals(listSavedMeals(database, profileId, range)),
  );
}
