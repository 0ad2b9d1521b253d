import type {
  BatchExpenseDecision,
  DecisionResults,
  ExpenseDecision,
  ExpensesQuery,
  OfficeExpense,
  Page,
} from '@crewstamp/core/office';
import {
  findOfficeExpense,
  saveExpenseDecision,
  selectExpensesPage,
} from '../../data/expenses/officeExpenses';
import { recordAuditEvent } from '../audit';
import { decideEachItem } from '../batchDecisions';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';

export function getExpense(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): OfficeExpense {
  return requireRecord(findOfficeExpense(context.database, caller.companyId, id));
}

export function listExpenses(
  context: ServerContext,
  caller: OfficeCaller,
  query: ExpensesQuery,
): Page<OfficeExpense> {
  return selectExpensesPage(context.database, caller.companyId, query);
}

/** An approval can be withdrawn until the export. A rejected expense is the worker's to change. */
function assertDecidable(expense: OfficeExpense, status: ExpenseDecision['status']): void {
  if (expense.status === 'Rejected' || expense.status === 'Exported') {
    throw new ApiError('InvalidTransition', {
      message: `status cannot change from ${expense.status} to ${status}.`,
    });
  }
  if (status === 'Approved' && expense.missingPhotoIds.length > 0)
    throw new ApiError('PhotosMissing');
}

/** Approves or rejects an expense. Repeating a decision changes nothing. */
export function decideExpense(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { status, reason, revision }: ExpenseDecision,
): Promise<OfficeExpense> {
  return context.database.commit(() => {
    const before = getExpense(context, caller, id);
    if (revision !== undefined && revision !== before.revision) {
      throw new ApiError('InvalidTransition', {
        message: `revision is ${revision}, but the expense is at revision ${before.revision}.`,
      });
    }
    if (before.status === status) return before;
    assertDecidable(before, status);

    const rejectReason = status === 'Rejected' ? (reason ?? null) : null;
    const after = { ...before, status, rejectReason, decidedAt: getNow(context) };
    saveExpenseDecision(context.database, after);
    recordAuditEvent(context, caller, {
      subject: { type: 'Expense', id, name: `${after.userName}: ${after.supplier}` },
      action: status,
      before,
      after: { status, rejectReason },
    });
    return after;
  });
}

export async function decideExpenses(
  context: ServerContext,
  caller: OfficeCaller,
  { expenses, ...decision }: BatchExpenseDecision,
): Promise<DecisionResults> {
  const results = await decideEachItem(expenses, ({ id, revision }) =>
    decideExpense(context, caller, id, { ...decision, revision }),
  );
  return { results };
}
