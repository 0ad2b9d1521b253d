import {
  compareStrings,
  getCurrentFlags,
  isEntrySubmitted,
  isReviewFlag,
  TIMESHEET_DAY_COUNT,
  type RejectedPunch,
  type SyncState,
  type TimeEntry,
} from '@crewstamp/core';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Rejection, UserRecords } from '../store/records';
import { selectServerState } from '../store/selectors';
import { selectQueueItems } from '../sync/queue';
import { isPending } from '../sync/userSync';
import { getLocalDay, selectEntries } from './entries';

export interface TimesheetEntry extends TimeEntry {
  syncState: Exclude<SyncState, 'Rejected'>;
  /** True while the office has yet to decide on a flag of the entry. */
  needsReview: boolean;
  /** The number of midnights between start and end. */
  endDayOffset: number;
  /** The change of the phone's UTC offset during the entry: -60 when the clocks went back an hour. */
  clockChangeMinutes: number;
}

export interface TimesheetRejection extends Pick<
  RejectedPunch,
  'id' | 'type' | 'siteId' | 'dismissReason'
> {
  at: string;
  rejection: Rejection;
}

export interface TimesheetDay {
  /** Midnight in the phone's time zone. */
  startAt: string;
  entries: TimesheetEntry[];
  rejectedPunches: TimesheetRejection[];
  totalMinutes: number;
}

/** Collects the ids of unsent punches, and of entries that have an unsent note. */
function collectPendingIds(records: UserRecords): ReadonlySet<string | null> {
  return new Set(
    selectQueueItems(records)
      .filter(isPending)
      .map((item) =>
        item.kind === 'Change' && item.change.type === 'Note' ? item.change.entryId : item.id,
      ),
  );
}

function listTimesheetEntries(records: UserRecords, nowMs: number): TimesheetEntry[] {
  const pendingIds = collectPendingIds(records);
  return selectEntries(records).map((entry) => {
    const start = new Date(entry.startAt);
    const end = new Date(entry.endAt ?? entry.startAt);
    const flags = getCurrentFlags(entry, nowMs);
    return {
      ...entry,
      flags,
      needsReview:
        entry.status !== 'Voided' && !isEntrySubmitted(entry.status) && flags.some(isReviewFlag),
      syncState:
        pendingIds.has(entry.id) || pendingIds.has(entry.outPunchId) ? 'Pending' : 'Synced',
      endDayOffset: differenceInCalendarDays(end, start),
      clockChangeMinutes: start.getTimezoneOffset() - end.getTimezoneOffset(),
    };
  });
}

/** The server's list also has the punches that were made on another phone. */
function listRejectedPunches(records: UserRecords): TimesheetRejection[] {
  const serverPunches = selectServerState(records)?.rejectedPunches ?? [];
  const dismissReasons = new Map(serverPunches.map((punch) => [punch.id, punch.dismissReason]));
  const reported = serverPunches
    .filter(({ id }) => !records.punches[id]?.rejection)
    .map((punch) => ({
      ...punch,
      at: punch.at ?? punch.serverAt,
      rejection: { code: punch.rejectReason },
    }));
  const stored = Object.values(records.punches).flatMap(({ punch, rejection }) =>
    rejection && !punch.memberId
      ? { ...punch, rejection, dismissReason: dismissReasons.get(punch.id) ?? null }
      : [],
  );
  return [...reported, ...stored].sort((left, right) => compareStrings(left.at, right.at));
}

/** Returns the last 14 days, newest first, plus any later day and any earlier day with an open entry. */
export function buildTimesheet(records: UserRecords, nowMs: number): TimesheetDay[] {
  const days = new Map<string, TimesheetDay>();
  function ensureDay(timeMs: number): TimesheetDay {
    const startAt = getLocalDay(timeMs).from;
    const day = days.get(startAt) ?? { startAt, entries: [], rejectedPunches: [], totalMinutes: 0 };
    days.set(startAt, day);
    return day;
  }

  const firstDay = ensureDay(addDays(nowMs, 1 - TIMESHEET_DAY_COUNT).getTime());
  for (let offset = 1; offset < TIMESHEET_DAY_COUNT; offset++)
    ensureDay(addDays(firstDay.startAt, offset).getTime());

  for (const entry of listTimesheetEntries(records, nowMs)) {
    if (entry.startAt < firstDay.startAt && entry.endAt !== null) continue;
    const day = ensureDay(Date.parse(entry.startAt));
    day.entries.push(entry);
    day.totalMinutes += entry.minutes;
  }
  for (const punch of listRejectedPunches(records)) {
    if (punch.at >= firstDay.startAt) ensureDay(Date.parse(punch.at)).rejectedPunches.push(punch);
  }
  return [...days.values()].sort((left, right) => compareStrings(right.startAt, left.startAt));
}
