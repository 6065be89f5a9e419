import { addMonths } from 'date-fns/addMonths';

import {
  type Billing,
  BillingError,
  type Entitlement,
  type PlanOffer,
} from '@/services/billing/billing';

import { createDevReceipt } from './server/dev-receipt';

type BillingOutcome = 'success' | 'cancel' | 'failure' | 'unavailable';

export interface FakeBilling extends Billing {
  /** `unavailable` rejects every call. `cancel` and `failure` leave `getPlans` working. */
  setOutcome(outcome: BillingOutcome): void;
  setDelayMs(delayMs: number): void;
  /** Gives the store account a pro subscription, by default one that expires in a month. */
  grantPro(expiresAt?: Date): void;
}

const PLAN_OFFERS: PlanOffer[] = [
  { id: 'pro-monthly', period: 'month', price: '$4.99' },
  { id: 'pro-yearly', period: 'year', price: '$39.99' },
];
const MONTH_COUNT_BY_PERIOD = { month: 1, year: 12 };

function createProEntitlement(expiryDate: Date): Entitlement {
  const subscription = { plan: 'pro', expiresAt: expiryDate.toISOString() } as const;
  return { ...subscription, receipt: createDevReceipt(subscription) };
}

export function createFakeBilling(): FakeBilling {
  let outcome: BillingOutcome = 'success';
  let delayMs = 0;
  let entitlement: Entitlement = { plan: 'free', expiresAt: null, receipt: null };

  async function connectToStore(): Promise<void> {
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (outcome === 'unavailable') {
      throw new BillingError('unavailable');
    }
  }

  async function runTransaction(): Promise<void> {
    await connectToStore();
    if (outcome === 'cancel') {
      throw new BillingError('cancelled');
    }
    if (outcome === 'failure') {
      throw new BillingError('failed');
    }
  }

  async function fetchEntitlement(): Promise<Entitlement> {
    await runTransaction();
    return entitlement;
  }

  return {
    async getPlans() {
      await connectToStore();
      return PLAN_OFFERS;
    },
    async purchase(planId) {
      await runTransaction();
      const offer = PLAN_OFFERS.find(({ id }) => id === planId);
      if (!offer) {
        throw new BillingError('failed');
      }
      const monthCount = MONTH_COUNT_BY_PERIOD[offer.period];
      entitlement = createProEntitlement(addMonths(new Date(), monthCount));
      return entitlement;
    },
    restore: fetchEntitlement,
    manage: fetchEntitlement,
    setOutcome(value) {
      outcome = value;
    },
    setDelayMs(value) {
      delayMs = value;
    },
    grantPro(expiresAt = addMonths(new Date(), 1)) {
      entitlement = createProEntitlement(expiresAt);
    },
  };
}
