import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/app-services';
import { runInBackground } from '@/session/run-in-background';
import { eraseAccountStorage } from '@/use-cases/account-storage';
import { type AppRuntime, createAppRuntime } from '@/use-cases/app-runtime';
import { clearSnapshot } from '@/use-cases/publish-snapshot';

import { RuntimeContext } from './contexts';
import { LocaleProvider } from './LocaleProvider';
import { QueryProvider } from './QueryProvider';

/** Runs in effects, so the account's screens have unmounted before its database closes. */
function useSignOutCleanup(runtime: AppRuntime): void {
  const { accountId, accountIdToErase } = useStore(runtime.authStore);

  useEffect(() => {
    if (accountId === null) {
      runInBackground(clearSnapshot, runtime);
    }
  }, [accountId, runtime]);

  useEffect(() => {
    if (accountIdToErase !== null) {
      runInBackground(eraseAccountStorage, runtime, accountIdToErase);
    }
  }, [accountIdToErase, runtime]);
}

interface AppProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services));
  useSignOutCleanup(runtime);

  return (
    <RuntimeContext value={runtime}>
      <LocaleProvider>
        <QueryProvider>{children}</QueryProvider>
      </LocaleProvider>
    </RuntimeContext>
  );
}
