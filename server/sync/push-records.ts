import type { PushRequest, PushResponse } from '@miska/core/contract/sync';
import { getEffectivePlan, PLAN_LIMITS } from '@miska/core/plans/plan';

import { lockAccount } from '../account/accounts';
import { type Database, runTransaction } from '../db/database';
import { mergeBatch } from './merge-batch';
import { eraseProfileContent, markAsMoved, readVersions, writeRecords } from './record-store';
import { validateRecord } from './validate-record';

export function pushRecords(
  database: Database,
  accountId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const batch = request.records.map(validateRecord);
  const recordIds = batch.flatMap(({ record }) => (record ? [record.id] : []));

  return runTransaction(database, async (transaction) => {
    // Under the lock, revisions commit in ascending order, so a cursor never skips one.
    const account = await lockAccount(transaction, accountId);
    const { profileCount } = PLAN_LIMITS[getEffectivePlan(account, new Date())];
    const storedVersions = await readVersions(transaction, accountId, recordIds);
    const { results, writes, supersededMoveIds } = mergeBatch(batch, storedVersions, profileCount);
    const deletedProfileIds = writes
      .filter(({ type, isDeleted }) => type === 'profile' && isDeleted)
      .map(({ id }) => id);

    if (writes.length > 0) {
      await writeRecords(transaction, account, writes);
    }
    if (supersededMoveIds.length > 0) {
      await markAsMoved(transaction, accountId, supersededMoveIds);
    }
    if (deletedProfileIds.length > 0) {
      await eraseProfileContent(transaction, accountId, deletedProfileIds);
    }
    return { epoch: account.syncEpoch, results };
  });
}
