import type { TokenStorage } from '@/services/storage/token-storage';

export interface FakeTokenStorage extends TokenStorage {
  /** Simulates a keychain that cannot be read. */
  setReadsFailing(isFailing: boolean): void;
  listAccountIds(): string[];
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const tokensByAccountId = new Map<string, string>();
  let areReadsFailing = false;

  return {
    async readToken(accountId) {
      if (areReadsFailing) {
        throw new Error('The keychain is unavailable');
      }
      return tokensByAccountId.get(accountId) ?? null;
    },
    async writeToken(accountId, token) {
      tokensByAccountId.set(accountId, token);
    },
    async deleteToken(accountId) {
      tokensByAccountId.delete(accountId);
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    listAccountIds: () => [...tokensByAccountId.keys()],
  };
}
