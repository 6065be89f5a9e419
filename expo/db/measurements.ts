import type { DateRange } from '@miska/core/calendar/local-date';
import type { Measurement, MeasurementData, WeighIn } from '@miska/core/measurements/measurement';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from './database';
import { findRecord, listRecords } from './record-queries';
import { saveRecord } from './record-writes';
import { records } from './schema';

/** Lists measurements in ascending `date` order. Without `range`, reads the whole history. */
export function listMeasurements(
  database: Database,
  profileId: string,
  range?: DateRange,
): Measurement[] {
  return listRecords(database, 'measurement', profileId, range);
}

/** A measurement has no time, so `updatedAtMs` orders those of one date alike on every phone. */
function selectNewest(
  database: Database,
  profileId: string,
  condition: SQL,
  limit: number,
): Measurement[] {
  return database.orm
    .select({ id: records.id, data: records.data })
    .from(records)
    .where(and(eq(records.type, 'measurement'), eq(records.profileId, profileId), condition))
    .orderBy(desc(records.localDate), desc(records.updatedAtMs), records.id)
    .limit(limit)
    .all()
    .map(({ id, data }) => ({ id, profileId, ...(data as MeasurementData) }));
}

/** Lists at most `limit` measurements, newest first. */
export function listRecentMeasurements(
  database: Database,
  profileId: string,
  limit: number,
): Measurement[] {
  return selectNewest(database, profileId, isNotNull(records.data), limit);
}

/** Lists at most `limit` measurements that have a weight, newest first. */
export function listRecentWeighIns(
  database: Database,
  profileId: string,
  limit: number,
): WeighIn[] {
  const hasWeight = isNotNull(sql`json_extract(${records.data}, '$.weightKg')`);
  return selectNewest(database, profileId, hasWeight, limit) as WeighIn[];
}

export function findMeasurement(database: Database, id: string): Measurement | null {
  return findRecord(database, 'measurement', id);
}

export function saveMeasurement(database: Database, { id, profileId, ...data }: Measurement): void {
  saveRecord(database, { type: 'measurement', id, profileId, data });
}

export function createMeasurement(
  database: Database,
  newMeasurement: Omit<Measurement, 'id'>,
): Measurement {
  const measurement = { ...newMeasurement, id: database.createId() };
  saveMeasurement(database, measurement);
  return measurement;
}

export interface MeasurementEdit {
  /** The stored version. */
  measurement: Measurement;
  changedFields: Partial<MeasurementData>;
}

/** Skips an unchanged record, whose new `updatedAt` would win over another phone's unsynced edit. */
export function updateMeasurement(
  database: Database,
  { measurement, changedFields }: MeasurementEdit,
): void {
  if (Object.keys(changedFields).length > 0) {
    saveMeasurement(database, { ...measurement, ...changedFields });
  }
}

/** Passing the same measurement to `saveMeasurement` undoes the deletion. */
export function deleteMeasurement(database: Database, { id, profileId }: Measurement): void {
  saveRecord(database, { type: 'measurement', id, profileId, data: null });
}
