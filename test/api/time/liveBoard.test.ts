import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crewstamp/core';
import type { DecisionCounts, Presence, PresenceSummary, WeekHours } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { buildExpense } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { listItems, readBody } from '../../support/httpClient';
import { createPendingDevice } from '../../support/steps/pendingDevices';
import { requestDeletion } from '../../support/steps/privacy';
import { buildInPunch, buildOutPunch, moveNorth } from '../../support/steps/punches';
import { test } from '../../support/serverTest';
import { createWorkOrder } from '../../support/steps/workOrders';

function getJson<Body>(company: TestCompany, path: string): Promise<Body> {
  return readBody(company.http.get<Body>(`/api/v1/${path}`));
}

function listPresence(company: TestCompany, query = ''): Promise<Presence[]> {
  return listItems(company.http, `/api/v1/live-board/people?${query}`);
}

async function getMinutesByDate(company: TestCompany): Promise<Record<string, number>> {
  const { days } = await getJson<WeekHours>(company, 'live-board/hours');
  return Object.fromEntries(days.map(({ date, minutes }) => [date, minutes]));
}

test('administrators and deactivated people are not on the board', async ({ company, worker }) => {
  await company.createPerson({ active: false });
  expect(await listPresence(company)).toMatchObject([
    { id: worker.id, status: 'Off', since: null },
  ]);
});

test('a clock-in shows as Working, with its site and time', async ({ company, site, worker }) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  expect(await listPresence(company)).toMatchObject([
    { status: 'Working', siteName: site.name, since: START_INSTANT, isClockOutMissing: false },
  ]);
});

test('an entry that is open for over 16 hours is marked', async ({
  server,
  company,
  site,
  worker,
}) => {
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-17 * HOUR_MS))]);
  expect(await listPresence(company)).toMatchObject([{ isClockOutMissing: true }]);
});

test('a break shows as OnBreak for 120 minutes', async ({ server, company, site, worker }) => {
  const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS));
  await worker.sendPunches([
    inPunch,
    buildOutPunch(inPunch, START_INSTANT, { method: 'Manual', reason: 'Break' }),
  ]);
  server.clock.advance(120 * MINUTE_MS);
  expect(await listPresence(company)).toMatchObject([{ status: 'OnBreak', since: START_INSTANT }]);
  server.clock.advance(1);
  expect(await listPresence(company)).toMatchObject([{ status: 'Off', siteId: null }]);
});

test('a clock-out soon after a break shows as Off', async ({ server, company, site, worker }) => {
  const { getInstant } = server.clock;
  const inPunch = buildInPunch(site, getInstant(-HOUR_MS), { method: 'Manual' });
  const resumePunch = buildInPunch(site, getInstant(-20 * MINUTE_MS), {
    method: 'Manual',
    reason: 'Resume',
  });
  await worker.sendPunches([
    inPunch,
    buildOutPunch(inPunch, getInstant(-30 * MINUTE_MS), { reason: 'Break' }),
    resumePunch,
    buildOutPunch(resumePunch, START_INSTANT),
  ]);
  expect(await listPresence(company)).toMatchObject([{ status: 'Off' }]);
});

test.for([
  { elapsedMinutes: 5, status: 'Off' },
  { elapsedMinutes: 6, status: 'Late' },
  { elapsedMinutes: 120, status: 'Off' },
])(
  '$elapsedMinutes minutes into a two-hour order, an absent person is $status',
  async ({ elapsedMinutes, status }, { server, company, site, worker }) => {
    await createWorkOrder(server, site, worker);
    server.clock.advance(elapsedMinutes * MINUTE_MS);
    expect(await listPresence(company)).toMatchObject([{ status }]);
  },
);

test('nobody is late for a cancelled order', async ({ server, company, site, worker }) => {
  await createWorkOrder(server, site, worker, { status: 'Cancelled' });
  server.clock.advance(HOUR_MS);
  expect(await listPresence(company)).toMatchObject([{ status: 'Off' }]);
});

test("a person who has worked at the order's site is not late", async ({
  server,
  company,
  site,
  worker,
}) => {
  await createWorkOrder(server, site, worker);
  const inPunch = buildInPunch(site, server.clock.getInstant(-MINUTE_MS));
  server.clock.advance(HOUR_MS);
  await worker.sendPunches([inPunch]);
  expect(await listPresence(company)).toMatchObject([{ lateOrderTitle: null }]);
  await worker.sendPunches([buildOutPunch(inPunch, server.clock.getInstant())]);
  expect(await listPresence(company)).toMatchObject([{ status: 'Off' }]);
});

test('a person at another site stays Working, and the late order is named', async ({
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, await company.createSite(), worker);
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  server.clock.advance(HOUR_MS);
  expect(await listPresence(company)).toMatchObject([
    { status: 'Working', siteId: site.id, lateOrderTitle: order.title },
  ]);
});

