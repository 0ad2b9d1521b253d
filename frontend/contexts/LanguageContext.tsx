import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { getCurrentLanguage, i18n } from '../services/i18n';
import { createDeviceFormatter } from '../services/i18n/deviceFormatter';
import type { Formatter } from '../services/i18n/format';
import { loadPreferences } from '../services/preferences';
import { usePlatform } from './PlatformContext';

export const FormatterContext = createContext<Formatter | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { lifecycle, keyValueStorage } = usePlatform();
  const [formatter, setFormatter] = useState(() => createDeviceFormatter(getCurrentLanguage()));

  useEffect(() => {
    const refreshFormatter = (): void => setFormatter(createDeviceFormatter(getCurrentLanguage()));
    i18n.on('languageChanged', refreshFormatter);
    // The device's language, region and time zone can change while the app is in the background.
    const unsubscribe = lifecycle.onForeground(() => {
      void loadPreferences(keyValueStorage).then(refreshFormatter);
    });
    return () => {
      i18n.off('languageChanged', refreshFormatter);
      unsubscribe();
    };
  }, [lifecycle, keyValueStorage]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = getCurrentLanguage();
  }, [formatter]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
