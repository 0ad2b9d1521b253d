import { MINUTE_MS } from '@crewstamp/core';
import { expect, type Page } from '@playwright/test';
import { test } from '../support/browser/browserTest';
import { getButton, readDeviceCode, submitSignIn, waitForSync } from '../support/browser/fieldApp';
import { fillFields, openSection } from '../support/browser/office';
import { SITE_DEFAULTS as SITE } from '../support/company';

const ADMINISTRATOR = { email: 'owner@first-day.example', password: 'the owner’s password' };
const WORKER = {
  name: 'Maria Silva',
  email: 'maria@first-day.example',
  password: 'Maria’s own password',
};
const SHIFT_MS = 95 * MINUTE_MS;

async function setPassword(page: Page, setupUrl: string, password: string): Promise<void> {
  await page.goto(setupUrl);
  await page.getByLabel('New password').fill(password);
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
}

async function fillNewRecord(
  page: Page,
  section: string,
  action: string,
  values: Record<string, string>,
): Promise<void> {
  await openSection(page, section);
  await getButton(page, action).first().click();
  await fillFields(page, values);
}

async function scanCode(page: Page, expectedConfirmation: string): Promise<void> {
  await getButton(page, 'Scan QR').click();
  const confirmation = page.getByRole('dialog', { name: expectedConfirmation });
  await expect(confirmation).toContainText(SITE.name);
  await getButton(confirmation, 'Done').click();
}

test('a new company records a first shift that ends offline', async ({
  server,
  page,
  phonePage,
  camera,
}) => {
  await test.step('the administrator sets a password and signs in', async () => {
    const { setupUrl } = await server.runAdminCommand<{ setupUrl: string }>([
      'create-company',
      '--name=First Day Cleaning',
      '--time-zone=Europe/Berlin',
      '--currency=EUR',
      `--admin-email=${ADMINISTRATOR.email}`,
    ]);
    await setPassword(page, setupUrl, ADMINISTRATOR.password);
    await page.goto('/office');
    await fillFields(page, { 'E-mail': ADMINISTRATOR.email, Password: ADMINISTRATOR.password });
    await getButton(page, 'Sign in').click();
  });

  await test.step('the office adds a worker, who sets a password', async () => {
    await fillNewRecord(page, 'People', 'Add person', {
      Name: WORKER.name,
      'E-mail': WORKER.email,
    });
    await getButton(page, 'Save').click();
    await getButton(page, 'Create invitation link').click();
    await setPassword(phonePage, await page.getByText(/^http\S+$/).innerText(), WORKER.password);
  });

  await test.step('the office adds a client and a site, whose QR code faces the camera', async () => {
    await fillNewRecord(page, 'Clients', 'Add client', { Name: 'Northwind' });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('row', { name: 'Northwind' })).toBeVisible();
    await fillNewRecord(page, 'Sites', 'Add site', {
      Name: SITE.name,
      Address: SITE.address,
      Latitude: `${SITE.lat}`,
      Longitude: `${SITE.lng}`,
    });
    await page.getByRole('button', { name: /^Client\b/ }).click();
    await page.getByRole('dialog').getByText('Northwind').click();
    await getButton(page, 'Save').click();
    await camera.showPhoto(
      await page.getByRole('img', { name: `QR code of ${SITE.name}` }).screenshot(),
    );
  });

  await test.step('the office registers the browser, and the worker signs in', async () => {
    await phonePage.goto('/app');
    await fillNewRecord(page, 'Devices', 'Register device', {
      'Device code': await readDeviceCode(phonePage),
    });
    await getButton(page, 'Register').click();
    await submitSignIn(phonePage, WORKER);
    await waitForSync(phonePage);
  });

  await test.step('the worker scans in, scans out offline and reconnects', async () => {
    const endMs = Date.now();
    await phonePage.clock.setFixedTime(endMs - SHIFT_MS);
    await scanCode(phonePage, 'Clocked in');
    await waitForSync(phonePage);
    await phonePage.context().setOffline(true);
    await phonePage.clock.setFixedTime(endMs);
    await scanCode(phonePage, 'Clocked out');
    await expect(phonePage.getByRole('button', { name: /^Sync:.*1 pending/ })).toBeVisible();
    await phonePage.context().setOffline(false);
    await waitForSync(phonePage);
  });

  await openSection(page, 'Time entries');
  const entryRow = page.getByRole('row', { name: WORKER.name });
  await expect(entryRow).toContainText(SITE.name);
  await expect(entryRow).toContainText('1 h 35 min');
});
