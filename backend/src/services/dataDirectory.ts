import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from '../data/database';
import { hasReceipts } from '../data/time/punchReceipts';

export const DATABASE_FILE_NAME = 'crewstamp.sqlite';
const KEY_BYTE_COUNT = 32;

/** `signing` signs tokens, and `receipt` hashes punches. */
type KeyName = 'signing' | 'receipt';

function getKeyPath(dataDirectory: string, name: KeyName): string {
  return path.join(dataDirectory, `${name}.key`);
}

export function readKey(dataDirectory: string, name: KeyName): KeyObject {
  const keyPath = getKeyPath(dataDirectory, name);
  const key = readFileSync(keyPath);
  if (key.length !== KEY_BYTE_COUNT) {
    throw new Error(
      `${keyPath} has ${key.length} bytes; expected ${KEY_BYTE_COUNT}. Restore it from a backup.`,
    );
  }
  return createSecretKey(key);
}

export function readOrCreateKey(dataDirectory: string, name: KeyName): KeyObject {
  const keyPath = getKeyPath(dataDirectory, name);
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(KEY_BYTE_COUNT), { flag: 'wx', mode: 0o600, flush: true });
  }
  return readKey(dataDirectory, name);
}

/** Creates the key only while `database` has no receipts, because a new key would verify none of them. */
export function loadReceiptKey(dataDirectory: string, database: Database): KeyObject {
  const keyPath = getKeyPath(dataDirectory, 'receipt');
  if (!existsSync(keyPath) && hasReceipts(database)) {
    throw new Error(
      `${keyPath} does not exist, but the database has punch receipts. Restore it from a backup. ` +
        `If no copy exists, write ${KEY_BYTE_COUNT} random bytes to it; admin verify then reports all earlier punches as altered.`,
    );
  }
  return readOrCreateKey(dataDirectory, 'receipt');
}

/** For commands that must not mistake a wrong `DATA_DIR` for an empty installation. */
export function requireDatabasePath(dataDirectory: string): string {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) throw new Error(`${databasePath} does not exist. Check DATA_DIR.`);
  return databasePath;
}
