import type { KeyObject } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { toInstant } from '@crewstamp/core';
import { pino, type Logger } from 'pino';
import { openDatabase, type Database } from '../data/database';
import type { Settings } from '../settings';
import { loadSigningKey } from './access/signingKey';
import type { ExternalServices } from './external';
import { createRateLimiters, type RateLimiters } from './rateLimits';

/** What every service function receives as its first argument. */
export interface ServerContext extends ExternalServices {
  settings: Settings;
  database: Database;
  signingKey: KeyObject;
  rateLimiters: RateLimiters;
  logger: Logger;
}

export function createContext(
  settings: Settings,
  externalServices: ExternalServices,
  databasePath = path.join(settings.dataDirectory, 'crewstamp.sqlite'),
): ServerContext {
  mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 });
  return {
    ...externalServices,
    settings,
    database: openDatabase(databasePath),
    signingKey: loadSigningKey(settings.dataDirectory),
    rateLimiters: createRateLimiters(),
    logger: pino({ level: settings.logLevel }),
  };
}

export function getNow(context: ServerContext): string {
  return toInstant(context.getTime());
}
