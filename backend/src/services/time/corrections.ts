import {
  findCorrectionErrors,
  type CorrectedTime,
  type Correction,
  type EntryTimes,
  type EntryTrace,
} from '@crewstamp/core';
import type {
  EntryAmendment,
  EntryVoid,
  NewTimeEntry,
  OfficeTimeEntry,
  SeenEntry,
} from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { findPunchSiteById } from '../../data/company/sites';
import { withdrawApprovedTime } from '../../data/time/approvedTime';
import { insertCorrection } from '../../data/time/corrections';
import { listEntriesByExtent } from '../../data/time/entries';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { assertNoFieldErrors, requireRecord } from '../errors';
import { createId } from '../identifiers';
import { getPerson } from '../company/people';
import { storeApproval } from './approval';
import { resolveCorrectedOrderId } from './correctedOrder';
import { getTimeEntry, requireSeenEntry } from './entries';
import { findEntryTrace, updateEntriesInRange } from './entryUpdates';

interface CorrectionDraft extends Pick<Correction, 'entryId' | 'kind' | 'after' | 'reason'> {
  userId: string;
  /** Undefined for an entry that is being added. */
  trace: EntryTrace | undefined;
}

function getTimes({ startAt, endAt, siteId, workOrderId }: EntryTimes): EntryTimes {
  return { startAt, endAt, siteId, ...(workOrderId && { workOrderId }) };
}

/** Throws a field error unless `time` can replace the entry `entryId`, or be added without one. */
export function assertValidTime(
  database: Database,
  time: CorrectedTime & { companyId: string; userId: string },
  entryId: string | undefined,
  nowMs: number,
): void {
  requireRecord(findPunchSiteById(database, time.companyId, time.siteId), 'siteId');
  const entries = listEntriesByExtent(database, time.userId, {
    from: time.startAt,
    to: time.endAt,
  });
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  assertNoFieldErrors(findCorrectionErrors(time, otherEntries, nowMs));
}

function appendCorrection(
  context: ServerContext,
  caller: OfficeCaller,
  { trace, ...draft }: CorrectionDraft,
): void {
  const before = trace && trace.entry.correction !== 'Voided' ? getTimes(trace.entry) : null;
  const { displayName } = getPerson(context, caller, draft.userId);
  insertCorrection(context.database, {
    ...draft,
    id: createId(),
    companyId: caller.companyId,
    before,
    seenPunchTimes: trace?.punchTimes ?? [],
    seenCorrectionCount: trace?.corrections.length ?? 0,
    actorId: caller.id,
    actorName: caller.name,
    at: getNow(context),
  });
  recordAuditEvent(context, caller, {
    subject: { type: 'TimeEntry', id: draft.entryId, name: displayName },
    action: draft.kind === 'Added' ? 'Created' : draft.kind,
    before: before ?? undefined,
    after: { ...draft.after, reason: draft.reason },
  });
}

/**
 * Amends the entry of `trace`, or adds one without it, and approves the result. Returns the entry's
 * id. Must be called inside a commit.
 */
export function correctTime(
  context: ServerContext,
  caller: OfficeCaller,
  time: CorrectedTime & { userId: string },
  trace?: EntryTrace,
): string {
  const { database } = context;
  const { companyId } = caller;
  const { userId, reason } = time;
  const entryId = trace?.entry.id ?? createId();
  const range = { from: time.startAt, to: time.endAt };

  assertValidTime(database, { ...time, companyId }, entryId, context.getTime());

  const workOrderId = resolveCorrectedOrderId(context, caller, time, trace?.entry);
  const kind = trace ? 'Amended' : 'Added';
  appendCorrection(context, caller, {
    userId,
    entryId,
    kind,
    after: getTimes({ ...time, workOrderId }),
    reason,
    trace,
  });
  updateEntriesInRange(database, { companyId, userId }, trace?.entry.extent ?? range, [entryId]);
  storeApproval(context, companyId, requireSeenEntry(context, caller, { id: entryId }));
  return entryId;
}

/** Voiding a voided entry changes nothing. Must be called inside a commit. */
export function voidEntry(
  context: ServerContext,
  caller: OfficeCaller,
  seen: SeenEntry,
  reason: string,
): void {
  const { database } = context;
  const { id, userId, status, extent } = requireSeenEntry(context, caller, seen);
  if (status === 'Voided') return;
  const trace = requireRecord(findEntryTrace(database, userId, id));
  appendCorrection(context, caller, {
    userId,
    entryId: id,
    kind: 'Voided',
    after: null,
    reason,
    trace,
  });
  withdrawApprovedTime(database, trace.aliasIds);
  updateEntriesInRange(database, { companyId: caller.companyId, userId }, extent);
}

export function addTimeEntry(
  context: ServerContext,
  caller: OfficeCaller,
  input: NewTimeEntry,
): Promise<OfficeTimeEntry> {
  return context.database.commit(() => {
    const person = getPerson(context, caller, input.userId);
    const entryId = correctTime(context, caller, { ...input, userId: person.id });
    return getTimeEntry(context, caller, entryId);
  });
}

export function amendTimeEntry(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { version, ...time }: EntryAmendment,
): Promise<OfficeTimeEntry> {
  return context.database.commit(() => {
    const { userId } = requireSeenEntry(context, caller, { id, version });
    const trace = requireRecord(findEntryTrace(context.database, userId, id));
    correctTime(context, caller, { ...time, userId }, trace);
    return getTimeEntry(context, caller, id);
  });
}

export function voidTimeEntry(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { version, reason }: EntryVoid,
): Promise<OfficeTimeEntry> {
  return context.database.commit(() => {
    voidEntry(context, caller, { id, version }, reason);
    return getTimeEntry(context, caller, id);
  });
}
