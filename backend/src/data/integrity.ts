import type { Database } from './database';

export function getSchemaVersion(database: Database): number {
  return database.getValue('PRAGMA user_version');
}

export function iterateIntegrityErrors(database: Database): Iterable<{ message: string }> {
  return database.iterateRows(
    "SELECT integrity_check AS message FROM pragma_integrity_check WHERE message <> 'ok'",
  );
}

export function iterateForeignKeyErrors(
  database: Database,
): Iterable<{ table: string; rowid: number | null; parent: string }> {
  return database.iterateRows('PRAGMA foreign_key_check');
}

/** Reads across companies, so only the operator's commands may use it. */
export function listAllIds(database: Database, table: 'companies' | 'users'): string[] {
  return database.getRows<{ id: string }>(`SELECT id FROM ${table}`).map(({ id }) => id);
}

export function iterateReferencedPhotos(database: Database): Iterable<{ sha256: string }> {
  return database.iterateRows(
    `SELECT sha256 FROM receipt_photos WHERE sha256 IS NOT NULL
     UNION SELECT sha256 FROM sign_off_photos WHERE sha256 IS NOT NULL`,
  );
}
