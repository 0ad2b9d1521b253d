import * as z from 'zod/mini';
import { addToInstant, getElapsedMs } from '../../durations';
import { dateSchema, idSchema, instantSchema } from '../../validation/fields';
import { createCommaSeparatedSchema } from '../fields';
import { listQuerySchema } from '../lists';
import { personSchema } from '../company/people';
import { addLocalDays } from '../timeZones';
import { newWorkOrderSchema, officeWorkOrderSchema, type OfficeWorkOrder } from './workOrders';

export const DAYS_PER_WEEK = 7;
const MAX_CREW_SIZE = 50;
export const MAX_WEEK_COUNT = 52;
/** Bounds crew size times week count, because all orders are written in one transaction. */
export const MAX_ORDERS_PER_SERIES = 1000;

export interface TimeWindow {
  startAt: string;
  endAt: string;
}

/** Moves `window` by whole days and keeps its wall-clock times in `timeZone`. */
export function shiftTimeWindow(
  window: TimeWindow,
  dayCount: number,
  timeZone: string,
): TimeWindow {
  const startAt = addLocalDays(window.startAt, dayCount, timeZone);
  const endAt = addLocalDays(window.endAt, dayCount, timeZone);
  if (endAt > startAt) return { startAt, endAt };
  // The start fell into the hour that a clock change skips, and moved past the end.
  return { startAt, endAt: addToInstant(startAt, getElapsedMs(window.startAt, window.endAt)) };
}

const crewSchema = z.array(idSchema).check(
  z.overwrite((ids) => [...new Set(ids)]),
  z.minLength(1),
  z.maxLength(MAX_CREW_SIZE),
);
const weekCountSchema = z.int().check(z.gte(1), z.lte(MAX_WEEK_COUNT));
const jobFieldsSchema = z.extend(
  z.omit(newWorkOrderSchema, { assigneeId: true, status: true, externalRef: true }),
  {
    assigneeIds: crewSchema,
    /** Must be on the crew. Null leaves the job without a lead. */
    leadId: z.nullish(idSchema),
  },
);

export const newJobSchema = z.extend(jobFieldsSchema, {
  /** The number of weekly occurrences, the first one included. */
  weekCount: z._default(weekCountSchema, 1),
});
export type NewJob = z.infer<typeof newJobSchema>;

/** Applies to the job's open orders. `assigneeIds` is the complete new crew. */
export const jobChangeSchema = z.extend(z.partial(jobFieldsSchema), {
  status: z.optional(z.literal('Cancelled')),
  /** Also changes the later weeks of the job's series. */
  includeFollowing: z.optional(z.boolean()),
});
export type JobChange = z.infer<typeof jobChangeSchema>;

export const jobSchema = z.object({
  id: z.string(),
  orders: z.array(officeWorkOrderSchema),
  /** The number of weeks from this job to the last one of its series that has an open order. */
  followingWeekCount: z.number(),
});
export type Job = z.infer<typeof jobSchema>;

/** Returns the crew of the job that `orders` belong to. */
export function listMemberIds(orders: OfficeWorkOrder[]): string[] {
  return orders.filter(({ status }) => status !== 'Cancelled').map(({ assigneeId }) => assigneeId);
}

export const assigneeSchema = z.pick(personSchema, {
  id: true,
  displayName: true,
  email: true,
  firm: true,
  active: true,
});
export type Assignee = z.infer<typeof assigneeSchema>;

export const scheduleQuerySchema = z.extend(listQuerySchema, {
  /** The first of seven dates in the company's time zone. */
  from: dateSchema,
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

const scheduledOrderSchema = z.extend(officeWorkOrderSchema, {
  crewSize: z.number(),
  isDoubleBooked: z.boolean(),
});
export type ScheduledOrder = z.infer<typeof scheduledOrderSchema>;

export const scheduleRowSchema = z.extend(assigneeSchema, {
  /** The week's orders by start, without the cancelled ones. */
  orders: z.array(scheduledOrderSchema),
  /** Counts only the part of each order that lies within the week. */
  plannedMinutes: z.number(),
});
export type ScheduleRow = z.infer<typeof scheduleRowSchema>;

export const doubleBookingsQuerySchema = z.object({
  assigneeIds: createCommaSeparatedSchema(crewSchema),
  startAt: instantSchema,
  endAt: instantSchema,
  weekCount: z._default(z.pipe(z.coerce.number(), weekCountSchema), 1),
  /** The job that is being changed. With a `weekCount` above 1, its later weeks are ignored too. */
  jobId: z.optional(idSchema),
});
export type DoubleBookingsQuery = z.infer<typeof doubleBookingsQuerySchema>;

export const doubleBookingsSchema = z.object({ items: z.array(officeWorkOrderSchema) });
export type DoubleBookings = z.infer<typeof doubleBookingsSchema>;
