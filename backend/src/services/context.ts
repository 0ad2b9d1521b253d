import type { KeyObject } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { toInstant } from '@crewstamp/core';
import { pino, type Logger } from 'pino';
import { openDatabase, type Database, type DatabaseSource } from '../data/database';
import type { Settings } from '../settings';
import { DATABASE_FILE_NAME, loadReceiptKey, readOrCreateKey } from './dataDirectory';
import type { ExternalServices } from './external';
import { backfillReceipts } from './time/punchReceipts';
import { createRateLimiters, type RateLimiters } from './rateLimits';

/** What every service function receives as its first argument. */
export interface ServerContext extends ExternalServices {
  settings: Settings;
  database: Database;
  signingKey: KeyObject;
  receiptKey: KeyObject;
  rateLimiters: RateLimiters;
  logger: Logger;
}

export function createContext(
  settings: Settings,
  externalServices: ExternalServices,
  databaseSource: DatabaseSource = path.join(settings.dataDirectory, DATABASE_FILE_NAME),
): ServerContext {
  mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 });
  const database = openDatabase(databaseSource, (migratedDatabase, previousVersion) => {
    const receiptKey = loadReceiptKey(settings.dataDirectory, migratedDatabase);
    backfillReceipts({ database: migratedDatabase, receiptKey }, previousVersion);
  });
  const receiptKey = loadReceiptKey(settings.dataDirectory, database);
  return {
    ...externalServices,
    settings,
    database,
    signingKey: readOrCreateKey(settings.dataDirectory, 'signing'),
    receiptKey,
    rateLimiters: createRateLimiters(),
    logger: pino({ level: settings.logLevel }),
  };
}

export function getNow(context: ServerContext): string {
  return toInstant(context.getTime());
}
