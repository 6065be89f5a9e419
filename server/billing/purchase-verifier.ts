import type { Plan } from '@miska/core/plans/plan';

export interface Subscription {
  plan: Plan;
  /** `null` means that the plan does not expire. */
  planExpiresAt: Date | null;
}

export interface PurchaseVerifier {
  /** Returns the subscription that `receipt` gives the account, or `null` if it is invalid. */
  verifyReceipt(receipt: string, accountId: string): Promise<Subscription | null>;
}

/** No store is connected, so no receipt can be trusted. An operator grants plans. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async () => null,
};
