// A search also finds a row by the name of the person, client or site that it refers to.
import { CANDIDATE_ROW_IDS } from './candidates';
import type { IndexedTable } from './searchIndex';
import { buildWordsCondition, type SearchWord } from './searchWords';

export type NameTable = 'users' | 'clients' | 'sites';

/** One of the texts by which the rows of a list are found. */
export interface SearchField {
  /** The table that holds the text in its `search_text`. */
  table: IndexedTable;
  /**
   * Returns a condition on a row of the list: the field contains `word`. With `isSparse`, few of the
   * rows that it tests are expected to match the whole search.
   */
  buildCondition(word: SearchWord, isSparse: boolean): string;
  /**
   * Returns a query for the rowids of the list whose field can contain all of `words`. It takes the
   * `@candidates` of `table` for these words, and ends with its WHERE clause.
   */
  buildRowsQuery(words: readonly SearchWord[]): string;
}

/** Names the parameter in which `buildCondition` expects the candidates of `table` for `word`. */
export function getCandidatesParameter(table: IndexedTable, word: SearchWord): string {
  return `${table}_${word.parameter}`;
}

/** Returns a subquery for the ids of the company's matching rows. Without candidates it scans. */
export function buildMatchingIdsQuery(
  table: NameTable,
  words: readonly SearchWord[],
  candidatesParameter = 'candidates',
): string {
  const isMatch = `company_id = @companyId AND ${buildWordsCondition('search_text', words)}`;
  return `(
    SELECT id FROM ${table} NOT INDEXED
    WHERE rowid IN (SELECT value FROM json_each(@${candidatesParameter})) AND ${isMatch}
    UNION ALL
    SELECT id FROM ${table} WHERE @${candidatesParameter} IS NULL AND ${isMatch})`;
}

/** The `search_text` of the list's own `table`. */
export function defineOwnTextField(table: IndexedTable): SearchField {
  return {
    table,
    buildCondition: (word) => buildWordsCondition(`${table}.search_text`, [word]),
    buildRowsQuery: () =>
      `SELECT rowid FROM ${table} NOT INDEXED WHERE rowid IN ${CANDIDATE_ROW_IDS}`,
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
    buildCondition(word, isSparse) {
      const parameter = getCandidatesParameter(table, word);
      const isListed = `${column} IN ${buildMatchingIdsQuery(table, [word], parameter)}`;
      // The unary plus keeps the planner on the index that the list has chosen.
      if (isSparse) return `+${isListed}`;
      // When many names match, a page is full after fewer lookups than listing those names would take.
      return `iif(@${parameter} IS NULL,
        (SELECT ${buildWordsCondition('named.search_text', [word])}
         FROM ${table} AS named WHERE named.id = ${column}),
        ${isListed})`;
    },
    buildRowsQuery: (words) => `
      SELECT ${listTable}.rowid FROM ${buildMatchingIdsQuery(table, words)} AS named
      CROSS JOIN ${listTable} ON ${column} = named.id WHERE ${indexRange}`,
  };
}
