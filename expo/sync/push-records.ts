import { MAX_PUSH_RECORD_COUNT, type SyncRecord } from '@miska/core/contract/sync';

import type { Database } from '@/db/database';
import { applyPushResults, listPushBatch } from '@/db/dirty-records';
import { adoptEpoch } from '@/db/sync-state';

import { assertNotAborted, type SyncContext, type SyncOptions } from './sync-context';

/** Uploads within the request timeout at 32 kbit/s. A batch that cannot would block sync forever. */
const MAX_BATCH_BYTES = 64 * 1024;

/** Never omits the first record, whatever its size. */
function readBatch(database: Database): SyncRecord[] {
  const encoder = new TextEncoder();
  const batch: SyncRecord[] = [];
  let byteCount = 0;
  for (const record of listPushBatch(database, MAX_PUSH_RECORD_COUNT)) {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) {
      break;
    }
    batch.push(record);
  }
  return batch;
}

/** Stops at a new epoch, so that a pull first confirms the rows that the server still has. */
export async function pushRecords(
  { api, database }: SyncContext,
  { signal }: SyncOptions = {},
): Promise<void> {
  let records = readBatch(database);
  while (records.length > 0) {
    const { epoch, results } = await api.pushRecords({ records });
    assertNotAborted(signal);
    const isNewEpoch = adoptEpoch(database, epoch);
    if (isNewEpoch) {
      return;
    }
    applyPushResults(database, records, results);
    records = readBatch(database);
  }
}
