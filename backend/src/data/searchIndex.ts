import { normalizeForSearch } from '@crewstamp/core';
import { BATCH_SIZE } from './batches';
import { findCandidates } from './candidates';
import type { Database } from './database';

/** The tables that grow with time. Each has a trigram index of its `search_text`. */
const INDEXED_TABLES = ['work_orders', 'expenses', 'audit_events'] as const;
type IndexedTable = (typeof INDEXED_TABLES)[number];

/** Returns a subquery for the ids of the company's rows that contain `@search`. */
export function buildMatchingIdsQuery(table: 'users' | 'clients' | 'sites'): string {
  return `(SELECT id FROM ${table} WHERE company_id = @companyId AND instr(search_text, @search))`;
}

/** Returns an FTS5 query, which must hold no NUL. It is empty for fewer than three characters. */
function buildTrigramQuery(search: string): string {
  const characters = [...search];
  return characters
    .slice(2)
    .map((_, index) => characters.slice(index, index + 3).join(''))
    .filter((trigram) => !trigram.includes('\0'))
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

/** Calls `findCandidates` for the rows whose own text can contain `search`, and `relatedQueries`. */
export function findSearchCandidates(
  database: Database,
  table: IndexedTable,
  filter: { companyId: string; search?: string },
  relatedQueries: readonly string[] = [],
): string | undefined {
  const search = normalizeForSearch(filter.search ?? '');
  if (!search) return undefined;
  const trigrams = buildTrigramQuery(search);
  const indexQuery = trigrams
    ? `SELECT rowid FROM ${table}_search(@trigrams)`
    : `SELECT doc FROM ${table}_trigrams WHERE term >= @search AND term <= @search || char(0x10FFFF)`;
  const backlogQuery = `SELECT row_id FROM ${table}_search_backlog`;
  return findCandidates(database, [indexQuery, backlogQuery, ...relatedQueries], {
    companyId: filter.companyId,
    search,
    trigrams,
  });
}

function indexBacklogBatch(database: Database, table: IndexedTable): void {
  const rowIds = `(SELECT row_id FROM ${table}_search_backlog ORDER BY row_id LIMIT ${BATCH_SIZE})`;
  database.run(`DELETE FROM ${table}_search WHERE rowid IN ${rowIds}`);
  // The padding lets the last two characters start a trigram, which a short search looks up.
  database.run(
    `INSERT INTO ${table}_search (rowid, search_text)
     SELECT rowid, search_text || '  ' FROM ${table} WHERE rowid IN ${rowIds}`,
  );
  database.run(`DELETE FROM ${table}_search_backlog WHERE row_id IN ${rowIds}`);
}

/** Indexes the rows that changed. A search finds them before that too, only more slowly. */
export async function updateSearchIndexes(database: Database, signal?: AbortSignal): Promise<void> {
  for (const table of INDEXED_TABLES) {
    while (!signal?.aborted && database.getRow(`SELECT 1 FROM ${table}_search_backlog`)) {
      await database.commit(() => indexBacklogBatch(database, table));
    }
  }
}
