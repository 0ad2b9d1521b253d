import { isDeepStrictEqual } from 'node:util';
import {
  addToInstant,
  deriveEntries,
  getCoveringRange,
  getUnapprovedStatus,
  MAX_BREAK_MS,
  type CountedPunch,
  type TimeRange,
} from '@crewstamp/core';
import type { Database } from '../../data/database';
import {
  deleteEntry,
  listEntriesByExtent,
  saveEntry,
  type StoredEntry,
} from '../../data/time/entries';
import { listLinkedPunchTimes, listPunchesInRange } from '../../data/time/punches';

/** Widens `range` until it holds every entry that a punch inside it can affect. */
function findAffectedEntries(
  database: Database,
  userId: string,
  range: TimeRange,
): { range: TimeRange; entries: StoredEntry[] } {
  const entries = listEntriesByExtent(database, userId, {
    from: addToInstant(range.from, -MAX_BREAK_MS),
    to: addToInstant(range.to, MAX_BREAK_MS),
  });
  const widenedRange = getCoveringRange(range.from, [
    range.to,
    ...entries.flatMap(({ extent }) => [extent.from, extent.to]),
  ]);
  const isComplete = widenedRange.from === range.from && widenedRange.to === range.to;
  return isComplete ? { range, entries } : findAffectedEntries(database, userId, widenedRange);
}

/**
 * Derives the entries around `changedPunches` again and stores those that differ. The result equals
 * a derivation over the person's whole history. Must be called inside a commit.
 */
export function updateEntries(
  database: Database,
  { companyId, userId }: { companyId: string; userId: string },
  changedPunches: readonly Pick<CountedPunch, 'id' | 'inPunchId'>[],
): void {
  const inPunchIds = new Set(changedPunches.map((punch) => punch.inPunchId ?? punch.id));
  const [firstTime, ...otherTimes] = [...inPunchIds].flatMap((id) =>
    listLinkedPunchTimes(database, userId, id),
  );
  if (firstTime === undefined) return;

  const { range, entries } = findAffectedEntries(
    database,
    userId,
    getCoveringRange(firstTime, otherTimes),
  );
  const obsoleteEntries = new Map(entries.map((entry) => [entry.id, entry]));
  for (const derivedEntry of deriveEntries(listPunchesInRange(database, userId, range))) {
    const entry: StoredEntry = {
      ...derivedEntry,
      userId,
      status: getUnapprovedStatus(derivedEntry),
    };
    const storedEntry = obsoleteEntries.get(entry.id);
    // The status is not compared, so that an unchanged entry keeps its approval.
    const isUnchanged = isDeepStrictEqual(entry, { ...storedEntry, status: entry.status });
    if (!isUnchanged) saveEntry(database, companyId, entry);
    obsoleteEntries.delete(entry.id);
  }
  for (const id of obsoleteEntries.keys()) deleteEntry(database, id);
}
