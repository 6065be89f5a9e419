import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './token-storage';

/** Readable when a watch message resumes the app on a locked phone, and never restored to another. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getTokenKey(accountId: string): string {
  return `session-token.${accountId}`;
}

export const deviceTokenStorage: TokenStorage = {
  readToken: (accountId) => SecureStore.getItemAsync(getTokenKey(accountId), KEYCHAIN_OPTIONS),
  writeToken: (accountId, token) =>
    SecureStore.setItemAsync(getTokenKey(accountId), token, KEYCHAIN_OPTIONS),
  deleteToken: (accountId) => SecureStore.deleteItemAsync(getTokenKey(accountId), KEYCHAIN_OPTIONS),
};
