import {
  getClockState,
  isEntrySubmitted,
  overlayPunches,
  toInstant,
  type ClockState,
  type TimeEntry,
  type TimeRange,
} from '@crewstamp/core';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { FieldServices } from '../fieldServices';
import type { UserRecords } from '../store/records';
import {
  createRecordsSelector,
  selectEffectiveChanges,
  selectEffectivePunches,
  selectServerState,
} from '../store/selectors';
import { enqueueChange } from '../sync/queue';

/** The server's entries with unsent punches and notes laid on top, oldest first. */
export const selectEntries = createRecordsSelector(
  [(records) => records.userId, selectServerState, selectEffectivePunches, selectEffectiveChanges],
  (userId, serverState, punches, changes): TimeEntry[] => {
    const notes = new Map(
      changes
        .filter((change) => change.type === 'Note')
        .map(({ entryId, note }) => [entryId, note]),
    );
    const serverEntries = serverState?.entries ?? [];
    // The overlay derives every entry again, from fewer punches than the server has.
    const entries =
      punches.length === 0 ? serverEntries : overlayPunches(userId, serverEntries, punches);
    return entries.map((entry) =>
      notes.has(entry.id) && !isEntrySubmitted(entry.status)
        ? { ...entry, note: notes.get(entry.id) || null }
        : entry,
    );
  },
);

export function selectClockState(records: UserRecords, nowMs: number): ClockState {
  return getClockState(selectEntries(records), nowMs, records.endedBreakPunchId.current);
}

/** The calendar day around `timeMs` in the phone's time zone; `to` is exclusive. */
export function getLocalDay(timeMs: number): TimeRange {
  const midnight = startOfDay(timeMs);
  return {
    from: toInstant(midnight.getTime()),
    to: toInstant(startOfDay(addDays(midnight, 1)).getTime()),
  };
}

/** An empty `note` removes the note. */
export function saveEntryNote(
  services: FieldServices,
  entryId: string,
  note: string,
): Promise<void> {
  return enqueueChange(services, { type: 'Note', entryId, note: note.trim() });
}
