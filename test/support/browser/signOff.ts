import { expect, type Page } from '@playwright/test';
import { getButton } from './fieldApp';

/** Positions as fractions of the pad's size. */
const STROKE = [
  [0.12, 0.75],
  [0.25, 0.2],
  [0.35, 0.7],
  [0.5, 0.4],
  [0.6, 0.68],
  [0.88, 0.5],
] as const;

/** Draws with a finger, which would scroll the screen if the pad let it. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Customer’s signature' });
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = (await pad.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of STROKE.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(getButton(page, 'Clear signature')).toBeEnabled();
}

/** On the sign-off screen, completes the order without clocking out. */
export async function completeSignOff(page: Page): Promise<void> {
  await getButton(page, 'Complete order').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Complete( and stay clocked in)?$/ })
    .click();
  await expect(page.getByText('Complete order')).toBeHidden();
}

/** Signs the order off without clocking out. Starts and ends on the order's screen. */
export async function signOffJob(page: Page, customerName: string): Promise<void> {
  await page.getByRole('button', { name: 'Job sign-off' }).click();
  await page.getByRole('textbox', { name: 'Customer’s name' }).fill(customerName);
  await drawSignature(page);
  await completeSignOff(page);
}
