import { resumeExportMarks } from '@crewstamp/backend/services/pay/closing';
import { enforceRetention } from '@crewstamp/backend/services/privacy/retention';
import { DAY_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import type { TestCompany, TestWorker } from '../../support/company';
import { runSql } from '../../support/databaseRows';
import { voidEntry } from '../../support/steps/corrections';
import { buildExpense, createApprovedExpense } from '../../support/steps/expenses';
import { START_INSTANT, type FakeServer } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { interruptWrite } from '../../support/interruptWrite';
import {
  approveClean,
  closePeriod,
  downloadFile,
  downloadRows,
  FIRST_WEEK,
  getJuneTimes,
  previewPayroll,
  SECOND_WEEK,
  setPayRules,
} from '../../support/steps/payroll';
import { eraseWorker } from '../../support/steps/privacy';
import { buildInPunch, moveNorth, punchShift } from '../../support/steps/punches';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const BATCHES_PATH = '/api/v1/payroll-batches';

/** The company has US rules, and an approved entry of ten hours on Friday 5 June. */
const test = serverTest.extend<{ entryId: string }>({
  entryId: [
    async ({ company, worker, site }, provide) => {
      await setPayRules(company, { preset: 'US' });
      const entryId = await punchShift(worker, site, getJuneTimes(5, '08:00', '18:00'));
      await approveClean(company);
      await provide(entryId);
    },
    { auto: true },
  ],
});

async function getStatus({ http }: TestCompany, path: string): Promise<string> {
  return (await readBody(http.get<{ status: string }>(`/api/v1/${path}`))).status;
}

/** Closes the first week, and stops at the write of `column`, as a kill at that point would. */
async function interruptClose(
  server: FakeServer,
  company: TestCompany,
  column: string,
): Promise<void> {
  await interruptWrite(server, `UPDATE OF ${column}`, () =>
    company.http.post(BATCHES_PATH, FIRST_WEEK),
  );
}

async function expireRetention(
  server: FakeServer,
  company: TestCompany,
  worker: TestWorker,
): Promise<void> {
  await eraseWorker(company, worker);
  server.clock.advance(7 * 365 * DAY_MS);
}

test('a company without pay rules cannot close', async ({ otherCompany }) => {
  expectApiError(await otherCompany.http.post(BATCHES_PATH, FIRST_WEEK), 'PayRulesMissing');
});

test('a period that has not begun cannot be closed', async ({ company }) => {
  expectApiError(
    await company.http.post(BATCHES_PATH, { from: '2026-06-16', to: '2026-06-21' }),
    'InvalidInput',
    { from: { code: 'InFuture' } },
  );
});

test('a period before the last batch cannot be closed', async ({ company }) => {
  await closePeriod(company, SECOND_WEEK);
  expectApiError(await company.http.post(BATCHES_PATH, FIRST_WEEK), 'PeriodClosed');
});

test('the preview names what is unresolved', async ({ server, company, worker, site }) => {
  await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));
  await punchShift(worker, site, getJuneTimes(2, '08:00', '12:00'), moveNorth(site, 4000));
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  const apiKey = await company.createApiKey();
  server.clock.advance(DAY_MS);

  const { unresolved } = await previewPayroll(apiKey, { ...FIRST_WEEK, to: '2026-06-15' });

  expect(unresolved).toEqual(
    ['OpenEntries', 'EntriesToReview', 'UnapprovedEntries', 'UnsyncedPhones'].map((type) => ({
      type,
      count: 1,
      names: [worker.displayName],
    })),
  );
});

test("a batch pays and exports only its period's approved entries", async ({
  company,
  worker,
  site,
  entryId,
}) => {
  const nextWeekId = await punchShift(worker, site, getJuneTimes(8, '00:30', '04:00'));
  await approveClean(company);
  await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));

  expect(await closePeriod(company, FIRST_WEEK)).toMatchObject({
    number: 1,
    totals: { regularMinutes: 600 },
  });
  expect(await getStatus(company, `time-entries/${entryId}`)).toBe('Exported');
  expect(await getStatus(company, `time-entries/${nextWeekId}`)).toBe('Approved');
});

test('late time turns paid hours of its workweek into overtime, across a period boundary', async ({
  company,
  worker,
  site,
}) => {
  await closePeriod(company, { ...FIRST_WEEK, to: '2026-06-03' });
  await closePeriod(company, { ...FIRST_WEEK, from: '2026-06-04' });
  for (const day of [1, 2, 3]) await punchShift(worker, site, getJuneTimes(day, '08:00', '19:00'));
  await approveClean(company);

  expect(await downloadRows(company, await closePeriod(company, SECOND_WEEK))).toMatchObject([
    { Type: 'Time adjustment', Date: '2026-06-01', 'Regular minutes': '660' },
    { Date: '2026-06-02', 'Regular minutes': '660' },
    { Date: '2026-06-03', 'Regular minutes': '660' },
    { Date: '2026-06-05', 'Regular minutes': '-180', 'Overtime minutes': '180' },
  ]);
});

