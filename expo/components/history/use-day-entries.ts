import type { LocalDate } from '@miska/core/calendar/local-date';
import type { Meal } from '@miska/core/meals/meal';
import type { WaterEntry } from '@miska/core/water/water-entry';

import { useSavedMeals } from '@/hooks/meals';
import { useWaterEntries } from '@/hooks/water-entries';

export type DayEntry = Meal | WaterEntry;

export function isMeal(entry: DayEntry): entry is Meal {
  return 'items' in entry;
}

function getEpochMs(entry: DayEntry): number {
  return Date.parse(isMeal(entry) ? entry.eatenAt : entry.at);
}

/** Lists the saved meals and the water of `date`, earliest first. */
export function useDayEntries(profileId: string, date: LocalDate): DayEntry[] {
  const entries = [...useSavedMeals(profileId, date), ...useWaterEntries(profileId, date)];
  return entries.sort((first, second) => getEpochMs(first) - getEpochMs(second));
}
