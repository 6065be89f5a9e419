import { pullResponseSchema } from '@miska/core/contract/sync';

import type { PulledPage } from '@/api/account-api';
import { parseResponse } from '@/api/send-request';
import type { Database } from '@/db/database';
import { applyPulledPage } from '@/db/pulled-records';
import { adoptEpoch, getSyncState } from '@/db/sync-state';

import { assertNotAborted, type SyncContext, type SyncOptions } from './sync-context';

/** The JavaScript thread is blocked while one chunk is validated and stored. */
const CHUNK_RECORD_COUNT = 250;

function storeChunk(database: Database, chunk: unknown[], cursor: number): void {
  const records = parseResponse(pullResponseSchema.shape.records, chunk);
  applyPulledPage(database, { records, cursor });
}

/** The cursor advances with the last chunk, so an interrupted page is pulled again as a whole. */
async function storePage(
  database: Database,
  page: PulledPage,
  signal?: AbortSignal,
): Promise<void> {
  const previousCursor = getSyncState(database).cursor;
  const remainingRecords = [...page.records];
  while (remainingRecords.length > CHUNK_RECORD_COUNT) {
    storeChunk(database, remainingRecords.splice(0, CHUNK_RECORD_COUNT), previousCursor);
    await new Promise((resolve) => setTimeout(resolve));
    assertNotAborted(signal);
  }
  storeChunk(database, remainingRecords, page.cursor);
}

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
      await storePage(database, page, signal);
      isComplete = page.remainingCount === 0;
      onProgress?.(isComplete ? 1 : page.cursor / (page.cursor + page.remainingCount));
    }
  }
}
