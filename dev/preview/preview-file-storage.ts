import { randomUUID } from 'expo-crypto';

import type { FileStorage } from '@/services/storage/file-storage';

function getAccountPrefix(accountId: string): string {
  return `accounts/${accountId}/`;
}

/** A file is a data URL in localStorage, whose quota holds a few dozen photos. */
export const previewFileStorage: FileStorage = {
  async importFile(accountId, dataUrl) {
    const path = `${getAccountPrefix(accountId)}${randomUUID()}`;
    localStorage.setItem(path, dataUrl);
    return path;
  },
  resolveUri: (path) => localStorage.getItem(path) ?? '',
  readBase64: async (path) => localStorage.getItem(path)?.split(';base64,')[1] ?? null,
  deleteFile: async (path) => localStorage.removeItem(path),
  // A temporary data URL exists only in memory.
  deleteTemporaryFile: async () => {},
  async deleteAccountFiles(accountId) {
    Object.keys(localStorage)
      .filter((path) => path.startsWith(getAccountPrefix(accountId)))
      .forEach((path) => localStorage.removeItem(path));
  },
};
