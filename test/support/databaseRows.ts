import type { Database } from '@crewstamp/backend/data/database';
import type { FakeServer } from './servers/fakeServer';

/** Omits SQLite's own tables and those of the full-text indexes. */
function listTableNames(database: Database): string[] {
  return database
    .getRows<{ name: string }>(
      `SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`,
    )
    .map(({ name }) => name);
}

export function countRowsByTable(database: Database): Record<string, number> {
  return Object.fromEntries(
    listTableNames(database).map((name) => [
      name,
      database.getValue<number>(`SELECT count(*) FROM ${name}`),
    ]),
  );
}

/** Returns each row as the name of its table followed by its JSON. */
export function dumpRows(database: Database): string[] {
  return listTableNames(database).flatMap((name) =>
    database.getRows(`SELECT * FROM ${name}`).map((row) => `${name} ${JSON.stringify(row)}`),
  );
}

/** Searches every table, so that a table added later cannot keep personal data unnoticed. */
export function listTablesContaining(
  { context: { database } }: FakeServer,
  value: string | number,
): string[] {
  return database
    .getRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
    .map(({ name }) => name)
    .filter((name) =>
      JSON.stringify(database.getRows(`SELECT * FROM ${name}`))
        .toLowerCase()
        .includes(String(value).toLowerCase()),
    );
}

/** Commits the statements of `sql`, which semicolons separate. */
export function runSql({ context: { database } }: FakeServer, sql: string): Promise<void> {
  return database.commit(() => sql.split(';').forEach((statement) => database.run(statement)));
}
