import type { ReceiptPhoto } from '@crewstamp/core';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { getStoredPhotoPath, receivePhoto } from '../photos';
import { getOwnExpense } from './submission';

export async function uploadReceiptPhoto(
  context: ServerContext,
  caller: PhoneCaller,
  { id, photoId }: { id: string; photoId: string },
  body: Buffer,
): Promise<ReceiptPhoto> {
  const ownerId = getOwnExpense(context, caller, id).id;
  const photo = await receivePhoto(
    context,
    caller,
    { ownerType: 'Expense', ownerId, photoId },
    body,
  );
  return { ...photo, expenseId: ownerId };
}

/** The caller must already have been checked against `expense`. */
export function getReceiptPhotoPath(
  context: ServerContext,
  expense: { id: string },
  photoId: string,
): string {
  return getStoredPhotoPath(context, { ownerType: 'Expense', ownerId: expense.id, photoId });
}
