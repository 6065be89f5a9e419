import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';

import { startSession } from '@/session/start-session';
import { openSession } from '@/use-cases/open-session';

import { SessionContext, useRuntime } from './contexts';
import { QueryProvider } from './QueryProvider';

interface SessionProviderProps {
  accountId: string;
  children: ReactNode;
}

function SessionLoader({ accountId, children }: SessionProviderProps): ReactNode {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { data: session } = useQuery({
    queryKey: ['session', accountId],
    queryFn: () => openSession(runtime, accountId),
    staleTime: 'static',
    throwOnError: true,
  });

  // A layout effect runs before the screens' effects, so the subscriber misses none of their writes.
  useLayoutEffect(() => session && startSession(session, queryClient), [session, queryClient]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

/** Each account gets a new query cache, so no result outlives a sign-out. */
export function SessionProvider(props: SessionProviderProps): ReactNode {
  return (
    <QueryProvider key={props.accountId}>
      <SessionLoader {...props} />
    </QueryProvider>
  );
}
