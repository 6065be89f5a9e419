import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A copy of the health store's daily totals. A `null` metric had no sample on that date. */
export const healthDays = sqliteTable(
  'health_days',
  {
    profileId: text('profile_id').notNull(),
    date: text('date').notNull(),
    steps: integer('steps'),
    activeKcal: real('active_kcal'),
    sleepMinutes: integer('sleep_minutes'),
    fetchedAt: text('fetched_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.date] })],
);
