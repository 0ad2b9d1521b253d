import { isEntrySubmitted } from '@crewstamp/core';
import { findEntry } from '../../data/time/entries';
import { findPunchSummary, savePunchNote } from '../../data/time/punches';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { findEntryTrace, updateEntries } from './entryUpdates';

export function setEntryNote(
  { database }: ServerContext,
  caller: PhoneCaller,
  entryId: string,
  note: string,
): Promise<void> {
  return database.commit(() => {
    const trace = requireRecord(findEntryTrace(database, caller.userId, entryId));
    const entry = requireRecord(findEntry(database, caller.userId, trace.entry.id));
    if ((entry.note ?? '') === note) return;
    if (isEntrySubmitted(entry.status) || entry.correction) throw new ApiError('EntryLocked');
    savePunchNote(database, entry.id, note, caller.isHandover);
    updateEntries(database, caller, [requireRecord(findPunchSummary(database, entry.id))]);
  });
}
