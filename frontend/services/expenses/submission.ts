import {
  expenseSubmissionSchema,
  findExpenseErrors,
  isCurrencyCode,
  parseAmount,
  validateInput,
  type ExpenseContent,
  type FieldErrors,
  type MileageRate,
  type ValidationResult,
} from '@crewstamp/core';
import { formatISO } from 'date-fns/formatISO';
import { createQueued, getActiveRecords } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import type { LocalExpense, QueuedSubmission } from '../store/records';
import { saveExpenseDraft, type ExpenseDraft } from './drafts';
import { selectMileageRates, validateMileageClaim } from './mileage';

/** Any currency with two decimal places. Lets the other rules run while none is chosen. */
const FALLBACK_CURRENCY = 'USD';

/** A resubmission keeps the time of the first submission, from which the date limits count. */
export function getSubmittedAt(previous: ExpenseContent | null, nowMs: number): string {
  return previous?.submittedAt ?? formatISO(nowMs);
}

/**
 * Builds the submission that follows `previous`, or reports the errors of all fields at once. The
 * errors are keyed by the fields of `ExpenseSubmission` or `MileageClaim`.
 */
export function validateExpense(
  { id, fields, photos }: Omit<LocalExpense, 'submission'>,
  previous: ExpenseContent | null,
  nowMs: number,
  mileageRates: readonly MileageRate[],
): ValidationResult<ExpenseContent> {
  const commonInput = {
    ...fields,
    id,
    note: fields.note.trim() || null,
    submittedAt: getSubmittedAt(previous, nowMs),
    revision: (previous?.revision ?? 0) + 1,
  };
  if (fields.trip) return validateMileageClaim(commonInput, fields.trip, mileageRates);

  const currency = isCurrencyCode(fields.currency) ? fields.currency : FALLBACK_CURRENCY;
  const amount = parseAmount(fields.amountText, currency);
  const input = {
    ...commonInput,
    amountMinor: 'error' in amount ? 0 : amount.amountMinor,
    paidBy: fields.kind === 'Invoiceable' ? fields.paidBy : null,
    photoIds: photos.map((photo) => photo.id),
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
  const mileageRates = selectMileageRates(getActiveRecords(services));
  let errors: FieldErrors = {};
  await saveExpenseDraft(services, draft, (expense, view) => {
    const result = validateExpense(expense, view?.submitted ?? null, nowMs, mileageRates);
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
