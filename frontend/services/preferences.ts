import { LANGUAGES, type Language } from '@crewstamp/core';
import { createStore } from 'zustand/vanilla';
import { THEME_PREFERENCES, type ThemePreference } from '../constants/preferences';
import { applyLanguage } from './i18n';
import type { KeyValueStorage } from './platform/types';

const STORAGE_KEY = 'preferences';

/** Settings of the device. They apply to every user, and before sign-in. */
export interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  theme: ThemePreference;
}

const DEFAULT_PREFERENCES: Preferences = { language: null, theme: 'system' };

export const preferencesStore = createStore<Preferences>(() => DEFAULT_PREFERENCES);

async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const json = await storage.getItem(STORAGE_KEY);
  const stored: Record<string, unknown> = JSON.parse(json ?? '{}');
  return {
    language: LANGUAGES.find((language) => language === stored.language) ?? null,
    theme: THEME_PREFERENCES.find((theme) => theme === stored.theme) ?? 'system',
  };
}

/** Reads the preferences and applies their language. Never rejects: the defaults are usable. */
export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const preferences = await readPreferences(storage).catch(() => DEFAULT_PREFERENCES);
  preferencesStore.setState(preferences);
  await applyLanguage(preferences.language).catch((error: unknown) =>
    console.warn('Failed to load translations', error),
  );
}

/** Rejects and changes nothing when the language cannot be loaded or `storage` cannot be written. */
export async function savePreferences(
  storage: KeyValueStorage,
  change: Partial<Preferences>,
): Promise<void> {
  const previous = preferencesStore.getState();
  const next = { ...previous, ...change };
  preferencesStore.setState(next);
  try {
    await applyLanguage(next.language);
    await storage.setItem(STORAGE_KEY, JSON.stringify(preferencesStore.getState()));
  } catch (error) {
    preferencesStore.setState(previous);
    await applyLanguage(previous.language);
    throw error;
  }
}
