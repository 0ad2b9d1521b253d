import type { TimeRange } from '@crewstamp/core';
import type { Page, Person, TimesheetsQuery } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database } from '../database';
import { selectPage } from '../pagination';
import { findSearchCandidates } from '../search/searchIndex';
import { CURRENT_STATUS, IS_IN_ZONED_RANGE, TIME_ZONE } from '../time/officeEntries';

export interface Payee extends Pick<Person, 'displayName' | 'payrollNumber' | 'role' | 'firm'> {
  userId: string;
  timeZone: string;
}

/** The instants that a span of dates stands for in each time zone of the company. */
export type RangesByTimeZone = Record<string, TimeRange>;

const PAYEE_COLUMNS = `
  users.id AS userId, display_name AS displayName, payroll_number AS payrollNumber,
  role, firm, ${TIME_ZONE} AS timeZone`;
const COMPANY_JOIN = 'JOIN companies ON companies.id = users.company_id';
const PAYEE_TABLES = `users ${COMPANY_JOIN}`;

/** Lists everyone, since a deactivated person can still be owed pay. */
export function listPayees(database: Database, companyId: string): Payee[] {
  return database.getRows(
    `SELECT ${PAYEE_COLUMNS} FROM ${PAYEE_TABLES}
     WHERE company_id = @companyId ORDER BY search_text, users.id`,
    { companyId },
  );
}

export function getPersonTimeZone(database: Database, userId: string): string {
  return database.getValue(`SELECT ${TIME_ZONE} FROM ${PAYEE_TABLES} WHERE users.id = @userId`, {
    userId,
  });
}

export function getTimeZoneOverrides(
  database: Database,
  companyId: string,
): Record<string, string> {
  return JSON.parse(
    database.getValue(
      `SELECT json_group_object(id, time_zone) FROM users
       WHERE company_id = @companyId AND time_zone IS NOT NULL`,
      { companyId },
    ),
  );
}

/** Lists the active crew, and anyone else who has an entry in the range. */
export function selectTimesheetPayeesPage(
  database: Database,
  companyId: string,
  query: TimesheetsQuery & { ranges: RangesByTimeZone; overdueBefore: string },
): Page<Payee> {
  const entriesInRange = `SELECT 1 FROM time_entries
    WHERE user_id = users.id AND extent_to >= date(@from, '-1 day') AND ${IS_IN_ZONED_RANGE}`;
  const candidates = findSearchCandidates(database, 'users', query.search);
  return selectPage<Payee>(database, query, {
    columns: PAYEE_COLUMNS,
    from: `users ${buildIndexClause(candidates)} ${COMPANY_JOIN}`,
    where: [
      'company_id = @companyId',
      candidates && `users.rowid IN ${CANDIDATE_ROW_IDS}`,
      query.userId && 'users.id = @userId',
      query.role && 'role = @role',
      query.status
        ? `EXISTS (${entriesInRange} AND ${CURRENT_STATUS} = @status)`
        : `(active AND role <> 'Admin') OR EXISTS (${entriesInRange})`,
    ],
    parameters: { ...query, companyId, candidates, ranges: JSON.stringify(query.ranges) },
    sortColumn: 'search_text',
    idColumn: 'users.id',
    searchColumns: ['search_text'],
  });
}
