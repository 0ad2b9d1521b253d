import { splitIntoChunks } from './batches';
import type { Database } from './database';

/** Each row count up to this one has its own prepared statement. */
const MAX_ROWS_PER_STATEMENT = 25;

/** Values by column name. */
type Row = Record<string, string | number | Buffer | null>;

/**
 * Inserts `rows` in order. They must have the same keys in the same order. SQLite journals each page
 * that a statement changes, so several rows are cheaper in one statement than in one each.
 */
export function insertBoundRows(
  database: Database,
  table: string,
  rows: readonly Row[],
  conflictClause = '',
): void {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_STATEMENT)) {
    database.run(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${chunk.map(() => placeholders).join()} ${conflictClause}`,
      ([] as unknown[]).concat(...chunk.map(Object.values)),
    );
  }
}
