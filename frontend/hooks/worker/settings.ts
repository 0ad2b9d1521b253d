import type { Language } from '@crewstamp/core';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { sendAccountLanguage } from '../../services/accountLanguage';
import {
  requestDataDeletion,
  selectDeletionRequestState,
  type DeletionRequestState,
} from '../../services/deletionRequest';
import { getCurrentLanguage } from '../../services/i18n';
import { selectServerState } from '../../services/store/selectors';
import { usePreferences } from '../usePreferences';
import { useRecords } from './useFieldStore';

interface LanguageSetting {
  /** Null follows the device's language. */
  language: Language | null;
  changeLanguage(language: Language | null): Promise<void>;
}

export function useLanguageSetting(): LanguageSetting {
  const services = useFieldServices();
  const { language, changePreferences } = usePreferences();
  return {
    language,
    async changeLanguage(nextLanguage) {
      await changePreferences({ language: nextLanguage });
      await sendAccountLanguage(services, getCurrentLanguage()).catch((error: unknown) =>
        console.warn('sendAccountLanguage failed', error),
      );
    },
  };
}

export function useDeletionRequest(): {
  state: DeletionRequestState;
  sendRequest(): Promise<void>;
} {
  const services = useFieldServices();
  return {
    state: useRecords(selectDeletionRequestState),
    sendRequest: () => requestDataDeletion(services),
  };
}

/** Undefined until the first sync. */
export function useRetentionYears(): number | undefined {
  return useRecords((records) => selectServerState(records)?.company.retentionYears);
}
