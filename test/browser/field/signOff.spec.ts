import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  openSignedIn,
  SMALL_PHONE_VIEWPORT,
  waitForSync,
} from '../../support/browser/fieldApp';
import { claimMileage } from '../../support/browser/mileage';
import { expectPdfDownload, fillFields, openOffice } from '../../support/browser/office';
import { completeSignOff, drawSignature, signOffJob } from '../../support/browser/signOff';
import { assignWorkOrder } from '../../support/steps/schedule';
import { fetchJobReport } from '../../support/steps/signOffs';
import { goOfflineAfterPreload } from './clockSteps';

test("the office's checklist is signed off across a reload, and returns as a report", async ({
  page,
  phonePage,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  const order = await assignWorkOrder(company, { siteId: site.id, assigneeId: worker.id });
  await openOffice(page, company, `schedule/orders/${order.id}`);
  await fillFields(page, { Checklist: 'Wrap the desks\nReturn the keys' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();

  await phonePage.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openSignedIn(phonePage, worker);
  await phonePage.getByRole('button', { name: order.title }).click();
  await phonePage.getByRole('button', { name: 'Job sign-off' }).click();
  await phonePage.getByRole('checkbox', { name: 'Wrap the desks' }).click();
  await drawSignature(phonePage);
  await expectAccessible(phonePage);
  await phonePage.reload();
  await getButton(phonePage, 'Complete order').click();
  await expect(phonePage.getByText('This is required.')).toBeInViewport();
  await fillFields(phonePage, { 'Customer’s name': 'Aoife Byrne' });
  await completeSignOff(phonePage);
  await expect
    .poll(() => fetchJobReport(company, order.id))
    .toMatchObject({
      checklist: [{ isDone: true }, { isDone: false }],
      signOffs: [{ signature: [{ length: 6 }] }],
    });

  await page.goto(`/office/schedule/orders/${order.id}`);
  await expect(page.getByText('Aoife Byrne')).toBeVisible();
  await expectAccessible(page);
  await expectPdfDownload(page, 'Download PDF');
});

test('a sign-off and a mileage claim that are made offline reach the office', async ({
  page,
  phonePage,
  company,
  site,
}) => {
  await openOffice(page, company, 'expenses/mileage-rates');
  await fillFields(page, { 'Rate (EUR)': '0.725' });
  await page.getByRole('radio', { name: 'Per kilometre' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('€0.725 per km')).toBeVisible();
  await expectAccessible(page);

  const worker = await company.createWorker();
  const order = await assignWorkOrder(company, { siteId: site.id, assigneeId: worker.id });
  await openSignedIn(phonePage, worker);
  await goOfflineAfterPreload(phonePage);
  await phonePage.getByRole('button', { name: order.title }).click();
  await signOffJob(phonePage, 'Aoife Byrne');
  await claimMileage(phonePage, '42.5');
  await phonePage.context().setOffline(false);
  await getButton(phonePage, 'Back').click();
  await waitForSync(phonePage);

  await page.goto('/office/expenses');
  await expect(page.getByText('€30.81 · Mileage, 42.5 km')).toBeVisible();
  expect((await fetchJobReport(company, order.id)).signOffs).toHaveLength(1);
});
