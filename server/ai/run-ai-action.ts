import type { AiUsage } from '@miska/core/contract/account';

import type { Database } from '../db/database';
import type { RateLimiters } from '../http/rate-limiters';
import { commitReservation, releaseReservation, reserveAction } from './reservations';

interface Dependencies {
  database: Database;
  rateLimiters: RateLimiters;
}

/** Runs `action` within the account's consent and quota, and counts it only if it succeeds. */
export async function runAiAction<Result extends object>(
  { database, rateLimiters }: Dependencies,
  accountId: string,
  action: () => Promise<Result>,
): Promise<Result & { aiUsage: AiUsage }> {
  await rateLimiters.aiFailuresPerAccount.assertAvailable(accountId);
  const reservation = await reserveAction(database, accountId);
  try {
    const result = await action();
    return { ...result, aiUsage: await commitReservation(database, reservation) };
  } catch (error) {
    await rateLimiters.aiFailuresPerAccount.addEvents(accountId, 1);
    await releaseReservation(database, reservation);
    throw error;
  }
}
