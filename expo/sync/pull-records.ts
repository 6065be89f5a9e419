import { applyPulledPage } from '@/db/pulled-records';
import { adoptEpoch, getSyncState } from '@/db/sync-state';

import type { SyncContext } from './sync-context';

export interface PullProgress {
  pulledCount: number;
  remainingCount: number;
}

export async function pullRecords(
  { api, database }: SyncContext,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  let pulledCount = 0;
  let isComplete = false;
  while (!isComplete) {
    const page = await api.pullRecords(getSyncState(database).cursor);
    // A page that was requested with a cursor of the previous epoch can have skipped records.
    const isCursorStale = adoptEpoch(database, page.epoch);
    if (!isCursorStale) {
      applyPulledPage(database, page);
      pulledCount += page.records.length;
      onProgress?.({ pulledCount, remainingCount: page.remainingCount });
      isComplete = page.remainingCount === 0;
    }
  }
}
