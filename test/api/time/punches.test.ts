import {
  addToInstant,
  HOUR_MS,
  MINUTE_MS,
  type PunchInput,
  type PunchRejectReason,
} from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { SITE_DEFAULTS } from '../../support/company';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { buildInPunch, buildOutPunch, createId, moveNorth } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

const FAR_SELECTION = { method: 'Manual', ...moveNorth(SITE_DEFAULTS, 400) } as const;
const UNKNOWN_TOKEN = { siteToken: 'x'.repeat(24) };

test.for(['QR', 'NFC', 'GPS', 'Manual'] as const)(
  'a %s punch on site is Synced and opens an entry',
  async (method, { worker, site }) => {
    const punch = buildInPunch(site, START_INSTANT, { method });
    expect(await worker.sendPunches([punch])).toEqual([
      { id: punch.id, syncState: 'Synced', serverAt: START_INSTANT },
    ]);
    expect((await worker.getState()).openEntry).toMatchObject({
      id: punch.id,
      siteId: site.id,
      inMethod: method,
      flags: [],
    });
  },
);

test('a batch sent three times gets the same results and makes one entry', async ({
  server,
  worker,
  site,
}) => {
  const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS));
  const punches = [inPunch, buildOutPunch(inPunch, START_INSTANT)];
  const results = await worker.sendPunches(punches);
  server.clock.advance(HOUR_MS);
  expect(await Promise.all([worker.sendPunches(punches), worker.sendPunches(punches)])).toEqual([
    results,
    results,
  ]);
  expect((await worker.getState()).entries).toMatchObject([
    { minutes: 60, flags: ['SyncedLate'], status: 'Closed' },
  ]);
});

test('a punch that is repeated within one batch is stored once', async ({ worker, site }) => {
  const punch = buildInPunch(site, START_INSTANT);
  const expected = { id: punch.id, syncState: 'Synced', serverAt: START_INSTANT };
  expect(await worker.sendPunches([punch, punch])).toEqual([expected, expected]);
  expect((await worker.getState()).entries).toHaveLength(1);
});

test('the token decides the site of a QR punch', async ({ company, worker, site }) => {
  const otherSite = await company.createSite();
  await worker.sendPunches([buildInPunch(site, START_INSTANT, { siteId: otherSite.id })]);
  expect((await worker.getState()).openEntry?.siteId).toBe(site.id);
});

test.for<[PunchRejectReason, Partial<PunchInput>]>([
  ['UnknownSiteToken', UNKNOWN_TOKEN],
  ['UnknownSite', { method: 'GPS', siteId: createId() }],
  ['PositionRequired', { method: 'GPS', lat: null, lng: null }],
  ['OutsideGeofence', FAR_SELECTION],
  ['UnknownWorkOrder', { workOrderId: createId() }],
  ['Malformed', { at: 'yesterday' }],
])(
  'a punch rejected as %s stays visible to worker and office',
  async ([rejectReason, overrides], { company, worker, site }) => {
    const punch = buildInPunch(site, START_INSTANT, overrides);
    const expected = [{ id: punch.id, rejectReason }];
    expect(await worker.sendPunches([punch])).toMatchObject([
      { syncState: 'Rejected', rejectReason },
    ]);
    expect(await worker.getState()).toMatchObject({ entries: [], rejectedPunches: expected });
    expect((await company.http.get('/api/v1/rejected-punches')).body).toMatchObject({
      items: expected,
    });
  },
);

test('a replaced token counts only for punches made before the replacement', async ({
  server,
  company,
  worker,
  site,
}) => {
  await company.http.post(`/api/v1/sites/${site.id}/replace-token`);
  const punches = [-1, 1].map((offsetMs) => buildInPunch(site, server.clock.getInstant(offsetMs)));
  expect(await worker.sendPunches(punches)).toMatchObject([
    { syncState: 'Synced' },
    { rejectReason: 'SiteTokenReplaced' },
  ]);
});

