import { updateSearchIndexes } from '@crewstamp/backend/data/searchIndex';
import type { OfficeWorkOrder, Page } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../support/company';
import { readBody } from '../support/httpClient';
import { generateCsv, runImport } from '../support/steps/imports';
import { test } from '../support/serverTest';
import { createWorkOrder, updateWorkOrder } from '../support/steps/workOrders';

const TITLE = 'Flügel 🎹 "B-211" OR lift*';

async function searchTitles({ http }: TestCompany, search: string): Promise<string[]> {
  const path = `/api/v1/work-orders?${new URLSearchParams({ search })}`;
  const { items } = await readBody(http.get<Page<OfficeWorkOrder>>(path));
  return items.map(({ title }) => title);
}

test.for(['FLUGEL', 'ügel 🎹', '"b-2', '" OR l', 't*', '*', '🎹'])(
  'the search for %s finds an indexed order',
  async (search, { server, company, site, worker }) => {
    await createWorkOrder(server, site, worker);
    await createWorkOrder(server, site, worker, { title: TITLE });
    await updateSearchIndexes(server.context.database);
    expect(await searchTitles(company, search)).toEqual([TITLE]);
  },
);

test('a changed title is found before and after it is indexed', async ({
  server,
  company,
  site,
  worker,
}) => {
  const order = await createWorkOrder(server, site, worker);
  await updateSearchIndexes(server.context.database);
  await updateWorkOrder(server, order, { title: TITLE });
  expect(await searchTitles(company, 'lift')).toEqual([TITLE]);
  await updateSearchIndexes(server.context.database);
  expect(await searchTitles(company, 'lift')).toEqual([TITLE]);
});

test("a search omits another company's orders", async ({ server, otherCompany, site, worker }) => {
  await createWorkOrder(server, site, worker, { title: TITLE });
  await updateSearchIndexes(server.context.database);
  expect(await searchTitles(otherCompany, 'lift')).toEqual([]);
});

test('a search with a NUL character is no server error', async ({ company }) => {
  const { status } = await company.http.get('/api/v1/work-orders?search=ab%00cd');
  expect(status).toBeLessThan(500);
});

test('an order is found behind more candidates than are sorted', async ({
  company,
  site,
  worker,
}) => {
  const csv = generateCsv(
    'title,site,assignee,date,start,end',
    2100,
    (index) => `Job ${index},${site.id},${worker.email},2099-04-14,08:00,16:00`,
  );
  await runImport(company, 'work-orders', csv);
  expect(await searchTitles(company, 'job 2099')).toEqual(['Job 2099']);
});
