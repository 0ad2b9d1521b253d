import { isDeepStrictEqual } from 'node:util';
import {
  addToInstant,
  deriveEntries,
  getCoveringRange,
  getUnapprovedStatus,
  MAX_BREAK_MS,
  type CountedPunch,
  type EntryWithExtent,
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

function widenRange(range: TimeRange, entries: readonly EntryWithExtent[]): TimeRange {
  return getCoveringRange(range.from, [
    range.to,
    ...entries.flatMap(({ extent }) => [extent.from, extent.to]),
  ]);
}

/** Widens `range` until it holds every entry that a punch inside it can affect, and derives those. */
function deriveAffectedEntries(
  database: Database,
  userId: string,
  range: TimeRange,
): { storedEntries: StoredEntry[]; derivedEntries: EntryWithExtent[] } {
  const storedEntries = listEntriesByExtent(database, userId, {
    from: addToInstant(range.from, -MAX_BREAK_MS),
    to: addToInstant(range.to, MAX_BREAK_MS),
  });
  const storedRange = widenRange(range, storedEntries);
  if (!isDeepStrictEqual(storedRange, range))
    return deriveAffectedEntries(database, userId, storedRange);

  // An entry that is now open extends past its punches, and can overlap later entries.
  const derivedEntries = deriveEntries(listPunchesInRange(database, userId, range));
  const derivedRange = widenRange(range, derivedEntries);
  if (!isDeepStrictEqual(derivedRange, range))
    return deriveAffectedEntries(database, userId, derivedRange);
  return { storedEntries, derivedEntries };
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

  const { storedEntries, derivedEntries } = deriveAffectedEntries(
    database,
    userId,
    getCoveringRange(firstTime, otherTimes),
  );
  const obsoleteEntries = new Map(storedEntries.map((entry) => [entry.id, entry]));
  for (const derivedEntry of derivedEntries) {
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
