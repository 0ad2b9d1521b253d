import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  openSignedIn,
  simulateFullStorage,
} from '../../support/browser/fieldApp';
import { readBody } from '../../support/httpClient';
import {
  closeConfirmation,
  expectServerEntries,
  goOfflineAfterPreload,
  scanSiteCode,
} from './clockSteps';

test('Acceptance check 9: Offline punch', async ({ company, site, camera, phonePage: page }) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);
  await goOfflineAfterPreload(page);

  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked in');
  await expect(getButton(page, 'Sync: 1 pending')).toContainText('1');
  await openDrawerScreen(page, 'Timesheet');
  const entryButton = page.getByRole('button', { name: site.name });
  await expect(entryButton).toContainText('Pending');
  await page.context().setOffline(false);

  await expect(entryButton).toContainText('Synced');
  await expectServerEntries(worker, [{ siteId: site.id }]);
});

test('the first scan works offline and is listed in the queue', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  await openSignedIn(page, await company.createWorker());
  await goOfflineAfterPreload(page);

  await scanSiteCode(page, camera, site);
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await closeConfirmation(page, 'Clocked in');
  await getButton(page, 'Sync: 1 pending').click();

  await expect(page.getByRole('main')).toContainText(/Clock-in.*Pending.*Harbour Depot/);
  await expectAccessible(page);
});

test('a rejected punch stays in the queue with its reason', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  await openSignedIn(page, await company.createWorker());
  await goOfflineAfterPreload(page);
  await readBody(company.http.patch(`/api/v1/sites/${site.id}`, { active: false }));
  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked in');

  await page.context().setOffline(false);
  await getButton(page, 'Sync: 1 rejected').click();

  await expect(page.getByText('The site had already been deactivated.')).toBeVisible();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await expectAccessible(page);
});

test('a full store shows an error and no confirmation', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  await openSignedIn(page, await company.createWorker());
  await simulateFullStorage(page);

  await scanSiteCode(page, camera, site);

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Not recorded');
  await getButton(page, 'Close').click();
  await expect(getHeading(page, 'Off')).toBeVisible();
});
