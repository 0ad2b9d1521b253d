import { expect } from '@playwright/test';
import { createBillingSteps, WORK_DATE } from '../../support/steps/billing';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import {
  confirmAction,
  expectPdfDownload,
  fillFields,
  openOffice,
  readDownload,
} from '../../support/browser/office';
import { createCrewJob } from '../../support/steps/crews';
import { buildSignOff, deliverSignOff } from '../../support/steps/signOffs';

test('the office sets a missing rate, issues the statement and downloads it', async ({
  page,
  company,
  site,
}) => {
  await createBillingSteps(company, site, await company.createWorker()).addTime(50);
  await openOffice(page, company, 'statements');
  await expect(page.getByText('Rate missing')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, site.clientName).click();
  await expect(getButton(page, 'Issue statement')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, 'Set the client’s rate').click();
  await fillFields(page, { 'Hourly rate (EUR)': '100,00' });
  await getButton(page, 'Save').click();
  await confirmAction(page, 'Issue statement');

  await expect(page.getByRole('heading', { name: 'ST-0001' })).toBeVisible();
  await expect(page.getByRole('cell', { name: '€83.33' })).toBeVisible();
  await expectAccessible(page);
  await expectPdfDownload(page, 'Download PDF');
});

test("the office sets a job's rate, and downloads the statement with its job report", async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  const job = await createCrewJob(company, site, worker, [], {
    startAt: `${WORK_DATE}T08:00:00Z`,
    endAt: `${WORK_DATE}T10:00:00Z`,
  });
  await deliverSignOff(worker, buildSignOff(job.getOrderId(worker)));
  const billing = createBillingSteps(company, site, worker);
  await billing.addTime(120);

  await openOffice(page, company, `schedule/orders/${job.getOrderId(worker)}`);
  await fillFields(page, { 'Hourly rate (EUR)': '45,50' });
  await getButton(page, 'Save').click();
  await expect.poll(billing.getPreview).toMatchObject({ totals: [{ amountMinor: 9100 }] });

  await page.goto(
    new URL(`/office/statements/${(await billing.issueStatement()).id}`, page.url()).href,
  );
  const request = page.waitForRequest(/jobReports=true/);
  await expectPdfDownload(page, 'PDF with job reports');
  await request;
});

test('a report shows as a chart and a table, and downloads for Excel', async ({
  page,
  company,
  site,
}) => {
  const billing = createBillingSteps(company, site, await company.createWorker());
  await billing.setRate(10_000);
  await billing.addTime(90);
  await openOffice(page, company, 'reports');
  await page.getByLabel('From', { exact: true }).fill(WORK_DATE);
  await getButton(page, 'Show report').click();
  await expect(page.getByRole('img', { name: 'Worked 1 h 30 min' })).toBeVisible();
  await expect(page.getByRole('cell', { name: '€150.00' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Excel' }).click();
  const { fileName } = await readDownload(page, 'Download report');
  expect(fileName).toMatch(/^Hours and costs by client .*\.xlsx$/);
});

test('one retry reloads both lists of the statements page', async ({ page, company, site }) => {
  await createBillingSteps(company, site, await company.createWorker()).addTime(50);
  await page.route(/\/api\/v1\/(statements|billing)/, (route) => route.abort());
  await openOffice(page, company, 'statements');
  await expect(getButton(page, 'Try again')).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Rate missing')).toBeVisible();
  await expect(page.getByText('No statements yet')).toBeVisible();
});
