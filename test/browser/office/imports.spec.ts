import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { chooseCsv, openOffice } from '../../support/browser/office';

test('an administrator maps a column, settles the date order, corrects a row and imports', async ({
  page,
  company,
  site,
}) => {
  const worker = await company.createWorker({ displayName: 'Şükrü Yılmaz' });
  const csv = `Job;Site;Crew lead;Date;From;To\n<b>Move</b>;${site.name};Nobody;03/04/2099;8:00;12:00`;
  await openOffice(page, company, 'imports?resource=work-orders');

  await chooseCsv(page, 'Choose a file', csv);
  await expect(page.getByText('No column is set to “Assigned to”')).toBeVisible();
  await page.getByRole('button', { name: 'Crew lead' }).click();
  await page.getByRole('radio', { name: 'Assigned to' }).click();
  await page.getByRole('radio', { name: 'The day' }).click();
  await expect(page.getByRole('row', { name: /Row 2.*Crew lead.*Nobody/ })).toBeVisible();
  await expect(getButton(page.getByRole('main'), 'Import')).toBeHidden();
  await expectAccessible(page);

  await chooseCsv(page, 'Choose again', csv.replace('Nobody', worker.displayName));
  await expect(page.getByRole('row', { name: /<b>Move<\/b>.*Apr 3, 2099/ })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Import 1 row').click();

  await expect(page.getByText('Work orders imported')).toBeVisible();
  expect((await worker.http.get('/workorders')).body).toMatchObject({
    items: [{ title: '<b>Move</b>', startAt: '2099-04-03T06:00:00.000Z' }],
  });
});