test('an inactive site counts only for punches made before its deactivation', async ({
  server,
  company,
  worker,
  site,
}) => {
  await company.http.patch(`/api/v1/sites/${site.id}`, { active: false });
  const punches = [-1, 1].map((offsetMs) => buildInPunch(site, server.clock.getInstant(offsetMs)));
  expect(await worker.sendPunches(punches)).toMatchObject([
    { syncState: 'Synced' },
    { rejectReason: 'SiteInactive' },
  ]);
});

test("a colleague's punch id is an IdConflict", async ({ company, worker, site }) => {
  const punch = buildInPunch(site, START_INSTANT);
  await (await company.createWorker()).sendPunches([punch]);
  expect(await worker.sendPunches([punch])).toMatchObject([{ rejectReason: 'IdConflict' }]);
});

test('a malformed punch is rejected alone, with the invalid field', async ({ worker, site }) => {
  const results = await worker.sendPunches([
    null,
    buildInPunch(site, START_INSTANT, { lat: 91 }),
    buildInPunch(site, START_INSTANT),
  ]);
  expect(results).toMatchObject([
    { id: null, rejectReason: 'Malformed' },
    { rejectReason: 'Malformed', message: 'lat must be at most 90.' },
    { syncState: 'Synced' },
  ]);
});

test('a batch from a clock that is over 5 minutes off is flagged', async ({
  server,
  worker,
  site,
}) => {
  const sentAt = server.clock.getInstant(-6 * MINUTE_MS);
  await worker.http.post('/punches', { sentAt, punches: [buildInPunch(site, sentAt)] });
  expect((await worker.getState()).openEntry).toMatchObject({
    startAt: sentAt,
    flags: ['ClockWrong'],
  });
});

test('a late In without an Out overlaps the entries that follow it', async ({
  server,
  worker,
  site,
}) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-9 * HOUR_MS))]);
  expect((await worker.getState()).entries).toMatchObject([
    { flags: ['SyncedLate', 'Overlap'] },
    { flags: ['Overlap'] },
  ]);
});

describe('a rejected punch', () => {
  test('counts at its site once the office reinstates it', async ({ company, worker, site }) => {
    const punch = buildInPunch(site, START_INSTANT, UNKNOWN_TOKEN);
    await worker.sendPunches([punch]);
    await company.http.post(`/api/v1/rejected-punches/${punch.id}/reinstate`);
    expect(await worker.getState()).toMatchObject({
      entries: [{ id: punch.id, siteId: site.id }],
      rejectedPunches: [],
    });
  });

  test('is judged again when it is sent again', async ({ company, worker, site }) => {
    const punch = buildInPunch(site, START_INSTANT, FAR_SELECTION);
    await worker.sendPunches([punch]);
    await company.http.patch(`/api/v1/sites/${site.id}`, { radiusM: 500 });
    expect((await worker.getState()).rejectedPunches).toMatchObject([
      { distanceM: 400, radiusM: 150 },
    ]);
    expect(await worker.sendPunches([punch])).toMatchObject([{ syncState: 'Synced' }]);
  });
});

describe('limits', () => {
  test('500 punches are accepted', async ({ server, worker, site }) => {
    const punches = Array.from({ length: 250 }, (_, index) => {
      const inPunch = buildInPunch(site, server.clock.getInstant(-index * HOUR_MS));
      return [inPunch, buildOutPunch(inPunch, addToInstant(inPunch.at, MINUTE_MS))];
    });
    await worker.sendPunches(punches.flat());
    expect((await worker.getState()).entries).toHaveLength(250);
  });

  test('501 punches are refused with the limit', async ({ worker }) => {
    const reply = await worker.http.post('/punches', {
      sentAt: START_INSTANT,
      punches: Array(501).fill({}),
    });
    expectApiError(reply, 'PayloadTooLarge', { punches: { code: 'TooMany', limit: 500 } });
  });

  test('over 1 MB of JSON is refused with the limit', async ({ worker }) => {
    const reply = await worker.http.post('/punches', { padding: 'x'.repeat(1_000_000) });
    expect(reply).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringContaining('1 MB') } },
    });
  });
});
