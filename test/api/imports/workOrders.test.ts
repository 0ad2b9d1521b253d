import { writeWorkbook } from '@crewstamp/backend/services/spreadsheets/writeWorkbook';
import { expect } from 'vitest';
import { generateCsv, previewImport, runImport } from '../../support/steps/imports';
import { getDelta } from '../../support/steps/schedule';
import { test } from '../../support/serverTest';
import { createWorkOrder } from '../../support/steps/workOrders';

const HEADER = 'title,site,assignee,date,start,end';

function createCsv(...times: string[]): string {
  return generateCsv(
    HEADER,
    times.length,
    (index) => `Job ${index},Harbour Depot,Maria Silva,${times[index]}`,
  );
}

test("wall-clock times are in the company's zone, across a clock change", async ({
  company,
  site,
  worker,
}) => {
  await runImport(company, 'work-orders', createCsv('2026-10-24,22:00,06:00'));

  expect((await getDelta(worker)).items).toMatchObject([
    {
      siteId: site.id,
      startAt: '2026-10-24T20:00:00.000Z',
      endAt: '2026-10-25T05:00:00.000Z',
      status: 'Assigned',
    },
  ]);
});

test("the API's field names, ids and instants are accepted", async ({ company, site, worker }) => {
  const csv = `siteId,assigneeId,title,startAt,endAt\n${site.id},${worker.id},Move,2026-07-01T08:00:00Z,2026-07-01T08:00:00-05:00`;
  await runImport(company, 'work-orders', csv);

  expect((await getDelta(worker)).items).toMatchObject([
    { startAt: '2026-07-01T08:00:00.000Z', endAt: '2026-07-01T13:00:00.000Z' },
  ]);
});

test("a workbook's date and time cells are wall-clock times", async ({ company, site, worker }) => {
  const row = [
    '=1+1',
    site.name,
    worker.email,
    { date: '2026-07-01' },
    // Excel stores a time without a date on its day zero.
    { localDateTime: '1899-12-30T08:00' },
    { localDateTime: '2026-07-01T16:10' },
  ];
  const workbook = await writeWorkbook([{ name: 'Jobs', header: HEADER.split(','), rows: [row] }]);
  await runImport(company, 'work-orders', workbook);

  expect((await getDelta(worker)).items).toMatchObject([
    { title: '=1+1', startAt: '2026-07-01T06:00:00.000Z', endAt: '2026-07-01T14:10:00.000Z' },
  ]);
});

test('14/04/2026 puts 03/04/2026 in April', async ({ company, site: _site }) => {
  await company.createPerson();
  const { preview } = await runImport(
    company,
    'work-orders',
    createCsv('03/04/2026,8:00,9:00', '14/04/2026,8:00,9:00'),
  );

  expect(preview.map(({ startAt }) => startAt)).toEqual([
    '2026-04-03T06:00:00.000Z',
    '2026-04-14T06:00:00.000Z',
  ]);
});

test('03/04/2026 alone asks for the date order', async ({ company, site: _site }) => {
  await company.createPerson();
  const { errors } = await previewImport(company, 'work-orders', createCsv('03/04/2026,8:00,9:00'));

  expect(errors).toMatchObject([
    { code: 'AmbiguousDate', row: 2, column: 'date', value: '03/04/2026' },
  ]);
});

test('the dateOrder option answers the question', async ({ company, site: _site }) => {
  await company.createPerson();
  const { preview } = await runImport(company, 'work-orders', createCsv('03/04/2026,8:00,9:00'), {
    dateOrder: 'MonthFirst',
  });

  expect(preview).toMatchObject([{ startAt: '2026-03-04T07:00:00.000Z' }]);
});

test('9:00 to 5:00 is not taken for a night shift', async ({ company, site: _site }) => {
  await company.createPerson();
  const { errors } = await previewImport(company, 'work-orders', createCsv('2026-07-01,9:00,5:00'));

  expect(errors).toMatchObject([{ code: 'EndBeforeStart', column: 'end' }]);
});

test('a deactivated person gets no order', async ({ company, site: _site }) => {
  await company.createPerson({ active: false });
  const { errors } = await previewImport(company, 'work-orders', createCsv('2026-07-01,8:00,9:00'));

  expect(errors).toMatchObject([{ code: 'Inactive', column: 'assignee' }]);
});

