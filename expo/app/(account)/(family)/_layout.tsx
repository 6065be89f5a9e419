import { findActiveProfile } from '@miska/core/profiles/profile';
import { Stack } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';

import { hideToast } from '@/design-system/Toast';
import { usePreference } from '@/hooks/preferences';
import { useProfiles } from '@/hooks/profiles';
import { ActiveProfileContext } from '@/providers/contexts';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** Opening a screen hides the toast. Going back keeps it, since it reports what the screen did. */
function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  useLayoutEffect(hideToast, []);
  return children;
}

export default function FamilyLayout(): ReactNode {
  const activeProfile = findActiveProfile(useProfiles(), usePreference('activeProfileId'));
  if (!activeProfile) {
    return null;
  }
  // No screen is a native modal: on iOS one would cover the toasts and the sheets.
  return (
    <ActiveProfileContext value={activeProfile}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ActiveProfileContext>
  );
}
