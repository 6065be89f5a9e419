import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/**
 * The token does not decide the auth status: the keychain outlives a reinstall, and cannot be read
 * before the first unlock.
 */
export interface AuthState {
  /** `null` while signed out. */
  accountId: string | null;
  /** Shown on Sign-in when the session did not end with an ordinary sign-out. */
  signOutReason: 'sessionExpired' | 'accountDeleted' | null;
  /** Deleted accounts whose data is still on this phone. Persisted, so an erasure resumes. */
  accountIdsToErase: string[];
  /** Kept after the erasure, because a watch that was out of range can still deliver a message. */
  erasedAccountIds: string[];
}

const INITIAL_STATE: AuthState = {
  accountId: null,
  signOutReason: null,
  accountIdsToErase: [],
  erasedAccountIds: [],
};

export function createAuthStore(storage: StateStorage): StoreApi<AuthState> {
  return createStore(
    persist(() => INITIAL_STATE, { name: 'auth', storage: createJSONStorage(() => storage) }),
  );
}
