import { and, count, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Database } from './database';
import { records } from './schema';

/** Every rejected row is dirty. The condition lets SQLite use `records_by_sync_state`. */
const isDirty = eq(records.isDirty, true);

export function countRejectedRecords(database: Database): number {
  const row = database.orm
    .select({ recordCount: count() })
    .from(records)
    .where(and(isDirty, isNotNull(records.rejectionCode)))
    .get();
  return row?.recordCount ?? 0;
}

export function listOverLimitProfileIds(database: Database): string[] {
  const rows = database.orm
    .select({ id: records.id })
    .from(records)
    .where(and(isDirty, eq(records.rejectionCode, 'profile_limit')))
    .all();
  return rows.map(({ id }) => id);
}

/** Queues again what the plan's limit kept off the server: the profiles and their records. */
export function requeueProfiles(database: Database, profileIds: string[]): void {
  const isOverLimit = inArray(records.rejectionCode, ['profile_limit', 'unknown_profile']);
  database.write({ resources: ['syncState'], origin: 'server' }, () => {
    database.orm
      .update(records)
      .set({ rejectionCode: null })
      .where(and(isDirty, isOverLimit, inArray(records.profileId, profileIds)))
      .run();
  });
}
