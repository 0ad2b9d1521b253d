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
