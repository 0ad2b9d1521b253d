import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';
import { MIGRATIONS_DIRECTORY } from '../resources';

/** Applies each `NNN-name.sql` whose number is above the database's `user_version`, all or none. */
export function runMigrations(connection: Sqlite.Database): void {
  const migrations = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => /^\d{3}-.+\.sql$/.test(fileName))
    .sort()
    .map((fileName) => ({ fileName, version: Number.parseInt(fileName, 10) }));
  const latestVersion = migrations.at(-1)?.version ?? 0;
  const getVersion = (): number => connection.pragma('user_version', { simple: true }) as number;

  if (getVersion() === latestVersion) return;
  if (getVersion() > latestVersion) {
    throw new Error(
      `The database has schema version ${getVersion()}, but this release supports up to ${latestVersion}. Run a newer release.`,
    );
  }

  connection
    .transaction(() => {
      for (const { fileName, version } of migrations) {
        if (version <= getVersion()) continue;
        connection.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
        connection.pragma(`user_version = ${version}`);
      }
    })
    .immediate();
}
