import type { ListQuery, Page } from '@crewstamp/core/office';
import type { Database } from './database';

/** The most rows that a long clean-up changes in one commit. Punches wait for each commit. */
export const BATCH_SIZE = 200;

/** Commits `writeBatch` repeatedly, until the row count that it returns is below `BATCH_SIZE`. */
export async function commitInBatches(database: Database, writeBatch: () => number): Promise<void> {
  let rowCount: number;
  do rowCount = await database.commit(writeBatch);
  while (rowCount >= BATCH_SIZE);
}

/** Returns a WHERE clause that selects up to `BATCH_SIZE` rows of `table` that meet `condition`. */
export function buildBatchClause(table: string, condition: string): string {
  return `WHERE rowid IN (SELECT rowid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE})`;
}

/** A punch waits for the commit in progress, so each commit takes a few milliseconds at most. */
export const ROWS_PER_COMMIT = 30;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Reads and writes each page in one commit, so that no item changes in between. */
export async function commitEachPage<Item>(
  database: Database,
  limit: number,
  selectItems: (query: ListQuery) => Page<Item>,
  writeItems: (items: Item[]) => void,
): Promise<void> {
  let cursor: string | undefined;
  do {
    cursor = await database.commit(() => {
      const { items, nextCursor } = selectItems({ cursor, limit });
      writeItems(items);
      return nextCursor ?? undefined;
    });
  } while (cursor);
}
