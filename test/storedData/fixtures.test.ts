import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { verifyCommand } from '@crewstamp/backend/commands/verify';
import { openDatabase } from '@crewstamp/backend/data/database';
import { getLatestSchemaVersion } from '@crewstamp/backend/data/migrate';
import { describe, expect } from 'vitest';
import { STORE_FORMAT_VERSION } from '../../frontend/services/store/formatVersion';
import { selectQueueItems } from '../../frontend/services/sync/queue';
import { listExpenses } from '../services/expenses/expenseTest';
import { countRowsByTable } from '../support/databaseRows';
import { createHttpClient, readBody } from '../support/httpClient';
import { createMemoryPlatform } from '../support/platform/memoryPlatform';
import {
  getAccessStage,
  getRecords,
  reconnectPhone,
  test as phoneTest,
  type TestPhone,
} from '../support/phoneTest';
import type { DeviceStorage } from '../support/platform/storage';
import { fetchJobReport } from '../support/steps/signOffs';
import { FIXTURES_DIRECTORY, type Manifest, type StoredPhone } from './fixtureFormat';

const SCHEMA_QUERY = `SELECT name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY name`;

function readJson<Content>(fixtureName: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, fileName), 'utf8'));
}

function readDeviceStorage(fixtureName: string): DeviceStorage {
  const { items, secrets, photos } = readJson<StoredPhone>(fixtureName, 'phone.json');
  return {
    items: new Map(Object.entries(items)),
    secrets: new Map(Object.entries(secrets)),
    photos: new Map(
      Object.entries(photos).map(([localPath, base64]) => [
        localPath,
        Buffer.from(base64, 'base64'),
      ]),
    ),
    isFull: false,
  };
}

function listQueueStates(phone: TestPhone): string[] {
  return selectQueueItems(getRecords(phone))
    .map(({ kind, syncState }) => `${syncState} ${kind}`)
    .sort();
}

const FIXTURES = readdirSync(FIXTURES_DIRECTORY)
  .filter((name) => name.startsWith('schema-'))
  .map((name) => ({ name, ...readJson<Manifest>(name, 'manifest.json') }));

phoneTest('the current schema and store format have a fixture', () => {
  expect(
    FIXTURES.map(({ schemaVersion, storeFormatVersion }) => [schemaVersion, storeFormatVersion]),
    'Run "npm run write-fixture -w test"',
  ).toContainEqual([getLatestSchemaVersion(), STORE_FORMAT_VERSION]);
});

describe.for(FIXTURES)('$name', ({ name, writtenAt, administrator, bearers, rowCounts, reads }) => {
  const test = phoneTest.extend<{ storedPhone: TestPhone }>({
    storedPhone: async ({ server, startPhone }, provide) => {
      const platform = createMemoryPlatform(server, readDeviceStorage(name));
      platform.network.goOffline();
      await provide(await startPhone(platform));
    },
  });
  test.override({
    serverOptions: { initialDataDirectory: path.join(FIXTURES_DIRECTORY, name, 'server') },
  });
  test.beforeEach(({ server }) => server.clock.setTime(writtenAt));

  test('the migrated schema equals that of a new database', ({ server }) => {
    const newDatabase = openDatabase(':memory:');
    const expected = newDatabase.getRows(SCHEMA_QUERY);
    newDatabase.close();
    expect(
      server.context.database.getRows(SCHEMA_QUERY),
      'A migration was edited after this fixture was written',
    ).toEqual(expected);
  });

  test('the database keeps every row', ({ server }) => {
    expect(countRowsByTable(server.context.database)).toMatchObject(rowCounts);
  });

  test('admin verify finds no fault', async ({ server }) => {
    expect(await verifyCommand.run(server.context.settings, [])).toMatchObject({
      ok: true,
      findings: [],
    });
  });

  test('the stored password signs in', async ({ server }) => {
    expect((await server.http.post('/api/v1/session', administrator)).status).toBe(200);
  });

  test('the stored API key is accepted', async ({ server }) => {
    expect((await createHttpClient(server.url, bearers.apiKey).get('/api/v1/company')).status).toBe(
      200,
    );
  });

  test('the API returns the same records and files', async ({ server }) => {
    for (const { url, bearer, record, fileBase64 } of reads) {
      const { status, body, bytes } = await createHttpClient(server.url, bearers[bearer]).get(url);
      expect(status, url).toBe(200);
      if (record) expect(body, url).toMatchObject(record);
      if (fileBase64) expect(bytes.toString('base64'), url).toBe(fileBase64);
    }
  });

  test('the phone opens signed in, with its queue', ({ storedPhone }) => {
    expect(getAccessStage(storedPhone)).toBe('SignedIn');
    expect(listQueueStates(storedPhone)).toEqual([
      'Pending Change',
      'Pending Change',
      'Pending Expense',
      'Pending Punch',
      'Pending SignOff',
      'Rejected Change',
    ]);
  });

  test('the phone keeps a draft with its photo', async ({ storedPhone }) => {
    const draft = listExpenses(storedPhone).find(({ status }) => status === 'Draft')!;
    const photo = await storedPhone.platform.photoStorage.readBytes(draft.photos[0]!.localPath!);
    expect(draft.fields).toMatchObject({ supplier: 'Draft Fuel', amountText: '12,50' });
    expect(photo.byteLength).toBeGreaterThan(0);
  });

  test("the phone's queue reaches the server", async ({ server, storedPhone }) => {
    await reconnectPhone(storedPhone);
    const http = createHttpClient(server.url, bearers.administrator);
    const { userId, workOrders } = getRecords(storedPhone);
    const readList = (resource: string) =>
      readBody(http.get(`/api/v1/${resource}?userId=${userId}`));
    const { jobId } = await readBody(
      http.get<{ jobId: string }>(`/api/v1/work-orders/${Object.keys(workOrders)[0]}`),
    );

    expect(listQueueStates(storedPhone)).toEqual(['Rejected Change']);
    expect(await readList('time-entries')).toMatchObject({
      items: [{ minutes: 60, note: 'Gate locked' }],
    });
    expect(await readList('expenses')).toMatchObject({
      items: [{ supplier: 'Queued Fuel', amountMinor: 1250, missingPhotoIds: [] }],
    });
    expect(await readList('review-items')).toMatchObject({ items: [{ kind: 'Request' }] });
    expect((await fetchJobReport({ http }, jobId)).signOffs).toMatchObject([
      { photos: [{ stage: 'After' }], missingPhotoIds: [] },
    ]);
  });
});
