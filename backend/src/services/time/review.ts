import {
  addToInstant,
  compareEntries,
  getOccupiedEnd,
  MAX_ENTRY_DURATION_MS,
  overlapsRange,
  type TimeRange,
} from '@crewstamp/core';
import type {
  DecisionResult,
  OfficeTimeEntry,
  Page,
  ReviewDecision,
  ReviewItem,
  ReviewQuery,
  SeenReviewItem,
} from '@crewstamp/core/office';
import { findCorrectionRequest } from '../../data/time/correctionRequests';
import { listEntriesByExtent } from '../../data/time/entries';
import { findRejection } from '../../data/time/rejectedPunches';
import { selectReviewPage, type ReviewRow } from '../../data/time/reviewItems';
import { decideEachItem } from '../batchDecisions';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { approveEntry } from './approval';
import {
  acceptCorrectionRequest,
  listReplacementEntryIds,
  rejectCorrectionRequest,
} from './correctionRequests';
import { voidEntry } from './corrections';
import { getOverdueBefore, getTimeEntry } from './entries';
import { findEntryTrace } from './entryUpdates';
import { listEntryEvidence, toPunchEvidence } from './evidence';
import { acceptRejectedPunch, dismissRejectedPunch } from './rejectedPunches';

function buildPunchItem(
  { database }: ServerContext,
  caller: OfficeCaller,
  row: ReviewRow,
): ReviewItem {
  const { punch, rejectReason } = requireRecord(findRejection(database, caller.companyId, row.id));
  const punches = [toPunchEvidence(database, punch)];
  return {
    ...row,
    punches,
    rejectReason,
    entry: null,
    overlappingEntries: [],
    precedingEntry: null,
    request: null,
  };
}

function findPrecedingEntry(
  context: ServerContext,
  caller: OfficeCaller,
  { userId, at }: ReviewRow,
): OfficeTimeEntry | null {
  const from = addToInstant(at, -MAX_ENTRY_DURATION_MS);
  const entry = listEntriesByExtent(context.database, userId, { from, to: at })
    .filter(({ startAt, minutes }) => minutes > 0 && from <= startAt && startAt < at)
    .sort(compareEntries)
    .at(-1);
  return entry && getOccupiedEnd(entry) < at ? getTimeEntry(context, caller, entry.id) : null;
}

/** Builds the item of a flagged entry or of a correction request. */
function buildTimeItem(context: ServerContext, caller: OfficeCaller, row: ReviewRow): ReviewItem {
  const { database } = context;
  const request = row.kind === 'Request' ? findCorrectionRequest(database, row.id) : undefined;
  const entryId = request ? request.entryId : row.id;
  const trace = entryId ? findEntryTrace(database, row.userId, entryId) : undefined;
  const range: TimeRange = {
    from: row.at,
    to: request?.endAt ?? (trace ? getOccupiedEnd(trace.entry) : row.at),
  };

  return {
    ...row,
    request: request ?? null,
    entry: trace ? getTimeEntry(context, caller, trace.entry.id) : null,
    overlappingEntries: listEntriesByExtent(database, row.userId, range)
      .filter((entry) => entry.id !== trace?.entry.id && overlapsRange(entry, range))
      .map(({ id }) => getTimeEntry(context, caller, id)),
    precedingEntry: trace?.entry.flags.includes('MissingClockIn')
      ? findPrecedingEntry(context, caller, row)
      : null,
    punches: trace ? listEntryEvidence(database, trace) : [],
    rejectReason: null,
  };
}

/** Lists what waits for a decision, oldest first. */
export function listReviewItems(
  context: ServerContext,
  caller: OfficeCaller,
  query: ReviewQuery,
): Page<ReviewItem> {
  const { database } = context;
  const page = selectReviewPage(
    database,
    caller.companyId,
    query,
    getOverdueBefore(context),
    listReplacementEntryIds(database, caller.companyId),
  );
  const items = page.items.map((row) =>
    row.kind === 'Punch'
      ? buildPunchItem(context, caller, row)
      : buildTimeItem(context, caller, row),
  );
  return { ...page, items };
}

function acceptItem(context: ServerContext, caller: OfficeCaller, item: SeenReviewItem): void {
  switch (item.kind) {
    case 'Entry':
      return approveEntry(context, caller, item);
    case 'Punch':
      return acceptRejectedPunch(context, caller, item.id);
    case 'Request':
      return acceptCorrectionRequest(context, caller, item);
  }
}

function rejectItem(
  context: ServerContext,
  caller: OfficeCaller,
  item: SeenReviewItem,
  reason: string,
): void {
  switch (item.kind) {
    case 'Entry':
      return voidEntry(context, caller, item, reason);
    case 'Punch':
      return dismissRejectedPunch(context, caller, item.id, reason);
    case 'Request':
      return rejectCorrectionRequest(context, caller, item.id, reason);
  }
}

export function decideReviewItem(
  context: ServerContext,
  caller: OfficeCaller,
  item: SeenReviewItem,
  decision: ReviewDecision,
): Promise<void> {
  return context.database.commit(() =>
    decision.action === 'Accept'
      ? acceptItem(context, caller, item)
      : rejectItem(context, caller, item, decision.reason),
  );
}

export function decideReviewItems(
  context: ServerContext,
  caller: OfficeCaller,
  items: readonly SeenReviewItem[],
  decision: ReviewDecision,
): Promise<DecisionResult[]> {
  return decideEachItem(items, (item) => decideReviewItem(context, caller, item, decision));
}
