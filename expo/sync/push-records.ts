import { MAX_PUSH_RECORD_COUNT, type SyncRecord } from '@miska/core/contract/sync';
import { getEffectivePlan, PLAN_LIMITS } from '@miska/core/plans/plan';

import { getAccount } from '@/db/account-cache';
import type { Database } from '@/db/database';
import { applyPushResults, clearProfileLimitRejections, listPushBatch } from '@/db/dirty-records';
import { listProfiles } from '@/db/profiles';
import { adoptEpoch, getSyncState, updateSyncState } from '@/db/sync-state';

import type { SyncContext } from './sync-context';

function requeueProfilesOverLimit(database: Database): void {
  const plan = getEffectivePlan(getAccount(database), database.getNow());
  const freeProfileCount = PLAN_LIMITS[plan].profileCount - listProfiles(database).length;
  if (freeProfileCount !== getSyncState(database).freeProfileCount) {
    clearProfileLimitRejections(database);
    updateSyncState(database, { freeProfileCount });
  }
}

export function preparePushBatch(database: Database): SyncRecord[] {
  requeueProfilesOverLimit(database);
  return listPushBatch(database, MAX_PUSH_RECORD_COUNT);
}

export async function pushRecords({ api, database }: SyncContext): Promise<void> {
  let records = preparePushBatch(database);
  while (records.length > 0) {
    const { epoch, results } = await api.pushRecords({ records });
    applyPushResults(database, records, results);
    adoptEpoch(database, epoch);
    records = preparePushBatch(database);
  }
}
