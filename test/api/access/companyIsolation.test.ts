import { expect } from 'vitest';
import { buildExpense } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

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
  const foreignWorker = await otherCompany.createWorker();
  await foreignWorker.sendPunches([
    buildOutPunch(inPunch, START_INSTANT, { method: 'Manual', reason: 'Away', siteId: null }),
  ]);
  expect((await worker.getState()).openEntry?.id).toBe(inPunch.id);
  expect((await foreignWorker.getState()).entries).toMatchObject([
    { flags: expect.arrayContaining(['MissingClockIn']) },
  ]);
});
