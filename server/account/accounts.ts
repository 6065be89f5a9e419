import { eq } from 'drizzle-orm';

import { getAiUsage } from '../ai/ai-usage';
import { type Database, runTransaction, type Transaction } from '../db/database';
import { type AccountRow, accounts, deletedAccountTokens, sessions } from '../db/schema';
import { ApiError } from '../http/api-error';

/** Another request can delete the account after this one was authenticated. */
function requireAccount([account]: AccountRow[]): AccountRow {
  if (!account) {
    throw new ApiError('account_deleted');
  }
  return account;
}

/** Reads the account and serialises all writes to it, on every instance, until the commit. */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<AccountRow> {
  return requireAccount(
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('update'),
  );
}

/** Ignores the `undefined` values of `changes`. */
export async function updateAccount(
  transaction: Transaction,
  accountId: string,
  changes: Partial<AccountRow>,
): Promise<AccountRow> {
  // Storing the current quota period keeps a new `timeZone` from moving it back.
  const usage = getAiUsage(await lockAccount(transaction, accountId), new Date());
  return requireAccount(
    await transaction
      .update(accounts)
      .set({ aiPeriodStart: usage.periodStart, aiUsedCount: usage.used, ...changes })
      .where(eq(accounts.id, accountId))
      .returning(),
  );
}

/** Deletes every row of the account by cascade, and keeps only the hashes of its tokens. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockAccount(transaction, accountId);
    const tokenHashes = transaction
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.accountId, accountId));
    await transaction.insert(deletedAccountTokens).select(tokenHashes);
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
  });
}
