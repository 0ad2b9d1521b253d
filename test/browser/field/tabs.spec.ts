import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  activateDevice,
  getButton,
  getHeading,
  openSignedIn,
  readDeviceCode,
  submitSignIn,
  waitForSync,
} from '../../support/browser/fieldApp';
import { waitForOfflineCache } from '../../support/browser/offlineCache';
import { closeConfirmation, scanSiteCode } from './clockSteps';

const OTHER_TAB_TITLE = 'Already open in another tab';

test.use({ serviceWorkers: 'allow' });

async function openSecondTab(firstTab: Page): Promise<Page> {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app');
  await expect(getHeading(secondTab, OTHER_TAB_TITLE)).toBeVisible();
  return secondTab;
}

test('"Use here" moves the app and its queue to the second tab', async ({
  phonePage: firstTab,
  company,
  server,
  site,
  camera,
}) => {
  await openSignedIn(firstTab, await company.createWorker());
  const secondTab = await openSecondTab(firstTab);
  await expectAccessible(secondTab);
  server.proxy.injectFault('POST /punches', { type: 'Refuse' });
  await firstTab.bringToFront();
  await scanSiteCode(firstTab, camera, site);
  await closeConfirmation(firstTab, 'Clocked in');

  await secondTab.bringToFront();
  await getButton(secondTab, 'Use here').click();

  await expect(getButton(secondTab, 'Sync: 1 pending')).toBeVisible();
  await expect(getHeading(firstTab, OTHER_TAB_TITLE)).toBeVisible();
});

test('the second tab takes over when the first closes', async ({ phonePage: firstTab }) => {
  await firstTab.goto('/app');
  const deviceCode = await readDeviceCode(firstTab);
  const secondTab = await openSecondTab(firstTab);

  await firstTab.close();

  expect(await readDeviceCode(secondTab)).toBe(deviceCode);
});

test('the sign-in popup does not take the app from its opener', async ({
  phonePage: page,
  company,
}) => {
  await activateDevice(page, company);
  await waitForOfflineCache(page);
  const pageLoadTime = await page.evaluate(() => performance.timeOrigin);

  await submitSignIn(page, await company.createPerson());
  await waitForSync(page);

  expect(await page.evaluate(() => performance.timeOrigin)).toBe(pageLoadTime);
  await expect.poll(() => page.context().pages().length).toBe(1);
});
