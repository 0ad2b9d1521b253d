import { MINUTE_MS, type Client, type WorkOrder } from '@crewstamp/core';
import { useCallback, useEffect, useMemo } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { selectExpenses, type ExpenseView } from '../../services/expenses/expenseViews';
import { recoverPickedPhoto } from '../../services/expenses/receiptPhotos';
import { loadPhoto } from '../../services/photos/loadPhoto';
import type { LocalPhoto } from '../../services/store/records';
import { useImageSource, type ImageState } from '../useImageSource';
import {
  listOfferedClients,
  listOfferedWorkOrders,
  selectRecentSuppliers,
  type RecentSupplier,
} from '../../services/expenses/expenseOptions';
import { useIsOnline } from './syncStatus';
import { useRecords } from './useFieldStore';
import { useCurrentTime } from './useTimeSelector';

export function useExpenses(): ExpenseView[] {
  return useRecords(selectExpenses);
}

export function useRecentSuppliers(): RecentSupplier[] {
  return useRecords(selectRecentSuppliers);
}

export function useOfferedJobs(): { clients: Client[]; workOrders: WorkOrder[] } {
  const records = useRecords((activeRecords) => activeRecords);
  const nowMs = useCurrentTime(MINUTE_MS);
  return useMemo(
    () => ({
      clients: listOfferedClients(records, nowMs),
      workOrders: listOfferedWorkOrders(records, nowMs),
    }),
    [records, nowMs],
  );
}

export function useReceiptPhoto(expenseId: string, { id, localPath }: LocalPhoto): ImageState {
  const services = useFieldServices();
  const isOnline = useIsOnline();
  const loadImage = useCallback(
    () => loadPhoto(services, localPath, `/expenses/${expenseId}/photos/${id}`),
    [services, expenseId, id, localPath],
  );
  // A photo that only the server has is loaded again when the connection changes.
  return useImageSource(loadImage, localPath ?? isOnline);
}

/** Attaches a gallery choice that Android interrupted. `onRecovered` must be memoised. */
export function usePickedPhotoRecovery(onRecovered: (expenseId: string) => void): void {
  const services = useFieldServices();
  useEffect(() => {
    recoverPickedPhoto(services).then(
      (expenseId) => expenseId && onRecovered(expenseId),
      (error: unknown) => console.warn('recoverPickedPhoto failed', error),
    );
  }, [services, onRecovered]);
}
