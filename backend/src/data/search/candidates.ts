import type { Database, SqlParameters } from '../database';

export const MAX_CANDIDATE_COUNT = 2000;
export const NO_CANDIDATES = '[]';

/** The right side of `rowid IN`. The table needs the clause of `buildIndexClause`. */
export const CANDIDATE_ROW_IDS = '(SELECT value FROM json_each(@candidates))';

/**
 * `NOT INDEXED` leaves only rowid lookups and a sort. More than `maxSortedCount` candidates filter a
 * scan of `scanIndex` instead. Without `candidates` and `scanIndex`, the planner chooses.
 */
export function buildIndexClause(
  candidates: string | undefined,
  scanIndex?: string,
  maxSortedCount?: number,
): string {
  const isSorted =
    candidates && (maxSortedCount === undefined || countCandidates(candidates) <= maxSortedCount);
  if (isSorted) return 'NOT INDEXED';
  return scanIndex ? `INDEXED BY ${scanIndex}` : '';
}

function countCandidates(candidates: string): number {
  return (JSON.parse(candidates) as number[]).length;
}

/**
 * A filter that few rows meet makes a scan in page order read the whole table. `queries` select,
 * through indexes, the rowids of all rows that can meet it, and these are returned as a JSON array.
 * Returns undefined above `maxCount` rows, where the scan fills its page sooner than a sort would.
 */
export function findCandidates(
  database: Database,
  queries: readonly string[],
  parameters: SqlParameters,
  maxCount = MAX_CANDIDATE_COUNT,
): string | undefined {
  const candidates = database.getValue<string | null>(
    `WITH candidates (row_id) AS (${queries.join(' UNION ALL ')} LIMIT @maxCount + 1)
     SELECT iif(count(*) > @maxCount, NULL, json_group_array(row_id)) FROM candidates`,
    { ...parameters, maxCount },
  );
  return candidates ?? undefined;
}
