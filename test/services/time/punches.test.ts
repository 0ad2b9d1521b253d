import { formatSiteCode, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import type { PositionResult } from '../../../frontend/services/platform/types';
import { selectActiveSites } from '../../../frontend/services/store/selectors';
import { selectEntries } from '../../../frontend/services/time/entries';
import {
  clockOutAway,
  clockOutForgotten,
  endDay,
  punchAtSite,
  resumeWork,
  startBreak,
} from '../../../frontend/services/time/punchActions';
import type { PunchOutcome } from '../../../frontend/services/time/recordPunches';
import { recognizeSiteCode } from '../../../frontend/services/time/siteCodes';
import {
  getRecords,
  reconnectPhone,
  registerPhone,
  scanSiteCode,
  signInAs,
  test,
  type TestPhone,
} from '../../support/phoneTest';
import { createEmitter } from '../../support/platform/emitter';
import { moveNorth } from '../../support/steps/punches';
import { createWorkOrder } from '../../support/steps/workOrders';
import { getClockState, listOfficeEntries, listQueueItems } from '../queries';

function selectSiteFrom(phone: TestPhone, distanceM: number): Promise<PunchOutcome> {
  const site = selectActiveSites(getRecords(phone))[0]!;
  const position = { ...moveNorth(site, distanceM), accuracyM: 10 };
  return punchAtSite(phone, { direction: 'In', proof: { method: 'Manual', site, position } });
}

describe('while clocked out', () => {
  test('an Out is refused', async ({ phone, site }) => {
    expect(await scanSiteCode(phone, 'Out', site)).toEqual({ result: 'AlreadyClockedOut' });
  });

  test('a double tap stores one punch and confirms both taps', async ({ phone, site }) => {
    phone.platform.network.goOffline();
    const taps = [scanSiteCode(phone, 'In', site), scanSiteCode(phone, 'In', site)];
    expect(await Promise.all(taps)).toMatchObject([{ result: 'Recorded' }, { result: 'Recorded' }]);
    expect(listQueueItems(phone)).toHaveLength(1);
  });

  test('In, Out, In within a minute is three punches', async ({ server, phone, site }) => {
    phone.platform.network.goOffline();
    for (const direction of ['In', 'Out', 'In'] as const) {
      await scanSiteCode(phone, direction, site);
      server.clock.advance(SECOND_MS);
    }
    expect(listQueueItems(phone)).toHaveLength(3);
  });

  test('Select site inside the geofence records a Manual punch', async ({ company, phone }) => {
    await selectSiteFrom(phone, 155);
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([{ inMethod: 'Manual', flags: [] }]);
  });

  test('Select site outside the geofence reports the distance', async ({ phone }) => {
    expect(await selectSiteFrom(phone, 400)).toEqual({
      result: 'OutsideGeofence',
      distanceM: expect.closeTo(400, 0),
    });
  });

  test("a clock-in attaches the site's only open order", async ({
    server,
    phone,
    site,
    person,
  }) => {
    const order = await createWorkOrder(server, site, person);
    await phone.sync.runNow();
    expect(await scanSiteCode(phone, 'In', site)).toMatchObject({
      punch: { workOrderId: order.id },
    });
  });

  test('a full store gives an error and no punch', async ({ phone, site }) => {
    phone.platform.storage.isFull = true;
    await expect(scanSiteCode(phone, 'In', site)).rejects.toThrow('disk is full');
    expect(getClockState(phone).status).toBe('Off');
  });
});

describe('site codes', () => {
  test('a site that is newer than the last sync is recognised', async ({ company, phone }) => {
    const { id, siteToken } = await company.createSite();
    expect(await recognizeSiteCode(phone, ['a note', formatSiteCode(siteToken)])).toMatchObject({
      site: { id },
    });
  });

  test.for([
    { text: 'random text', expectedRequests: [] },
    { text: formatSiteCode('A'.repeat(24)), expectedRequests: ['GET /sites'] },
  ])(
    '$text is refused after the requests $expectedRequests',
    async ({ text, expectedRequests }, { server, phone }) => {
      server.proxy.requests.length = 0;
      expect(await recognizeSiteCode(phone, [text])).toBeNull();
      expect(server.proxy.requests).toEqual(expectedRequests);
    },
  );

  test('an unknown code is refused when the site refresh hangs', async ({ server, phone }) => {
    server.proxy.injectFault('GET /sites', { type: 'Hold', until: new Promise(() => {}) }, 1);
    expect(await recognizeSiteCode(phone, [formatSiteCode('A'.repeat(24))])).toBeNull();
  });
});

describe('evidence', () => {
  test('a punch is uploaded when its position never arrives', async ({ company, phone, site }) => {
    phone.platform.locator.getPosition = () => new Promise(() => {});
    await scanSiteCode(phone, 'In', site);
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([{ flags: ['NoLocation'] }]);
  });

  test('a position that arrives after the confirmation is uploaded', async ({
    company,
    phone,
    site,
  }) => {
    const positions = createEmitter<PositionResult>();
    phone.platform.locator.getPosition = () => new Promise(positions.subscribe);
    phone.punchLocator.startLocating();
    await scanSiteCode(phone, 'In', site);
    expect(await listOfficeEntries(company)).toEqual([]);

    positions.emit({ position: { ...moveNorth(site, 2000), accuracyM: 10 } });
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([{ flags: ['FarFromSite'] }]);
  });

  test('a late punch with location denied is Unverified', async ({
    server,
    company,
    phone,
    site,
  }) => {
    phone.platform.network.goOffline();
    phone.platform.locator.permission.status = 'Denied';
    await scanSiteCode(phone, 'In', site);
    await phone.sync.runNow();
    server.clock.advance(HOUR_MS);
    await reconnectPhone(phone);
    expect(await listOfficeEntries(company)).toMatchObject([
      { flags: ['SyncedLate', 'NoLocation', 'Unverified'] },
    ]);
  });

  test('a clock that is set back after a punch is detected without a sync', async ({
    server,
    phone,
    site,
  }) => {
    phone.sync.stop();
    phone.platform.clock.setTime(server.clock.getInstant(2 * HOUR_MS));
    await scanSiteCode(phone, 'In', site);
    phone.platform.clock.setTime(server.clock.getInstant(HOUR_MS));
    expect(phone.clockMonitor.hasJumpedBack()).toBe(true);
  });

  test('a clock that was set back for one punch is flagged', async ({
    server,
    company,
    phone,
    site,
  }) => {
    phone.platform.network.goOffline();
    phone.platform.clock.setTime(server.clock.getInstant(-HOUR_MS));
    await scanSiteCode(phone, 'In', site);
    phone.platform.clock.setTime(server.clock.getInstant());
    await reconnectPhone(phone);
    expect(await listOfficeEntries(company)).toMatchObject([
      { flags: ['SyncedLate', 'ClockWrong'] },
    ]);
  });
});

describe('after an hour clocked in', () => {
  test.beforeEach(async ({ server, phone, site }) => {
    await scanSiteCode(phone, 'In', site);
    await phone.sync.runNow();
    server.clock.advance(HOUR_MS);
  });

  test('an Out gives phone and office the same entry', async ({ company, phone, site }) => {
    await scanSiteCode(phone, 'Out', site);
    const entries = selectEntries(getRecords(phone));
    await phone.sync.runNow();
    expect(entries).toMatchObject([{ minutes: 60, inMethod: 'QR', flags: [] }]);
    expect(await listOfficeEntries(company)).toMatchObject(entries);
  });

  test('a second In is refused', async ({ phone, site }) => {
    expect(await scanSiteCode(phone, 'In', site)).toMatchObject({ result: 'AlreadyClockedIn' });
  });

  test("another site's code names the open entry", async ({ company, phone, site }) => {
    expect(await scanSiteCode(phone, 'Out', await company.createSite())).toMatchObject({
      result: 'AlreadyClockedIn',
      entry: { siteId: site.id },
    });
  });

  test('"Clock out here" closes the entry at the other site', async ({ company, phone }) => {
    const otherSite = await company.createSite();
    await scanSiteCode(phone, 'OutHere', otherSite);
    expect(selectEntries(getRecords(phone))).toMatchObject([
      { minutes: 60, outSiteId: otherSite.id },
    ]);
  });

  test('a switch is an Out and an In at one instant', async ({ server, company, phone }) => {
    const otherSite = await company.createSite();
    await scanSiteCode(phone, 'Switch', otherSite);
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([
      { endAt: server.clock.getInstant(), flags: [] },
      { startAt: server.clock.getInstant(), siteId: otherSite.id, flags: [] },
    ]);
  });

  test('Resume continues at the site of the break', async ({ server, phone, site }) => {
    await startBreak(phone);
    server.clock.advance(30 * MINUTE_MS);
    await resumeWork(phone);
    expect(getClockState(phone)).toMatchObject({
      status: 'ClockedIn',
      entry: { siteId: site.id, inReason: 'Resume' },
    });
  });

  test('"End day" ends a break', async ({ phone }) => {
    await startBreak(phone);
    await endDay(phone);
    expect(getClockState(phone).status).toBe('Off');
  });

  test('a break ends after 120 minutes', async ({ server, phone }) => {
    await startBreak(phone);
    server.clock.advance(120 * MINUTE_MS);
    expect(getClockState(phone).status).toBe('OnBreak');
    server.clock.advance(SECOND_MS);
    expect(getClockState(phone).status).toBe('Off');
  });

  test('clocking out away from site is self-reported, with its note', async ({
    company,
    phone,
  }) => {
    await clockOutAway(phone, 'Left with the van');
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([
      { note: 'Left with the van', outSiteId: null, flags: ['SelfReported'] },
    ]);
  });

  test('a forgotten clock-out ends at the claimed time', async ({ server, company, phone }) => {
    server.clock.advance(12 * HOUR_MS);
    await clockOutForgotten(phone, server.clock.getInstant(-5 * HOUR_MS));
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([
      { minutes: 480, flags: ['SelfReported'] },
    ]);
  });

  test('a new phone closes the open entry', async ({ company, person, site, startPhone }) => {
    const newPhone = await startPhone();
    await registerPhone(company, newPhone);
    await signInAs(newPhone, person);
    await scanSiteCode(newPhone, 'Out', site);
    await newPhone.sync.runNow();
    expect(await listOfficeEntries(company)).toMatchObject([{ minutes: 60 }]);
  });
});
