import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from './key-value-storage';

export const deviceKeyValueStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};
