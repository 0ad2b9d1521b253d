import { expect } from 'vitest';
import { readBody } from '../../support/httpClient';
import { getDelta, JOB_DEFAULTS } from '../../support/steps/schedule';
import { expectApiError } from '../../support/serverTest';
import { test } from './scheduleTest';

test('a new order is returned with its names and reaches the phone', async ({
  schedule,
  worker,
}) => {
  const order = await readBody(schedule.postOrder());
  expect(order).toMatchObject({
    assigneeName: 'Maria Silva',
    siteName: 'Harbour Depot',
    clientName: 'Northwind Offices',
  });
  expect((await getDelta(worker)).items).toMatchObject([{ id: order.id, status: 'Assigned' }]);
});

test('posting a known externalRef updates that order', async ({ schedule }) => {
  const { id } = await readBody(schedule.postOrder({ externalRef: 'A-1' }));
  await schedule.postOrder({ externalRef: 'A-1', title: 'Move the piano' });
  expect(await schedule.listOrders()).toMatchObject([{ id, title: 'Move the piano' }]);
});

test.for(['InProgress', 'Completed'])(
  'posting an order again leaves it %s and sends no delta',
  async (status, { schedule, worker }) => {
    const input = { externalRef: 'A-1', status: 'Assigned' } as const;
    const { id } = await readBody(schedule.postOrder(input));
    await worker.http.post(`/workorders/${id}/status`, { status, at: JOB_DEFAULTS.startAt });
    const { nextSince } = await getDelta(worker);

    expect(await readBody(schedule.postOrder(input))).toMatchObject({
      status,
      updatedAt: nextSince,
    });
  },
);

test('a reassigned order leaves the first phone and starts again', async ({
  schedule,
  worker,
  colleague,
}) => {
  const { id, updatedAt } = await readBody(schedule.postOrder({ status: 'InProgress' }));
  const order = await readBody(schedule.patchOrder(id, { assigneeId: colleague.id }));

  expect(order).toMatchObject({ status: 'Assigned', startedAt: null });
  expect(await getDelta(worker, updatedAt)).toMatchObject({ items: [], removedIds: [id] });
});

test('a cancellation reaches the phone with its time', async ({ schedule, worker, server }) => {
  const { id, updatedAt } = await readBody(schedule.postOrder());
  await schedule.patchOrder(id, { status: 'Cancelled' });
  expect((await getDelta(worker, updatedAt)).items).toMatchObject([
    { status: 'Cancelled', cancelledAt: server.clock.getInstant() },
  ]);
});

test("a site's new client reaches the phone's orders", async ({
  schedule,
  company,
  site,
  worker,
}) => {
  const { id, updatedAt } = await readBody(schedule.postOrder());
  const { id: clientId } = await company.createClient({ name: 'Contoso' });
  await company.http.patch(`/api/v1/sites/${site.id}`, { clientId });
  expect((await getDelta(worker, updatedAt)).items).toMatchObject([{ id, clientId }]);
});

test('an administrator cannot get an order', async ({ schedule, company }) => {
  const reply = await schedule.postOrder({ assigneeId: company.administrator.id });
  expectApiError(reply, 'InvalidInput', { assigneeId: { code: 'NotAssignable' } });
});

test('a deactivated site takes no new order, but its orders can be changed', async ({
  schedule,
  company,
  site,
}) => {
  const { id } = await readBody(schedule.postOrder());
  await company.http.patch(`/api/v1/sites/${site.id}`, { active: false });

  expectApiError(await schedule.postOrder(), 'InvalidInput', { siteId: { code: 'Inactive' } });
  expect((await schedule.patchOrder(id, { status: 'Cancelled' })).status).toBe(200);
});

test('the start cannot move past the end', async ({ schedule }) => {
  const { id, endAt } = await readBody(schedule.postOrder());
  expectApiError(await schedule.patchOrder(id, { startAt: endAt }), 'InvalidInput', {
    endAt: { code: 'EndBeforeStart' },
  });
});

test.for(['work-orders', 'jobs'])(
  "another company's %s are not found",
  async (resource, { schedule, otherCompany }) => {
    const path = `/api/v1/${resource}/${(await readBody(schedule.postOrder())).id}`;
    expectApiError(await otherCompany.http.get(path), 'NotFound');
    expectApiError(await otherCompany.http.patch(path, { status: 'Cancelled' }), 'NotFound');
  },
);

test.for([
  ['open=true', ['Long', 'Late']],
  ['open=false', ['Cancelled']],
  ['search=jorg', ['Late']],
  ['from=2026-06-16', ['Long', 'Late']],
  ['to=2026-06-15', ['Long', 'Cancelled']],
] as const)(
  'the list is filtered by %s',
  async ([query, expectedTitles], { schedule, colleague }) => {
    await schedule.postOrder({
      title: 'Long',
      startAt: '2026-01-01T08:00:00Z',
      endAt: '2026-07-01T08:00:00Z',
    });
    await schedule.postOrder({ title: 'Cancelled', status: 'Cancelled' });
    await schedule.postOrder({
      title: 'Late',
      assigneeId: colleague.id,
      startAt: '2026-06-16T00:30:00+02:00',
      endAt: '2026-06-16T01:30:00+02:00',
    });
    expect((await schedule.listOrders(query)).map(({ title }) => title)).toEqual(expectedTitles);
  },
);
