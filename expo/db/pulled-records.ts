import type { PullResponse, SyncRecord } from '@miska/core/contract/sync';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from './database';
import { storeRecords } from './record-writes';
import { records } from './schema';
import { updateSyncState } from './sync-state';

function getDeletedProfileIds(database: Database): Set<string> {
  const rows = database.orm
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.type, 'profile'), isNull(records.data)))
    .all();
  return new Set(rows.map((row) => row.id));
}

function getUpdatedAtMsById(database: Database, ids: string[]): Map<string, number> {
  const rows = database.orm
    .select({ id: records.id, updatedAtMs: records.updatedAtMs })
    .from(records)
    .where(inArray(records.id, ids))
    .all();
  return new Map(rows.map((row) => [row.id, row.updatedAtMs]));
}

/** Stores the pulled records that win over this phone's rows, together with the page's cursor. */
export function applyPulledPage(database: Database, page: PullResponse): void {
  const deletedProfileIds = getDeletedProfileIds(database);
  const updatedAtMsById = getUpdatedAtMsById(
    database,
    page.records.map((record) => record.id),
  );

  function isWinner(record: SyncRecord): boolean {
    // A profile's deletion is final, whatever updatedAt says.
    if (record.type === 'profile' && record.data === null) {
      return true;
    }
    if (deletedProfileIds.has(record.profileId)) {
      return false;
    }
    return Date.parse(record.updatedAt) >= (updatedAtMsById.get(record.id) ?? -Infinity);
  }

  database.write({ resources: [], origin: 'server' }, () => {
    storeRecords(database, page.records.filter(isWinner), 'server');
    updateSyncState(database, { cursor: page.cursor });
  });
}
