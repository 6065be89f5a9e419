import type { DateRange, LocalDate } from '@miska/core/calendar/local-date';
import type { DailySummary } from '@miska/core/progress/daily-summary';

import { getDailySummary, listDailySummaries } from '@/db/daily-summaries';

import { useDatabaseQuery } from './database';

const RESOURCES = ['meal', 'waterEntry', 'goal'] as const;

export function useDailySummary(profileId: string, date: LocalDate): DailySummary {
  return useDatabaseQuery(['dailySummary', profileId, date], RESOURCES, (database) =>
    getDailySummary(database, profileId, date),
  );
}

export function useDailySummaries(profileId: string, range: DateRange): DailySummary[] {
  return useDatabaseQuery(['dailySummaries', profileId, range], RESOURCES, (database) =>
    listDailySummaries(database, profileId, range),
  );
}
