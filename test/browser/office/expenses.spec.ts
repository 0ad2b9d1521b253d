import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { fillFields, openOffice } from '../../support/browser/office';
import { buildExpense, submitWithPhotos } from '../../support/steps/expenses';

const SUBMITTED_AT = '2026-06-15T10:00:00Z';

test('the office approves an expense and rejects its duplicate', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await submitWithPhotos(worker, buildExpense(site.clientId, SUBMITTED_AT, { supplier: '<b>' }));
  await submitWithPhotos(worker, buildExpense(site.clientId, SUBMITTED_AT, { supplier: '<B>' }));
  await openOffice(page, company, 'expenses');
  const getCard = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(getCard('€12.50 · <B>')).toContainText('Possible duplicate');
  await expect(getButton(page, 'Expenses, 2 waiting')).toBeVisible();
  await expectAccessible(page);

  await getButton(getCard('€12.50 · <B>'), 'Open the other expense').click();
  await getButton(getCard('€12.50 · <b>'), 'Approve').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await getButton(getCard('€12.50 · <B>'), 'Reject').click();
  await fillFields(page, { Reason: 'Claimed twice' });
  await getButton(page.getByRole('dialog'), 'Reject').click();

  await expect(page.getByText('Nothing to decide')).toBeVisible();
  expect((await worker.getState()).expenses).toMatchObject([
    { supplier: '<b>', status: 'Approved' },
    { supplier: '<B>', status: 'Rejected', rejectReason: 'Claimed twice' },
  ]);
});

test('approving many sums each currency and omits what waits for photos', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  for (const fields of [{}, { amountMinor: 750 }, { currency: 'USD' }])
    await submitWithPhotos(worker, buildExpense(site.clientId, SUBMITTED_AT, fields));
  await worker.http.post(
    '/expenses',
    buildExpense(site.clientId, SUBMITTED_AT, { amountMinor: 1 }),
  );
  await openOffice(page, company, 'expenses/all');
  await page.getByRole('checkbox', { name: 'Select all on this page' }).click();
  await expectAccessible(page);
  await getButton(page, 'Approve 3').click();
  await expect(page.getByRole('dialog')).toContainText(/€20\.00 \+ \$12\.50|\$12\.50 \+ €20\.00/);
  await getButton(page.getByRole('dialog'), 'Approve 3').click();
  await expect(page.getByText('3 expenses approved')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'City Fuel' })).toHaveText([/Waiting for photos/]);
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('a receipt photo that fails to load shows a message', async ({ page, company, site }) => {
  await submitWithPhotos(await company.createWorker(), buildExpense(site.clientId, SUBMITTED_AT));
  await page.route('**/api/v1/**/photos/*', (route) => route.abort());
  await openOffice(page, company, 'expenses');
  await expect(page.getByText('This photo didn’t load')).toBeVisible();
});

test('a typed reason is kept when a tablet is rotated', async ({ page, company, site }) => {
  await submitWithPhotos(await company.createWorker(), buildExpense(site.clientId, SUBMITTED_AT));
  await openOffice(page, company, 'expenses');
  await getButton(page, 'Reject').click();
  await fillFields(page, { Reason: 'Claimed twice' });
  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(page.getByLabel('Open menu')).toBeAttached();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Claimed twice');
});
