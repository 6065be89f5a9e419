import type { DateRange, LocalDate } from '@miska/core/calendar/local-date';
import {
  addTrendWarmUp,
  calculateWeightTrend,
  type WeightDay,
} from '@miska/core/progress/weight-trend';
import { and, asc, desc, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { listMeasurements } from './measurements';
import { records } from './schema';

/** Returns the closest date with a weight in `direction`. `date` itself counts. */
function findNearestWeightDate(
  database: Database,
  profileId: string,
  date: LocalDate,
  direction: 'earlier' | 'later',
): LocalDate | null {
  const isEarlier = direction === 'earlier';
  const [row] = database.orm
    .select({ date: records.localDate })
    .from(records)
    .where(
      and(
        eq(records.type, 'measurement'),
        eq(records.profileId, profileId),
        isEarlier ? lte(records.localDate, date) : gte(records.localDate, date),
        isNotNull(sql`json_extract(${records.data}, '$.weightKg')`),
      ),
    )
    .orderBy(isEarlier ? desc(records.localDate) : asc(records.localDate))
    .limit(1)
    .all();
  return row?.date ?? null;
}

/** Reads only the measurements that affect the trend within `range`. */
export function listWeightDays(
  database: Database,
  profileId: string,
  range: DateRange,
): WeightDay[] {
  const { startDate, endDate } = addTrendWarmUp(range);
  const measurements = listMeasurements(database, profileId, {
    startDate: findNearestWeightDate(database, profileId, startDate, 'earlier') ?? startDate,
    endDate: findNearestWeightDate(database, profileId, endDate, 'later') ?? endDate,
  });
  return calculateWeightTrend(measurements, range);
}
