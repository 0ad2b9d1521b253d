import { DAY_MS, HOUR_MS, toInstant } from '@crewstamp/core';
import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import {
  getButton,
  openDrawerScreen,
  openSignedIn,
  SMALL_PHONE_VIEWPORT,
} from '../../support/browser/fieldApp';
import { fillFields } from '../../support/browser/office';
import { readBody } from '../../support/httpClient';

test('a worker reports missed time and sees the answer', async ({
  company,
  site,
  phonePage: page,
}) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);
  await openDrawerScreen(page, 'Timesheet');
  await getButton(page, 'Report missed time').click();
  await page.getByRole('button', { name: /^Site\b/ }).click();
  await page.getByRole('dialog').getByText(site.name).click();
  await fillFields(page, {
    'Start date': toInstant(Date.now() - 2 * DAY_MS).slice(0, 10),
    'Start time': '08:00',
    'End time': '07:00',
    'What happened?': 'My phone was dead',
  });
  await getButton(page, 'Send to the office').click();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await expectAccessible(page);
  await fillFields(page, { 'End time': '12:00' });
  await getButton(page, 'Send to the office').click();
  await expect(page.getByText('Your report: Waiting for the office')).toBeVisible();

  const [request] = (await worker.getState()).correctionRequests;
  const item = { id: request!.id, kind: 'Request' };
  await readBody(
    company.http.post('/api/v1/review-items/decision', { item, decision: { action: 'Accept' } }),
  );
  await page.reload();
  await expect(page.getByText('Added by the office')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('Your report: Accepted').click();
  await expect(page.getByText(`Added by ${company.administrator.displayName}`)).toBeVisible();
  await expectAccessible(page);
});

test('a report without a reason scrolls to its error', async ({
  company,
  site,
  phonePage: page,
}) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openSignedIn(page, await company.createWorker());
  const query = new URLSearchParams({
    siteId: site.id,
    startAt: toInstant(Date.now() - 2 * HOUR_MS),
    endAt: toInstant(Date.now() - HOUR_MS),
  });
  await page.goto(`/app/report-time?${query}`);

  await getButton(page, 'Send to the office').click();

  await expect(page.getByText('This is required.')).toBeInViewport();
});
