import { expect } from '@playwright/test';
import { expectAccessible } from '../support/browser/accessibility';
import { test } from '../support/browser/browserTest';
import { buildAuthorizationRequest } from '../support/signIn';
import { takeMessage } from '../support/waitUntil';

test('a worker resets a forgotten password on accessible pages', async ({
  server,
  company,
  phonePage: page,
}) => {
  const { email } = await company.createPerson();
  const device = await company.createDevice();

  await page.goto(buildAuthorizationRequest(device.code).path);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();

  const { text } = await takeMessage(server.inbox, email);
  await page.goto(/http\S+/.exec(text)![0]);
  await expectAccessible(page);
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
});

test('the password reset leads back to the same authorization request', async ({
  company,
  phonePage: page,
}) => {
  const { path } = buildAuthorizationRequest((await company.createDevice()).code);
  await page.goto(path);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByLabel('E-mail address').fill('nobody@example.com');
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();

  await page.getByRole('link', { name: 'Back to sign-in' }).click();

  await expect(page).toHaveURL(path);
});
