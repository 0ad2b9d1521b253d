import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import { MIGRATIONS_DIRECTORY } from '../resources';
import { backUpBeforeMigration } from './databaseCopies';

function listMigrations(): { fileName: string; version: number }[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => /^\d{3}-.+\.sql$/.test(fileName))
    .sort()
    .map((fileName) => ({ fileName, version: Number.parseInt(fileName, 10) }));
}

export function getLatestSchemaVersion(): number {
  return listMigrations().at(-1)?.version ?? 0;
}

/**
 * Applies each `NNN-name.sql` whose number is above the database's `user_version`, and then
 * `migrateData`, all or none. An existing database file is copied first.
 */
export function runMigrations(
  connection: Sqlite.Database,
  migrateData?: (previousVersion: number) => void,
): void {
  const latestVersion = getLatestSchemaVersion();
  const getVersion = (): number => connection.pragma('user_version', { simple: true }) as number;

  if (getVersion() === latestVersion) return;
  if (getVersion() > latestVersion) {
    throw new Error(
      `The database has schema version ${getVersion()}, but this release supports up to ${latestVersion}. Run a newer release.`,
    );
  }
  if (getVersion() > 0 && !connection.memory) backUpBeforeMigration(connection.name, getVersion());

  connection
    .transaction(() => {
      // Read under the write lock, because another process may have migrated meanwhile.
      const previousVersion = getVersion();
      for (const { fileName, version } of listMigrations()) {
        if (version <= previousVersion) continue;
        connection.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
        connection.pragma(`user_version = ${version}`);
      }
      migrateData?.(previousVersion);
    })
    .immediate();
}
