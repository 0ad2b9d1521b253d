import { addToInstant, getElapsedMs, MINUTE_MS } from '../../durations';
import type { DerivedEntry } from './schemas';
import { MAX_ENTRY_DURATION_MS } from './flags';

export const MAX_BREAK_MS = 120 * MINUTE_MS;

export interface TimeRange {
  from: string;
  to: string;
}

/** Returns the smallest range that holds all instants. */
export function getCoveringRange(
  firstInstant: string,
  otherInstants: readonly string[],
): TimeRange {
  const range = { from: firstInstant, to: firstInstant };
  for (const instant of otherInstants) {
    if (instant < range.from) range.from = instant;
    if (instant > range.to) range.to = instant;
  }
  return range;
}

export function countEntryMinutes(startAt: string, endAt: string): number {
  return Math.max(0, Math.floor(getElapsedMs(startAt, endAt) / MINUTE_MS));
}

/**
 * A voided entry occupies no time. An open entry counts as 16 hours long, or it would overlap every
 * later entry.
 */
export function getOccupiedEnd(entry: DerivedEntry): string {
  if (entry.correction === 'Voided') return entry.startAt;
  return entry.endAt ?? addToInstant(entry.startAt, MAX_ENTRY_DURATION_MS);
}
