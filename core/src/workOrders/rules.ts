import { DAY_MS } from '../durations';
import type { TimeRange } from '../time/entries/entryTimes';
import type { WorkOrder, WorkOrderProgress, WorkOrderStatus } from './schemas';

export function isWorkOrderOpen({ status }: Pick<WorkOrder, 'status'>): boolean {
  return status === 'Assigned' || status === 'InProgress';
}

/** A cancelled order stays visible for 24 hours. */
export function isWorkOrderVisible(
  { cancelledAt }: Pick<WorkOrder, 'cancelledAt'>,
  nowMs: number,
): boolean {
  return cancelledAt === null || nowMs - Date.parse(cancelledAt) < DAY_MS;
}

/** A worker's report changes only an open order, so Cancelled takes precedence over a late Complete. */
export function applyProgress(
  status: WorkOrderStatus,
  reportedStatus: WorkOrderProgress['status'],
): WorkOrderStatus {
  return isWorkOrderOpen({ status }) ? reportedStatus : status;
}

export function isScheduledWithin(
  order: Pick<WorkOrder, 'startAt' | 'endAt'>,
  range: TimeRange,
): boolean {
  return order.startAt < range.to && order.endAt > range.from;
}

/** Returns the order that a plain clock-in attaches: the only open one at the site on `day`. */
export function findOrderForClockIn(
  orders: readonly WorkOrder[],
  siteId: string,
  day: TimeRange,
): WorkOrder | undefined {
  const candidates = orders.filter(
    (order) => order.siteId === siteId && isWorkOrderOpen(order) && isScheduledWithin(order, day),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function isLedByAssignee({ crew, assigneeId }: WorkOrder): boolean {
  return crew?.find(({ isLead }) => isLead)?.userId === assigneeId;
}
