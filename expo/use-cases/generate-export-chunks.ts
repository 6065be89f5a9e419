import type { HealthDaily } from '@miska/core/health/health-daily';

import { getAccount } from '@/db/account-cache';
import type { Database } from '@/db/database';
import {
  countBatchedEntries,
  generateCoachMessageBatches,
  generateDraftBatches,
  generateRecordBatches,
} from '@/db/export-batches';
import { listProfiles } from '@/db/profiles';

// The benchmark runs this module under Node, so it must not import React Native.

/** Increases when a field is removed or changes its meaning. See docs/data-and-privacy.md. */
const FORMAT_VERSION = 1;

interface ExportOptions {
  healthDays: (HealthDaily & { profileId: string })[];
  /** Called after each batch is read, with a `ratio` from 0 to 1. */
  onProgress: (ratio: number) => void;
}

function serializeEntries(entries: readonly object[]): string {
  return entries.map((entry) => `\n    ${JSON.stringify(entry)}`).join(',');
}

/** Yields the export file's JSON text, reading one batch from `database` for each chunk. */
export function* generateExportChunks(
  database: Database,
  { healthDays, onProgress }: ExportOptions,
): Generator<string> {
  const totalCount = countBatchedEntries(database);
  let exportedCount = 0;

  function* serializeBatches(name: string, batches: Iterable<object[]>): Generator<string> {
    let separator = '';
    yield `  "${name}": [`;
    for (const batch of batches) {
      exportedCount += batch.length;
      // A sync can add records after `totalCount` was read.
      onProgress(Math.min(exportedCount / totalCount, 1));
      yield separator + serializeEntries(batch);
      separator = ',';
    }
    yield '\n  ],\n';
  }

  yield `{\n  "formatVersion": ${FORMAT_VERSION},\n`;
  yield `  "exportedAt": "${database.getNow().toISOString()}",\n`;
  yield `  "account": ${JSON.stringify(getAccount(database))},\n`;
  yield `  "profiles": [${serializeEntries(listProfiles(database))}\n  ],\n`;
  yield* serializeBatches('records', generateRecordBatches(database));
  yield* serializeBatches('drafts', generateDraftBatches(database));
  yield* serializeBatches('coachMessages', generateCoachMessageBatches(database));
  yield `  "healthDays": [${serializeEntries(healthDays)}\n  ]\n}\n`;
}
