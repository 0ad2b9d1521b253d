import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton, openDrawerScreen, openSignedIn } from '../../support/browser/fieldApp';

test('"Request sent." appears only once the server has the request', async ({
  phonePage: page,
  company,
}) => {
  const worker = await company.createWorker();
  await openSignedIn(page, worker);
  await openDrawerScreen(page, 'Settings');
  await getButton(page, 'Request data deletion').click();
  await page.context().setOffline(true);
  await getButton(page, 'Send request').click();
  await expect(page.getByText('Your request will be sent when you are online.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Request sent.')).toBeVisible();
  expect((await worker.getState()).deletionRequest).toMatchObject({ status: 'Open' });
});

test("the privacy page names the company's retention period", async ({
  phonePage: page,
  company,
}) => {
  await openSignedIn(page, await company.createWorker());
  await openDrawerScreen(page, 'Settings');
  await getButton(page, 'What your company can see').click();
  await expect(page.getByText('under your name for 6 years')).toBeVisible();
  await expectAccessible(page);
});
