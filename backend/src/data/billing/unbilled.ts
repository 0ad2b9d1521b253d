import type { StatementExpense, StatementPreview } from '@crewstamp/core/office';
import type { Database } from '../database';
import { buildLocalDateCondition, PERSON_TIME_ZONE, type LocalDateBounds } from './localDates';

export interface UnbilledFilter extends LocalDateBounds {
  /** Null selects every client. */
  clientId: string | null;
  companyCurrency: string;
}

/** The entries that form one line of a statement. */
export interface UnbilledGroup {
  groupKey: string;
  clientId: string;
  siteName: string;
  orderTitle: string | null;
  hourlyRateMinor: number | null;
  currency: string;
  minutes: number;
  entryCount: number;
  /** These two are set when the group corrects billed time. */
  originalLineId: string | null;
  correctedNumber: number | null;
  /** The minutes of the original line and its earlier corrections. */
  billedMinutes: number;
}

export interface UnbilledEntry {
  groupKey: string;
  entryId: string;
  revision: number;
  siteId: string;
  jobId: string | null;
  userId: string;
  userName: string;
  timeZone: string;
  kind: 'Worked' | 'Changed' | 'Removed';
  startAt: string;
  endAt: string;
  /** Approved minutes less billed minutes. 0 when a change left the duration as it was billed. */
  minutes: number;
}

export type UnbilledExpense = StatementExpense & { clientId: string; revision: number };

// Billed time keeps the client, names and rate of its original line, whatever has changed since.
const UNBILLED_TIME = `
  WITH queued AS (
    SELECT queue.entry_id, queue.site_id, queue.revision, max(original_line_id) AS original_line_id,
      coalesce(sum(minutes), 0) AS billed_minutes
    FROM billing_queue AS queue LEFT JOIN statement_entries USING (entry_id, site_id)
    WHERE company_id = @companyId
    GROUP BY queue.site_id, queue.entry_id
  ), compared AS (
    SELECT entry_id AS entryId, queued.revision, queued.site_id AS siteId, job_id AS jobId,
      users.id AS userId, display_name AS userName, ${PERSON_TIME_ZONE} AS timeZone,
      approved.start_at AS startAt, approved.end_at AS endAt,
      withdrawn OR approved.site_id IS NOT queued.site_id AS isRemoved,
      approved.minutes AS approvedMinutes, billed_minutes AS billedEntryMinutes,
      line.id AS originalLineId, statements.number AS correctedNumber,
      coalesce(statements.client_id, sites.client_id) AS clientId,
      coalesce(line.site_name, sites.name) AS siteName,
      iif(line.id IS NULL, work_orders.title, line.order_title) AS orderTitle,
      coalesce(line.hourly_rate_minor, work_orders.hourly_rate_minor, clients.hourly_rate_minor)
        AS hourlyRateMinor,
      coalesce(line.currency, @companyCurrency) AS currency
    FROM queued
      CROSS JOIN approved_time AS approved USING (entry_id)
      JOIN users ON users.id = approved.user_id
      JOIN sites ON sites.id = queued.site_id
      JOIN clients ON clients.id = sites.client_id
      LEFT JOIN work_orders ON work_orders.id = approved.work_order_id
      LEFT JOIN statement_lines AS line ON line.id = queued.original_line_id
      LEFT JOIN statements ON statements.id = line.statement_id
    WHERE ${buildLocalDateCondition('approved.start_at')}
  ), unbilled AS (
    SELECT *, iif(isRemoved, 0, approvedMinutes) - billedEntryMinutes AS minutes,
      coalesce(originalLineId, json_array(siteId, orderTitle, hourlyRateMinor)) AS groupKey
    FROM compared WHERE @clientId IS NULL OR clientId = @clientId
  )`;

const INVOICEABLE_EXPENSES = `expenses
  WHERE company_id = @companyId AND (@clientId IS NULL OR client_id = @clientId)
    AND kind = 'Invoiceable' AND date <= @to`;

export function listUnbilledGroups(database: Database, filter: UnbilledFilter): UnbilledGroup[] {
  return database.getRows(
    `${UNBILLED_TIME}
     SELECT groupKey, clientId, siteName, orderTitle, hourlyRateMinor, currency, originalLineId,
       correctedNumber, sum(minutes) AS minutes, count(*) AS entryCount,
       (SELECT coalesce(sum(statement_lines.minutes), 0) FROM statement_lines
        WHERE original_line_id = originalLineId) AS billedMinutes
     FROM unbilled WHERE minutes <> 0
     GROUP BY groupKey ORDER BY correctedNumber, siteName, min(startAt), groupKey`,
    filter,
  );
}

export function listUnbilledEntries(database: Database, filter: UnbilledFilter): UnbilledEntry[] {
  return database.getRows(
    `${UNBILLED_TIME}
     SELECT groupKey, entryId, revision, siteId, jobId, userId, userName, timeZone, startAt, endAt,
       minutes, iif(originalLineId IS NULL, 'Worked', iif(isRemoved, 'Removed', 'Changed')) AS kind
     FROM unbilled ORDER BY startAt, entryId, siteId`,
    filter,
  );
}

export function listUnbilledExpenses(
  database: Database,
  filter: UnbilledFilter,
): UnbilledExpense[] {
  return database.getRows(
    `SELECT id, client_id AS clientId, revision, date, supplier, category,
       amount_minor AS amountMinor, currency
     FROM ${INVOICEABLE_EXPENSES} AND status IN ('Approved', 'Exported')
       AND NOT EXISTS (SELECT 1 FROM statement_expenses WHERE expense_id = expenses.id)
     ORDER BY date, id`,
    filter,
  );
}

export function countUndecidedExpenses(database: Database, filter: UnbilledFilter): number {
  return database.getValue(
    `SELECT count(*) FROM ${INVOICEABLE_EXPENSES} AND status = 'Submitted'`,
    filter,
  );
}

export function listUnapprovedTime(
  database: Database,
  filter: UnbilledFilter,
): StatementPreview['unapprovedTime'] {
  return database.getRows(
    `SELECT users.id AS userId, display_name AS userName, count(*) AS entryCount
     FROM time_entries JOIN users ON users.id = user_id
     WHERE time_entries.company_id = @companyId AND status NOT IN ('Approved', 'Exported', 'Voided')
       AND site_id IN (SELECT id FROM sites WHERE client_id = @clientId)
       AND ${buildLocalDateCondition('start_at')}
     GROUP BY users.id ORDER BY users.search_text`,
    filter,
  );
}
