import { DAY_MS, toInstant } from '@crewstamp/core';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  openDrawerScreen,
  openSignedIn,
  waitForSync,
} from '../../support/browser/fieldApp';
import { claimMileage } from '../../support/browser/mileage';
import { openOffice } from '../../support/browser/office';
import { signOffJob } from '../../support/browser/signOff';
import { createCrewJob } from '../../support/steps/crews';
import { readBody } from '../../support/httpClient';
import { setMileageRate } from '../../support/steps/mileage';
import { approveClean, closePeriod, downloadRows, setPayRules } from '../../support/steps/payroll';
import { JOB_DEFAULTS } from '../../support/steps/schedule';
import { fetchJobReport } from '../../support/steps/signOffs';
import { closeConfirmation, expectServerEntries, scanSiteCode } from './clockSteps';

/** Yesterday, so that every punch precedes the server's clock. */
const WORK_DATE = toInstant(Date.now() - DAY_MS).slice(0, 10);

function toWorkInstant(time: string): string {
  return `${WORK_DATE}T${time}:00.000Z`;
}

function setPhoneTime(page: Page, time: string): Promise<void> {
  return page.clock.setFixedTime(toWorkInstant(time));
}

async function reconnectPhone(page: Page): Promise<void> {
  await page.clock.setSystemTime(Date.now());
  await page.context().setOffline(false);
  await page.goto('/app');
  await waitForSync(page);
}

test('the office names another lead, and the board shows it', async ({ page, company, site }) => {
  const lead = await company.createPerson();
  const member = await company.createPerson({ displayName: 'Jörg Brandt' });
  await createCrewJob(company, site, lead, [member]);
  await openOffice(page, company, 'schedule?date=2026-06-15');
  await page.getByRole('button', { name: /Crew of 2, Lead/ }).click();
  await getButton(page, 'Make Jörg Brandt the lead').click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row').filter({ hasText: 'Jörg Brandt' })).toContainText('Lead');
});

test('the crew clock lists the lead first', async ({ phonePage: page, company, site }) => {
  const lead = await company.createWorker({ displayName: 'Zofia Nowak' });
  const member = await company.createPerson({ displayName: 'Jörg Brandt' });
  const job = await createCrewJob(company, site, lead, [member], {
    startAt: toWorkInstant('08:00'),
    endAt: toWorkInstant('16:00'),
  });
  await openSignedIn(page, lead);

  await page.goto(`/app/crew/${job.getOrderId(lead)}`);

  await expect(page.getByRole('checkbox')).toContainText(['You', 'Jörg Brandt']);
});

test('Done stays in view when a large crew clocks in on a small phone', async ({
  phonePage: page,
  camera,
  company,
  site,
}) => {
  const lead = await company.createWorker();
  const members = await Promise.all(
    Array.from({ length: 6 }, () =>
      company.createPerson({ displayName: 'Maximiliane Schwarzenberger-Oppenheimer' }),
    ),
  );
  const job = await createCrewJob(company, site, lead, members, {
    startAt: toWorkInstant('08:00'),
    endAt: toWorkInstant('16:00'),
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedIn(page, lead);
  await page.goto(`/app/crew/${job.getOrderId(lead)}`);

  await scanSiteCode(page, camera, site);

  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});

for (const firstToSync of ['lead', 'member']) {
  test(`a crew's offline day reaches payroll when the ${firstToSync} syncs first`, async ({
    openPhonePage,
    camera,
    company,
    site,
  }) => {
    test.slow();
    const lead = await company.createWorker({ displayName: 'Lena Fischer' });
    const member = await company.createWorker();
    const onlineMember = await company.createWorker({ displayName: 'Jörg Brandt' });
    const job = await createCrewJob(company, site, lead, [member, onlineMember], {
      startAt: toWorkInstant('08:00'),
      endAt: toWorkInstant('16:00'),
    });
    await setMileageRate(company, { rate: '0.50' });
    await setPayRules(company, { preset: 'Plain' });
    const leadPage = await openPhonePage();
    const memberPage = await openPhonePage();
    for (const [page, worker] of [
      [leadPage, lead],
      [memberPage, member],
    ] as const) {
      await setPhoneTime(page, '07:55');
      // The fake clock hides the resource timings that `goOfflineAfterPreload` reads.
      await Promise.all([page.waitForResponse(/\/MapScreen-/), openSignedIn(page, worker)]);
      await page.context().setOffline(true);
    }

    await test.step('the member clocks their own day, without a break', async () => {
      await scanSiteCode(memberPage, camera, site);
      await closeConfirmation(memberPage, 'Clocked in');
      await setPhoneTime(memberPage, '16:05');
      await scanSiteCode(memberPage, camera, site);
      await closeConfirmation(memberPage, 'Clocked out');
    });

    await test.step("the lead clocks the crew's day", async () => {
      await getButton(leadPage, 'Crew clock').click();
      for (const [time, action, confirmation] of [
        ['08:00', 'Clock in', 'Clocked in'],
        ['12:00', 'Start break', 'Break started'],
        ['12:30', 'End break', 'Back at work'],
        ['16:00', 'Clock out', 'Clocked out'],
      ] as const) {
        await setPhoneTime(leadPage, time);
        await leadPage.getByRole('radio', { name: action }).click();
        if (action.endsWith('break')) await getButton(leadPage, action).click();
        else await scanSiteCode(leadPage, camera, site);
        await closeConfirmation(leadPage, confirmation);
      }
      await expectAccessible(leadPage);
      await getButton(leadPage, 'Back').click();
    });

    await test.step('the lead has the job signed off and claims mileage', async () => {
      await leadPage.getByRole('button', { name: JOB_DEFAULTS.title }).click();
      await signOffJob(leadPage, 'Aoife Byrne');
      await claimMileage(leadPage, '42.5');
    });

    const syncOrder = firstToSync === 'lead' ? [leadPage, memberPage] : [memberPage, leadPage];
    for (const page of syncOrder) await reconnectPhone(page);

    await test.step('the third phone shows who clocked it in', async () => {
      const page = await openPhonePage();
      await openSignedIn(page, onlineMember);
      await openDrawerScreen(page, 'Timesheet');
      await page.getByRole('button', { name: site.name }).first().click();
      await expect(page.getByText('by Lena Fischer').filter({ visible: true })).toHaveCount(2);
    });

    for (const [worker, entryMinutes] of [
      [lead, [240, 210]],
      [member, [245, 215]],
      [onlineMember, [240, 210]],
    ] as const) {
      await expectServerEntries(
        worker,
        entryMinutes.map((minutes) => ({ minutes, status: 'Closed' })),
      );
    }
    expect((await fetchJobReport(company, job.id)).signOffs).toMatchObject([
      { customerName: 'Aoife Byrne', signature: [expect.any(Array)] },
    ]);

    const [claim] = (await lead.getState()).expenses;
    await readBody(company.http.patch(`/api/v1/expenses/${claim!.id}`, { status: 'Approved' }));
    const period = { from: WORK_DATE, to: WORK_DATE };
    await approveClean(company, period);
    const batch = await closePeriod(company, { ...period, format: 'Csv' });
    expect(batch.totals).toMatchObject({
      regularMinutes: 450 + 460 + 450,
      reimbursements: [{ currency: 'EUR', amountMinor: 2125 }],
    });
    expect(await downloadRows(company, batch)).toContainEqual(
      expect.objectContaining({ 'Site or supplier': 'Mileage 42.5 km', Reimbursement: '21.25' }),
    );
  });
}
