import { createApp } from '@crewstamp/backend/app';
import { DAY_MS } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { install as installFakeTimers } from '@sinonjs/fake-timers';
import { createTestCompany, type TestPerson } from '../../support/company';
import { createCrewJob } from '../../support/steps/crews';
import { createJpeg } from '../../support/steps/expenses';
import { startFakeServer, type FakeServer } from '../../support/servers/fakeServer';
import type { HttpClient } from '../../support/httpClient';
import { startLoopbackServer } from '../../support/servers/loopbackServers';
import { setMileageRate } from '../../support/steps/mileage';
import { createWorkOrder } from '../../support/steps/workOrders';
import type { Ledger } from './ledger';
import { createPhone, type Phone, type PhoneEnvironment } from './phone';
import { createRandom } from './random';

const PHONE_COUNT = 6;
const PERSON_COUNT = 12;
const SITE_COUNT = 3;
/** Indexes into the people, the lead first. Two people are on two crews, and five on none. */
const CREWS = [
  [0, 1, 2],
  [3, 2, 4],
  [5, 0, 6],
];
/** Longer than the server's group commit interval, whose timer is simulated too. */
const COMMIT_DURATION_MS = 20;

/** One company with its server and phones. It replaces the global timers until it is closed. */
export interface World extends PhoneEnvironment {
  server: FakeServer;
  /** Sends an API key, which does not expire. */
  office: HttpClient;
  people: TestPerson[];
  sites: OfficeSite[];
  phones: Phone[];
  jpeg: Buffer;
  ledger: Ledger;
  violations: string[];
  advanceTime(durationMs: number): void;
  close(): Promise<void>;
}

export async function createWorld(
  seed: number,
  modifyPlatform: PhoneEnvironment['modifyPlatform'],
): Promise<World> {
  const server = await startFakeServer({ environment: { SMTP_URL: '' } });
  // Phones bypass the fault proxy: the simulation injects the faults itself.
  const directServer = await startLoopbackServer(createApp(server.context));
  const company = await createTestCompany(server);
  const { http: office } = await company.createApiKey();
  const people = await Promise.all(
    // Distinct names give each crew the same order in every run.
    Array.from({ length: PERSON_COUNT }, (_item, index) =>
      company.createPerson({ displayName: `Person ${index}` }),
    ),
  );
  const sites = await Promise.all(Array.from({ length: SITE_COUNT }, () => company.createSite()));
  await Promise.all(people.map((person) => createWorkOrder(server, sites[0]!, person)));
  for (const [crewIndex, personIndexes] of CREWS.entries()) {
    const [lead, ...members] = personIndexes.map((index) => people[index]!);
    // The window covers every simulated time, wrong clocks included.
    await createCrewJob(company, sites[1]!, lead!, members, {
      startAt: server.clock.getInstant(-(100 + crewIndex) * DAY_MS),
      endAt: server.clock.getInstant(10_000 * DAY_MS),
    });
  }
  await setMileageRate(company, { unit: 'km', rate: '0.725' });
  const jpeg = await createJpeg({ width: 24, height: 32 });

  const timers = installFakeTimers({
    now: Date.now(),
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });
  function advanceTime(durationMs: number): void {
    server.clock.advance(durationMs);
    timers.tick(durationMs);
  }
  const { database } = server.context;
  const { commit } = database;
  database.commit = (write) => {
    const result = commit(write);
    advanceTime(COMMIT_DURATION_MS);
    return result;
  };

  const environment: PhoneEnvironment = {
    serverUrl: directServer.url,
    serverClock: server.clock,
    random: createRandom(seed),
    modifyPlatform,
  };
  const phones = Array.from({ length: PHONE_COUNT }, () => createPhone(environment));
  return {
    ...environment,
    server,
    office,
    people,
    sites,
    phones,
    jpeg,
    ledger: {
      punchKeysById: new Map(),
      closedEntries: [],
      correctionReasons: [],
      expensesById: new Map(),
      mileageClaims: [],
      signOffs: [],
      deactivatedUserIds: [],
    },
    violations: [],
    advanceTime,
    async close() {
      for (const { app } of phones) app.sync.stop();
      timers.uninstall();
      await directServer.close();
      await server.close();
    },
  };
}
