import { isScheduledWithin, isWorkOrderVisible, type Site, type WorkOrder } from '@crewstamp/core';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { selectClientsById, selectSitesById } from '../../services/store/selectors';
import { getLocalDay } from '../../services/time/entries';
import { completeWorkOrder, selectWorkOrders } from '../../services/workOrders/workOrders';
import { useRecords } from './useFieldStore';
import { useTimeSelector } from './useTimeSelector';

/** The worker's orders by start time. A cancelled order disappears after 24 hours. */
export function useWorkOrders(): WorkOrder[] {
  const orders = useRecords(selectWorkOrders);
  return useTimeSelector((nowMs) => orders.filter((order) => isWorkOrderVisible(order, nowMs)));
}

export function useWorkOrder(workOrderId: string | null): WorkOrder | undefined {
  return useWorkOrders().find(({ id }) => id === workOrderId);
}

export function useTodaysWorkOrders(): WorkOrder[] {
  const today = useTimeSelector(getLocalDay);
  return useWorkOrders().filter((order) => isScheduledWithin(order, today));
}

export function useWorkOrderSite({ siteId }: WorkOrder): Site | undefined {
  return useRecords((records) => selectSitesById(records).get(siteId));
}

export function useClientName(clientId: string | null): string | undefined {
  return useRecords((records) => selectClientsById(records).get(clientId ?? '')?.name);
}

/** The returned function rejects when the storage is full. */
export function useCompleteWorkOrder(): (workOrderId: string) => Promise<void> {
  const services = useFieldServices();
  return (workOrderId) => completeWorkOrder(services, workOrderId);
}
