import type { Database } from './database';
import { records, SINGLE_ROW_ID, syncState } from './schema';

type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const INITIAL_STATE: SyncState = {
  epoch: null,
  cursor: 0,
  lastSyncedAt: null,
};

export function getSyncState(database: Database): SyncState {
  return database.orm.select().from(syncState).get() ?? INITIAL_STATE;
}

export function updateSyncState(database: Database, update: Partial<SyncState>): void {
  database.write({ resources: ['syncState'], origin: 'server' }, () => {
    database.orm
      .insert(syncState)
      .values({ id: SINGLE_ROW_ID, ...INITIAL_STATE, ...update })
      .onConflictDoUpdate({ target: syncState.id, set: update })
      .run();
  });
}

/**
 * Stores the server's `epoch` and returns whether it replaced another. The server may then have
 * lost records, so every row is dirty until a pull or a push confirms it.
 */
export function adoptEpoch(database: Database, epoch: string): boolean {
  const previousEpoch = getSyncState(database).epoch;
  if (epoch === previousEpoch) {
    return false;
  }
  const isReplacement = previousEpoch !== null;
  database.write({ resources: [], origin: 'server' }, () => {
    updateSyncState(database, { epoch, cursor: 0 });
    if (isReplacement) {
      database.orm.update(records).set({ isDirty: true, rejectionCode: null }).run();
    }
  });
  return isReplacement;
}
