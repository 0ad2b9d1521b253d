import { BATCH_SIZE } from '@crewstamp/backend/data/batches';
import { updateSearchIndexes } from '@crewstamp/backend/data/search/searchIndex';
import { HOUR_MS } from '@crewstamp/core';
import type { OfficeWorkOrder } from '@crewstamp/core/office';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { getFuzzOptions } from '../support/badValues';
import type { TestCompany } from '../support/company';
import { listItems } from '../support/httpClient';
import { buildExpense, submitWithPhotos } from '../support/steps/expenses';
import { generateCsv, runImport } from '../support/steps/imports';
import { buildInPunch, punchShift } from '../support/steps/punches';
import { test } from '../support/serverTest';
import { createWorkOrder, updateWorkOrder } from '../support/steps/workOrders';

const TITLE = 'Flügel 🎹 "B-211" OR lift*';

async function searchTitles({ http }: TestCompany, search: string): Promise<string[]> {
  const path = `/api/v1/work-orders?${new URLSearchParams({ search })}`;
  const items = await listItems<OfficeWorkOrder>(http, path);
  return items.map(({ title }) => title);
}

async function countMatches({ http }: TestCompany, list: string, search: string): Promise<number> {
  const query = new URLSearchParams({ search, from: '2026-06-15', to: '2026-06-21' });
  return (await listItems(http, `/api/v1/${list}?${query}`)).length;
}

/** Imports enough people, clients and sites with `name` that a search for it has no candidates. */
async function importNamesakes(company: TestCompany, name: string): Promise<void> {
  const csv = generateCsv(
    'name,email,client,address,lat,lng',
    301,
    (index) => `${name} ${index},${index}@example.com,${name} 0,Rua A,1,2`,
  );
  for (const resource of ['people', 'clients', 'sites'] as const)
    await runImport(company, resource, csv);
}

const PERSON_LISTS = [
  'people',
  'devices',
  'schedule/people',
  'live-board/people',
  'timesheets',
  'work-orders',
  'expenses',
  'time-entries',
  'rejected-punches',
  'review-items',
];
const SITE_LISTS = ['sites', 'work-orders', 'time-entries', 'rejected-punches', 'review-items'];
const NAME_SEARCHES = [
  { search: 'maria silva', lists: PERSON_LISTS },
  { search: 'Silva Maria', lists: PERSON_LISTS },
  { search: 'harbour depot', lists: SITE_LISTS },
  { search: 'northwind', lists: ['clients', 'sites', 'work-orders', 'expenses'] },
];

describe.for(NAME_SEARCHES)('the search $search', ({ search, lists }) => {
  test.beforeEach(async ({ server, site, worker }) => {
    const now = server.clock.getInstant();
    await createWorkOrder(server, site, worker);
    await submitWithPhotos(worker, buildExpense(site.clientId, now));
    await punchShift(worker, site, { startAt: server.clock.getInstant(-HOUR_MS), endAt: now });
    await worker.sendPunches([
      buildInPunch({ ...site, siteToken: 'x'.repeat(site.siteToken.length) }, now),
    ]);
  });

  async function expectMatchCount(company: TestCompany, expected: number): Promise<void> {
    for (const list of lists)
      expect(await countMatches(company, list, search), list).toBe(expected);
  }

  test('is found before it is indexed', ({ company }) => expectMatchCount(company, 1));

  test('is found through the index', async ({ server, company }) => {
    await updateSearchIndexes(server.context.database);
    await expectMatchCount(company, 1);
  });

  test('is found when many records share it', async ({ server, company, otherCompany }) => {
    await importNamesakes(otherCompany, search);
    await updateSearchIndexes(server.context.database);
    await expectMatchCount(company, 1);
  });

  test('finds nothing with a further word that is in no field', async ({ server, company }) => {
    await updateSearchIndexes(server.context.database);
    for (const list of lists)
      expect(await countMatches(company, list, `${search} zü!`), list).toBe(0);
  });

  test('is not found by another company', async ({ server, otherCompany }) => {
    await updateSearchIndexes(server.context.database);
    await expectMatchCount(otherCompany, 0);
  });
});

test("a row that reuses a deleted row's rowid is found", async ({ server, company }) => {
  const { database } = server.context;
  await company.createClient();
  await updateSearchIndexes(database);
  await database.commit(() => database.run('DELETE FROM clients'));
  await updateSearchIndexes(database);
  await company.createClient({ name: 'Contoso' });
  expect(await countMatches(company, 'clients', 'contoso')).toBe(1);
});

test.for(['FLUGEL', 'ügel 🎹', '"b-2', '" OR l', 't*', '*', '🎹'])(
  'the search for %s finds an indexed order',
  async (search, { server, company, site, worker }) => {
    await createWorkOrder(server, site, worker);
    await createWorkOrder(server, site, worker, { title: TITLE });
    await updateSearchIndexes(server.context.database);
    expect(await searchTitles(company, search)).toEqual([TITLE]);
  },
);

test('a search finds exactly the orders that have all words in one field', async ({
  server,
  company,
}) => {
  const names = ['Ana Berg', 'Ana Costa', 'Bo Berg', 'Emil Li'];
  const textsByTitle = new Map<string, string[]>();
  const people = await Promise.all(
    names.map((displayName, index) =>
      company.createPerson({ displayName, email: `${index}@example.com` }),
    ),
  );
  for (const [index, name] of names.entries()) {
    const client = await company.createClient({ name: names.at(index - 1) });
    const site = await company.createSite({ name, address: 'x', clientId: client.id });
    for (const person of people) {
      const title = `${names[textsByTitle.size % 3]} ${textsByTitle.size}`;
      await createWorkOrder(server, site, person, { title });
      textsByTitle.set(title, [title, person.displayName, site.name, client.name]);
    }
  }
  await updateSearchIndexes(server.context.database);
  const wordsArbitrary = fc.shuffledSubarray(['Ana', 'Berg', 'Bo', 'Costa', 'Emil', 'Li']);

  const property = fc.asyncProperty(wordsArbitrary, async (words) => {
    const expectedTitles = [...textsByTitle]
      .filter(([, texts]) => texts.some((text) => words.every((word) => text.includes(word))))
      .map(([title]) => title);
    const titles = await searchTitles(company, words.join(', '));
    expect(titles.sort()).toEqual(expectedTitles.sort());
  });
  await fc.assert(property, getFuzzOptions(60));
});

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

test('indexing merges the segments of its batches', async ({ server, company }) => {
  const { database } = server.context;
  const batchCount = 8;
  await runImport(
    company,
    'clients',
    generateCsv('name', batchCount * BATCH_SIZE, (index) => `Client ${index}`),
  );
  await updateSearchIndexes(database);
  const segmentCount = database.getValue('SELECT count(DISTINCT segid) FROM clients_search_idx');
  expect(segmentCount).toBeLessThan(batchCount);
});
