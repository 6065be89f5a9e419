import type { PullResponse, SyncRecord } from '@miska/core/contract/sync';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from './database';
import { toJsonList } from './json-list';
import type { RecordRow } from './record-row';
import { storeRecords } from './record-writes';
import { records } from './schema';
import { updateSyncState } from './sync-state';

/** Leaves of a deleted profile's content what `eraseProfileContent` would: the meals' tombstones. */
function omitErasedContent(database: Database, pulledRecords: SyncRecord[]): SyncRecord[] {
  const tombstones = database.orm
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.type, 'profile'), isNull(records.data)))
    .all();
  const deletedProfileIds = new Set(tombstones.map(({ id }) => id));

  return pulledRecords.flatMap((record): SyncRecord[] => {
    if (record.type === 'profile' || !deletedProfileIds.has(record.profileId)) {
      return [record];
    }
    return record.type === 'meal' ? [{ ...record, data: null }] : [];
  });
}

function getRowsById(database: Database, pulledRecords: SyncRecord[]): Map<string, RecordRow> {
  const ids = toJsonList(pulledRecords.map(({ id }) => id));
  const rows = database.orm.select().from(records).where(inArray(records.id, ids)).all();
  return new Map(rows.map((row) => [row.id, row]));
}

function isWinner(record: SyncRecord, row: RecordRow): boolean {
  // A profile's deletion is final, whatever updatedAt says.
  if (record.type === 'profile' && (record.data === null || row.data === null)) {
    return record.data === null;
  }
  return Date.parse(record.updatedAt) >= row.updatedAtMs;
}

/** True for the echo of this phone's own push. Storing it would make every screen read again. */
function isAlreadyStored(record: SyncRecord, row: RecordRow): boolean {
  return (
    !row.isDirty &&
    row.updatedAtMs === Date.parse(record.updatedAt) &&
    row.profileId === record.profileId &&
    JSON.stringify(row.data) === JSON.stringify(record.data)
  );
}

/** Stores the pulled records that win over this phone's rows, together with the page's cursor. */
export function applyPulledPage(
  database: Database,
  page: Pick<PullResponse, 'records' | 'cursor'>,
): void {
  const rowsById = getRowsById(database, page.records);
  const winningRecords: SyncRecord[] = [];
  const winningRowIds: string[] = [];

  for (const record of omitErasedContent(database, page.records)) {
    const row = rowsById.get(record.id);
    if (row && !isWinner(record, row)) {
      winningRowIds.push(row.id);
    } else if (!row || !isAlreadyStored(record, row)) {
      winningRecords.push(record);
    }
  }

  database.write({ resources: [], origin: 'server' }, () => {
    // The server lacks a row that wins over its copy, even if it has accepted that row before.
    database.orm
      .update(records)
      .set({ isDirty: true })
      .where(inArray(records.id, toJsonList(winningRowIds)))
      .run();
    storeRecords(database, winningRecords, 'server');
    updateSyncState(database, { cursor: page.cursor });
  });
}
