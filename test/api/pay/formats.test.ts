import type { PayrollCodes, PayrollFormat } from '@crewstamp/core/office';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { voidEntry } from '../../support/steps/corrections';
import { buildExpense, createApprovedExpense } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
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
import { punchShift } from '../../support/steps/punches';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const PAYROLL_CODES: PayrollCodes = {
  Adp: { companyCode: 'XY', doubleTimeCode: 'DT', reimbursementCode: 'R' },
  Paychex: {
    clientId: '0075A123',
    regularComponent: 'Hourly',
    overtimeComponent: 'Overtime',
    doubleTimeComponent: 'Double',
    reimbursementComponent: 'Expenses',
  },
  QuickBooks: {
    companyName: 'Acme',
    companyCreateTime: '1200000000',
    serviceItem: '=1+1',
    regularItem: 'Hourly',
    overtimeItem: 'Overtime',
    doubleTimeItem: 'Double',
  },
};

/** Şükrü has an approved Californian day of 13 hours, and an expense of 12.50 EUR. */
const test = serverTest.extend<{ entryId: string }>({
  entryId: [
    async ({ company, worker, site }, provide) => {
      await setPayRules(company, { preset: 'California' });
      await readBody(company.http.patch('/api/v1/company', { payrollCodes: PAYROLL_CODES }));
      await readBody(
        company.http.patch(`/api/v1/people/${worker.id}`, {
          displayName: 'Şükrü Yılmaz',
          payrollNumber: '0042',
        }),
      );
      const entryId = await punchShift(worker, site, getJuneTimes(1, '08:00', '21:00'));
      await approveClean(company);
      await createApprovedExpense(
        company,
        worker,
        buildExpense(site.clientId, START_INSTANT, { date: '2026-06-02', supplier: '=1+1' }),
      );
      await provide(entryId);
    },
    { auto: true },
  ],
});

async function closeAndReadLines(
  company: TestCompany,
  format: PayrollFormat,
  week = FIRST_WEEK,
): Promise<string[]> {
  const content = await downloadFile(company, await closePeriod(company, { ...week, format }));
  return content
    .toString(format === 'QuickBooks' ? 'latin1' : 'utf8')
    .split('\r\n')
    .slice(0, -1);
}

async function voidAfterClosing(company: TestCompany, entryId: string): Promise<void> {
  await closePeriod(company, FIRST_WEEK);
  await voidEntry(company, entryId, 'Not worked');
}

test('the plain CSV has local times, intact names and no formula', async ({ company }) => {
  expect(await closeAndReadLines(company, 'Csv')).toEqual([
    expect.stringMatching(/^\uFEFFBatch,Name,/),
    '1,Şükrü Yılmaz,0042,Time,2026-06-01,2026-06-01 08:00,2026-06-01 21:00,Northwind Offices,Harbour Depot,13.00,480,240,60,0,0,,',
    `1,Şükrü Yılmaz,0042,Expense,2026-06-02,,,Northwind Offices,"'=1+1",0.00,0,0,0,0,0,12.50,EUR`,
  ]);
});

test('the workbook has real numbers and local dates', async ({ company }) => {
  const workbook = await downloadFile(company, await closePeriod(company, FIRST_WEEK), 'Excel');
  const [, totals] = await readSheet(workbook, 'Totals');
  const [, timeLine, expenseLine] = await readSheet(workbook, 'Lines');
  expect(totals).toEqual(['Şükrü Yılmaz', '0042', 13, 8, 4, 1, 0, 0, 12.5, 'EUR']);
  // Excel stores a time as a fraction of a day, which is exact to a millisecond.
  expect(Number(timeLine?.[5])).toBeCloseTo(Date.parse('2026-06-01T08:00Z'), -1);
  expect(expenseLine).toEqual(expect.arrayContaining([new Date('2026-06-02'), '=1+1', 12.5]));
});

