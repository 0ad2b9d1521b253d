import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { test } from '../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../support/browser/fieldApp';
import { expectPdfDownload, openOffice, readDownload } from '../support/browser/office';
import { systemClock } from '../support/clock';
import { buildInPunch } from '../support/steps/punches';

test("an entry's details show the receipt of its punch", async ({
  phonePage: page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await worker.sendPunches([buildInPunch(site, systemClock.getInstant())]);
  const [receipt] = (await worker.getState()).punchReceipts!;
  await openSignedIn(page, worker);
  await openDrawerScreen(page, 'Timesheet');
  await page.getByRole('button', { name: site.name }).click();
  await expect(page.getByText('No. 1', { exact: true })).toBeVisible();
  await expect(page.getByText(receipt!.hash.slice(0, 8))).toBeVisible();
});

test("a worker downloads a month's PDF after a failed attempt", async ({
  phonePage: page,
  company,
  server,
}) => {
  await openSignedIn(page, await company.createWorker());
  await openDrawerScreen(page, 'Timesheet');
  await getButton(page, 'Monthly PDF').click();
  server.proxy.injectFault('GET /me/timesheet', { type: 'CaptivePortal' }, 1);
  await getButton(page, 'Get PDF').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Check your connection');
  await expectPdfDownload(page, 'Get PDF');
});

test("the office downloads a zip of the month's PDFs", async ({ page, company, site }) => {
  // The 15th of a past month stays in the picker, whenever the test runs and in any time zone.
  const now = new Date();
  const workedAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, 15));
  const monthName = workedAt.toLocaleString('en-US', { month: 'long', year: 'numeric' });
  await (await company.createWorker()).sendPunches([buildInPunch(site, workedAt.toISOString())]);
  await openOffice(page, company, 'timesheets');
  await getButton(page, 'Monthly PDFs').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Month/ })
    .click();
  await page.getByRole('radio', { name: monthName }).click();
  const { bytes: zip } = await readDownload(page, 'Download zip');
  expect(Object.keys(unzipSync(zip))).toEqual([expect.stringContaining('Maria-Silva')]);
});
