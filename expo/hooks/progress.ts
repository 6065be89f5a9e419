import type { DateRange } from '@miska/core/calendar/local-date';
import { createProgressDay, type ProgressDay } from '@miska/core/progress/progress-day';
import type { WeightDay } from '@miska/core/progress/weight-trend';

import { listWeightDays } from '@/db/weight-days';

import { useDailySummaries } from './daily-summaries';
import { useDatabaseQuery } from './database';
import { useHealthDays } from './health';

export function useProgressDays(profileId: string, range: DateRange): ProgressDay[] {
  const summaries = useDailySummaries(profileId, range);
  const healthDays = useHealthDays(profileId, range);
  return summaries.map((summary) => createProgressDay(summary, healthDays));
}

export function useWeightDays(profileId: string, range: DateRange): WeightDay[] {
  return useDatabaseQuery(['weightDays', profileId, range], ['measurement'], (database) =>
    listWeightDays(database, profileId, range),
  );
}
