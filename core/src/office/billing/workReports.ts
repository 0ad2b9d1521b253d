import * as z from 'zod/mini';
import { hasOrderedDates, periodShape, spreadsheetFormatSchema } from '../fields';
import { progressQuerySchema } from '../progress';
import { currencyTotalsSchema } from './rates';

export const REPORT_KINDS = ['costs', 'plan'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_GROUPINGS = ['client', 'site', 'person'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

const reportScopeSchema = z.extend(progressQuerySchema, {
  ...periodShape,
  groupBy: z._default(z.enum(REPORT_GROUPINGS), 'client'),
});

export const workReportQuerySchema = reportScopeSchema.check(hasOrderedDates);
export type WorkReportQuery = z.infer<typeof workReportQuerySchema>;

export const workReportFileQuerySchema = z
  .extend(reportScopeSchema, {
    kind: z._default(z.enum(REPORT_KINDS), 'costs'),
    format: spreadsheetFormatSchema,
  })
  .check(hasOrderedDates);
export type WorkReportFileQuery = z.infer<typeof workReportFileQuerySchema>;

const workFiguresSchema = z.object({
  /** The duration of the work orders that are not cancelled. */
  plannedMinutes: z.number(),
  /** All finished entries, approved or not. */
  workedMinutes: z.number(),
  approvedMinutes: z.number(),
  /** The part of `approvedMinutes` that has no rate, and so is not in `billableValue`. */
  unratedMinutes: z.number(),
  billableValue: currencyTotalsSchema,
  /** Approved expenses of both kinds. */
  expenses: currencyTotalsSchema,
});
export type WorkFigures = z.infer<typeof workFiguresSchema>;

/** `id` and `name` are null in the row of the time without a site. */
const workReportRowSchema = z.extend(workFiguresSchema, {
  id: z.nullable(z.string()),
  name: z.nullable(z.string()),
});
export type WorkReportRow = z.infer<typeof workReportRowSchema>;

/** `items` is ordered by `workedMinutes`, descending. */
export const workReportSchema = z.object({
  items: z.array(workReportRowSchema),
  total: workFiguresSchema,
});
export type WorkReport = z.infer<typeof workReportSchema>;
