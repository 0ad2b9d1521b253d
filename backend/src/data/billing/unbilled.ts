import type { StatementExpense, StatementPreview } from '@crewstamp/core/office';
import type { Database } from '../database';
import {
  buildLastDateCondition,
  buildLocalDateCondition,
  PERSON_TIME_ZONE,
  type LocalDateBounds,
} from './localDates';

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

const BILLED_ENTRIES =
  'statement_entries WHERE entry_id = queue.entry_id AND site_id = queue.site_id';
const IS_REMOVED = '(withdrawn OR approved.site_id IS NOT queue.site_id)';

// Billing removes a row from the queue, so only one with a later revision can have been billed.
// The unary plus reads the queue in the order of approval, which is also that of `approved_time`.
const QUEUED_ENTRIES = `
  SELECT queue.entry_id, queue.site_id, queue.revision, queue.user_id, work_order_id, start_at, end_at,
    ${IS_REMOVED} AS is_removed,
    iif(queue.revision > 1, (SELECT max(original_line_id) FROM ${BILLED_ENTRIES}), NULL)
      AS original_line_id,
    iif(${IS_REMOVED}, 0, minutes)
      - iif(queue.revision > 1, (SELECT coalesce(sum(minutes), 0) FROM ${BILLED_ENTRIES}), 0)
      AS minutes
  FROM billing_queue AS queue CROSS JOIN approved_time AS approved USING (entry_id)
  WHERE +queue.company_id = @companyId
    AND (@clientId IS NULL OR queue.revision > 1
      OR queue.site_id IN (SELECT id FROM sites WHERE client_id = @clientId))
    AND ${buildLastDateCondition('start_at', 'queue.user_id')}`;

// Summed first, so that the joins of `buildPricedQuery` run once for each site and order.
const QUEUED_SUMS = `
  SELECT site_id, work_order_id, original_line_id, sum(minutes) AS minutes, count(*) AS entry_count,
    min(start_at) AS start_at
  FROM (${QUEUED_ENTRIES}) WHERE minutes <> 0
  GROUP BY site_id, work_order_id, original_line_id`;

/** Adds client, names and rate to the rows of `source`. Billed time keeps those of its original line. */
function buildPricedQuery(source: string): string {
  return `
    SELECT *, coalesce(originalLineId, json_array(site_id, orderTitle, hourlyRateMinor)) AS groupKey
    FROM (
      SELECT queued.*, job_id AS jobId, line.id AS originalLineId, statements.number AS correctedNumber,
        coalesce(statements.client_id, sites.client_id) AS clientId,
        coalesce(line.site_name, sites.name) AS siteName,
        iif(line.id IS NULL, work_orders.title, line.order_title) AS orderTitle,
        coalesce(line.hourly_rate_minor, work_orders.hourly_rate_minor, clients.hourly_rate_minor)
          AS hourlyRateMinor,
        coalesce(line.currency, @companyCurrency) AS currency
      FROM (${source}) AS queued
        CROSS JOIN sites ON sites.id = queued.site_id
        JOIN clients ON clients.id = sites.client_id
        LEFT JOIN work_orders ON work_orders.id = queued.work_order_id
        LEFT JOIN statement_lines AS line ON line.id = queued.original_line_id
        LEFT JOIN statements ON statements.id = line.statement_id)
    WHERE @clientId IS NULL OR clientId = @clientId`;
}

// Each branch has a partial index, so no exported entry is read.
const UNAPPROVED_ENTRIES = `
  SELECT user_id, site_id, start_at FROM time_entries INDEXED BY time_entries_unresolved
  WHERE company_id = @companyId AND status IN ('Open', 'NeedsReview')
  UNION ALL
  SELECT user_id, site_id, start_at FROM time_entries INDEXED BY time_entries_unexported
  WHERE company_id = @companyId AND status IN ('Closed', 'Approved') AND status = 'Closed'`;

const INVOICEABLE_EXPENSES = `expenses
  WHERE company_id = @companyId AND (@clientId IS NULL OR client_id = @clientId)
    AND kind = 'Invoiceable' AND date <= @to`;

export function listUnbilledGroups(database: Database, filter: UnbilledFilter): UnbilledGroup[] {
  return database.getRows(
    `SELECT groupKey, clientId, siteName, orderTitle, hourlyRateMinor, currency, originalLineId,
       correctedNumber, sum(minutes) AS minutes, sum(entry_count) AS entryCount,
       (SELECT coalesce(sum(statement_lines.minutes), 0) FROM statement_lines
        WHERE statement_lines.original_line_id = originalLineId) AS billedMinutes
     FROM (${buildPricedQuery(QUEUED_SUMS)})
     GROUP BY groupKey ORDER BY correctedNumber, siteName, min(start_at), groupKey`,
    filter,
  );
}

export function listUnbilledEntries(database: Database, filter: UnbilledFilter): UnbilledEntry[] {
  return database.getRows(
    `SELECT groupKey, entry_id AS entryId, revision, site_id AS siteId, jobId, user_id AS userId,
       display_name AS userName, ${PERSON_TIME_ZONE} AS timeZone, start_at AS startAt, end_at AS endAt,
       minutes, iif(originalLineId IS NULL, 'Worked', iif(is_removed, 'Removed', 'Changed')) AS kind
     FROM (${buildPricedQuery(QUEUED_ENTRIES)}) CROSS JOIN users ON users.id = user_id
     ORDER BY start_at, entry_id, site_id`,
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
     FROM (${UNAPPROVED_ENTRIES}) CROSS JOIN users ON users.id = user_id
     WHERE site_id IN (SELECT id FROM sites WHERE client_id = @clientId)
       AND ${buildLocalDateCondition('start_at')}
     GROUP BY users.id ORDER BY users.search_text`,
    filter,
  );
}
