import { isWorkOrderOpen } from '@crewstamp/core';
import {
  DAYS_PER_WEEK,
  listMemberIds,
  MAX_ORDERS_PER_SERIES,
  shiftTimeWindow,
  type Job,
  type JobChange,
  type NewJob,
  type WorkOrderChange,
} from '@crewstamp/core/office';
import { listJobOrders, type JobOrder } from '../../data/workOrders/officeWorkOrders';
import { insertSeriesJob } from '../../data/workOrders/schedule';
import type { OfficeCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { ApiError, createFieldError, requireRecord } from '../errors';
import { createId } from '../identifiers';
import { assertAssignable } from './buildWorkOrder';
import { assertLeadOnCrew, writeJobLead } from './crews';
import { writeWorkOrder, writeWorkOrderChange } from './officeOrders';

interface CrewChange {
  addedIds: string[];
  removedIds: string[];
}

export function getJob(context: ServerContext, { companyId }: OfficeCaller, id: string): Job {
  const orders = listJobOrders(context.database, companyId, id, { includeFollowing: true });
  const firstOrder = requireRecord(orders[0]);
  const lastOrder = orders.filter(isWorkOrderOpen).at(-1) ?? firstOrder;
  return {
    id,
    orders: orders.filter(({ jobId }) => jobId === id),
    followingWeekCount: lastOrder.weekIndex - firstOrder.weekIndex,
  };
}

/** Creates an order for each assignee in each week, all or none. Returns the first week's job. */
export function createJob(
  context: ServerContext,
  caller: OfficeCaller,
  { assigneeIds, leadId, weekCount, ...fields }: NewJob,
): Promise<Job> {
  const { database } = context;
  const limit = Math.floor(MAX_ORDERS_PER_SERIES / assigneeIds.length);
  if (weekCount > limit) throw createFieldError('weekCount', 'TooLarge', limit);
  assertLeadOnCrew(leadId, assigneeIds);

  return database.commit(() => {
    const { timeZone } = getCompany(context, caller);
    for (const id of assigneeIds) assertAssignable(database, caller.companyId, id, 'assigneeIds');
    const seriesId = createId();
    const firstJobId = createId();
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
      const jobId = weekIndex === 0 ? firstJobId : createId();
      const window = shiftTimeWindow(fields, weekIndex * DAYS_PER_WEEK, timeZone);
      if (weekCount > 1) insertSeriesJob(database, { jobId, seriesId, weekIndex });
      for (const assigneeId of assigneeIds) {
        writeWorkOrder(context, caller, undefined, { ...fields, ...window, assigneeId, jobId });
      }
      if (leadId) writeJobLead(context, caller, { jobId, title: fields.title }, leadId);
    }
    return getJob(context, caller, firstJobId);
  });
}

/** A new member takes over a removed member's order. Remaining removed members' orders are cancelled. */
function writeWeekChange(
  context: ServerContext,
  caller: OfficeCaller,
  { orders, template }: { orders: JobOrder[]; template: JobOrder },
  { addedIds, removedIds, ...change }: WorkOrderChange & CrewChange,
): void {
  const memberIds = listMemberIds(orders);
  const newMemberIds = addedIds.filter((id) => !memberIds.includes(id));

  for (const order of orders.filter(isWorkOrderOpen)) {
    const assigneeId = removedIds.includes(order.assigneeId)
      ? newMemberIds.shift()
      : order.assigneeId;
    writeWorkOrderChange(
      context,
      caller,
      order,
      assigneeId ? { ...change, assigneeId } : { status: 'Cancelled' },
    );
  }

  const fields = {
    jobId: template.jobId,
    siteId: template.siteId,
    title: template.title,
    description: template.description,
    checklist: template.checklist,
    contactNotes: template.contactNotes,
    contactPhone: template.contactPhone,
    startAt: template.startAt,
    endAt: template.endAt,
    hourlyRateMinor: template.hourlyRateMinor,
    ...change,
  };
  for (const assigneeId of newMemberIds) {
    writeWorkOrder(context, caller, undefined, { ...fields, assigneeId });
  }
}

/**
 * Changes the open orders of a job, all or none. Later weeks get the same local times and the same
 * additions to and removals from the crew, so a substitute in one week stays.
 */
export function updateJob(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { includeFollowing, assigneeIds, leadId, startAt, endAt, ...fields }: JobChange,
): Promise<Job> {
  const { database } = context;
  return database.commit(() => {
    const seriesOrders = listJobOrders(database, caller.companyId, id, { includeFollowing });
    if (seriesOrders.length === 0) throw new ApiError('NotFound');
    const weeks = [...new Set(seriesOrders.map(({ jobId }) => jobId))].flatMap((jobId) => {
      const orders = seriesOrders.filter((order) => order.jobId === jobId);
      const template = orders.find(isWorkOrderOpen);
      return template ? [{ orders, template }] : [];
    });
    const [firstWeek] = weeks;
    if (firstWeek?.template.jobId !== id) {
      throw new ApiError('Conflict', { message: 'The job has no open order.' });
    }

    const memberIds = listMemberIds(firstWeek.orders);
    const crewIds = assigneeIds ?? memberIds;
    assertLeadOnCrew(leadId, crewIds);
    const addedIds = crewIds.filter((crewId) => !memberIds.includes(crewId));
    const removedIds = memberIds.filter((memberId) => !crewIds.includes(memberId));
    const limit = Math.floor(MAX_ORDERS_PER_SERIES / weeks.length);
    if (addedIds.length > 0 && crewIds.length > limit)
      throw createFieldError('assigneeIds', 'TooMany', limit);
    for (const addedId of addedIds)
      assertAssignable(database, caller.companyId, addedId, 'assigneeIds');

    const { timeZone } = getCompany(context, caller);
    const firstWindow = {
      startAt: startAt ?? firstWeek.template.startAt,
      endAt: endAt ?? firstWeek.template.endAt,
    };
    for (const week of weeks) {
      const dayCount = (week.template.weekIndex - firstWeek.template.weekIndex) * DAYS_PER_WEEK;
      const window = startAt || endAt ? shiftTimeWindow(firstWindow, dayCount, timeZone) : {};
      writeWeekChange(context, caller, week, { ...fields, ...window, addedIds, removedIds });
      if (leadId !== undefined) writeJobLead(context, caller, week.template, leadId);
    }
    return getJob(context, caller, id);
  });
}
