import { HOUR_MS } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { confirmAction, expectPdfDownload, openOffice } from '../../support/browser/office';
import { readBody } from '../../support/httpClient';
import { runImport } from '../../support/steps/imports';
import { createPendingDevice } from '../../support/steps/pendingDevices';

test('deactivation offers to reassign the open orders', async ({ page, company, site, server }) => {
  const person = await company.createPerson();
  const successor = await company.createPerson({ displayName: 'Tom Weber' });
  await readBody(
    company.http.post('/api/v1/work-orders', {
      siteId: site.id,
      assigneeId: person.id,
      title: 'Move the archive',
      startAt: server.clock.getInstant(),
      endAt: server.clock.getInstant(HOUR_MS),
    }),
  );
  await openOffice(page, company, `people/${person.id}`);
  await getButton(page, 'Deactivate').click();
  await expect(page.getByRole('checkbox', { name: 'Move the archive' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Reassign to' }).click();
  await page.getByRole('radio', { name: 'Tom Weber' }).click();
  await getButton(page, 'Reassign 1 order').click();
  await expect(page.getByText('Maria Silva has no open work orders.')).toBeVisible();
  expect(await readBody(company.http.get('/api/v1/work-orders'))).toMatchObject({
    items: [{ assigneeId: successor.id }],
  });
});

test('the last administrator is told why they cannot be deactivated', async ({ page, company }) => {
  await openOffice(page, company, `people/${company.administrator.id}`);
  await confirmAction(page, 'Deactivate');
  await expect(page.getByRole('alert')).toContainText('Your company needs an administrator.');
});

test('a new join code is printed as a poster', async ({ page, company }) => {
  await openOffice(page, company, 'devices/join');
  await getButton(page, 'Create join code').click();
  await expectPdfDownload(page, 'Print join poster');
  await expectAccessible(page);
});

test('one device is rejected and the others are approved together', async ({ page, company }) => {
  for (const name of ['Van 1', 'Van 2', 'Stranger']) await createPendingDevice(company, name);
  await openOffice(page, company, 'devices');
  await getButton(page.getByRole('group', { name: 'Stranger' }), 'Reject').click();
  await getButton(page.getByRole('dialog'), 'Reject').click();
  await expect(page.getByRole('row', { name: 'Stranger' })).toContainText('Revoked');
  await page.getByRole('checkbox', { name: 'Select all on this page' }).click();
  await expectAccessible(page);
  await confirmAction(page, 'Approve selected');
  await expect(page.getByRole('row', { name: 'Van' })).toHaveText([/Registered/, /Registered/]);
});

test("a revoked device's hand-over is stopped", async ({ page, company }) => {
  const { device } = await company.createWorker();
  await openOffice(page, company, 'devices');
  await confirmAction(page, 'Revoke');
  await confirmAction(page, 'Stop hand-over');
  await expect(getButton(page, 'Stop hand-over')).toHaveCount(0);
  expect(await readBody(company.http.get(`/api/v1/devices/${device.id}`))).toMatchObject({
    status: 'Revoked',
    canHandOver: false,
  });
});

test('imported people are invited together', async ({ page, company, server }) => {
  await runImport(company, 'people', 'name,email\nAna,ana@example.com\nBen,ben@example.com');
  await openOffice(page, company, 'people');
  await page.getByRole('checkbox', { name: 'Select all on this page' }).click();
  await expectAccessible(page);
  await confirmAction(page, 'Invite 2 people');
  await expect
    .poll(() => server.inbox.messages.map(({ to }) => to))
    .toEqual(expect.arrayContaining(['ana@example.com', 'ben@example.com']));
});

test('selecting a row shows the bulk action without moving the rows', async ({ page, company }) => {
  const rows = Array.from(
    { length: 30 },
    (_, index) => `Worker ${index},worker${index}@example.com`,
  );
  await runImport(company, 'people', ['name,email', ...rows].join('\n'));
  await openOffice(page, company, 'people');
  const checkbox = page.getByRole('checkbox', { name: 'Select Worker 0' });
  const expectedBox = await checkbox.boundingBox();
  await checkbox.click();
  await expect(getButton(page, 'Invite 1 person')).toBeInViewport();
  expect(await checkbox.boundingBox()).toEqual(expectedBox);
});

test('a change of role can be backdated', async ({ page, company }) => {
  const person = await company.createPerson();
  await openOffice(page, company, `people/${person.id}/edit`);
  await page.getByRole('radio', { name: 'Subcontractor' }).click();
  await page.getByLabel('Applies from').fill('2026-06-01');
  const responseEvent = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await getButton(page, 'Save').click();
  const response = await responseEvent;
  expect(response.request().postDataJSON()).toMatchObject({ roleSince: '2026-06-01' });
  expect(response.status()).toBe(200);
});

test("the confirmation of a revocation names the device's last user", async ({ page, company }) => {
  const worker = await company.createWorker();
  await openOffice(page, company, 'devices');
  await getButton(page, 'Revoke').click();
  await expect(page.getByRole('dialog')).toContainText(worker.displayName);
});

test('the notice of a failed copy fits a phone', async ({ page, company }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await page.addInitScript("Object.defineProperty(navigator, 'clipboard', { value: undefined })");
  await openOffice(page, company, 'devices/new');
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Select the text')).toBeInViewport({ ratio: 1 });
});
