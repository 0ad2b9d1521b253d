import * as z from 'zod/mini';
import { ROLES } from '../../access/schemas';
import { ENTRY_STATUSES } from '../../time/entries/schemas';
import { dateSchema, idSchema } from '../../validation/fields';
import { hasOrderedDates, periodShape } from '../fields';
import { listQuerySchema, MAX_PAGE_SIZE } from '../lists';
import { GAP_TYPES } from './gaps';
import { payMinutesSchema } from './minutes';
import { countPeriodDays, type PayPeriod } from './periods';
import { payWarningSchema } from './warnings';

const MAX_PAY_PERIOD_DAYS = 31;

/** The statuses that need a decision, most urgent first. */
export const UNAPPROVED_STATUSES = ['NeedsReview', 'Open', 'Closed'] as const;

export const hasPayPeriodLength = z.refine<PayPeriod>(
  (period) => countPeriodDays(period) <= MAX_PAY_PERIOD_DAYS,
  { path: ['to'], error: 'PayPeriodTooLong' },
);

const peopleInPeriodSchema = z.extend(listQuerySchema, {
  ...periodShape,
  userId: z.optional(idSchema),
  role: z.optional(z.enum(ROLES)),
  /** Lists only the people who have an entry of this status in the period. */
  status: z.optional(z.enum(UNAPPROVED_STATUSES)),
});

export const timesheetsQuerySchema = peopleInPeriodSchema.check(
  hasOrderedDates,
  hasPayPeriodLength,
);
export type TimesheetsQuery = z.infer<typeof timesheetsQuerySchema>;

export const hoursReportQuerySchema = z
  .extend(peopleInPeriodSchema, { limit: z._default(listQuerySchema.shape.limit, MAX_PAGE_SIZE) })
  .check(hasOrderedDates);

export const personHoursSchema = z.extend(payMinutesSchema, {
  userId: z.string(),
  displayName: z.string(),
  payrollNumber: z.nullable(z.string()),
  /** Null for an employee. A subcontractor without a firm has their own name here. */
  firm: z.nullable(z.string()),
});
export type PersonHours = z.infer<typeof personHoursSchema>;

const timesheetEntrySchema = z.object({
  id: z.string(),
  inPunchId: z.nullable(z.string()),
  startAt: z.string(),
  endAt: z.nullable(z.string()),
  minutes: z.number(),
  siteName: z.nullable(z.string()),
  status: z.enum(ENTRY_STATUSES),
  gapBefore: z.nullable(
    z.object({
      type: z.enum(GAP_TYPES),
      startAt: z.string(),
      endAt: z.string(),
      minutes: z.number(),
    }),
  ),
});
export type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;

const timesheetDaySchema = z.extend(payMinutesSchema, {
  date: z.string(),
  /** The most urgent status among the day's entries. */
  status: z.enum(ENTRY_STATUSES),
  warnings: z.array(payWarningSchema),
  entries: z.array(timesheetEntrySchema),
});
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

export const timesheetSchema = z.extend(personHoursSchema, {
  timeZone: z.string(),
  /** Only the days that have entries. */
  days: z.array(timesheetDaySchema),
});
export type Timesheet = z.infer<typeof timesheetSchema>;

export const cleanApprovalSchema = z.object({
  /** When omitted, every earlier day is included. */
  from: z.optional(dateSchema),
  to: dateSchema,
  userId: z.optional(idSchema),
});
export type CleanApproval = z.infer<typeof cleanApprovalSchema>;

export const cleanApprovalReplySchema = z.object({ approvedCount: z.number() });
export type CleanApprovalReply = z.infer<typeof cleanApprovalReplySchema>;

export const travelMarkSchema = z.object({ isTravel: z.boolean() });
