import { HOUR_MS, MINUTE_MS, toInstant } from '../../durations';
import type { DerivedEntry } from '../entries/schemas';
import { MAX_BREAK_MS } from '../entries/entryTimes';
import { isDuplicatePunch, sortPunches, type CountedPunch, type MergeKey } from './merge';
import { getEntryPunches } from '../entries/overlay';

/** A clock-out later than this after the clock-in makes the app ask whether it was forgotten. */
export const LONG_SHIFT_MS = 10 * HOUR_MS;

export type ClockState =
  | { status: 'Off' }
  | { status: 'ClockedIn'; entry: DerivedEntry }
  /** `entry` is the one that the break ended. */
  | { status: 'OnBreak'; entry: DerivedEntry; since: string };

type PunchDecision =
  | { action: 'Record' }
  | { action: 'Merge'; into: CountedPunch }
  | { action: 'RefuseAlreadyIn'; entry: DerivedEntry }
  | { action: 'RefuseAlreadyOut' };

/** `entries` must be oldest first. Two phones can leave several open; the latest is returned. */
export function findOpenEntry<Entry extends DerivedEntry>(
  entries: readonly Entry[],
): Entry | undefined {
  return entries.filter((entry) => entry.endAt === null).at(-1);
}

function findPrecedingPunch(
  entries: readonly DerivedEntry[],
  at: string,
): CountedPunch | undefined {
  // An older punch affects neither a break nor the merge.
  const earliestAt = toInstant(Date.parse(at) - MAX_BREAK_MS);
  const recentPunches = entries
    .filter(
      (entry) => entry.correction !== 'Voided' && (entry.endAt ?? entry.startAt) >= earliestAt,
    )
    .flatMap(getEntryPunches)
    .filter((punch) => punch.at >= earliestAt && punch.at <= at);
  return sortPunches(recentPunches).at(-1);
}

/** `endedBreakPunchId` is the break punch after which the worker chose "End day". */
export function getClockState(
  entries: readonly DerivedEntry[],
  nowMs: number,
  endedBreakPunchId: string | null = null,
): ClockState {
  const openEntry = findOpenEntry(entries);
  if (openEntry) return { status: 'ClockedIn', entry: openEntry };

  const punch = findPrecedingPunch(entries, toInstant(nowMs));
  if (punch?.reason !== 'Break' || punch.id === endedBreakPunchId) return { status: 'Off' };
  const entry = entries.find(({ outPunchId }) => outPunchId === punch.id);
  return entry ? { status: 'OnBreak', entry, since: punch.at } : { status: 'Off' };
}

/** Applies the 60-second merge, then alternation, to a punch that is about to be made. */
export function decidePunch(entries: readonly DerivedEntry[], punch: MergeKey): PunchDecision {
  const previous = findPrecedingPunch(entries, punch.at);
  if (previous && isDuplicatePunch(previous, punch)) return { action: 'Merge', into: previous };

  const openEntry = findOpenEntry(entries);
  if (punch.type === 'In' && openEntry) return { action: 'RefuseAlreadyIn', entry: openEntry };
  if (punch.type === 'Out' && !openEntry) return { action: 'RefuseAlreadyOut' };
  return { action: 'Record' };
}

/** The time worked from `sinceMs` to `nowMs`. Closed entries count in whole minutes. */
export function sumWorkedMs(
  entries: readonly DerivedEntry[],
  sinceMs: number,
  nowMs: number,
): number {
  let totalMs = 0;
  for (const { startAt, endAt, correction } of entries) {
    if (correction === 'Voided') continue;
    const endMs = endAt === null ? nowMs : Date.parse(endAt);
    const durationMs = Math.max(0, endMs - Math.max(Date.parse(startAt), sinceMs));
    totalMs += endAt === null ? durationMs : durationMs - (durationMs % MINUTE_MS);
  }
  return totalMs;
}
