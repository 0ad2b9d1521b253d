import { DAY_MS, HOUR_MS, toInstant } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { test } from '../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../support/browser/fieldApp';
import { fillFields, openOffice } from '../support/browser/office';
import { getOfficeEntry } from '../support/steps/corrections';
import { createCrewJob } from '../support/steps/crews';
import { getJuneTimes } from '../support/steps/payroll';
import { buildInPunch, punchShift } from '../support/steps/punches';

test('a member denies a crew entry, and the office accepts', async ({
  page,
  phonePage,
  company,
  site,
}) => {
  const lead = await company.createWorker({ displayName: 'Tom Weber' });
  const member = await company.createWorker();
  const shift = {
    startAt: toInstant(Date.now() - DAY_MS),
    endAt: toInstant(Date.now() - DAY_MS + HOUR_MS),
  };
  const job = await createCrewJob(company, site, lead, [member], shift);
  const entryId = await punchShift(lead, site, shift, job.getPunchFields(member));

  await openSignedIn(phonePage, member);
  await openDrawerScreen(phonePage, 'Timesheet');
  await phonePage.getByRole('button', { name: /Tom Weber/ }).click();
  await getButton(phonePage, 'Report wrong time').click();
  await phonePage.getByRole('switch', { name: 'I wasn’t there' }).click();
  await fillFields(phonePage, { 'What happened?': 'I was off sick' });
  await getButton(phonePage, 'Send to the office').click();
  await expect(phonePage.getByText('Waiting for the office', { exact: true })).toBeVisible();

  await openOffice(page, company, 'review');
  await expect(page.getByText('Accepting voids this entry.')).toBeVisible();
  await getButton(page, 'Accept').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getOfficeEntry(company, entryId)).toMatchObject({ status: 'Voided' });
});

test("the office adds the hours between the lead's Out and the member's", async ({
  page,
  company,
  site,
}) => {
  const lead = await company.createWorker({ displayName: 'Tom Weber' });
  const member = await company.createWorker();
  const shift = getJuneTimes(2, '08:00', '16:00');
  const job = await createCrewJob(company, site, lead, [member], shift);
  await punchShift(lead, site, shift, job.getPunchFields(member));
  const outPunch = buildInPunch(site, '2026-06-02T19:00:00+02:00', { type: 'Out' });
  await member.sendPunches([outPunch]);

  await openOffice(page, company, 'review');
  await expect(page.getByText(/choose Amend to add those 3.h/)).toBeVisible();
  await getButton(page, 'Amend').click();
  await fillFields(page, { Reason: 'Stayed to finish' });
  await getButton(page, 'Save and approve').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getOfficeEntry(company, outPunch.id)).toMatchObject({
    minutes: 180,
    workOrderId: job.getOrderId(member),
  });
});
