import type { AiUsage } from '@miska/core/contract/account';

import { ApiError } from '@/api/api-error';
import { getAccount, getPendingAccountUpdate, storeAiUsage } from '@/db/account-cache';
import { syncAccount } from '@/sync/sync-account';

import type { Session } from './open-session';

/** Sends an AI request if consent is given, and caches the usage. Rejects with `ApiError`. */
export async function runAiAction<Response extends { aiUsage: AiUsage }>(
  session: Session,
  sendAiRequest: () => Promise<Response>,
): Promise<Response> {
  const { database, services, syncScheduler } = session;
  const isConnected = services.networkMonitor.isConnected();
  // The server checks consent too, so it has to receive a new consent first.
  if (isConnected && getPendingAccountUpdate(database).aiConsentAt) {
    await syncAccount(session);
  }
  // Checked after that request, because consent can be withdrawn while it is in flight.
  if (getAccount(database).aiConsentAt === null) {
    throw new ApiError('consent_required', 'aiConsentAt is null');
  }
  if (!isConnected) {
    throw new ApiError('no_connection', 'The device is offline');
  }
  try {
    const response = await sendAiRequest();
    storeAiUsage(database, response.aiUsage);
    return response;
  } catch (error) {
    // A refusal can mean that another phone has used the quota or withdrawn consent.
    void syncScheduler.requestSync();
    throw error;
  }
}
