import { resolveLanguage, type Language } from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import { listAvailableLanguages } from '../services/i18n';

/** Returns the language in use, and those that have translations. `usePreferences` changes it. */
export function useLanguage(): { language: Language; availableLanguages: Language[] } {
  const { i18n } = useTranslation();
  return {
    language: resolveLanguage([i18n.language]),
    availableLanguages: listAvailableLanguages(),
  };
}
