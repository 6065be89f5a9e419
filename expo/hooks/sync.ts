import { RECORD_TYPES } from '@miska/core/contract/sync';
import { useStore } from 'zustand';

import type { Resource } from '@/db/database';
import { countUnsyncedRecords } from '@/db/dirty-records';
import { countRejectedRecords, listOverLimitProfileIds } from '@/db/rejected-records';
import { getSyncState } from '@/db/sync-state';
import { useSession } from '@/providers/contexts';
import type { SyncStatus } from '@/sync/sync-scheduler';

import { useDatabaseQuery } from './database';

const SYNC_RESOURCES: Resource[] = ['syncState', ...RECORD_TYPES];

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

export function useRequestSync(): () => Promise<void> {
  return useSession().syncScheduler.requestSync;
}

/** `pendingCount` changes wait for the next sync. The server has refused `rejectedCount` others. */
export function useUnsyncedCounts(): { pendingCount: number; rejectedCount: number } {
  return useDatabaseQuery(['unsyncedCounts'], SYNC_RESOURCES, (database) => {
    const rejectedCount = countRejectedRecords(database);
    return { pendingCount: countUnsyncedRecords(database) - rejectedCount, rejectedCount };
  });
}

/** Lists the profiles that stay on this phone because the plan has no room for them. */
export function useOverLimitProfileIds(): string[] {
  return useDatabaseQuery(
    ['overLimitProfileIds'],
    ['profile', 'syncState'],
    listOverLimitProfileIds,
  );
}
