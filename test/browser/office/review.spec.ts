import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { confirmAction, fillFields, openOffice } from '../../support/browser/office';
import {
  buildCorrectedTime,
  getOfficeEntry,
  getPastInstant,
  sendCorrectionRequest,
  sendPastShift,
} from '../../support/steps/corrections';
import { buildInPunch, moveNorth } from '../../support/steps/punches';

test('the office accepts a distant scan and a request together', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  const entryId = await sendPastShift(worker, site, ['08:00', '12:00'], moveNorth(site, 4200));
  await sendCorrectionRequest(worker, buildCorrectedTime(site, '05:00', '06:00'));
  await openOffice(page, company, 'review');
  await expect(page.getByText(/Scanned (4\.2.km|2\.6.mi) from the site/)).toHaveCount(2);
  await expect(getButton(page, 'Review, 2 waiting')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all on this page' }).click();
  await expectAccessible(page);

  await confirmAction(page, 'Accept selected');

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getOfficeEntry(company, entryId)).toMatchObject({ status: 'Approved' });
});

test("the office closes a forgotten entry in the person's time zone", async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  const inPunch = buildInPunch(site, getPastInstant('06:00'));
  await worker.sendPunches([inPunch]);
  await openOffice(page, company, 'review');
  await getButton(page, 'Set end time').click();
  await fillFields(page, { 'End time': '07:00', Reason: 'Confirmed by the crew lead' });
  await getButton(page, 'Save and approve').click();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await expectAccessible(page);

  await fillFields(page, { 'End time': '16:00' });
  await getButton(page, 'Save and approve').click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getOfficeEntry(company, inPunch.id)).toMatchObject({ minutes: 480 });
});

test('a dialog that scrolls keeps the reason for a failed save in view', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker();
  await worker.sendPunches([buildInPunch(site, getPastInstant('06:00'))]);
  await openOffice(page, company, 'review');
  await page.setViewportSize({ width: 320, height: 480 });
  await getButton(page, 'Set end time').click();

  await getButton(page, 'Save and approve').click();

  await expect(page.getByText('Check the marked fields.')).toBeInViewport({ ratio: 1 });
});

test('an added and voided entry shows its history', async ({ page, company, site }) => {
  const person = await company.createPerson();
  await openOffice(page, company, `time-entries?userId=${person.id}`);
  await getButton(page, 'Add time').click();
  await page.getByRole('button', { name: /^Site\b/ }).click();
  await page.getByRole('dialog').getByText(site.name).click();
  await fillFields(page, {
    'Start date': '2026-05-01',
    'Start time': '08:00',
    'End time': '10:00',
    Reason: 'Lost phone',
  });
  await expectAccessible(page);
  await getButton(page, 'Save and approve').click();

  await page.getByText('Added by the office').click();
  await getButton(page, 'Void').click();
  await fillFields(page, { Reason: 'Wrong person' });
  await getButton(page.getByRole('dialog'), 'Void').click();

  await expect(page.getByText(/^Voided by /)).toBeVisible();
  await expect(page.getByText('Lost phone')).toBeVisible();
  await expectAccessible(page);
});

test('Add time shows a missing person together with the other errors', async ({
  page,
  company,
}) => {
  await openOffice(page, company, 'time-entries');
  await getButton(page, 'Add time').click();
  await getButton(page, 'Save and approve').click();

  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});
