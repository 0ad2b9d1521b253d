import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '@crewstamp/backend/data/database';
import { MIGRATIONS_DIRECTORY } from '@crewstamp/backend/resources';
import { createContext } from '@crewstamp/backend/services/context';
import { DATABASE_FILE_NAME } from '@crewstamp/backend/services/dataDirectory';
import { toApiError } from '@crewstamp/backend/services/errorMapping';
import { createExternalServices } from '@crewstamp/backend/services/external/index';
import { verifyDataDirectory } from '@crewstamp/backend/services/verification/verifyData';
import { readSettings } from '@crewstamp/backend/settings';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const INSERT_COMPANY = `INSERT INTO companies (id, name, time_zone, currency, retention_years)
  VALUES ('company', 'Swift Movers', 'UTC', 'EUR', 6)`;

function openDataDirectory(dataDirectory: string): Database {
  const settings = readSettings({
    DATA_DIR: dataDirectory,
    TILE_URL: 'http://127.0.0.1/{z}/{x}/{y}',
  });
  const { database } = createContext(settings, createExternalServices(settings));
  onTestFinished(database.close);
  return database;
}

function openConnection(directory: string, fileName = DATABASE_FILE_NAME): Sqlite.Database {
  const connection = new Sqlite(path.join(directory, fileName));
  onTestFinished(() => void connection.close());
  return connection;
}

/** Creates a database of schema version 3 with two punches, and upgrades it. */
function upgradeOldDatabase(): string {
  const dataDirectory = createTemporaryDirectory();
  const connection = openConnection(dataDirectory);
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort().slice(0, 3))
    connection.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
  connection.exec(`PRAGMA user_version = 3; ${INSERT_COMPANY};
    INSERT INTO users (id, company_id, display_name, role, language, active, search_text)
    VALUES ('user', 'company', 'Maria', 'Worker', 'en', 1, 'maria');
    INSERT INTO punches (id, company_id, user_id, type, method, at, server_at, flags)
    SELECT value, 'company', 'user', 'In', 'QR', value, value, '[]'
    FROM json_each('["2026-06-01T08:00:00.000Z", "2026-06-02T08:00:00.000Z"]')`);
  openDataDirectory(dataDirectory);
  return dataDirectory;
}

describe('an upgrade', () => {
  test('first copies the database as it was', () => {
    const copy = openConnection(upgradeOldDatabase(), 'migration-backups/schema-3.sqlite');
    expect(copy.pragma('user_version', { simple: true })).toBe(3);
    expect(copy.prepare('SELECT count(*) FROM punches').pluck().get()).toBe(2);
  });

  test('gives the existing punches valid receipts', async () => {
    const { findings, newestReceipts } = await verifyDataDirectory(upgradeOldDatabase());
    expect(newestReceipts).toMatchObject([{ number: 2 }]);
    // The old database has punches but no entries.
    expect(findings.map(({ code }) => code)).toEqual(['EntryMismatch', 'EntryMismatch']);
  });
});

describe('while another connection holds the write lock', () => {
  function openLockedDatabase(): { database: Database; lockHolder: Sqlite.Database } {
    const dataDirectory = createTemporaryDirectory();
    const database = openDataDirectory(dataDirectory);
    return { database, lockHolder: openConnection(dataDirectory).exec('BEGIN EXCLUSIVE') };
  }

  test('a write waits without blocking the event loop', async () => {
    const { database, lockHolder } = openLockedDatabase();
    const write = database.commit(() => database.run(INSERT_COMPANY));
    // A blocking wait would keep this timer from releasing the lock, and the write would fail.
    await sleep(30);
    expect(database.getValue('SELECT count(*) FROM companies')).toBe(0);
    lockHolder.exec('ROLLBACK');
    expect(await write).toBe(1);
  });

  test('a write that times out gets a retryable error', async () => {
    const { database } = openLockedDatabase();
    expect(
      await database.commit(() => database.run(INSERT_COMPANY)).catch(toApiError),
    ).toMatchObject({ status: 503, retryAfterSeconds: 5 });
  });
});

test('a database with receipts does not open without receipt.key', async () => {
  const directory = createTemporaryDirectory();
  const database = openDataDirectory(directory);
  await database.commit(() => {
    database.run(INSERT_COMPANY);
    database.run("INSERT INTO receipt_chain_heads VALUES ('company', 1, x'00', x'00')");
  });
  rmSync(path.join(directory, 'receipt.key'));
  expect(() => openDataDirectory(directory)).toThrow(/receipt\.key .* Restore it from a backup/);
});

test('a deleted row leaves nothing in the free pages of the database file', async () => {
  const directory = createTemporaryDirectory();
  const database = openDataDirectory(directory);
  // Longer than a page, so that the deletion frees whole pages.
  const name = 'Maria Santos'.repeat(1000);
  await database.commit(() => {
    database.run(INSERT_COMPANY);
    database.run('UPDATE companies SET name = @name', { name });
  });
  await database.commit(() => database.run('DELETE FROM companies'));
  database.close();
  expect(readFileSync(path.join(directory, DATABASE_FILE_NAME)).includes('Maria Santos')).toBe(
    false,
  );
});
