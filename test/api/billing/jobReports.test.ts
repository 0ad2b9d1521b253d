import { expect } from 'vitest';
import { approveClean, getJuneTimes } from '../../support/steps/payroll';
import { readPdfPages } from '../../support/pdf';
import { punchShift } from '../../support/steps/punches';
import { buildSignOff, deliverSignOff } from '../../support/steps/signOffs';
import { createWorkOrder } from '../../support/steps/workOrders';
import { test } from './billingTest';

test("a statement appends its jobs' reports only on request", async ({
  billing,
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker);
  await punchShift(worker, site, getJuneTimes(2, '08:00', '12:00'), { workOrderId: order.id });
  await deliverSignOff(worker, buildSignOff(order.id));
  await approveClean(company);
  const path = `/api/v1/statements/${(await billing.issueStatement()).id}/pdf`;

  const plainPages = await readPdfPages((await company.http.get(path)).bytes);
  const allPages = await readPdfPages((await company.http.get(`${path}?jobReports=true`)).bytes);
  expect(allPages.slice(plainPages.length).join(' ')).toContain('Aoife Byrne');
});
