// A search also finds a row by the name of the person, client or site that it refers to. The SQL that
// is built here needs the parameters of `prepareNameSearch`.
import { normalizeForSearch } from '@crewstamp/core';
import type { Database } from '../database';
import { findSearchCandidates, type SearchFilter } from './searchIndex';

type NameTable = 'users' | 'clients' | 'sites';

/** Returns `filter` with a normalized `search`, and with the candidates of each of `nameTables`. */
export function prepareNameSearch<Filter extends SearchFilter>(
  database: Database,
  nameTables: readonly NameTable[],
  filter: Filter,
): Filter {
  const candidates = nameTables.map((table) => [
    `${table}Candidates`,
    findSearchCandidates(database, table, filter),
  ]);
  const search = normalizeForSearch(filter.search ?? '');
  return { ...filter, search, ...Object.fromEntries(candidates) };
}

/** Returns a subquery for the ids of the company's matching rows. Without candidates it scans. */
export function buildMatchingIdsQuery(nameTable: NameTable): string {
  const isMatch = 'company_id = @companyId AND instr(search_text, @search)';
  return `(
    SELECT id FROM ${nameTable} NOT INDEXED
    WHERE rowid IN (SELECT value FROM json_each(@${nameTable}Candidates)) AND ${isMatch}
    UNION ALL
    SELECT id FROM ${nameTable} WHERE @${nameTable}Candidates IS NULL AND ${isMatch})`;
}

/** Returns a query for the rowids of `table` whose indexed `column` refers to a matching row. */
export function buildRelatedRowsQuery(table: string, column: string, nameTable: NameTable): string {
  return `SELECT ${table}.rowid FROM ${buildMatchingIdsQuery(nameTable)} AS named
    CROSS JOIN ${table} ON ${column} = named.id`;
}

/**
 * Returns a condition: `column` refers to a matching row. When many names match, a page is full
 * after fewer lookups than listing those names would take.
 */
export function buildNameCondition(column: string, nameTable: NameTable): string {
  return `iif(@${nameTable}Candidates IS NULL,
    (SELECT instr(named.search_text, @search) FROM ${nameTable} AS named WHERE named.id = ${column}),
    ${column} IN ${buildMatchingIdsQuery(nameTable)})`;
}

/** True when a list that is searched only by the names of `nameTables` is empty, and needs no scan. */
export function matchesNoName(
  database: Database,
  nameTables: readonly NameTable[],
  filter: SearchFilter,
): boolean {
  return nameTables.every((table) => findSearchCandidates(database, table, filter) === '[]');
}
