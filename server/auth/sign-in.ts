import type { SignInResponse, VerifyRequest } from '@miska/core/contract/auth';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { toAccountResponse } from '../account/account-response';
import { updateAccount } from '../account/accounts';
import { type Database, runTransaction, type Transaction } from '../db/database';
import { accounts } from '../db/schema';
import { ApiError } from '../http/api-error';
import type { AppleIdentity } from './apple-verifier';
import { createSession } from './sessions';
import { hashCode, redeemCode } from './sign-in-codes';

/** Opens a session on the account that matches `condition`, and applies `changes` to it. */
async function openSession(
  transaction: Transaction,
  condition: SQL,
  changes: { timeZone: string; appleRefreshToken?: string },
): Promise<SignInResponse> {
  const [match] = await transaction.select({ id: accounts.id }).from(accounts).where(condition);
  if (!match) {
    throw new ApiError('account_deleted');
  }
  const account = await updateAccount(transaction, match.id, changes);
  const token = await createSession(transaction, account.id);
  return { token, account: toAccountResponse(account) };
}

export async function signInWithCode(
  database: Database,
  authCodeSecret: string,
  { email, code, timeZone }: VerifyRequest,
): Promise<SignInResponse> {
  const response = await runTransaction(database, async (transaction) => {
    const redeemedCode = await redeemCode(transaction, hashCode(authCodeSecret, email, code));
    if (!redeemedCode) {
      return null;
    }
    await transaction
      .insert(accounts)
      .values({ email, timeZone, language: redeemedCode.language })
      .onConflictDoNothing();
    return openSession(transaction, eq(accounts.email, email), { timeZone });
  });
  if (!response) {
    throw new ApiError('invalid_code');
  }
  return response;
}

/** Links a new Apple user to the account of the same verified address, or creates an account. */
async function registerAppleUser(
  transaction: Transaction,
  { appleUserId, verifiedEmail }: AppleIdentity,
  timeZone: string,
): Promise<void> {
  if (verifiedEmail !== null) {
    await transaction
      .insert(accounts)
      .values({ email: verifiedEmail, timeZone })
      .onConflictDoNothing();
    await transaction
      .update(accounts)
      .set({ appleUserId })
      .where(and(eq(accounts.email, verifiedEmail), isNull(accounts.appleUserId)));
  }
  // Inserts a row only if there is no address, or if its account has another Apple user.
  await transaction.insert(accounts).values({ appleUserId, timeZone }).onConflictDoNothing();
}

export function signInWithApple(
  database: Database,
  identity: AppleIdentity,
  timeZone: string,
): Promise<SignInResponse> {
  const condition = eq(accounts.appleUserId, identity.appleUserId);
  const changes = { timeZone, appleRefreshToken: identity.refreshToken };
  return runTransaction(database, async (transaction) => {
    const isNewUser = (await transaction.$count(accounts, condition)) === 0;
    if (isNewUser) {
      await registerAppleUser(transaction, identity, timeZone);
    }
    return openSession(transaction, condition, changes);
  });
}