test('Gusto gets a row of totals for each person', async ({ company }) => {
  expect(await closeAndReadLines(company, 'Gusto')).toEqual([
    '\uFEFFlast_name,first_name,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours,reimbursement',
    'Yılmaz,Şükrü,0042,8.00,4.00,1.00,12.50',
  ]);
});

test('ADP gets an ASCII file that is named after the company code', async ({ company }) => {
  const batch = await closePeriod(company, { ...FIRST_WEEK, format: 'Adp' });
  expect(batch.files[0]).toEqual({ type: 'Adp', name: 'PRXY_EPI.csv' });
  expect((await downloadFile(company, batch)).toString('latin1')).toBe(
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount,Earnings 3 Code,Earnings 3 Amount\r\nXY,1,0042,8.00,4.00,DT,1.00,R,12.50\r\n',
  );
});

test('Paychex gets a row for each pay component', async ({ company }) => {
  expect(await closeAndReadLines(company, 'Paychex')).toEqual([
    'Client ID,Worker ID,Org,Job Number,Pay Component,Rate,Rate Number,Hours,Units,Line Date,Amount,Check Seq Number,Override State,Override Local,Override Local Jurisdiction,Labor Override',
    '0075A123,0042,,,Hourly,,,8.00,,06/07/2026,,,,,,',
    '0075A123,0042,,,Overtime,,,4.00,,06/07/2026,,,,,,',
    '0075A123,0042,,,Double,,,1.00,,06/07/2026,,,,,,',
    '0075A123,0042,,,Expenses,,,,,06/07/2026,12.50,,,,,',
  ]);
});

test('Paychex gets negative hours under their own date', async ({ company, entryId }) => {
  await voidAfterClosing(company, entryId);
  expect(await closeAndReadLines(company, 'Paychex', SECOND_WEEK)).toContain(
    '0075A123,0042,,,Hourly,,,-8.00,,06/01/2026,,,,,,',
  );
});

test('QuickBooks gets a time activity for each entry and rate', async ({ company }) => {
  const activity = `TIMEACT\t06/01/26\tNorthwind Offices:Harbour Depot\tSükrü Yilmaz\t"'=1+1"`;
  expect(await closeAndReadLines(company, 'QuickBooks')).toEqual([
    '!TIMERHDR\tVER\tREL\tCOMPANYNAME\tIMPORTEDBEFORE\tFROMTIMER\tCOMPANYCREATETIME',
    'TIMERHDR\t8\t0\tAcme\tN\tY\t1200000000',
    '!TIMEACT\tDATE\tJOB\tEMP\tITEM\tPITEM\tDURATION\tPROJ\tNOTE\tBILLINGSTATUS',
    `${activity}\tHourly\t8:00\t\tCrewstamp batch 1\t0`,
    `${activity}\tOvertime\t4:00\t\tCrewstamp batch 1\t0`,
    `${activity}\tDouble\t1:00\t\tCrewstamp batch 1\t0`,
  ]);
});

test.for([
  ['Šimon O’Neill', '\x8Aimon O\x92Neill'],
  ['Łukasz Żółć', 'Lukasz Z\xF3lc'],
  ['Олена Бондар', 'Olena Bondar'],
])('QuickBooks gets %s in Windows-1252', async ([displayName, expected], { company, worker }) => {
  await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { displayName }));
  expect((await closeAndReadLines(company, 'QuickBooks'))[3]?.split('\t')[3]).toBe(expected);
});

test('QuickBooks gets an entry of over 23:59 as two activities', async ({
  company,
  worker,
  site,
}) => {
  await setPayRules(company, { preset: 'Plain' });
  await readBody(
    company.http.post('/api/v1/time-entries', {
      userId: worker.id,
      siteId: site.id,
      startAt: '2026-06-03T06:00:00Z',
      endAt: '2026-06-04T07:00:00Z',
      reason: 'Long haul',
    }),
  );
  const durations = (await closeAndReadLines(company, 'QuickBooks'))
    .slice(3)
    .map((line) => line.split('\t')[6]);
  expect(durations).toEqual(['13:00', '23:59', '1:01']);
});

