import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlatform } from '../contexts/PlatformContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { preferencesStore, savePreferences, type Preferences } from '../services/preferences';

interface PreferencesControl extends Preferences {
  /** Applies `change` at once. A failure reverts it and shows a snackbar. */
  changePreferences: (change: Partial<Preferences>) => Promise<void>;
}

export function usePreferences(): PreferencesControl {
  const { t } = useTranslation('errors');
  const { keyValueStorage } = usePlatform();
  const showSnackbar = useSnackbar();
  return {
    ...useStore(preferencesStore),
    changePreferences: (change) =>
      savePreferences(keyValueStorage, change).catch(() => showSnackbar(t('unknown'))),
  };
}
