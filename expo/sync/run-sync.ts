import { updateSyncState } from '@/db/sync-state';

import { type PullProgress, pullRecords } from './pull-records';
import { preparePushBatch, pushRecords } from './push-records';
import { syncAccount } from './sync-account';
import type { SyncContext } from './sync-context';

export async function runSync(
  context: SyncContext,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  const { database } = context;
  await syncAccount(context);
  // A pull can leave more to push: it can bring a new epoch, or room for a rejected profile.
  do {
    await pushRecords(context);
    await pullRecords(context, onProgress);
  } while (preparePushBatch(database).length > 0);
  updateSyncState(database, { lastSyncedAt: database.getNow().toISOString() });
}
