import type { TimeRange } from '@crewstamp/core';
import type { OfficeTimeEntry, Page, TimeEntriesQuery } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database } from '../database';
import { selectPage } from '../pagination';
import { defineNameField } from '../search/searchFields';
import { planSearch, type SearchedList } from '../search/searchPlan';
import { ENTRY_COLUMNS, toStoredEntry, type EntryRow, type StoredEntry } from './entries';

type EntryNames = Pick<OfficeTimeEntry, 'userName' | 'siteName' | 'timeZone'>;
export type NamedEntry = StoredEntry & EntryNames;

export interface EntryFilter extends TimeEntriesQuery {
  /** The instants that `from` and `to` stand for in each time zone of the company; `to` is exclusive. */
  rangesByTimeZone: Record<string, TimeRange>;
  /** An open entry that started before this instant needs review. */
  overdueBefore: string;
}

export const TIME_ZONE = 'coalesce(users.time_zone, companies.time_zone)';
const NAMED_ENTRY_COLUMNS = `${ENTRY_COLUMNS}, display_name AS userName, sites.name AS siteName, ${TIME_ZONE} AS timeZone`;
const NAME_JOINS = `
  JOIN users ON users.id = entry.user_id
  JOIN companies ON companies.id = entry.company_id
  LEFT JOIN sites ON sites.id = entry.site_id`;
/** `@ranges` is a JSON object of ranges by time zone. */
export const IS_IN_ZONED_RANGE = `start_at >= @ranges -> ${TIME_ZONE} ->> 'from' AND start_at < @ranges -> ${TIME_ZONE} ->> 'to'`;
export const CURRENT_STATUS =
  "iif(end_at IS NULL AND start_at < @overdueBefore, 'NeedsReview', status)";
const STARTS_IN_RANGE = 'start_at >= @earliestStart AND start_at < @latestStart';
const SEARCHED_LIST: SearchedList = {
  fields: [
    defineNameField('time_entries', 'user_id', 'users', 'extent_to >= @earliestStart'),
    defineNameField('time_entries', 'site_id', 'sites', STARTS_IN_RANGE),
  ],
};

function toNamedEntry(row: EntryRow & EntryNames): NamedEntry {
  return {
    ...toStoredEntry(row),
    userName: row.userName,
    siteName: row.siteName,
    timeZone: row.timeZone,
  };
}

export function findNamedEntry(
  database: Database,
  companyId: string,
  id: string,
): NamedEntry | undefined {
  const row = database.getRow<EntryRow & EntryNames>(
    `SELECT ${NAMED_ENTRY_COLUMNS} FROM time_entries AS entry ${NAME_JOINS}
     WHERE entry.company_id = @companyId AND entry.id = @id`,
    { companyId, id },
  );
  return row && toNamedEntry(row);
}

function isUnresolved({ status }: EntryFilter): boolean {
  return status === 'Open' || status === 'NeedsReview';
}

function isUnexported({ status }: EntryFilter): boolean {
  return status === 'Closed' || status === 'Approved';
}

/** Without a hint the planner scans the whole company in start order to avoid a sort. */
function chooseIndex(filter: EntryFilter): string {
  if (filter.userId) return 'time_entries_by_user';
  if (filter.siteId) return 'time_entries_list_by_site';
  if (isUnexported(filter)) return 'time_entries_unexported';
  return isUnresolved(filter) ? 'time_entries_unresolved' : 'time_entries_by_start';
}

export function selectEntriesPage(
  database: Database,
  companyId: string,
  filter: EntryFilter,
): Page<NamedEntry> {
  const ranges = Object.values(filter.rangesByTimeZone);
  const { condition, candidates, parameters } = planSearch(database, SEARCHED_LIST, {
    ...filter,
    companyId,
    ranges: JSON.stringify(filter.rangesByTimeZone),
    earliestStart: ranges
      .map(({ from }) => from)
      .sort()
      .at(0),
    latestStart: ranges
      .map(({ to }) => to)
      .sort()
      .at(-1),
  });
  const indexClause = buildIndexClause(candidates, chooseIndex(filter));

  return selectPage(
    database,
    filter,
    {
      columns: NAMED_ENTRY_COLUMNS,
      from: `time_entries AS entry ${indexClause} ${NAME_JOINS}`,
      where: [
        `entry.company_id = @companyId AND ${STARTS_IN_RANGE}`,
        candidates && `entry.rowid IN ${CANDIDATE_ROW_IDS}`,
        condition,
        IS_IN_ZONED_RANGE,
        filter.userId && 'user_id = @userId AND extent_to >= @earliestStart',
        filter.siteId && 'site_id = @siteId',
        filter.status && `${CURRENT_STATUS} = @status`,
        isUnexported(filter) && "status IN ('Closed', 'Approved') AND status = @status",
        isUnresolved(filter) && "status IN ('Open', 'NeedsReview')",
      ],
      parameters,
      sortColumn: 'start_at',
      idColumn: 'entry.id',
      defaultOrder: 'desc',
    },
    toNamedEntry,
  );
}
