import type { StoredWorkOrder } from '@crewstamp/backend/data/workOrders/workOrders';
import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';
import { createJpeg } from '../../support/steps/expenses';
import { readBody } from '../../support/httpClient';
import { readPdfPages } from '../../support/pdf';
import { createScheduleClient } from '../../support/steps/schedule';
import { expectApiError, test as serverTest } from '../../support/serverTest';
import { buildSignOff, deliverSignOff, fetchJobReport } from '../../support/steps/signOffs';
import { createWorkOrder, updateWorkOrder } from '../../support/steps/workOrders';

const test = serverTest.extend<{ order: StoredWorkOrder }>({
  order: async ({ server, site, worker }, provide) =>
    provide(await createWorkOrder(server, site, worker)),
});

test("a job's checklist reaches the phone of a member who is added later", async ({
  company,
  site,
  worker,
}) => {
  const firstMember = await company.createPerson();
  const schedule = createScheduleClient(company, site, firstMember);
  const checklist = 'Wrap the desks\nReturn the keys';
  const job = await readBody(schedule.postJob({ checklist }));
  await schedule.patchJob(job.id, { assigneeIds: [firstMember.id, worker.id] });
  expect((await worker.http.get('/workorders')).body).toMatchObject({ items: [{ checklist }] });
});

test('a sign-off completes its order', async ({ company, worker, order }) => {
  const { at } = await deliverSignOff(worker, buildSignOff(order.id));
  expect((await company.http.get(`/api/v1/work-orders/${order.id}`)).body).toMatchObject({
    status: 'Completed',
    completedAt: at,
  });
});

test('a replayed sign-off changes nothing', async ({ company, worker, order }) => {
  const signOff = await deliverSignOff(worker, buildSignOff(order.id));
  await deliverSignOff(worker, { ...signOff, customerName: 'Someone else' });
  expect((await fetchJobReport(company, order.jobId)).signOffs).toMatchObject([signOff]);
});

test('a sign-off of a cancelled order is kept, and the order stays cancelled', async ({
  server,
  company,
  worker,
  order,
}) => {
  await updateWorkOrder(server, order, { status: 'Cancelled' });
  await deliverSignOff(worker, buildSignOff(order.id));
  expect((await fetchJobReport(company, order.jobId)).signOffs).toHaveLength(1);
  expect((await company.http.get(`/api/v1/work-orders/${order.id}`)).body).toMatchObject({
    status: 'Cancelled',
  });
});

test("a crew's sign-offs make one report", async ({ company, site, worker }) => {
  const colleague = await company.createWorker();
  const job = await readBody(
    createScheduleClient(company, site, worker).postJob({ assigneeIds: [worker.id, colleague.id] }),
  );
  const getOrderId = (userId: string): string =>
    job.orders.find(({ assigneeId }) => assigneeId === userId)!.id;
  await deliverSignOff(worker, buildSignOff(getOrderId(worker.id)));
  await deliverSignOff(
    colleague,
    buildSignOff(getOrderId(colleague.id), {
      checklist: [{ text: 'Return the keys', isDone: true }],
    }),
  );
  expect(await fetchJobReport(company, job.id)).toMatchObject({
    checklist: [{ isDone: true }, { isDone: true }],
    signOffs: { length: 2 },
  });
});

test('the PDF holds the checklist, notes, customer and photos', async ({
  company,
  worker,
  order,
}) => {
  await deliverSignOff(worker, buildSignOff(order.id));
  const { bytes } = await company.http.get(`/api/v1/jobs/${order.jobId}/report/pdf`);
  expect((await readPdfPages(bytes)).join(' ')).toMatch(
    /Wrap the desks Done Return the keys Not done.*already scratched.*Aoife Byrne.*Before photos/,
  );
});

test("a person's export holds their sign-off and photos, but not the customer", async ({
  company,
  worker,
  order,
}) => {
  const { id, notes, photos } = await deliverSignOff(worker, buildSignOff(order.id));
  const files = unzipSync((await company.http.get(`/api/v1/people/${worker.id}/export`)).bytes);
  const json = strFromU8(files['sign-offs.json']!);
  expect(Object.keys(files)).toContain(`sign-offs/${id}/${photos[0]!.id}.jpg`);
  expect(json).toContain(notes);
  expect(json).not.toMatch(/customerName|signature/);
});

test("a signature needs the customer's name", async ({ worker, order }) => {
  expectApiError(
    await worker.http.post('/sign-offs', buildSignOff(order.id, { customerName: ' ' })),
    'InvalidInput',
    { customerName: { code: 'Required' } },
  );
});

test("a worker cannot sign off a colleague's order", async ({ company, order }) => {
  const colleague = await company.createWorker();
  expectApiError(await colleague.http.post('/sign-offs', buildSignOff(order.id)), 'NotFound');
});

test("a worker cannot upload a colleague's photo", async ({ company, worker, order }) => {
  const signOff = buildSignOff(order.id);
  await worker.http.post('/sign-offs', signOff);
  const { http } = await company.createWorker();
  expectApiError(
    await http.put(`/sign-offs/${signOff.id}/photos/${signOff.photos[0]!.id}`, await createJpeg(), {
      'Content-Type': 'image/jpeg',
    }),
    'NotFound',
  );
});

test("only the job's company gets its report, PDF and photos", async ({
  company,
  otherCompany,
  worker,
  order,
}) => {
  const { photos } = await deliverSignOff(worker, buildSignOff(order.id));
  for (const suffix of ['', '/pdf', `/photos/${photos[0]!.id}`]) {
    const path = `/api/v1/jobs/${order.jobId}/report${suffix}`;
    expect((await company.http.get(path)).status).toBe(200);
    expectApiError(await otherCompany.http.get(path), 'NotFound');
  }
});
