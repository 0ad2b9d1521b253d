import { getCoveringRange, isEntrySubmitted, mergePunches } from '@crewstamp/core';
import type { Database } from '../../data/database';
import { listEntriesByExtent, type StoredEntry } from '../../data/time/entries';
import { findPunchSummary, listPunchesInRange, savePunchNote } from '../../data/time/punches';
import type { PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { updateEntries } from './entryUpdates';

/** A phone can know an entry by the id of a punch that has since been merged or paired. */
function findEntryOfPunch(
  database: Database,
  userId: string,
  punchId: string,
): StoredEntry | undefined {
  const punch = findPunchSummary(database, punchId);
  if (punch?.userId !== userId) return undefined;
  const entries = listEntriesByExtent(database, userId, { from: punch.at, to: punch.at });
  const range = getCoveringRange(
    punch.at,
    entries.map(({ extent }) => extent.from),
  );
  const groups = mergePunches(listPunchesInRange(database, userId, range));
  const keptId = groups.find(({ members }) => members.some(({ id }) => id === punchId))?.kept.id;
  return entries.find(({ id, outPunchId }) => id === keptId || outPunchId === keptId);
}

export function setEntryNote(
  { database }: ServerContext,
  caller: PhoneCaller,
  entryId: string,
  note: string,
): Promise<void> {
  return database.commit(() => {
    const entry = requireRecord(findEntryOfPunch(database, caller.userId, entryId));
    if ((entry.note ?? '') === note) return;
    if (isEntrySubmitted(entry.status)) throw new ApiError('EntryLocked');
    savePunchNote(database, entry.id, note, caller.isHandover);
    updateEntries(database, caller, [requireRecord(findPunchSummary(database, entry.id))]);
  });
}
