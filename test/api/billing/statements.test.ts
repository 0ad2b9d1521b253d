import { expect } from 'vitest';
import { WORK_DATE } from '../../support/steps/billing';
import { getOfficeEntry } from '../../support/steps/corrections';
import { buildExpense, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';
import { test, toEuroTotals } from './billingTest';

const PATH = '/api/v1/statements';

test('50 minutes at 100.00 cost 83.33', async ({ billing }) => {
  await billing.addTime(50);
  expect(await billing.issueStatement()).toMatchObject({ number: 1, totals: toEuroTotals(8333) });
});

test('a line is rounded once, not per entry', async ({ billing }) => {
  for (const hour of [10, 11, 12])
    await billing.addTime(50, { startAt: `${WORK_DATE}T${hour}:00:00Z` });
  expect((await billing.issueStatement()).lines).toMatchObject([
    { minutes: 150, amountMinor: 25_000 },
  ]);
});

test('each currency has its own total', async ({ billing }) => {
  await billing.addTime(60);
  await billing.addExpense();
  await billing.addExpense({ currency: 'JPY', amountMinor: 900 });
  expect((await billing.issueStatement()).totals).toEqual([
    ...toEuroTotals(11_250),
    { amountMinor: 900, currency: 'JPY' },
  ]);
});

test('a reimbursement is not billed', async ({ billing }) => {
  await billing.addExpense({ kind: 'Reimbursement', paidBy: null });
  expect((await billing.getPreview()).expenses).toEqual([]);
});

test("billing exports an expense and leaves an entry's status to payroll", async ({
  billing,
  company,
}) => {
  const entryId = await billing.addTime(60);
  const expenseId = await billing.addExpense();
  await billing.issueStatement();
  expect(await readBody(company.http.get(`/api/v1/expenses/${expenseId}`))).toMatchObject({
    status: 'Exported',
  });
  expect(await getOfficeEntry(company, entryId)).toMatchObject({
    status: 'Approved',
  });
});

test('billed work leaves the unbilled list', async ({ billing, company, site }) => {
  await billing.addTime(30);
  await billing.addExpense();
  const listUnbilled = (): Promise<unknown> =>
    readBody(company.http.get('/api/v1/billing/unbilled'));
  expect(await listUnbilled()).toMatchObject({
    items: [{ id: site.clientId, minutes: 30, expenseCount: 1, totals: toEuroTotals(6250) }],
  });
  await billing.issueStatement();
  expect(await listUnbilled()).toEqual({ items: [] });
});

test('concurrent requests issue one statement', async ({
  billing,
  company,
  site: { clientId },
}) => {
  await billing.addTime(60);
  const replies = await Promise.all([1, 2, 3].map(() => company.http.post(PATH, { clientId })));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await readBody(company.http.get(PATH))).toMatchObject({ items: [{ number: 1 }] });
});

test('a statement without charges is refused', async ({ company, site: { clientId } }) => {
  expectApiError(await company.http.post(PATH, { clientId }), 'NothingToBill');
});

test('time without a rate is named and prevents the statement', async ({
  billing,
  company,
  site,
}) => {
  await billing.setRate(null);
  await billing.addTime(45);
  expect((await billing.getPreview()).unratedTime).toEqual([
    { siteName: site.name, orderTitle: null, minutes: 45 },
  ]);
  expectApiError(await company.http.post(PATH, { clientId: site.clientId }), 'RateMissing');
});

test('the preview names what is not approved', async ({ billing, site, worker }) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  await submitWithPhotos(
    worker,
    buildExpense(site.clientId, START_INSTANT, { kind: 'Invoiceable', paidBy: 'Company' }),
  );
  expect(await billing.getPreview()).toMatchObject({
    totals: [],
    unapprovedTime: [{ userId: worker.id, entryCount: 1 }],
    undecidedExpenseCount: 1,
  });
});

test('an outdated preview is refused', async ({ billing, company, site: { clientId } }) => {
  await billing.addTime(60);
  const { previewHash } = await billing.getPreview();
  await billing.setRate(20_000);
  expectApiError(await company.http.post(PATH, { clientId, previewHash }), 'ChargesChanged');
});

test("the last date ends in the person's time zone", async ({ billing, company }) => {
  const { id: userId } = await company.createPerson({ timeZone: 'America/Los_Angeles' });
  const startAt = '2025-03-04T03:00:00Z';
  await billing.addTime(30, { startAt, userId });
  await billing.addTime(60, { startAt });
  expect(await billing.issueStatement({ to: WORK_DATE })).toMatchObject({
    minutes: 30,
    lastDate: WORK_DATE,
  });
});

test('a correction has the rate at which the time was billed', async ({ billing }) => {
  const entryId = await billing.addTime(60);
  await billing.issueStatement();
  await billing.setRate(20_000);
  await billing.amendTime(entryId, 90);
  expect((await billing.issueStatement()).lines).toMatchObject([
    { minutes: 30, amountMinor: 5000, correctedNumber: 1 },
  ]);
});

test('voiding credits exactly what was billed', async ({ billing }) => {
  const entryId = await billing.addTime(50);
  await billing.issueStatement();
  await billing.voidTime(entryId);
  expect(await billing.issueStatement()).toMatchObject({
    minutes: -50,
    totals: toEuroTotals(-8333),
  });
});

test('billed time stays billed when its site gets another client', async ({
  billing,
  company,
  site,
}) => {
  const entryId = await billing.addTime(60);
  await billing.issueStatement();
  const { id: clientId } = await company.createClient({ hourlyRateMinor: 5000 });
  await company.http.patch(`/api/v1/sites/${site.id}`, { clientId });
  await billing.amendTime(entryId, 90);
  expectApiError(await company.http.post(PATH, { clientId }), 'NothingToBill');
});

test("another company's billing is not found", async ({
  billing,
  otherCompany,
  site: { clientId },
}) => {
  await billing.addTime(60);
  expectApiError(await otherCompany.http.post(PATH, { clientId }), 'NotFound');
  const { id } = await billing.issueStatement();
  for (const path of [
    `${PATH}/${id}`,
    `${PATH}/${id}/pdf`,
    `${PATH}/${id}/xero`,
    `/api/v1/billing/preview?clientId=${clientId}`,
  ]) {
    expectApiError(await otherCompany.http.get(path), 'NotFound');
  }
});
