import type { OfficeWorkOrder, Page, WorkOrdersQuery } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS, MAX_CANDIDATE_COUNT } from '../search/candidates';
import type { Database } from '../database';
import { selectJoinedPage } from '../pagination';
import {
  buildMatchingIdsQuery,
  defineNameField,
  defineOwnTextField,
  type SearchField,
} from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';
import type { SearchWord } from '../search/searchWords';
import { WORK_ORDER_COLUMNS, WORK_ORDER_TABLES, type StoredWorkOrder } from './workOrders';

export type NamedWorkOrder = StoredWorkOrder & OfficeWorkOrder;
export type JobOrder = NamedWorkOrder & { weekIndex: number };

export const IS_OPEN = "status IN ('Assigned', 'InProgress')";
const IS_CLOSED = "status IN ('Completed', 'Cancelled')";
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

const DURATION_SECONDS = 'unixepoch(end_at) - unixepoch(start_at)';
/** Must equal the bound of the partial index work_orders_by_duration. */
const LONG_ORDER_SECONDS = 43_200;

// The bound on start_at is implied by the one on end_at. It lets the indexes skip older orders.
export const ENDS_AFTER_FROM = `end_at > @from AND start_at >= (
  SELECT strftime('%Y-%m-%dT%H:%M',
    unixepoch(@from) - coalesce(max(${DURATION_SECONDS}), ${LONG_ORDER_SECONDS}), 'unixepoch')
  FROM work_orders WHERE company_id = @companyId AND ${DURATION_SECONDS} > ${LONG_ORDER_SECONDS})`;

function buildClientCondition(words: readonly SearchWord[]): string {
  return `site_id IN (SELECT id FROM sites WHERE client_id IN ${buildMatchingIdsQuery('clients', words)})`;
}

/** An order refers to its client through its site. */
const CLIENT_FIELD: SearchField = {
  table: 'clients',
  buildCondition: buildClientCondition,
  buildRowsQuery: (words) => `SELECT rowid FROM work_orders WHERE ${buildClientCondition(words)}`,
};
const SEARCHED_LIST: SearchedList = {
  table: 'work_orders',
  fields: [
    defineOwnTextField('work_orders'),
    defineNameField('work_orders', 'assignee_id', 'users'),
    defineNameField('work_orders', 'site_id', 'sites'),
    CLIENT_FIELD,
  ],
  maxCandidateCount: MAX_CANDIDATE_COUNT,
};
/** The indexes lack the searched columns, so a scan for candidates saves a row lookup per entry. */
const MAX_SORTED_COUNT = 500;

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

function chooseIndex({ assigneeId, siteId, status, open }: WorkOrdersQuery): string {
  if (assigneeId) return 'work_orders_by_assignee_and_start';
  if (siteId) return 'work_orders_list_by_site';
  return status || open !== undefined ? 'work_orders_list_by_status' : 'work_orders_list';
}

/** `query.from` and `query.to` are instants here, and `to` is exclusive. */
export function selectWorkOrdersPage(
  database: Database,
  companyId: string,
  query: WorkOrdersQuery,
): Page<NamedWorkOrder> {
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...query,
    companyId,
  });
  // Without joins, SQLite reads at most one page for each status of an IN list.
  return selectJoinedPage(database, query, {
    table: 'work_orders',
    columns: NAMED_COLUMNS,
    joinedTables: NAMED_TABLES,
    from: `work_orders ${buildIndexClause(candidates, chooseIndex(query), MAX_SORTED_COUNT)}`,
    where: [
      'company_id = @companyId',
      candidates && `rowid IN ${CANDIDATE_ROW_IDS}`,
      query.assigneeId && 'assignee_id = @assigneeId',
      query.siteId && 'site_id = @siteId',
      query.status && 'status = @status',
      query.open !== undefined && (query.open ? IS_OPEN : IS_CLOSED),
      query.from && ENDS_AFTER_FROM,
      query.to && 'start_at < @to',
      condition,
    ],
    parameters,
    sortColumn: 'start_at',
    idColumn: 'id',
  });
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
