import assert from 'node:assert/strict';
import type { OfficeSite } from '@crewstamp/core/office';
import { createTestCompany, type TestCompany, type TestWorker } from '../../support/company';
import { readBody, type HttpReply } from '../../support/httpClient';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';
import { isRetryable, listLosses, startWriteLoad, type WriteLoad } from '../../support/writeLoad';
import { printCount } from '../suite';

const PHONE_COUNT = 16;
/** Enough for every phone to have sent each kind of write. */
export const WRITES_PER_PHASE = 100;

export interface Scenario {
  server: ServerProcess;
  company: TestCompany;
  site: OfficeSite;
  /** Takes no part in `load`. */
  worker: TestWorker;
  load: WriteLoad;
}

function printCounts({ writes, retries }: WriteLoad): void {
  for (const kind of ['punch', 'expense', 'photo']) {
    const count = writes.filter((write) => write.kind === kind).length;
    printCount(count, `acknowledged writes checked: ${kind}`);
  }
  printCount(retries.length, 'failed attempts retried');
}

/**
 * Runs `injectFault` against the server under load. Afterwards the server must accept writes
 * again and hold every acknowledged one. Resolves to one message per failure.
 */
export async function runScenario(
  injectFault: (scenario: Scenario) => Promise<void>,
  environment: Record<string, string> = {},
): Promise<string[]> {
  const server = await startServerProcess({ environment });
  try {
    const company = await createTestCompany(server);
    const [site, worker] = await Promise.all([company.createSite(), company.createWorker()]);
    const loadWorkers = await Promise.all(
      Array.from({ length: PHONE_COUNT }, () => company.createWorker()),
    );
    const load = startWriteLoad(site, loadWorkers);
    try {
      await load.waitForWrites(WRITES_PER_PHASE);
      await injectFault({ server, company, site, worker, load });
      await load.waitForWrites(WRITES_PER_PHASE);
    } finally {
      await load.stop();
    }
    printCounts(load);
    return await listLosses(server.dataDirectory, load.writes);
  } catch (error) {
    return [(error as Error).stack ?? String(error)];
  } finally {
    await server.close();
  }
}

export function assertRetryable(reply: HttpReply): void {
  assert(
    isRetryable(reply),
    `Expected 503 with Retry-After; got ${reply.status}: ${JSON.stringify(reply.body)}`,
  );
}

export async function assertReadsSucceed({ server, company, worker }: Scenario): Promise<void> {
  await Promise.all([
    readBody(server.http.get('/health')),
    readBody(company.http.get('/api/v1/time-entries')),
    readBody(worker.http.get('/sites')),
    worker.getState(),
  ]);
}
