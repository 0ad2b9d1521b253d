import type { PersonChange } from '@crewstamp/core/office';
import { expect } from 'vitest';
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
  setPayRules,
} from '../../support/steps/payroll';
import { punchShift } from '../../support/steps/punches';

const SUBCONTRACTOR = { role: 'Subcontractor', firm: 'Hoist Ltd' } as const;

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
  const path = `/api/v1/reports/hours?from=${FIRST_WEEK.from}&to=${FIRST_WEEK.to}`;
  expect(await readBody(company.http.get(path))).toMatchObject({ items: [{ firm: null }] });
});
