import type { Language } from '@crewstamp/core';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Each name is in its own language, so these are not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  de: 'Deutsch',
  fr: 'Français',
  pl: 'Polski',
  ro: 'Română',
  uk: 'Українська',
};

export function getLanguageOption(language: Language): { value: Language; label: string } {
  return { value: language, label: LANGUAGE_NAMES[language] };
}
