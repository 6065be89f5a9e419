import { instantSchema } from '@miska/core/calendar/local-timestamp';
import { planSchema } from '@miska/core/plans/plan';
import { z } from 'zod';

const devPurchaseSchema = z.object({ plan: planSchema, expiresAt: instantSchema.nullable() });
type DevPurchase = z.infer<typeof devPurchaseSchema>;

/** Creates an unsigned receipt, which only the fake purchase verifier accepts. */
export function createDevReceipt({ plan, expiresAt }: DevPurchase): string {
  return JSON.stringify({ plan, expiresAt });
}

/** Returns `null` if `receipt` does not come from `createDevReceipt`. */
export function parseDevReceipt(receipt: string): DevPurchase | null {
  try {
    return devPurchaseSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
