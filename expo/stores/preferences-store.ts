import type { AccountUpdate } from '@miska/core/contract/account';
import type { Language } from '@miska/core/language';
import type { UnitSystem } from '@miska/core/units/units';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

type OnboardingStep = 'welcome' | 'disclaimer' | 'consent' | 'complete';

/** The settings of this phone. Another phone of the same account has its own. */
export interface Preferences {
  language: Language;
  units: UnitSystem;
  activeProfileId: string | null;
  /** The profile that the health store is bound to, for each account that has connected it. */
  healthProfileIdsByAccountId: Partial<Record<string, string>>;
  lastLogMealTab: 'photo' | 'text' | 'voice';
  onboardingStep: OnboardingStep;
  disclaimerAcceptedAt: string | null;
  /** What the user chose in onboarding. The next sign-in applies it to the account and clears it. */
  onboardingChoices: Pick<AccountUpdate, 'language' | 'units' | 'aiConsentAt'>;
}

export function createPreferencesStore(
  storage: StateStorage,
  deviceDefaults: Pick<Preferences, 'language' | 'units'>,
): StoreApi<Preferences> {
  const initialState: Preferences = {
    ...deviceDefaults,
    activeProfileId: null,
    healthProfileIdsByAccountId: {},
    lastLogMealTab: 'text',
    onboardingStep: 'welcome',
    disclaimerAcceptedAt: null,
    onboardingChoices: {},
  };
  return createStore(
    persist(() => initialState, { name: 'preferences', storage: createJSONStorage(() => storage) }),
  );
}
