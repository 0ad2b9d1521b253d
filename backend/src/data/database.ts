import { memoize } from '@crewstamp/core';
import Sqlite from 'better-sqlite3';
import { createGroupCommitter, type GroupCommitter } from './groupCommit';
import { runMigrations } from './migrate';

/** An array for `?` parameters, or an object for `@name` ones, whose other properties are ignored. */
export type SqlParameters = object;

/** The path of a database file, or the content of an in-memory database. */
export type DatabaseSource = string | Uint8Array;

export interface Database {
  getRow<Row>(sql: string, parameters?: SqlParameters): Row | undefined;
  getRows<Row>(sql: string, parameters?: SqlParameters): Row[];
  /** Reads one row at a time. The connection cannot write until the iteration ends. */
  iterateRows<Row>(sql: string, parameters?: SqlParameters): Iterable<Row>;
  /** Returns the first column of the first row of a query that always yields a row. */
  getValue<Value>(sql: string, parameters?: SqlParameters): Value;
  /** Returns the number of changed rows. Must be called inside `commit`. */
  run(sql: string, parameters?: SqlParameters): number;
  commit: GroupCommitter['commit'];
  /** Returns what `openSnapshot` needs to read this database from another thread. */
  getSource(): DatabaseSource;
  close(): void;
}

/** The row type of `Value`: SQLite has no booleans, and returns 0 or 1. */
export type WithIntegerBooleans<Value> = {
  [Key in keyof Value]: Value[Key] extends boolean ? number : Value[Key];
};

/** True for failures that a later retry can overcome: a lock, a full disk, an I/O error. */
export function isTransientDatabaseError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /^SQLITE_(BUSY|LOCKED|FULL|IOERR)/.test(error.code);
}

function openConnection(source: DatabaseSource, options?: Sqlite.Options): Sqlite.Database {
  return new Sqlite(typeof source === 'string' ? source : Buffer.from(source), options);
}

/** `migrateData` runs in the transaction of a schema upgrade, for changes that SQL cannot make. */
export function openDatabase(
  source: DatabaseSource,
  migrateData?: (database: Database, previousVersion: number) => void,
): Database {
  const connection = openConnection(source);
  connection.pragma('journal_mode = WAL');
  // With NORMAL, the default in WAL mode, a power cut can lose acknowledged commits.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Overwrites deleted content with zeros. FAST would leave erased personal data in free pages.
  connection.pragma('secure_delete = ON');
  const database = wrapConnection(connection);
  runMigrations(connection, (previousVersion) => migrateData?.(database, previousVersion));
  // SQLite would wait for a lock by blocking the event loop. `commit` retries on a timer instead.
  connection.pragma('busy_timeout = 0');
  return database;
}

/** Opens a read-only connection whose queries all see the state at the time of the first one. */
export function openSnapshot(source: DatabaseSource): Database {
  const connection = openConnection(source, { readonly: true });
  connection.exec('BEGIN');
  return wrapConnection(connection);
}

function wrapConnection(connection: Sqlite.Database): Database {
  const committer = createGroupCommitter(connection);
  const prepareStatement = memoize((sql: string) => connection.prepare<SqlParameters>(sql));
  const prepareValueQuery = memoize((sql: string) =>
    connection.prepare<SqlParameters>(sql).pluck(),
  );

  return {
    getRow: <Row>(sql: string, parameters = {}) =>
      prepareStatement(sql).get(parameters) as Row | undefined,
    getRows: <Row>(sql: string, parameters = {}) => prepareStatement(sql).all(parameters) as Row[],
    iterateRows: <Row>(sql: string, parameters = {}) =>
      prepareStatement(sql).iterate(parameters) as Iterable<Row>,
    getValue: <Value>(sql: string, parameters = {}) =>
      prepareValueQuery(sql).get(parameters) as Value,
    run(sql, parameters = {}) {
      if (!connection.inTransaction)
        throw new Error('database.run was called outside database.commit');
      return prepareStatement(sql).run(parameters).changes;
    },
    commit: committer.commit,
    getSource: () => (connection.memory ? connection.serialize() : connection.name),
    close() {
      committer.flush();
      connection.close();
    },
  };
}
