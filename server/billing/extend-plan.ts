import { lockAccount, updateAccount } from '../account/accounts';
import type { Transaction } from '../db/database';
import type { AccountRow } from '../db/schema';
import type { Subscription } from './purchase-verifier';

function getProExpiryMs({ plan, planExpiresAt }: Subscription): number {
  if (plan === 'free') {
    return -Infinity;
  }
  return planExpiresAt?.getTime() ?? Infinity;
}

/**
 * Applies `subscription` only if it expires later than the account's plan, which can come from
 * another store account or from an operator.
 */
export async function extendPlan(
  transaction: Transaction,
  accountId: string,
  subscription: Subscription,
): Promise<AccountRow> {
  const account = await lockAccount(transaction, accountId);
  if (getProExpiryMs(subscription) <= getProExpiryMs(account)) {
    return account;
  }
  return updateAccount(transaction, accountId, subscription);
}
