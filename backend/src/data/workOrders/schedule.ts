import type { TimeRange } from '@crewstamp/core';
import type { Assignee, ListQuery, Page } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database, WithIntegerBooleans } from '../database';
import {
  ENDS_AFTER_FROM,
  IS_OPEN,
  NAMED_COLUMNS,
  NAMED_TABLES,
  type NamedWorkOrder,
} from './officeWorkOrders';
import { selectPage } from '../pagination';
import { findSearchCandidates } from '../search/searchIndex';

const OVERLAPS_RANGE = `${ENDS_AFTER_FROM} AND start_at < @to`;
const IS_ASSIGNABLE = "active AND role <> 'Admin'";
const HAS_OPEN_ORDER = `EXISTS (
  SELECT 1 FROM work_orders WHERE assignee_id = users.id AND ${IS_OPEN} AND ${OVERLAPS_RANGE})`;

/** Pages through the people who can take an order, and those who still hold one within `range`. */
export function selectAssigneesPage(
  database: Database,
  companyId: string,
  query: ListQuery,
  range?: TimeRange,
): Page<Assignee> {
  const candidates = findSearchCandidates(database, 'users', query.search);
  return selectPage(
    database,
    query,
    {
      columns: 'id, display_name AS displayName, email, firm, active',
      from: `users ${buildIndexClause(candidates)}`,
      where: [
        'company_id = @companyId',
        candidates && `rowid IN ${CANDIDATE_ROW_IDS}`,
        range ? `(${IS_ASSIGNABLE}) OR ${HAS_OPEN_ORDER}` : IS_ASSIGNABLE,
      ],
      parameters: { companyId, candidates, ...range },
      sortColumn: 'search_text',
      idColumn: 'id',
      searchColumns: ['search_text'],
    },
    (row: WithIntegerBooleans<Assignee>) => ({ ...row, active: Boolean(row.active) }),
  );
}

/** Lists the assignees' orders that overlap `range` and are not cancelled, by start. */
export function listPlannedOrders(
  database: Database,
  companyId: string,
  assigneeIds: string[],
  range: TimeRange,
): (NamedWorkOrder & { crewSize: number })[] {
  return database.getRows(
    `SELECT ${NAMED_COLUMNS},
       (SELECT count(*) FROM work_orders AS crew
        WHERE crew.job_id = work_orders.job_id AND crew.status <> 'Cancelled') AS crewSize
     FROM ${NAMED_TABLES}
     WHERE +work_orders.company_id = @companyId AND status <> 'Cancelled'
       AND assignee_id IN (SELECT value FROM json_each(@assigneeIds)) AND ${OVERLAPS_RANGE}
     ORDER BY start_at, work_orders.id`,
    { companyId, assigneeIds: JSON.stringify(assigneeIds), ...range },
  );
}

export function insertSeriesJob(
  database: Database,
  job: { jobId: string; seriesId: string; weekIndex: number },
): void {
  database.run(
    'INSERT INTO series_jobs (job_id, series_id, week_index) VALUES (@jobId, @seriesId, @weekIndex)',
    job,
  );
}
