import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_DIRECTORY } from '@crewstamp/backend/resources';
import { hashSha256 } from '@crewstamp/backend/services/identifiers';

/** Changes whenever a migration is added or edited. */
export function computeSchemaHash(): string {
  const migrations = readdirSync(MIGRATIONS_DIRECTORY)
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  return hashSha256(Buffer.concat(migrations)).slice(0, 12);
}
