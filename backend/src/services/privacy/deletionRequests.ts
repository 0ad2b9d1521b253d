import type { DeletionRequest } from '@crewstamp/core';
import {
  findDeletionRequest,
  findOpenDeletionRequest,
  insertDeletionRequest,
} from '../../data/deletionRequests';
import type { PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createFieldError } from '../errors';

/** Idempotent: a person has at most one open request. */
export function requestDeletion(
  context: ServerContext,
  { companyId, userId }: PhoneCaller,
  id: string,
): Promise<DeletionRequest> {
  const { database } = context;
  return database.commit(() => {
    const existingRequest =
      findDeletionRequest(database, id) ?? findOpenDeletionRequest(database, userId);
    if (existingRequest?.userId === userId) return existingRequest;
    if (existingRequest) throw createFieldError('id', 'AlreadyUsed');

    const request: DeletionRequest = { id, userId, requestedAt: getNow(context), status: 'Open' };
    insertDeletionRequest(database, companyId, request);
    return request;
  });
}
