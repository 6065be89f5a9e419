import { PLAN_LIMITS } from '@miska/core/plans/plan';

import { getAccount } from '@/db/account-cache';
import type { Database } from '@/db/database';
import { listPushBatch } from '@/db/dirty-records';
import { listProfiles } from '@/db/profiles';
import { listOverLimitProfileIds, requeueProfiles } from '@/db/rejected-records';
import { updateSyncState } from '@/db/sync-state';

import { pullRecords } from './pull-records';
import { pushRecords } from './push-records';
import { syncAccount } from './sync-account';
import type { SyncContext, SyncOptions } from './sync-context';

/** Lists the profiles that the server has, and the oldest rejected ones that the plan now allows. */
function listAllowedProfileIds(database: Database): string[] {
  const overLimitIds = listOverLimitProfileIds(database);
  const profileIds = listProfiles(database).map(({ id }) => id);
  const acceptedIds = profileIds.filter((id) => !overLimitIds.includes(id));
  const rejectedIds = profileIds.filter((id) => overLimitIds.includes(id));
  // The server has applied the plan's expiry, with a clock that is more reliable than the phone's.
  const { profileCount } = PLAN_LIMITS[getAccount(database).plan];
  const freeCount = Math.max(profileCount - acceptedIds.length, 0);
  return [...acceptedIds, ...rejectedIds.slice(0, freeCount)];
}

async function exchangeRecords(context: SyncContext, options: SyncOptions): Promise<void> {
  await pushRecords(context, options);
  await pullRecords(context, options);
}

export async function runSync(context: SyncContext, options: SyncOptions = {}): Promise<void> {
  const { database } = context;
  await syncAccount(context, options);
  await exchangeRecords(context, options);
  // Once for each run, so that a record that is rejected again cannot cause an endless loop.
  requeueProfiles(database, listAllowedProfileIds(database));
  while (listPushBatch(database, 1).length > 0) {
    await exchangeRecords(context, options);
  }
  updateSyncState(database, { lastSyncedAt: database.getNow().toISOString() });
}
