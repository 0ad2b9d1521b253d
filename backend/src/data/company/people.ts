import type { Language } from '@crewstamp/core';
import type { Page, PeopleQuery, Person } from '@crewstamp/core/office';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database, WithIntegerBooleans } from '../database';
import { buildSearchText, selectPage } from '../pagination';
import { findSearchCandidates } from '../search/searchIndex';

type PersonRow = WithIntegerBooleans<Person>;

const PERSON_COLUMNS = `
  id, company_id AS companyId, display_name AS displayName, email, role, phone, language,
  time_zone AS timeZone, payroll_number AS payrollNumber, firm, external_ref AS externalRef,
  active, password_hash IS NOT NULL AS hasPassword`;

function toPerson(row: PersonRow): Person {
  return { ...row, active: Boolean(row.active), hasPassword: Boolean(row.hasPassword) };
}

export function findPersonBy(
  database: Database,
  companyId: string,
  column: 'id' | 'email' | 'external_ref',
  value: string,
): Person | undefined {
  const row = database.getRow<PersonRow>(
    `SELECT ${PERSON_COLUMNS} FROM users WHERE company_id = @companyId AND ${column} = @value`,
    { companyId, value },
  );
  return row && toPerson(row);
}

export function selectAllPeople(database: Database, companyId: string): Person[] {
  return database
    .getRows<PersonRow>(`SELECT ${PERSON_COLUMNS} FROM users WHERE company_id = @companyId`, {
      companyId,
    })
    .map(toPerson);
}

export function selectPeoplePage(
  database: Database,
  companyId: string,
  query: PeopleQuery,
): Page<Person> {
  const candidates = findSearchCandidates(database, 'users', query.search);
  return selectPage(
    database,
    query,
    {
      columns: PERSON_COLUMNS,
      from: `users ${buildIndexClause(candidates)}`,
      where: [
        'company_id = @companyId',
        candidates && `rowid IN ${CANDIDATE_ROW_IDS}`,
        query.role && 'role = @role',
        query.active !== undefined && 'active = @active',
      ],
      parameters: { companyId, candidates, role: query.role, active: Number(query.active) },
      sortColumn: 'search_text',
      idColumn: 'id',
      searchColumns: ['search_text'],
    },
    toPerson,
  );
}

export function listActiveAdministrators(database: Database, companyId: string): Person[] {
  return database
    .getRows<PersonRow>(
      `SELECT ${PERSON_COLUMNS} FROM users WHERE company_id = @companyId AND role = 'Admin' AND active`,
      { companyId },
    )
    .map(toPerson);
}

export function getPersonSearchText(person: Person): string {
  return buildSearchText(person.displayName, person.email, person.payrollNumber, person.firm);
}

export function savePerson(database: Database, person: Person): void {
  database.run(
    `INSERT INTO users (id, company_id, display_name, email, role, phone, language, time_zone,
       payroll_number, firm, external_ref, active, search_text)
     VALUES (@id, @companyId, @displayName, @email, @role, @phone, @language, @timeZone,
       @payrollNumber, @firm, @externalRef, @active, @searchText)
     ON CONFLICT (id) DO UPDATE SET
       display_name = @displayName, email = @email, role = @role, phone = @phone,
       language = @language, time_zone = @timeZone, payroll_number = @payrollNumber, firm = @firm,
       external_ref = @externalRef, active = @active, search_text = @searchText`,
    {
      ...person,
      active: Number(person.active),
      searchText: getPersonSearchText(person),
    },
  );
}

export function saveLanguage(database: Database, userId: string, language: Language): void {
  database.run('UPDATE users SET language = @language WHERE id = @userId', { userId, language });
}
