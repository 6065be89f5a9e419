import { idSchema } from '@miska/core/id';
import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { Subscription } from '../billing/purchase-verifier';
import { accounts } from '../db/schema';

/** Returns a report for the operator. */
export async function grantPlan(
  database: NodePgDatabase,
  emailOrId: string,
  subscription: Subscription,
): Promise<string> {
  const column = idSchema.safeParse(emailOrId).success ? accounts.id : accounts.email;
  const { rowCount } = await database
    .update(accounts)
    .set(subscription)
    .where(eq(column, emailOrId));
  if (rowCount === 0) {
    throw new Error(
      `No account has the ${column.name} ${emailOrId}. Its owner must sign in first.`,
    );
  }
  const { plan, planExpiresAt } = subscription;
  const expiry = planExpiresAt ? `until ${planExpiresAt.toISOString()}` : 'with no expiry';
  return `${emailOrId} has the ${plan} plan ${expiry}.`;
}

/** Returns a report for the operator. */
export async function changeEpochs(database: NodePgDatabase): Promise<string> {
  const { rowCount } = await database.update(accounts).set({ syncEpoch: sql`gen_random_uuid()` });
  return `Accounts with a new sync epoch: ${rowCount}`;
}
