import { addCalendarDays } from '../durations';
import type { FieldErrors } from '../validation/fieldErrors';
import { getCurrencyExponent } from './money';
import type { ExpenseStatus, ExpenseSubmission } from './schemas';

export const MAX_EXPENSE_AGE_DAYS = 90;
const MAX_AMOUNT_HUNDREDTHS = 9_999_999;

/** The limits, 0.01 and 99,999.99, are in major units whatever the currency's exponent. */
function isAmountInRange(amountMinor: number, currency: string): boolean {
  const minorPerMajor = 10 ** getCurrencyExponent(currency);
  return (
    amountMinor * 100 >= minorPerMajor && amountMinor * 100 <= MAX_AMOUNT_HUNDREDTHS * minorPerMajor
  );
}

export function findExpenseDateErrors({
  date,
  submittedAt,
}: Pick<ExpenseSubmission, 'date' | 'submittedAt'>): FieldErrors {
  const submissionDate = submittedAt.slice(0, 10);
  if (date > submissionDate) return { date: { code: 'InFuture' } };
  if (date < addCalendarDays(submissionDate, -MAX_EXPENSE_AGE_DAYS))
    return { date: { code: 'DateTooOld', limit: MAX_EXPENSE_AGE_DAYS } };
  return {};
}

export function findExpenseErrors(
  expense: Pick<
    ExpenseSubmission,
    'amountMinor' | 'currency' | 'date' | 'kind' | 'paidBy' | 'submittedAt'
  >,
): FieldErrors {
  const fields = findExpenseDateErrors(expense);
  if (!isAmountInRange(expense.amountMinor, expense.currency))
    fields.amountMinor = { code: 'AmountOutOfRange' };
  if (expense.kind === 'Invoiceable' && expense.paidBy === null)
    fields.paidBy = { code: 'Required' };
  return fields;
}

export function isExpenseEditable(status: ExpenseStatus): boolean {
  return status === 'Draft' || status === 'Rejected';
}
