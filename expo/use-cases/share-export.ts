import type { DateRange } from '@miska/core/calendar/local-date';

import { listProfiles } from '@/db/profiles';

import { generateExportChunks } from './generate-export-chunks';
import { listHealthDays } from './list-health-days';
import type { Session } from './open-session';

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

interface ShareExportOptions {
  signal: AbortSignal;
  onProgress: (ratio: number) => void;
}

/** Throws, because ending early would open the share sheet with a truncated file. */
function* throwOnAbort(chunks: Iterable<string>, signal: AbortSignal): Generator<string> {
  for (const chunk of chunks) {
    yield chunk;
    if (signal.aborted) {
      throw new Error('Export was aborted');
    }
  }
}

/** Writes the account's records to a file and opens the share sheet. Rejects if `signal` aborts. */
export async function shareExport(
  session: Session,
  { signal, onProgress }: ShareExportOptions,
): Promise<void> {
  const { database, calendarStore, services } = session;
  const healthDays = listProfiles(database).flatMap(({ id: profileId }) =>
    listHealthDays(session, profileId, ALL_DATES).map((day) => ({ profileId, ...day })),
  );
  const chunks = generateExportChunks(database, { healthDays, onProgress });
  const fileName = `miska-${calendarStore.getState().today}.json`;
  await services.fileExporter.shareJsonFile(fileName, throwOnAbort(chunks, signal));
}
