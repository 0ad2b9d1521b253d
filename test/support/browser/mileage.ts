import type { Page } from '@playwright/test';
import { getButton } from './fieldApp';

/** Starts and ends on an order's screen or the Expenses list. The phone must have a mileage rate. */
export async function claimMileage(page: Page, distance: string): Promise<void> {
  await getButton(page, 'Claim mileage').click();
  await page.getByRole('textbox', { name: 'Distance' }).fill(distance);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
}
