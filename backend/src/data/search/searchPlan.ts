// A row matches when each word is in one of its fields. The plan lists the ways to distribute the
// words among the fields, drops those that an index rules out, and reads each remaining one through
// its most selective field. So "Ana Berg" reads the rows of that person, and not those of every Ana.
import { memoize } from '@crewstamp/core';
import type { Database, SqlParameters } from '../database';
import { countCandidates, findCandidates, MAX_CANDIDATE_COUNT, NO_CANDIDATES } from './candidates';
import { getCandidatesParameter, type NameTable, type SearchField } from './searchFields';
import {
  estimateRowCount,
  findWordCandidates,
  getMaxCandidateCount,
  type IndexedTable,
} from './searchIndex';
import { getWordParameters, splitSearchWords, type SearchWord } from './searchWords';

/** Each word multiplies the distributions. Above this count, further words only filter the rows. */
const MAX_DISTRIBUTION_COUNT = 32;

/** Words that all stand in the text of one row of `table`. */
interface Term {
  table: IndexedTable;
  words: readonly SearchWord[];
  candidates: string | undefined;
}

/** Returns the same object for the same table and words. */
type TermLookup = (key: Pick<Term, 'table' | 'words'>) => Term;

export interface SearchedList {
  /** The list's own table, where it has a search index. */
  table?: IndexedTable;
  fields: readonly SearchField[];
}

interface SearchPlan {
  /** Empty without a search. */
  condition: string;
  /** The result of `findCandidates` for `condition`. */
  candidates: string | undefined;
  /** The filter, `candidates` and what `condition` needs. */
  parameters: SqlParameters;
}

function createTermLookup(database: Database): TermLookup {
  return memoize(
    ({ table, words }) => ({
      table,
      words,
      candidates: findWordCandidates(database, table, words),
    }),
    ({ table, words }) => [table, ...words.map(({ parameter }) => parameter)].join(),
  );
}

/** Lists the possible distributions of `words` among `tables`, each as one term a table. */
function listDistributions(
  getTerm: TermLookup,
  tables: readonly IndexedTable[],
  words: readonly SearchWord[],
): Term[][] {
  let distributions: Term[][] = [[]];
  for (const word of words) {
    if (distributions.length > MAX_DISTRIBUTION_COUNT) break;
    distributions = distributions.flatMap((terms) =>
      tables.flatMap((table) => {
        const earlierWords = terms.find((term) => term.table === table)?.words ?? [];
        const extendedTerm = getTerm({ table, words: [...earlierWords, word] });
        if (extendedTerm.candidates === NO_CANDIDATES) return [];
        return [[...terms.filter((term) => term.table !== table), extendedTerm]];
      }),
    );
  }
  return distributions;
}

function chooseMostSelectiveTerm(database: Database, terms: readonly Term[]): Term {
  const getRowShare = ({ table, candidates }: Term): number =>
    candidates ? countCandidates(candidates) / estimateRowCount(database, table) : Infinity;
  return terms.reduce((best, term) => (getRowShare(term) < getRowShare(best) ? term : best));
}

/** Like `findCandidates`, but with a statement for each term, which keeps their number small. */
function findTermCandidates(
  database: Database,
  list: SearchedList,
  terms: readonly Term[],
  getCondition: (term: Term) => string,
  parameters: SqlParameters,
): string | undefined {
  if (terms.some(({ table, candidates }) => table === list.table && !candidates)) return undefined;
  const maxCount = list.table ? getMaxCandidateCount(database, list.table) : MAX_CANDIDATE_COUNT;
  const rowIds: number[] = [];
  // A term with more words has a larger share of matches, so it exceeds `maxCount` sooner.
  for (const term of terms.toSorted((left, right) => right.words.length - left.words.length)) {
    for (const field of list.fields.filter(({ table }) => table === term.table)) {
      const candidates = findCandidates(
        database,
        [`${field.buildRowsQuery(term.words)} AND ${getCondition(term)}`],
        { ...parameters, candidates: term.candidates },
        maxCount - rowIds.length,
      );
      if (!candidates) return undefined;
      rowIds.push(...(JSON.parse(candidates) as number[]));
    }
  }
  return JSON.stringify(rowIds);
}

/** `filter` also holds the parameters that the fields of `list` use. */
export function planSearch<Filter extends { companyId: string; search?: string }>(
  database: Database,
  list: SearchedList,
  filter: Filter,
): SearchPlan {
  const words = splitSearchWords(filter.search);
  if (words.length === 0) return { condition: '', candidates: undefined, parameters: filter };

  const getTerm = createTermLookup(database);
  const tables = list.fields.map(({ table }) => table);
  const distributions = listDistributions(getTerm, tables, words);
  if (distributions.length === 0)
    return { condition: 'FALSE', candidates: undefined, parameters: filter };

  const nameCandidates = tables
    .filter((table) => table !== list.table)
    .flatMap((table) =>
      words.map((word) => [
        getCandidatesParameter(table, word),
        getTerm({ table, words: [word] }).candidates,
      ]),
    );
  const parameters = {
    ...filter,
    ...getWordParameters(words),
    ...Object.fromEntries(nameCandidates),
  };
  const spansFields = distributions.some((terms) => terms.length > 1);
  const condition = words
    .map(
      (word) =>
        `(${list.fields.map((field) => field.buildCondition(word, spansFields)).join(' OR ')})`,
    )
    .join(' AND ');
  const candidates = findTermCandidates(
    database,
    list,
    [...new Set(distributions.map((terms) => chooseMostSelectiveTerm(database, terms)))],
    // A term that has all words is read from an index alone.
    (term) => (term.words.length === words.length ? 'TRUE' : condition),
    parameters,
  );
  return { condition, candidates, parameters: { ...parameters, candidates } };
}

/** True when a list that is searched only by the names of `tables` is empty, and needs no scan. */
export function matchesNoName(
  database: Database,
  tables: readonly NameTable[],
  search: string | undefined,
): boolean {
  return (
    listDistributions(createTermLookup(database), tables, splitSearchWords(search)).length === 0
  );
}
