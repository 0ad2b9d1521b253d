import { formatSiteCode, SHORT_CODE_PATTERN } from '@crewstamp/core';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/browser/accessibility';
import { test } from '../support/browser/browserTest';
import {
  getButton,
  getHeading,
  openDrawerScreen,
  submitSignIn,
  waitForSync,
} from '../support/browser/fieldApp';
import {
  chooseCsv,
  expectPdfDownload,
  fillFields,
  openOffice,
  openSection,
} from '../support/browser/office';
import { createTestCompany } from '../support/company';
import { closeConfirmation } from './field/clockSteps';

const WORKER = {
  name: 'Jörg Brandt',
  email: 'joerg@example.com',
  password: 'a piano on each floor',
};
const JOB_TITLE = 'Move the archive';
const PEOPLE_CSV = `\ufeffStaff list\n\nName;E-Mail\n${WORKER.name};${WORKER.email}`;
const CLIENTS_CSV = 'Name\nNorthwind Offices';
const SITES_CSV = [
  'Name;Client;Address;Latitude;Longitude',
  'Harbour Depot;Northwind Offices;Alexanderplatz 1, Berlin;52,5219;13,4132',
].join('\n');

/** Returns a time zone in which the current hour is 12. `Etc/GMT+1` is one hour behind UTC. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// The server runs on the real clock. In this zone, no day, week or month ends during the journey.
test.use({
  timezoneId: getNoonTimeZone(),
  company: async ({ server, timezoneId }, provide) =>
    provide(await createTestCompany(server, { timeZone: timezoneId })),
});

async function importRow(office: Page, csv: string): Promise<void> {
  await chooseCsv(office, 'Choose a file', csv);
  await getButton(office, 'Import 1 row').click();
}

test('an empty company gets from its spreadsheets to an approved expense', async ({
  page: office,
  phonePage: phone,
  company,
  camera,
}) => {
  test.slow();

  await test.step('The office imports people, clients and sites', async () => {
    await openOffice(office, company);
    await expect(office.getByText('0 of 4 steps done.')).toBeVisible();
    await getButton(office, 'Import people').click();
    await importRow(office, PEOPLE_CSV);
    await getButton(office, 'Import clients').click();
    await importRow(office, CLIENTS_CSV);
    await getButton(office, 'Import sites').click();
    await importRow(office, SITES_CSV);
    await getButton(office, 'View sites').click();
  });

  const siteCode = await test.step("The office prints the site's poster", async () => {
    await office.getByText('Harbour Depot').click();
    await expectPdfDownload(office, 'Print QR poster');
    return office.getByText(formatSiteCode('')).innerText();
  });

  await test.step('The worker chooses a password through an invitation', async () => {
    await openSection(office, 'People');
    await office.getByText(WORKER.name).click();
    await getButton(office, 'Create invitation link').click();
    await phone.goto(await office.getByText(/^http:/).innerText());
    await phone.getByLabel('New password').fill(WORKER.password);
    await getButton(phone, 'Save password').click();
    await phone.getByRole('link', { name: 'Open Crewstamp in this browser' }).click();
  });

  await test.step('The phone joins and is approved', async () => {
    await openSection(office, 'Live board');
    await getButton(office, 'Get the join poster').click();
    await getButton(office, 'Create join code').click();
    await getButton(phone, 'Use a join code').click();
    await fillFields(phone, {
      'Join code': await office.getByText(SHORT_CODE_PATTERN).innerText(),
    });
    await getButton(phone, 'Ask to join').click();
    await expect(phone.getByText('Pending')).toBeVisible();
    await openSection(office, 'Devices');
    await getButton(office, 'Approve').click();
  });

  await test.step('The office plans a job', async () => {
    await openSection(office, 'Live board');
    await expect(office.getByText('3 of 4 steps done.')).toBeVisible();
    await getButton(office, 'Open the schedule').click();
    await getButton(office, 'Plan a job').click();
    await fillFields(office, { Title: JOB_TITLE });
    await office.getByRole('main').getByRole('button', { name: /^Site/ }).click();
    await office.getByRole('radio', { name: 'Harbour Depot' }).click();
    await office.getByRole('button', { name: 'Add to the crew' }).click();
    await office.getByRole('radio', { name: WORKER.name }).click();
    await getButton(office, 'Save').click();
    await expect(office.getByRole('button', { name: JOB_TITLE })).toBeVisible();
  });

  await test.step('The worker clocks in and appears on the live board', async () => {
    await submitSignIn(phone, WORKER);
    await waitForSync(phone);
    await camera.showQrCode(siteCode);
    await getButton(phone, 'Scan QR').click();
    await closeConfirmation(phone, 'Clocked in');
    await expect(getHeading(phone, 'Clocked in at Harbour Depot')).toBeVisible();
    await waitForSync(phone);
    await openSection(office, 'Live board');
    await expect(office.getByRole('row', { name: WORKER.name })).toContainText('Working');
    await expectAccessible(office);
  });

  await test.step('The worker clocks out and submits an expense', async () => {
    await getButton(phone, 'Scan QR').click();
    await closeConfirmation(phone, 'Clocked out');
    await openDrawerScreen(phone, 'Expenses');
    await getButton(phone, 'New expense').click();
    await fillFields(phone, { Amount: '12.50', Supplier: 'City Fuel' });
    await camera.showPhoto();
    await getButton(phone, 'Take photo').click();
    await expect(phone.locator('video')).toHaveJSProperty('readyState', 4);
    await getButton(phone.getByRole('dialog'), 'Take photo').click();
    await expect(getButton(phone, 'View: Receipt photo 1')).toBeVisible();
    await getButton(phone, 'Submit').click();
    await expect(phone.getByText('The office has this expense and its photos.')).toBeVisible();
  });

  await test.step('The office approves the expense, and the worker sees it', async () => {
    await openSection(office, 'Time entries');
    await expect(office.getByRole('row', { name: WORKER.name })).toContainText('Harbour Depot');
    await openSection(office, 'Expenses');
    await getButton(office.getByRole('group', { name: '€12.50 · City Fuel' }), 'Approve').click();
    await expect(office.getByText('Nothing to decide')).toBeVisible();
    await phone.reload();
    await expect(phone.getByRole('main').getByText('Approved', { exact: true })).toBeVisible();
  });
});
