import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import {
  confirmAction,
  fillFields,
  openOffice,
  openSection,
  readDownload,
} from '../../support/browser/office';
import { createHttpClient } from '../../support/httpClient';
import { createId } from '../../support/steps/punches';

test('a key is shown once and works until it is revoked', async ({ page, server, company }) => {
  await openOffice(page, company, 'integrations');
  await expectAccessible(page);
  await getButton(page, 'API keys').click();
  await getButton(page, 'Create key').click();
  await fillFields(page, { Name: 'Payroll' });
  await expectAccessible(page);
  await getButton(page, 'Create key').click();
  const key = await page.getByText(/^csk_/).innerText();
  await expectAccessible(page);
  const http = createHttpClient(server.url, key);
  expect((await http.get('/api/v1/changes')).status).toBe(200);

  await getButton(page, 'Done').click();
  await expect(page.getByText(key)).toHaveCount(0);
  await confirmAction(page, 'Revoke');
  await expect(page.getByText('Revoked')).toBeVisible();
  await expectAccessible(page);
  expect((await http.get('/api/v1/changes')).status).toBe(401);
});

test('the delivery log says why a test event was not sent', async ({ page, server, company }) => {
  await openOffice(page, company, 'integrations/webhooks');
  await getButton(page, 'Add webhook').click();
  await fillFields(page, { Address: `${server.url}/hook` });
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^whsec_/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expectAccessible(page);
  await getButton(page, new URL(server.url).host).click();
  await getButton(page, 'Send test event').click();
  await expect(page.getByText('doesn’t allow private addresses')).toBeVisible();
  await expectAccessible(page);
});

test('a changed company setting appears in the audit log', async ({ page, company }) => {
  await openOffice(page, company, 'company');
  await fillFields(page, { 'Years to keep': '10' });
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  await openSection(page, 'Audit log');
  await expect(page.getByRole('row', { name: 'Years to keep records' })).toContainText('6 → 10');
  await expectAccessible(page);
});

test('a deletion request is exported and completed', async ({ page, company }) => {
  const worker = await company.createWorker();
  await worker.http.post('/deletion-requests', { id: createId() });
  await openOffice(page, company, 'deletion-requests');
  const { fileName } = await readDownload(page, 'Export data');
  expect(fileName).toBe('Maria Silva.zip');
  await expectAccessible(page);
  await confirmAction(page, 'Erase data');
  await expect(page.getByText('No open requests')).toBeVisible();
  await getButton(page, 'Completed requests').click();
  await expect(getButton(page, 'Maria Silva')).toBeVisible();
  await expectAccessible(page);
});
