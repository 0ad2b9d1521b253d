import { addToInstant, MAX_BREAK_MS, MAX_ENTRY_DURATION_MS } from '@crewstamp/core';
import {
  LATE_THRESHOLD_MS,
  STALE_SYNC_THRESHOLD_MS,
  type Page,
  type Presence,
  type PresenceQuery,
} from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS, findCandidates } from '../search/candidates';
import type { Database, SqlParameters, WithIntegerBooleans } from '../database';
import { ENDS_AFTER_FROM } from '../workOrders/officeWorkOrders';
import { selectPage } from '../pagination';
import { findSearchCandidates } from '../search/searchIndex';

/** Lower than for other lists, because each candidate costs several lookups. */
const MAX_CANDIDATE_COUNT = 600;
const IS_DUE = `status = 'Assigned' AND ${ENDS_AFTER_FROM} AND start_at < @lateBefore`;

// These two subqueries select the same entry as getClockState does on the phone.
const OPEN_ENTRY_ROW = `
  SELECT rowid FROM time_entries INDEXED BY time_entries_open
  WHERE company_id = @companyId AND user_id = users.id AND end_at IS NULL
  ORDER BY start_at DESC LIMIT 1`;

const BREAK_ENTRY_ROW = `
  SELECT iif(out_reason = 'Break', rowid, NULL) FROM time_entries INDEXED BY time_entries_by_user
  WHERE user_id = users.id AND extent_to >= @earliestBreakAt AND end_at >= @earliestBreakAt
    AND correction IS NOT 'Voided'
  ORDER BY end_at DESC LIMIT 1`;

// A clock-in that names no order leaves the order Assigned, so time at its site also counts as arrival.
const LATE_ORDER_ROW = `
  SELECT rowid FROM work_orders AS due INDEXED BY work_orders_by_assignee_and_start
  WHERE assignee_id = users.id AND ${IS_DUE}
    AND (entry.site_id IS NULL OR entry.site_id <> due.site_id)
    AND NOT EXISTS (
      SELECT 1 FROM time_entries INDEXED BY time_entries_by_user
      WHERE user_id = users.id AND extent_to >= due.start_at AND site_id = due.site_id)
  ORDER BY start_at LIMIT 1`;

const STATUS = `
  CASE
    WHEN entry.end_at IS NOT NULL THEN 'OnBreak'
    WHEN entry.id IS NOT NULL THEN 'Working'
    WHEN late_order.id IS NOT NULL THEN 'Late'
    ELSE 'Off'
  END`;

/** Returns queries for the ids of the people who can meet the filter. Most people can be Off. */
function listUserIdQueries({ siteId, status }: PresenceQuery): string[] {
  const dueAssignees = `SELECT assignee_id AS user_id FROM work_orders WHERE company_id = @companyId AND ${IS_DUE}`;
  if (siteId) {
    return [
      `SELECT assignee_id AS user_id FROM work_orders INDEXED BY work_orders_list_by_site
       WHERE company_id = @companyId AND site_id = @siteId AND ${IS_DUE}`,
      `SELECT user_id FROM time_entries INDEXED BY time_entries_list_by_site
       WHERE site_id = @siteId AND (end_at IS NULL OR end_at >= @earliestBreakAt)`,
    ];
  }
  const entryUsers = 'SELECT user_id FROM time_entries WHERE company_id = @companyId';
  if (status === 'Late') return [dueAssignees];
  if (status === 'OnBreak')
    return [`${entryUsers} AND out_reason = 'Break' AND end_at >= @earliestBreakAt`];
  if (status === 'Working') return [`${entryUsers} AND end_at IS NULL`];
  return [];
}

function findFilterCandidates(
  database: Database,
  query: PresenceQuery,
  parameters: SqlParameters,
): string | undefined {
  const queries = listUserIdQueries(query).map(
    (userIds) => `SELECT users.rowid FROM (${userIds}) CROSS JOIN users ON users.id = user_id`,
  );
  if (queries.length === 0) return undefined;
  return findCandidates(database, queries, parameters, MAX_CANDIDATE_COUNT);
}

function toPresence(row: WithIntegerBooleans<Presence>): Presence {
  return {
    ...row,
    isClockOutMissing: Boolean(row.isClockOutMissing),
    isSyncStale: Boolean(row.isSyncStale),
  };
}

/** Lists active workers and subcontractors. Each costs a few index lookups, whatever their history. */
export function selectPresencePage(
  database: Database,
  companyId: string,
  query: PresenceQuery,
  now: string,
): Page<Presence> {
  const parameters = {
    companyId,
    from: now,
    status: query.status,
    siteId: query.siteId,
    earliestBreakAt: addToInstant(now, -MAX_BREAK_MS),
    lateBefore: addToInstant(now, -LATE_THRESHOLD_MS),
    overdueBefore: addToInstant(now, -MAX_ENTRY_DURATION_MS),
    staleBefore: addToInstant(now, -STALE_SYNC_THRESHOLD_MS),
  };
  const candidates =
    findSearchCandidates(database, 'users', query.search) ??
    findFilterCandidates(database, query, parameters);
  // A sort would look up the status of every candidate. A scan by name stops when the page is full.
  const indexClause = buildIndexClause(candidates, 'users_by_name', query.limit);

  return selectPage(
    database,
    query,
    {
      columns: `
        users.id, display_name AS displayName, phone, ${STATUS} AS status,
        coalesce(users.time_zone, (SELECT time_zone FROM companies WHERE id = @companyId)) AS timeZone,
        coalesce(entry.end_at, entry.start_at, late_order.start_at) AS since,
        sites.id AS siteId, sites.name AS siteName, late_order.title AS lateOrderTitle,
        entry.end_at IS NULL AND entry.start_at < @overdueBefore AS isClockOutMissing,
        last_sync_at AS lastSyncAt, coalesce(last_sync_at < @staleBefore, TRUE) AS isSyncStale`,
      from: `
        users ${indexClause}
        LEFT JOIN time_entries AS entry
          ON entry.rowid = coalesce((${OPEN_ENTRY_ROW}), (${BREAK_ENTRY_ROW}))
        LEFT JOIN work_orders AS late_order ON late_order.rowid = (${LATE_ORDER_ROW})
        LEFT JOIN sites ON sites.id = coalesce(entry.site_id, late_order.site_id)
        LEFT JOIN devices ON devices.rowid = (
          SELECT rowid FROM devices WHERE last_user_id = users.id ORDER BY last_sync_at DESC LIMIT 1)`,
      where: [
        "users.company_id = @companyId AND active AND role <> 'Admin'",
        candidates && `users.rowid IN ${CANDIDATE_ROW_IDS}`,
        query.status && `${STATUS} = @status`,
        query.siteId && 'coalesce(entry.site_id, late_order.site_id) = @siteId',
      ],
      parameters: { ...parameters, candidates },
      sortColumn: 'users.search_text',
      idColumn: 'users.id',
      searchColumns: ['users.search_text'],
    },
    toPresence,
  );
}
