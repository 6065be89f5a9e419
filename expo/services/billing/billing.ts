import type { Plan } from '@miska/core/plans/plan';

export interface PlanOffer {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface Entitlement {
  plan: Plan;
  expiresAt: string | null;
  /** Opaque proof for the server. `null` if the store account has never held a subscription. */
  receipt: string | null;
}

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'failed' | 'unavailable') {
    super(`Billing call ended with reason "${reason}"`);
  }
}

/** Every method can reject with `BillingError`. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  manage(): Promise<Entitlement>;
}
