import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/db/database';
import { showToast } from '@/design-system/Toast';

import { getErrorText } from './error-text';

declare module '@tanstack/react-query' {
  interface Register {
    /** A write to any of `resources` invalidates the query. */
    queryMeta: { resources: readonly Resource[] };
    /** Without `hasOwnErrorHandling`, a failed mutation shows a toast. */
    mutationMeta: { hasOwnErrorHandling: true };
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default networkMode would pause SQLite reads and writes while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    return queryClient.getMutationCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'error' &&
        !event.mutation.meta?.hasOwnErrorHandling
      ) {
        showToast({ text: getErrorText(t, event.action.error) });
      }
    });
  }, [queryClient, t]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
