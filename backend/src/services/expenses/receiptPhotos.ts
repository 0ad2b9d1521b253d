import type { ReceiptPhoto } from '@crewstamp/core';
import { findPhotoContent, markExpenseHandedOver, savePhotoContent } from '../../data/expenses';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { getPhotoPath } from '../external/photoFiles';
import { storePhoto } from '../photos';
import { getOwnExpense } from './submission';

/** Stores a photo that the expense names. Uploading it again changes nothing. */
export async function uploadReceiptPhoto(
  context: ServerContext,
  caller: PhoneCaller,
  { id: expenseId, photoId }: { id: string; photoId: string },
  body: Buffer,
): Promise<ReceiptPhoto> {
  const { database } = context;
  const expense = getOwnExpense(context, caller, expenseId);
  if (!expense.photoIds.includes(photoId)) throw new ApiError('NotFound');

  if (expense.missingPhotoIds.includes(photoId)) {
    const content = await storePhoto(context, body);
    await database.commit(() => {
      savePhotoContent(database, expenseId, photoId, content);
      if (caller.isHandover) markExpenseHandedOver(database, expenseId);
    });
  }
  const { sha256, widthPx, bytes } = requireRecord(findPhotoContent(database, expenseId, photoId));
  return { id: photoId, expenseId, remoteKey: sha256, widthPx, bytes };
}

/** The caller must already have been checked against `expense`. */
export function getReceiptPhotoPath(
  context: ServerContext,
  expense: { id: string },
  photoId: string,
): string {
  const { sha256 } = requireRecord(findPhotoContent(context.database, expense.id, photoId));
  return getPhotoPath(context.settings.dataDirectory, sha256);
}
