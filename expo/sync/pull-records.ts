import { applyPulledPage } from '@/db/pulled-records';
import { adoptEpoch, getSyncState } from '@/db/sync-state';

import { assertNotAborted, type SyncContext, type SyncOptions } from './sync-context';

export async function pullRecords(
  { api, database }: SyncContext,
  { signal, onProgress }: SyncOptions = {},
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    const page = await api.pullRecords(getSyncState(database).cursor);
    assertNotAborted(signal);
    // A page that was requested with a cursor of the previous epoch can have skipped records.
    const isCursorStale = adoptEpoch(database, page.epoch);
    if (!isCursorStale) {
      applyPulledPage(database, page);
      isComplete = page.remainingCount === 0;
      onProgress?.(isComplete ? 1 : page.cursor / (page.cursor + page.remainingCount));
    }
  }
}
