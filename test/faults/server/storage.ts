import { execFileSync } from 'node:child_process';
import { requireDatabasePath } from '@crewstamp/backend/services/dataDirectory';
import Sqlite from 'better-sqlite3';
import { buildExpense } from '../../support/steps/expenses';
import { readBody, type HttpReply } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { waitUntil } from '../../support/waitUntil';
import { createRandomJpeg } from '../../support/writeLoad';
import type { FaultSuite } from '../suite';
import { assertReadsSucceed, assertRetryable, runScenario, type Scenario } from './scenario';

/** Below the size at which the write-ahead log is reused, and inside a page, so a write is torn. */
const FILLING_FILE_BYTES = 3_000_001;
/** Below the size of any photo. */
const FULL_FILE_BYTES = 100;

/** Makes every write past `maxBytes` of any file fail. It needs no root and fills no real disk. */
function limitFileSize({ server }: Scenario, maxBytes: number | 'unlimited'): void {
  execFileSync('prlimit', [`--pid=${server.getProcessId()}`, `--fsize=${maxBytes}:`]);
}

function sendPunch({ server, site, worker }: Scenario): Promise<HttpReply> {
  const sentAt = server.clock.getInstant();
  return worker.http.post('/punches', { sentAt, punches: [buildInPunch(site, sentAt)] });
}

async function fillDisk(scenario: Scenario): Promise<void> {
  const { server, site, worker, load } = scenario;
  const expense = buildExpense(site.clientId, server.clock.getInstant());
  const photoPath = `/expenses/${expense.id}/photos/${expense.photoIds[0]}`;
  const jpeg = await createRandomJpeg();
  await readBody(worker.http.post('/expenses', expense));

  limitFileSize(scenario, FILLING_FILE_BYTES);
  await waitUntil(() => load.retries.includes('Unavailable'));
  limitFileSize(scenario, FULL_FILE_BYTES);
  assertRetryable(await sendPunch(scenario));
  assertRetryable(await worker.http.put(photoPath, jpeg));
  await assertReadsSucceed(scenario);

  limitFileSize(scenario, 'unlimited');
  await readBody(worker.http.put(photoPath, jpeg));
}

async function lockDatabase(scenario: Scenario): Promise<void> {
  const connection = new Sqlite(requireDatabasePath(scenario.server.dataDirectory));
  try {
    connection.exec('BEGIN EXCLUSIVE');
    assertRetryable(await sendPunch(scenario));
    await assertReadsSucceed(scenario);
  } finally {
    connection.close();
  }
}

export const storageSuites: FaultSuite[] = [
  { name: 'full-disk', run: () => runScenario(fillDisk) },
  { name: 'locked-database', run: () => runScenario(lockDatabase) },
];
