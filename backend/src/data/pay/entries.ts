import type { EntryStatus, TimeRange } from '@crewstamp/core';
import type { ListQuery, Page, PayEntry, PayPeriod } from '@crewstamp/core/office';
import type { Database } from '../database';
import { selectPage } from '../pagination';
import { CURRENT_STATUS, IS_IN_ZONED_RANGE } from '../time/officeEntries';
import type { RangesByTimeZone } from './payees';

interface ApprovedEntry extends PayEntry {
  siteName: string | null;
  clientName: string | null;
}

interface CurrentEntry extends Omit<PayEntry, 'endAt'> {
  inPunchId: string | null;
  endAt: string | null;
  siteName: string | null;
  status: EntryStatus;
}

interface CompanyPeriod extends PayPeriod {
  companyId: string;
}

const PAY_ENTRY_COLUMNS = `start_at AS startAt, end_at AS endAt, minutes, site_id AS siteId,
  out_site_id AS outSiteId, out_reason AS outReason, sites.name AS siteName`;

const UNEXPORTED_ENTRIES = 'time_entries AS entry INDEXED BY time_entries_unexported';
/**
 * The bounds cover the dates `from` and `to` in every time zone. The unary plus makes the planner
 * seek to the cursor of a page instead of to `from`.
 */
const IS_NEAR_PERIOD = `entry.company_id = @companyId
  AND status IN ('Closed', 'Approved') AND status = @status
  AND +entry.start_at >= date(@from, '-1 day') AND entry.start_at < date(@to, '+2 days')`;

export function listApprovedEntries(
  database: Database,
  userId: string,
  range: TimeRange,
): ApprovedEntry[] {
  return database.getRows(
    `SELECT entry_id AS id, ${PAY_ENTRY_COLUMNS}, clients.name AS clientName
     FROM approved_time
     LEFT JOIN sites ON sites.id = site_id
     LEFT JOIN clients ON clients.id = sites.client_id
     WHERE user_id = @userId AND start_at >= @from AND start_at < @to AND NOT withdrawn
     ORDER BY start_at, entry_id`,
    { userId, ...range },
  );
}

/** Lists the entries that are not voided, approved or not. */
export function listCurrentEntries(
  database: Database,
  userId: string,
  range: TimeRange,
  overdueBefore: string,
): CurrentEntry[] {
  return database.getRows(
    `SELECT entry.id, in_punch_id AS inPunchId, ${PAY_ENTRY_COLUMNS}, ${CURRENT_STATUS} AS status
     FROM time_entries AS entry LEFT JOIN sites ON sites.id = site_id
     WHERE user_id = @userId AND extent_to >= @from AND start_at >= @from AND start_at < @to
       AND entry.status <> 'Voided'
     ORDER BY start_at, entry.id`,
    { userId, ...range, overdueBefore },
  );
}

/** An upper bound, for progress bars. */
export function estimateCleanEntryCount(database: Database, period: CompanyPeriod): number {
  return database.getValue(`SELECT count(*) FROM ${UNEXPORTED_ENTRIES} WHERE ${IS_NEAR_PERIOD}`, {
    ...period,
    status: 'Closed',
  });
}

/** An entry is clean when it is closed, needs no review, and its worker has not reported it. */
export function selectCleanEntriesPage(
  database: Database,
  filter: CompanyPeriod & { ranges: RangesByTimeZone; userId?: string },
  query: ListQuery,
): Page<{ id: string }> {
  return selectPage<{ id: string }>(database, query, {
    columns: 'entry.id',
    from: `${filter.userId ? 'time_entries AS entry INDEXED BY time_entries_by_user' : UNEXPORTED_ENTRIES}
        JOIN users ON users.id = entry.user_id JOIN companies ON companies.id = entry.company_id`,
    where: [
      IS_NEAR_PERIOD,
      IS_IN_ZONED_RANGE,
      filter.userId && 'user_id = @userId',
      // Also by time, because a late crew break splits off a part that has none of the entry's ids.
      `NOT EXISTS (SELECT 1 FROM correction_requests AS request
           WHERE request.user_id = entry.user_id AND request.status = 'Open' AND request.entry_id IS NOT NULL
             AND (request.entry_id = entry.id
               OR (request.start_at < entry.end_at AND request.end_at > entry.start_at)))`,
    ],
    parameters: { ...filter, status: 'Closed', ranges: JSON.stringify(filter.ranges) },
    sortColumn: 'entry.start_at',
    idColumn: 'entry.id',
  });
}

interface ApprovedRevision {
  entryId: string;
  userId: string;
  startAt: string;
  revision: number;
}

/** Lists the entries of status `Approved` whose approved time has not changed since `changeSequence`. */
export function selectUnchangedEntriesPage(
  database: Database,
  filter: CompanyPeriod & { changeSequence: number },
  query: ListQuery,
): Page<ApprovedRevision> {
  return selectPage<ApprovedRevision>(database, query, {
    columns: 'entry.id AS entryId, entry.user_id AS userId, entry.start_at AS startAt, revision',
    from: `${UNEXPORTED_ENTRIES} JOIN approved_time ON entry_id = entry.id`,
    where: [
      IS_NEAR_PERIOD,
      `NOT EXISTS (SELECT 1 FROM payroll_changes
           WHERE user_id = entry.user_id AND sequence > @changeSequence AND start_at = entry.start_at)`,
    ],
    parameters: { ...filter, status: 'Approved' },
    sortColumn: 'entry.start_at',
    idColumn: 'entry.id',
  });
}
