import { DAY_MS, MAX_EXPENSE_AGE_DAYS, toInstant } from '@crewstamp/core';
import { touchWorkOrders } from '../../data/workOrders/bulkWrites';
import { listCrewMembers, listCrewOrderIds } from '../../data/workOrders/crews';
import type { Database } from '../../data/database';
import {
  getLatestUpdatedAt,
  listSiteOrderIds,
  saveWorkOrder,
  saveWorkOrderRemoval,
  type StoredWorkOrder,
} from '../../data/workOrders/workOrders';
import { getNow, type ServerContext } from '../context';

/** Returns an `updatedAt` above every one that the company's orders have. */
export function getNextUpdatedAt(context: ServerContext, companyId: string): string {
  const latestUpdatedAt = getLatestUpdatedAt(context.database, companyId);
  return toInstant(
    Math.max(context.getTime(), latestUpdatedAt ? Date.parse(latestUpdatedAt) + 1 : 0),
  );
}

/** Puts unchanged orders into the next delta, because each is sent with its crew and its client. */
export function republishOrders(
  context: ServerContext,
  companyId: string,
  orderIds: readonly string[],
): void {
  if (orderIds.length > 0)
    touchWorkOrders(context.database, orderIds, getNextUpdatedAt(context, companyId));
}

/** Sends the new names of people to the phones of their current and future crews. */
export function republishCrewOrders(
  context: ServerContext,
  companyId: string,
  userIds: readonly string[],
): void {
  republishOrders(context, companyId, listCrewOrderIds(context.database, userIds, getNow(context)));
}

/** An order that ended before this instant is too old to take an expense. */
export function getExpenseCutoff(context: ServerContext): string {
  return toInstant(context.getTime() - (MAX_EXPENSE_AGE_DAYS + 1) * DAY_MS);
}

/** An order carries its site's `clientId` for expenses, so phones need it again when that changes. */
export function republishSiteOrders(
  context: ServerContext,
  companyId: string,
  siteIds: readonly string[],
): void {
  const orderIds = listSiteOrderIds(context.database, siteIds, getExpenseCutoff(context));
  republishOrders(context, companyId, orderIds);
}

type CrewOrder = Pick<StoredWorkOrder, 'id' | 'jobId' | 'assigneeId' | 'status'>;

function getMemberId(order: CrewOrder | undefined): string | undefined {
  return order?.status === 'Cancelled' ? undefined : order?.assigneeId;
}

/** Lists the other orders of the job, if the change adds, removes or replaces a crew member. */
export function listAffectedCrewOrderIds(
  database: Database,
  before: CrewOrder | undefined,
  after: CrewOrder,
): string[] {
  if (getMemberId(before) === getMemberId(after)) return [];
  return listCrewMembers(database, after.jobId)
    .map(({ workOrderId }) => workOrderId)
    .filter((id) => id !== after.id);
}

/**
 * Stores an order under a new `updatedAt`, and records its removal from a previous assignee. Every
 * change to an order must pass through here to reach the phones. Must be called inside a commit.
 * An order without a `jobId` is a job of its own.
 */
export function publishWorkOrder(
  context: ServerContext,
  before: StoredWorkOrder | undefined,
  order: Omit<StoredWorkOrder, 'updatedAt' | 'jobId'> & { jobId?: string },
): StoredWorkOrder {
  const { database } = context;
  const updatedAt = getNextUpdatedAt(context, order.companyId);
  const after = { ...order, jobId: order.jobId ?? order.id, updatedAt };
  saveWorkOrder(database, after);
  if (before && before.assigneeId !== after.assigneeId) {
    saveWorkOrderRemoval(database, {
      userId: before.assigneeId,
      workOrderId: order.id,
      removedAt: updatedAt,
    });
  }
  republishOrders(context, after.companyId, listAffectedCrewOrderIds(database, before, after));
  return after;
}
