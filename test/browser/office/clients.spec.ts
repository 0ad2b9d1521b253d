import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { fillFields, openOffice } from '../../support/browser/office';

test("a new client cannot take another client's reference", async ({ page, company }) => {
  const client = await company.createClient({ externalRef: 'C-100' });
  await openOffice(page, company, 'clients');
  await expect(page.getByRole('row', { name: client.name })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Add client').click();
  await fillFields(page, { Name: 'Contoso' });
  await page.getByRole('textbox', { name: /reference/i }).fill('C-100');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert').filter({ hasText: /already/i })).toBeVisible();
  await expectAccessible(page);
});
