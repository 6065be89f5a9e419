import { findActiveProfile } from '@miska/core/profiles/profile';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreference } from '@/hooks/preferences';
import { useProfiles } from '@/hooks/profiles';
import { ActiveProfileContext } from '@/providers/contexts';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function FamilyLayout(): ReactNode {
  const activeProfile = findActiveProfile(useProfiles(), usePreference('activeProfileId'));
  if (!activeProfile) {
    return null;
  }
  // No screen is a native modal: on iOS one would cover the toasts and the sheets.
  return (
    <ActiveProfileContext value={activeProfile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ActiveProfileContext>
  );
}
