import { HOUR_MS } from '../../durations';
import { ENTRY_FLAGS, type DerivedEntry, type EntryFlag, type EntryStatus } from './schemas';

export const MAX_ENTRY_DURATION_MS = 16 * HOUR_MS;
const INFORMATIONAL_FLAGS: readonly EntryFlag[] = ['SyncedLate', 'NoLocation'];

export function isReviewFlag(flag: EntryFlag): boolean {
  return !INFORMATIONAL_FLAGS.includes(flag);
}

/** Returns `flags` plus each flag whose condition is true, without duplicates and in fixed order. */
export function addFlags(
  flags: readonly EntryFlag[],
  conditions: Partial<Record<EntryFlag, boolean>>,
): EntryFlag[] {
  return ENTRY_FLAGS.filter((flag) => conditions[flag] || flags.includes(flag));
}

/** Adds the flag that depends on the current time and therefore cannot be stored. */
export function getCurrentFlags(
  entry: Pick<DerivedEntry, 'startAt' | 'endAt' | 'flags'>,
  nowMs: number,
): EntryFlag[] {
  const isOverdue =
    entry.endAt === null && nowMs - Date.parse(entry.startAt) > MAX_ENTRY_DURATION_MS;
  return addFlags(entry.flags, { MissingClockOut: isOverdue });
}

/** The status of an entry that the office has not approved. */
export function getUnapprovedStatus(
  entry: Pick<DerivedEntry, 'endAt' | 'flags' | 'correction'>,
): EntryStatus {
  if (entry.correction === 'Voided') return 'Voided';
  if (entry.flags.some(isReviewFlag)) return 'NeedsReview';
  return entry.endAt === null ? 'Open' : 'Closed';
}

/** The note of a submitted entry is locked. */
export function isEntrySubmitted(status: EntryStatus): boolean {
  return status === 'Approved' || status === 'Exported';
}
