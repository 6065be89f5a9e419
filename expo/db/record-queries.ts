import type { DateRange } from '@miska/core/calendar/local-date';
import type { RecordData, RecordType } from '@miska/core/contract/sync';
import { and, between, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { records } from './schema';

type Entity<Type extends RecordType> = RecordData<Type> & { id: string; profileId: string };

/** Returns the records of `type` that match `condition`, without tombstones, oldest date first. */
export function selectRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  condition?: SQL,
): Entity<Type>[] {
  return database.orm
    .select({ id: records.id, profileId: records.profileId, data: records.data })
    .from(records)
    .where(and(eq(records.type, type), isNotNull(records.data), condition))
    .orderBy(records.localDate)
    .all()
    .map(({ id, profileId, data }) => ({ id, profileId, ...data }) as Entity<Type>);
}

export function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): Entity<Type> | null {
  return selectRecords(database, type, eq(records.id, id))[0] ?? null;
}

/** False for a deleted profile. */
export function hasProfile(database: Database, profileId: string): boolean {
  return findRecord(database, 'profile', profileId) !== null;
}

/** Without `range`, reads the profile's whole history of `type`. */
export function listRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  profileId: string,
  range?: DateRange,
): Entity<Type>[] {
  const isInRange = range && between(records.localDate, range.startDate, range.endDate);
  return selectRecords(database, type, and(eq(records.profileId, profileId), isInRange));
}
