// A search also finds a row by the name of the person, client or site that it refers to.
import type { IndexedTable } from './searchIndex';
import { buildWordsCondition, type SearchWord } from './searchWords';

export type NameTable = 'users' | 'clients' | 'sites';

/** One of the texts by which the rows of a list are found. Its SQL needs the parameters of `planSearch`. */
export interface SearchField {
  /** The table that holds the text in its `search_text`. */
  table: IndexedTable;
  /** Returns a condition on a row of the list: the field contains all of `words`. */
  buildCondition(words: readonly SearchWord[]): string;
  /** Returns a query for the rowids of the list's rows that can meet that condition. */
  buildRowsQuery(words: readonly SearchWord[]): string;
}

export function getCandidatesParameter(table: IndexedTable): string {
  return `${table}_candidates`;
}

function buildCandidatesQuery(table: IndexedTable): string {
  return `SELECT value FROM json_each(@${getCandidatesParameter(table)})`;
}

/** Returns a subquery for the ids of the company's matching rows. Without candidates it scans. */
export function buildMatchingIdsQuery(table: NameTable, words: readonly SearchWord[]): string {
  const isMatch = `company_id = @companyId AND ${buildWordsCondition('search_text', words)}`;
  return `(
    SELECT id FROM ${table} NOT INDEXED WHERE rowid IN (${buildCandidatesQuery(table)}) AND ${isMatch}
    UNION ALL
    SELECT id FROM ${table} WHERE @${getCandidatesParameter(table)} IS NULL AND ${isMatch})`;
}

/** The `search_text` of the list's own `table`. */
export function defineOwnTextField(table: IndexedTable): SearchField {
  return {
    table,
    buildCondition: (words) => buildWordsCondition(`${table}.search_text`, words),
    buildRowsQuery: () => buildCandidatesQuery(table),
  };
}

/**
 * The name in `table` to which the indexed `column` of `listTable` refers. `indexRange` is a
 * condition on the further columns of that index.
 */
export function defineNameField(
  listTable: string,
  column: string,
  table: NameTable,
  indexRange = 'TRUE',
): SearchField {
  return {
    table,
    // When many names match, a page is full after fewer lookups than listing those names would take.
    buildCondition: (words) => `iif(@${getCandidatesParameter(table)} IS NULL,
      (SELECT ${buildWordsCondition('named.search_text', words)}
       FROM ${table} AS named WHERE named.id = ${column}),
      ${column} IN ${buildMatchingIdsQuery(table, words)})`,
    buildRowsQuery: (words) => `
      SELECT ${listTable}.rowid FROM ${buildMatchingIdsQuery(table, words)} AS named
      CROSS JOIN ${listTable} ON ${column} = named.id WHERE ${indexRange}`,
  };
}
