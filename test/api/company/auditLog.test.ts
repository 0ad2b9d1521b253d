import type { AuditEvent } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { listItems, readBody } from '../../support/httpClient';
import { test } from '../../support/serverTest';

function listEvents(company: TestCompany, query = ''): Promise<AuditEvent[]> {
  return listItems(company.http, `/api/v1/audit-events?limit=500&${query}`);
}

test('an event names the key, the record and the old and new value', async ({ company, site }) => {
  const { http } = await company.createApiKey();
  await readBody(http.patch(`/api/v1/sites/${site.id}`, { radiusM: 300 }));
  const [event] = await listEvents(company);
  expect(event).toMatchObject({
    actorType: 'ApiKey',
    actorName: 'Test',
    action: 'Updated',
    subjectName: site.name,
  });
  expect(event?.changes).toEqual({ radiusM: { before: 150, after: 300 } });
});

test('an update of a person that changes nothing is not logged', async ({ company, worker }) => {
  const { id, displayName } = worker;
  const events = await listEvents(company);
  await readBody(company.http.patch(`/api/v1/people/${id}`, { displayName }));
  expect(await listEvents(company)).toEqual(events);
});

test('the log is filtered by kind, text and date', async ({ company, site }) => {
  expect(await listEvents(company, 'subjectType=Site')).toMatchObject([{ subjectId: site.id }]);
  expect(await listEvents(company, 'search=harbour&to=2026-06-15')).toMatchObject([
    { subjectId: site.id },
  ]);
  expect(await listEvents(company, 'from=2026-06-16')).toEqual([]);
});

test("another company's events are not listed", async ({ otherCompany, site }) => {
  expect(await listEvents(otherCompany, `subjectId=${site.id}`)).toEqual([]);
});
