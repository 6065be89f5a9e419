import type { SyncRecord } from '@miska/core/contract/sync';

import type { records } from './schema';

export type RecordRow = typeof records.$inferSelect;

export function toSyncRecord({ type, id, profileId, updatedAtMs, data }: RecordRow): SyncRecord {
  const updatedAt = new Date(updatedAtMs).toISOString();
  return { type, id, profileId, updatedAt, data } as SyncRecord;
}
