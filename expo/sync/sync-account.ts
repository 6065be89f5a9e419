import { getPendingAccountUpdate, storeAccount } from '@/db/account-cache';

import type { SyncContext } from './sync-context';

/** Sends this phone's pending account changes, and refreshes the cached plan, usage and consent. */
export async function syncAccount({ api, database }: SyncContext): Promise<void> {
  const update = getPendingAccountUpdate(database);
  const hasChanges = Object.keys(update).length > 0;
  const account = hasChanges ? await api.updateAccount(update) : await api.getAccount();
  storeAccount(database, account, update);
}
