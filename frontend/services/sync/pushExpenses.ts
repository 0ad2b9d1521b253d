import { expenseSubmissionReplySchema } from '@crewstamp/core';
import type { LocalExpense, QueuedSubmission } from '../store/records';
import { pushPhotos, toUploadProgress } from './pushPhotos';
import { runDespiteServerErrors } from './tasks';
import { isPending, toRejectedVerdict, type UserSync } from './userSync';

type SubmittedExpense = LocalExpense & { submission: QueuedSubmission };

function listPendingExpenses({ recordStore, userId }: UserSync): SubmittedExpense[] {
  return Object.values(recordStore.getRecords(userId).expenses).filter(
    (expense): expense is SubmittedExpense => isPending(expense.submission),
  );
}

/** A pending expense is locked, so nothing else changes its record meanwhile. */
function updateSubmission(
  { recordStore, userId }: UserSync,
  expense: SubmittedExpense,
  change: Partial<QueuedSubmission>,
): Promise<void> {
  return recordStore.writeBestEffort(userId, 'expenses', () => ({
    [expense.id]: { ...expense, submission: { ...expense.submission, ...change } },
  }));
}

function toRejectedSubmission(error: unknown): Partial<QueuedSubmission> {
  const verdict = toRejectedVerdict(error);
  // A proxy's refusal leaves open that an earlier attempt reached the server, without its photos.
  return verdict.rejection?.code === null ? { ...verdict, followsPhotoRefusal: true } : verdict;
}

async function pushExpense(sync: UserSync, expense: SubmittedExpense): Promise<void> {
  const { body, missingPhotoIds, followsPhotoRefusal } = expense.submission;
  if (missingPhotoIds !== null) return;
  const request = body.mileage
    ? { url: '/expenses/mileage', data: { ...body, ...body.mileage } }
    : { url: '/expenses', data: { ...body, followsPhotoRefusal } };
  const change = await sync.api
    .requestJson(expenseSubmissionReplySchema, { method: 'POST', ...request })
    .then((reply) => toUploadProgress(reply.missingPhotoIds), toRejectedSubmission);
  await updateSubmission(sync, expense, change);
}

export function pushExpenses(sync: UserSync): Promise<void> {
  return runDespiteServerErrors(
    listPendingExpenses(sync).map((expense) => () => pushExpense(sync, expense)),
  );
}

export function pushReceiptPhotos(sync: UserSync): Promise<void> {
  return runDespiteServerErrors(
    listPendingExpenses(sync).map(
      (expense) => () =>
        pushPhotos(sync, `/expenses/${expense.id}`, expense, (progress) =>
          updateSubmission(sync, expense, progress),
        ),
    ),
  );
}
