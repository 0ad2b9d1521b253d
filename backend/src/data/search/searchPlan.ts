// A row matches when one of its fields has all words. Words that are spread over several fields
// would leave no index that yields the matches, and the time would grow with the table.
import type { Database, SqlParameters } from '../database';
import { findCandidates, NO_CANDIDATES } from './candidates';
import { getCandidatesParameter, type NameTable, type SearchField } from './searchFields';
import { findSearchCandidates, getMaxCandidateCount, type IndexedTable } from './searchIndex';
import { getWordParameters, splitSearchWords } from './searchWords';

export interface SearchedList {
  /** The list's own table, where it has a search index. */
  table?: IndexedTable;
  fields: readonly SearchField[];
  /** Replaces the count up to which a sort of `table` is faster than a scan. */
  maxCandidateCount?: number;
}

interface SearchPlan {
  /** Empty without a search. */
  condition: string;
  /** The result of `findCandidates` for `condition`. */
  candidates: string | undefined;
  /** The filter, `candidates` and what `condition` needs. */
  parameters: SqlParameters;
}

/** `filter` also holds the parameters that the fields use. */
export function planSearch<Filter extends { companyId: string; search?: string }>(
  database: Database,
  { table, fields, maxCandidateCount }: SearchedList,
  filter: Filter,
): SearchPlan {
  const words = splitSearchWords(filter.search);
  if (words.length === 0) return { condition: '', candidates: undefined, parameters: filter };

  const fieldCandidates = Object.fromEntries(
    fields.map((field) => [
      getCandidatesParameter(field.table),
      findSearchCandidates(database, field.table, filter.search),
    ]),
  );
  const possibleFields = fields.filter(
    (field) => fieldCandidates[getCandidatesParameter(field.table)] !== NO_CANDIDATES,
  );
  if (possibleFields.length === 0)
    return { condition: 'FALSE', candidates: undefined, parameters: filter };

  const parameters = { ...filter, ...getWordParameters(words), ...fieldCandidates };
  const hasManyOwnMatches = table && !fieldCandidates[getCandidatesParameter(table)];
  const candidates = hasManyOwnMatches
    ? undefined
    : findCandidates(
        database,
        possibleFields.map((field) => field.buildRowsQuery(words)),
        parameters,
        maxCandidateCount ?? (table && getMaxCandidateCount(database, table)),
      );
  const condition = possibleFields.map((field) => field.buildCondition(words)).join(' OR ');
  return { condition, candidates, parameters: { ...parameters, candidates } };
}

/** True when a list that is searched only by the names of `tables` is empty, and needs no scan. */
export function matchesNoName(
  database: Database,
  tables: readonly NameTable[],
  search: string | undefined,
): boolean {
  return tables.every((table) => findSearchCandidates(database, table, search) === NO_CANDIDATES);
}
