import type { PurchaseVerifier } from '@miska/server/billing/purchase-verifier';

import { parseDevReceipt } from './dev-receipt';

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const purchase = parseDevReceipt(receipt);
    if (!purchase) {
      return null;
    }
    const { plan, expiresAt } = purchase;
    return { plan, planExpiresAt: expiresAt === null ? null : new Date(expiresAt) };
  },
};
