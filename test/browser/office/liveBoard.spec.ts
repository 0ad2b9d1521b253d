import { HOUR_MS, MINUTE_MS } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { openOffice } from '../../support/browser/office';
import { createPendingDevice } from '../../support/steps/pendingDevices';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';

const CHECKLIST_PATHS = {
  'Add person': 'people/new',
  'Import sites': 'imports?resource=sites',
  'Add site': 'sites/new',
  'Print posters': 'sites',
  'Register device': 'devices/new',
  'Import work orders': 'imports?resource=work-orders',
};

test('a new company sees a checklist that leads to each screen and back', async ({
  page,
  company,
}) => {
  await company.createSite();
  await openOffice(page, company);
  await expect(page.getByText('1 of 4 steps done.')).toBeVisible();
  await expectAccessible(page);
  for (const [name, path] of Object.entries(CHECKLIST_PATHS)) {
    await getButton(page, name).click();
    await expect(page).toHaveURL(`/office/${path}`);
    await page.goBack();
    await expect(page.getByText('1 of 4 steps done.')).toBeVisible();
  }
});

test('a pin on the map filters the list by its site', async ({ page, company, site, server }) => {
  const worker = await company.createWorker();
  await company.createPerson({ displayName: 'Tom Weber' });
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-HOUR_MS))]);
  await openOffice(page, company);
  await expect(page.getByRole('row')).toHaveText([
    /Person/,
    /Maria Silva.*Working/,
    /Tom Weber.*Off/,
  ]);
  await page.getByRole('img', { name: 'Harbour Depot. Working: 1.' }).click();
  await expect(page.getByRole('row')).toHaveText([/Person/, /Maria Silva/]);
  await expectAccessible(page);
});

test('the board refreshes by itself', async ({ page, company, site, server }) => {
  const worker = await company.createWorker();
  const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS));
  await worker.sendPunches([inPunch]);
  await page.clock.install();
  await openOffice(page, company);
  await expect(page.getByRole('row', { name: worker.displayName })).toContainText('Working');
  await worker.sendPunches([buildOutPunch(inPunch, server.clock.getInstant())]);
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByRole('row', { name: worker.displayName })).toContainText('Off');
  await expect(getButton(page, 'Working: 0')).toBeVisible();
});

test('a count of open decisions leads to its queue', async ({ page, company, site, server }) => {
  const worker = await company.createWorker();
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant())]);
  await createPendingDevice(company);
  await openOffice(page, company);
  await expect(getButton(page, 'Devices, 1 waiting')).toBeVisible();
  await getButton(page, 'Devices asking to join 1').click();
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Devices')).toBeVisible();
});

test('a board that failed to load shows one error, whose retry loads every part', async ({
  page,
  company,
  site,
  server,
}) => {
  const worker = await company.createWorker();
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant())]);
  await page.route('**/live-board/**', (route) => route.abort());
  await openOffice(page, company);
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(1);
  await expect(page.getByRole('searchbox')).toBeHidden();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Working: 1')).toBeVisible();
  await expect(page.getByRole('row', { name: worker.displayName })).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test("a time outside the company's time zone names its zone", async ({
  page,
  company,
  site,
  server,
}) => {
  const worker = await company.createWorker({ timeZone: 'Europe/Kiev' });
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant())]);
  await openOffice(page, company);
  await expect(page.getByRole('row', { name: worker.displayName })).toContainText('(Europe/Kyiv)');
});
