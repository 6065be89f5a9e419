import { desc, eq, gt } from 'drizzle-orm';

import type { Database } from './database';
import { watchReceipts } from './schema';

/** Keeps the watch's application context at about 20 kB. */
const MAX_ACKNOWLEDGED_ID_COUNT = 500;
/** A watch that has missed every context for this long resends, which renews the receipt. */
const ACKNOWLEDGEMENT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Records `messageId` as the most recent receipt, so that a resent message is acknowledged again.
 * Returns whether the id is new.
 */
export function recordWatchReceipt(database: Database, messageId: string): boolean {
  return database.write({ resources: ['watchReceipt'], origin: 'local' }, () => {
    const deletion = database.orm
      .delete(watchReceipts)
      .where(eq(watchReceipts.messageId, messageId))
      .run();
    const receivedAtMs = database.getNow().getTime();
    database.orm.insert(watchReceipts).values({ messageId, receivedAtMs }).run();
    return deletion.changes === 0;
  });
}

export function listAcknowledgedIds(database: Database): string[] {
  const cutoffMs = database.getNow().getTime() - ACKNOWLEDGEMENT_LIFETIME_MS;
  const rows = database.orm
    .select({ messageId: watchReceipts.messageId })
    .from(watchReceipts)
    .where(gt(watchReceipts.receivedAtMs, cutoffMs))
    .orderBy(desc(watchReceipts.receivedAtMs), desc(watchReceipts.sequence))
    .limit(MAX_ACKNOWLEDGED_ID_COUNT)
    .all();
  return rows.map((row) => row.messageId);
}
