import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { HOUR_MS } from '@crewstamp/core';
import type { AuditEvent, Page } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { SITE_DEFAULTS, type TestCompany } from '../support/company';
import { buildCorrectedTime, sendCorrectionRequest } from '../support/corrections';
import { buildExpense } from '../support/expenses';
import { START_INSTANT } from '../support/fakeServer';
import { readBody } from '../support/httpClient';
import { FIRST_WEEK, getJuneTimes, punchShift, setPayRules } from '../support/payroll';
import { buildInPunch, buildOutPunch, createId } from '../support/punches';
import { test } from '../support/serverTest';
import { createDeviceIdentity } from '../support/signIn';
import { submitWithPhotos } from '../support/submittedExpenses';

/** Signing out changes no record of the company. */
const MUTATING_ROUTES = ROUTES.filter(
  ({ access }) => access === 'office' || access === 'administrator',
)
  .filter(({ method, path }) => method !== 'get' && path !== '/api/v1/session')
  .map(({ method, path }) => `${method} ${path}`);

async function listEvents(company: TestCompany, query = ''): Promise<AuditEvent[]> {
  return (
    await readBody(company.http.get<Page<AuditEvent>>(`/api/v1/audit-events?limit=500&${query}`))
  ).items;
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

test('every mutating office route records an event', async ({ server, company, site, worker }) => {
  const auditedRoutes: string[] = [];

  /** `id` replaces the parameter of `pattern`. */
  async function callRoute<Reply = { id: string }>(
    method: 'post' | 'put' | 'patch' | 'delete',
    pattern: string,
    { id = '', body }: { id?: string; body?: unknown } = {},
  ): Promise<Reply> {
    const eventCount = (await listEvents(company)).length;
    const path = `/api/v1/${pattern}`;
    const reply = await readBody(company.http[method]<Reply>(path.replace(/:\w+/, id), body));
    if ((await listEvents(company)).length > eventCount) auditedRoutes.push(`${method} ${path}`);
    return reply;
  }

  async function createAndChange(
    resource: string,
    input: object,
    change: object,
  ): Promise<{ id: string }> {
    const { id } = await callRoute('post', resource, { body: input });
    await callRoute('patch', `${resource}/:id`, { id, body: change });
    return { id };
  }

  async function createEntry(offsetMs: number): Promise<string> {
    const inPunch = buildInPunch(site, server.clock.getInstant(offsetMs));
    await worker.sendPunches([
      inPunch,
      buildOutPunch(inPunch, server.clock.getInstant(offsetMs + HOUR_MS)),
    ]);
    return inPunch.id;
  }

  const newName = { name: 'Renamed' };
  await callRoute('patch', 'company', { body: newName });
  await createAndChange('clients', { name: 'Contoso' }, newName);
  await callRoute('post', 'imports/:resource', {
    id: 'clients',
    body: Buffer.from('Name\nFabrikam\n'),
  });
  const newSite = await createAndChange(
    'sites',
    { ...SITE_DEFAULTS, clientId: site.clientId },
    newName,
  );
  await callRoute('post', 'sites/:id/replace-token', newSite);

  const person = await createAndChange(
    'people',
    { displayName: 'Ana', email: 'ana@example.com', role: 'Worker' },
    { payrollNumber: '7' },
  );
  await callRoute('post', 'people/:id/invitation', person);
  await callRoute('post', 'people/:id/invitation-letter', person);

  const device = await createAndChange('devices', { code: createDeviceIdentity().code }, newName);
  await callRoute('post', 'devices/:id/stop-handover', device);
  const { joinCode } = await callRoute<{ joinCode: string }>('post', 'join-code');
  await readBody(
    server.http.post('/device/join', { ...createDeviceIdentity(), joinCode, name: 'Van' }),
  );
  const pendingDevices = await readBody(
    company.http.get<Page<{ id: string }>>('/api/v1/devices?status=Pending'),
  );
  await callRoute('post', 'devices/approve', {
    body: { ids: pendingDevices.items.map(({ id }) => id) },
  });

  const order = {
    siteId: site.id,
    title: 'Move',
    startAt: START_INSTANT,
    endAt: server.clock.getInstant(HOUR_MS),
  };
  await createAndChange('work-orders', { ...order, assigneeId: worker.id }, { title: 'Clean' });
  await createAndChange('jobs', { ...order, assigneeIds: [worker.id] }, { title: 'Clean' });

  const punch = buildInPunch(site, START_INSTANT, { siteToken: 'unknown' });
  await worker.sendPunches([punch]);
  await callRoute('post', 'rejected-punches/:id/reinstate', punch);

  const correction = {
    siteId: site.id,
    startAt: server.clock.getInstant(-3 * HOUR_MS),
    endAt: server.clock.getInstant(-2 * HOUR_MS),
    reason: 'Flat battery',
  };
  const entry = await callRoute('post', 'time-entries', {
    body: { ...correction, userId: worker.id },
  });
  await callRoute('post', 'time-entries/:id/amend', {
    id: entry.id,
    body: { ...correction, endAt: server.clock.getInstant(-HOUR_MS) },
  });
  await callRoute('post', 'time-entries/:id/void', { id: entry.id, body: { reason: 'Wrong day' } });
  await callRoute('patch', 'time-entries/:id', {
    id: await createEntry(-24 * HOUR_MS),
    body: { status: 'Approved' },
  });
  await callRoute('post', 'time-entries/approvals', {
    body: { entries: [{ id: await createEntry(-48 * HOUR_MS) }] },
  });

  const missedTime = buildCorrectedTime(site, '08:00', '09:00');
  const decision = { action: 'Reject', reason: 'Day off' };
  await callRoute('post', 'review-items/decision', {
    body: {
      item: { kind: 'Request', id: await sendCorrectionRequest(worker, missedTime) },
      decision,
    },
  });
  await callRoute('post', 'review-items/decisions', {
    body: { items: [{ kind: 'Entry', id: await createEntry(-72 * HOUR_MS) }], decision },
  });
  await callRoute('post', 'correction-requests/:id/amend', {
    id: await sendCorrectionRequest(worker, missedTime),
    body: missedTime,
  });

  const expense = await submitWithPhotos(worker, buildExpense(site.clientId, START_INSTANT));
  await callRoute('patch', 'expenses/:id', { id: expense.id, body: { status: 'Approved' } });
  await callRoute('post', 'expenses/decisions', {
    body: { expenses: [expense], status: 'Rejected', reason: 'Blurred' },
  });

  await callRoute('patch', 'clients/:id', { id: site.clientId, body: { hourlyRateMinor: 4000 } });
  await callRoute('patch', 'billing/settings', { body: { dueDays: 14 } });
  await callRoute('post', 'statements', { body: { clientId: site.clientId } });

  await setPayRules(company, { preset: 'US' });
  await punchShift(worker, site, getJuneTimes(1, '08:00', '10:00'));
  await callRoute('put', 'time-entries/:id/travel', {
    id: await punchShift(worker, await company.createSite(), getJuneTimes(1, '13:00', '15:00')),
    body: { isTravel: true },
  });
  await callRoute('post', 'timesheets/approve-clean', { body: FIRST_WEEK });
  await callRoute('post', 'payroll-batches', { body: FIRST_WEEK });

  const mileageRate = await callRoute('post', 'mileage-rates', {
    body: { validFrom: '2026-01-01', unit: 'km', rate: '0.30' },
  });
  await callRoute('delete', 'mileage-rates/:id', mileageRate);

  const apiKey = await callRoute('post', 'api-keys', { body: { name: 'Payroll' } });
  await callRoute('post', 'api-keys/:id/revoke', apiKey);
  const webhook = await createAndChange('webhooks', { url: server.url }, { active: false });
  const delivery = await callRoute('post', 'webhooks/:id/test', webhook);
  await callRoute('post', 'webhook-deliveries/:id/resend', delivery);
  await callRoute('delete', 'webhooks/:id', webhook);

  const request = { id: createId() };
  await readBody(worker.http.post('/deletion-requests', request));
  await callRoute('patch', 'deletion-requests/:id', { ...request, body: { status: 'Done' } });

  expect(
    MUTATING_ROUTES.filter((route) => !auditedRoutes.includes(route)),
    'Routes that recorded no event, or that this test does not call',
  ).toEqual([]);
});
