import { formatSiteCode, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { setPosition, test } from '../../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  openSignedIn,
  waitForSync,
} from '../../support/browser/fieldApp';
import { installWebNfc, presentNfcTag } from '../../support/browser/webNfc';
import { moveNorth } from '../../support/steps/punches';
import {
  closeConfirmation,
  createOpenEntry,
  expectServerEntries,
  scanSiteCode,
} from './clockSteps';

// Distances are then in metres.
test.use({ locale: 'en-IE' });

test('Acceptance check 3: QR clock-in', async ({ company, site, camera, phonePage: page }) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);

  await scanSiteCode(page, camera, site);

  await expect(page.getByRole('dialog')).toContainText(/IN.*\d\d:\d\d.*Harbour Depot/);
  await expectAccessible(page);
  await closeConfirmation(page, 'Clocked in');
  await expect(getHeading(page, 'Clocked in at Harbour Depot')).toBeVisible();
  await expectServerEntries(worker, [{ siteId: site.id, inMethod: 'QR', endAt: null }]);
  await expectAccessible(page);
});

test('Acceptance check 4: QR clock-out', async ({ company, site, camera, phonePage: page }) => {
  const worker = await company.createWorker();
  const { at } = await createOpenEntry(worker, site, 95 * MINUTE_MS);
  await openSignedIn(page, worker);
  await page.clock.setFixedTime(Date.parse(at) + 95 * MINUTE_MS + 59 * SECOND_MS);

  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked out');

  await expectServerEntries(worker, [{ outMethod: 'QR', minutes: 95 }]);
  await openDrawerScreen(page, 'Timesheet');
  await expect(page.getByRole('button', { name: 'Harbour Depot' })).toContainText('1 h 35 min');
});

test('Acceptance check 5: Invalid QR', async ({ company, camera, phonePage: page }) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);
  await getButton(page, 'Scan QR').click();
  await expect(getButton(page, 'Turn light on')).toBeVisible();
  await expectAccessible(page);

  await camera.showQrCode('random text');

  await expect(page.getByText('Code not recognised.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await waitForSync(page);
  expect(await worker.getState()).toMatchObject({ entries: [], rejectedPunches: [] });
});

test('Acceptance check 6: NFC punch', async ({ company, site, phonePage: page }) => {
  const worker = await company.createWorker();
  await installWebNfc(page);
  await openSignedIn(page, worker);
  await getButton(page, 'Tap NFC').click();
  await expect(getHeading(page, 'Hold phone to tag')).toBeVisible();
  await expectAccessible(page);

  await presentNfcTag(page, formatSiteCode(site.siteToken));

  await closeConfirmation(page, 'Clocked in');
  await expectServerEntries(worker, [{ siteId: site.id, inMethod: 'NFC' }]);
});

test('Acceptance check 7: Select site outside the geofence', async ({
  company,
  site,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await setPosition(page, moveNorth(site, 400));
  await openSignedIn(page, worker);

  await getButton(page, 'Select site').click();
  await page.getByRole('button', { name: site.name }).click();

  await expect(page.getByText('You are 400 m from Harbour Depot.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await waitForSync(page);
  expect(await worker.getState()).toMatchObject({ entries: [], rejectedPunches: [] });
});

test('a code that is held in view for 5 s makes one punch', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);

  await scanSiteCode(page, camera, site);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.waitForTimeout(5 * SECOND_MS);

  await closeConfirmation(page, 'Clocked in');
  await waitForSync(page);
  await expectServerEntries(worker, [{ endAt: null }]);
});

test('scanning another site offers a switch that leaves no gap', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  const otherSite = await company.createSite({ name: 'Mill Lane' });
  await createOpenEntry(worker, site, HOUR_MS);
  await openSignedIn(page, worker);

  await scanSiteCode(page, camera, otherSite);
  await expect(getHeading(page, 'Already clocked in at Harbour Depot.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Switch to Mill Lane').click();
  await closeConfirmation(page, 'Clocked in');

  await expectServerEntries(worker, [{ siteId: site.id }, { siteId: otherSite.id, endAt: null }]);
  const { entries } = await worker.getState();
  expect(entries[1]!.startAt).toBe(entries[0]!.endAt);
});

test('a denied camera leaves Select site as a way to clock in', async ({
  company,
  site,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await page.context().clearPermissions();
  await page.context().grantPermissions(['geolocation']);
  await openSignedIn(page, worker);

  await getButton(page, 'Scan QR').click();
  await expect(page.getByText('Crewstamp needs the camera')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Select site').click();
  await page.getByRole('button', { name: site.address }).click();

  await closeConfirmation(page, 'Clocked in');
  await expectServerEntries(worker, [{ siteId: site.id, inMethod: 'Manual' }]);
});

test('an unanswered location prompt leaves Scan QR on offer', async ({
  company,
  phonePage: page,
}) => {
  await page.context().clearPermissions();
  // A browser calls neither callback while its prompt is open.
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {};');
  await openSignedIn(page, await company.createWorker());

  await getButton(page, 'Select site').click();

  await expect(page.getByText('Crewstamp needs your location', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Scan QR')).toBeVisible();
});
