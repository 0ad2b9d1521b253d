import {
  CLOCK_TOLERANCE_MS,
  type CorrectedTime,
  type CorrectionRequest,
  type CorrectionRequestInput,
  type EntryTrace,
} from '@crewstamp/core';
import type { EntryAmendment, SeenEntry } from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { findPunchSiteById } from '../../data/company/sites';
import {
  findCorrectionRequest,
  listRequestsWithReplacedEntryId,
  saveCorrectionRequest,
  type StoredRequest,
} from '../../data/time/correctionRequests';
import { listEntriesByExtent } from '../../data/time/entries';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller, PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, createFieldError, requireRecord } from '../errors';
import { getPerson } from '../company/people';
import { assertValidTime, correctTime, voidEntry } from './corrections';
import { requireSeenEntry } from './entries';
import { findEntryTrace } from './entryUpdates';

type RequestOutcome = Exclude<CorrectionRequest['status'], 'Open'>;

/** Returns undefined for a request that reports missing time. */
function findReportedEntry(
  database: Database,
  { userId, entryId }: Pick<StoredRequest, 'userId' | 'entryId'>,
): EntryTrace | undefined {
  return entryId ? requireRecord(findEntryTrace(database, userId, entryId), 'entryId') : undefined;
}

/** Lists the current ids of the entries that an open request names by an earlier id. */
export function listReplacementEntryIds(database: Database, companyId: string): string[] {
  return listRequestsWithReplacedEntryId(database, companyId).flatMap(
    ({ userId, entryId }) => findEntryTrace(database, userId, entryId)?.entry.id ?? [],
  );
}

function assertValidRequest({ database, getTime }: ServerContext, request: StoredRequest): void {
  const entryId = findReportedEntry(database, request)?.entry.id;
  if (!request.wasAbsent)
    return assertValidTime(database, request, entryId, getTime() + CLOCK_TOLERANCE_MS);
  // The times of a disputed entry are not checked, because they may overlap what was really worked.
  if (!entryId) throw createFieldError('entryId', 'Required');
  requireRecord(findPunchSiteById(database, request.companyId, request.siteId), 'siteId');
}

/** Sending the request `id` again changes nothing. */
export function submitCorrectionRequest(
  context: ServerContext,
  { companyId, userId, isHandover }: PhoneCaller,
  id: string,
  input: CorrectionRequestInput,
): Promise<void> {
  const { database } = context;
  return database.commit(() => {
    const existingRequest = findCorrectionRequest(database, id);
    if (existingRequest?.userId === userId) return;
    if (existingRequest) throw new ApiError('Conflict');

    const request: StoredRequest = {
      ...input,
      id,
      companyId,
      userId,
      wasAbsent: input.wasAbsent ?? false,
      handedOver: isHandover,
      requestedAt: getNow(context),
      status: 'Open',
      answer: null,
      decidedBy: null,
      decidedAt: null,
    };
    assertValidRequest(context, request);
    saveCorrectionRequest(database, request);
  });
}

function requireOpenRequest(
  { database }: ServerContext,
  caller: OfficeCaller,
  id: string,
): StoredRequest {
  const request = findCorrectionRequest(database, id);
  if (request?.companyId !== caller.companyId) throw new ApiError('NotFound');
  if (request.status !== 'Open')
    throw new ApiError('InvalidTransition', {
      message: `The request is already ${request.status}.`,
    });
  return request;
}

function closeRequest(
  context: ServerContext,
  caller: OfficeCaller,
  request: StoredRequest,
  { status, answer }: { status: RequestOutcome; answer: string | null },
): void {
  saveCorrectionRequest(context.database, {
    ...request,
    status,
    answer,
    decidedBy: caller.name,
    decidedAt: getNow(context),
  });
  const { displayName } = getPerson(context, caller, request.userId);
  recordAuditEvent(context, caller, {
    subject: { type: 'CorrectionRequest', id: request.id, name: displayName },
    action: status === 'Accepted' ? 'Approved' : status,
    after: { reason: answer },
  });
}

/** Voids `entryId`, and the parts that a late break has split off it since the request was made. */
function voidDisputedTime(
  context: ServerContext,
  caller: OfficeCaller,
  { userId, siteId, startAt: from, endAt: to, reason }: StoredRequest,
  entryId: string,
): void {
  const parts = listEntriesByExtent(context.database, userId, { from, to }).filter(
    (entry) =>
      entry.inReason === 'Resume' &&
      entry.siteId === siteId &&
      entry.startAt >= from &&
      entry.endAt !== null &&
      entry.endAt <= to,
  );
  for (const id of [entryId, ...parts.map((part) => part.id)])
    voidEntry(context, caller, { id }, reason);
}

/**
 * Applies the request `id`, or `amendment` in its place. `version` is that of the reported entry.
 * Must be called inside a commit.
 */
export function acceptCorrectionRequest(
  context: ServerContext,
  caller: OfficeCaller,
  { id, version }: SeenEntry,
  amendment?: CorrectedTime,
): void {
  const request = requireOpenRequest(context, caller, id);
  const trace = findReportedEntry(context.database, request);
  if (trace) requireSeenEntry(context, caller, { id: trace.entry.id, version });
  if (trace && request.wasAbsent && !amendment)
    voidDisputedTime(context, caller, request, trace.entry.id);
  else correctTime(context, caller, { ...request, ...amendment }, trace);
  closeRequest(context, caller, request, {
    status: amendment ? 'Amended' : 'Accepted',
    answer: amendment?.reason ?? null,
  });
}

/** Must be called inside a commit. */
export function rejectCorrectionRequest(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  reason: string,
): void {
  const request = requireOpenRequest(context, caller, id);
  closeRequest(context, caller, request, { status: 'Rejected', answer: reason });
}

export function amendCorrectionRequest(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { version, ...amendment }: EntryAmendment,
): Promise<void> {
  return context.database.commit(() =>
    acceptCorrectionRequest(context, caller, { id, version }, amendment),
  );
}
