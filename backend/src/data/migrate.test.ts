import { readdirSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../resources';
import { runMigrations } from './migrate';

const VERSIONS = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => Number.parseInt(fileName, 10));

function openMigratedDatabase(): Sqlite.Database {
  const connection = new Sqlite(':memory:');
  onTestFinished(() => void connection.close());
  runMigrations(connection);
  return connection;
}

test('no two migrations share a number', () => {
  expect(VERSIONS).toEqual([...new Set(VERSIONS)]);
});

test('a new database reaches the latest version', () => {
  expect(openMigratedDatabase().pragma('user_version', { simple: true })).toBe(
    Math.max(...VERSIONS),
  );
});

test('migrating again changes nothing', () => {
  const connection = openMigratedDatabase();
  const snapshot = connection.serialize();
  runMigrations(connection);
  expect(connection.serialize().equals(snapshot)).toBe(true);
});

test('a failing migration rolls back the earlier ones', () => {
  const connection = new Sqlite(':memory:').exec('CREATE TABLE punches (id)');
  expect(() => runMigrations(connection)).toThrow('already exists');
  expect(connection.prepare('SELECT name FROM sqlite_schema').pluck().all()).toEqual(['punches']);
});

test('a database of a newer release is refused', () => {
  const connection = openMigratedDatabase();
  connection.pragma('user_version = 999');
  expect(() => runMigrations(connection)).toThrow('schema version 999');
});
