import type { DateRange } from '@miska/core/calendar/local-date';
import type { WaterEntry } from '@miska/core/water/water-entry';

import type { Database } from './database';
import { listRecords } from './record-queries';
import { saveRecord } from './record-writes';

export function listWaterEntries(
  database: Database,
  profileId: string,
  range: DateRange,
): WaterEntry[] {
  return listRecords(database, 'waterEntry', profileId, range);
}

export function saveWaterEntry(database: Database, { id, profileId, ...data }: WaterEntry): void {
  saveRecord(database, { type: 'waterEntry', id, profileId, data });
}

export function createWaterEntry(database: Database, newEntry: Omit<WaterEntry, 'id'>): WaterEntry {
  const entry = { ...newEntry, id: database.createId() };
  saveWaterEntry(database, entry);
  return entry;
}

/** Passing the same entry to `saveWaterEntry` undoes the deletion. */
export function deleteWaterEntry(database: Database, { id, profileId }: WaterEntry): void {
  saveRecord(database, { type: 'waterEntry', id, profileId, data: null });
}
