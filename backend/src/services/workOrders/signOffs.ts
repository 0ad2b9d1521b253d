import type { SignOffReply, SignOffSubmission, UploadedPhoto } from '@crewstamp/core';
import { findSignOff, insertSignOff } from '../../data/workOrders/signOffs';
import type { PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, createFieldError } from '../errors';
import { receivePhoto } from '../photos';
import { writeProgress } from './phoneOrders';

/**
 * Stores a sign-off and completes its order. An order that was cancelled or reassigned meanwhile
 * keeps its status, but still gets the sign-off. A replayed id changes nothing.
 */
export function submitSignOff(
  context: ServerContext,
  caller: PhoneCaller,
  input: SignOffSubmission,
): Promise<SignOffReply> {
  const { database } = context;
  const { companyId, userId, isHandover } = caller;
  return database.commit(() => {
    const stored = findSignOff(database, input.id);
    if (stored && stored.userId !== userId) throw createFieldError('id', 'AlreadyUsed');
    if (stored) return stored;

    // Throws for an order that was never the caller's.
    writeProgress(context, caller, input.workOrderId, { status: 'Completed', at: input.at });
    insertSignOff(database, {
      ...input,
      companyId,
      userId,
      receivedAt: getNow(context),
      handedOver: isHandover,
    });
    return { id: input.id, missingPhotoIds: input.photos.map(({ id }) => id) };
  });
}

export async function uploadSignOffPhoto(
  context: ServerContext,
  caller: PhoneCaller,
  { id, photoId }: { id: string; photoId: string },
  body: Buffer,
): Promise<UploadedPhoto> {
  if (findSignOff(context.database, id)?.userId !== caller.userId) throw new ApiError('NotFound');
  return receivePhoto(context, caller, { ownerType: 'SignOff', ownerId: id, photoId }, body);
}
