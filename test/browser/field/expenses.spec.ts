import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from '../../support/browser/accessibility';
import { test as browserTest } from '../../support/browser/browserTest';
import {
  getButton,
  openDrawerScreen,
  openSignedIn,
  SMALL_PHONE_VIEWPORT,
} from '../../support/browser/fieldApp';
import { fillFields } from '../../support/browser/office';
import type { TestWorker } from '../../support/company';
import { buildExpense, createJpeg, submitWithPhotos } from '../../support/steps/expenses';
import { assignWorkOrder } from '../../support/steps/schedule';

const RECEIVED_NOTICE = 'The office has this expense and its photos.';

const test = browserTest.extend<{
  worker: TestWorker;
  /** Shows a new expense that lacks only its photo. */
  editorPage: Page;
}>({
  worker: async ({ company }, provide) => provide(await company.createWorker()),
  editorPage: async ({ phonePage, company, site, worker }, provide) => {
    await assignWorkOrder(company, { siteId: site.id, assigneeId: worker.id });
    await openSignedIn(phonePage, worker);
    await openDrawerScreen(phonePage, 'Expenses');
    await getButton(phonePage, 'New expense').click();
    await fillFields(phonePage, { Amount: '12,50', Supplier: 'City Fuel' });
    await provide(phonePage);
  },
});

async function pickFromGallery(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Gallery').click(),
  ]);
  await fileChooser.setFiles({ name: 'receipt', mimeType, buffer });
}

test('Acceptance check 10: Expense without photo', async ({ editorPage: page, worker }) => {
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText(['Add a receipt photo.']);
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'City Fuel' })).toContainText('Draft');
  expect((await worker.getState()).expenses).toEqual([]);
});

test('Acceptance check 11: Submitted expense', async ({ editorPage: page, camera, worker }) => {
  await camera.showPhoto();
  await getButton(page, 'Take photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await expectAccessible(page);
  await getButton(page.getByRole('dialog'), 'Take photo').click();
  await getButton(page, 'View: Receipt photo 1').click();
  await expectAccessible(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Submit').click();

  const editor = page.getByRole('main');
  await expect(editor.getByText('Submitted', { exact: true })).toBeVisible();
  await expect(editor.getByRole('textbox', { disabled: false })).toHaveCount(0);
  await expect(editor.getByRole('radio', { disabled: false })).toHaveCount(0);
  // The two buttons that remain are the photo and Done.
  await expect(editor.getByRole('button', { disabled: false })).toHaveCount(2);
  await expect(editor.getByText(RECEIVED_NOTICE)).toBeVisible();
  expect((await worker.getState()).expenses).toMatchObject([
    { status: 'Submitted', amountMinor: 1250, currency: 'EUR', missingPhotoIds: [] },
  ]);
  await expectAccessible(page);
});

test('a 4000×3000 photo with orientation 6 leaves the phone upright and without GPS tags', async ({
  editorPage: page,
}) => {
  const photo = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'ivory' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  await pickFromGallery(page, photo);
  await expect(getButton(page, 'View: Receipt photo 1')).toBeVisible();
  const [upload] = await Promise.all([
    page.waitForRequest(/\/photos\//),
    getButton(page, 'Submit').click(),
  ]);

  const { width, height, exif } = await sharp(upload.postDataBuffer()!).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a file that is not an image is refused', async ({ editorPage: page }) => {
  await pickFromGallery(page, Buffer.from('%PDF-1.7'), 'application/pdf');
  await expect(page.getByRole('alert')).toHaveText('This file is not a photo that we can read.');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('12,50');
});

test('an expense with an invalid date scrolls to its error', async ({ editorPage: page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await pickFromGallery(page, await createJpeg());
  await fillFields(page, { Date: '2020-01-01' });

  await getButton(page, 'Submit').click();

  await expect(getButton(page, 'Gallery')).not.toBeInViewport();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('the currency picker lists the selected currency first', async ({ editorPage: page }) => {
  await getButton(page, 'Currency: EUR').click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toHaveAccessibleName('EUR');
});

test.describe('an expense that only the server has', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ phonePage, site, worker }) => {
    await submitWithPhotos(
      worker,
      buildExpense(site.clientId, '2026-03-01T08:00:00Z', { supplier: '<b>' }),
    );
    await openSignedIn(phonePage, worker);
    await openDrawerScreen(phonePage, 'Expenses');
  });

  test('shows 2026-03-01 as 1 March in Los Angeles', async ({ phonePage }) => {
    await expect(phonePage.getByRole('button', { name: '€12.50' })).toContainText('Mar 1, 2026');
  });

  test('is listed with its thumbnail and with the supplier <b> as text', async ({ phonePage }) => {
    const row = phonePage.getByRole('button', { name: '<b>' });
    await expect(row.locator('img')).toHaveJSProperty('naturalHeight', 80);
    await expectAccessible(phonePage);
  });
});
