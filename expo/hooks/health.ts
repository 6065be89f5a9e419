import type { DateRange } from '@miska/core/calendar/local-date';
import { hasHealthData, type HealthDaily } from '@miska/core/health/health-daily';
import type { Profile } from '@miska/core/profiles/profile';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/providers/contexts';
import { runInBackground } from '@/session/run-in-background';
import { connectHealthStore, disconnectHealthStore } from '@/use-cases/connect-health-store';
import { fetchHealthDays, getRecentHealthRange } from '@/use-cases/fetch-health-days';
import { listHealthDays } from '@/use-cases/list-health-days';

import { useCalendar } from './calendar';
import { useDatabaseQuery } from './database';
import { usePreference } from './preferences';
import { useProfiles } from './profiles';

function useCachedDays(profileId: string | undefined, range: DateRange): HealthDaily[] {
  const session = useSession();
  return useDatabaseQuery(['healthDays', profileId, range], ['healthDaily'], () =>
    profileId === undefined ? [] : listHealthDays(session, profileId, range),
  );
}

/** Returns the profile that the health store is bound to, if any. */
export function useHealthProfile(): Profile | undefined {
  const { accountId } = useSession();
  const profileId = usePreference('healthProfileIdsByAccountId')[accountId];
  return useProfiles().find(({ id }) => id === profileId);
}

/** True if the health store is bound to `profileId` and has returned a recent sample. */
export function useIsHealthConnected(profileId: string | undefined): boolean {
  const { today } = useCalendar();
  return useCachedDays(profileId, getRecentHealthRange(today)).some(hasHealthData);
}

/** A refresh covers only the recent days, so an earlier `range` is fetched when it is shown. */
export function useHealthDays(profileId: string, range: DateRange): HealthDaily[] {
  const session = useSession();
  const { today } = useCalendar();
  const { startDate, endDate } = range;
  const isConnected = useIsHealthConnected(profileId);
  const isFetchRequired = isConnected && startDate < getRecentHealthRange(today).startDate;

  useEffect(() => {
    if (isFetchRequired) {
      runInBackground(fetchHealthDays, session, { startDate, endDate });
    }
  }, [isFetchRequired, session, startDate, endDate]);

  return useCachedDays(profileId, range);
}

export function useConnectHealthStore(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({ mutationFn: (profileId) => connectHealthStore(session, profileId) });
}

export function useDisconnectHealthStore(): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: async () => disconnectHealthStore(session) });
}
