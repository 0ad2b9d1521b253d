import { addToInstant, getElapsedMs, MINUTE_MS } from '../durations';
import type { DerivedEntry } from './entrySchemas';
import { MAX_ENTRY_DURATION_MS } from './flags';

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
