import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuth } from '@/hooks/auth';
import { useProfiles } from '@/hooks/profiles';
import { useLastSyncedAt } from '@/hooks/sync';
import { SessionProvider } from '@/providers/SessionProvider';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

function AccountStack(): ReactNode {
  const hasProfile = useProfiles().length > 0;
  const hasCompletedPull = useLastSyncedAt() !== null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(family)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile && hasCompletedPull}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile && !hasCompletedPull}>
        <Stack.Screen name="first-sync" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AccountLayout(): ReactNode {
  const { accountId } = useAuth();
  if (accountId === null) {
    return null;
  }
  return (
    <SessionProvider accountId={accountId}>
      <AccountStack />
    </SessionProvider>
  );
}
