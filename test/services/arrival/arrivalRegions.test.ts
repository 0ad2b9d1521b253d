import type { OfficeSite } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { signOut } from '../../../frontend/services/access/signIn';
import { REFRESH_REGION_ID } from '../../../frontend/services/arrival/regions';
import type { TestPhone } from '../../support/phoneTest';
import { moveNorth } from '../../support/steps/punches';
import { startArrival, test as arrivalTest } from './arrivalTest';

/** `sites` are 25 sites, 2 km apart on a line north from `site`. */
const test = arrivalTest.extend<{ sites: OfficeSite[] }>({
  sites: async ({ app, site, company }, provide) => {
    const sites = [site];
    for (let index = 1; index < 25; index += 1) {
      const coordinates = moveNorth(site, index * 2000);
      sites.push(await company.createSite({ clientId: site.clientId, ...coordinates }));
    }
    await app.sync.runNow();
    await app.arrival.refresh();
    await provide(sites);
  },
});

function getIds(items: readonly { id: string }[]) {
  return items.map(({ id }) => id).sort();
}

function getRegionIds({ platform }: TestPhone) {
  return getIds(platform.geofencer.regions);
}

function findRefreshRegion({ platform }: TestPhone) {
  return platform.geofencer.regions.find(({ id }) => id === REFRESH_REGION_ID);
}

test('the 20 nearest sites are monitored', ({ app, sites }) => {
  expect(getRegionIds(app)).toEqual(getIds(sites.slice(0, 20)));
});

test('a geofence event chooses the nearest sites again', async ({ app, sites }) => {
  await app.moveTo(sites[19]!);
  expect(getRegionIds(app)).toEqual(getIds(sites.slice(5)));
});

test('a sync chooses the nearest sites again', async ({ app, sites }) => {
  app.platform.locator.setPosition(sites[24]!);
  await app.sync.runNow();
  await expect.poll(() => getRegionIds(app)).toEqual(getIds(sites.slice(5)));
});

test('the monitored sites stay while there is no position', async ({ app, sites }) => {
  await app.moveTo(sites[19]!);
  app.platform.locator.setFailure('Timeout');
  await app.arrival.refresh();
  expect(getRegionIds(app)).toEqual(getIds(sites.slice(5)));
});

test('the same sites in another order are not registered again', async ({ app, sites }) => {
  const { registrationCount } = app.platform.geofencer;
  await app.moveTo(sites[3]!);
  expect(app.platform.geofencer.registrationCount).toBe(registrationCount);
});

test('where more regions are allowed, a circle follows the worker', async ({ app, sites }) => {
  app.platform.geofencer.maxRegionCount = 100;
  await app.moveTo(sites[9]!);
  expect(findRefreshRegion(app)?.lat).toBe(sites[9]!.lat);
  await app.moveTo(sites[0]!);
  expect(findRefreshRegion(app)?.lat).toBe(sites[0]!.lat);
});

test('a phone does not register the same sites after a restart', async ({
  app,
  restartOffline,
}) => {
  const restartedApp = await startArrival(await restartOffline(app));
  expect(restartedApp.platform.geofencer.registrationCount).toBe(0);
});

test('a browser registers its sites at each start', async ({ app, site, restartOffline }) => {
  const phone = await restartOffline(app);
  phone.platform.geofencer.runsInBackground = false;
  expect(getRegionIds(await startArrival(phone))).toEqual([site.id]);
});

test('a deactivated site is no longer monitored', async ({ app, site, company }) => {
  await company.http.patch(`/api/v1/sites/${site.id}`, { active: false });
  await app.sync.runNow();
  await expect.poll(() => getRegionIds(app)).toEqual([]);
});

test('a changed radius is registered', async ({ app, site, company }) => {
  await company.http.patch(`/api/v1/sites/${site.id}`, { radiusM: 400 });
  await app.sync.runNow();
  await expect.poll(() => app.platform.geofencer.regions).toMatchObject([{ radiusM: 400 }]);
});

test('monitoring stops on resume when the permission was withdrawn', async ({ app }) => {
  app.platform.geofencer.permission.status = 'Blocked';
  app.platform.lifecycle.emitForeground();
  await expect.poll(() => getRegionIds(app)).toEqual([]);
});

test('monitoring stops when auto-detect is turned off', async ({ app }) => {
  await app.arrival.setEnabled(false);
  expect(getRegionIds(app)).toEqual([]);
});

test('monitoring stops at sign-out', async ({ app }) => {
  await signOut(app);
  await expect.poll(() => getRegionIds(app)).toEqual([]);
});
