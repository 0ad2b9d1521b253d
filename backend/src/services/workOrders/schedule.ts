import {
  addCalendarDays,
  getElapsedMs,
  isScheduledWithin,
  isWorkOrderOpen,
  MINUTE_MS,
  type TimeRange,
  type WorkOrder,
} from '@crewstamp/core';
import {
  DAYS_PER_WEEK,
  getRangeOfDates,
  shiftTimeWindow,
  type Assignee,
  type DoubleBookings,
  type DoubleBookingsQuery,
  type ListQuery,
  type Page,
  type ScheduleQuery,
  type ScheduleRow,
} from '@crewstamp/core/office';
import { listJobOrders } from '../../data/workOrders/officeWorkOrders';
import { listPlannedOrders, selectAssigneesPage } from '../../data/workOrders/schedule';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';

function isDoubleBooked(order: WorkOrder, assigneeOrders: WorkOrder[]): boolean {
  const range = { from: order.startAt, to: order.endAt };
  return (
    isWorkOrderOpen(order) &&
    assigneeOrders.some(
      (other) => other !== order && isWorkOrderOpen(other) && isScheduledWithin(other, range),
    )
  );
}

function sumPlannedMinutes(orders: WorkOrder[], { from, to }: TimeRange): number {
  const durationsMs = orders.map(({ startAt, endAt }) =>
    getElapsedMs(startAt > from ? startAt : from, endAt < to ? endAt : to),
  );
  return Math.round(durationsMs.reduce((sum, durationMs) => sum + durationMs, 0) / MINUTE_MS);
}

export function getSchedule(
  context: ServerContext,
  caller: OfficeCaller,
  query: ScheduleQuery,
): Page<ScheduleRow> {
  const lastDate = addCalendarDays(query.from, DAYS_PER_WEEK - 1);
  const week = getRangeOfDates(query.from, lastDate, getCompany(context, caller).timeZone);
  const page = selectAssigneesPage(context.database, caller.companyId, query, week);
  const assigneeIds = page.items.map(({ id }) => id);
  const pageOrders = listPlannedOrders(context.database, caller.companyId, assigneeIds, week);

  const items = page.items.map((assignee) => {
    const orders = pageOrders.filter(({ assigneeId }) => assigneeId === assignee.id);
    return {
      ...assignee,
      orders: orders.map((order) => ({ ...order, isDoubleBooked: isDoubleBooked(order, orders) })),
      plannedMinutes: sumPlannedMinutes(orders, week),
    };
  });
  return { ...page, items };
}

export function listAssignees(
  context: ServerContext,
  caller: OfficeCaller,
  query: ListQuery,
): Page<Assignee> {
  return selectAssigneesPage(context.database, caller.companyId, query);
}

/** Lists the open orders that a planned job would overlap. */
export function listDoubleBookings(
  context: ServerContext,
  caller: OfficeCaller,
  { assigneeIds, weekCount, jobId, ...window }: DoubleBookingsQuery,
): DoubleBookings {
  const { database } = context;
  const { id: companyId, timeZone } = getCompany(context, caller);
  const ownOrders = jobId
    ? listJobOrders(database, companyId, jobId, { includeFollowing: weekCount > 1 })
    : [];
  const ownIds = new Set(ownOrders.map(({ id }) => id));

  const orders = Array.from({ length: weekCount }, (_, weekIndex) =>
    shiftTimeWindow(window, weekIndex * DAYS_PER_WEEK, timeZone),
  )
    .flatMap(({ startAt, endAt }) =>
      listPlannedOrders(database, companyId, assigneeIds, { from: startAt, to: endAt }),
    )
    .filter((order) => isWorkOrderOpen(order) && !ownIds.has(order.id));
  // An order that lasts several weeks overlaps more than one occurrence.
  return { items: [...new Map(orders.map((order) => [order.id, order])).values()] };
}
