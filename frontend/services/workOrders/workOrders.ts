import {
  applyProgress,
  compareStrings,
  type WorkOrder,
  type WorkOrderProgress,
} from '@crewstamp/core';
import { getNow } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import {
  createRecordsSelector,
  selectEffectiveChanges,
  selectEffectivePunches,
} from '../store/selectors';
import { enqueueChange } from '../sync/queue';

/** Every stored order by start time, with unsent progress laid on top. Includes hidden cancelled orders. */
export const selectWorkOrders = createRecordsSelector(
  [
    (records) => records.workOrders,
    selectEffectivePunches,
    selectEffectiveChanges,
    (records) => records.signOffs,
  ],
  (storedOrders, punches, changes, signOffs): WorkOrder[] => {
    const orders = { ...storedOrders };
    const applyReport = (workOrderId: string | null, status: WorkOrderProgress['status']): void => {
      const order = orders[workOrderId ?? ''];
      if (order) orders[order.id] = { ...order, status: applyProgress(order.status, status) };
    };

    // Clocking in to an order starts it, here as on the server.
    for (const punch of punches) applyReport(punch.workOrderId, 'InProgress');
    for (const change of changes) {
      if (change.type === 'Progress') applyReport(change.workOrderId, change.status);
    }
    for (const { workOrderId, submission } of Object.values(signOffs)) {
      if (submission && submission.syncState !== 'Rejected') applyReport(workOrderId, 'Completed');
    }
    return Object.values(orders).sort((left, right) => compareStrings(left.startAt, right.startAt));
  },
);

export function completeWorkOrder(services: FieldServices, workOrderId: string): Promise<void> {
  return enqueueChange(services, {
    type: 'Progress',
    workOrderId,
    status: 'Completed',
    at: getNow(services),
  });
}
