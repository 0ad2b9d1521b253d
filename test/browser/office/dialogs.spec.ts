import { expect } from '@playwright/test';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { openOffice } from '../../support/browser/office';
import { buildCorrectedTime, sendCorrectionRequest } from '../../support/steps/corrections';

test.beforeEach(async ({ page, company, site }) => {
  const worker = await company.createWorker();
  await sendCorrectionRequest(worker, buildCorrectedTime(site, '05:00', '06:00'));
  await openOffice(page, company, 'review');
});

test('a dialog takes the focus and returns it on Escape', async ({ page }) => {
  await getButton(page, 'Reject').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Reject')).toBeFocused();
});

test('the page behind a dialog cannot take the focus', async ({ page }) => {
  await getButton(page, 'Reject').click();
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await expect(reasonField).toBeFocused();

  await getButton(page, 'Account').focus();

  await expect(reasonField).toBeFocused();
});

test('Escape asks before it discards a typed reason', async ({ page }) => {
  await getButton(page, 'Reject').click();
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await reasonField.fill('Wrong site');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();

  await expect(reasonField).toHaveValue('Wrong site');
});

test('a held Escape closes only the topmost dialog', async ({ page }) => {
  await getButton(page, 'Amend').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Site\b/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(2);

  await page.keyboard.down('Escape');
  await page.keyboard.down('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveAccessibleName(/^Amend time/);
});
