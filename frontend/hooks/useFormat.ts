import { FormatterContext } from '../contexts/LanguageContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { Formatter } from '../services/i18n/format';

/** Returns the formatting functions of the current language. */
export function useFormat(): Formatter {
  return useRequiredContext(FormatterContext, 'LanguageProvider');
}
