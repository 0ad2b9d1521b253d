import { expenseSubmissionReplySchema, MINUTE_MS, receiptPhotoSchema } from '@crewstamp/core';
import { RequestFailure } from '../api/requestFailure';
import type { LocalExpense, QueuedSubmission } from '../store/records';
import { isPending, toRejectedVerdict, type UserSync } from './userSync';

const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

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

/** An expense stays Pending until the server has all of its photos. */
function toUploadProgress(missingPhotoIds: string[]): Partial<QueuedSubmission> {
  return { missingPhotoIds, syncState: missingPhotoIds.length > 0 ? 'Pending' : 'Synced' };
}

function toRejectedSubmission(error: unknown): Partial<QueuedSubmission> {
  const verdict = toRejectedVerdict(error);
  // A proxy's refusal leaves open that an earlier attempt reached the server, without its photos.
  return verdict.rejection?.code === null ? { ...verdict, followsPhotoRefusal: true } : verdict;
}

export async function pushExpenses(sync: UserSync): Promise<void> {
  for (const expense of listPendingExpenses(sync)) {
    const { body, missingPhotoIds, followsPhotoRefusal } = expense.submission;
    if (missingPhotoIds !== null) continue;
    const change = await sync.api
      .requestJson(expenseSubmissionReplySchema, {
        method: 'POST',
        url: '/expenses',
        data: { ...body, followsPhotoRefusal },
      })
      .then((reply) => toUploadProgress(reply.missingPhotoIds), toRejectedSubmission);
    await updateSubmission(sync, expense, change);
  }
}

async function uploadPhoto(
  { api, platform }: UserSync,
  expense: LocalExpense,
  photoId: string,
): Promise<void> {
  const localPath = expense.photos.find(({ id }) => id === photoId)?.localPath;
  const data = localPath && (await platform.photoStorage.readBytes(localPath).catch(() => null));
  if (!data) throw new RequestFailure('Refused', { code: 'PhotoUnreadable' });
  await api.requestJson(receiptPhotoSchema, {
    method: 'PUT',
    url: `/expenses/${expense.id}/photos/${photoId}`,
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: PHOTO_TIMEOUT_MS,
    data,
  });
}

export async function pushReceiptPhotos(sync: UserSync): Promise<void> {
  for (const expense of listPendingExpenses(sync)) {
    const photoIds = expense.submission.missingPhotoIds ?? [];
    for (const [index, photoId] of photoIds.entries()) {
      const change = await uploadPhoto(sync, expense, photoId).then(
        () => toUploadProgress(photoIds.slice(index + 1)),
        toRejectedVerdict,
      );
      await updateSubmission(sync, expense, change);
      if (change.syncState === 'Rejected') break;
    }
  }
}
