import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hideToast } from '@/design-system/Toast';
import { runInBackground } from '@/session/run-in-background';
import { eraseAccountStorage } from '@/use-cases/account-storage';
import type { AppRuntime } from '@/use-cases/app-runtime';
import { clearSnapshot } from '@/use-cases/publish-snapshot';
import { deleteWatchMessages } from '@/use-cases/watch-inbox';

/**
 * Removes what a signed-out or deleted account leaves on the phone. Runs in effects, so the
 * account's screens have unmounted before its database closes.
 */
export function useAccountCleanup(runtime: AppRuntime): void {
  const { accountId, accountIdsToErase, erasedAccountIds } = useStore(runtime.authStore);
  const { watchBridge } = runtime.services;

  useEffect(() => {
    if (accountId === null) {
      // An Undo would otherwise write to the database of the session that has ended.
      hideToast();
      runInBackground(clearSnapshot, runtime);
    }
  }, [accountId, runtime]);

  useEffect(() => {
    accountIdsToErase.forEach((id) => runInBackground(eraseAccountStorage, runtime, id));
  }, [accountIdsToErase, runtime]);

  useEffect(() => {
    if (erasedAccountIds.length === 0) {
      return;
    }
    function deleteLateMessages(): void {
      runInBackground(deleteWatchMessages, watchBridge, erasedAccountIds);
    }
    deleteLateMessages();
    return watchBridge.subscribeToInbox(deleteLateMessages);
  }, [erasedAccountIds, watchBridge]);
}
