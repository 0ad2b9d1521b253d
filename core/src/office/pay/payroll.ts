import * as z from 'zod/mini';
import { idParamsSchema } from '../../validation/fields';
import { hasOrderedDates, periodShape } from '../fields';
import { progressQuerySchema } from '../progress';
import { currencyTotalsSchema } from '../billing/rates';
import { PAYROLL_FILE_TYPES, PAYROLL_FORMATS } from './formats';
import { payMinutesSchema } from './minutes';
import { hasPayPeriodLength, personHoursSchema } from './timesheets';

const formatSchema = z.enum(PAYROLL_FORMATS);

export const newPayrollBatchSchema = z
  .object({ ...periodShape, format: z._default(formatSchema, 'Csv') })
  .check(hasOrderedDates, hasPayPeriodLength);
export type NewPayrollBatch = z.infer<typeof newPayrollBatchSchema>;

export const payrollPreviewParamsSchema = z.object({ format: formatSchema });
export const payrollPreviewQuerySchema = z
  .extend(progressQuerySchema, periodShape)
  .check(hasOrderedDates, hasPayPeriodLength);
export const payrollFileParamsSchema = z.extend(idParamsSchema, {
  type: z.enum(PAYROLL_FILE_TYPES),
});

/** What one batch adds to the pay for one time entry or expense. Any figure can be negative. */
const payrollLineSchema = z.extend(personHoursSchema, {
  type: z.enum(['Time', 'Expense']),
  /** The id of the time entry or expense. */
  sourceId: z.string(),
  date: z.string(),
  /** The entry's wall-clock times in the person's zone, as `YYYY-MM-DDTHH:mm`. */
  localStart: z.nullable(z.string()),
  localEnd: z.nullable(z.string()),
  clientName: z.nullable(z.string()),
  /** The entry's site, or the expense's supplier. */
  description: z.nullable(z.string()),
  amountMinor: z.number(),
  currency: z.nullable(z.string()),
});
export type PayrollLine = z.infer<typeof payrollLineSchema>;

/** A line that the batch's format cannot carry. */
const manualLineSchema = z.extend(payrollLineSchema, {
  reason: z.enum(['OtherCurrency', 'Reimbursement', 'Negative']),
});
export type ManualLine = z.infer<typeof manualLineSchema>;

const payrollTotalsSchema = z.extend(payMinutesSchema, {
  personCount: z.number(),
  reimbursements: currencyTotalsSchema,
});
export type PayrollTotals = z.infer<typeof payrollTotalsSchema>;

/** Holds no personal data, so a batch keeps it when a person's data is erased. */
export const payrollSummarySchema = z.object({
  /** Of the employees, including the lines to enter by hand. */
  totals: payrollTotalsSchema,
  /** The number of lines that are dated before the period. */
  adjustmentCount: z.number(),
  manualLineCount: z.number(),
  firmCount: z.number(),
});
export type PayrollSummary = z.infer<typeof payrollSummarySchema>;

export const payrollBatchSchema = z.extend(payrollSummarySchema, {
  id: z.string(),
  number: z.number(),
  from: z.string(),
  to: z.string(),
  format: formatSchema,
  createdAt: z.string(),
  files: z.array(z.object({ type: z.enum(PAYROLL_FILE_TYPES), name: z.string() })),
});
export type PayrollBatch = z.infer<typeof payrollBatchSchema>;

export const UNRESOLVED_TYPES = [
  'OpenEntries',
  'EntriesToReview',
  'CorrectionRequests',
  'RejectedPunches',
  'UnapprovedEntries',
  'UndecidedExpenses',
  'UnsyncedPhones',
] as const;
export type UnresolvedType = (typeof UNRESOLVED_TYPES)[number];

const unresolvedGroupSchema = z.object({
  type: z.enum(UNRESOLVED_TYPES),
  count: z.number(),
  /** The names of the people concerned. */
  names: z.array(z.string()),
});
export type UnresolvedGroup = z.infer<typeof unresolvedGroupSchema>;

export const MAX_PREVIEW_LINES = 200;

export const payrollPreviewSchema = z.extend(payrollSummarySchema, {
  /** What the batch would leave out. It does not prevent closing. */
  unresolved: z.array(unresolvedGroupSchema),
  /** People without a payroll number that the format accepts. Any of them prevents closing. */
  peopleWithoutPayrollNumber: z.array(z.object({ userId: z.string(), displayName: z.string() })),
  /** At most `MAX_PREVIEW_LINES`, as is `manualLines`. */
  adjustments: z.array(payrollLineSchema),
  manualLines: z.array(manualLineSchema),
  firms: z.array(z.extend(payrollTotalsSchema, { firm: z.string() })),
});
export type PayrollPreview = z.infer<typeof payrollPreviewSchema>;
