import { isEntrySubmitted } from '@crewstamp/core';
import type { DecisionResult, OfficeTimeEntry, SeenEntry } from '@crewstamp/core/office';
import {
  overlapsApprovedTime,
  saveApprovedTime,
  withdrawApprovedTime,
} from '../../data/time/approvedTime';
import { saveEntries, type StoredEntry } from '../../data/time/entries';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { getTimeEntry, requireSeenEntry } from './entries';
import { findEntryTrace } from './entryUpdates';

/** Makes `entry` payable. It refuses before its first write. Must be called inside a commit. */
export function storeApproval(context: ServerContext, companyId: string, entry: StoredEntry): void {
  const { database } = context;
  const { id, userId, startAt, endAt } = entry;
  if (endAt === null || entry.status === 'Voided')
    throw new ApiError('InvalidTransition', {
      message: 'An open or voided entry cannot be approved.',
    });

  // Only an entry with this flag can have approved time under an earlier id.
  const aliasIds = entry.flags.includes('ChangedAfterApproval')
    ? requireRecord(findEntryTrace(database, userId, id)).aliasIds
    : [id];
  if (overlapsApprovedTime(database, userId, { from: startAt, to: endAt }, aliasIds))
    throw new ApiError('OverlapsApprovedTime');

  withdrawApprovedTime(
    database,
    aliasIds.filter((aliasId) => aliasId !== id),
  );
  saveApprovedTime(database, { ...entry, companyId }, getNow(context));
  saveEntries(database, companyId, [
    {
      ...entry,
      status: 'Approved',
      flags: entry.flags.filter((flag) => flag !== 'ChangedAfterApproval'),
    },
  ]);
}

/** Approving an approved entry changes nothing. Must be called inside a commit. */
export function approveEntry(context: ServerContext, caller: OfficeCaller, seen: SeenEntry): void {
  const entry = requireSeenEntry(context, caller, seen);
  if (isEntrySubmitted(entry.status)) return;
  storeApproval(context, caller.companyId, entry);
  recordAuditEvent(context, caller, {
    subject: { type: 'TimeEntry', id: entry.id, name: entry.userName },
    action: 'Approved',
    after: { startAt: entry.startAt, endAt: entry.endAt },
  });
}

/** A refusal of one entry does not affect the others. Must be called inside a commit. */
export function approveEntries(
  context: ServerContext,
  caller: OfficeCaller,
  entries: readonly SeenEntry[],
): DecisionResult[] {
  return entries.map((entry) => {
    try {
      approveEntry(context, caller, entry);
      return { id: entry.id, errorCode: null };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { id: entry.id, errorCode: error.code };
    }
  });
}

export function approveTimeEntry(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  { version }: Pick<SeenEntry, 'version'>,
): Promise<OfficeTimeEntry> {
  return context.database.commit(() => {
    approveEntry(context, caller, { id, version });
    return getTimeEntry(context, caller, id);
  });
}

export function approveTimeEntries(
  context: ServerContext,
  caller: OfficeCaller,
  entries: readonly SeenEntry[],
): Promise<DecisionResult[]> {
  return context.database.commit(() => approveEntries(context, caller, entries));
}
