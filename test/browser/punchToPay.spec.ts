import { DAY_MS } from '@crewstamp/core';
import { expect, type Page } from '@playwright/test';
import { createBillingSteps } from '../support/steps/billing';
import { expectAccessible } from '../support/browser/accessibility';
import { test } from '../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../support/browser/fieldApp';
import { confirmAction, fillFields, openOffice, readDownload } from '../support/browser/office';
import { systemClock } from '../support/clock';
import { setPayRules } from '../support/steps/payroll';
import { readPdfPages } from '../support/pdf';
import { buildInPunch, punchShift } from '../support/steps/punches';
import { expectServerEntries } from './field/clockSteps';

test.use({ timezoneId: 'UTC' });

const WORK_DATE = systemClock.getInstant(-2 * DAY_MS).slice(0, 10);

function getWorkInstant(time: string): string {
  return new Date(`${WORK_DATE}T${time}Z`).toISOString();
}

async function acceptOnlyReviewItem(page: Page): Promise<void> {
  await getButton(page, 'Accept').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
}

test("a forgotten clock-out is corrected, and reaches the payroll file and the client's PDF", async ({
  page,
  phonePage,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await setPayRules(company, { preset: 'California' });
  await createBillingSteps(company, site, worker).setRate(5000);
  await worker.sendPunches([buildInPunch(site, getWorkInstant('06:00'))]);

  await openSignedIn(phonePage, worker);
  await getButton(phonePage, 'Scan QR').click();
  await getButton(phonePage, 'I forgot to clock out').click();
  await fillFields(phonePage, { 'End date': WORK_DATE, 'End time': '15:00' });
  await getButton(phonePage, 'Save end time').click();
  await expectServerEntries(worker, [{ minutes: 540 }]);

  await openOffice(page, company, 'review');
  await acceptOnlyReviewItem(page);
  await page.goto(`/office/payroll?date=${WORK_DATE}&format=Gusto`);
  await confirmAction(page, 'Close period');
  const payrollFile = await readDownload(page, 'Download Gusto');
  expect(payrollFile.bytes.toString()).toContain('Silva,Maria,,8.00,1.00,0.00');

  await page.goto('/office/statements');
  await getButton(page, site.clientName).click();
  await confirmAction(page, 'Issue statement');
  const statementFile = await readDownload(page, 'Download PDF');
  const [firstPage] = await readPdfPages(statementFile.bytes);
  expect(firstPage).toContain('450.00');
});

test('a worker reports an unpaid gap, and the office accepts it', async ({
  page,
  phonePage,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await setPayRules(company, { preset: 'US' });
  await punchShift(worker, site, {
    startAt: getWorkInstant('07:00'),
    endAt: getWorkInstant('09:00:20'),
  });
  await punchShift(worker, await company.createSite({ name: 'Mill Lane' }), {
    startAt: getWorkInstant('12:01'),
    endAt: getWorkInstant('14:00'),
  });
  await openSignedIn(phonePage, worker);
  await openDrawerScreen(phonePage, 'Timesheet');
  await expect(phonePage.getByText('3 h 00 min unpaid')).toBeVisible();
  await expectAccessible(phonePage);

  await getButton(phonePage, 'Report it').click();
  await fillFields(phonePage, { 'What happened?': 'The motorway was closed' });
  await getButton(phonePage, 'Send to the office').click();
  await expect.poll(async () => (await worker.getState()).correctionRequests).toHaveLength(1);
  await openOffice(page, company, 'review');
  await acceptOnlyReviewItem(page);

  expect(await worker.getState()).toMatchObject({
    unpaidGaps: [],
    entries: [{}, { minutes: 180 }, {}],
  });
});
