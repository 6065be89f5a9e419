import { createTimestampAtOffset, getTimeOfDay } from '@miska/core/calendar/local-timestamp';
import type { WatchMessage } from '@miska/core/contract/watch';
import { toMealTime } from '@miska/core/meals/meal';
import { inferMealType } from '@miska/core/meals/meal-type';

import { type Database, runTransaction } from '@/db/database';
import { createMeal } from '@/db/meals';
import { hasProfile } from '@/db/record-queries';
import { getSyncState } from '@/db/sync-state';
import { recordWatchReceipt } from '@/db/watch-receipts';
import { saveWaterEntry } from '@/db/water-entries';

import type { Session } from './open-session';
import { readWatchInbox } from './watch-inbox';

/** Discards a message for a deleted profile. */
function storeMessage(database: Database, message: WatchMessage): void {
  const { profileId } = message;
  if (!hasProfile(database, profileId)) {
    return;
  }
  const timestamp = createTimestampAtOffset(message.occurredAtMs, message.utcOffsetMinutes);
  if (message.kind === 'water') {
    // A restored backup can hold a message whose entry has synced since. The same id merges them.
    saveWaterEntry(database, { ...timestamp, id: message.id, profileId, ml: message.ml });
    return;
  }
  createMeal(database, {
    ...toMealTime(timestamp),
    profileId,
    type: inferMealType(getTimeOfDay(timestamp)),
    source: 'watchVoice',
    status: 'pendingReview',
    inputText: message.transcript,
    photoUri: null,
    recordingUri: null,
    aiEstimated: false,
    items: [],
  });
}

/**
 * Stores each inbox message exactly once. A message and its receipt commit together, and its file
 * is deleted afterwards, so termination at any point neither loses nor repeats it.
 */
export async function receiveWatchMessages({
  accountId,
  database,
  services,
}: Session): Promise<void> {
  // Until the first pull has completed, a missing profile is not known to be deleted.
  if (getSyncState(database).lastSyncedAt === null) {
    return;
  }
  for (const { name, message } of await readWatchInbox(services.watchBridge, accountId)) {
    runTransaction(database, () => {
      const isNew = recordWatchReceipt(database, message?.id ?? name);
      if (isNew && message) {
        storeMessage(database, message);
      }
    });
    await services.watchBridge.deleteInboxEntry(name);
  }
}
