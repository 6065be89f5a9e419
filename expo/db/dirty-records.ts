import type { PushResult, SyncRecord } from '@miska/core/contract/sync';
import { and, count, eq, isNull, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { toSyncRecord } from './record-row';
import { records } from './schema';

const isPushable = and(eq(records.isDirty, true), isNull(records.rejectionCode));

function selectSyncRecords(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): SyncRecord[] {
  const rows = database.orm.select().from(records).where(condition).limit(limit).all();
  return rows.map(toSyncRecord);
}

/** Profiles go in a batch of their own, first: the server rejects a record of an unknown profile. */
export function listPushBatch(database: Database, limit: number): SyncRecord[] {
  const profiles = selectSyncRecords(database, and(isPushable, eq(records.type, 'profile')), limit);
  return profiles.length > 0 ? profiles : selectSyncRecords(database, isPushable, limit);
}

/** A row that changed after it was sent has another `updatedAt`, and stays dirty. */
export function applyPushResults(
  database: Database,
  sentRecords: SyncRecord[],
  results: PushResult[],
): void {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  database.write({ resources: ['syncState'], origin: 'server' }, () => {
    for (const { id, updatedAt } of sentRecords) {
      const result = resultsById.get(id);
      if (!result) {
        throw new Error(`Push response has no result for record ${id}`);
      }
      database.orm
        .update(records)
        .set(result.status === 'rejected' ? { rejectionCode: result.code } : { isDirty: false })
        .where(and(eq(records.id, id), eq(records.updatedAtMs, Date.parse(updatedAt))))
        .run();
    }
  });
}

/** Counts the changes that exist only on this phone, rejected ones included. */
export function countUnsyncedRecords(database: Database): number {
  const row = database.orm
    .select({ recordCount: count() })
    .from(records)
    .where(eq(records.isDirty, true))
    .get();
  return row?.recordCount ?? 0;
}
