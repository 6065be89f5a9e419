import { desc, eq } from 'drizzle-orm';

import type { Database } from './database';
import { watchReceipts } from './schema';

/** Keeps the watch's application context at about 20 kB. */
const MAX_ACKNOWLEDGED_ID_COUNT = 500;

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
    database.orm.insert(watchReceipts).values({ messageId }).run();
    return deletion.changes === 0;
  });
}

export function listAcknowledgedIds(database: Database): string[] {
  const rows = database.orm
    .select()
    .from(watchReceipts)
    .orderBy(desc(watchReceipts.sequence))
    .limit(MAX_ACKNOWLEDGED_ID_COUNT)
    .all();
  return rows.map((row) => row.messageId);
}
