import { DAY_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import type { HttpReply } from '../../support/httpClient';
import { expectApiError, test } from '../../support/serverTest';

function countPdfPages({ bytes }: HttpReply): number | undefined {
  return bytes.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('the selected sites get one page each', async ({ company, site }) => {
  const secondSite = await company.createSite();
  await company.createSite();
  const reply = await company.http.get(`/api/v1/site-posters?ids=${site.id},${secondSite.id}`);
  expect(countPdfPages(reply)).toBe(2);
});

test('a search prints the active sites that match', async ({ company }) => {
  await company.createSite({ name: 'Łódź North' });
  await company.createSite({ name: 'Łódź South', active: false });
  await company.createSite({ name: 'Kraków' });
  expect(countPdfPages(await company.http.get('/api/v1/site-posters?search=lodz'))).toBe(1);
});

test("another company's sites cannot be printed", async ({ otherCompany, site }) => {
  for (const query of ['', `ids=${site.id}`, `clientId=${site.clientId}`]) {
    expectApiError(await otherCompany.http.get(`/api/v1/site-posters?${query}`), 'NotFound');
  }
});

test('a malformed site id is refused', async ({ company }) => {
  expectApiError(await company.http.get('/api/v1/site-posters?ids=1,2'), 'InvalidInput');
});

test('the longest name and address stay on one page', async ({ company }) => {
  const { id } = await company.createSite({ name: 'W'.repeat(120), address: 'W'.repeat(300) });
  expect(countPdfPages(await company.http.get(`/api/v1/sites/${id}/poster`))).toBe(1);
});

test('the join poster is printed only while the code is valid', async ({ server, company }) => {
  const { http } = await company.createApiKey();
  await http.post('/api/v1/join-code');
  expect(countPdfPages(await http.get('/api/v1/join-code/poster'))).toBe(1);
  server.clock.advance(7 * DAY_MS);
  expectApiError(await http.get('/api/v1/join-code/poster'), 'NotFound');
});

test('an invitation is printed on one page', async ({ company, worker }) => {
  expect(
    countPdfPages(await company.http.post(`/api/v1/people/${worker.id}/invitation-letter`)),
  ).toBe(1);
});

test("an API key cannot print an administrator's invitation", async ({ company }) => {
  const { http } = await company.createApiKey();
  expectApiError(
    await http.post(`/api/v1/people/${company.administrator.id}/invitation-letter`),
    'Forbidden',
  );
});
