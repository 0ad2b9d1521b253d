import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { normalizeForSearch } from '@crewstamp/core';
import type { ListQuery, Page } from '@crewstamp/core/office';
import type { Database, SqlParameters } from './database';
import { buildWordsCondition, getWordParameters, splitSearchWords } from './search/searchWords';

export class InvalidCursorError extends Error {}

interface PageSource {
  columns: string;
  from: string;
  /** SQL conditions. Items that are not strings are skipped, which suits optional filters. */
  where: (string | false | undefined)[];
  parameters: SqlParameters;
  /** A non-null text expression. Together with `idColumn` it should match an index. */
  sortColumn: string;
  idColumn: string;
  defaultOrder?: 'asc' | 'desc';
  /** Normalized text expressions, one of which must contain all words of `query.search`. */
  searchColumns?: readonly string[];
}

/** The value of a `search_text` column. It starts with the first part, so it also sorts by it. */
export function buildSearchText(...parts: (string | null)[]): string {
  return normalizeForSearch(parts.filter(Boolean).join('\t'));
}

function encodeCursor(id: string, sortValue: string): string {
  return Buffer.from(`${id}|${sortValue}`).toString('base64url');
}

function decodeCursor(cursor: string): { cursorId: string; cursorValue: string } {
  const [, cursorId, cursorValue] =
    /^([\w-]+)\|(.*)$/s.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (cursorId === undefined || cursorValue === undefined) throw new InvalidCursorError();
  return { cursorId, cursorValue };
}

/** Keyset pagination: a page costs the same at any depth, and concurrent inserts shift nothing. */
export function selectPage<Row, Item = Row>(
  database: Database,
  query: ListQuery,
  source: PageSource,
  toItem = (row: Row): Item => row as Row & Item,
): Page<Item> {
  const { sortColumn, idColumn, searchColumns = [] } = source;
  const order = query.order ?? source.defaultOrder ?? 'asc';
  const words = splitSearchWords(query.search);
  const conditions = [
    ...source.where,
    words.length > 0 &&
      searchColumns.map((column) => buildWordsCondition(column, words)).join(' OR '),
    query.cursor &&
      `(${sortColumn}, ${idColumn}) ${order === 'asc' ? '>' : '<'} (@cursorValue, @cursorId)`,
  ].filter(Boolean);

  const rows = database.getRows<Row & { cursorId: string; cursorValue: string }>(
    `SELECT ${source.columns}, ${idColumn} AS cursorId, ${sortColumn} AS cursorValue
     FROM ${source.from}
     WHERE (${conditions.join(') AND (')})
     ORDER BY ${sortColumn} ${order}, ${idColumn} ${order}
     LIMIT @limit + 1`,
    {
      ...source.parameters,
      ...(query.cursor ? decodeCursor(query.cursor) : {}),
      ...getWordParameters(words),
      limit: query.limit,
    },
  );

  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows
      .slice(0, query.limit)
      .map(({ cursorId, cursorValue, ...row }) => toItem(row as Row)),
    nextCursor: lastRow ? encodeCursor(lastRow.cursorId, lastRow.cursorValue) : null,
  };
}

/**
 * Like `selectPage` from `table` alone. `joinedTables` starts with `table`, and is read for the page's
 * rows only, whereas a sort would compute `columns` for every row that it compares.
 */
export function selectJoinedPage<Row>(
  database: Database,
  query: ListQuery,
  { table, joinedTables, columns, ...source }: PageSource & { table: string; joinedTables: string },
): Page<Row> {
  const { items: rowIds, nextCursor } = selectPage(
    database,
    query,
    { ...source, columns: 'rowid AS rowId' },
    ({ rowId }: { rowId: number }) => rowId,
  );
  const items = database.getRows<Row>(
    `SELECT ${columns}
     FROM (SELECT key, value FROM json_each(@rowIds)) AS page CROSS JOIN ${joinedTables}
     WHERE ${table}.rowid = page.value ORDER BY page.key`,
    { rowIds: JSON.stringify(rowIds) },
  );
  return { items, nextCursor };
}

/** Yields the items of each page. Between pages the event loop runs, so that punches are answered. */
export async function* iteratePages<Item>(
  getPage: (cursor: string | undefined) => Page<Item>,
): AsyncIterable<Item[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = getPage(cursor);
    yield items;
    cursor = nextCursor ?? undefined;
    await yieldToEventLoop();
  } while (cursor);
}
