import { hash, randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { type AccountRow, accounts, deletedAccountTokens, sessions } from '../db/schema';
import { ApiError } from '../http/api-error';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const IDLE_LIFETIME_MS = 180 * MS_PER_DAY;
/** Renewing at most this often keeps almost every authentication a single read. */
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

export interface Session {
  tokenHash: string;
  /** Read without a lock when the request arrived. */
  account: AccountRow;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function calculateExpiry(): Date {
  return new Date(Date.now() + IDLE_LIFETIME_MS);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(transaction: Transaction, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await transaction
    .insert(sessions)
    .values({ tokenHash: hashToken(token), accountId, expiresAt: calculateExpiry() });
  return token;
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

async function renewSession(database: Database, tokenHash: string): Promise<void> {
  await database
    .update(sessions)
    .set({ expiresAt: calculateExpiry() })
    .where(eq(sessions.tokenHash, tokenHash));
}

async function isTokenOfDeletedAccount(database: Database, tokenHash: string): Promise<boolean> {
  const condition = eq(deletedAccountTokens.tokenHash, tokenHash);
  return (await database.$count(deletedAccountTokens, condition)) > 0;
}

/** Creates a function that resolves a token, or throws `unauthorized` or `account_deleted`. */
export function createSessionResolver(database: Database): (token: string) => Promise<Session> {
  const sessionQuery = database
    .select({ account: accounts, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const tokenHash = hashToken(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (!row) {
      const isDeleted = await isTokenOfDeletedAccount(database, tokenHash);
      throw new ApiError(isDeleted ? 'account_deleted' : 'unauthorized');
    }
    const remainingMs = row.expiresAt.getTime() - Date.now();
    if (remainingMs <= 0) {
      throw new ApiError('unauthorized');
    }
    if (remainingMs < IDLE_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
      await renewSession(database, tokenHash);
    }
    return { tokenHash, account: row.account };
  };
}
