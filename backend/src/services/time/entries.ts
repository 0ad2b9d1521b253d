import {
  APPROVED_FIELDS,
  getCurrentFlags,
  getUnapprovedStatus,
  MAX_ENTRY_DURATION_MS,
  toInstant,
  type TimeEntry,
  type TimeRange,
} from '@crewstamp/core';
import {
  getLocalDate,
  getRangeOfDates,
  getUtcOffsetMinutes,
  type OfficeTimeEntry,
  type Page,
  type SeenEntry,
  type TimeEntriesQuery,
} from '@crewstamp/core/office';
import { listTimeZones } from '../../data/company/companies';
import type { Database } from '../../data/database';
import type { StoredEntry } from '../../data/time/entries';
import { findNamedEntry, selectEntriesPage, type NamedEntry } from '../../data/time/officeEntries';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { hashSha256 } from '../identifiers';

export const EARLIEST_DATE = '1899-01-01';
export const LATEST_DATE = '3000-12-31';
const VERSION_LENGTH = 16;

function getEntryVersion(entry: StoredEntry): string {
  const values = [APPROVED_FIELDS.map((field) => entry[field]), entry.flags, entry.correction];
  return hashSha256(JSON.stringify(values)).slice(0, VERSION_LENGTH);
}

export function toTimeEntry({ extent, ...entry }: StoredEntry, nowMs: number): TimeEntry {
  const flags = getCurrentFlags(entry, nowMs);
  const status = entry.status === 'Open' ? getUnapprovedStatus({ ...entry, flags }) : entry.status;
  return { ...entry, flags, status, exported: status === 'Exported' };
}

export function toOfficeTimeEntry(entry: NamedEntry, nowMs: number): OfficeTimeEntry {
  const { startAt, endAt, userName, siteName, timeZone } = entry;
  return {
    ...toTimeEntry(entry, nowMs),
    userName,
    siteName,
    timeZone,
    version: getEntryVersion(entry),
    workDate: getLocalDate(startAt, timeZone),
    clockChangeMinutes:
      endAt === null
        ? 0
        : getUtcOffsetMinutes(endAt, timeZone) - getUtcOffsetMinutes(startAt, timeZone),
  };
}

/** Throws a 409 when the entry has changed since the caller saw `version`. */
export function requireSeenEntry(
  { database }: ServerContext,
  { companyId }: OfficeCaller,
  { id, version }: SeenEntry,
): NamedEntry {
  const entry = requireRecord(findNamedEntry(database, companyId, id));
  if (version !== undefined && version !== getEntryVersion(entry)) {
    throw new ApiError('InvalidTransition', {
      message: `version is ${version}, but the entry is at version ${getEntryVersion(entry)}.`,
    });
  }
  return entry;
}

export function getTimeEntry(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): OfficeTimeEntry {
  return toOfficeTimeEntry(
    requireRecord(findNamedEntry(context.database, caller.companyId, id)),
    context.getTime(),
  );
}

/** Returns the instants that the dates `from` and `to` span in each time zone of the company. */
export function getRangesByTimeZone(
  database: Database,
  companyId: string,
  { from = EARLIEST_DATE, to = LATEST_DATE }: { from?: string; to?: string },
): Record<string, TimeRange> {
  return Object.fromEntries(
    listTimeZones(database, companyId).map((timeZone) => [
      timeZone,
      getRangeOfDates(from, to, timeZone),
    ]),
  );
}

/** An open entry that started before the returned instant needs review. */
export function getOverdueBefore(context: ServerContext): string {
  return toInstant(context.getTime() - MAX_ENTRY_DURATION_MS);
}

export function listTimeEntries(
  context: ServerContext,
  { companyId }: OfficeCaller,
  query: TimeEntriesQuery,
): Page<OfficeTimeEntry> {
  const nowMs = context.getTime();
  const page = selectEntriesPage(context.database, companyId, {
    ...query,
    rangesByTimeZone: getRangesByTimeZone(context.database, companyId, query),
    overdueBefore: getOverdueBefore(context),
  });
  return { ...page, items: page.items.map((entry) => toOfficeTimeEntry(entry, nowMs)) };
}
