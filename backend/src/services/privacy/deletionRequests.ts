import type { DeletionRequest } from '@crewstamp/core';
import type {
  DeletionRequestsQuery,
  OfficeDeletionRequest,
  Page,
  Person,
} from '@crewstamp/core/office';
import { BATCH_SIZE, commitInBatches } from '../../data/batches';
import {
  findDeletionRequest,
  findLatestDeletionRequest,
  findOfficeDeletionRequest,
  insertDeletionRequest,
  markDeletionRequestDone,
  selectDeletionRequestsPage,
} from '../../data/privacy/deletionRequests';
import { savePerson } from '../../data/company/people';
import { deletePasswordHash, ERASURE_STEPS } from '../../data/privacy/erasure';
import { revokeCredentials } from '../access/sessions';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller, PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createFieldError, requireRecord } from '../errors';
import { assertMayManage, assertOtherAdministrator, getPerson } from '../company/people';
import { enqueueNotice, notifyAdministrators } from './notices';

export function getDeletionRequest(
  context: ServerContext,
  { companyId }: { companyId: string },
  id: string,
): OfficeDeletionRequest {
  return requireRecord(findOfficeDeletionRequest(context.database, companyId, id));
}

export function listDeletionRequests(
  context: ServerContext,
  caller: OfficeCaller,
  query: DeletionRequestsQuery,
): Page<OfficeDeletionRequest> {
  return selectDeletionRequestsPage(context.database, caller.companyId, query);
}

/** Idempotent: a person has at most one request, because its completion is final. */
export function requestDeletion(
  context: ServerContext,
  { companyId, userId }: PhoneCaller,
  id: string,
): Promise<DeletionRequest> {
  const { database } = context;
  return database.commit(() => {
    const existingRequest =
      findDeletionRequest(database, id) ?? findLatestDeletionRequest(database, userId);
    if (existingRequest?.userId === userId) return existingRequest;
    if (existingRequest) throw createFieldError('id', 'AlreadyUsed');

    const request: DeletionRequest = { id, userId, requestedAt: getNow(context), status: 'Open' };
    insertDeletionRequest(database, companyId, request);
    notifyAdministrators(context, companyId, getDeletionRequest(context, { companyId }, id));
    return request;
  });
}

/** The person can have become an administrator since the request. */
function getErasablePerson(context: ServerContext, caller: OfficeCaller, userId: string): Person {
  const person = getPerson(context, caller, userId);
  assertMayManage(caller, person);
  assertOtherAdministrator(context.database, person);
  return person;
}

/** Erases the login, and whatever arrived while the batches ran. Must be called inside a commit. */
function eraseAccount(context: ServerContext, person: Person): void {
  const { database } = context;
  savePerson(database, { ...person, email: null, phone: null, active: false });
  deletePasswordHash(database, person.id);
  revokeCredentials(context, person.id);
  for (const eraseBatch of ERASURE_STEPS) {
    let rowCount: number;
    do rowCount = eraseBatch(database, person.id);
    while (rowCount >= BATCH_SIZE);
  }
}

/** The request stays open until the last commit, so an interrupted erasure can be repeated. */
export async function completeDeletionRequest(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<OfficeDeletionRequest> {
  const { database } = context;
  const { id: userId } = getErasablePerson(
    context,
    caller,
    getDeletionRequest(context, caller, id).userId,
  );
  for (const eraseBatch of ERASURE_STEPS)
    await commitInBatches(database, () => eraseBatch(database, userId));

  return database.commit(() => {
    const before = getDeletionRequest(context, caller, id);
    if (before.status === 'Done') return before;
    const person = getErasablePerson(context, caller, userId);
    eraseAccount(context, person);
    markDeletionRequestDone(database, id, getNow(context));

    const after = getDeletionRequest(context, caller, id);
    enqueueNotice(context, person, 'completed', after);
    recordAuditEvent(context, caller, {
      subject: { type: 'DeletionRequest', id, name: person.displayName },
      action: 'Completed',
    });
    return after;
  });
}
