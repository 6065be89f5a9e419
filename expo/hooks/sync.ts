import { useStore } from 'zustand';

import { getSyncState } from '@/db/sync-state';
import { useSession } from '@/providers/contexts';
import type { SyncStatus } from '@/sync/sync-scheduler';

import { useDatabaseQuery } from './database';

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().syncScheduler.statusStore);
}

/** Returns `null` until the first pull has completed. */
export function useLastSyncedAt(): string | null {
  return useDatabaseQuery(
    ['lastSyncedAt'],
    ['syncState'],
    (database) => getSyncState(database).lastSyncedAt,
  );
}