test('a paid entry that moves to another day gives a minus and a plus line', async ({
  company,
  site,
  entryId,
}) => {
  await closePeriod(company, FIRST_WEEK);
  await readBody(
    company.http.post(`/api/v1/time-entries/${entryId}/amend`, {
      ...getJuneTimes(8, '08:00', '16:00'),
      siteId: site.id,
      reason: 'Wrong day',
    }),
  );
  expect(await downloadRows(company, await closePeriod(company, SECOND_WEEK))).toMatchObject([
    { Date: '2026-06-05', 'Regular minutes': '-600' },
    { Date: '2026-06-08', 'Regular minutes': '480' },
  ]);
});

test('a closed period keeps its rules and time zone when it is corrected', async ({
  company,
  worker,
  site,
}) => {
  await closePeriod(company, FIRST_WEEK);
  await setPayRules(company, { preset: 'California' });
  await readBody(company.http.patch('/api/v1/company', { timeZone: 'America/Los_Angeles' }));
  await punchShift(worker, site, getJuneTimes(2, '08:00', '18:00'));
  await approveClean(company);
  expect(await downloadRows(company, await closePeriod(company, SECOND_WEEK))).toMatchObject([
    { Date: '2026-06-02', 'Regular minutes': '600', 'Overtime minutes': '0' },
  ]);
});

test('what the worker paid is repaid once, and what the company paid is not', async ({
  company,
  worker,
  site,
}) => {
  const expenseIds: string[] = [];
  for (const overrides of [
    {},
    { kind: 'Invoiceable', paidBy: 'Worker' },
    { kind: 'Invoiceable', paidBy: 'Company' },
  ] as const) {
    expenseIds.push(
      await createApprovedExpense(
        company,
        worker,
        buildExpense(site.clientId, START_INSTANT, { date: FIRST_WEEK.to, ...overrides }),
      ),
    );
  }
  expect((await closePeriod(company, FIRST_WEEK)).totals.reimbursements).toEqual([
    { currency: 'EUR', amountMinor: 2500 },
  ]);
  expect((await closePeriod(company, SECOND_WEEK)).totals.reimbursements).toEqual([]);
  expect(await Promise.all(expenseIds.map((id) => getStatus(company, `expenses/${id}`)))).toEqual([
    'Exported',
    'Exported',
    'Approved',
  ]);
});

test('two administrators who close at once get one batch', async ({ company }) => {
  const apiKey = await company.createApiKey();
  const [first, second] = await Promise.all([
    closePeriod(company, FIRST_WEEK),
    closePeriod(apiKey, FIRST_WEEK),
  ]);
  expect(second).toEqual(first);
  expect(await readBody(company.http.get(BATCHES_PATH))).toMatchObject({ items: [first] });
});

test('a close that stops before publishing leaves no batch and pays nothing', async ({
  server,
  company,
}) => {
  await interruptClose(server, company, 'summary ON payroll_batches');
  expect(await readBody(company.http.get(BATCHES_PATH))).toMatchObject({ items: [] });
  expect((await previewPayroll(company, FIRST_WEEK)).totals.regularMinutes).toBe(600);
  expect(await closePeriod(company, FIRST_WEEK)).toMatchObject({
    number: 1,
    totals: { regularMinutes: 600 },
  });
});

test('a close that stops after publishing is completed in the background', async ({
  server,
  company,
  worker,
  site,
  entryId,
}) => {
  await interruptClose(server, company, 'status ON time_entries');
  const lateEntryId = await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));
  await approveClean(company);

  await resumeExportMarks(server.context);

  expect(await getStatus(company, `time-entries/${entryId}`)).toBe('Exported');
  expect(await getStatus(company, `time-entries/${lateEntryId}`)).toBe('Approved');
});

test('downloading again gives the same bytes after any change', async ({
  company,
  worker,
  entryId,
}) => {
  const batch = await closePeriod(company, { ...FIRST_WEEK, format: 'Excel' });
  const expected = await downloadFile(company, batch);
  await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { displayName: 'Maria Costa' }));
  await voidEntry(company, entryId, 'Not worked');
  await closePeriod(company, SECOND_WEEK);
  expect(await downloadFile(company, batch)).toEqual(expected);
});

test("the end of the retention period removes a person from a batch's files", async ({
  server,
  company,
  worker,
}) => {
  const apiKey = await company.createApiKey();
  const batch = await closePeriod(company, FIRST_WEEK);
  expect(await downloadRows(company, batch)).toHaveLength(1);

  await expireRetention(server, company, worker);
  await enforceRetention(server.context);

  expect(await downloadRows(apiKey, batch)).toEqual([]);
});

test('a half-purged person is not paid again', async ({ server, company, worker, site }) => {
  const apiKey = await company.createApiKey();
  await createApprovedExpense(
    company,
    worker,
    buildExpense(site.clientId, START_INSTANT, { date: FIRST_WEEK.to }),
  );
  await closePeriod(company, FIRST_WEEK);
  await expireRetention(server, company, worker);
  await runSql(server, 'DELETE FROM payroll_lines');

  expect((await closePeriod(apiKey, SECOND_WEEK)).totals.personCount).toBe(0);
});

test("another company's batch is not found", async ({ company, otherCompany }) => {
  const { id } = await closePeriod(company, FIRST_WEEK);
  expectApiError(await otherCompany.http.get(`${BATCHES_PATH}/${id}`), 'NotFound');
  expectApiError(await otherCompany.http.get(`${BATCHES_PATH}/${id}/files/Csv`), 'NotFound');
});
