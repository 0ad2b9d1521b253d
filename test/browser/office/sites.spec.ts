import { formatSiteCode } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import {
  confirmAction,
  expectPdfDownload,
  fillFields,
  openOffice,
} from '../../support/browser/office';
import { installWebNfc } from '../../support/browser/webNfc';

async function saveSite(page: Page): Promise<OfficeSite> {
  const responseEvent = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await getButton(page, 'Save').click();
  return (await responseEvent).json();
}

test('pasted coordinates and the slider set the geofence', async ({ page, company, site }) => {
  await openOffice(page, company, `sites/${site.id}/edit`);
  await fillFields(page, { 'Coordinates or map link': `33°54'S 18°25'30"E` });
  await page.getByRole('slider').fill('300');
  await expectAccessible(page);
  expect(await saveSite(page)).toMatchObject({ lat: -33.9, lng: 18.425, radiusM: 300 });
});

test('a click on the map moves the pin', async ({ page, company, site }) => {
  await openOffice(page, company, `sites/${site.id}/edit`);
  await expect(page.getByRole('img', { name: 'Location' })).toBeVisible();
  await page.getByRole('region', { name: 'Map' }).click({ position: { x: 60, y: 60 } });
  const { lat, lng } = await saveSite(page);
  expect(lat).toBeGreaterThan(site.lat);
  expect(lng).toBeLessThan(site.lng);
});

test('the posters of the selected sites download as one PDF', async ({ page, company, site }) => {
  await openOffice(page, company, 'sites');
  await page.getByRole('checkbox', { name: site.name }).click();
  await expectPdfDownload(page, 'Print selected posters');
  await expectAccessible(page);
});

test('a tag written after a replacement holds the new code', async ({ page, company, site }) => {
  await installWebNfc(page);
  await openOffice(page, company, `sites/${site.id}`);
  await confirmAction(page, 'Replace code');
  await expect(page.getByText(site.siteToken)).toHaveCount(0);
  await getButton(page, 'Write NFC tag').click();
  await expect(page.getByText('Tag written.')).toBeVisible();
  const { body } = await company.http.get<OfficeSite>(`/api/v1/sites/${site.id}`);
  expect(await page.evaluate(() => window.writtenNfcText)).toBe(formatSiteCode(body.siteToken));
});

test("the first site's form opens with the client that was just added", async ({
  page,
  company,
}) => {
  await openOffice(page, company, 'sites/new');
  await getButton(page, 'Add client').click();
  await fillFields(page, { Name: 'Contoso' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Client: Contoso')).toBeVisible();
});
