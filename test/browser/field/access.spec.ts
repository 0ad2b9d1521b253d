import { formatJoinQr } from '@crewstamp/core';
import type { JoinCode } from '@crewstamp/core/office';
import { expect } from '@playwright/test';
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
import { createTestCompany } from '../../support/company';
import { readBody } from '../../support/httpClient';
import {
  closeConfirmation,
  expectServerEntries,
  goOfflineAfterPreload,
  scanSiteCode,
} from './clockSteps';

test('Acceptance check 1: Unregistered device', async ({ phonePage: page }) => {
  await page.goto('/app/timesheet');

  expect(await readDeviceCode(page)).toHaveLength(8);
  await getButton(page, 'Check again').click();

  await expect(page.getByText('Checked. No change yet.')).toBeVisible();
  await expect(page.getByText('Unregistered')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeHidden();
  await expectAccessible(page);
});

test('Acceptance check 2: Registered device', async ({ company, phonePage: page }) => {
  const person = await company.createPerson();
  await page.clock.install();
  await page.goto('/app/settings');
  const code = await readDeviceCode(page);
  // Paused, so that polling cannot find the registration before the button does.
  await page.clock.pauseAt(Date.now() + 60_000);
  // The jump fires a last poll. This check ends after it.
  await getButton(page, 'Check again').click();
  await expect(page.getByText('Checked. No change yet.')).toBeVisible();
  await company.registerDevice(code);

  await getButton(page, 'Check again').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.clock.resume();
  await expectAccessible(page);
  await submitSignIn(page, person);

  await waitForSync(page);
  await expect(getHeading(page, 'Off')).toBeVisible();
  await expect(page.getByText('No work orders today')).toBeVisible();
  await expectAccessible(page);
});

test('a device that joins with a scanned code reaches Sign-in once it is approved', async ({
  company,
  camera,
  phonePage: page,
}) => {
  const { joinCode } = await readBody(company.http.post<JoinCode>('/api/v1/join-code', {}));
  await camera.showQrCode(formatJoinQr(joinCode));
  await page.goto('/app');

  await getButton(page, 'Use a join code').click();
  await getButton(page, 'Scan join code').click();
  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue(joinCode);
  await expectAccessible(page);
  await getButton(page, 'Ask to join').click();
  await expect(page.getByText('Pending')).toBeVisible();
  await company.registerDevice(await readDeviceCode(page));

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a worker of another company cannot sign in', async ({ server, company, phonePage: page }) => {
  const otherCompany = await createTestCompany(server);
  await activateDevice(page, company);

  await submitSignIn(page, await otherCompany.createPerson());

  await expect(page.getByText('This device belongs to another company.')).toBeVisible();
});

test('signing out offline reports the unsent punch', async ({
  company,
  site,
  camera,
  phonePage: page,
}) => {
  await openSignedIn(page, await company.createWorker());
  await goOfflineAfterPreload(page);
  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked in');

  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Signing out does not clock you out.')).toBeVisible();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('1 item is not sent yet.')).toBeVisible();
});

test('a revoked device hands over its punch before it wipes itself', async ({
  server,
  company,
  site,
  camera,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);
  await goOfflineAfterPreload(page);
  await scanSiteCode(page, camera, site);
  await closeConfirmation(page, 'Clocked in');

  await readBody(company.http.patch(`/api/v1/devices/${worker.device.id}`, { status: 'Revoked' }));
  server.proxy.injectFault('POST /punches', { type: 'Refuse' });
  await page.context().setOffline(false);
  await expect(page.getByText('1 item is still to be handed over.')).toBeVisible();
  server.proxy.clearFaults();
  await page.reload();

  await expect(page.getByText('Unregistered')).toBeVisible();
  expect(await readDeviceCode(page)).not.toBe(worker.device.code);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['crewstamp.installId']);
  await expectServerEntries(await company.signInWorker(worker), [{ flags: ['HandedOver'] }]);
});

test('a network that answers with 403 gets one explanation', async ({
  company,
  phonePage: page,
}) => {
  await activateDevice(page, company);
  await page.route('**/device/status?*', (route) => route.fulfill({ status: 403 }));

  await page.reload();

  await expect(page.getByRole('status')).toContainText('This network is blocking Crewstamp.');
  await expect(page.getByRole('alert')).toBeHidden();
});
