import { BATCH_SIZE } from '../batches';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import { findCandidates } from './candidates';
import { splitSearchWords, type SearchWord } from './searchWords';

/** The tables that have a trigram index of their `search_text`. */
const INDEXED_TABLES = [
  'users',
  'clients',
  'sites',
  'devices',
  'work_orders',
  'expenses',
  'audit_events',
] as const;
export type IndexedTable = (typeof INDEXED_TABLES)[number];

const MERGE_PAGE_COUNT = 8;

/** Returns an FTS5 query, which must hold no NUL. It is empty for fewer than three characters. */
function buildTrigramQuery({ text }: SearchWord): string {
  const characters = [...text];
  return characters
    .slice(2)
    .map((_, index) => characters.slice(index, index + 3).join(''))
    .filter((trigram) => !trigram.includes('\0'))
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

function buildNewRowsQuery(table: IndexedTable): string {
  return `SELECT rowid AS row_id FROM ${table}
    WHERE rowid > (SELECT last_row_id FROM search_progress WHERE table_name = '${table}')`;
}

function buildUnindexedRowsQuery(table: IndexedTable): string {
  return `SELECT row_id FROM ${table}_search_backlog UNION ALL ${buildNewRowsQuery(table)}`;
}

/**
 * For `m` matches among `n` rows, a sort reads `m` rows and a scan for a page of 50 reads `50 n / m`,
 * at a fraction of the cost each. So the two are equal at a small multiple of `√n`.
 */
export function getMaxCandidateCount(database: Database, table: IndexedTable): number {
  const rowCount = database.getValue<number | null>(`SELECT max(rowid) FROM ${table}`) ?? 0;
  return Math.ceil(3 * Math.sqrt(rowCount));
}

/** Calls `findCandidates` for the rows whose own text can contain all words of `search`. */
export function findSearchCandidates(
  database: Database,
  table: IndexedTable,
  search: string | undefined,
): string | undefined {
  const words = splitSearchWords(search);
  const trigrams = words.map(buildTrigramQuery).join(' ').trim();
  const shortWords = words.filter((word) => !buildTrigramQuery(word));
  const findInIndex = (indexQuery: string, text: string): string | undefined =>
    findCandidates(
      database,
      [indexQuery, buildUnindexedRowsQuery(table)],
      { text },
      getMaxCandidateCount(database, table),
    );
  const prefixQuery = `SELECT doc FROM ${table}_trigrams WHERE term >= @text AND term <= @text || char(0x10FFFF)`;

  let candidates = trigrams
    ? findInIndex(`SELECT rowid FROM ${table}_search(@text)`, trigrams)
    : undefined;
  for (const { text } of shortWords) candidates ??= findInIndex(prefixQuery, text);
  return candidates;
}

function addNewRowsToBacklog(database: Database, table: IndexedTable): void {
  const rowIds = `${buildNewRowsQuery(table)} ORDER BY rowid LIMIT ${BATCH_SIZE}`;
  database.run(`INSERT OR IGNORE INTO ${table}_search_backlog ${rowIds}`);
  database.run(
    `UPDATE search_progress SET last_row_id = coalesce((SELECT max(row_id) FROM (${rowIds})), last_row_id)
     WHERE table_name = '${table}'`,
  );
}

function indexBatch(database: Database, table: IndexedTable): void {
  addNewRowsToBacklog(database, table);
  const rowIds = `(SELECT row_id FROM ${table}_search_backlog ORDER BY row_id LIMIT ${BATCH_SIZE})`;
  database.run(`DELETE FROM ${table}_search WHERE rowid IN ${rowIds}`);
  // The padding lets the last two characters start a trigram, which a short search looks up.
  database.run(
    `INSERT INTO ${table}_search (rowid, search_text)
     SELECT rowid, search_text || '  ' FROM ${table} WHERE rowid IN ${rowIds}`,
  );
  database.run(`DELETE FROM ${table}_search_backlog WHERE row_id IN ${rowIds}`);
}

/**
 * Merges a few pages of the index's segments, and returns false when nothing was left to merge. With a
 * negative `pageCount`, FTS5 starts a merge of all segments, which later calls continue.
 */
function mergeSegments(database: Database, table: IndexedTable, pageCount: number): boolean {
  const changeCount = database.getValue<number>('SELECT total_changes()');
  database.run(
    `INSERT INTO ${table}_search (${table}_search, rank) VALUES ('merge', ${pageCount})`,
  );
  // The command itself counts as one change.
  return database.getValue<number>('SELECT total_changes()') - changeCount > 1;
}

async function completeMerges(
  database: Database,
  table: IndexedTable,
  signal?: AbortSignal,
): Promise<void> {
  let isMerging = true;
  while (isMerging && !signal?.aborted)
    isMerging = await database.commit(() => mergeSegments(database, table, MERGE_PAGE_COUNT));
}

/** Indexes new and changed rows. A search finds them before that too, only more slowly. */
export async function updateSearchIndexes(database: Database, signal?: AbortSignal): Promise<void> {
  for (const table of INDEXED_TABLES) {
    while (!signal?.aborted && hasRows(database, buildUnindexedRowsQuery(table))) {
      await database.commit(() => indexBatch(database, table));
      await completeMerges(database, table, signal);
    }
  }
}

/** Removes the trigrams of deleted and replaced text, which FTS5 keeps until their segment is merged. */
export async function compactSearchIndexes(
  database: Database,
  signal?: AbortSignal,
): Promise<void> {
  await updateSearchIndexes(database, signal);
  for (const table of INDEXED_TABLES) {
    await database.commit(() => mergeSegments(database, table, -MERGE_PAGE_COUNT));
    await completeMerges(database, table, signal);
  }
}
