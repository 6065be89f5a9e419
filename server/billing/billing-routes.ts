import { toAccountResponse } from '../account/account-response';
import { getSession } from '../auth/authentication';
import { type Database, runTransaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { ENDPOINTS } from '../http/endpoints';
import type { HttpServer } from '../http/http-server';
import { extendPlan } from './extend-plan';
import type { PurchaseVerifier } from './purchase-verifier';

interface Dependencies {
  database: Database;
  purchaseVerifier: PurchaseVerifier;
}

export function registerBillingRoutes(
  server: HttpServer,
  { database, purchaseVerifier }: Dependencies,
): void {
  server.route({
    ...ENDPOINTS.submitReceipt,
    handler: async (request) => {
      const accountId = getSession(request).account.id;
      const subscription = await purchaseVerifier.verifyReceipt(request.body.receipt, accountId);
      if (!subscription) {
        throw new ApiError('invalid_receipt');
      }
      const account = await runTransaction(database, (transaction) =>
        extendPlan(transaction, accountId, subscription),
      );
      return toAccountResponse(account);
    },
  });
}
