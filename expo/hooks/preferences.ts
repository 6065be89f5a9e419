import { useStore } from 'zustand';

import { useRuntime } from '@/providers/contexts';
import type { Preferences } from '@/stores/preferences-store';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useRuntime().preferencesStore, (preferences) => preferences[key]);
}

export function useSetPreferences(): (update: Partial<Preferences>) => void {
  return useRuntime().preferencesStore.setState;
}
