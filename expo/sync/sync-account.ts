import type { Account, AccountUpdate } from '@miska/core/contract/account';

import type { AccountApi } from '@/api/account-api';
import { hasErrorCode } from '@/api/api-error';
import { getPendingAccountUpdate, getServerAccount, storeAccount } from '@/db/account-cache';
import type { Database } from '@/db/database';

import { assertNotAborted, type SyncContext, type SyncOptions } from './sync-context';

const lastExchanges = new WeakMap<Database, Promise<void>>();

/** Drops a field that the server rejects, such as a time zone that it lacks, and sends the rest. */
async function sendUpdate(api: AccountApi, update: AccountUpdate): Promise<Account> {
  const entries = Object.entries(update);
  if (entries.length === 0) {
    return api.getAccount();
  }
  try {
    return await api.updateAccount(update);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_request')) {
      throw error;
    }
  }
  if (entries.length > 1) {
    for (const [field, value] of entries) {
      await sendUpdate(api, { [field]: value });
    }
  }
  return api.getAccount();
}

async function exchangeAccount(context: SyncContext, options: SyncOptions): Promise<void> {
  const { api, database } = context;
  const cachedJson = JSON.stringify(getServerAccount(database));
  const update = getPendingAccountUpdate(database);
  const account = await sendUpdate(api, update);
  assertNotAborted(options.signal);
  if (JSON.stringify(getServerAccount(database)) === cachedJson) {
    storeAccount(database, account, update);
  } else {
    // A purchase or an AI action has stored a plan or a usage that may be newer than `account`.
    await exchangeAccount(context, options);
  }
}

/**
 * Sends this phone's pending account changes, and refreshes the cached plan, usage and consent.
 * Calls run one at a time, so an earlier consent never reaches the server after its withdrawal.
 */
export function syncAccount(context: SyncContext, options: SyncOptions = {}): Promise<void> {
  const previousExchange = lastExchanges.get(context.database) ?? Promise.resolve();
  const startExchange = (): Promise<void> => exchangeAccount(context, options);
  const exchange = previousExchange.then(startExchange, startExchange);
  lastExchanges.set(context.database, exchange);
  return exchange;
}
