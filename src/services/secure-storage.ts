import * as SecureStore from 'expo-secure-store';

import type { SecureKey } from './secure-keys';

export interface SecureStorage {
  /** Resolves to null for a missing key and rejects when the store cannot be read. */
  read(key: SecureKey): Promise<string | null>;
  write(key: SecureKey, value: string): Promise<void>;
  remove(key: SecureKey): Promise<void>;
}

// The iOS default is unreadable while the phone is locked, which is when Lowtide runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  read: (key) => SecureStore.getItemAsync(key, options),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
