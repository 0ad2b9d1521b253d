import { DAY_MS, HOUR_MS } from '@crewstamp/core';
import i18next from 'i18next';
import { expect } from 'vitest';
import { reconnectPhone, scanSiteCode } from '../../support/phoneTest';
import { FAR_AWAY, startArrival, test, type ArrivalPhone } from './arrivalTest';

const LEFT_SITE_TITLE = 'You left Harbour Depot';
const LONG_SHIFT_TITLE = 'Still at work?';
const UNSENT_TITLE = 'Not sent to the office yet';

async function findActiveReminder({ arrival, platform }: ArrivalPhone, expectedTitle: string) {
  await arrival.refresh();
  const { reminders, activeIds } = platform.notifier;
  return reminders.find(({ id, title }) => title === expectedTitle && activeIds.has(id));
}

// Each test starts clocked in on site, offline.
test.beforeEach(async ({ app, site }) => {
  app.platform.network.goOffline();
  await app.moveTo(site);
  await scanSiteCode(app, 'In', site);
  await app.arrival.refresh();
});

test('leaving the site while clocked in raises a reminder', async ({ app }) => {
  await app.moveTo(FAR_AWAY);
  expect(await findActiveReminder(app, LEFT_SITE_TITLE)).toMatchObject({
    target: { screen: 'Today' },
  });
});

test('a replayed Exit does not repeat the reminder', async ({ app }) => {
  await app.moveTo(FAR_AWAY);
  await app.moveTo(FAR_AWAY);
  const { reminders } = app.platform.notifier;
  expect(reminders.filter(({ title }) => title === LEFT_SITE_TITLE)).toHaveLength(1);
});

test('returning to the site withdraws the reminder', async ({ app, site }) => {
  await app.moveTo(FAR_AWAY);
  await app.moveTo(site);
  expect(await findActiveReminder(app, LEFT_SITE_TITLE)).toBeUndefined();
});

test('leaving after clocking out raises no reminder', async ({ app, site }) => {
  await scanSiteCode(app, 'Out', site);
  await app.moveTo(FAR_AWAY);
  expect(await findActiveReminder(app, LEFT_SITE_TITLE)).toBeUndefined();
});

test('a reminder is scheduled for 10 hours after the clock-in', async ({ app, server }) => {
  const reminder = await findActiveReminder(app, LONG_SHIFT_TITLE);
  expect(reminder?.showAt).toBe(server.clock.getTime() + 10 * HOUR_MS);
});

test('clocking out cancels the 10-hour reminder', async ({ app, site }) => {
  await scanSiteCode(app, 'Out', site);
  expect(await findActiveReminder(app, LONG_SHIFT_TITLE)).toBeUndefined();
});

test('a reminder is scheduled for a day after an unsent punch', async ({ app, server }) => {
  expect(await findActiveReminder(app, UNSENT_TITLE)).toMatchObject({
    showAt: server.clock.getTime() + DAY_MS,
    target: { screen: 'SyncQueue' },
  });
});

test('sending the queue cancels its reminder', async ({ app }) => {
  await reconnectPhone(app);
  expect(await findActiveReminder(app, UNSENT_TITLE)).toBeUndefined();
});

test('a restart does not repeat the reminders', async ({ app, server, restartOffline }) => {
  server.clock.advance(2 * DAY_MS);
  const restartedApp = await startArrival(await restartOffline(app));
  expect(restartedApp.platform.notifier.reminders).toEqual([]);
});

test('a scheduled reminder follows a change of language', async ({ app }) => {
  i18next.addResource('de', 'arrival', 'reminders.longShift.title', 'Noch bei der Arbeit?');
  await i18next.changeLanguage('de');
  expect(await findActiveReminder(app, 'Noch bei der Arbeit?')).toBeDefined();
});
