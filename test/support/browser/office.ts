import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../signIn';
import { getButton } from './fieldApp';

/** Fills each text field whose label is a key of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Opens /office/`path` and signs the company's administrator in. */
export async function openOffice(
  page: Page,
  company: { administrator: Credentials },
  path = '',
): Promise<void> {
  const { email, password } = company.administrator;
  await page.goto(`/office/${path}`);
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Account')).toBeVisible();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('button', { name }).click();
}

/** Presses the button `name`, and then the button of the same name in its dialog. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Presses the button `buttonName`, and resolves to the file that it downloads. */
export async function readDownload(
  page: Page,
  buttonName: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function expectPdfDownload(page: Page, buttonName: string): Promise<void> {
  const { bytes } = await readDownload(page, buttonName);
  expect(bytes.toString('latin1')).toMatch(/^%PDF-/);
}

export async function chooseCsv(page: Page, buttonName: string, csv: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({ name: 'April.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
}
