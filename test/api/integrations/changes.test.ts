import { HOUR_MS, SECOND_MS } from '@crewstamp/core';
import type { ChangesPage } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { buildExpense, submitWithPhotos } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';

function getChanges(company: TestCompany, cursor = '', limit = 50): Promise<ChangesPage> {
  return readBody(company.http.get<ChangesPage>(`/api/v1/changes?cursor=${cursor}&limit=${limit}`));
}

test('each record is listed once, in the order of its latest change', async ({
  server,
  company,
  site,
  worker,
}) => {
  const inPunch = buildInPunch(site, server.clock.getInstant(-HOUR_MS));
  await worker.sendPunches([inPunch]);
  const order = await createWorkOrder(server, site, worker);
  const expense = await submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT));
  await worker.sendPunches([buildOutPunch(inPunch, START_INSTANT)]);
  expect((await getChanges(company)).items).toMatchObject([
    { type: 'WorkOrder', id: order.id },
    { type: 'Expense', id: expense.id },
    { type: 'TimeEntry', id: inPunch.id, data: { minutes: 60 } },
  ]);
});

test('a record that changes between two pages is listed again', async ({
  server,
  company,
  site,
  worker,
}) => {
  const first = await createWorkOrder(server, site, worker);
  const second = await createWorkOrder(server, site, worker);
  const page = await getChanges(company, '', 1);
  expect(page).toMatchObject({ items: [{ id: first.id }], hasMore: true });
  await updateWorkOrder(server, first, { status: 'Cancelled' });
  expect(await getChanges(company, page.nextCursor)).toMatchObject({
    items: [{ id: second.id }, { id: first.id, data: { status: 'Cancelled' } }],
    hasMore: false,
  });
});

test('a merged entry is listed as deleted', async ({ server, company, site, worker }) => {
  const laterPunch = buildInPunch(site, START_INSTANT);
  await worker.sendPunches([laterPunch]);
  const { nextCursor } = await getChanges(company);
  const earlierPunch = buildInPunch(site, server.clock.getInstant(-20 * SECOND_MS));
  await worker.sendPunches([earlierPunch]);
  expect((await getChanges(company, nextCursor)).items).toMatchObject([
    { id: earlierPunch.id, deleted: false },
    { id: laterPunch.id, deleted: true, data: null },
  ]);
});

test("the arrival of an expense's photo is a change", async ({ company, site, worker }) => {
  const expense = buildExpense(site.clientId, START_INSTANT);
  await readBody(worker.http.post('/expenses', expense));
  const { nextCursor } = await getChanges(company);
  await submitWithPhotos(worker, expense);
  expect((await getChanges(company, nextCursor)).items).toMatchObject([
    { data: { missingPhotoIds: [] } },
  ]);
});

test('a repeated punch leaves the cursor where it is', async ({ company, site, worker }) => {
  const punch = buildInPunch(site, START_INSTANT);
  await worker.sendPunches([punch]);
  const { nextCursor } = await getChanges(company);
  await worker.sendPunches([punch]);
  expect(await getChanges(company, nextCursor)).toEqual({ items: [], nextCursor, hasMore: false });
});

test("neither items nor cursor reveal another company's activity", async ({
  otherCompany,
  site,
  worker,
}) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  const ownPunch = buildInPunch(await otherCompany.createSite(), START_INSTANT);
  await (await otherCompany.createWorker()).sendPunches([ownPunch]);
  expect(await getChanges(otherCompany)).toMatchObject({
    items: [{ id: ownPunch.id }],
    nextCursor: '1',
  });
});

test.for(['abc', '-1', '7'])(
  'the cursor %s, which was never issued, is refused',
  async (cursor, { company }) => {
    expectApiError(await company.http.get(`/api/v1/changes?cursor=${cursor}`), 'InvalidInput');
  },
);
