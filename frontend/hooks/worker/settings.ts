import { useEffect } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { queueAccountLanguage } from '../../services/accountLanguage';
import {
  requestDataDeletion,
  selectDeletionRequestState,
  type DeletionRequestState,
} from '../../services/deletionRequest';
import { selectServerState } from '../../services/store/selectors';
import { useLanguage } from '../useLanguage';
import { useRecords } from './useFieldStore';

/** Makes the user's e-mails follow the app's language, whether it is chosen or the device's. */
export function useAccountLanguageSync(): void {
  const services = useFieldServices();
  const { language } = useLanguage();
  useEffect(() => void queueAccountLanguage(services, language), [services, language]);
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
