import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  listKeys(): string[];
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();

  return {
    getItem: (key) => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
    },
    removeItem(key) {
      values.delete(key);
    },
    listKeys: () => [...values.keys()],
  };
}
