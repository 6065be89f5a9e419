import type { DateRange } from '@miska/core/calendar/local-date';
import type { HealthDaily } from '@miska/core/health/health-daily';

import { listCachedDays } from '@/db/health-cache/cached-days';

import { getHealthProfileId } from './health-binding';
import type { Session } from './open-session';

/** Lists the cached days of `range`. Empty unless the health store is bound to `profileId`. */
export function listHealthDays(
  session: Session,
  profileId: string,
  range: DateRange,
): HealthDaily[] {
  if (getHealthProfileId(session, session.accountId) !== profileId) {
    return [];
  }
  return listCachedDays(session.healthCache, profileId, range);
}
