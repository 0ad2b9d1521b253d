import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { setPosition, test } from '../../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../../support/browser/fieldApp';
import { moveNorth } from '../../support/steps/punches';

test('"Clock in here" appears inside the geofence and records a GPS punch', async ({
  phonePage: page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await setPosition(page, moveNorth(site, 2000));
  await openSignedIn(page, worker);
  await openDrawerScreen(page, 'Map');
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, site.name).click();
  const sheet = page.getByRole('dialog', { name: site.name });
  await expect(sheet).toContainText(site.address);
  await expect(sheet).toContainText('You are 1.2 mi from the site.');
  await expect(getButton(sheet, 'Clock in here')).toBeHidden();
  await expectAccessible(page);

  await setPosition(page, moveNorth(site, 50));
  await getButton(sheet, 'Clock in here').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Harbour Depot, Clocked in')).toBeVisible();
  await expect
    .poll(worker.getState)
    .toMatchObject({ entries: [{ siteId: site.id, inMethod: 'GPS' }] });
});

test('viewed tiles and stored sites show offline', async ({ phonePage: page, company, site }) => {
  // Routing disables the HTTP cache, so only the app's own cache can supply the tiles.
  await page.route('**/tiles/**', (route) => route.continue());
  await openSignedIn(page, await company.createWorker());
  await page.goto(`/app/map?siteId=${site.id}`);
  const loadedTiles = page.locator('.leaflet-tile-loaded');
  const missingTiles = page.locator('.leaflet-tile:not(.leaflet-tile-loaded)');
  const onlineTile = await loadedTiles.first().elementHandle();
  await expect(missingTiles).toHaveCount(0);

  // Going offline replaces the tile layer, which loads each tile again.
  await page.context().setOffline(true);
  await onlineTile!.waitForElementState('hidden');
  await expect(page.getByText('The map shows the areas you have viewed before.')).toBeVisible();
  await expect(loadedTiles.first()).toBeVisible();
  await expect(missingTiles).toHaveCount(0);
  await expect(getButton(page, site.name)).toBeVisible();
});

test('without location, the keyboard still reaches a site', async ({
  phonePage: page,
  company,
  site,
}) => {
  await page.context().clearPermissions();
  await openSignedIn(page, await company.createWorker());
  await expect(page.getByText('Auto-detect is off')).toBeVisible();
  await expectAccessible(page);

  await openDrawerScreen(page, 'Map');
  await getButton(page, 'Find a site').press('Enter');
  await page.getByRole('radio', { name: site.name }).press('Enter');
  const sheet = page.getByRole('dialog', { name: site.name });
  await expect(sheet).toContainText('Allow location to see where you are');
  await expectAccessible(page);
});

test("the browser's Back closes the map's sheet", async ({ phonePage: page, company, site }) => {
  await openSignedIn(page, await company.createWorker());
  await openDrawerScreen(page, 'Map');
  await getButton(page, 'Find a site').click();
  await expect(page.getByRole('dialog')).toContainText(site.name);

  await page.goBack();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
