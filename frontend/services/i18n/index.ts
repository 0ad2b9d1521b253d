import './pluralRules';
import { LANGUAGES, resolveLanguage, type Language } from '@crewstamp/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import type { Catalog, Namespaces } from './catalog';
import { fieldCatalog } from './fieldCatalog';

/** Usable from import on, in English. `loadPreferences` switches it to the user's language. */
export const i18n = i18next;

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { ...fieldCatalog.english } },
  initAsync: false,
  // Translations are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

const catalogs = new Set([fieldCatalog]);
let requestedLanguage: Language = 'en';

function addNamespaces(language: Language, namespaces: Namespaces): void {
  for (const [namespace, translations] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, translations);
  }
}

/** Adds the English of `catalog`. Its other languages load with the next `applyLanguage`. */
export function addCatalog(catalog: Catalog): void {
  catalogs.add(catalog);
  addNamespaces('en', catalog.english);
}

export function listAvailableLanguages(): Language[] {
  return LANGUAGES.filter(
    (language) => language === 'en' || [...catalogs].every(({ loaders }) => language in loaders),
  );
}

export function getCurrentLanguage(): Language {
  return resolveLanguage([i18n.language]);
}

/**
 * Switches to the first available one of `override` and the device's languages. Rejects and keeps
 * the current language when the translations cannot be loaded.
 */
export async function applyLanguage(override: Language | null): Promise<void> {
  const deviceTags = getLocales().map((locale) => locale.languageTag);
  const preferredTags = override ? [override, ...deviceTags] : deviceTags;
  const language = resolveLanguage(preferredTags, listAvailableLanguages());
  requestedLanguage = language;
  await Promise.all(
    [...catalogs].map(async ({ loaders }) => {
      const namespaces = await loaders[language]?.();
      if (namespaces) addNamespaces(language, namespaces);
    }),
  );
  const isSuperseded = language !== requestedLanguage;
  if (!isSuperseded && language !== i18n.language) await i18n.changeLanguage(language);
}
