import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../types';

// Background tasks read the token while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(escapeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};
