import { type ReactNode, useState } from 'react';

import type { AppServices } from '@/services/app-services';
import { createAppRuntime } from '@/use-cases/app-runtime';

import { RuntimeContext } from './contexts';
import { LocaleProvider } from './LocaleProvider';
import { QueryProvider } from './QueryProvider';
import { useAccountCleanup } from './use-account-cleanup';

interface AppProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services));
  useAccountCleanup(runtime);

  return (
    <RuntimeContext value={runtime}>
      <LocaleProvider>
        <QueryProvider>{children}</QueryProvider>
      </LocaleProvider>
    </RuntimeContext>
  );
}
