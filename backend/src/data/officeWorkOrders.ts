import type { OfficeWorkOrder, Page, WorkOrdersQuery } from '@crewstamp/core/office';
import type { Database } from './database';
import { selectPage } from './pagination';
import { WORK_ORDER_COLUMNS, WORK_ORDER_TABLES, type StoredWorkOrder } from './workOrders';

export type NamedWorkOrder = StoredWorkOrder & OfficeWorkOrder;
export type JobOrder = NamedWorkOrder & { weekIndex: number };

export const IS_OPEN = "status IN ('Assigned', 'InProgress')";
const LEAD_ID = `(
  SELECT user_id FROM job_leads JOIN work_orders AS led USING (job_id)
  WHERE job_leads.job_id = work_orders.job_id AND replaced_at IS NULL
    AND +led.assignee_id = user_id AND led.status <> 'Cancelled')`;
export const NAMED_COLUMNS = `${WORK_ORDER_COLUMNS}, series_id AS seriesId, display_name AS assigneeName,
  sites.name AS siteName, clients.name AS clientName, ${LEAD_ID} AS leadId`;
export const NAMED_TABLES = `${WORK_ORDER_TABLES}
  JOIN clients ON clients.id = client_id
  JOIN users ON users.id = assignee_id
  LEFT JOIN series_jobs USING (job_id)`;

// The bound on start_at is implied by the one on end_at. It lets the indexes skip older orders.
export const ENDS_AFTER_FROM = `end_at > @from AND start_at >= (
  SELECT date(unixepoch(@from) - max(unixepoch(end_at) - unixepoch(start_at)), 'unixepoch')
  FROM work_orders WHERE company_id = @companyId)`;

// The subqueries run once, so an order that does not match is skipped before its joins.
const MATCHES_SEARCH = `instr(work_orders.search_text, @search)
  OR assignee_id IN (
    SELECT id FROM users WHERE company_id = @companyId AND instr(search_text, @search))
  OR site_id IN (
    SELECT sites.id FROM sites JOIN clients ON clients.id = client_id
    WHERE sites.company_id = @companyId
      AND (instr(sites.search_text, @search) OR instr(clients.search_text, @search)))`;

export function findNamedWorkOrderBy(
  database: Database,
  companyId: string,
  column: 'id' | 'external_ref',
  value: string,
): NamedWorkOrder | undefined {
  return database.getRow(
    `SELECT ${NAMED_COLUMNS} FROM ${NAMED_TABLES}
     WHERE work_orders.company_id = @companyId AND work_orders.${column} = @value`,
    { companyId, value },
  );
}

/** `query.from` and `query.to` are instants here, and `to` is exclusive. */
export function selectWorkOrdersPage(
  database: Database,
  companyId: string,
  query: WorkOrdersQuery,
): Page<NamedWorkOrder> {
  return selectPage<NamedWorkOrder>(
    database,
    query,
    {
      columns: NAMED_COLUMNS,
      from: NAMED_TABLES,
      where: [
        // The unary plus keeps SQLite from preferring the company's index to the assignee's.
        `${query.assigneeId ? '+' : ''}work_orders.company_id = @companyId`,
        query.assigneeId && 'assignee_id = @assigneeId',
        query.siteId && 'site_id = @siteId',
        query.status && 'status = @status',
        query.open !== undefined && (query.open ? IS_OPEN : `NOT ${IS_OPEN}`),
        query.from && ENDS_AFTER_FROM,
        query.to && 'start_at < @to',
        query.search && MATCHES_SEARCH,
      ],
      parameters: { ...query, companyId },
      sortColumn: 'start_at',
      idColumn: 'work_orders.id',
    },
    (row) => row,
  );
}

/** Lists the orders of a job, and with `includeFollowing` those of its series' later weeks. */
export function listJobOrders(
  database: Database,
  companyId: string,
  jobId: string,
  { includeFollowing = false } = {},
): JobOrder[] {
  return database.getRows(
    `SELECT ${NAMED_COLUMNS}, coalesce(week_index, 0) AS weekIndex FROM ${NAMED_TABLES}
     WHERE +work_orders.company_id = @companyId AND job_id IN (
       SELECT @jobId
       UNION
       SELECT later.job_id FROM series_jobs AS first JOIN series_jobs AS later USING (series_id)
       WHERE @includeFollowing AND first.job_id = @jobId AND later.week_index > first.week_index)
     ORDER BY week_index, users.search_text`,
    { companyId, jobId, includeFollowing: Number(includeFollowing) },
  );
}
