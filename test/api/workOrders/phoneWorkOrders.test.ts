import { HOUR_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import type { TestWorker } from '../../support/company';
import { buildExpense } from '../../support/steps/expenses';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { getDelta } from '../../support/steps/schedule';
import { expectApiError, test } from '../../support/serverTest';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';

function reportStatus(worker: TestWorker, orderId: string, status: string) {
  return worker.http.post(`/workorders/${orderId}/status`, { status, at: START_INSTANT });
}

test('a delta misses no change of the same millisecond', async ({ server, site, worker }) => {
  await createWorkOrder(server, site, worker);
  const { nextSince } = await getDelta(worker);
  const { id } = await createWorkOrder(server, site, worker);
  expect((await getDelta(worker, nextSince)).items).toMatchObject([{ id }]);
});

test("a delta misses no change after the server's clock went back", async ({
  server,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker);
  const { nextSince } = await getDelta(worker);
  server.clock.setTime(server.clock.getInstant(-HOUR_MS));
  await updateWorkOrder(server, order, { title: 'Changed' });
  expect((await getDelta(worker, nextSince)).items).toMatchObject([{ title: 'Changed' }]);
});

test('a reassigned order moves from the first phone to the second', async ({
  server,
  company,
  site,
  worker,
}) => {
  const colleague = await company.createWorker();
  const order = await createWorkOrder(server, site, worker);
  await updateWorkOrder(server, order, { assigneeId: colleague.id });
  expect(await getDelta(worker, order.updatedAt)).toMatchObject({
    items: [],
    removedIds: [order.id],
  });
  expect((await getDelta(colleague)).items).toMatchObject([{ id: order.id }]);
});

test('an order that is given back is not reported as removed', async ({
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker);
  const reassignedOrder = await updateWorkOrder(server, order, {
    assigneeId: (await company.createPerson()).id,
  });
  await updateWorkOrder(server, reassignedOrder, { assigneeId: worker.id });
  expect(await getDelta(worker, order.updatedAt)).toMatchObject({
    items: [{ id: order.id }],
    removedIds: [],
  });
});

test('time and expenses on a reassigned order are accepted', async ({
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker);
  await updateWorkOrder(server, order, { assigneeId: (await company.createPerson()).id });
  const booking = { workOrderId: order.id };
  expect(await worker.sendPunches([buildInPunch(site, START_INSTANT, booking)])).toMatchObject([
    { syncState: 'Synced' },
  ]);
  expect(
    (await worker.http.post('/expenses', buildExpense(site.clientId, START_INSTANT, booking)))
      .status,
  ).toBe(200);
});

test.for([
  ['Assigned', 'InProgress'],
  ['Completed', 'Completed'],
  ['Cancelled', 'Cancelled'],
] as const)(
  'a clock-in on an order that is %s leaves it %s',
  async ([status, expected], { server, site, worker }) => {
    const { id } = await createWorkOrder(server, site, worker, { status });
    await worker.sendPunches([buildInPunch(site, START_INSTANT, { workOrderId: id })]);
    expect((await getDelta(worker)).items).toMatchObject([{ status: expected }]);
  },
);

test('a rejected clock-in starts its order only when it is reinstated', async ({
  server,
  company,
  site,
  worker,
}) => {
  const { id } = await createWorkOrder(server, site, worker);
  const punch = buildInPunch(site, START_INSTANT, { workOrderId: id, siteToken: 'unknown' });
  await worker.sendPunches([punch]);
  expect((await getDelta(worker)).items).toMatchObject([{ status: 'Assigned' }]);
  await company.http.post(`/api/v1/rejected-punches/${punch.id}/reinstate`);
  expect((await getDelta(worker)).items).toMatchObject([{ status: 'InProgress' }]);
});

test('a replayed Start does not reopen a completed order', async ({ server, site, worker }) => {
  const order = await createWorkOrder(server, site, worker);
  for (const status of ['InProgress', 'Completed', 'InProgress'])
    await readBody(reportStatus(worker, order.id, status));
  expect((await getDelta(worker, order.updatedAt)).items).toMatchObject([{ status: 'Completed' }]);
});

test('Cancelled takes precedence over a late Complete', async ({ server, site, worker }) => {
  const { id } = await createWorkOrder(server, site, worker, {
    status: 'Cancelled',
    cancelledAt: START_INSTANT,
  });
  expect((await reportStatus(worker, id, 'Completed')).body).toEqual({ id, status: 'Cancelled' });
});

test("a colleague's order is neither listed nor found", async ({
  server,
  company,
  site,
  worker,
}) => {
  const { id } = await createWorkOrder(server, site, await company.createPerson());
  expect((await getDelta(worker)).items).toEqual([]);
  expectApiError(await reportStatus(worker, id, 'Completed'), 'NotFound');
});
