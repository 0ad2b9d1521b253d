import { useTranslation } from 'react-i18next';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import {
  discardItem,
  isDiscardable,
  resendItem,
  selectQueueItems,
  type QueueItem,
} from '../../../services/sync/queue';
import { useFieldStore, useRecords } from '../useFieldStore';

interface SyncQueue {
  items: QueueItem[];
  lastSyncAt: string | null;
  syncNow(): Promise<void>;
  resend(item: QueueItem): Promise<void>;
  isDiscardable(item: QueueItem): boolean;
  discard(item: QueueItem): Promise<void>;
}

export function useSyncQueue(): SyncQueue {
  const { t } = useTranslation('clock');
  const services = useFieldServices();
  const showSnackbar = useSnackbar();
  const reportStorageFailure = (): void => showSnackbar(t('refusal.notStoredHint'));
  return {
    items: useRecords(selectQueueItems),
    lastSyncAt: useFieldStore((state) => state.lastSyncAt),
    syncNow: () => services.sync.runNow(),
    resend: (item) => resendItem(services, item).catch(reportStorageFailure),
    isDiscardable,
    discard: ({ id }) => discardItem(services, id).catch(reportStorageFailure),
  };
}
