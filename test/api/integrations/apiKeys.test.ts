import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { HOUR_MS } from '@crewstamp/core';
import type { ApiKey, CreatedApiKey } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { createHttpClient, listItems, readBody, type HttpClient } from '../../support/httpClient';
import { expectApiError, test as serverTest } from '../../support/serverTest';
import { createJoinCode } from '../../support/steps/pendingDevices';
import { waitUntil } from '../../support/waitUntil';

const PATH = '/api/v1/api-keys';
const OFFICE_ROUTES = ROUTES.filter(
  ({ access }) => access === 'office' || access === 'administrator',
);

const test = serverTest.extend<{ readOnlyKey: CreatedApiKey & { http: HttpClient } }>({
  readOnlyKey: async ({ server, company }, provide) => {
    const apiKey = await readBody(company.http.post<CreatedApiKey>(PATH, { name: 'Payroll' }));
    await provide({ ...apiKey, http: createHttpClient(server.url, apiKey.key) });
  },
});

function listKeys(company: TestCompany): Promise<ApiKey[]> {
  return listItems(company.http, PATH);
}

test('a key is neither stored nor listed', async ({ server, company, readOnlyKey }) => {
  expect(JSON.stringify(await listKeys(company))).not.toContain(readOnlyKey.key);
  expect(Buffer.from(server.context.database.getSource()).includes(readOnlyKey.key)).toBe(false);
});

test('the list shows when a key was last used', async ({ server, company, readOnlyKey }) => {
  server.clock.advance(HOUR_MS);
  await readBody(readOnlyKey.http.get('/api/v1/changes'));
  expect(await waitUntil(async () => (await listKeys(company))[0]?.lastUsedAt)).toBe(
    server.clock.getInstant(),
  );
});

test('a revoked key stops working at once', async ({ company, readOnlyKey }) => {
  await readBody(company.http.post(`${PATH}/${readOnlyKey.id}/revoke`));
  expectApiError(await readOnlyKey.http.get('/api/v1/changes'), 'Unauthenticated');
});

test('another company can neither see nor revoke a key', async ({ otherCompany, readOnlyKey }) => {
  expect(await listKeys(otherCompany)).toEqual([]);
  expectApiError(await otherCompany.http.post(`${PATH}/${readOnlyKey.id}/revoke`), 'NotFound');
});

test('a read-write key cannot manage keys', async ({ company, readOnlyKey }) => {
  const { http } = await company.createApiKey();
  expectApiError(await http.get(PATH), 'Forbidden');
  expectApiError(await http.post(PATH, { name: 'Second' }), 'Forbidden');
  expectApiError(await http.post(`${PATH}/${readOnlyKey.id}/revoke`), 'Forbidden');
});

test('a read-only key is refused by every route that writes', async ({ site, readOnlyKey }) => {
  for (const { method, path } of OFFICE_ROUTES.filter((route) => route.method !== 'get')) {
    expectApiError(await readOnlyKey.http[method](path.replace(/:\w+/g, site.id)), 'Forbidden');
  }
});

test('a read-only key gets no site token, join code or poster', async ({
  company,
  site,
  readOnlyKey,
}) => {
  const joinCode = await createJoinCode(company);
  for (const { path } of OFFICE_ROUTES.filter((route) => route.method === 'get')) {
    const reply = await readOnlyKey.http.get(path.replace(/:\w+/g, site.id));
    expect(reply.bytes.toString(), path).not.toMatch(
      new RegExp(`${site.siteToken}|${joinCode}|^%PDF`),
    );
  }
});
