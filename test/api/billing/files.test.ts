import { DAY_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { parseCsvRecords } from '../../support/csv';
import { readPdfPages } from '../../support/pdf';
import type { BillingSteps } from '../../support/steps/billing';
import { test } from './billingTest';

const PATH = '/api/v1/statements';

async function issueXeroRecords({ http }: TestCompany, billing: BillingSteps): Promise<object[]> {
  const { id } = await billing.issueStatement();
  return parseCsvRecords((await http.get(`${PATH}/${id}/xero`)).bytes);
}

test('the PDF holds the charges, the hours in local time and the receipt', async ({
  billing,
  company,
}) => {
  const { id: userId } = await company.createPerson({
    displayName: '<b>Łukasz',
    timeZone: 'Asia/Tokyo',
  });
  await billing.addTime(50, { userId });
  await billing.addExpense();
  const { id } = await billing.issueStatement();
  const { bytes } = await company.http.get(`${PATH}/${id}/pdf`);
  expect(await readPdfPages(bytes)).toEqual([
    expect.stringMatching(/ST-0001.*€100\.00 €83\.33.*City Fuel €12\.50.*Total before tax €95\.83/),
    expect.stringMatching(/<b>Łukasz.*17:00 – 17:50/),
    expect.stringContaining('Receipt for expense 1'),
  ]);
  expect(bytes.includes('/DCTDecode')).toBe(true);
});

test.for(['pdf', 'xero'])(
  'the %s file keeps its bytes after later changes',
  async (format, { billing, server, company, site, worker }) => {
    const { http } = await company.createApiKey();
    const entryId = await billing.addTime(50);
    await billing.addExpense();
    const filePath = `${PATH}/${(await billing.issueStatement()).id}/${format}`;
    const expected = await http.get(filePath);

    await billing.amendTime(entryId, 70);
    await http.patch(`/api/v1/clients/${site.clientId}`, { name: 'Renamed', hourlyRateMinor: 1 });
    await http.patch(`/api/v1/people/${worker.id}`, { displayName: 'Renamed' });
    await http.patch('/api/v1/billing/settings', { accountCode: '999', paymentNote: 'New bank' });
    server.clock.advance(DAY_MS);

    const reply = await http.get(filePath);
    expect(reply.status).toBe(200);
    expect(reply.bytes.equals(expected.bytes)).toBe(true);
  },
);

test.for([
  { minutes: 90, quantity: '1.5', unitAmount: '100.00' },
  { minutes: 50, quantity: '1', unitAmount: '83.33' },
])(
  'Xero gets $minutes minutes as $quantity times $unitAmount',
  async ({ minutes, quantity, unitAmount }, { billing, company }) => {
    await billing.addTime(minutes);
    expect(await issueXeroRecords(company, billing)).toMatchObject([
      { '*InvoiceNumber': 'ST-0001', '*Quantity': quantity, '*UnitAmount': unitAmount },
    ]);
  },
);

test("the Xero file follows the company's settings", async ({ billing, company }) => {
  await company.http.patch('/api/v1/billing/settings', {
    accountCode: '400',
    taxType: 'Tax Exempt',
    dueDays: 14,
    dateOrder: 'MonthFirst',
  });
  await billing.addExpense();
  expect(await issueXeroRecords(company, billing)).toMatchObject([
    {
      '*AccountCode': '400',
      '*TaxType': 'Tax Exempt',
      '*InvoiceDate': '06/15/2026',
      '*DueDate': '06/29/2026',
    },
  ]);
});

test('each currency is a Xero invoice of its own', async ({ billing, company }) => {
  await billing.addExpense({ currency: 'JPY', amountMinor: 900 });
  await billing.addExpense();
  expect(await issueXeroRecords(company, billing)).toMatchObject([
    { '*InvoiceNumber': 'ST-0001-EUR', '*UnitAmount': '12.50', Currency: 'EUR' },
    { '*InvoiceNumber': 'ST-0001-JPY', '*UnitAmount': '900', Currency: 'JPY' },
  ]);
});

test('a formula in a name stays text in the Xero file', async ({ billing, company, site }) => {
  await company.http.patch(`/api/v1/clients/${site.clientId}`, { name: '=1+1' });
  await billing.addExpense();
  expect(await issueXeroRecords(company, billing)).toMatchObject([{ '*ContactName': "'=1+1" }]);
});
