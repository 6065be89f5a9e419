import {
  type DateRange,
  getDayRange,
  listDates,
  type LocalDate,
} from '@miska/core/calendar/local-date';
import {
  type DailySummary,
  type ProfileRecords,
  summarizeDay,
} from '@miska/core/progress/daily-summary';

import type { Database } from './database';
import { listGoalsForRange } from './goals';
import { listRecords } from './record-queries';

function readProfileRecords(
  database: Database,
  profileId: string,
  range: DateRange,
): ProfileRecords {
  return {
    savedMeals: listRecords(database, 'meal', profileId, range),
    waterEntries: listRecords(database, 'waterEntry', profileId, range),
    goals: listGoalsForRange(database, profileId, range),
  };
}

export function getDailySummary(
  database: Database,
  profileId: string,
  date: LocalDate,
): DailySummary {
  return summarizeDay(readProfileRecords(database, profileId, getDayRange(date)), date);
}

/** Returns one summary for each date of `range`, also for a date with no entries. */
export function listDailySummaries(
  database: Database,
  profileId: string,
  range: DateRange,
): DailySummary[] {
  const profileRecords = readProfileRecords(database, profileId, range);
  return listDates(range).map((date) => summarizeDay(profileRecords, date));
}
