import type { AuthState } from '@/stores/auth-store';

import type { AppRuntime } from './app-runtime';

/** Returns to Sign-in. Only the reason `accountDeleted` erases the account's data. */
export function endSession(
  { authStore }: AppRuntime,
  accountId: string,
  signOutReason: AuthState['signOutReason'],
): void {
  const { accountId: signedInAccountId, accountIdsToErase } = authStore.getState();
  // A late response can concern an account that is no longer the signed-in one.
  const isSignedIn = signedInAccountId === accountId;
  const isDeleted = signOutReason === 'accountDeleted';
  // One write, so that termination cannot end the session without scheduling the erasure.
  authStore.setState({
    ...(isSignedIn && { accountId: null, signOutReason }),
    ...(isDeleted && { accountIdsToErase: [...accountIdsToErase, accountId] }),
  });
}
