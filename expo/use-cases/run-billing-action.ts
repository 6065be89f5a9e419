import { getEffectivePlan } from '@miska/core/plans/plan';

import { hasErrorCode } from '@/api/api-error';
import { storeAccount } from '@/db/account-cache';
import type { Entitlement } from '@/services/billing/billing';

import type { Session } from './open-session';

export type BillingAction =
  { kind: 'purchase'; offerId: string } | { kind: 'restore' } | { kind: 'manage' };

interface BillingResult {
  /** The server has confirmed an active subscription of the store account. */
  isSubscribed: boolean;
}

/** The store has charged the user, but the phone does not have the server's answer. */
export class UndeliveredReceiptError extends Error {
  constructor(cause: unknown) {
    super('The receipt of a completed purchase was not delivered', { cause });
  }
}

async function submitEntitlement(
  { api, database, syncScheduler }: Session,
  { plan, expiresAt, receipt }: Entitlement,
): Promise<BillingResult> {
  // The server would answer an expired receipt with the account's plan, which can still be pro.
  const storePlan = getEffectivePlan({ plan, planExpiresAt: expiresAt }, database.getNow());
  if (receipt === null || storePlan === 'free') {
    return { isSubscribed: false };
  }
  const account = await api.submitReceipt({ receipt });
  storeAccount(database, account);
  // The new plan can admit a profile that the server has rejected for the limit.
  void syncScheduler.requestSync();
  return { isSubscribed: account.plan === 'pro' };
}

async function purchaseOffer(session: Session, offerId: string): Promise<BillingResult> {
  const entitlement = await session.services.billing.purchase(offerId);
  try {
    return await submitEntitlement(session, entitlement);
  } catch (error) {
    throw hasErrorCode(error, 'invalid_receipt') ? error : new UndeliveredReceiptError(error);
  }
}

/** Calls the store and sends its receipt to the server. Only the server's answer changes the plan. */
export async function runBillingAction(
  session: Session,
  action: BillingAction,
): Promise<BillingResult> {
  const { billing } = session.services;
  switch (action.kind) {
    case 'purchase':
      return purchaseOffer(session, action.offerId);
    case 'restore':
      return submitEntitlement(session, await billing.restore());
    case 'manage':
      return submitEntitlement(session, await billing.manage());
  }
}
