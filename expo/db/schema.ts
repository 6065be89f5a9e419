import type { Account, AccountUpdate } from '@miska/core/contract/account';
import type { RecordData, RecordType, RejectionCode } from '@miska/core/contract/sync';
import type { MealData } from '@miska/core/meals/meal';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// No table has a foreign key to a profile: a pull can deliver a record before its profile.

/** Every synced record, in the shape that the server exchanges. */
export const records = sqliteTable(
  'records',
  {
    id: text('id').primaryKey(),
    type: text('type').$type<RecordType>().notNull(),
    profileId: text('profile_id').notNull(),
    /** The calendar date in `data`. `null` for a profile and a tombstone. */
    localDate: text('local_date'),
    /** `null` in a tombstone. */
    data: text('data', { mode: 'json' }).$type<RecordData<RecordType>>(),
    updatedAtMs: integer('updated_at_ms').notNull(),
    isDirty: integer('is_dirty', { mode: 'boolean' }).notNull(),
    rejectionCode: text('rejection_code').$type<RejectionCode>(),
  },
  (table) => [
    index('records_by_day').on(table.type, table.profileId, table.localDate),
    index('records_by_sync_state').on(table.isDirty, table.rejectionCode, table.type),
  ],
);

/** Meals with status `pendingReview`. Being apart from `records`, they are never synced or summed. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  profileId: text('profile_id').notNull(),
  data: text('data', { mode: 'json' }).$type<MealData>().notNull(),
});

/** The files of meals and drafts. Several meals can share one `path`. */
export const attachments = sqliteTable(
  'attachments',
  {
    mealId: text('meal_id').notNull(),
    path: text('path').notNull(),
    kind: text('kind', { enum: ['photo', 'recording'] }).notNull(),
    /** Set once the meal no longer uses the file. */
    expiresAtMs: integer('expires_at_ms'),
  },
  (table) => [
    primaryKey({ columns: [table.mealId, table.path] }),
    index('attachments_by_path').on(table.path),
    index('attachments_by_expiry')
      .on(table.expiresAtMs)
      .where(sql`expires_at_ms is not null`),
  ],
);

export const coachMessages = sqliteTable(
  'coach_messages',
  {
    /** Orders the thread even if the device's clock changes. */
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull(),
    profileId: text('profile_id').notNull(),
    role: text('role', { enum: ['user', 'coach'] }).notNull(),
    text: text('text').notNull(),
    isReferral: integer('is_referral', { mode: 'boolean' }).notNull(),
    at: text('at').notNull(),
  },
  (table) => [index('coach_messages_by_profile').on(table.profileId)],
);

/** The ids of processed watch messages, so that a second delivery stores nothing. */
export const watchReceipts = sqliteTable(
  'watch_receipts',
  {
    sequence: integer('sequence').primaryKey(),
    messageId: text('message_id').notNull().unique(),
    receivedAtMs: integer('received_at_ms').notNull(),
  },
  (table) => [index('watch_receipts_by_time').on(table.receivedAtMs)],
);

/** The primary key of a table that holds one row. */
export const SINGLE_ROW_ID = 1;

export const accountCache = sqliteTable('account_cache', {
  id: integer('id').primaryKey(),
  account: text('account', { mode: 'json' }).$type<Account>().notNull(),
  /** Changes made on this phone that the server has not confirmed. */
  pendingUpdate: text('pending_update', { mode: 'json' }).$type<AccountUpdate>().notNull(),
});

export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  epoch: text('epoch'),
  cursor: integer('cursor').notNull(),
  /** `null` until the first pull has completed. */
  lastSyncedAt: text('last_synced_at'),
});
