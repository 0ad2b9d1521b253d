import { HOUR_MS } from '@crewstamp/core';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test as browserTest } from '../../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../../support/browser/fieldApp';
import { waitForOfflineCache } from '../../support/browser/offlineCache';
import {
  NEXT_RELEASE_SUFFIX,
  startReleaseServer,
  type ReleaseServer,
} from '../../support/browser/releaseServer';
import { closeConfirmation, createOpenEntry } from './clockSteps';

const test = browserTest.extend<{ releaseServer: ReleaseServer }>({
  releaseServer: async ({ server }, provide) => {
    const releaseServer = await startReleaseServer(server.url);
    await provide(releaseServer);
    await releaseServer.close();
    server.proxy.clearFaults();
  },
  baseURL: ({ releaseServer }, provide) => provide(releaseServer.url),
});

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ phonePage: page, company, site }) => {
  const worker = await company.createWorker();
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);
  await waitForOfflineCache(page);
  await page.reload();
  await expect(getButton(page, 'Start break')).toBeVisible();
});

/** Deploys a release, and returns to the app until it has stored that release. */
async function downloadNextRelease(page: Page, releaseServer: ReleaseServer): Promise<void> {
  await releaseServer.deployNextRelease();
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    expect(await page.getByText('A new version is ready').count()).toBe(1);
  }).toPass();
}

function getNextReleaseScript(page: Page): Locator {
  return page.locator(`script[src$="${NEXT_RELEASE_SUFFIX}"]`).first();
}

test('Update loads the new release and keeps the queue', async ({
  phonePage: page,
  server,
  releaseServer,
}) => {
  server.proxy.injectFault('POST /punches', { type: 'Fail', status: 503 });
  await getButton(page, 'Start break').click();
  await closeConfirmation(page, 'Break started');
  await downloadNextRelease(page, releaseServer);
  await expectAccessible(page);

  await getButton(page, 'Update').click();

  await expect(getNextReleaseScript(page)).toBeAttached();
  await expect(getButton(page, 'Sync: 1 pending')).toBeVisible();
  await expect(getButton(page, 'Update')).toBeHidden();
});

test('a new release does not interrupt typing', async ({ phonePage: page, releaseServer }) => {
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await getButton(page, 'Clock out away from site').click();
  await noteField.fill('The gate was locked');

  await downloadNextRelease(page, releaseServer);

  await expect(noteField).toHaveValue('The gate was locked');
  await expect(getButton(page, 'Update')).toBeHidden();
});

test('an old page still opens its lazily loaded screens', async ({
  phonePage: page,
  releaseServer,
}) => {
  await downloadNextRelease(page, releaseServer);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');

  await openDrawerScreen(page, 'Settings');

  await expect(getButton(page, 'Request data deletion')).toBeVisible();
  await expect(getNextReleaseScript(page)).not.toBeAttached();
});
