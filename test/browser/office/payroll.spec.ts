import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { confirmAction, fillFields, openOffice, readDownload } from '../../support/browser/office';
import { FIRST_WEEK, getJuneTimes, setPayRules } from '../../support/steps/payroll';
import { punchShift } from '../../support/steps/punches';

test('an administrator marks a long gap as travel and approves the week', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await setPayRules(company, { preset: 'US' });
  await punchShift(worker, site, getJuneTimes(2, '08:00', '10:00'));
  await punchShift(worker, await company.createSite(), getJuneTimes(2, '13:00', '15:00'));
  await openOffice(page, company, `timesheets?date=${FIRST_WEEK.from}`);

  await page.getByRole('button', { name: /Maria Silva.*June 2, 4 h 00 min, Warning/ }).click();
  await getButton(page, 'Mark as travel').click();
  await expect(getButton(page, 'Make it unpaid')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await confirmAction(page, 'Approve all that is clean');

  await expect(page.getByRole('button', { name: /June 2, 7 h 00 min, Approved/ })).toBeVisible();
  await expectAccessible(page);
});

test('an unresolved item of a pay period opens its list', async ({ page, company, site }) => {
  await setPayRules(company, { preset: 'US' });
  await punchShift(await company.createWorker(), site, getJuneTimes(2, '08:00', '10:00'));
  await openOffice(page, company, `payroll?date=${FIRST_WEEK.from}`);

  await page.getByRole('button', { name: '1 entry is not approved yet' }).click();

  await expect(page).toHaveURL(/\/office\/time-entries\?.*status=Closed/);
});

test('an administrator chooses pay rules, closes a week and downloads its ADP file', async ({
  page,
  company,
  site,
}) => {
  await punchShift(await company.createWorker(), site, getJuneTimes(2, '06:00', '19:00'));
  await openOffice(page, company, `payroll?date=${FIRST_WEEK.from}`);

  await getButton(page, 'Choose pay rules').click();
  await page.getByRole('radio', { name: 'California' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Workweek starts on' }).click();
  await page.getByRole('radio', { name: 'Monday' }).click();
  await fillFields(page, { 'Overtime: hours a day': '7,5' });
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await confirmAction(page, 'Approve all that is clean');
  await expect(page.getByText('Nothing is unresolved.')).toBeVisible();
  await page.getByRole('radio', { name: 'ADP' }).click();
  await getButton(page, 'Enter codes').click();
  await fillFields(page, {
    'Company code': 'XYZ',
    'Hours code for double time': 'DT',
    'Earnings code for expenses': 'R',
  });
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Maria Silva')).toBeVisible();
  await expect(getButton(page, 'Close period')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, 'Maria Silva').click();
  await fillFields(page, { 'Payroll number': '42' });
  await getButton(page, 'Save').click();
  const conflictUrls: string[] = [];
  page.on('response', (response) => {
    if (response.status() === 409) conflictUrls.push(response.url());
  });
  await confirmAction(page, 'Close period');

  const { fileName, bytes } = await readDownload(page, 'Download ADP');
  expect(fileName).toBe('PRXYZEPI.csv');
  expect(bytes.toString()).toContain('XYZ,1,42,7.50,4.50,DT,1.00');
  expect(conflictUrls).toEqual([]);
  await expectAccessible(page);
});
