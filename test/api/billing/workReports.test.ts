import type { WorkReport } from '@crewstamp/core/office';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { parseCsvRecords } from '../../support/csv';
import { issueInterruptedStatement, WORK_DATE } from '../../support/steps/billing';
import type { TestCompany } from '../../support/company';
import { readBody } from '../../support/httpClient';
import { expectApiError } from '../../support/serverTest';
import { createWorkOrder } from '../../support/steps/workOrders';
import { test, toEuroTotals } from './billingTest';

const PATH = '/api/v1/reports/work';
const DATES = `from=${WORK_DATE}&to=${WORK_DATE}`;

function getReport({ http }: TestCompany, groupBy = 'client'): Promise<WorkReport> {
  return readBody(http.get(`${PATH}?${DATES}&groupBy=${groupBy}`));
}

test.for(['client', 'site', 'person'] as const)(
  'a report sums by %s',
  async (groupBy, { billing, server, company, site, worker }) => {
    const window = { startAt: `${WORK_DATE}T08:00:00.000Z`, endAt: `${WORK_DATE}T10:00:00.000Z` };
    const order = await createWorkOrder(server, site, worker, window);
    await createWorkOrder(server, site, worker, { ...window, status: 'Cancelled' });
    await billing.addTime(50);
    await billing.addExpense({ workOrderId: order.id });
    expect((await getReport(company, groupBy)).items).toMatchObject([
      {
        id: { client: site.clientId, site: site.id, person: worker.id }[groupBy],
        plannedMinutes: 120,
        workedMinutes: 50,
        approvedMinutes: 50,
        billableValue: toEuroTotals(8333),
        expenses: toEuroTotals(1250),
      },
    ]);
  },
);

test('voided time and other dates are left out', async ({ billing, company }) => {
  await billing.voidTime(await billing.addTime(50));
  await billing.addTime(50, { startAt: '2025-03-04T08:00:00Z' });
  expect((await getReport(company)).items).toEqual([]);
});

test('billed time keeps its value when the rate changes', async ({ billing, company }) => {
  await billing.addTime(60);
  await billing.issueStatement();
  await billing.setRate(20_000);
  expect((await getReport(company)).total.billableValue).toEqual(toEuroTotals(10_000));
});

test('the time of an interrupted statement keeps its billed value', async ({
  billing,
  server,
  company,
  site,
}) => {
  await billing.addTime(60);
  await issueInterruptedStatement(server, company, site.clientId);
  await billing.setRate(20_000);
  expect((await getReport(company)).total.billableValue).toEqual(toEuroTotals(10_000));
});

test('a report holds nothing of another company', async ({ billing, otherCompany }) => {
  await billing.addTime(60);
  await billing.addExpense();
  expect((await getReport(otherCompany, 'site')).items).toEqual([]);
});

test('the CSV has a column for each currency', async ({ billing, company }) => {
  await billing.addExpense();
  await billing.addExpense({ currency: 'JPY', amountMinor: 900 });
  const { bytes } = await company.http.get(`${PATH}/file?${DATES}`);
  expect(parseCsvRecords(bytes)).toMatchObject([
    { 'Expenses (EUR)': '12.50', 'Expenses (JPY)': '900' },
  ]);
});

test('the workbook holds text, dates and numbers as such', async ({ billing, company, site }) => {
  await company.http.patch(`/api/v1/clients/${site.clientId}`, { name: '=1+1' });
  await billing.addTime(90);
  const { bytes } = await company.http.get(`${PATH}/file?${DATES}&kind=plan&format=xlsx`);
  expect((await readSheet(bytes))[1]).toEqual([
    '=1+1',
    new Date(WORK_DATE),
    new Date(WORK_DATE),
    1.5,
    0,
    1.5,
  ]);
});

test('a period that ends before it starts is refused', async ({ company }) => {
  expectApiError(await company.http.get(`${PATH}?from=2025-03-04&to=2025-03-03`), 'InvalidInput');
});
