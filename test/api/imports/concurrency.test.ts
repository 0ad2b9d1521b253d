import { createOperatorCaller } from '@crewstamp/backend/services/callers';
import { commitPlan } from '@crewstamp/backend/services/imports/commitPlan';
import { runTask } from '@crewstamp/backend/services/tasks/runTask';
import type { ImportResource } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import type { FakeServer } from '../../support/servers/fakeServer';
import { listRecords, runImport } from '../../support/steps/imports';
import { test } from '../../support/serverTest';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';

const ORDER_CSV =
  'title,site,assignee,date,start,end,externalRef\nMove,Harbour Depot,Maria Silva,2026-07-01,8:00,9:00,';

/** Plans an import and returns the function that commits the plan. */
async function prepareCommit(
  { context, clock }: FakeServer,
  company: TestCompany,
  resource: ImportResource,
  csv: string,
) {
  const caller = createOperatorCaller(company.id);
  const plan = await runTask(context, caller, 'planImport', {
    resource,
    caller,
    file: Buffer.from(csv),
    options: { dryRun: false, language: 'en' },
    now: clock.getInstant(),
  });
  return () => commitPlan(context, caller, resource, plan);
}

test('one file sent twice at once creates its records once', async ({ company }) => {
  await Promise.all([1, 2].map(() => runImport(company, 'clients', 'name\nAcme')));

  expect(await listRecords(company, 'clients')).toHaveLength(1);
});

test('a plan is stale after a person changed', async ({ server, company }) => {
  const { id, email } = await company.createPerson();
  const commit = await prepareCommit(server, company, 'people', `name,email\nMaria Lima,${email}`);
  await company.http.patch(`/api/v1/people/${id}`, { active: false });

  expect(await commit()).toBe(false);
});

test('a plan is stale after an order was created', async ({ server, company, site: _site }) => {
  await company.createPerson();
  const commit = await prepareCommit(server, company, 'work-orders', ORDER_CSV);
  await runImport(company, 'work-orders', ORDER_CSV);

  expect(await commit()).toBe(false);
});

test('a plan is stale after one of its orders was started', async ({ server, company, site }) => {
  const order = await createWorkOrder(server, site, await company.createPerson(), {
    externalRef: 'J-1',
  });
  const commit = await prepareCommit(server, company, 'work-orders', `${ORDER_CSV}J-1`);
  await updateWorkOrder(server, order, { status: 'InProgress' });

  expect(await commit()).toBe(false);
});

test('a plan stays valid when another order is started', async ({ server, company, site }) => {
  const order = await createWorkOrder(server, site, await company.createPerson());
  const commit = await prepareCommit(server, company, 'work-orders', ORDER_CSV);
  await updateWorkOrder(server, order, { status: 'InProgress' });

  expect(await commit()).toBe(true);
});

test('a plan is stale after another order took its externalRef', async ({
  server,
  company,
  site,
}) => {
  const order = await createWorkOrder(server, site, await company.createPerson());
  const commit = await prepareCommit(server, company, 'work-orders', `${ORDER_CSV}J-1`);
  await updateWorkOrder(server, order, { externalRef: 'J-1' });

  expect(await commit()).toBe(false);
});
