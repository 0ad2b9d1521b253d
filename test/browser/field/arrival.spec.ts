import { expect } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { setPosition, test } from '../../support/browser/browserTest';
import { getButton, getHeading, openSignedIn } from '../../support/browser/fieldApp';
import { moveNorth } from '../../support/steps/punches';

const PROMPT = 'Arrived at Harbour Depot. Clock in?';

test('Acceptance check 8: Arrival notification', async ({ phonePage: page, company, site }) => {
  const worker = await company.createWorker();
  await setPosition(page, moveNorth(site, 2000));
  await openSignedIn(page, worker);
  await expect(page.getByText(PROMPT)).toBeHidden();

  await setPosition(page, moveNorth(site, 50));
  await expect(page.getByText(PROMPT)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Clock in').click();
  await expect(page.getByText('close enough to clock in')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Done').click();

  await expect(getHeading(page, 'Clocked in at Harbour Depot')).toBeVisible();
  await expect(page.getByText(PROMPT)).toBeHidden();
  await expect
    .poll(worker.getState)
    .toMatchObject({ entries: [{ siteId: site.id, inMethod: 'GPS' }] });
});

test('the arrival confirmation refuses a worker who has left', async ({
  phonePage: page,
  company,
  site,
}) => {
  await openSignedIn(page, await company.createWorker());
  await getButton(page, 'Clock in').click();
  await setPosition(page, moveNorth(site, 2000));
  await expect(page.getByText('You are 1.2 mi from the site.')).toBeVisible();
  await expect(getButton(page, 'Clock in')).toBeHidden();
});

test('the arrival prompt fits a long site name at 320 px', async ({ phonePage: page, company }) => {
  await company.createSite({ name: 'Wohnungsbaugenossenschaft Friedrichshain' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openSignedIn(page, await company.createWorker());
  await expect(getButton(page, 'Not now')).toBeInViewport({ ratio: 1 });
});
