import { cpSync, existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getLatestSchemaVersion } from '@crewstamp/backend/data/migrate';
import { DATABASE_FILE_NAME } from '@crewstamp/backend/services/dataDirectory';
import { STORE_FORMAT_VERSION } from '../../frontend/services/store/formatVersion';
import { countRowsByTable } from '../support/databaseRows';
import { startFakeServer, type FakeServer } from '../support/servers/fakeServer';
import { getRecords, type TestPhone } from '../support/testPhone';
import { READ_SAMPLES } from '../support/routes/routeSamples';
import { buildUrl } from '../support/routes/sampleRequest';
import type { Seed } from '../support/routes/seedCompany';
import { fillPhone } from './fillPhone';
import { addInterruptedStatement, fillServer } from './fillServer';
import {
  FIXTURES_DIRECTORY,
  type Manifest,
  type StoredPhone,
  type StoredRead,
} from './fixtureFormat';

function assertNoneEmpty(counts: [string, number][], fileName: string): void {
  const emptyNames = counts.filter(([, count]) => count === 0).map(([name]) => name);
  if (emptyNames.length > 0)
    throw new Error(`No record in ${emptyNames.join(', ')}. Add one in ${fileName}.`);
}

async function recordReads(seed: Seed): Promise<StoredRead[]> {
  const reads: StoredRead[] = [];
  for (const { route, permittedCallers, buildRequest } of READ_SAMPLES) {
    const bearer = permittedCallers.includes('worker') ? 'worker' : 'administrator';
    const url = buildUrl(route, buildRequest(seed));
    const { http } = bearer === 'worker' ? seed.worker : seed.company;
    const { status, body, bytes } = await http.get<object>(url);
    if (status !== 200) throw new Error(`GET ${url} has status ${status}; expected 200`);
    reads.push({
      url,
      bearer,
      record: route.path.endsWith('/:id') ? body : undefined,
      fileBase64: /\/(photos|files)\//.test(route.path) ? bytes.toString('base64') : undefined,
    });
  }
  return reads;
}

function serializePhone({ platform: { storage } }: TestPhone): StoredPhone {
  return {
    items: Object.fromEntries(storage.items),
    secrets: Object.fromEntries(storage.secrets),
    photos: Object.fromEntries(
      [...storage.photos].map(([localPath, jpeg]) => [localPath, jpeg.toString('base64')]),
    ),
  };
}

async function writeFixture(server: FakeServer): Promise<void> {
  const schemaVersion = getLatestSchemaVersion();
  const outputDirectory = path.join(
    FIXTURES_DIRECTORY,
    `schema-${schemaVersion}-store-${STORE_FORMAT_VERSION}`,
  );
  if (existsSync(outputDirectory)) throw new Error(`${outputDirectory} already exists.`);

  const seed = await fillServer(server);
  const phone = await fillPhone(server, seed);
  const reads = await recordReads(seed);
  await addInterruptedStatement(server);
  const { email, password, token } = seed.company.administrator;
  const manifest: Manifest = {
    schemaVersion,
    storeFormatVersion: STORE_FORMAT_VERSION,
    writtenAt: server.clock.getInstant(),
    administrator: { email, password },
    bearers: {
      administrator: token,
      worker: seed.worker.token,
      apiKey: (await seed.company.createApiKey()).key,
    },
    reads,
    rowCounts: countRowsByTable(server.context.database),
  };
  assertNoneEmpty(Object.entries(manifest.rowCounts), 'fillServer.ts');
  assertNoneEmpty(
    Object.entries(getRecords(phone)).map(([name, records]) => [name, Object.keys(records).length]),
    'fillPhone.ts',
  );

  cpSync(server.dataDirectory, path.join(outputDirectory, 'server'), { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'server', DATABASE_FILE_NAME),
    server.context.database.getSource(),
  );
  writeFileSync(path.join(outputDirectory, 'phone.json'), JSON.stringify(serializePhone(phone)));
  writeFileSync(path.join(outputDirectory, 'manifest.json'), JSON.stringify(manifest));
  console.log(`Wrote ${outputDirectory}`);
}

const server = await startFakeServer();
await writeFixture(server).finally(server.close);
