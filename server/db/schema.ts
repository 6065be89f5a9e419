import type { RecordType, SyncRecord } from '@miska/core/contract/sync';
import type { Language } from '@miska/core/language';
import type { Plan } from '@miska/core/plans/plan';
import type { UnitSystem } from '@miska/core/units/units';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').unique(),
  appleUserId: text('apple_user_id').unique(),
  /** Kept only to revoke it when the account is deleted. */
  appleRefreshToken: text('apple_refresh_token'),
  plan: text('plan').$type<Plan>().notNull().default('free'),
  planExpiresAt: timestamp('plan_expires_at', { withTimezone: true }),
  aiConsentAt: timestamp('ai_consent_at', { withTimezone: true }),
  disclaimerAcceptedAt: timestamp('disclaimer_accepted_at', { withTimezone: true }),
  language: text('language').$type<Language>().notNull().default('en'),
  units: text('units').$type<UnitSystem>().notNull().default('metric'),
  activeProfileId: uuid('active_profile_id'),
  timeZone: text('time_zone').notNull(),
  /** The local date on which `aiUsedCount` was counted. */
  aiPeriodStart: date('ai_period_start').notNull().default('1970-01-01'),
  aiUsedCount: integer('ai_used_count').notNull().default(0),
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  /** The highest `revision` among the account's records. */
  syncRevision: bigint('sync_revision', { mode: 'number' }).notNull().default(0),
});
export type AccountRow = typeof accounts.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_account_index').on(table.accountId)],
);

/** Lets another phone of a deleted account learn of the deletion. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text('token_hash').primaryKey(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  language: text('language').$type<Language>().notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const aiReservations = pgTable(
  'ai_reservations',
  {
    id: uuid('id').primaryKey(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('ai_reservations_account_index').on(table.accountId)],
);

export const records = pgTable(
  'records',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    profileId: uuid('profile_id').notNull(),
    updatedAtMs: bigint('updated_at_ms', { mode: 'number' }).notNull(),
    isDeleted: boolean('is_deleted').notNull(),
    /** Whether an earlier version belonged to another profile. */
    hasMoved: boolean('has_moved').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    /** The whole record. Unlike `jsonb`, `json` is stored as text, which a pull sends unparsed. */
    body: json('body').$type<SyncRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex('records_revision_index').on(table.accountId, table.revision),
    index('records_profiles_index')
      .on(table.accountId)
      .where(sql`${table.type} = 'profile'`),
  ],
);

/** rate-limiter-flexible dictates the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