test('the last sync is stale after 30 minutes', async ({ server, company, worker }) => {
  await worker.getState();
  server.clock.advance(30 * MINUTE_MS);
  expect(await listPresence(company)).toMatchObject([
    { lastSyncAt: START_INSTANT, isSyncStale: false },
  ]);
  server.clock.advance(1);
  expect(await listPresence(company)).toMatchObject([{ isSyncStale: true }]);
});

test('the list is filtered by status, site and name', async ({ company, site, worker }) => {
  await company.createPerson({ displayName: 'Şükrü Kaya' });
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  for (const query of ['status=Working', `siteId=${site.id}`, 'search=silva']) {
    expect(await listPresence(company, query), query).toMatchObject([{ id: worker.id }]);
  }
});

test('the summary counts people for the company and for each site', async ({
  server,
  company,
  site,
  worker,
}) => {
  await company.createPerson();
  await createWorkOrder(server, site, await company.createPerson());
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  server.clock.advance(HOUR_MS);
  const { id, name, lat, lng } = site;
  expect(await getJson(company, 'live-board/summary')).toEqual({
    counts: { Working: 1, OnBreak: 0, Late: 1, Off: 1 },
    sites: [{ id, name, lat, lng, counts: { Working: 1, OnBreak: 0, Late: 1, Off: 0 } }],
  });
});

test('the summary counts more people than one batch holds', async ({ company }) => {
  const people = Array.from({ length: 201 }, (_, index) => ({
    displayName: 'Sam',
    email: `sam${index}@example.com`,
    role: 'Worker',
  }));
  await Promise.all(people.map((person) => readBody(company.http.post('/api/v1/people', person))));
  expect((await getJson<PresenceSummary>(company, 'live-board/summary')).counts.Off).toBe(201);
});

test.for([
  { timeZone: null, date: '2026-06-14' },
  { timeZone: 'America/New_York', date: '2026-06-13' },
])(
  'an entry of a person with time zone $timeZone counts on $date',
  async ({ timeZone, date }, { company, site }) => {
    const worker = await company.createWorker({ timeZone });
    const inPunch = buildInPunch(site, '2026-06-14T00:30:00+02:00');
    await worker.sendPunches([inPunch, buildOutPunch(inPunch, '2026-06-14T02:00:00+02:00')]);
    const workedDates = Object.entries(await getMinutesByDate(company)).filter(
      ([, minutes]) => minutes > 0,
    );
    expect(workedDates).toEqual([[date, 90]]);
  },
);

test('an open entry counts up to now, unless its clock-out is overdue', async ({
  server,
  company,
  site,
  worker,
}) => {
  await worker.sendPunches([
    buildInPunch(site, server.clock.getInstant(-DAY_MS)),
    buildInPunch(site, server.clock.getInstant(-45 * MINUTE_MS)),
  ]);
  expect(await getMinutesByDate(company)).toMatchObject({ '2026-06-14': 0, '2026-06-15': 45 });
});

test('each kind of open decision is counted', async ({ server, company, site, worker }) => {
  await createPendingDevice(company);
  await worker.sendPunches([
    buildInPunch(site, START_INSTANT, moveNorth(site, 900)),
    buildInPunch(site, START_INSTANT, { siteToken: 'unknown' }),
  ]);
  await createWorkOrder(server, site, worker);
  await readBody(worker.http.post('/expenses', buildExpense(site.clientId, START_INSTANT)));
  await requestDeletion(worker);
  expect(await getJson(company, 'decision-counts')).toEqual({
    pendingDevices: 1,
    entriesToReview: 1,
    rejectedPunches: 1,
    correctionRequests: 0,
    submittedExpenses: 1,
    openDeletionRequests: 1,
  });
});

test('an open entry waits for review once its clock-out is overdue', async ({
  server,
  company,
  site,
  worker,
}) => {
  await worker.sendPunches([buildInPunch(site, server.clock.getInstant(-16 * HOUR_MS))]);
  expect((await getJson<DecisionCounts>(company, 'decision-counts')).entriesToReview).toBe(0);
  server.clock.advance(1);
  expect((await getJson<DecisionCounts>(company, 'decision-counts')).entriesToReview).toBe(1);
});

test('the set-up progress follows the records of the company', async ({ company }) => {
  await company.createWorker();
  expect(await getJson(company, 'setup-progress')).toEqual({
    hasWorkers: true,
    hasDevices: true,
    hasSites: false,
    hasWorkOrders: false,
    hasTimeEntries: false,
  });
});

test("another company's activity does not change the board", async ({ company, otherCompany }) => {
  const paths = [
    'live-board/people',
    'live-board/summary',
    'live-board/hours',
    'decision-counts',
    'setup-progress',
  ];
  const readBoard = () => Promise.all(paths.map((path) => getJson(company, path)));
  const expected = await readBoard();
  const site = await otherCompany.createSite();
  const worker = await otherCompany.createWorker();
  await worker.sendPunches([buildInPunch(site, '2026-06-15T08:00:00Z', moveNorth(site, 900))]);
  expect(await readBoard()).toEqual(expected);
});
