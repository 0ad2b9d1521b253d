import { isDeepStrictEqual } from 'node:util';
import {
  addFlags,
  addToInstant,
  getCoveringRange,
  getUnapprovedStatus,
  isEntrySubmitted,
  keepsApproval,
  MAX_BREAK_MS,
  MAX_ENTRY_DURATION_MS,
  traceEntries,
  type CountedPunch,
  type EntryTrace,
  type EntryWithExtent,
  type TimeRange,
} from '@crewstamp/core';
import type { Database } from '../../data/database';
import { hasApprovedTime, overlapsApprovedTime } from '../../data/time/approvedTime';
import { listCorrectionsOfEntries } from '../../data/time/corrections';
import {
  deleteEntry,
  findEntry,
  listEntriesByExtent,
  saveEntries,
  type StoredEntry,
} from '../../data/time/entries';
import { listLinkedPunchTimes, listPunchesInRange } from '../../data/time/punches';

interface EntryOwner {
  companyId: string;
  userId: string;
}

function widenRange(range: TimeRange, entries: readonly EntryWithExtent[]): TimeRange {
  return getCoveringRange(range.from, [
    range.to,
    ...entries.flatMap(({ extent }) => [extent.from, extent.to]),
  ]);
}

/** Widens `range` until it holds every entry that a change inside it can affect, and derives those. */
function traceAffectedEntries(
  database: Database,
  userId: string,
  range: TimeRange,
  addedEntryIds: readonly string[] = [],
): { storedEntries: StoredEntry[]; traces: EntryTrace[] } {
  const storedEntries = listEntriesByExtent(database, userId, {
    from: addToInstant(range.from, -MAX_BREAK_MS),
    to: addToInstant(range.to, MAX_BREAK_MS),
  });
  const storedRange = widenRange(range, storedEntries);
  if (!isDeepStrictEqual(storedRange, range))
    return traceAffectedEntries(database, userId, storedRange, addedEntryIds);

  const punches = listPunchesInRange(database, userId, range);
  const entryIds = [...punches, ...storedEntries].map(({ id }) => id).concat(addedEntryIds);
  const traces = traceEntries(punches, listCorrectionsOfEntries(database, entryIds));
  // An entry that is now open extends past its punches, and can overlap later entries.
  const derivedRange = widenRange(
    range,
    traces.map(({ entry }) => entry),
  );
  if (!isDeepStrictEqual(derivedRange, range))
    return traceAffectedEntries(database, userId, derivedRange, addedEntryIds);
  return { storedEntries, traces };
}

/** Finds the entry that has the id `entryId`, or had it before a late punch was merged or paired. */
export function findEntryTrace(
  database: Database,
  userId: string,
  entryId: string,
): EntryTrace | undefined {
  const at =
    findEntry(database, userId, entryId)?.startAt ??
    listLinkedPunchTimes(database, userId, entryId)[0];
  if (at === undefined) return undefined;
  const { traces } = traceAffectedEntries(database, userId, { from: at, to: at });
  return traces.find(({ aliasIds }) => aliasIds.includes(entryId));
}

/** A late crew break splits an approved entry, and the later part has none of its ids. */
function isSplitFromApprovedTime(
  database: Database,
  userId: string,
  { entry, aliasIds, punches }: EntryTrace,
): boolean {
  const { startAt, endAt, inReason, correction, flags } = entry;
  const canBeSplitPart = inReason === 'Resume' || punches.some(({ leadName }) => leadName);
  if (!canBeSplitPart || endAt === null || correction || flags.includes('Overlap')) return false;
  return overlapsApprovedTime(database, userId, { from: startAt, to: endAt }, aliasIds);
}

function resolveStatus(
  database: Database,
  userId: string,
  trace: EntryTrace,
  storedEntry: StoredEntry | undefined,
): Pick<StoredEntry, 'status' | 'flags'> {
  const { entry, aliasIds } = trace;
  if (storedEntry && isEntrySubmitted(storedEntry.status) && keepsApproval(storedEntry, entry))
    return { status: storedEntry.status, flags: entry.flags };
  const flags = addFlags(entry.flags, {
    ChangedAfterApproval:
      hasApprovedTime(database, aliasIds) || isSplitFromApprovedTime(database, userId, trace),
  });
  return { status: getUnapprovedStatus({ ...entry, flags }), flags };
}

/**
 * Derives the entries around `range` again and stores those that differ. The result equals a
 * derivation over the person's whole history. `addedEntryIds` names entries that have no punches
 * and are not stored yet. Must be called inside a commit.
 */
export function updateEntriesInRange(
  database: Database,
  { companyId, userId }: EntryOwner,
  range: TimeRange,
  addedEntryIds: readonly string[] = [],
): void {
  const { storedEntries, traces } = traceAffectedEntries(database, userId, range, addedEntryIds);
  const obsoleteEntries = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const changedEntries: StoredEntry[] = [];
  for (const trace of traces) {
    const storedEntry = obsoleteEntries.get(trace.entry.id);
    const entry = {
      userId,
      ...trace.entry,
      ...resolveStatus(database, userId, trace, storedEntry),
    };
    if (!isDeepStrictEqual(entry, storedEntry)) changedEntries.push(entry);
    obsoleteEntries.delete(entry.id);
  }
  saveEntries(database, companyId, changedEntries);
  for (const id of obsoleteEntries.keys()) deleteEntry(database, id);
}

/** Updates the entries that `changedPunches` can affect. Must be called inside a commit. */
export function updateEntries(
  database: Database,
  owner: EntryOwner,
  changedPunches: readonly Pick<CountedPunch, 'id' | 'inPunchId'>[],
): void {
  const inPunchIds = new Set(changedPunches.map((punch) => punch.inPunchId ?? punch.id));
  const [firstTime, ...otherTimes] = [...inPunchIds].flatMap((id) =>
    listLinkedPunchTimes(database, owner.userId, id),
  );
  if (firstTime === undefined) return;
  const { from, to } = getCoveringRange(firstTime, otherTimes);
  // Covering an open entry from the start saves most punches a second derivation.
  updateEntriesInRange(database, owner, { from, to: addToInstant(to, MAX_ENTRY_DURATION_MS) });
}
