import { addToInstant, HOUR_MS } from '@crewstamp/core';
import type { Job } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';
import { createWorkOrder } from '../../support/steps/workOrders';
import { test } from './billingTest';

test("an order's rate overrides the client's", async ({
  billing,
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker, { hourlyRateMinor: 4500 });
  const inPunch = buildInPunch(site, addToInstant(START_INSTANT, -HOUR_MS), {
    workOrderId: order.id,
  });
  await worker.sendPunches([inPunch, buildOutPunch(inPunch, START_INSTANT)]);
  await company.http.patch(`/api/v1/time-entries/${inPunch.id}`, { status: 'Approved' });
  expect((await billing.issueStatement()).lines).toMatchObject([
    { orderTitle: order.title, amountMinor: 4500 },
  ]);
});

test("a new crew member's order gets the job's rate", async ({ company, site, worker }) => {
  const { id } = await readBody<Job>(
    company.http.post('/api/v1/jobs', {
      title: 'Move',
      siteId: site.id,
      assigneeIds: [worker.id],
      startAt: START_INSTANT,
      endAt: addToInstant(START_INSTANT, HOUR_MS),
      hourlyRateMinor: 4500,
    }),
  );
  const assigneeIds = [worker.id, (await company.createPerson()).id];
  const { orders } = await readBody<Job>(company.http.patch(`/api/v1/jobs/${id}`, { assigneeIds }));
  expect(orders.map((order) => order.hourlyRateMinor)).toEqual([4500, 4500]);
});

test('a phone gets no rate', async ({ billing, server, site, worker }) => {
  await billing.setRate(4500);
  await createWorkOrder(server, site, worker, { hourlyRateMinor: 4500 });
  for (const path of ['/clients', '/workorders']) {
    const json = JSON.stringify(await readBody(worker.http.get(path)));
    expect(json).toContain(site.clientId);
    expect(json).not.toContain('hourlyRateMinor');
  }
});

test("an import keeps a client's rate", async ({ company }) => {
  const { id } = await company.createClient({ externalRef: 'C-1', hourlyRateMinor: 4500 });
  await company.http.post('/api/v1/imports/clients', Buffer.from('name,externalRef\nRenamed,C-1'), {
    'Content-Type': 'text/csv',
  });
  expect(await readBody(company.http.get(`/api/v1/clients/${id}`))).toMatchObject({
    name: 'Renamed',
    hourlyRateMinor: 4500,
  });
});

test.for([-1, 45.5, '45'])('the rate %j is refused', async (hourlyRateMinor, { company }) => {
  expectApiError(
    await company.http.post('/api/v1/clients', { name: 'Acme', hourlyRateMinor }),
    'InvalidInput',
  );
});
