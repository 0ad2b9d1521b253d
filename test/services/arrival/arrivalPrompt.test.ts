import { DAY_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import { selectPromptSite } from '../../../frontend/services/arrival/visits';
import { startBreak } from '../../../frontend/services/time/punchActions';
import { scanSiteCode, type TestPhone } from '../../support/phoneTest';
import { moveNorth } from '../../support/steps/punches';
import { createWorkOrder } from '../../support/steps/workOrders';
import { FAR_AWAY, startArrival, test } from './arrivalTest';

function getPromptSiteId({ store }: TestPhone) {
  return selectPromptSite(store.getState())?.id;
}

test('entering a geofence while clocked out raises the prompt', async ({ app, site }) => {
  await app.moveTo(site);
  expect(app.platform.notifier.arrivals).toEqual([{ id: site.id, name: site.name }]);
});

test('opening the app three times on site raises no further prompt', async ({
  app,
  site,
  restartOffline,
}) => {
  await app.moveTo(site);
  let currentApp = app;
  for (let launchCount = 0; launchCount < 3; launchCount += 1) {
    currentApp = await startArrival(await restartOffline(currentApp));
    await currentApp.arrival.handleGeofenceEvent({ regionId: site.id, transition: 'Enter' });
    expect(currentApp.platform.notifier.arrivals).toEqual([]);
  }
});

test('arriving and leaving send nothing to the server', async ({ server, app, site }) => {
  server.proxy.requests.length = 0;
  await app.moveTo(site);
  await app.moveTo(FAR_AWAY);
  await app.sync.runNow();
  expect(server.proxy.requests.filter((request) => !request.startsWith('GET '))).toEqual([]);
});

test('simultaneous Enter events raise one prompt', async ({ app, site }) => {
  await Promise.all([app.moveTo(site), app.moveTo(site)]);
  expect(app.platform.notifier.arrivals).toHaveLength(1);
});

test('drifting across the edge of the geofence raises one prompt', async ({ app, site }) => {
  for (const distanceM of [140, 170, 140]) await app.moveTo(moveNorth(site, distanceM));
  expect(app.platform.notifier.arrivals).toHaveLength(1);
});

test('driving away and returning is a new arrival', async ({ app, site }) => {
  for (const coordinates of [site, FAR_AWAY, site]) await app.moveTo(coordinates);
  expect(app.platform.notifier.arrivals).toHaveLength(2);
});

test('the next day is a new arrival although the Exit was missed', async ({
  app,
  site,
  server,
}) => {
  await app.moveTo(site);
  server.clock.advance(DAY_MS);
  await app.moveTo(site);
  expect(app.platform.notifier.arrivals).toHaveLength(2);
});

test('overlapping geofences share one prompt', async ({ app, site, company }) => {
  await company.createSite({ name: 'Harbour Annex' });
  await app.sync.runNow();
  await app.arrival.refresh();
  await app.moveTo(site);
  expect(app.platform.notifier.arrivals).toHaveLength(1);
});

test('of overlapping sites, the prompt names the one with an order', async ({
  app,
  company,
  server,
  person,
}) => {
  const annex = await company.createSite({ name: 'West Annex' });
  await createWorkOrder(server, annex, person);
  await app.sync.runNow();
  await app.arrival.refresh();
  await app.moveTo(annex);
  expect(getPromptSiteId(app)).toBe(annex.id);
});

test('a worker who is clocked in gets no prompt', async ({ app, site }) => {
  await scanSiteCode(app, 'In', site);
  await app.moveTo(site);
  expect(app.platform.notifier.arrivals).toEqual([]);
});

test('a worker who is on a break gets no prompt', async ({ app, site }) => {
  await scanSiteCode(app, 'In', site);
  await startBreak(app);
  await app.moveTo(site);
  expect(app.platform.notifier.arrivals).toEqual([]);
});

test('leaving withdraws the prompt', async ({ app, site }) => {
  await app.moveTo(site);
  await app.moveTo(FAR_AWAY);
  expect(app.platform.notifier.activeIds).not.toContain(site.id);
});

test('clocking in another way withdraws the prompt', async ({ app, site }) => {
  await app.moveTo(site);
  await scanSiteCode(app, 'In', site);
  await expect.poll(() => app.platform.notifier.cancelledIds).toContain(site.id);
});

test('clocking out on site does not bring the prompt back', async ({ app, site }) => {
  await app.moveTo(site);
  await scanSiteCode(app, 'In', site);
  await app.sync.runNow();
  await scanSiteCode(app, 'Out', site);
  await app.moveTo(site);
  expect(getPromptSiteId(app)).toBeUndefined();
});

test('a dismissed prompt stays dismissed during the visit', async ({ app, site }) => {
  await app.moveTo(site);
  await app.arrival.dismissPrompt();
  await app.moveTo(site);
  expect(getPromptSiteId(app)).toBeUndefined();
});

test('turning auto-detect off withdraws the prompt', async ({ app, site }) => {
  await app.moveTo(site);
  await app.arrival.setEnabled(false);
  expect(app.platform.notifier.activeIds).not.toContain(site.id);
});
