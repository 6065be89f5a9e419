import type { LocalDate } from '@miska/core/calendar/local-date';
import {
  type RecordData,
  type RecordType,
  type SyncRecord,
  syncRecordSchema,
} from '@miska/core/contract/sync';
import { eq, type SQL, sql } from 'drizzle-orm';

import { expireAttachments, restoreAttachments } from './attachments';
import type { Database, DatabaseChange } from './database';
import { toJsonList } from './json-list';
import { eraseProfileContent } from './profile-erasure';
import { hasProfile } from './record-queries';
import { records } from './schema';

/** Another phone can undo a deletion, and this phone may hold the meal's only photo. */
const TOMBSTONE_FILE_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

interface RecordEdit<Type extends RecordType> {
  type: Type;
  id: string;
  profileId: string;
  /** `null` deletes the record. */
  data: RecordData<Type> | null;
}

function getRecordDate(record: SyncRecord): LocalDate | undefined {
  switch (record.type) {
    case 'profile':
      return undefined;
    case 'goal':
      return record.data?.effectiveDate;
    case 'measurement':
      return record.data?.date;
    case 'meal':
    case 'waterEntry':
      return record.data?.localDate;
  }
}

/** Binds the rows as one JSON parameter: building thousands of parameters would dominate a pull. */
function upsertRows(
  database: Database,
  syncRecords: readonly SyncRecord[],
  isDirty: boolean,
): void {
  const rows = syncRecords.map((record) => ({
    id: record.id,
    type: record.type,
    profileId: record.profileId,
    localDate: getRecordDate(record),
    updatedAtMs: Date.parse(record.updatedAt),
    data: record.data,
  }));
  database.orm.run(sql`
    insert into records (id, type, profile_id, local_date, data, updated_at_ms, is_dirty)
    select value ->> 'id', value ->> 'type', value ->> 'profileId', value ->> 'localDate',
      value ->> 'data', value ->> 'updatedAtMs', ${Number(isDirty)}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set
      profile_id = excluded.profile_id,
      local_date = excluded.local_date,
      data = excluded.data,
      updated_at_ms = excluded.updated_at_ms,
      is_dirty = excluded.is_dirty,
      rejection_code = null
  `);
}

function toIdList(syncRecords: SyncRecord[]): SQL {
  return toJsonList(syncRecords.map((record) => record.id));
}

/** Replaces rows as given, and erases what their tombstones own. A local row is marked dirty. */
export function storeRecords(
  database: Database,
  syncRecords: readonly SyncRecord[],
  origin: DatabaseChange['origin'],
): void {
  if (syncRecords.length === 0) {
    return;
  }
  const liveMeals = syncRecords.filter(({ type, data }) => type === 'meal' && data !== null);
  const deletedMeals = syncRecords.filter(({ type, data }) => type === 'meal' && data === null);
  const deletedProfiles = syncRecords.filter(
    ({ type, data }) => type === 'profile' && data === null,
  );

  database.write({ resources: [...new Set(syncRecords.map(({ type }) => type))], origin }, () => {
    upsertRows(database, syncRecords, origin === 'local');
    restoreAttachments(database, toIdList(liveMeals));
    expireAttachments(database, toIdList(deletedMeals), TOMBSTONE_FILE_RETENTION_MS);
    deletedProfiles.forEach(({ id }) => eraseProfileContent(database, id, origin));
  });
}

/** Guards a late write, such as an Undo, against restoring content of a deleted profile. */
export function assertProfileExists(database: Database, profileId: string): void {
  if (!hasProfile(database, profileId)) {
    throw new Error(`No profile has id ${profileId}`);
  }
}

/** Validates and stores a change made on this phone. */
export function saveRecord<Type extends RecordType>(
  database: Database,
  edit: RecordEdit<Type>,
): void {
  if (edit.type !== 'profile') {
    assertProfileExists(database, edit.profileId);
  }
  const previousRow = database.orm
    .select({ updatedAtMs: records.updatedAtMs })
    .from(records)
    .where(eq(records.id, edit.id))
    .get();
  // An edit must win over the version that it replaces, even if this phone's clock is behind.
  const updatedAtMs = Math.max(database.getNow().getTime(), (previousRow?.updatedAtMs ?? 0) + 1);
  const record = syncRecordSchema.parse({
    ...edit,
    updatedAt: new Date(updatedAtMs).toISOString(),
  });
  storeRecords(database, [record], 'local');
}
