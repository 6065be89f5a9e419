import { and, count, gt, isNotNull, sql } from 'drizzle-orm';

import type { Database } from './database';
import { toSyncRecord } from './record-row';
import { coachMessages, drafts, records } from './schema';

const BATCH_SIZE = 500;

/** An edit keeps a record's `rowid`, so a sync during an export neither skips nor repeats it. */
const rowId = sql<number>`rowid`;

/** Profiles and tombstones have no `localDate`. Unlike `data`, it is counted from an index. */
const isProfileContent = isNotNull(records.localDate);

function* paginateByRowId(
  selectBatch: (afterRowId: number) => { rowId: number; entry: object }[],
): Generator<object[]> {
  let rows = selectBatch(0);
  let lastRow = rows.at(-1);
  while (lastRow) {
    yield rows.map((row) => row.entry);
    rows = selectBatch(lastRow.rowId);
    lastRow = rows.at(-1);
  }
}

/** Yields the goals, saved meals, water entries and measurements, in the shape of sync records. */
export function generateRecordBatches({ orm }: Database): Generator<object[]> {
  return paginateByRowId((afterRowId) =>
    orm
      .select({ rowId, record: records })
      .from(records)
      .where(and(gt(rowId, afterRowId), isProfileContent))
      .orderBy(rowId)
      .limit(BATCH_SIZE)
      .all()
      .map((row) => ({ rowId: row.rowId, entry: toSyncRecord(row.record) })),
  );
}

export function generateDraftBatches({ orm }: Database): Generator<object[]> {
  const { id, profileId, data } = drafts;
  return paginateByRowId((afterRowId) =>
    orm
      .select({ rowId, entry: { id, profileId, data } })
      .from(drafts)
      .where(gt(rowId, afterRowId))
      .orderBy(rowId)
      .limit(BATCH_SIZE)
      .all(),
  );
}

export function generateCoachMessageBatches({ orm }: Database): Generator<object[]> {
  const { id, profileId, role, text, isReferral, at } = coachMessages;
  return paginateByRowId((afterRowId) =>
    orm
      .select({ rowId, entry: { id, profileId, role, text, isReferral, at } })
      .from(coachMessages)
      .where(gt(rowId, afterRowId))
      .orderBy(rowId)
      .limit(BATCH_SIZE)
      .all(),
  );
}

/** Counts the entries that the three generators yield together. */
export function countBatchedEntries({ orm }: Database): number {
  const selection = { rowCount: count() };
  const results = [
    orm.select(selection).from(records).where(isProfileContent).get(),
    orm.select(selection).from(drafts).get(),
    orm.select(selection).from(coachMessages).get(),
  ];
  return results.reduce((total, result) => total + (result?.rowCount ?? 0), 0);
}
