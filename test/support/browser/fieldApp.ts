import { SHORT_CODE_PATTERN } from '@crewstamp/core';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestCompany, TestWorker } from '../company';
import type { Credentials } from '../signIn';

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function readDeviceCode(page: Page): Promise<string> {
  return page.getByText(SHORT_CODE_PATTERN).innerText();
}

/** Opens a fresh install, registers its code and waits for Sign-in. */
export async function activateDevice(page: Page, company: TestCompany): Promise<void> {
  await page.goto('/app');
  await company.registerDevice(await readDeviceCode(page));
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

/** Presses Sign in, and submits `credentials` in the popup. */
export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Sign in').click(),
  ]);
  await popup.getByLabel('E-mail address').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await getButton(popup, 'Sign in').click({ noWaitAfter: true });
}

/** Waits until the app bar reports that nothing is pending. */
export async function waitForSync(page: Page): Promise<void> {
  await expect(getButton(page, 'Sync: All synced')).toBeVisible();
}

/** Gives the browser the device and tokens of `worker`. */
export async function storeSession(page: Page, worker: TestWorker): Promise<void> {
  const secrets = {
    installId: worker.device.installId,
    token: worker.token,
    [`handoverToken.${worker.id}`]: worker.handoverToken,
  };
  await page.goto('/health');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(`crewstamp.${key}`, value);
  }, Object.entries(secrets));
}

/** Opens Today as `worker`, and waits for the first sync. */
export async function openSignedIn(page: Page, worker: TestWorker): Promise<void> {
  await storeSession(page, worker);
  await page.goto('/app');
  await waitForSync(page);
}

/** Opens a screen through the drawer of a phone-sized page. */
export async function openDrawerScreen(page: Page, name: string): Promise<void> {
  await getButton(page, 'Open menu').click();
  await getButton(page.getByRole('navigation'), name).click();
}

/** Makes every later write to the local store fail, until the page is reloaded. */
export async function simulateFullStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
}
