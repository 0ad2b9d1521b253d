import { expect, type Page } from '@playwright/test';
import { setPosition, test } from '../../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  openSignedIn,
  readDeviceCode,
  waitForSync,
} from '../../support/browser/fieldApp';
import { listCachedPaths, waitForOfflineCache } from '../../support/browser/offlineCache';
import { moveNorth } from '../../support/steps/punches';
import type { ServerProcess } from '../../support/servers/serverProcess';
import { closeConfirmation, scanSiteCode } from './clockSteps';

test.use({ serviceWorkers: 'allow' });

/** Leaves the service worker as the only source of files. */
async function disconnectPage(page: Page, server: ServerProcess): Promise<void> {
  await waitForOfflineCache(page);
  server.proxy.injectFault('*', { type: 'Refuse' });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

test('the manifest is valid and its icons are served', async ({ phonePage: page, request }) => {
  await page.goto('/app');
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const manifest = JSON.parse(data!);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Crewstamp', start_url: '/app', display: 'standalone' });
  for (const { src } of manifest.icons)
    expect((await request.get(src)).headers()['content-type']).toBe('image/png');
});

test('the app asks for persistent storage', async ({ phonePage: page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      sessionStorage.setItem('wasPersistCalled', 'true');
      return true;
    };
  });
  await page.goto('/app');
  await readDeviceCode(page);

  expect(await page.evaluate(() => sessionStorage.getItem('wasPersistCalled'))).toBe('true');
});

test('Today opens with its fonts while every request hangs', async ({
  phonePage: page,
  company,
  server,
}) => {
  await openSignedIn(page, await company.createWorker());
  await waitForOfflineCache(page);
  server.proxy.injectFault('*', { type: 'Hold', until: new Promise(() => undefined) });
  await disconnectPage(page, server);

  await page.reload();

  await expect(getButton(page, 'Scan QR')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded', 'loaded', 'loaded']);
});

test('a QR code is scanned after an offline start', async ({
  phonePage: page,
  company,
  server,
  site,
  camera,
}) => {
  await openSignedIn(page, await company.createWorker());
  await disconnectPage(page, server);
  await page.reload();

  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked in');

  await expect(getButton(page, 'Sync: 1 pending')).toBeVisible();
});

test('an unvisited screen and an unused language load offline', async ({
  phonePage: page,
  company,
  server,
}) => {
  await openSignedIn(page, await company.createWorker());
  await disconnectPage(page, server);
  await page.reload();

  await openDrawerScreen(page, 'Settings');
  await getButton(page, 'Language: Same as device').click();
  await page.getByRole('dialog').getByText('Deutsch').click();

  await expect(getHeading(page, 'Einstellungen')).toBeVisible();
});

test('viewed tiles show after an offline start', async ({
  phonePage: page,
  company,
  server,
  site,
}) => {
  const loadedTile = page.locator('.leaflet-tile-loaded').first();
  await openSignedIn(page, await company.createWorker());
  await page.goto(`/app/map?siteId=${site.id}`);
  await expect(loadedTile).toBeVisible();
  await disconnectPage(page, server);

  await page.reload();

  await expect(loadedTile).toBeVisible();
});

test('the cache holds no API reply and no office code', async ({ phonePage: page, company }) => {
  await openSignedIn(page, await company.createWorker());
  await waitForOfflineCache(page);
  await page.reload();
  await waitForSync(page);

  const paths = await listCachedPaths(page);

  expect(paths.filter((path) => !/^\/(_expo|assets|icons)\//.test(path))).toEqual(['/index.html']);
  expect(paths.filter((path) => /office/i.test(path))).toEqual([]);
});

test('a notification of the service worker opens its screen', async ({
  phonePage: page,
  company,
  site,
}) => {
  await page.context().grantPermissions(['geolocation', 'notifications']);
  await setPosition(page, moveNorth(site, 2000));
  await openSignedIn(page, await company.createWorker());
  await waitForOfflineCache(page);
  const serviceWorker = page.context().serviceWorkers()[0]!;

  await setPosition(page, moveNorth(site, 50));
  // Text, because this workspace has the DOM's types and not those of a service worker.
  await expect
    .poll(() =>
      serviceWorker.evaluate('registration.getNotifications().then(([first]) => first?.title)'),
    )
    .toContain(site.name);
  await serviceWorker.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);

  await expect(page.getByText('close enough to clock in')).toBeVisible();
});
