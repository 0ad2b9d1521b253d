import {
  applyProgress,
  DAY_MS,
  getCoveringRange,
  MAX_EXPENSE_AGE_DAYS,
  toInstant,
  type WorkOrderDelta,
  type WorkOrderProgress,
  type WorkOrderStatus,
} from '@crewstamp/core';
import {
  findWorkOrderBy,
  listChangedWorkOrders,
  listWorkOrderRemovals,
  wasEverAssigned,
} from '../../data/workOrders';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { publishWorkOrder } from './versioning';

const EPOCH = toInstant(0);

export function getWorkOrderDelta(
  context: ServerContext,
  { userId }: PhoneCaller,
  since = EPOCH,
): WorkOrderDelta {
  // A first sync omits orders that are too old to take an expense. A delta omits nothing.
  const endsAfter =
    since === EPOCH ? toInstant(context.getTime() - (MAX_EXPENSE_AGE_DAYS + 1) * DAY_MS) : '';
  const items = listChangedWorkOrders(context.database, { userId, since, endsAfter });
  const removals = listWorkOrderRemovals(context.database, userId, since);
  const changeTimes = [
    ...items.map(({ updatedAt }) => updatedAt),
    ...removals.map(({ removedAt }) => removedAt),
  ];
  return {
    items,
    removedIds: removals.map(({ id }) => id),
    nextSince: getCoveringRange(since, changeTimes).to,
  };
}

/** A report on an order that was cancelled or reassigned meanwhile is accepted and changes nothing. */
export function reportProgress(
  context: ServerContext,
  caller: PhoneCaller,
  id: string,
  progress: WorkOrderProgress,
): Promise<{ id: string; status: WorkOrderStatus }> {
  const { database } = context;
  return database.commit(() => {
    const order = findWorkOrderBy(database, caller.companyId, 'id', id);
    if (!order || !wasEverAssigned(database, caller.userId, id)) throw new ApiError('NotFound');
    const status = applyProgress(order.status, progress.status);
    if (order.assigneeId !== caller.userId || status === order.status) return order;
    const timestamp =
      status === 'Completed' ? { completedAt: progress.at } : { startedAt: progress.at };
    return publishWorkOrder(context, order, { ...order, ...timestamp, status });
  });
}
