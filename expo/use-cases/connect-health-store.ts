import { deleteCachedDays } from '@/db/health-cache/cached-days';
import { hasProfile } from '@/db/record-queries';

import { refreshHealthDays } from './fetch-health-days';
import { bindHealthProfile, getHealthProfileId, unbindHealthProfile } from './health-binding';
import type { Session } from './open-session';

export async function connectHealthStore(session: Session, profileId: string): Promise<void> {
  if (getHealthProfileId(session, session.accountId) !== profileId) {
    deleteCachedDays(session.healthCache);
    bindHealthProfile(session, session.accountId, profileId);
  }
  await session.services.healthReader.requestAccess();
  await refreshHealthDays(session);
}

export function disconnectHealthStore(session: Session): void {
  deleteCachedDays(session.healthCache);
  unbindHealthProfile(session, session.accountId);
}

export function disconnectDeletedHealthProfile(session: Session): void {
  const profileId = getHealthProfileId(session, session.accountId);
  if (profileId !== null && !hasProfile(session.database, profileId)) {
    disconnectHealthStore(session);
  }
}
