import type { TokenStorage } from '@/services/storage/token-storage';

function getTokenKey(accountId: string): string {
  return `session-token.${accountId}`;
}

export const previewTokenStorage: TokenStorage = {
  readToken: async (accountId) => localStorage.getItem(getTokenKey(accountId)),
  writeToken: async (accountId, token) => localStorage.setItem(getTokenKey(accountId), token),
  deleteToken: async (accountId) => localStorage.removeItem(getTokenKey(accountId)),
};
