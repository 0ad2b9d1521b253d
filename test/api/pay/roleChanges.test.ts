import type { PersonChange } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import type { TestCompany, TestWorker } from '../../support/company';
import { readBody } from '../../support/httpClient';
import { test } from '../../support/serverTest';
import { buildExpense, createApprovedExpense } from '../../support/steps/expenses';
import { runImport } from '../../support/steps/imports';
import {
  approveClean,
  closePeriod,
  FIRST_WEEK,
  getJuneTimes,
  previewPayroll,
  SECOND_WEEK,
  setPayRules,
} from '../../support/steps/payroll';
import { punchShift } from '../../support/steps/punches';

const SUBCONTRACTOR = { role: 'Subcontractor', firm: 'Hoist Ltd' } as const;
const HOURS_REPORT_PATH = `/api/v1/reports/hours?from=${FIRST_WEEK.from}&to=${FIRST_WEEK.to}`;

function changePerson({ http }: TestCompany, { id }: TestWorker, change: PersonChange) {
  return readBody(http.patch(`/api/v1/people/${id}`, change));
}

test.beforeEach(async ({ company, worker, site }) => {
  await setPayRules(company, { preset: 'Plain' });
  await punchShift(worker, site, getJuneTimes(1, '08:00', '12:00'));
  await punchShift(worker, site, getJuneTimes(3, '00:00', '01:00'));
  await approveClean(company);
});

test("an employee's hours stay in payroll after they become a subcontractor", async ({
  company,
  worker,
}) => {
  await changePerson(company, worker, SUBCONTRACTOR);
  expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
    totals: { regularMinutes: 300 },
    firms: [],
  });
});

test("an employee's expense stays in payroll after they become a subcontractor", async ({
  company,
  worker,
  site,
}) => {
  await createApprovedExpense(company, worker, buildExpense(site.clientId, '2026-06-02T12:00:00Z'));
  await changePerson(company, worker, SUBCONTRACTOR);
  expect(await closePeriod(company, FIRST_WEEK)).toMatchObject({
    totals: { reimbursements: [{ amountMinor: 1250 }] },
  });
});

test.for([{ role: 'Worker', firm: null }, { firm: 'Crane Ltd' }] as const)(
  "a subcontractor's hours stay with their firm after the change %j",
  async (change, { company, site }) => {
    const subcontractor = await company.createWorker(SUBCONTRACTOR);
    await punchShift(subcontractor, site, getJuneTimes(1, '08:00', '10:00'));
    await changePerson(company, subcontractor, change);
    await approveClean(company);
    expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
      totals: { regularMinutes: 300 },
      firms: [{ firm: 'Hoist Ltd', regularMinutes: 120 }],
    });
  },
);

test('an import that changes a role leaves the earlier hours in payroll', async ({
  company,
  worker,
}) => {
  const file = `name,email,role\nMaria Silva,${worker.email},Subcontractor`;
  expect(await runImport(company, 'people', file)).toMatchObject({ updated: 1, unchanged: 0 });
  expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
    totals: { regularMinutes: 300 },
    firms: [],
  });
});

test('roleSince applies a role from the start of that local date', async ({ company, worker }) => {
  await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-03' });
  expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
    totals: { regularMinutes: 240 },
    firms: [{ regularMinutes: 60 }],
  });
});

test('roleSince replaces the changes after that date', async ({ company, worker }) => {
  await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-03' });
  await changePerson(company, worker, { firm: 'Crane Ltd', roleSince: '2026-06-02' });
  expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
    totals: { regularMinutes: 240 },
    firms: [{ firm: 'Crane Ltd', regularMinutes: 60 }],
  });
});

test('a roleSince in the future is refused', async ({ company, worker }) => {
  const { body } = await company.http.patch(`/api/v1/people/${worker.id}`, {
    ...SUBCONTRACTOR,
    roleSince: '2026-07-01',
  });
  expect(body).toMatchObject({ error: { fields: { roleSince: { code: 'InFuture' } } } });
});

test('the hours report names the firm of its period', async ({ company, worker }) => {
  await changePerson(company, worker, SUBCONTRACTOR);
  expect(await readBody(company.http.get(HOURS_REPORT_PATH))).toMatchObject({
    items: [{ firm: null }],
  });
});

describe('overtime in the week of a role change', () => {
  // With the 5 h of Monday and Wednesday, the week has 49 h, of which 44 h are from Thursday on.
  test.beforeEach(async ({ company, worker, site }) => {
    await setPayRules(company, { preset: 'US' });
    for (const day of [4, 5, 6, 7])
      await punchShift(worker, site, getJuneTimes(day, '07:00', '18:00'));
    await approveClean(company);
  });

  async function employFromThursday(company: TestCompany, worker: TestWorker): Promise<void> {
    await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-01' });
    await changePerson(company, worker, { role: 'Worker', firm: null, roleSince: '2026-06-04' });
  }

  test("hours as a subcontractor add nothing to an employee's", async ({ company, worker }) => {
    await employFromThursday(company, worker);
    expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
      totals: { regularMinutes: 40 * 60, overtimeMinutes: 4 * 60 },
      firms: [{ regularMinutes: 5 * 60, overtimeMinutes: 0 }],
    });
  });

  test("hours as an employee add nothing to a subcontractor's", async ({ company, worker }) => {
    await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-04' });
    expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
      totals: { regularMinutes: 5 * 60, overtimeMinutes: 0 },
      firms: [{ regularMinutes: 40 * 60, overtimeMinutes: 4 * 60 }],
    });
  });

  test("one firm's hours add nothing to another's", async ({ company, worker }) => {
    await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-01' });
    await changePerson(company, worker, { firm: 'Crane Ltd', roleSince: '2026-06-07' });
    expect(await previewPayroll(company, FIRST_WEEK)).toMatchObject({
      firms: [
        { firm: 'Crane Ltd', regularMinutes: 11 * 60, overtimeMinutes: 0 },
        { firm: 'Hoist Ltd', regularMinutes: 38 * 60, overtimeMinutes: 0 },
      ],
    });
  });

  test('the hours report adds up payroll and the firm', async ({ company, worker }) => {
    await employFromThursday(company, worker);
    expect(await readBody(company.http.get(HOURS_REPORT_PATH))).toMatchObject({
      items: [{ regularMinutes: 45 * 60, overtimeMinutes: 4 * 60 }],
    });
  });

  test('a role backdated into a closed week takes back none', async ({ company, worker, site }) => {
    await closePeriod(company, FIRST_WEEK);
    await changePerson(company, worker, { ...SUBCONTRACTOR, roleSince: '2026-06-04' });
    // A late entry makes the next batch calculate the closed week again.
    await punchShift(worker, site, getJuneTimes(7, '20:00', '21:00'));
    await approveClean(company);
    expect(await previewPayroll(company, SECOND_WEEK)).toMatchObject({
      totals: { regularMinutes: 0, overtimeMinutes: 0 },
      firms: [{ regularMinutes: 60, overtimeMinutes: 0 }],
    });
  });
});
