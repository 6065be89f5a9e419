import { createHmac, randomInt } from 'node:crypto';

import type { Language } from '@miska/core/language';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { signInCodes } from '../db/schema';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

export type CodeGenerator = (email: string) => string;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

export function generateRandomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Uses an HMAC because an unkeyed hash of six digits is reversed by trying them all. */
export function hashCode(secret: string, email: string, code: string): HashedCode {
  return {
    emailHash: createHmac('sha256', secret).update(email).digest('hex'),
    codeHash: createHmac('sha256', secret).update(`${email} ${code}`).digest('hex'),
  };
}

/** Replaces any earlier code of the same address. */
export async function storeCode(
  database: Database,
  hashedCode: HashedCode,
  language: Language,
): Promise<void> {
  const expiresAt = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
  const values = { ...hashedCode, language, attemptCount: 0, expiresAt };
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, sql`now()`));
  await database
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/**
 * Counts an attempt and deletes the code if it matches. Returns `null` if it does not; the caller
 * must still commit, or the attempt is not counted.
 */
export async function redeemCode(
  transaction: Transaction,
  { emailHash, codeHash }: HashedCode,
): Promise<{ language: Language } | null> {
  // The update locks the row, so parallel attempts are counted one at a time.
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (storedCode?.codeHash !== codeHash) {
    return null;
  }
  await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  return { language: storedCode.language };
}
