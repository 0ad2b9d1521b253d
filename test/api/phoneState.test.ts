import { computeSha256Hex, DAY_MS, HOUR_MS } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { START_INSTANT } from '../support/servers/fakeServer';
import type { HttpClient } from '../support/httpClient';
import { buildInPunch, buildOutPunch, createId } from '../support/steps/punches';
import { expectApiError, test } from '../support/serverTest';

async function getConditionalHeaders(http: HttpClient, path: string) {
  return { 'If-None-Match': (await http.get(path)).headers.etag! };
}

describe('GET /me/state', () => {
  test('gives a new phone the open entry, however old', async ({
    server,
    company,
    worker,
    site,
  }) => {
    const punch = buildInPunch(site, server.clock.getInstant(-20 * DAY_MS));
    await worker.sendPunches([punch]);
    const newPhone = await company.signInWorker(worker);
    expect((await newPhone.getState()).openEntry).toMatchObject({
      id: punch.id,
      flags: ['SyncedLate', 'MissingClockOut'],
    });
  });

  test('lists the entries of 14 days', async ({ server, worker, site }) => {
    for (const ageDays of [15, 13]) {
      const inPunch = buildInPunch(site, server.clock.getInstant(-ageDays * DAY_MS));
      await worker.sendPunches([
        inPunch,
        buildOutPunch(inPunch, server.clock.getInstant(HOUR_MS - ageDays * DAY_MS)),
      ]);
    }
    expect((await worker.getState()).entries).toMatchObject([
      { startAt: server.clock.getInstant(-13 * DAY_MS) },
    ]);
  });

  test('answers 304 until the state changes', async ({ server, worker, site }) => {
    const headers = await getConditionalHeaders(worker.http, '/me/state');
    server.clock.advance(HOUR_MS);
    expect((await worker.http.get('/me/state', headers)).status).toBe(304);
    await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
    expect((await worker.http.get('/me/state', headers)).status).toBe(200);
  });

  test("records the device's last sync", async ({ server, company, worker }) => {
    server.clock.advance(HOUR_MS);
    await worker.getState();
    const { body } = await company.http.get(`/api/v1/devices/${worker.device.id}`);
    expect(body).toMatchObject({ lastSyncAt: server.clock.getInstant(), lastUserId: worker.id });
  });
});

describe('sites and clients', () => {
  test('a phone gets the hash of a site token and never the token', async ({ worker, site }) => {
    const { body, bytes } = await worker.http.get('/sites');
    expect(body).toMatchObject({
      items: [{ id: site.id, siteTokenHash: computeSha256Hex(site.siteToken) }],
    });
    expect(bytes.toString()).not.toContain(site.siteToken);
  });

  test.for(['/sites', '/clients'])(
    '%s answers 304 until its list changes',
    async (path, { company, worker }) => {
      const headers = await getConditionalHeaders(worker.http, path);
      expect((await worker.http.get(path, headers)).status).toBe(304);
      await company.createSite();
      expect((await worker.http.get(path, headers)).body).toMatchObject({
        items: [{ companyId: company.id }],
      });
    },
  );
});

describe('POST /deletion-requests', () => {
  test('keeps one open request for a person', async ({ worker }) => {
    const id = createId();
    for (const requestId of [id, id, createId()]) {
      expect((await worker.http.post('/deletion-requests', { id: requestId })).body).toMatchObject({
        id,
      });
    }
    expect((await worker.getState()).deletionRequest).toMatchObject({
      id,
      status: 'Open',
      requestedAt: START_INSTANT,
    });
  });

  test("refuses the id of a colleague's request", async ({ company, worker }) => {
    const id = createId();
    await (await company.createWorker()).http.post('/deletion-requests', { id });
    expectApiError(await worker.http.post('/deletion-requests', { id }), 'Conflict');
  });
});
