import { expect } from 'vitest';
import { readBody } from '../../support/httpClient';
import { runImport } from '../../support/steps/imports';
import { test } from '../../support/serverTest';

// Imports have their own SQL, which must not drift from that of the API.
test.for([
  [
    'people',
    'users',
    {
      displayName: 'Ana',
      email: 'ana@example.com',
      role: 'Subcontractor',
      phone: '+4915112345678',
      language: 'pl',
      timeZone: 'Europe/Warsaw',
      payrollNumber: '7',
      firm: 'Lima',
      active: false,
    },
  ],
  ['clients', 'clients', { name: 'Acme' }],
  [
    'sites',
    'sites',
    { name: 'Depot', address: 'Rua A', lat: -1.5, lng: 2, radiusM: 80, active: false },
  ],
] as const)(
  'imported %s are stored as the API stores them',
  async ([resource, table, fields], { server, company, otherCompany }) => {
    const input = { ...fields, externalRef: 'X-1' };
    const apiClient = await otherCompany.createClient();
    await readBody(
      otherCompany.http.post(`/api/v1/${resource}`, { ...input, clientId: apiClient.id }),
    );
    const row = { ...input, clientId: (await company.createClient()).id };
    await runImport(company, resource, `${Object.keys(row)}\n${Object.values(row)}`);

    const [apiRow, importedRow] = server.context.database
      .getRows<Record<string, unknown>>(
        `SELECT * FROM ${table} WHERE external_ref = 'X-1' ORDER BY rowid`,
      )
      .map(({ id, company_id, client_id, site_token, ...columns }) => columns);
    expect(apiRow).toBeDefined();
    expect(importedRow).toEqual(apiRow);
  },
);
