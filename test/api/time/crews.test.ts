import { HOUR_MS, MINUTE_MS, type PunchInput, type PunchResult } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import type { TestWorker } from '../../support/company';
import { LEAD_NAME } from '../../support/countedPunches';
import { listTablesContaining } from '../../support/databaseRows';
import { createCrewJob, type CrewJob } from '../../support/steps/crews';
import { listItems, readBody } from '../../support/httpClient';
import { eraseWorker } from '../../support/steps/privacy';
import { buildInPunch, createId } from '../../support/steps/punches';
import { getDelta } from '../../support/steps/schedule';
import { expectApiError } from '../../support/serverTest';
import { test as scheduleTest } from '../workOrders/scheduleTest';

interface CrewFixtures {
  lead: TestWorker;
  /** Its crew is `lead` and `worker`. */
  job: CrewJob;
  /** Sends the lead's clock-in for `worker`, once for each item of `overrides`. */
  sendCrewIns(...overrides: Partial<PunchInput>[]): Promise<PunchResult[]>;
}

const test = scheduleTest.extend<CrewFixtures>({
  lead: async ({ company }, provide) =>
    provide(await company.createWorker({ displayName: LEAD_NAME })),
  job: async ({ server, company, site, lead, worker }, provide) =>
    provide(
      await createCrewJob(company, site, lead, [worker], {
        endAt: server.clock.getInstant(HOUR_MS),
      }),
    ),
  sendCrewIns: ({ server, site, lead, worker, job }, provide) =>
    provide((...overrides) =>
      lead.sendPunches(
        overrides.map((fields) =>
          buildInPunch(site, server.clock.getInstant(), {
            ...job.getPunchFields(worker),
            ...fields,
          }),
        ),
      ),
    ),
});

describe('the crew of a job', () => {
  test('a lead who is not on the crew is refused', async ({ schedule, colleague }) => {
    expectApiError(await schedule.postJob({ leadId: colleague.id }), 'InvalidInput', {
      leadId: { code: 'NotOnJob' },
    });
  });

  test('a delta brings a new lead', async ({ schedule, job, worker }) => {
    const { nextSince } = await getDelta(worker);
    await schedule.patchJob(job.id, { leadId: worker.id });
    expect((await getDelta(worker, nextSince)).items[0]?.crew).toMatchObject([
      { name: LEAD_NAME, isLead: false },
      { userId: worker.id, isLead: true },
    ]);
  });

  test("a delta brings the lead's substitute, who does not lead", async ({
    schedule,
    job,
    lead,
    worker,
    colleague,
  }) => {
    const { nextSince } = await getDelta(worker);
    await schedule.patchOrder(job.getOrderId(lead), { assigneeId: colleague.id });
    expect((await getDelta(worker, nextSince)).items[0]?.crew).toMatchObject([
      { userId: colleague.id, isLead: false },
      { userId: worker.id, isLead: false },
    ]);
  });

  test("a delta brings a member's new name", async ({ company, job, lead, worker }) => {
    const { nextSince } = await getDelta(worker);
    await company.http.patch(`/api/v1/people/${lead.id}`, { displayName: 'Lena Berg' });
    expect((await getDelta(worker, nextSince)).items).toMatchObject([
      { id: job.getOrderId(worker), crew: [{ name: 'Lena Berg' }, {}] },
    ]);
  });

  test("an added member gets the job's contact phone", async ({ schedule, worker, colleague }) => {
    const input = { assigneeIds: [colleague.id], contactPhone: '+49 30 5550123' };
    const { id } = await readBody(schedule.postJob(input));
    await schedule.patchJob(id, { assigneeIds: [colleague.id, worker.id] });
    expect((await getDelta(worker)).items).toMatchObject([{ contactPhone: '+49305550123' }]);
  });
});

