import type { ReportGrouping } from '@crewstamp/core/office';
import type { Database } from '../database';
import { buildLocalDateCondition, type LocalDateBounds } from './localDates';

interface WorkTotalsFilter extends LocalDateBounds {
  groupBy: ReportGrouping;
  companyCurrency: string;
}

/** `groupId` is null for records without a site. */
type Grouped<Values> = Values & { groupId: string | null };

const GROUP_COLUMNS = { client: 'client_id', site: 'sites.id', person: 'users.id' };
const NAME_QUERIES = {
  client: 'SELECT id, name FROM clients',
  site: 'SELECT id, name FROM sites',
  person: 'SELECT id, display_name AS name FROM users',
};

export function listGroupNames(
  database: Database,
  filter: WorkTotalsFilter,
): { id: string; name: string }[] {
  return database.getRows(
    `${NAME_QUERIES[filter.groupBy]} WHERE company_id = @companyId ORDER BY search_text, id`,
    filter,
  );
}

export function sumPlannedTime(
  database: Database,
  filter: WorkTotalsFilter,
): Grouped<{ minutes: number }>[] {
  return database.getRows(
    `SELECT ${GROUP_COLUMNS[filter.groupBy]} AS groupId,
       sum((unixepoch(end_at) - unixepoch(start_at)) / 60) AS minutes
     FROM work_orders CROSS JOIN users ON users.id = assignee_id CROSS JOIN sites ON sites.id = site_id
     WHERE work_orders.company_id = @companyId AND status <> 'Cancelled'
       AND ${buildLocalDateCondition('start_at')}
     GROUP BY groupId`,
    filter,
  );
}

export function sumWorkedTime(
  database: Database,
  filter: WorkTotalsFilter,
): Grouped<{ minutes: number }>[] {
  return database.getRows(
    `SELECT ${GROUP_COLUMNS[filter.groupBy]} AS groupId, sum(minutes) AS minutes
     FROM time_entries CROSS JOIN users ON users.id = user_id LEFT JOIN sites ON sites.id = site_id
     WHERE time_entries.company_id = @companyId AND minutes > 0 AND status <> 'Voided'
       AND ${buildLocalDateCondition('start_at')}
     GROUP BY groupId`,
    filter,
  );
}

/** Sums by rate. Billed time has the rate at which it was billed, and other time the current one. */
export function sumApprovedTime(
  database: Database,
  filter: WorkTotalsFilter,
): Grouped<{ minutes: number; hourlyRateMinor: number | null; currency: string }>[] {
  return database.getRows(
    `SELECT ${GROUP_COLUMNS[filter.groupBy]} AS groupId,
       coalesce(line.hourly_rate_minor, work_orders.hourly_rate_minor, clients.hourly_rate_minor)
         AS hourlyRateMinor,
       coalesce(line.currency, @companyCurrency) AS currency, sum(approved.minutes) AS minutes
     FROM users CROSS JOIN approved_time AS approved ON approved.user_id = users.id
       LEFT JOIN sites ON sites.id = approved.site_id
       LEFT JOIN clients ON clients.id = client_id
       LEFT JOIN work_orders ON work_orders.id = approved.work_order_id
       LEFT JOIN statement_lines AS line ON line.id = (
         SELECT original_line_id FROM statement_entries
         WHERE entry_id = approved.entry_id AND site_id = approved.site_id)
     WHERE users.company_id = @companyId AND NOT withdrawn
       AND ${buildLocalDateCondition('approved.start_at')}
     GROUP BY 1, 2, 3`,
    filter,
  );
}

/** An expense has the site of its work order. */
export function sumApprovedExpenses(
  database: Database,
  filter: WorkTotalsFilter,
): Grouped<{ amountMinor: number; currency: string }>[] {
  const groupColumn = { client: 'client_id', site: 'site_id', person: 'user_id' }[filter.groupBy];
  return database.getRows(
    `SELECT ${groupColumn} AS groupId, currency, sum(amount_minor) AS amountMinor
     FROM expenses LEFT JOIN work_orders ON work_orders.id = work_order_id
     WHERE expenses.company_id = @companyId AND expenses.status IN ('Approved', 'Exported')
       AND date BETWEEN @from AND @to
     GROUP BY groupId, currency`,
    filter,
  );
}
