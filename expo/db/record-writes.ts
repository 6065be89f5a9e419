import type { LocalDate } from '@miska/core/calendar/local-date';
import {
  type RecordData,
  type RecordType,
  type SyncRecord,
  syncRecordSchema,
} from '@miska/core/contract/sync';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { expireAttachments } from './attachments';
import type { Database, DatabaseChange } from './database';
import { findRecord } from './record-queries';
import { coachMessages, drafts, records } from './schema';

const PROFILE_CONTENT_TYPES = ['goal', 'meal', 'waterEntry', 'measurement'] as const;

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

function eraseProfileContent(
  database: Database,
  profileId: string,
  origin: DatabaseChange['origin'],
): void {
  const { orm } = database;
  const isProfileRecord = and(
    inArray(records.type, PROFILE_CONTENT_TYPES),
    eq(records.profileId, profileId),
  );
  const isProfileDraft = eq(drafts.profileId, profileId);

  database.write({ resources: [...PROFILE_CONTENT_TYPES, 'draft', 'coachMessage'], origin }, () => {
    expireAttachments(
      database,
      orm.select({ id: records.id }).from(records).where(isProfileRecord),
    );
    expireAttachments(database, orm.select({ id: drafts.id }).from(drafts).where(isProfileDraft));
    orm.delete(records).where(isProfileRecord).run();
    orm.delete(drafts).where(isProfileDraft).run();
    orm.delete(coachMessages).where(eq(coachMessages.profileId, profileId)).run();
  });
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
  const rows = syncRecords.map((record) => ({
    id: record.id,
    type: record.type,
    profileId: record.profileId,
    localDate: getRecordDate(record),
    data: record.data,
    updatedAtMs: Date.parse(record.updatedAt),
    isDirty: origin === 'local',
  }));

  database.write({ resources: syncRecords.map((record) => record.type), origin }, () => {
    database.orm
      .insert(records)
      .values(rows)
      .onConflictDoUpdate({
        target: records.id,
        set: {
          profileId: sql`excluded.profile_id`,
          localDate: sql`excluded.local_date`,
          data: sql`excluded.data`,
          updatedAtMs: sql`excluded.updated_at_ms`,
          isDirty: sql`excluded.is_dirty`,
          rejectionCode: null,
        },
      })
      .run();

    for (const tombstone of syncRecords.filter((record) => record.data === null)) {
      if (tombstone.type === 'profile') {
        eraseProfileContent(database, tombstone.id, origin);
      } else if (tombstone.type === 'meal') {
        expireAttachments(database, [tombstone.id]);
      }
    }
  });
}

/** Guards a late write, such as an Undo, against restoring content of a deleted profile. */
export function assertProfileExists(database: Database, profileId: string): void {
  if (!findRecord(database, 'profile', profileId)) {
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
