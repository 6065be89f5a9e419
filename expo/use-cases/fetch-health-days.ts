import { type DateRange, getTrailingRange, type LocalDate } from '@miska/core/calendar/local-date';

import { deleteCachedDays, storeCachedDays } from '@/db/health-cache/cached-days';
import type { HealthReadResult } from '@/services/health/health-reader';

import { getHealthProfileId } from './health-binding';
import type { Session } from './open-session';

const RECENT_DAY_COUNT = 30;

/** The health store counts as connected while this range has a sample. */
export function getRecentHealthRange(today: LocalDate): DateRange {
  return getTrailingRange(today, RECENT_DAY_COUNT);
}

/**
 * Copies `range` from the health store to the cache. Returns `skipped` and stores nothing if no
 * profile is bound, or if the binding changes during the read.
 */
export async function fetchHealthDays(
  session: Session,
  range: DateRange,
): Promise<HealthReadResult['status'] | 'skipped'> {
  const profileId = getHealthProfileId(session, session.accountId);
  if (profileId === null) {
    return 'skipped';
  }
  const result = await session.services.healthReader.readDays(range);
  if (getHealthProfileId(session, session.accountId) !== profileId) {
    return 'skipped';
  }
  if (result.status === 'connected') {
    storeCachedDays(session.healthCache, profileId, result.days);
  }
  return result.status;
}

/** Lost access erases the cache and keeps the binding, so restored access needs no new setup. */
export async function refreshHealthDays(session: Session): Promise<void> {
  const range = getRecentHealthRange(session.calendarStore.getState().today);
  if ((await fetchHealthDays(session, range)) === 'notConnected') {
    deleteCachedDays(session.healthCache);
  }
}
