import { expect } from 'vitest';
import { buildExpense } from '../support/expenses';
import { START_INSTANT } from '../support/fakeServer';
import { readBody } from '../support/httpClient';
import { buildInPunch, buildOutPunch } from '../support/punches';
import { expectApiError, test } from '../support/serverTest';

test("another company's ids are not found in the office", async ({
  otherCompany,
  worker,
  site,
}) => {
  const punch = buildInPunch(site, START_INSTANT);
  const rejectedPunch = buildInPunch(site, START_INSTANT, { siteToken: 'unknown' });
  await worker.sendPunches([punch, rejectedPunch]);
  const records = [
    `people/${worker.id}`,
    `devices/${worker.device.id}`,
    `clients/${site.clientId}`,
    `sites/${site.id}`,
  ];
  const pathsByMethod = {
    get: [...records, `time-entries/${punch.id}`, `sites/${site.id}/poster`],
    patch: records,
    post: [
      `people/${worker.id}/invitation`,
      `devices/${worker.device.id}/stop-handover`,
      `sites/${site.id}/replace-token`,
      `rejected-punches/${rejectedPunch.id}/reinstate`,
    ],
  };
  for (const method of ['get', 'patch', 'post'] as const) {
    for (const path of pathsByMethod[method]) {
      expect((await otherCompany.http[method](`/api/v1/${path}`)).status, `${method} ${path}`).toBe(
        404,
      );
    }
  }
});

test("another company's records are in no office list", async ({ otherCompany, worker, site }) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT), buildInPunch(site, 'invalid')]);
  for (const path of [
    'people?role=Worker',
    'devices',
    'clients',
    'sites',
    'time-entries',
    `time-entries?userId=${worker.id}`,
    'rejected-punches',
  ]) {
    expect(await readBody(otherCompany.http.get(`/api/v1/${path}`)), path).toMatchObject({
      items: [],
    });
  }
});

test("a phone gets none of another company's sites and clients", async ({
  otherCompany,
  worker,
}) => {
  await otherCompany.createSite();
  expect((await worker.http.get('/sites')).body).toEqual({ items: [] });
  expect((await worker.http.get('/clients')).body).toEqual({ items: [] });
});

test("a site or an expense cannot name another company's client", async ({
  company,
  otherCompany,
  worker,
  site,
}) => {
  const { id: clientId } = await otherCompany.createClient();
  expectApiError(await company.http.patch(`/api/v1/sites/${site.id}`, { clientId }), 'NotFound');
  expectApiError(
    await worker.http.post('/expenses', buildExpense(clientId, START_INSTANT)),
    'NotFound',
  );
});

test("a punch at another company's site is rejected and reveals nothing of it", async ({
  otherCompany,
  worker,
}) => {
  const foreignSite = await otherCompany.createSite();
  await worker.sendPunches([
    buildInPunch(foreignSite, START_INSTANT),
    buildInPunch(foreignSite, START_INSTANT, { method: 'GPS' }),
  ]);
  const expected = { siteId: null, distanceM: null, radiusM: null };
  expect((await worker.getState()).rejectedPunches).toMatchObject([expected, expected]);
});

test("an Out cannot close the entry of another company's worker", async ({
  otherCompany,
  worker,
  site,
}) => {
  const inPunch = buildInPunch(site, START_INSTANT);
  await worker.sendPunches([inPunch]);
  const stranger = await otherCompany.createWorker();
  await stranger.sendPunches([
    buildOutPunch(inPunch, START_INSTANT, { method: 'Manual', reason: 'Away', siteId: null }),
  ]);
  expect((await worker.getState()).openEntry?.id).toBe(inPunch.id);
  expect((await stranger.getState()).entries).toMatchObject([
    { flags: expect.arrayContaining(['MissingClockIn']) },
  ]);
});
