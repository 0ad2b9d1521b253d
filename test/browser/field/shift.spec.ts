import { HOUR_MS, MINUTE_MS } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  openSignedIn,
  simulateFullStorage,
  SMALL_PHONE_VIEWPORT,
} from '../../support/browser/fieldApp';
import { installWebNfc } from '../../support/browser/webNfc';
import type { TestWorker } from '../../support/company';
import { closeConfirmation, createOpenEntry, expectServerEntries } from './clockSteps';

test.use({ timezoneId: 'UTC' });

test('a break resumes at the same site', async ({ company, site, phonePage: page }) => {
  const worker = await company.createWorker();
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);

  await getButton(page, 'Start break').click();
  await closeConfirmation(page, 'Break started');
  await expect(getHeading(page, 'On break')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Resume').click();
  await closeConfirmation(page, 'Back at work');

  await expectServerEntries(worker, [
    { outReason: 'Break' },
    { inReason: 'Resume', siteId: site.id, endAt: null },
  ]);
});

test('the status becomes Off after a break of over 120 minutes', async ({
  company,
  site,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);
  await getButton(page, 'Start break').click();
  await closeConfirmation(page, 'Break started');

  await page.clock.setFixedTime(Date.now() + 121 * MINUTE_MS);

  await expect(getHeading(page, 'Off')).toBeVisible();
});

test('clocking out away from site requires a note', async ({ company, site, phonePage: page }) => {
  const worker = await company.createWorker();
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);

  await getButton(page, 'Clock out away from site').click();
  await getButton(page, 'Clock out').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('The gate was locked');
  await getButton(page, 'Clock out').click();
  await closeConfirmation(page, 'Clocked out away from site');

  await expect(getHeading(page, 'Off')).toBeVisible();
  await expectServerEntries(worker, [{ outReason: 'Away', note: 'The gate was locked' }]);
});

test('a forgotten clock-out takes the real end and offers a clock-in', async ({
  company,
  site,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  const { at } = await createOpenEntry(worker, site, 23 * HOUR_MS);
  const endMinute = new Date(Date.parse(at) + 8 * HOUR_MS).toISOString().slice(0, 16);
  const [endDate, endTime] = endMinute.split('T');
  await openSignedIn(page, worker);

  await getButton(page, 'Scan QR').click();
  await getButton(page, 'I forgot to clock out').click();
  await page.getByLabel('End date').fill(endDate!);
  await page.getByLabel('End time', { exact: true }).fill(endTime!);
  await expectAccessible(page);
  await getButton(page, 'Save end time').click();
  await getButton(page, 'Clock in for today').click();

  await expect(page.getByRole('dialog', { name: 'Clock in' })).toContainText('Scan QR');
  await expectServerEntries(worker, [{ outReason: 'Forgot', endAt: `${endMinute}:00.000Z` }]);
});

test.describe('the timesheet of a worker who is clocked in', () => {
  let worker: TestWorker;

  test.beforeEach(async ({ company, site, phonePage: page }) => {
    worker = await company.createWorker();
    await createOpenEntry(worker, site, HOUR_MS);
    await openSignedIn(page, worker);
    await openDrawerScreen(page, 'Timesheet');
  });

  test('a note on a timesheet entry reaches the server', async ({ site, phonePage: page }) => {
    const entryButton = page.getByRole('button', { name: site.name });
    await expect(entryButton).toBeVisible();
    await expectAccessible(page);

    await entryButton.click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Waited for the lift');
    await expectAccessible(page);
    await getButton(page, 'Save note').click();

    await expectServerEntries(worker, [{ note: 'Waited for the lift' }]);
  });

  test('a note that cannot be stored stays in its field beside the error', async ({
    site,
    phonePage: page,
  }) => {
    await page.getByRole('button', { name: site.name }).click();
    const noteField = page.getByRole('textbox', { name: 'Note' });
    await noteField.fill('Waited for the lift');
    await simulateFullStorage(page);

    await getButton(page, 'Save note').click();

    await expect(page.getByRole('main').getByRole('alert')).toContainText('Free up');
    await expect(noteField).toHaveValue('Waited for the lift');
  });
});

test('the running total restarts at midnight', async ({ company, site, phonePage: page }) => {
  const worker = await company.createWorker();
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);

  await page.clock.setFixedTime(new Date().setUTCHours(24, 5, 0, 0));

  await expect(page.getByRole('timer')).toHaveText('0:05:00');
});

test('every clock action fits a 320 by 568 screen', async ({ company, phonePage: page }) => {
  const worker = await company.createWorker();
  const site = await company.createSite({
    name: 'Mill Lane Apartments and Offices, Block C, Rear Entrance',
  });
  await createOpenEntry(worker, site, HOUR_MS);
  await installWebNfc(page);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await openSignedIn(page, worker);

  for (const name of ['Scan QR', 'Tap NFC', 'Start break', 'Clock out away from site'])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
});

test('a button is tinted while it is pressed', async ({ company, phonePage: page }) => {
  await openSignedIn(page, await company.createWorker());
  const button = getButton(page, 'Select site');
  await button.hover();
  await expect(button).toHaveCSS('background-image', 'none');

  await page.mouse.down();

  await expect(button).toHaveCSS('background-image', /linear-gradient/);
});
