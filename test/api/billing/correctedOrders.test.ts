import { expect } from 'vitest';
import { WORK_DATE } from '../../support/steps/billing';
import { getOfficeEntry } from '../../support/steps/corrections';
import { expectApiError } from '../../support/serverTest';
import { createWorkOrder } from '../../support/steps/workOrders';
import { test, toEuroTotals } from './billingTest';

const WINDOW = { startAt: `${WORK_DATE}T08:00:00.000Z`, endAt: `${WORK_DATE}T12:00:00.000Z` };

test("added time is billed at the rate of the person's only order there that day", async ({
  billing,
  server,
  site,
  worker,
}) => {
  await createWorkOrder(server, site, worker, { ...WINDOW, hourlyRateMinor: 4500 });
  await billing.addTime(60);
  expect((await billing.issueStatement()).totals).toEqual(toEuroTotals(4500));
});

test('of two orders, added time gets only one that the office names', async ({
  billing,
  server,
  company,
  site,
  worker,
}) => {
  await createWorkOrder(server, site, worker, WINDOW);
  const { id: workOrderId } = await createWorkOrder(server, site, worker, WINDOW);
  const entryId = await billing.addTime(60);
  expect(await getOfficeEntry(company, entryId)).toMatchObject({ workOrderId: null });
  await billing.amendTime(entryId, 60, { workOrderId });
  await billing.amendTime(entryId, 90);
  expect(await getOfficeEntry(company, entryId)).toMatchObject({ workOrderId });
});

test('time that moves to another site gets the order of that site', async ({
  billing,
  server,
  company,
  site,
  worker,
}) => {
  const otherSite = await company.createSite();
  await createWorkOrder(server, site, worker, WINDOW);
  const { id: workOrderId } = await createWorkOrder(server, otherSite, worker, WINDOW);
  const entryId = await billing.addTime(60);
  await billing.amendTime(entryId, 60, { siteId: otherSite.id });
  expect(await getOfficeEntry(company, entryId)).toMatchObject({ workOrderId });
});

test("another person's order is refused", async ({ server, company, site, worker }) => {
  const { id: workOrderId } = await createWorkOrder(server, site, await company.createWorker());
  const time = { ...WINDOW, userId: worker.id, siteId: site.id, workOrderId, reason: 'Job sheet' };
  expectApiError(await company.http.post('/api/v1/time-entries', time), 'NotFound', {
    workOrderId: { code: 'NotFound' },
  });
});
