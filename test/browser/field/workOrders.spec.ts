import { HOUR_MS } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  openDrawerScreen,
  openSignedIn,
  storeSession,
  waitForSync,
} from '../../support/browser/fieldApp';
import { assignWorkOrder } from '../../support/steps/schedule';
import { goOfflineAfterPreload } from './clockSteps';

test('an order is started and completed offline', async ({ phonePage: page, company, site }) => {
  const worker = await company.createWorker();
  const order = await assignWorkOrder(company, { siteId: site.id, assigneeId: worker.id });
  await openSignedIn(page, worker);
  await page.getByRole('button', { name: order.title }).click();
  await expect(getButton(page, 'Start')).toBeVisible();
  await expectAccessible(page);
  await goOfflineAfterPreload(page);

  async function punchBySiteChoice() {
    await page.getByRole('dialog').getByRole('button', { name: 'Select site' }).click();
    await page.getByRole('button', { name: site.name }).click();
    await getButton(page, 'Done').click();
  }

  await getButton(page, 'Start').click();
  await punchBySiteChoice();
  await expect(page.getByRole('main').getByText('In progress')).toBeVisible();
  await getButton(page, 'Complete').click();
  await getButton(
    page.getByRole('dialog', { name: 'Clock out too?' }),
    'Complete and clock out',
  ).click();
  await punchBySiteChoice();
  await expect(page.getByRole('main').getByText('Completed')).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, 'Back').click();
  await waitForSync(page);
  expect((await company.http.get(`/api/v1/work-orders/${order.id}`)).body).toMatchObject({
    status: 'Completed',
  });
  expect((await worker.getState()).entries).toMatchObject([
    { workOrderId: order.id, endAt: expect.any(String) },
  ]);
});

test('a cancelled order is listed under its status for 24 hours', async ({
  phonePage: page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  const assignment = { siteId: site.id, assigneeId: worker.id };
  await assignWorkOrder(company, { ...assignment, title: 'Move the piano' });
  const { id, title } = await assignWorkOrder(company, assignment);
  await company.http.patch(`/api/v1/work-orders/${id}`, { status: 'Cancelled' });
  await openSignedIn(page, worker);
  await openDrawerScreen(page, 'Work orders');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await expect(page.getByRole('button', { name: 'Move the' })).toContainText(title);
  await expectAccessible(page);

  await page.clock.setFixedTime(Date.now() + 24 * HOUR_MS);
  await expect(page.getByText('No orders with this status')).toBeVisible();
});

test('before the first sync the list says that it is not loaded', async ({
  phonePage: page,
  company,
}) => {
  await storeSession(page, await company.createWorker());
  await page.route('**/me/state', (route) => route.abort());

  await page.goto('/app/work-orders');

  await expect(page.getByText('Not loaded yet')).toBeVisible();
});
