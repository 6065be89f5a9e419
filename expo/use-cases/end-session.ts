import type { AuthState } from '@/stores/auth-store';

import type { AppRuntime } from './app-runtime';

/** Returns to Sign-in. Only the reason `accountDeleted` erases the account's data. */
export function endSession(
  { authStore }: AppRuntime,
  accountId: string,
  signOutReason: AuthState['signOutReason'],
): void {
  // A late response can concern an account that is no longer the signed-in one.
  if (authStore.getState().accountId === accountId) {
    authStore.setState({ accountId: null, signOutReason });
  }
  if (signOutReason === 'accountDeleted') {
    authStore.setState({ accountIdToErase: accountId });
  }
}
