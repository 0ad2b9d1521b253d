import {
  applyProgress,
  getCoveringRange,
  toInstant,
  type WorkOrder,
  type WorkOrderDelta,
  type WorkOrderProgress,
} from '@crewstamp/core';
import {
  findWorkOrderBy,
  listChangedWorkOrders,
  listWorkOrderRemovals,
  wasEverAssigned,
} from '../../data/workOrders/workOrders';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { attachCrew } from './crews';
import { getExpenseCutoff, publishWorkOrder } from './versioning';

const EPOCH = toInstant(0);

export function getWorkOrderDelta(
  context: ServerContext,
  { userId }: PhoneCaller,
  since = EPOCH,
): WorkOrderDelta {
  // A first sync omits orders that are too old to take an expense. A delta omits nothing.
  const endsAfter = since === EPOCH ? getExpenseCutoff(context) : '';
  const items = listChangedWorkOrders(context.database, { userId, since, endsAfter });
  const removals = listWorkOrderRemovals(context.database, userId, since);
  const changeTimes = [
    ...items.map(({ updatedAt }) => updatedAt),
    ...removals.map(({ removedAt }) => removedAt),
  ];
  return {
    items: items.map((order) => attachCrew(context.database, order)),
    removedIds: removals.map(({ id }) => id),
    nextSince: getCoveringRange(since, changeTimes).to,
  };
}

/**
 * Progress on an order that was cancelled or reassigned meanwhile is accepted and changes nothing.
 * Must be called inside a commit.
 */
export function writeProgress(
  context: ServerContext,
  { companyId, userId }: { companyId: string; userId: string },
  id: string,
  progress: WorkOrderProgress,
): WorkOrder {
  const order = findWorkOrderBy(context.database, companyId, 'id', id);
  if (!order || !wasEverAssigned(context.database, userId, id)) throw new ApiError('NotFound');
  const status = applyProgress(order.status, progress.status);
  if (order.assigneeId !== userId || status === order.status) return order;
  const timestamp =
    status === 'Completed' ? { completedAt: progress.at } : { startedAt: progress.at };
  return publishWorkOrder(context, order, { ...order, ...timestamp, status });
}

export function submitOrderProgress(
  context: ServerContext,
  caller: PhoneCaller,
  id: string,
  progress: WorkOrderProgress,
): Promise<WorkOrder> {
  return context.database.commit(() => writeProgress(context, caller, id, progress));
}