describe('a crew punch', () => {
  test('names the lead to the member and the office', async ({ company, worker, sendCrewIns }) => {
    await sendCrewIns({});
    const expected = [{ userId: worker.id, status: 'Open', inLeadName: LEAD_NAME }];
    expect((await worker.getState()).entries).toMatchObject(expected);
    expect(await listItems(company.http, '/api/v1/time-entries')).toMatchObject(expected);
  });

  test('can be sent again', async ({ sendCrewIns }) => {
    const id = createId();
    await sendCrewIns({ id });
    expect(await sendCrewIns({ id })).toMatchObject([{ syncState: 'Synced' }]);
  });

  test('is rejected from a member who does not lead', async ({
    server,
    site,
    job,
    lead,
    worker,
  }) => {
    const punch = buildInPunch(site, server.clock.getInstant(), job.getPunchFields(lead));
    expect(await worker.sendPunches([punch])).toMatchObject([{ rejectReason: 'NotCrewLead' }]);
  });

  test('is rejected days away from the job', async ({ server, sendCrewIns }) => {
    const at = server.clock.getInstant(-72 * HOUR_MS);
    expect(await sendCrewIns({ at })).toMatchObject([{ rejectReason: 'NotCrewLead' }]);
  });

  test('counts only until the lead is replaced', async ({ server, schedule, job, sendCrewIns }) => {
    await schedule.patchJob(job.id, { leadId: null });
    const times = [-MINUTE_MS, MINUTE_MS].map((offsetMs) => ({
      at: server.clock.getInstant(offsetMs),
    }));
    expect(await sendCrewIns(...times)).toMatchObject([
      { syncState: 'Synced' },
      { rejectReason: 'NotCrewLead' },
    ]);
  });

  test('counts only until the member leaves the job', async ({
    server,
    schedule,
    job,
    lead,
    sendCrewIns,
  }) => {
    await schedule.patchJob(job.id, { assigneeIds: [lead.id] });
    const times = [-MINUTE_MS, MINUTE_MS].map((offsetMs) => ({
      at: server.clock.getInstant(offsetMs),
    }));
    expect(await sendCrewIns(...times)).toMatchObject([
      { syncState: 'Synced' },
      { rejectReason: 'NotOnCrew' },
    ]);
  });

  test('for someone off the crew is kept for review, and the others count', async ({
    company,
    colleague,
    sendCrewIns,
  }) => {
    expect(await sendCrewIns({ memberId: colleague.id }, {})).toMatchObject([
      { rejectReason: 'NotOnCrew' },
      { syncState: 'Synced' },
    ]);
    expect(await listItems(company.http, '/api/v1/rejected-punches')).toMatchObject([
      { userId: colleague.id, leadName: LEAD_NAME },
    ]);
  });

  test("for another company's person is treated like one for nobody", async ({
    company,
    otherCompany,
    lead,
    sendCrewIns,
  }) => {
    const foreignWorker = await otherCompany.createWorker();
    const [foreign, unknown] = await sendCrewIns(
      { memberId: foreignWorker.id },
      { memberId: createId() },
    );
    expect(foreign).toEqual({ ...unknown, id: foreign?.id, syncState: 'Rejected' });
    expect(await foreignWorker.getState()).toMatchObject({ entries: [], rejectedPunches: [] });
    expect(await listItems(company.http, '/api/v1/rejected-punches')).toMatchObject([
      { userId: lead.id },
      { userId: lead.id },
    ]);
  });
});

test("the lead sees a member's time on the job, and no other", async ({
  server,
  site,
  job,
  lead,
  worker,
}) => {
  const jobPunch = buildInPunch(site, server.clock.getInstant(), {
    workOrderId: job.getOrderId(worker),
  });
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-HOUR_MS)), jobPunch]);
  expect((await lead.getState()).memberPunches).toMatchObject([
    { id: jobPunch.id, memberId: worker.id, type: 'In' },
  ]);
});

test("erasing a lead erases their position from the crew's punches", async ({
  server,
  company,
  lead,
  colleague,
  sendCrewIns,
}) => {
  const lat = 52.521987;
  await sendCrewIns({ lat }, { lat, memberId: colleague.id });
  await eraseWorker(company, lead);
  expect(listTablesContaining(server, lat)).toEqual([]);
});
