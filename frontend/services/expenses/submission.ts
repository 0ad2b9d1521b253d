import {
  expenseSubmissionSchema,
  findExpenseErrors,
  isCurrencyCode,
  parseAmount,
  validateInput,
  type ExpenseSubmission,
  type FieldErrors,
  type ValidationResult,
} from '@crewstamp/core';
import { formatISO } from 'date-fns/formatISO';
import { createQueued } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import type { LocalExpense, QueuedSubmission } from '../store/records';
import { saveExpenseDraft, type ExpenseDraft } from './drafts';

/** Any currency with two decimal places. Lets the other rules run while none is chosen. */
const FALLBACK_CURRENCY = 'USD';

/** A resubmission keeps the time of the first submission, from which the date limits count. */
export function getSubmittedAt(previous: ExpenseSubmission | null, nowMs: number): string {
  return previous?.submittedAt ?? formatISO(nowMs);
}

/**
 * Builds the submission that follows `previous`, or reports the errors of all fields at once. The
 * errors are keyed by the fields of `ExpenseSubmission`.
 */
export function validateExpense(
  { id, fields, photos }: Omit<LocalExpense, 'submission'>,
  previous: ExpenseSubmission | null,
  nowMs: number,
): ValidationResult<ExpenseSubmission> {
  const currency = isCurrencyCode(fields.currency) ? fields.currency : FALLBACK_CURRENCY;
  const amount = parseAmount(fields.amountText, currency);
  const input = {
    ...fields,
    id,
    amountMinor: 'error' in amount ? 0 : amount.amountMinor,
    paidBy: fields.kind === 'Invoiceable' ? fields.paidBy : null,
    note: fields.note.trim() || null,
    photoIds: photos.map((photo) => photo.id),
    submittedAt: getSubmittedAt(previous, nowMs),
    revision: (previous?.revision ?? 0) + 1,
  };

  const result = validateInput(expenseSubmissionSchema, input);
  const errors: FieldErrors = {
    ...findExpenseErrors({ ...input, currency }),
    ...(!result.isValid && result.fields),
    ...('error' in amount && { amountMinor: amount.error }),
  };
  return Object.keys(errors).length > 0 ? { isValid: false, fields: errors } : result;
}

/** True when the server holds a revision that will never get all of its photos. */
function hasPhotoRefusal(submission: QueuedSubmission | null): boolean {
  return (
    submission?.syncState === 'Rejected' &&
    (submission.missingPhotoIds !== null || submission.followsPhotoRefusal)
  );
}

/**
 * Saves `draft` and, if it is valid, locks and queues it. Resolves to the errors, which are empty
 * once the expense is submitted. Rejects when the storage is full.
 */
export async function submitExpense(
  services: FieldServices,
  draft: ExpenseDraft,
): Promise<FieldErrors> {
  const nowMs = services.platform.clock.getTime();
  let errors: FieldErrors = {};
  await saveExpenseDraft(services, draft, (expense, view) => {
    const result = validateExpense(expense, view?.submitted ?? null, nowMs);
    if (!result.isValid) {
      errors = result.fields;
      return expense;
    }
    const submission: QueuedSubmission = {
      ...createQueued(services, expense.id),
      body: result.value,
      missingPhotoIds: null,
      followsPhotoRefusal: hasPhotoRefusal(expense.submission),
    };
    return { ...expense, submission };
  });
  if (Object.keys(errors).length === 0) void services.sync.requestRun();
  return errors;
}
