import { toInstant } from '@crewstamp/core';
import {
  getLatestUpdatedAt,
  saveWorkOrder,
  saveWorkOrderRemoval,
  type StoredWorkOrder,
} from '../../data/workOrders';
import type { ServerContext } from '../context';

/**
 * Stores an order under a new `updatedAt`, and records its removal from a previous assignee. Every
 * change to an order must pass through here to reach the phones. Must be called inside a commit.
 */
export function publishWorkOrder(
  context: ServerContext,
  before: StoredWorkOrder | undefined,
  order: Omit<StoredWorkOrder, 'updatedAt'>,
): StoredWorkOrder {
  const { database } = context;
  const latestUpdatedAt = getLatestUpdatedAt(database, order.companyId);
  const updatedAt = toInstant(
    Math.max(context.getTime(), latestUpdatedAt ? Date.parse(latestUpdatedAt) + 1 : 0),
  );
  const after = { ...order, updatedAt };
  saveWorkOrder(database, after);
  if (before && before.assigneeId !== after.assigneeId) {
    saveWorkOrderRemoval(database, {
      userId: before.assigneeId,
      workOrderId: order.id,
      removedAt: updatedAt,
    });
  }
  return after;
}
