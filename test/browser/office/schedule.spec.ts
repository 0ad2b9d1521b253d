import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from '../../support/browser/accessibility';
import { test as browserTest } from '../../support/browser/browserTest';
import { getButton } from '../../support/browser/fieldApp';
import { fillFields, openOffice } from '../../support/browser/office';
import {
  createScheduleClient,
  JOB_DEFAULTS,
  type ScheduleClient,
} from '../../support/steps/schedule';

const BOARD_PATH = 'schedule?date=2026-06-15';

const test = browserTest.extend<{ schedule: ScheduleClient }>({
  schedule: async ({ company, site }, provide) => {
    await company.createPerson({ displayName: 'Jörg Brandt' });
    await provide(createScheduleClient(company, site, await company.createPerson()));
  },
});

function getCell(page: Page, personName: string, dayIndex: number): Locator {
  return page.getByRole('row').filter({ hasText: personName }).getByRole('cell').nth(dayIndex);
}

function getOrderCard(scope: Page | Locator): Locator {
  return scope.getByRole('button', { name: JOB_DEFAULTS.title });
}

test('a weekly crew job is planned from a cell, after a warning that names the double booking', async ({
  page,
  company,
  schedule,
}) => {
  await schedule.postOrder();
  await openOffice(page, company, BOARD_PATH);
  await getCell(page, 'Jörg Brandt', 0).click();
  await fillFields(page, { Title: 'Clean the lobby' });
  await page.getByRole('main').getByRole('button', { name: /^Site/ }).click();
  await page.getByRole('radio', { name: 'Harbour Depot' }).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByRole('button', { name: 'Add to the crew' }).click();
  await page.getByRole('radio', { name: 'Maria Silva' }).click();
  await expect(page.getByText('Maria Silva already has “Move the archive”')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save anyway').click();

  await expect(getOrderCard(page)).toContainText('Double-booked');
  await expectAccessible(page);
  await getButton(page, 'Next week').click();
  await expect(page).toHaveURL(/date=2026-06-22/);
  await expect(page.getByRole('button', { name: 'Clean the lobby' })).toHaveCount(2);
});

test('dragging an order moves and reassigns it', async ({ page, company, schedule }) => {
  await schedule.postOrder();
  await openOffice(page, company, BOARD_PATH);
  const targetCell = getCell(page, 'Jörg Brandt', 2);
  await getOrderCard(page).dragTo(targetCell);

  await expect(getOrderCard(targetCell)).toBeVisible();
  expect(await schedule.listOrders()).toMatchObject([{ startAt: '2026-06-17T06:00:00.000Z' }]);
});

test('dragging a weekly order can move the following weeks too', async ({
  page,
  company,
  schedule,
}) => {
  await schedule.postJob({ weekCount: 2 });
  await openOffice(page, company, BOARD_PATH);
  const targetCell = getCell(page, 'Maria Silva', 1);
  await getOrderCard(page).dragTo(targetCell);
  await page.getByRole('radio', { name: 'This and the following weeks' }).click();
  await getButton(page, 'Move').click();

  await expect(getOrderCard(targetCell)).toBeVisible();
  expect(await schedule.listOrders('from=2026-06-22')).toMatchObject([
    { startAt: '2026-06-23T06:00:00.000Z' },
  ]);
});

test('on a narrow screen, an order becomes a night shift through its form', async ({
  page,
  company,
  schedule,
}) => {
  await schedule.postOrder();
  await page.setViewportSize({ width: 320, height: 640 });
  await openOffice(page, company, BOARD_PATH);
  await getOrderCard(page).click();
  await fillFields(page, { 'Start time': '22:00', 'End time': '06:00' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Tuesday, June 16').click();

  await expect(getOrderCard(page)).toContainText('Until 6:00');
  await expectAccessible(page);
});

test('an order is cancelled from the list', async ({ page, company, schedule }) => {
  await schedule.postOrder();
  await openOffice(page, company, 'schedule/orders');
  await getOrderCard(page).click();
  await getButton(page, 'Cancel order').click();
  await expectAccessible(page);
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expect(page.getByRole('row', { name: JOB_DEFAULTS.title })).toContainText('Cancelled');
  await expectAccessible(page);
});

test('a company without workers is asked to add one in any week', async ({ page, company }) => {
  await openOffice(page, company, 'schedule?date=2026-06-15');
  await expect(getButton(page, 'Add a person')).toBeVisible();
});

test('saving a job without a crew scrolls to that field', async ({ page, company, site }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openOffice(page, company, 'schedule/new');
  await fillFields(page, { Title: 'Move the archive' });
  await getButton(page, 'Site').click();
  await page.getByRole('radio', { name: site.name }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add to the crew')).toBeInViewport();
});

test('a failed validation focuses an invalid picker above an invalid input', async ({
  page,
  company,
}) => {
  await openOffice(page, company, 'schedule/new');
  await fillFields(page, { Title: 'Clean the lobby', 'End time': '' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Site')).toBeFocused();
});

test('a picker whose options failed to load can retry', async ({ page, company, site }) => {
  await page.route('**/api/v1/sites?*', (route) => route.abort());
  await openOffice(page, company, 'schedule/new');
  await getButton(page, 'Site').click();
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('radio', { name: site.name })).toBeVisible();
});
