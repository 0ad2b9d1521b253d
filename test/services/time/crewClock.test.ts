import { DAY_MS, HOUR_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import { selectSitesById } from '../../../frontend/services/store/selectors';
import { discardItem } from '../../../frontend/services/sync/queue';
import { punchCrew } from '../../../frontend/services/time/crewActions';
import { selectEntries } from '../../../frontend/services/time/entries';
import type { PunchOutcome } from '../../../frontend/services/time/recordPunches';
import type { TestWorker } from '../../support/company';
import { createCrewJob, type CrewJob } from '../../support/steps/crews';
import {
  getRecords,
  reconnectPhone,
  scanSiteCode,
  test as phoneTest,
} from '../../support/phoneTest';
import { listQueueItems } from '../queries';

interface CrewFixtures {
  member: TestWorker;
  /** Plans a job that starts now with `member` and the phone's user, and syncs the phone. */
  planJob(lead: { id: string }): Promise<CrewJob>;
  scanForCrew(action: 'In' | 'Out', job: CrewJob): Promise<PunchOutcome>;
}

const test = phoneTest.extend<CrewFixtures>({
  member: async ({ company }, provide) =>
    provide(await company.createWorker({ displayName: 'Jörg Brandt' })),
  planJob: ({ server, company, site, phone, person, member }, provide) =>
    provide(async (lead) => {
      const job = await createCrewJob(company, site, lead, [person, member], {
        startAt: server.clock.getInstant(),
        endAt: server.clock.getInstant(8 * HOUR_MS),
      });
      await phone.sync.runNow();
      return job;
    }),
  scanForCrew: ({ phone, site, person, member }, provide) =>
    provide((action, job) =>
      punchCrew(phone, {
        action,
        workOrderId: job.getOrderId(person),
        memberIds: [person.id, member.id],
        proof: {
          method: 'QR',
          siteToken: site.siteToken,
          site: selectSitesById(getRecords(phone)).get(site.id)!,
        },
      }),
    ),
});

test("a member's queued punches stay out of the lead's own time", async ({
  phone,
  person,
  planJob,
  scanForCrew,
}) => {
  const job = await planJob(person);
  phone.platform.network.goOffline();
  await scanForCrew('In', job);
  expect(selectEntries(getRecords(phone))).toMatchObject([{ workOrderId: job.getOrderId(person) }]);
});

test('a crew clock-in skips whoever is already clocked in', async ({
  phone,
  site,
  person,
  planJob,
  scanForCrew,
}) => {
  const job = await planJob(person);
  await scanSiteCode(phone, 'In', site);
  expect(await scanForCrew('In', job)).toMatchObject({ crew: { names: ['Jörg Brandt'] } });
});

test('clocking the crew in to its next job ends the first', async ({
  server,
  phone,
  person,
  member,
  planJob,
  scanForCrew,
}) => {
  await scanForCrew('In', await planJob(person));
  await phone.sync.runNow();
  server.clock.advance(2 * HOUR_MS);
  await scanForCrew('In', await planJob(person));
  await phone.sync.runNow();
  expect((await member.getState()).entries).toMatchObject([
    { minutes: 120, status: 'Closed' },
    { status: 'Open' },
  ]);
});

test('the lead can discard a rejected crew punch, which the server keeps', async ({
  server,
  company,
  phone,
  person,
  member,
  planJob,
  scanForCrew,
}) => {
  const job = await planJob(person);
  phone.platform.network.goOffline();
  await company.http.patch(`/api/v1/jobs/${job.id}`, { leadId: null });
  server.clock.advance(HOUR_MS);
  await scanForCrew('In', job);
  await reconnectPhone(phone);
  await discardItem(phone, listQueueItems(phone)[0]!.id);

  expect(listQueueItems(phone)).toEqual([]);
  expect((await member.getState()).rejectedPunches).toMatchObject([
    { rejectReason: 'NotCrewLead' },
  ]);
});

test('a member whose phone says Off can clock out once', async ({
  server,
  phone,
  site,
  member,
  planJob,
}) => {
  await planJob(member);
  phone.platform.network.goOffline();
  server.clock.advance(HOUR_MS);
  expect((await scanSiteCode(phone, 'Out', site)).result).toBe('Recorded');
  server.clock.advance(HOUR_MS / 4);
  expect((await scanSiteCode(phone, 'Out', site)).result).toBe('AlreadyClockedOut');
});

test('a phone that says Off refuses a clock-out on a day without a crew job', async ({
  server,
  phone,
  site,
  member,
  planJob,
}) => {
  await planJob(member);
  server.clock.advance(2 * DAY_MS);
  expect((await scanSiteCode(phone, 'Out', site)).result).toBe('AlreadyClockedOut');
});
