import type { Database, SqlParameters } from './database';

/** True when the query `sql` yields a row. SQLite stops at the first one. */
export function hasRows(database: Database, sql: string, parameters?: SqlParameters): boolean {
  return database.getValue(`SELECT EXISTS (${sql})`, parameters) === 1;
}