test('a reimbursement that QuickBooks cannot carry is named, and entered by hand', async ({
  company,
}) => {
  const request = { ...FIRST_WEEK, format: 'QuickBooks' } as const;
  expect((await previewPayroll(company, request)).manualLines).toMatchObject([
    { reason: 'Reimbursement', amountMinor: 1250 },
  ]);
  expect(
    await downloadRows(company, await closePeriod(company, request), 'ManualLines'),
  ).toMatchObject([{ Name: 'Şükrü Yılmaz', 'Site or supplier': "'=1+1", Reimbursement: '12.50' }]);
});

test('an amount in another currency is entered by hand', async ({ company, worker, site }) => {
  await createApprovedExpense(
    company,
    worker,
    buildExpense(site.clientId, START_INSTANT, {
      date: FIRST_WEEK.to,
      currency: 'JPY',
      amountMinor: 1500,
    }),
  );
  const batch = await closePeriod(company, { ...FIRST_WEEK, format: 'Gusto' });
  expect(await downloadRows(company, batch)).toMatchObject([{ reimbursement: '12.50' }]);
  expect(await downloadRows(company, batch, 'ManualLines')).toMatchObject([
    { Reimbursement: '1500', Currency: 'JPY' },
  ]);
});

test('a minus line that would make a total negative is entered by hand', async ({
  company,
  worker,
  site,
  entryId,
}) => {
  await voidAfterClosing(company, entryId);
  await punchShift(worker, site, getJuneTimes(8, '08:00', '12:00'));
  await approveClean(company);
  const batch = await closePeriod(company, { ...SECOND_WEEK, format: 'Gusto' });
  expect(await downloadRows(company, batch)).toMatchObject([{ regular_hours: '4.00' }]);
  expect(await downloadRows(company, batch, 'ManualLines')).toMatchObject([
    { 'Paid hours': '-13.00' },
  ]);
});

test('a minus line is netted against larger totals', async ({ company, worker, site, entryId }) => {
  await voidAfterClosing(company, entryId);
  await punchShift(worker, site, getJuneTimes(8, '08:00', '22:00'));
  await approveClean(company);
  expect(await closeAndReadLines(company, 'Gusto', SECOND_WEEK)).toContain(
    'Yılmaz,Şükrü,0042,0.00,0.00,1.00,',
  );
});

test('a missing payroll number names the person, and makes no batch', async ({
  company,
  worker,
}) => {
  await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { payrollNumber: null }));
  const reply = await company.http.post('/api/v1/payroll-batches', {
    ...FIRST_WEEK,
    format: 'Adp',
  });
  expectApiError(reply, 'PayrollNumbersMissing');
  expect(reply.body).toMatchObject({ error: { message: expect.stringContaining('Şükrü Yılmaz') } });
  expect(await readBody(company.http.get('/api/v1/payroll-batches'))).toMatchObject({ items: [] });
});

test('a format whose company codes are missing is refused', async ({ otherCompany }) => {
  await setPayRules(otherCompany, { preset: 'US' });
  expectApiError(
    await otherCompany.http.post('/api/v1/payroll-batches', { ...FIRST_WEEK, format: 'Paychex' }),
    'PayrollCodesMissing',
  );
});

test('subcontractors are totalled by firm, apart from payroll', async ({ company, site }) => {
  for (const displayName of ['Ana', 'Ben']) {
    const subcontractor = await company.createWorker({
      displayName,
      role: 'Subcontractor',
      firm: 'Hoist Ltd',
    });
    await punchShift(subcontractor, site, getJuneTimes(1, '08:00', '12:00'));
  }
  await approveClean(company);
  const batch = await closePeriod(company, { ...FIRST_WEEK, format: 'Adp' });
  expect(await downloadRows(company, batch)).toMatchObject([{ 'File #': '0042' }]);
  expect(await downloadRows(company, batch, 'Subcontractors')).toMatchObject([
    { Firm: 'Hoist Ltd', People: '2', 'Paid hours': '8.00' },
  ]);
});
