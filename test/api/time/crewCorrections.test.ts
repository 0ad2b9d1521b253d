import type { ReviewItem } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import type { TestCompany, TestWorker } from '../../support/company';
import { getOfficeEntry, sendCorrectionRequest, voidEntry } from '../../support/steps/corrections';
import { createCrewJob, type CrewJob } from '../../support/steps/crews';
import { listItems, readBody } from '../../support/httpClient';
import {
  approveClean,
  closePeriod,
  FIRST_WEEK,
  getJuneTimes,
  SECOND_WEEK,
  setPayRules,
} from '../../support/steps/payroll';
import { buildInPunch, createId, punchShift } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';
import { test as billingTest } from '../billing/billingTest';

const SHIFT = getJuneTimes(2, '08:00', '16:00');
const BREAK = getJuneTimes(2, '12:00', '12:30');

const test = billingTest.extend<{
  lead: TestWorker;
  job: CrewJob;
  sendCrewBreak(): Promise<unknown>;
}>({
  lead: async ({ company }, provide) => provide(await company.createWorker()),
  job: async ({ company, site, lead, worker }, provide) => {
    await setPayRules(company, { preset: 'Plain' });
    await provide(await createCrewJob(company, site, lead, [worker], SHIFT));
  },
  sendCrewBreak: ({ site, lead, worker, job }, provide) => {
    const fields = { ...job.getPunchFields(worker), method: 'Manual', siteToken: null } as const;
    return provide(() =>
      lead.sendPunches([
        buildInPunch(site, BREAK.startAt, { ...fields, type: 'Out', reason: 'Break' }),
        buildInPunch(site, BREAK.endAt, { ...fields, reason: 'Resume' }),
      ]),
    );
  },
});

function listReviewItems({ http }: TestCompany): Promise<ReviewItem[]> {
  return listItems(http, '/api/v1/review-items');
}

async function acceptAllItems(company: TestCompany): Promise<void> {
  const items = await listReviewItems(company);
  await readBody(
    company.http.post('/api/v1/review-items/decisions', {
      items: items.map(({ id, kind }) => ({ id, kind })),
      decision: { action: 'Accept' },
    }),
  );
}

describe("a lead's late break splits the member's entry", () => {
  test('of paid time, and accepting the inbox takes back only the break', async ({
    company,
    site,
    worker,
    sendCrewBreak,
  }) => {
    await punchShift(worker, site, SHIFT);
    await approveClean(company);
    await closePeriod(company, FIRST_WEEK);
    await sendCrewBreak();
    await acceptAllItems(company);
    expect(await closePeriod(company, SECOND_WEEK)).toMatchObject({
      totals: { regularMinutes: -30 },
    });
  });

  test('of billed time, and accepting the inbox credits only the break', async ({
    billing,
    company,
    site,
    worker,
    sendCrewBreak,
  }) => {
    await punchShift(worker, site, SHIFT);
    await approveClean(company);
    await billing.issueStatement();
    await sendCrewBreak();
    await acceptAllItems(company);
    expect(await billing.issueStatement()).toMatchObject({
      minutes: -30,
      totals: [{ amountMinor: -5000 }],
    });
  });

  test('of reported time, and neither part is approved as clean', async ({
    company,
    site,
    worker,
    sendCrewBreak,
  }) => {
    const entryId = await punchShift(worker, site, SHIFT);
    const times = getJuneTimes(2, '08:00', '15:00');
    await sendCorrectionRequest(
      worker,
      { ...times, siteId: site.id, reason: 'I left early' },
      entryId,
    );
    await sendCrewBreak();
    expect(await approveClean(company)).toEqual({ approvedCount: 0 });
  });

  test('of disputed time, and accepting the dispute leaves neither part to approve', async ({
    company,
    site,
    worker,
    sendCrewBreak,
  }) => {
    const entryId = await punchShift(worker, site, SHIFT);
    await sendCorrectionRequest(
      worker,
      { ...SHIFT, siteId: site.id, reason: 'I was ill', wasAbsent: true },
      entryId,
    );
    await sendCrewBreak();
    await acceptAllItems(company);
    expect(await approveClean(company)).toEqual({ approvedCount: 0 });
  });

  test('of voided time, and neither part is approved as clean', async ({
    company,
    site,
    worker,
    sendCrewBreak,
  }) => {
    const id = await punchShift(worker, site, SHIFT);
    await voidEntry(company, id, 'Not worked');
    await sendCrewBreak();
    await approveClean(company);
    expect(await listReviewItems(company)).toMatchObject([
      { entry: { flags: expect.arrayContaining(['CorrectionConflict']) } },
      { entry: { flags: expect.arrayContaining(['CorrectionConflict']) } },
    ]);
  });
});

describe('a member who was not there', () => {
  const ABSENCE = { ...SHIFT, wasAbsent: true, reason: 'I was off sick' };

  test('disputes a paid crew entry, and accepting takes it back', async ({
    company,
    site,
    lead,
    worker,
    job,
  }) => {
    const entryId = await punchShift(lead, site, SHIFT, job.getPunchFields(worker));
    await approveClean(company);
    await closePeriod(company, FIRST_WEEK);
    await sendCorrectionRequest(worker, { ...ABSENCE, siteId: site.id }, entryId);
    await acceptAllItems(company);
    expect(await closePeriod(company, SECOND_WEEK)).toMatchObject({
      totals: { regularMinutes: -480 },
    });
    expect(await worker.getState()).toMatchObject({
      correctionRequests: [{ wasAbsent: true, status: 'Accepted' }],
      corrections: [{ kind: 'Voided' }],
    });
  });

  test('must name the entry', async ({ site, worker }) => {
    expectApiError(
      await worker.http.put(`/correction-requests/${createId()}`, { ...ABSENCE, siteId: site.id }),
      'InvalidInput',
      { entryId: { code: 'Required' } },
    );
  });
});

test("a member's request for other times keeps the crew entry's order", async ({
  company,
  site,
  lead,
  worker,
  job,
}) => {
  const entryId = await punchShift(lead, site, SHIFT, job.getPunchFields(worker));
  await sendCorrectionRequest(
    worker,
    { ...getJuneTimes(2, '09:00', '16:00'), siteId: site.id, reason: 'I came late' },
    entryId,
  );
  await acceptAllItems(company);
  expect(await getOfficeEntry(company, entryId)).toMatchObject({
    minutes: 420,
    workOrderId: job.getOrderId(worker),
  });
});

test("an Out hours after the lead's is reviewed beside the entry that the lead ended", async ({
  company,
  site,
  lead,
  worker,
  job,
}) => {
  const id = await punchShift(lead, site, SHIFT, job.getPunchFields(worker));
  await worker.sendPunches([buildInPunch(site, '2026-06-02T20:00:00+02:00', { type: 'Out' })]);
  expect(await listReviewItems(company)).toMatchObject([
    { entry: { minutes: 0 }, precedingEntry: { id } },
  ]);
});
