import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/layout/AppShell';
import { useAuth } from '@/hooks/auth';
import { usePreference } from '@/hooks/preferences';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

// The splash screen stays while the database opens. The first `ScreenFrame` hides it.
void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isSignedIn = useAuth().accountId !== null;
  const isOnboarded = usePreference('onboardingStep') === 'complete';

  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && isOnboarded}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
