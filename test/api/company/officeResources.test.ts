import type { OfficeClient, Page } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import { readBody } from '../../support/httpClient';
import { expectApiError, test } from '../../support/serverTest';

describe('a list', () => {
  test.for([
    ['asc', ['a', 'b', 'b', 'Ć', 'D']],
    ['desc', ['D', 'Ć', 'b', 'b', 'a']],
  ])('pages through equal names in %s order', async ([order, expected], { company }) => {
    for (const name of ['b', 'D', 'a', 'Ć', 'b']) await company.createClient({ name });
    const names: string[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: Page<OfficeClient> = await readBody(
        company.http.get(`/api/v1/clients?limit=2&order=${order}&cursor=${cursor}`),
      );
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(names).toEqual(expected);
  });

  test.for([
    ['SUKRU', 'Şükrü'],
    ["%'", "100%' Clean"],
  ] as const)('finds %j only in %j', async ([search, name], { company }) => {
    await Promise.all([company.createClient({ name }), company.createClient()]);
    const { body } = await company.http.get(`/api/v1/clients?search=${encodeURIComponent(search)}`);
    expect(body).toMatchObject({ items: [{ name }] });
  });

  test.for(['cursor=invalid', 'limit=0', 'limit=501', 'order=name'])(
    'refuses %s',
    async (query, { company }) => {
      expectApiError(await company.http.get(`/api/v1/clients?${query}`), 'InvalidInput');
    },
  );

  test('filters people by role and state', async ({ company }) => {
    const { id } = await company.createPerson();
    await company.createPerson({ active: false });
    expect((await company.http.get('/api/v1/people?role=Worker&active=true')).body).toMatchObject({
      items: [{ id }],
    });
  });
});

describe.for([
  ['people', 'createPerson'],
  ['clients', 'createClient'],
  ['sites', 'createSite'],
] as const)('externalRef of %s', ([resource, create]) => {
  test('updates the record that has it', async ({ company }) => {
    const { id } = await company[create]({ externalRef: 'E-1' });
    expect((await company[create]({ externalRef: 'E-1' })).id).toBe(id);
  });

  test('cannot be given to a second record', async ({ company }) => {
    await company[create]({ externalRef: 'E-1' });
    const { id } = await company[create]();
    expectApiError(
      await company.http.patch(`/api/v1/${resource}/${id}`, { externalRef: 'E-1' }),
      'Conflict',
    );
  });

  test("does not match another company's record", async ({ company, otherCompany }) => {
    const { id } = await company[create]({ externalRef: 'E-1' });
    expect((await otherCompany[create]({ externalRef: 'E-1' })).id).not.toBe(id);
  });
});

describe('sites', () => {
  test('a new site has a 150 m radius and a token of 24 characters', ({ site }) => {
    expect(site).toMatchObject({
      radiusM: 150,
      active: true,
      siteToken: expect.stringMatching(/^[\w-]{24}$/),
    });
  });

  test('a change leaves the other fields as they are', async ({ company, site }) => {
    await company.http.patch(`/api/v1/sites/${site.id}`, { radiusM: 50, siteToken: 'chosen' });
    expect((await company.http.get(`/api/v1/sites/${site.id}`)).body).toEqual({
      ...site,
      radiusM: 50,
    });
  });

  test('each invalid field is named', async ({ company, site }) => {
    expectApiError(
      await company.http.patch(`/api/v1/sites/${site.id}`, { radiusM: 49, name: '' }),
      'InvalidInput',
      {
        radiusM: { code: 'TooSmall', limit: 50 },
        name: { code: 'Required' },
      },
    );
  });

  test('the poster is a PDF whatever the name holds', async ({ company }) => {
    const { id } = await company.createSite({ name: 'Łódź "A"/B\r\nX-Injected: 1' });
    const { bytes, headers } = await company.http.get(`/api/v1/sites/${id}/poster`);
    expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
    expect(headers).not.toHaveProperty('x-injected');
  });
});

describe('people', () => {
  test('an e-mail address is unique within a company, in any case', async ({ company }) => {
    const person = {
      displayName: 'Copy',
      role: 'Worker',
      email: company.administrator.email.toUpperCase(),
    };
    expectApiError(await company.http.post('/api/v1/people', person), 'Conflict', {
      email: { code: 'AlreadyUsed' },
    });
  });

  test('a reply holds no password hash', async ({ company }) => {
    expect(JSON.stringify(await readBody(company.http.get('/api/v1/people')))).not.toMatch(
      /argon|passwordHash/,
    );
  });

  test.for([{ active: false }, { role: 'Worker' }])(
    'the last administrator cannot be changed to %j',
    async (change, { company }) => {
      const path = `/api/v1/people/${company.administrator.id}`;
      expectApiError(await company.http.patch(path, change), 'LastAdministrator');
      expect((await company.http.get(path)).body).toMatchObject({ role: 'Admin', active: true });
    },
  );
});

describe('an API key', () => {
  test.for([
    ['Worker', 201],
    ['Admin', 403],
  ])('that creates a person with role %s gets %i', async ([role, expected], { company }) => {
    const { http } = await company.createApiKey();
    expect(
      (await http.post('/api/v1/people', { displayName: 'New', email: 'new@example.com', role }))
        .status,
    ).toBe(expected);
  });

  test('cannot promote a worker', async ({ company }) => {
    const { http } = await company.createApiKey();
    const { id } = await company.createPerson();
    expectApiError(await http.patch(`/api/v1/people/${id}`, { role: 'Admin' }), 'Forbidden');
  });

  test('cannot change an administrator by any route', async ({ company }) => {
    const { http } = await company.createApiKey();
    const { id, email } = await company.createPerson({ role: 'Admin', externalRef: 'E-1' });
    expectApiError(
      await http.patch(`/api/v1/people/${id}`, { password: 'a new password' }),
      'Forbidden',
    );
    expectApiError(await http.post(`/api/v1/people/${id}/invitation`, {}), 'Forbidden');
    expectApiError(
      await http.post('/api/v1/people', {
        displayName: 'New',
        email,
        role: 'Worker',
        externalRef: 'E-1',
      }),
      'Forbidden',
    );
  });
});

test('a company refuses an unknown time zone', async ({ company }) => {
  expectApiError(
    await company.http.patch('/api/v1/company', { timeZone: 'Mars/Base' }),
    'InvalidInput',
    { timeZone: { code: 'InvalidTimeZone' } },
  );
});
