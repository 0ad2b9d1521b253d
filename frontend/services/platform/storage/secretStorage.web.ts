import type { SecretStorage } from '../types';

const KEY_PREFIX = 'crewstamp.';

/**
 * Browsers have no keychain. localStorage is synchronous, so a write made just before sign-in does
 * not end the user activation that Safari requires for a popup.
 */
export const secretStorage: SecretStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
