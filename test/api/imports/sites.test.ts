import type { OfficeClient, OfficeSite } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { listRecords, previewImport, runImport } from '../../support/steps/imports';
import { test } from '../../support/serverTest';
import { getDelta } from '../../support/steps/schedule';
import { createWorkOrder } from '../../support/steps/workOrders';

const HEADER = 'name,client,address,lat,lng';
const ROW = 'Depot,Şükrü AŞ,"Rua A, 1",-23.55,-46.633';
const SEMICOLON_CSV = 'name;client;address;lat;lng\nDepot;Şükrü AŞ;Rua A, 1;-23,55;-46,633';

test.for([
  ['a clean file', `${HEADER}\n${ROW}\n`],
  ['semicolons and decimal commas', SEMICOLON_CSV],
  ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
  ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['other letter case', `${HEADER.toUpperCase()}\n${ROW.replace('Şükrü AŞ', 'şükrü aş')}`],
  ['decomposed letters', `${HEADER}\n${ROW}`.normalize('NFD')],
  ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n \n`],
  ['a title above the header', `Site\nExported on Friday, April 3, 2026\n\n${SEMICOLON_CSV}`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['a rule and a total row', `${HEADER}\n${ROW}\n---\nTotal,,,-23.55,-46.633`],
  ['exponents', `${HEADER}\n${ROW.replace('-23.55', '-2.355E+01')}`],
  ['hemispheres', `${HEADER}\nDepot,Şükrü AŞ,"Rua A, 1",23.55° S,46.633 W`],
  [
    'one coordinates column',
    'Objekt;Kunde;Anschrift;Koordinaten\nDepot;Şükrü AŞ;Rua A, 1;-23,55, -46,633',
  ],
  [
    'Ukrainian headers and values',
    'Об’єкт;Замовник;Адреса;Широта;Довгота;Радіус;Активний\nDepot;Şükrü AŞ;Rua A, 1;-23,55;-46,633;150 м;Так',
  ],
  ['a modifier apostrophe in a header', `${HEADER.replace('name', 'Обʼєкт')}\n${ROW}`],
  ['a Ukrainian total row', `${HEADER}\n${ROW}\nРазом:,,,-23.55,-46.633`],
] as const)('the same site results from %s', async ([, csv], { company }) => {
  const client = await company.createClient({ name: 'Şükrü AŞ' });
  await runImport(company, 'sites', csv);

  expect(await listRecords(company, 'sites')).toMatchObject([
    {
      name: 'Depot',
      clientId: client.id,
      address: 'Rua A, 1',
      lat: -23.55,
      lng: -46.633,
      radiusM: 150,
      active: true,
    },
  ]);
});

test('a client is found by externalRef, id or name', async ({ company }) => {
  const { id, name } = await company.createClient({ externalRef: 'C-1' });
  await runImport(company, 'sites', `${HEADER}\nA,C-1,x,1,1\nB,${id},x,1,1\nC,${name},x,1,1`);

  expect(await listRecords(company, 'clients')).toMatchObject([{ id, siteCount: 3 }]);
});

test.for(["O'Neill", 'OʼNeill'])('the client O’Neill is found as %s', async (name, { company }) => {
  const { id } = await company.createClient({ name: 'O’Neill' });
  await runImport(company, 'sites', `${HEADER}\nA,${name},x,1,1`);

  expect(await listRecords(company, 'clients')).toMatchObject([{ id, siteCount: 1 }]);
});

test("another company's client is unknown", async ({ company, otherCompany }) => {
  const { id } = await otherCompany.createClient();
  const { errors } = await previewImport(company, 'sites', `${HEADER}\nA,${id},x,1,1`);

  expect(errors).toMatchObject([{ code: 'UnknownReference', row: 2, column: 'client' }]);
});

test('a name that two clients share is ambiguous', async ({ company }) => {
  await runImport(company, 'clients', 'name,externalRef\nAcme,1\nAcme,2');
  const { errors } = await previewImport(company, 'sites', `${HEADER}\nA,Acme,x,1,1`);

  expect(errors).toMatchObject([{ code: 'AmbiguousReference', value: 'Acme' }]);
});

test('every bad cell of a row is reported', async ({ company }) => {
  const { name } = await company.createClient();
  const { errors } = await previewImport(
    company,
    'sites',
    `${HEADER},radius\nA,${name},,91,east,20 m`,
  );

  expect(errors).toMatchObject([
    { field: 'lng', code: 'UnreadableNumber' },
    { field: 'address', code: 'Required' },
    { field: 'lat', code: 'TooLarge', limit: 90 },
    { field: 'radiusM', code: 'TooSmall', limit: 50 },
  ]);
});

test('an updated site keeps its id and its printed token', async ({ company, site }) => {
  await runImport(company, 'sites', `${HEADER}\n${site.name},${site.clientName},New Road 2,1,2`);

  expect(await listRecords<OfficeSite>(company, 'sites')).toEqual([
    { ...site, address: 'New Road 2', lat: 1, lng: 2 },
  ]);
});

test('an import invalidates the site list that a phone has cached', async ({
  company,
  site,
  worker,
}) => {
  const { headers } = await worker.http.get('/sites');
  await runImport(company, 'sites', `${HEADER}\nAnnex,${site.clientName},x,1,1`);

  expect((await worker.http.get('/sites', { 'If-None-Match': headers.etag! })).status).toBe(200);
});

test('a client gains an externalRef by name and is then renamed by it', async ({ company }) => {
  const { id } = await company.createClient({ name: 'Acme' });
  await runImport(company, 'clients', 'name,externalRef\nACME,C-1');
  await runImport(company, 'clients', 'name,externalRef\nAcme Group,C-1');

  expect(await listRecords<OfficeClient>(company, 'clients')).toMatchObject([
    { id, name: 'Acme Group', externalRef: 'C-1' },
  ]);
});

test('a comma in a file of one column stays in the name', async ({ company }) => {
  await runImport(company, 'clients', 'Kunde\nMüller, Meier & Co\nAcme');

  expect(await listRecords(company, 'clients')).toMatchObject([
    { name: 'Acme' },
    { name: 'Müller, Meier & Co' },
  ]);
});

test("a site's new client reaches the phones with its orders", async ({
  server,
  company,
  worker,
}) => {
  const site = await company.createSite({ externalRef: 'S-1' });
  const order = await createWorkOrder(server, site, worker);
  const client = await company.createClient({ name: 'Şükrü AŞ' });
  await runImport(company, 'sites', `${HEADER},externalRef\n${ROW},S-1`);

  expect((await getDelta(worker, order.updatedAt)).items).toMatchObject([
    { id: order.id, clientId: client.id },
  ]);
});

test.for([true, false])('an import changes active to %s', async (active, { company }) => {
  await company.createClient({ name: 'Şükrü AŞ' });
  await runImport(company, 'sites', `${HEADER},active\n${ROW},${!active}`);
  await runImport(company, 'sites', `${HEADER},active\n${ROW},${active}`);

  expect(await listRecords(company, 'sites')).toMatchObject([{ active }]);
});
