import { createAccountApi } from '@/api/account-api';
import { getPendingAccountUpdate } from '@/db/account-cache';
import type { Database } from '@/db/database';
import { countUnsyncedRecords } from '@/db/dirty-records';

import { endSession } from './end-session';
import type { Session } from './open-session';

/** Of the account's pending fields only consent counts: the others just seed a new phone. */
function countUnsyncedChanges(database: Database): number {
  const isConsentPending = getPendingAccountUpdate(database).aiConsentAt !== undefined;
  return countUnsyncedRecords(database) + (isConsentPending ? 1 : 0);
}

/** Tries to send this phone's changes, and returns the number that remain unsynced. */
export async function syncBeforeSignOut({ database, syncScheduler }: Session): Promise<number> {
  // With nothing to send, sign-out must not wait for a long first pull.
  if (countUnsyncedChanges(database) > 0) {
    await syncScheduler.requestSync();
  }
  return countUnsyncedChanges(database);
}

async function revokeToken(apiUrl: string, token: string | null): Promise<void> {
  // The session's own client would end a later session of this account on `unauthorized`.
  const api = createAccountApi({ apiUrl, readToken: async () => token, onError: () => {} });
  try {
    await api.deleteSession();
  } catch {
    // Sign-out works offline. No copy of `token` remains, and the server expires an idle session.
  }
}

/** Removes the token and keeps the account's database and files for its next sign-in. */
export async function signOut(session: Session): Promise<void> {
  const { accountId, services } = session;
  const token = await services.tokenStorage.readToken(accountId);
  await services.tokenStorage.deleteToken(accountId);
  endSession(session, accountId, null);
  await revokeToken(services.apiUrl, token);
}
