import { MINUTE_MS, type Client, type MileageRate, type WorkOrder } from '@crewstamp/core';
import { useEffect, useMemo } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { selectExpenses, type ExpenseView } from '../../services/expenses/expenseViews';
import { selectMileageRates } from '../../services/expenses/mileage';
import { recoverPickedPhoto } from '../../services/expenses/receiptPhotos';
import {
  listOfferedClients,
  listOfferedWorkOrders,
  selectRecentSuppliers,
  type RecentSupplier,
} from '../../services/expenses/expenseOptions';
import { useAllRecords, useRecords } from './useFieldStore';
import { useCurrentTime } from './useTimeSelector';

export function useExpenses(): ExpenseView[] {
  return useRecords(selectExpenses);
}

export function useMileageRates(): MileageRate[] {
  return useRecords(selectMileageRates);
}

export function useRecentSuppliers(): RecentSupplier[] {
  return useRecords(selectRecentSuppliers);
}

export function useOfferedJobs(): { clients: Client[]; workOrders: WorkOrder[] } {
  const records = useAllRecords();
  const nowMs = useCurrentTime(MINUTE_MS);
  return useMemo(
    () => ({
      clients: listOfferedClients(records, nowMs),
      workOrders: listOfferedWorkOrders(records, nowMs),
    }),
    [records, nowMs],
  );
}

/** Attaches a gallery choice that Android interrupted. `onRecovered` must be memoized. */
export function usePickedPhotoRecovery(onRecovered: (expenseId: string) => void): void {
  const services = useFieldServices();
  useEffect(() => {
    recoverPickedPhoto(services).then(
      (expenseId) => expenseId && onRecovered(expenseId),
      (error: unknown) => console.warn('recoverPickedPhoto failed', error),
    );
  }, [services, onRecovered]);
}
