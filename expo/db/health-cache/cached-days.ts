import type { DateRange } from '@miska/core/calendar/local-date';
import type { HealthDaily } from '@miska/core/health/health-daily';
import { and, between, eq } from 'drizzle-orm';

import type { Database, DatabaseChange } from '../database';
import { healthDays } from './schema';

const CHANGE: DatabaseChange = { resources: ['healthDaily'], origin: 'local' };

/** Lists days in ascending `date` order. */
export function listCachedDays(
  healthCache: Database,
  profileId: string,
  { startDate, endDate }: DateRange,
): HealthDaily[] {
  const { date, steps, activeKcal, sleepMinutes } = healthDays;
  return healthCache.orm
    .select({ date, steps, activeKcal, sleepMinutes })
    .from(healthDays)
    .where(and(eq(healthDays.profileId, profileId), between(date, startDate, endDate)))
    .orderBy(date)
    .all();
}

/** Replaces the totals of a date that is already cached. */
export function storeCachedDays(
  healthCache: Database,
  profileId: string,
  days: readonly HealthDaily[],
): void {
  const fetchedAt = healthCache.getNow().toISOString();
  healthCache.write(CHANGE, () => {
    for (const day of days) {
      const row = { ...day, profileId, fetchedAt };
      healthCache.orm
        .insert(healthDays)
        .values(row)
        .onConflictDoUpdate({ target: [healthDays.profileId, healthDays.date], set: row })
        .run();
    }
  });
}

export function deleteCachedDays(healthCache: Database): void {
  healthCache.write(CHANGE, () => healthCache.orm.delete(healthDays).run());
}
