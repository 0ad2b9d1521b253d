import { openDatabase } from '@crewstamp/backend/data/database';
import { createRateLimiters } from '@crewstamp/backend/services/rateLimits';
import { test as baseTest } from 'vitest';
import { dumpRows } from '../../support/databaseRows';
import { startFakeServer, type FakeServer } from '../../support/servers/fakeServer';
import { createHttpClient, readBody, type HttpReply } from '../../support/httpClient';
import type { RouteSample } from '../../support/routes/routeSamples';
import { sendRequest, type SampleRequest } from '../../support/routes/sampleRequest';
import { seedCompany, type Seed } from '../../support/routes/seedCompany';

type Callers = Awaited<ReturnType<typeof createCallers>>;

interface Outcome extends HttpReply {
  /** The old and the new version of each row that the request added, changed or deleted. */
  changedRows: string[];
}

interface SeededServer {
  seed: Seed;
  /** The company that no caller belongs to. */
  foreignSeed: Seed;
  foreignRows: string[];
  callers: Callers;
  /** Sends `request`, by default the sample's own, and then restores the seeded state. */
  runRequest(caller: keyof Callers, sample: RouteSample, request?: SampleRequest): Promise<Outcome>;
  restoreState(): void;
}

async function createCallers(server: FakeServer, { company, worker, secrets }: Seed) {
  async function createKeyClient(access: string) {
    const { key } = await readBody(
      company.http.post<{ key: string }>('/api/v1/api-keys', { name: access, access }),
    );
    const http = createHttpClient(server.url, key);
    // The first use of a key is stored, also when its request is refused.
    await readBody(http.get('/api/v1/company'));
    return http;
  }

  const readWriteKey = await createKeyClient('ReadWrite');
  const readOnlyKey = await createKeyClient('ReadOnly');
  const deactivatedUser = await company.createWorker();
  await readBody(company.http.patch(`/api/v1/people/${deactivatedUser.id}`, { active: false }));
  const revokedSession = await company.signInWorker(worker);
  await company.revokeDevice(revokedSession.device);
  return {
    anonymous: server.http,
    worker: worker.http,
    handoverToken: worker.handoverHttp,
    colleague: (await company.createWorker()).http,
    deactivatedUser: deactivatedUser.http,
    revokedDevice: revokedSession.http,
    tileKey: createHttpClient(server.url, secrets.tileKey),
    administrator: company.http,
    readWriteKey,
    readOnlyKey,
  };
}

function subtractRows(rows: string[], excludedRows: string[]): string[] {
  const excluded = new Set(excludedRows);
  return rows.filter((row) => !excluded.has(row));
}

async function seedServer(server: FakeServer): Promise<SeededServer> {
  const { context } = server;
  const foreignSeed = await seedCompany(server, 'Zephyr');
  const foreignRows = dumpRows(context.database);
  const seed = await seedCompany(server, 'Acme');
  const callers = await createCallers(server, seed);
  const seededRows = dumpRows(context.database);
  const snapshot = context.database.getSource();

  const hasWrites = (): boolean => context.database.getValue<number>('SELECT total_changes()') > 0;

  function restoreState(): void {
    context.rateLimiters = createRateLimiters();
    if (!hasWrites()) return;
    context.database.close();
    context.database = openDatabase(snapshot);
  }

  function listChangedRows(): string[] {
    if (!hasWrites()) return [];
    const rows = dumpRows(context.database);
    return [...subtractRows(seededRows, rows), ...subtractRows(rows, seededRows)];
  }

  restoreState();
  return {
    seed,
    foreignSeed,
    foreignRows,
    callers,
    restoreState,
    async runRequest(caller, sample, request = sample.buildRequest(seed)) {
      try {
        const reply = await sendRequest(callers[caller], sample.route, request);
        return { ...reply, changedRows: listChangedRows() };
      } finally {
        restoreState();
      }
    },
  };
}

/** Vitest's `test`. The tests of a file share one server with two companies. */
export const test = baseTest.extend<{ seeded: SeededServer }>({
  seeded: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads the dependencies from this pattern.
    async ({}, provide) => {
      // Generated input can register any URL, so this sender contacts none.
      const webhookSender = { sendWebhook: async () => ({ responseStatus: 200, failure: null }) };
      const server = await startFakeServer({ services: { webhookSender } });
      await provide(await seedServer(server));
      await server.close();
    },
    { scope: 'file' },
  ],
});
