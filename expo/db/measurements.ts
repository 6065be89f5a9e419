import type { DateRange } from '@miska/core/calendar/local-date';
import type { Measurement } from '@miska/core/measurements/measurement';

import type { Database } from './database';
import { listRecords } from './record-queries';
import { saveRecord } from './record-writes';

/** Lists measurements in ascending `date` order. Without `range`, reads the whole history. */
export function listMeasurements(
  database: Database,
  profileId: string,
  range?: DateRange,
): Measurement[] {
  return listRecords(database, 'measurement', profileId, range);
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

/** Passing the same measurement to `saveMeasurement` undoes the deletion. */
export function deleteMeasurement(database: Database, { id, profileId }: Measurement): void {
  saveRecord(database, { type: 'measurement', id, profileId, data: null });
}
