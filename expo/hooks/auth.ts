import { useStore } from 'zustand';

import { useRuntime } from '@/providers/contexts';
import type { AuthState } from '@/stores/auth-store';

export function useAuth(): AuthState {
  return useStore(useRuntime().authStore);
}
