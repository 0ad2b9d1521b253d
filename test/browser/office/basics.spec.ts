import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import {
  expectPdfDownload,
  fillFields,
  openOffice,
  openSection,
} from '../../support/browser/office';
import { buildInPunch, buildOutPunch, moveNorth } from '../../support/steps/punches';
import { createDeviceIdentity } from '../../support/signIn';
import { takeMessage } from '../../support/waitUntil';

test('a wrong password is refused with a message', async ({ page, company }) => {
  await page.goto('/office');
  await fillFields(page, { 'E-mail': company.administrator.email, Password: 'wrong password' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('The e-mail address or password is wrong.');
  await expectAccessible(page);
});

test('a rejected token returns to the sign-in screen', async ({ page, company }) => {
  const secondAdministrator = await company.createPerson({ role: 'Admin' });
  const administrator = { ...company.administrator, ...secondAdministrator };
  await openOffice(page, { ...company, administrator }, 'clients');
  // Otherwise a request that is still in flight can be the one that is rejected.
  await page.goto('/health');
  await company.http.patch(`/api/v1/people/${secondAdministrator.id}`, { active: false });
  await page.goto('/office/clients');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('You have been signed out.')).toBeVisible();
});

test('signing out shows no session expiry notice', async ({ page, company }) => {
  await openOffice(page, company, 'clients');
  await getButton(page, 'Account').click();
  await page.getByText('Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('You have been signed out.')).toBeHidden();
});

test('a new person is invited by e-mail', async ({ page, company, server }) => {
  const email = `${company.id}@example.com`;
  await openOffice(page, company, 'people/new');
  await fillFields(page, { Name: 'Şükrü Kaya', 'E-mail': email });
  await getButton(page, 'Save').click();
  await getButton(page, 'E-mail invitation').click();

  const { text } = await takeMessage(server.inbox, email);
  await expect(page.getByText(/http\S+/.exec(text)![0])).toBeVisible();
});

test("the server's field error appears beside its field", async ({ page, company }) => {
  await openOffice(page, company, 'people/new');
  await fillFields(page, { Name: 'Dana', 'E-mail': company.administrator.email });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveAccessibleDescription(
    'This is already in use.',
  );
  await expectAccessible(page);
});

test('leaving a form with changes asks first', async ({ page, company }) => {
  await openOffice(page, company, 'clients/new');
  await fillFields(page, { Name: 'Northwind' });
  await openSection(page, 'People');
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Northwind');

  await openSection(page, 'People');
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/office/people');
});

test("the browser's Back restores a list's search", async ({ page, company }) => {
  await company.createPerson({ displayName: 'Şükrü Kaya' });
  await openOffice(page, company, 'people');
  await page.getByRole('searchbox').fill('sukru');
  await expect(page).toHaveURL('/office/people?search=sukru');
  await openSection(page, 'Clients');
  await expect(page).toHaveURL('/office/clients');
  await page.goBack();

  await expect(page.getByRole('row')).toHaveText([/Name/, /Şükrü Kaya/]);
  await expectAccessible(page);
});

test('a typed device code is registered', async ({ page, company }) => {
  const { code } = createDeviceIdentity();
  await openOffice(page, company, 'devices/new');
  await fillFields(page, { 'Device code': code.toLowerCase() });
  await getButton(page, 'Register').click();

  await expect(page.getByRole('row', { name: code })).toContainText('Registered');
});

test("a site's QR poster downloads as a PDF", async ({ page, company, site }) => {
  await openOffice(page, company, `sites/${site.id}`);
  await expectPdfDownload(page, 'Print QR poster');
  await expectAccessible(page);
});

test('a night across a clock change shows its real duration', async ({ page, company, site }) => {
  const worker = await company.createWorker();
  const inPunch = buildInPunch(site, '2025-10-25T22:00:00+02:00');
  await worker.sendPunches([inPunch, buildOutPunch(inPunch, '2025-10-26T06:00:00+01:00')]);
  await openOffice(page, company, 'time-entries');

  await expect(page.getByRole('row', { name: worker.displayName })).toContainText(
    /10:00\sPM – 6:00\sAM \+1.*Clocks went back.*9\sh 00\smin/,
  );
  await expectAccessible(page);
});

test('a reinstated punch becomes a time entry', async ({ page, company, site, server }) => {
  const worker = await company.createWorker();
  await worker.sendPunches([
    buildInPunch(site, server.clock.getInstant(), { method: 'GPS', ...moveNorth(site, 400) }),
  ]);
  await openOffice(page, company, 'time-entries/rejected');
  await expect(page.getByText('Distance: 400 m. Site radius: 150 m.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Reinstate').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('row', { name: worker.displayName })).toBeVisible();
});

test('a short window scrolls the drawer to the active section', async ({ page, company }) => {
  await page.setViewportSize({ width: 1280, height: 500 });
  await openOffice(page, company, 'audit-log');
  await expect(getButton(page.getByRole('navigation'), 'Audit log')).toBeInViewport();
});

test('a record that does not exist offers no retry', async ({ page, company }) => {
  await openOffice(page, company, `people/${company.id}`);
  await expect(page.getByText('There is nothing at this address')).toBeVisible();
  await expect(getButton(page, 'Try again')).toHaveCount(0);
});

test.describe('a Polish browser', () => {
  test.use({ locale: 'pl-PL' });

  test('gets the office in English, with its own 24-hour clock', async ({
    page,
    company,
    site,
  }) => {
    const worker = await company.createWorker();
    const inPunch = buildInPunch(site, '2025-10-20T08:00:00+02:00');
    await worker.sendPunches([inPunch, buildOutPunch(inPunch, '2025-10-20T16:00:00+02:00')]);
    await openOffice(page, company, 'time-entries');
    await expect(page.getByRole('row', { name: worker.displayName })).toContainText(
      '08:00 – 16:00',
    );
  });
});
