import { and, eq, inArray, ne, not, sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { type AccountRow, accounts, records } from '../db/schema';
import type { RecordVersion, RecordWrite } from './merge-batch';

const VERSION_COLUMNS = {
  id: records.id,
  type: records.type,
  profileId: records.profileId,
  updatedAtMs: records.updatedAtMs,
  isDeleted: records.isDeleted,
  hasMoved: records.hasMoved,
};

/** Returns the versions of all the account's profiles and of the records with `recordIds`. */
export function readVersions(
  transaction: Transaction,
  accountId: string,
  recordIds: string[],
): Promise<RecordVersion[]> {
  const isOfAccount = eq(records.accountId, accountId);
  const profiles = transaction
    .select(VERSION_COLUMNS)
    .from(records)
    .where(and(isOfAccount, eq(records.type, 'profile')));
  return transaction
    .select(VERSION_COLUMNS)
    .from(records)
    .where(and(isOfAccount, inArray(records.id, recordIds)))
    .union(profiles);
}

/** Stores a non-empty `writes` under the next revisions. The caller must have locked `account`. */
export async function writeRecords(
  transaction: Transaction,
  account: AccountRow,
  writes: RecordWrite[],
): Promise<void> {
  const rows = writes.map((write, index) => ({
    ...write,
    revision: account.syncRevision + index + 1,
  }));
  // The rows are one JSON parameter: building thousands of parameters would dominate a push.
  await transaction.execute(sql`
    INSERT INTO records
      (account_id, id, type, profile_id, updated_at_ms, is_deleted, has_moved, revision, body)
    SELECT ${account.id}::uuid, batch.*
    FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (
      "id" uuid, "type" text, "profileId" uuid, "updatedAtMs" bigint,
      "isDeleted" boolean, "hasMoved" boolean, "revision" bigint, "body" json
    )
    ON CONFLICT (account_id, id) DO UPDATE SET
      profile_id = excluded.profile_id,
      updated_at_ms = excluded.updated_at_ms,
      is_deleted = excluded.is_deleted,
      has_moved = excluded.has_moved,
      revision = excluded.revision,
      body = excluded.body
  `);
  await transaction
    .update(accounts)
    .set({ syncRevision: account.syncRevision + writes.length })
    .where(eq(accounts.id, account.id));
}

/** Makes the records leave a tombstone when their profile is deleted. */
export async function markAsMoved(
  transaction: Transaction,
  accountId: string,
  recordIds: string[],
): Promise<void> {
  await transaction
    .update(records)
    .set({ hasMoved: true })
    .where(and(eq(records.accountId, accountId), inArray(records.id, recordIds)));
}

/** Takes no revision: a phone erases a profile's content when it pulls the profile's tombstone. */
export async function eraseProfileContent(
  transaction: Transaction,
  accountId: string,
  profileIds: string[],
): Promise<void> {
  const isContent = and(
    eq(records.accountId, accountId),
    inArray(records.profileId, profileIds),
    ne(records.type, 'profile'),
  );
  await transaction.delete(records).where(and(isContent, not(records.hasMoved)));
  // A phone that has not pulled a move holds the record under its former profile. Without a
  // tombstone it would keep the record forever.
  await transaction
    .update(records)
    .set({ isDeleted: true, body: sql`jsonb_set(${records.body}::jsonb, '{data}', 'null')::json` })
    .where(and(isContent, eq(records.hasMoved, true)));
}
