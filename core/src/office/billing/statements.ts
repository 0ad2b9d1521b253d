import * as z from 'zod/mini';
import { EXPENSE_CATEGORIES } from '../../expenses/schemas';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
} from '../../validation/fields';
import { DATE_ORDERS } from '../fields';
import { listQuerySchema } from '../lists';
import { currencyTotalsSchema } from './rates';

/** Bounds the transaction that stores a statement, and the length of its PDF. */
export const MAX_STATEMENT_ENTRIES = 10_000;

export const billingSettingsSchema = z.object({
  accountCode: createRequiredTextSchema(10),
  taxType: createRequiredTextSchema(50),
  dueDays: z.int().check(z.gte(0), z.lte(365)),
  dateOrder: z.enum(DATE_ORDERS),
  /** Printed below the total, for bank details or an address. */
  paymentNote: noteSchema,
});
export type BillingSettings = z.infer<typeof billingSettingsSchema>;

export const billingSettingsChangeSchema = z.partial(billingSettingsSchema);
export type BillingSettingsChange = z.infer<typeof billingSettingsChangeSchema>;

/** The time at one site, under one order title. */
const siteTimeSchema = z.object({
  siteName: z.string(),
  /** Null for time without a work order. */
  orderTitle: z.nullable(z.string()),
  minutes: z.number(),
});

const statementLineSchema = z.extend(siteTimeSchema, {
  hourlyRateMinor: z.number(),
  amountMinor: z.number(),
  currency: z.string(),
  /** Set on a plus or minus line: the number of the statement that first billed the time. */
  correctedNumber: z.nullable(z.number()),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

const statementExpenseSchema = z.object({
  id: z.string(),
  date: z.string(),
  supplier: z.string(),
  category: z.enum(EXPENSE_CATEGORIES),
  amountMinor: z.number(),
  currency: z.string(),
});
export type StatementExpense = z.infer<typeof statementExpenseSchema>;

const statementChargesSchema = z.object({
  lines: z.array(statementLineSchema),
  expenses: z.array(statementExpenseSchema),
  totals: currencyTotalsSchema,
});
export type StatementCharges = z.infer<typeof statementChargesSchema>;

export const statementSummarySchema = z.object({
  id: z.string(),
  /** Counts from 1 within the company, without gaps. */
  number: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  createdAt: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  /** The dates of the earliest and the latest entry or expense. */
  firstDate: z.string(),
  lastDate: z.string(),
  minutes: z.number(),
  totals: currencyTotalsSchema,
});
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const statementSchema = z.extend(statementSummarySchema, statementChargesSchema.shape);
export type Statement = z.infer<typeof statementSchema>;

export const statementsQuerySchema = z.extend(listQuerySchema, { clientId: z.optional(idSchema) });
export type StatementsQuery = z.infer<typeof statementsQuerySchema>;

export const statementPdfQuerySchema = z.object({
  /** Appends the current report of each billed job that has been signed off. */
  jobReports: z._default(z.stringbool(), false),
});

export const statementScopeSchema = z.object({
  clientId: idSchema,
  /** The last date to bill. Defaults to today. */
  to: z.optional(dateSchema),
});
export type StatementScope = z.infer<typeof statementScopeSchema>;

export const newStatementSchema = z.extend(statementScopeSchema, {
  /** From the preview. The statement is refused if its charges have changed since. */
  previewHash: z.optional(createRequiredTextSchema(64)),
});
export type NewStatement = z.infer<typeof newStatementSchema>;

export const statementPreviewSchema = z.extend(statementChargesSchema, {
  clientName: z.string(),
  previewHash: z.string(),
  /** Approved time without a rate. It prevents the statement. */
  unratedTime: z.array(siteTimeSchema),
  /** These and the undecided expenses wait for a later statement. */
  unapprovedTime: z.array(
    z.object({ userId: z.string(), userName: z.string(), entryCount: z.number() }),
  ),
  undecidedExpenseCount: z.number(),
});
export type StatementPreview = z.infer<typeof statementPreviewSchema>;

const unbilledClientSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Includes the time without a rate, which `totals` does not. */
  minutes: z.number(),
  hasUnratedTime: z.boolean(),
  expenseCount: z.number(),
  totals: currencyTotalsSchema,
});
export type UnbilledClient = z.infer<typeof unbilledClientSchema>;

export const unbilledClientsSchema = z.object({ items: z.array(unbilledClientSchema) });

export function formatStatementNumber(number: number): string {
  return `ST-${String(number).padStart(4, '0')}`;
}