test('a client column tells apart sites of the same name', async ({
  company,
  site: _site,
  worker,
}) => {
  const client = await company.createClient({ name: 'Contoso' });
  const expectedSite = await company.createSite({ clientId: client.id });
  await runImport(
    company,
    'work-orders',
    createCsv('2026-07-01,8:00,9:00,Contoso').replace(HEADER, `${HEADER},client`),
  );

  expect((await getDelta(worker)).items).toMatchObject([{ siteId: expectedSite.id }]);
});

test('a second run without externalRefs changes nothing on the phone', async ({
  company,
  site: _site,
  worker,
}) => {
  const csv = createCsv('2026-07-01,8:00,9:00', '2026-07-01,8:00,9:00');
  await runImport(company, 'work-orders', csv);
  const { nextSince } = await getDelta(worker);

  expect(await runImport(company, 'work-orders', csv)).toMatchObject({ created: 0, unchanged: 2 });
  expect((await getDelta(worker, nextSince)).items).toEqual([]);
});

test('updatedAt strictly increases through an import', async ({
  server,
  company,
  site,
  worker,
}) => {
  await createWorkOrder(server, site, worker);
  await runImport(
    company,
    'work-orders',
    createCsv('2026-07-01,8:00,9:00', '2026-07-02,8:00,9:00'),
  );

  expect((await getDelta(worker)).items.map(({ updatedAt }) => updatedAt)).toEqual(
    [0, 1, 2].map((offsetMs) => server.clock.getInstant(offsetMs)),
  );
});

test('a reassigned order leaves the first phone', async ({ server, company, site, worker }) => {
  const order = await createWorkOrder(server, site, worker, { externalRef: 'J-1' });
  const { email } = await company.createPerson();
  await runImport(
    company,
    'work-orders',
    `${HEADER},externalRef\nMove,${site.name},${email},2026-07-01,8:00,9:00,J-1`,
  );

  expect(await getDelta(worker, order.updatedAt)).toMatchObject({
    items: [],
    removedIds: [order.id],
  });
});

test('an imported cancellation reaches the phones of the rest of the crew', async ({
  server,
  company,
  site,
  worker,
}) => {
  const colleague = await company.createPerson({ displayName: 'Tom Weber' });
  const order = await createWorkOrder(server, site, worker);
  await createWorkOrder(server, site, colleague, { jobId: order.jobId, externalRef: 'W-2' });
  const { nextSince } = await getDelta(worker);
  const row = ['W-2', order.title, site.id, colleague.id, order.startAt, order.endAt, 'Cancelled'];

  await runImport(
    company,
    'work-orders',
    `externalRef,title,site,assignee,start,end,status\n${row}`,
  );

  expect((await getDelta(worker, nextSince)).items).toMatchObject([{ id: order.id }]);
});

test('one file can update an order and create another', async ({
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker, { externalRef: 'J-1' });
  const csv = generateCsv(
    `${HEADER},externalRef`,
    2,
    (index) => `Job ${index},${site.id},${worker.id},2026-07-01,8:00,9:00,J-${index}`,
  );
  await runImport(company, 'work-orders', csv);

  expect((await getDelta(worker, order.updatedAt)).items).toMatchObject([
    { id: order.id, title: 'Job 1' },
    { title: 'Job 0' },
  ]);
});

const DETAILS_CSV = `${HEADER},Checklist,Contact phone\nMove,Harbour Depot,Maria Silva,2026-07-01,8:00,9:00`;

test('a checklist and a contact phone reach the phone', async ({
  company,
  site: _site,
  worker,
}) => {
  await runImport(
    company,
    'work-orders',
    `${DETAILS_CSV},"Wrap; tape\r\nLock up",0049 30 1234-567`,
  );

  expect((await getDelta(worker)).items).toMatchObject([
    { checklist: 'Wrap; tape\nLock up', contactPhone: '+49301234567' },
  ]);
});

test('an empty cell keeps the checklist while the contact phone changes', async ({
  company,
  site: _site,
  worker,
}) => {
  await runImport(company, 'work-orders', `${DETAILS_CSV},Lock up,+49301234567`);
  await runImport(company, 'work-orders', `${DETAILS_CSV},,+49307654321`);

  expect((await getDelta(worker)).items).toMatchObject([
    { checklist: 'Lock up', contactPhone: '+49307654321' },
  ]);
});
