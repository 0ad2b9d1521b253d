import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

export const MIGRATION_BACKUPS_DIRECTORY_NAME = 'migration-backups';

/** Copies one consistent state, without blocking writers. `targetPath` appears only when complete. */
export function copyDatabase(sourcePath: string, targetPath: string): void {
  const temporaryPath = `${targetPath}.${process.pid}.tmp`;
  const connection = new Sqlite(sourcePath, { readonly: true });
  try {
    writeFileSync(temporaryPath, '', { mode: 0o600 });
    // Not the backup API, which restarts whenever another process writes.
    connection.prepare('VACUUM INTO ?').run(temporaryPath);
    renameSync(temporaryPath, targetPath);
  } finally {
    connection.close();
    rmSync(temporaryPath, { force: true });
  }
}

/** Replaces an earlier copy of `schemaVersion`, so that a failing upgrade cannot fill the disk. */
export function backUpBeforeMigration(databasePath: string, schemaVersion: number): void {
  const directory = path.join(path.dirname(databasePath), MIGRATION_BACKUPS_DIRECTORY_NAME);
  mkdirSync(directory, { recursive: true });
  copyDatabase(databasePath, path.join(directory, `schema-${schemaVersion}.sqlite`));
}
