import { isDeepStrictEqual } from 'node:util';
import { deriveEntries, type EntryWithExtent, type TimeRange } from '@crewstamp/core';
import type { Database } from '../../data/database';
import { listAllIds } from '../../data/integrity';
import { listCorrectionsOfUser } from '../../data/time/corrections';
import { listEntriesByExtent, type StoredEntry } from '../../data/time/entries';
import { listPunchesInRange } from '../../data/time/punches';
import type { Finding } from './finding';

const ALL_TIME: TimeRange = { from: '0000-01-01T00:00:00.000Z', to: '9999-12-31T23:59:59.999Z' };

function listDifferingFields(stored: StoredEntry, derived: EntryWithExtent): string[] {
  // This flag follows from approvals, not from punches and corrections.
  const flags = stored.flags.filter((flag) => flag !== 'ChangedAfterApproval');
  const storedFields: Record<string, unknown> = { ...stored, flags };
  return Object.entries(derived)
    .filter(([field, value]) => !isDeepStrictEqual(value, storedFields[field]))
    .map(([field]) => field);
}

function createMismatch(entryId: string, message: string): Finding {
  return { code: 'EntryMismatch', recordId: entryId, message };
}

function* checkEntriesOfUser(database: Database, userId: string): Iterable<Finding> {
  const storedEntries = new Map(
    listEntriesByExtent(database, userId, ALL_TIME).map((entry) => [entry.id, entry]),
  );
  const derivedEntries = deriveEntries(
    listPunchesInRange(database, userId, ALL_TIME),
    listCorrectionsOfUser(database, userId, ALL_TIME.from),
  );
  for (const derived of derivedEntries) {
    const stored = storedEntries.get(derived.id);
    if (!stored) {
      yield createMismatch(derived.id, 'The derived entry is not stored.');
      continue;
    }
    storedEntries.delete(derived.id);
    const fields = listDifferingFields(stored, derived);
    if (fields.length > 0)
      yield createMismatch(derived.id, `The stored entry differs in ${fields.join(', ')}.`);
  }
  for (const id of storedEntries.keys())
    yield createMismatch(id, 'No punch or correction yields the stored entry.');
}

/** Compares the stored entries with a new derivation from all punches and corrections. */
export function* checkEntries({ database }: { database: Database }): Iterable<Finding> {
  for (const userId of listAllIds(database, 'users')) yield* checkEntriesOfUser(database, userId);
}
