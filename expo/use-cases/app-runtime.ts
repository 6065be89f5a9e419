import type { StoreApi } from 'zustand';

import { type AuthApi, createAuthApi } from '@/api/auth-api';
import { getDeviceDefaults } from '@/i18n/device-locale';
import type { AppServices } from '@/services/app-services';
import { type AuthState, createAuthStore } from '@/stores/auth-store';
import { createPreferencesStore, type Preferences } from '@/stores/preferences-store';

/** What exists for the life of the app, signed in or not. */
export interface AppRuntime {
  services: AppServices;
  authApi: AuthApi;
  authStore: StoreApi<AuthState>;
  preferencesStore: StoreApi<Preferences>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  return {
    services,
    authApi: createAuthApi(services.apiUrl),
    authStore: createAuthStore(services.keyValueStorage),
    preferencesStore: createPreferencesStore(services.keyValueStorage, getDeviceDefaults()),
  };
}
