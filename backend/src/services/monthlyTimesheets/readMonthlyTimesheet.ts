import {
  addToInstant,
  compareEntries,
  countEntryMinutes,
  getElapsedMs,
  MAX_BREAK_MS,
  MAX_ENTRY_DURATION_MS,
  type Correction,
  type TimeRange,
} from '@crewstamp/core';
import {
  getCalendarMonth,
  getLocalDate,
  getRangeOfDates,
  listPeriodDates,
  type Company,
  type Person,
} from '@crewstamp/core/office';
import type { Database } from '../../data/database';
import { findSiteBy } from '../../data/company/sites';
import { listPastRoles } from '../../data/pay/pastRoles';
import { listCorrectionsOfUser } from '../../data/time/corrections';
import { listEntriesByExtent, type StoredEntry } from '../../data/time/entries';
import { getRoleAt } from '../pay/roleHistory';

export interface TimesheetSubject {
  company: Company;
  person: Person;
  /** `YYYY-MM` */
  month: string;
}

export interface TimesheetEntry extends StoredEntry {
  /** The break between this entry and the next. */
  breakMinutes: number;
}

export interface MonthlyTimesheet extends TimesheetSubject {
  timeZone: string;
  /** Only those with entries. */
  days: { date: string; entries: TimesheetEntry[] }[];
  /** Those that moved time into, within or out of the month, oldest first. */
  corrections: Correction[];
  siteNamesById: ReadonlyMap<string | null, string | undefined>;
}

/** `to` is exclusive. */
export function getRangeOfMonth({ company, person, month }: TimesheetSubject): TimeRange {
  const { from, to } = getCalendarMonth(`${month}-01`);
  return getRangeOfDates(from, to, person.timeZone ?? company.timeZone);
}

function countBreakMinutes({ outReason, endAt }: StoredEntry, next?: StoredEntry): number {
  if (outReason !== 'Break' || endAt === null || !next) return 0;
  return getElapsedMs(endAt, next.startAt) > MAX_BREAK_MS
    ? 0
    : countEntryMinutes(endAt, next.startAt);
}

/** Also lists the entries just after `range`, because one of them can end the last break. */
function listEntriesWithBreaks(
  database: Database,
  userId: string,
  range: TimeRange,
): TimesheetEntry[] {
  const to = addToInstant(range.to, MAX_ENTRY_DURATION_MS + MAX_BREAK_MS);
  return listEntriesByExtent(database, userId, { ...range, to })
    .filter(({ status }) => status !== 'Voided')
    .sort(compareEntries)
    .map((entry, index, entries) => ({
      ...entry,
      breakMinutes: countBreakMinutes(entry, entries[index + 1]),
    }));
}

export function readMonthlyTimesheet(
  database: Database,
  subject: TimesheetSubject,
): MonthlyTimesheet {
  const { company, person, month } = subject;
  const timeZone = person.timeZone ?? company.timeZone;
  const range = getRangeOfMonth(subject);
  const entries = listEntriesWithBreaks(database, person.id, range).map((entry) => ({
    ...entry,
    date: getLocalDate(entry.startAt, timeZone),
  }));
  const corrections = listCorrectionsOfUser(database, person.id, '').filter(({ before, after }) =>
    [before, after].some(
      (times) => times && getLocalDate(times.startAt, timeZone).startsWith(month),
    ),
  );
  const siteIds = new Set(
    [...entries, ...corrections.flatMap(({ before, after }) => [before, after])].flatMap(
      (times) => times?.siteId ?? [],
    ),
  );
  const lastStartAt = entries.findLast(({ date }) => date.startsWith(month))?.startAt ?? range.from;
  return {
    ...subject,
    person: { ...person, ...getRoleAt(person, listPastRoles(database, person.id), lastStartAt) },
    timeZone,
    days: listPeriodDates(getCalendarMonth(`${month}-01`))
      .map((date) => ({
        date,
        entries: entries.filter((entry) => entry.date === date),
      }))
      .filter((day) => day.entries.length > 0),
    corrections,
    siteNamesById: new Map(
      [...siteIds].map((id) => [id, findSiteBy(database, company.id, 'id', id)?.name]),
    ),
  };
}
