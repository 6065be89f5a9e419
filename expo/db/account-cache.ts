import type { Account, AccountUpdate, AiUsage } from '@miska/core/contract/account';

import type { Database, DatabaseChange } from './database';
import { accountCache, SINGLE_ROW_ID } from './schema';

type CacheRow = Omit<typeof accountCache.$inferSelect, 'id'>;

function findRow(database: Database): CacheRow | undefined {
  return database.orm.select().from(accountCache).get();
}

function getRow(database: Database): CacheRow {
  const row = findRow(database);
  if (!row) {
    throw new Error('account_cache is empty: sign-in has not stored the account');
  }
  return row;
}

function writeRow(database: Database, row: CacheRow, origin: DatabaseChange['origin']): void {
  database.write({ resources: ['account'], origin }, () => {
    database.orm
      .insert(accountCache)
      .values({ ...row, id: SINGLE_ROW_ID })
      .onConflictDoUpdate({ target: accountCache.id, set: row })
      .run();
  });
}

export function hasAccount(database: Database): boolean {
  return findRow(database) !== undefined;
}

/** Returns the server's copy with this phone's pending changes applied. */
export function getAccount(database: Database): Account {
  const { account, pendingUpdate } = getRow(database);
  return { ...account, ...pendingUpdate };
}

/** Returns the server's copy as it was last stored. */
export function getServerAccount(database: Database): Account {
  return getRow(database).account;
}

export function getPendingAccountUpdate(database: Database): AccountUpdate {
  return findRow(database)?.pendingUpdate ?? {};
}

/** Applies `update` on this phone at once. The next sync sends it to the server. */
export function updateAccount(database: Database, update: AccountUpdate): void {
  const { account, pendingUpdate } = getRow(database);
  writeRow(database, { account, pendingUpdate: { ...pendingUpdate, ...update } }, 'local');
}

/** Stores the server's copy. A pending field stays pending unless `sentUpdate` has its value. */
export function storeAccount(
  database: Database,
  account: Account,
  sentUpdate: AccountUpdate = {},
): void {
  const unsentEntries = Object.entries(getPendingAccountUpdate(database)).filter(
    ([field, value]) => sentUpdate[field as keyof AccountUpdate] !== value,
  );
  writeRow(database, { account, pendingUpdate: Object.fromEntries(unsentEntries) }, 'server');
}

/** Ignores a usage that is older than the cached one, since responses can arrive out of order. */
export function storeAiUsage(database: Database, aiUsage: AiUsage): void {
  const account = getServerAccount(database);
  const { periodStart, used } = account.aiUsage;
  const isOutdated =
    aiUsage.periodStart === periodStart ? aiUsage.used < used : aiUsage.periodStart < periodStart;
  if (!isOutdated) {
    storeAccount(database, { ...account, aiUsage });
  }
}
