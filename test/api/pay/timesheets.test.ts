import type { Timesheet } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { listItems, readBody } from '../../support/httpClient';
import {
  buildCorrectedTime,
  getOfficeEntry,
  getPastInstant,
  sendCorrectionRequest,
  sendPastShift,
  voidEntry,
} from '../../support/steps/corrections';
import { approveClean, FIRST_WEEK, getJuneTimes, setPayRules } from '../../support/steps/payroll';
import { buildInPunch, moveNorth, punchShift } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

function listFirstWeek({ http }: TestCompany, resource: string, query = ''): Promise<Timesheet[]> {
  const path = `/api/v1/${resource}?from=${FIRST_WEEK.from}&to=${FIRST_WEEK.to}&${query}`;
  return listItems(http, path);
}

test('a new company has no pay rules', async ({ company }) => {
  expect(await readBody(company.http.get('/api/v1/company'))).toMatchObject({ payRules: null });
});

test('a preset fills the numbers that a change omits', async ({ company }) => {
  expect(await setPayRules(company, { preset: 'US', maxPaidBreakMinutes: 10 })).toMatchObject({
    payRules: { weeklyOvertimeAfterMinutes: 2400, maxPaidBreakMinutes: 10 },
  });
});

test('the hours report counts unapproved entries, but no open or voided one', async ({
  company,
  worker,
  site,
}) => {
  await setPayRules(company, { preset: 'California' });
  await punchShift(worker, site, getJuneTimes(1, '06:00', '19:00'));
  const voidedId = await punchShift(worker, site, getJuneTimes(2, '08:00', '09:00'));
  await voidEntry(company, voidedId, 'Test scan');
  await worker.sendPunches([buildInPunch(site, '2026-06-03T06:00:00Z')]);
  expect(await listFirstWeek(company, 'reports/hours')).toMatchObject([
    {
      userId: worker.id,
      regularMinutes: 480,
      overtimeMinutes: 240,
      doubleMinutes: 60,
      travelMinutes: 0,
      paidBreakMinutes: 0,
    },
  ]);
});

test('a report on part of a workweek counts the earlier days towards overtime', async ({
  company,
  worker,
  site,
}) => {
  await setPayRules(company, { preset: 'US' });
  for (const day of [1, 2, 3, 4, 5])
    await punchShift(worker, site, getJuneTimes(day, '08:00', '18:00'));
  expect(
    await readBody(company.http.get('/api/v1/reports/hours?from=2026-06-05&to=2026-06-05')),
  ).toMatchObject({ items: [{ regularMinutes: 0, overtimeMinutes: 600 }] });
});

test("an entry is listed under its date in the person's time zone", async ({ company, site }) => {
  const worker = await company.createWorker({ timeZone: 'America/Chicago' });
  await punchShift(worker, site, getJuneTimes(8, '01:00', '03:00'));
  expect(await listFirstWeek(company, 'timesheets')).toMatchObject([
    { days: [{ date: '2026-06-07', regularMinutes: 120 }] },
  ]);
});

test('a day carries its warnings', async ({ company, worker, site }) => {
  await setPayRules(company, { preset: 'EU' });
  await punchShift(worker, site, getJuneTimes(1, '18:00', '22:00'));
  await punchShift(worker, site, getJuneTimes(2, '07:00', '11:00'));
  expect(await listFirstWeek(company, 'timesheets')).toMatchObject([
    { days: [{ warnings: [] }, { warnings: [{ type: 'ShortRest', minutes: 120 }] }] },
  ]);
});

test('timesheets are filtered by name and by status', async ({ company, worker, site }) => {
  const colleague = await company.createPerson({ displayName: 'Şükrü Yılmaz' });
  await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));
  expect(await listFirstWeek(company, 'timesheets', 'search=sukru')).toMatchObject([
    { userId: colleague.id },
  ]);
  expect(await listFirstWeek(company, 'timesheets', 'status=Closed')).toMatchObject([
    { userId: worker.id },
  ]);
});

test('approving what is clean leaves flagged, reported and later entries', async ({
  company,
  worker,
  site,
}) => {
  await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));
  await punchShift(worker, site, getJuneTimes(2, '08:00', '12:00'), moveNorth(site, 4000));
  const entryId = await punchShift(worker, site, getJuneTimes(3, '08:00', '12:00'));
  await sendCorrectionRequest(
    worker,
    { ...getJuneTimes(3, '07:00', '12:00'), siteId: site.id, reason: 'Began earlier' },
    entryId,
  );
  await punchShift(worker, site, getJuneTimes(8, '00:30', '04:00'));

  expect(await approveClean(company, FIRST_WEEK)).toEqual({ approvedCount: 1 });
  expect(await listFirstWeek(company, 'timesheets')).toMatchObject([
    { days: [{ status: 'Approved' }, { status: 'NeedsReview' }, { status: 'Closed' }] },
  ]);
});

test('approving what is clean leaves a reported entry whose id a late punch changed', async ({
  company,
  worker,
  site,
}) => {
  const entryId = await sendPastShift(worker, site, ['08:00:30', '12:00']);
  await sendCorrectionRequest(worker, buildCorrectedTime(site, '13:00', '17:00'), entryId);
  const latePunch = buildInPunch(site, getPastInstant('08:00'));
  await worker.sendPunches([latePunch]);
  await approveClean(company);
  expect(await getOfficeEntry(company, latePunch.id)).toMatchObject({ status: 'Closed' });
});

test('approving what is clean continues over several commits', async ({
  company,
  worker,
  site,
}) => {
  for (let day = 1; day <= 14; day += 1) {
    await punchShift(worker, site, getJuneTimes(day, '08:00', '12:00'));
    await punchShift(worker, site, getJuneTimes(day, '13:00', '17:00'));
  }
  expect(await approveClean(company)).toEqual({ approvedCount: 28 });
});

test('a long gap shows as unpaid on the phone until the office marks it as travel', async ({
  company,
  worker,
  site,
}) => {
  await setPayRules(company, { preset: 'US' });
  await punchShift(worker, site, getJuneTimes(5, '08:00', '10:00'));
  const entryId = await punchShift(
    worker,
    await company.createSite(),
    getJuneTimes(5, '13:00', '15:00'),
  );
  expect((await worker.getState()).unpaidGaps).toMatchObject([{ entryId, minutes: 180 }]);

  await readBody(company.http.put(`/api/v1/time-entries/${entryId}/travel`, { isTravel: true }));

  expect((await worker.getState()).unpaidGaps).toEqual([]);
  expect(await listFirstWeek(company, 'reports/hours')).toMatchObject([
    { regularMinutes: 420, travelMinutes: 180 },
  ]);
});

test('an entry that follows no long gap cannot be marked as travel', async ({
  company,
  worker,
  site,
}) => {
  const entryId = await punchShift(worker, site, getJuneTimes(5, '08:00', '10:00'));
  expectApiError(
    await company.http.put(`/api/v1/time-entries/${entryId}/travel`, { isTravel: true }),
    'InvalidTransition',
  );
});

test("another company can neither read nor approve a person's hours", async ({
  otherCompany,
  worker,
  site,
}) => {
  await punchShift(worker, site, getJuneTimes(5, '08:00', '10:00'));
  const request = { ...FIRST_WEEK, userId: worker.id };
  expect(await listFirstWeek(otherCompany, 'timesheets', `userId=${worker.id}`)).toEqual([]);
  expect(await approveClean(otherCompany, request)).toEqual({ approvedCount: 0 });
});
