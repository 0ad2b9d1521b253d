import { appendFileSync, existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createBackup, restoreBackup } from '@crewstamp/backend/services/backups/backups';
import { verifyDataDirectory } from '@crewstamp/backend/services/verification/verifyData';
import type { OfficeSite } from '@crewstamp/core/office';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTestCompany, type TestCompany, type TestWorker } from '../../support/company';
import { buildExpense, submitWithPhotos } from '../../support/steps/expenses';
import { createHttpClient } from '../../support/httpClient';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { listLosses, startWriteLoad } from '../../support/writeLoad';

let server: ServerProcess;
let company: TestCompany;
let site: OfficeSite;
let worker: TestWorker;
let photoUrl: string;

beforeAll(async () => {
  server = await startServerProcess();
  company = await createTestCompany(server);
  [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
  const expense = await submitWithPhotos(
    worker,
    buildExpense(site.clientId, server.clock.getInstant()),
  );
  photoUrl = `/expenses/${expense.id}/photos/${expense.photoIds[0]}`;
});
afterAll(() => server.close());

async function takeBackup(): Promise<string> {
  return (await createBackup(server.dataDirectory, createTemporaryDirectory())).directory;
}

async function restoreNewBackup(): Promise<string> {
  return (await restoreBackup(await takeBackup(), createTemporaryDirectory())).directory;
}

/** Has the effect of retention, but is synchronous, so that it lands at a known step of a command. */
function erasePhotos(dataDirectory: string): void {
  new Sqlite(path.join(dataDirectory, 'crewstamp.sqlite'))
    .exec('DELETE FROM receipt_photos')
    .close();
  for (const name of readdirSync(dataDirectory, { recursive: true, encoding: 'utf8' })) {
    if (name.endsWith('.jpg')) rmSync(path.join(dataDirectory, name));
  }
}

test('a backup taken under load restores every write that was acknowledged before it', async () => {
  const [backupDirectory, dataDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  const load = startWriteLoad(site, [worker, await company.createWorker()]);
  await load.waitForWrites(40);
  const expectedWrites = [...load.writes];
  await server.runAdminCommand(['backup', backupDirectory]).finally(load.stop);

  await server.runAdminCommand(['restore', backupDirectory], { DATA_DIR: dataDirectory });

  expect(await listLosses(dataDirectory, expectedWrites)).toEqual([]);
  expect(load.retries).toEqual([]);
});

test('the comparison reports writes that came after the backup', async () => {
  const dataDirectory = await restoreNewBackup();
  const load = startWriteLoad(site, [await company.createWorker()]);
  await load.waitForWrites(4).finally(load.stop);
  expect(await listLosses(dataDirectory, load.writes)).toHaveLength(load.writes.length);
});

test('a restored server accepts the old token and serves the same photo', async () => {
  const restoredServer = await startServerProcess({
    environment: { DATA_DIR: await restoreNewBackup() },
  });
  onTestFinished(restoredServer.close);
  const { status, bytes } = await createHttpClient(restoredServer.url, worker.token).get(photoUrl);
  expect({ status, bytes }).toEqual({
    status: 200,
    bytes: (await worker.http.get(photoUrl)).bytes,
  });
});

test('a backup passes verify when a photo is erased after the database was copied', async () => {
  const [dataDirectory, backupDirectory] = [await restoreNewBackup(), createTemporaryDirectory()];
  const backup = createBackup(dataDirectory, backupDirectory);
  while (!existsSync(path.join(backupDirectory, 'crewstamp.sqlite'))) await yieldToEventLoop();
  erasePhotos(dataDirectory);
  await backup;

  expect(await verifyDataDirectory(backupDirectory)).toMatchObject({ findings: [] });
});

test('a lost photo does not stop a backup, and verify reports it', async () => {
  const dataDirectory = await restoreNewBackup();
  rmSync(path.join(dataDirectory, 'photos'), { recursive: true });
  const { directory } = await createBackup(dataDirectory, createTemporaryDirectory());

  expect((await verifyDataDirectory(directory)).findings[0]?.code).toBe('PhotoMissing');
});

test('verify accepts a photo that is erased while it runs', async () => {
  const dataDirectory = await restoreNewBackup();
  new Sqlite(path.join(dataDirectory, 'crewstamp.sqlite'))
    .exec('PRAGMA journal_mode = WAL')
    .close();
  const report = verifyDataDirectory(dataDirectory);
  erasePhotos(dataDirectory);

  expect(await report).toMatchObject({ findings: [] });
});

test('verify succeeds beside the running server', async () => {
  expect(await server.runAdminCommand(['verify'])).toMatchObject({ ok: true, findings: [] });
});

test('verify prints its findings and exits with code 1', async () => {
  const dataDirectory = await restoreNewBackup();
  rmSync(path.join(dataDirectory, 'photos'), { recursive: true });
  await expect(
    server.runAdminCommand(['verify'], { DATA_DIR: dataDirectory }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('"code":"PhotoMissing"'),
  });
});

test('backup refuses to overwrite an earlier backup', async () => {
  await expect(createBackup(server.dataDirectory, await takeBackup())).rejects.toThrow(
    'is not empty',
  );
});

test('backup refuses a directory inside DATA_DIR', async () => {
  const backupDirectory = path.join(server.dataDirectory, 'backup');
  await expect(createBackup(server.dataDirectory, backupDirectory)).rejects.toThrow(
    'inside DATA_DIR',
  );
});

test('backup refuses a DATA_DIR without a database', async () => {
  await expect(
    createBackup(createTemporaryDirectory(), createTemporaryDirectory()),
  ).rejects.toThrow('Check DATA_DIR');
});

test('restore refuses a DATA_DIR that holds data', async () => {
  await expect(restoreBackup(await takeBackup(), server.dataDirectory)).rejects.toThrow(
    'is not empty',
  );
});

test('restore refuses an unfinished backup', async () => {
  const backupDirectory = await takeBackup();
  rmSync(path.join(backupDirectory, 'backup.json'));
  await expect(restoreBackup(backupDirectory, createTemporaryDirectory())).rejects.toThrow(
    'not a complete backup',
  );
});

test('restore writes nothing from a damaged backup', async () => {
  const [backupDirectory, dataDirectory] = [await takeBackup(), createTemporaryDirectory()];
  appendFileSync(path.join(backupDirectory, 'crewstamp.sqlite'), 'x');
  await expect(restoreBackup(backupDirectory, dataDirectory)).rejects.toThrow('missing or damaged');
  expect(readdirSync(dataDirectory)).toEqual([]);
});
