import * as z from 'zod/mini';
import { expenseSchema, SUBMITTED_EXPENSE_STATUSES } from '../expenses/schemas';
import { dateSchema, idSchema, reasonSchema } from '../validation/fields';
import { listQuerySchema, MAX_PAGE_SIZE } from './lists';

export const officeExpenseSchema = z.extend(expenseSchema, {
  userName: z.string(),
  clientName: z.string(),
  workOrderTitle: z.nullable(z.string()),
  receivedAt: z.string(),
  decidedAt: z.nullable(z.string()),
  /** It came from a revoked device, or from a user who was signed out or deactivated. */
  handedOver: z.boolean(),
  /** Another expense of the company with the same photo, or the same supplier, date and amount. */
  possibleDuplicate: z.nullable(
    z.object({ id: z.string(), reason: z.enum(['SamePhoto', 'SameDetails']) }),
  ),
});
export type OfficeExpense = z.infer<typeof officeExpenseSchema>;

/** `from` and `to` are inclusive bounds of the receipt's date. */
export const expensesQuerySchema = z.extend(listQuerySchema, {
  status: z.optional(z.enum(SUBMITTED_EXPENSE_STATUSES)),
  userId: z.optional(idSchema),
  clientId: z.optional(idSchema),
  from: z.optional(dateSchema),
  to: z.optional(dateSchema),
});
export type ExpensesQuery = z.infer<typeof expensesQuerySchema>;

const decisionShape = { status: z.enum(['Approved', 'Rejected']), reason: z.nullish(reasonSchema) };
const hasReasonIfRejected = z.refine<{ status: string; reason?: string | null }>(
  ({ status, reason }) => status !== 'Rejected' || Boolean(reason),
  { error: 'Required', path: ['reason'] },
);

/** The revision that the caller has seen. When given, a decision on any other is refused. */
const seenRevisionSchema = z.optional(z.int());

export const expenseDecisionSchema = z
  .object({ ...decisionShape, revision: seenRevisionSchema })
  .check(hasReasonIfRejected);
export type ExpenseDecision = z.infer<typeof expenseDecisionSchema>;

export const batchExpenseDecisionSchema = z
  .object({
    ...decisionShape,
    expenses: z
      .array(z.object({ id: idSchema, revision: seenRevisionSchema }))
      .check(z.minLength(1), z.maxLength(MAX_PAGE_SIZE)),
  })
  .check(hasReasonIfRejected);
export type BatchExpenseDecision = z.infer<typeof batchExpenseDecisionSchema>;
