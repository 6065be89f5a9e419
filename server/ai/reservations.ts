import { randomUUID } from 'node:crypto';

import type { AiUsage } from '@miska/core/contract/account';
import { and, eq, lte, sql } from 'drizzle-orm';

import { lockAccount } from '../account/accounts';
import { type Database, runTransaction } from '../db/database';
import { accounts, aiReservations } from '../db/schema';
import { ApiError } from '../http/api-error';
import { getAiUsage } from './ai-usage';

/** Longer than the LLM timeout, so a reservation expires only if its request was lost. */
const RESERVATION_LIFETIME_SECONDS = 30;
const RETRY_AFTER_MS = 5000;

interface Reservation {
  id: string;
  accountId: string;
}

/** Checks consent and quota, and holds one action until it is committed, released or expired. */
export function reserveAction(database: Database, accountId: string): Promise<Reservation> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (account.aiConsentAt === null) {
      throw new ApiError('consent_required');
    }
    const { used, limit } = getAiUsage(account, new Date());
    if (used >= limit) {
      throw new ApiError('quota_exceeded');
    }

    const isOfAccount = eq(aiReservations.accountId, accountId);
    const isExpired = lte(aiReservations.expiresAt, sql`now()`);
    await transaction.delete(aiReservations).where(and(isOfAccount, isExpired));
    const reservedCount = await transaction.$count(aiReservations, isOfAccount);
    // A running call can still fail, so this is not yet `quota_exceeded`.
    if (used + reservedCount >= limit) {
      throw new ApiError('rate_limited', { retryAfterMs: RETRY_AFTER_MS });
    }

    const reservation = { id: randomUUID(), accountId };
    const expiresAt = sql`now() + make_interval(secs => ${RESERVATION_LIFETIME_SECONDS})`;
    await transaction.insert(aiReservations).values({ ...reservation, expiresAt });
    return reservation;
  });
}

/** Counts the reserved action and returns the new usage. */
export function commitReservation(database: Database, reservation: Reservation): Promise<AiUsage> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, reservation.accountId);
    const { rowCount } = await transaction
      .delete(aiReservations)
      .where(eq(aiReservations.id, reservation.id));
    if (rowCount === 0) {
      throw new ApiError('llm_failed', { message: 'The reservation expired during the call.' });
    }
    const { periodStart, used, limit } = getAiUsage(account, new Date());
    await transaction
      .update(accounts)
      .set({ aiPeriodStart: periodStart, aiUsedCount: used + 1 })
      .where(eq(accounts.id, account.id));
    return { periodStart, used: used + 1, limit };
  });
}

export async function releaseReservation(database: Database, { id }: Reservation): Promise<void> {
  await database.delete(aiReservations).where(eq(aiReservations.id, id));
}
