import type { AuthState } from '@/stores/auth-store';

import type { AppRuntime } from './app-runtime';

/** Returns to Sign-in. Only the reason `accountDeleted` erases the account's data. */
export function endSession(
  { authStore }: AppRuntime,
  accountId: string,
  signOutReason: AuthState['signOutReason'],
): void {
  // A late response can concern an account that is no longer the signed-in one.
  const isSignedIn = authStore.getState().accountId === accountId;
  // One write, so that termination cannot end the session without scheduling the erasure.
  authStore.setState({
    ...(isSignedIn && { accountId: null, signOutReason }),
    ...(signOutReason === 'accountDeleted' && { accountIdToErase: accountId }),
  });
}
