import { DAY_MS, type ApiErrorCode } from '@crewstamp/core';
import { describe, expect } from 'vitest';
import { createTestCompany, type TestCompany, type TestWorker } from '../../support/company';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { createHttpClient } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

const EMPTY_BATCH = { sentAt: START_INSTANT, punches: [] };

describe.for<
  [string, ApiErrorCode, (company: TestCompany, worker: TestWorker) => Promise<unknown>]
>([
  ['sign-out', 'Unauthenticated', (_company, { http }) => http.post('/auth/sign-out')],
  [
    'a new password',
    'Unauthenticated',
    ({ http }, { id }) => http.patch(`/api/v1/people/${id}`, { password: 'a new password' }),
  ],
  [
    'deactivation',
    'Unauthenticated',
    ({ http }, { id }) => http.patch(`/api/v1/people/${id}`, { active: false }),
  ],
  ['revocation', 'DeviceRevoked', (company, { device }) => company.revokeDevice(device)],
])('after %s', ([_name, errorCode, endAccess]) => {
  test("the phone's token is refused at once", async ({ company, worker }) => {
    await endAccess(company, worker);
    expectApiError(await worker.http.post('/punches', EMPTY_BATCH), errorCode);
  });

  test('the hand-over token delivers punches, which need review', async ({
    company,
    worker,
    site,
  }) => {
    await endAccess(company, worker);
    const punch = buildInPunch(site, START_INSTANT);
    await worker.handoverHttp.post('/punches', { sentAt: START_INSTANT, punches: [punch] });
    const { body } = await company.http.get(`/api/v1/time-entries/${punch.id}`);
    expect(body).toMatchObject({ flags: ['HandedOver'], status: 'NeedsReview' });
  });
});

describe('the hand-over token', () => {
  test('ends when the phone reports an empty queue', async ({ worker }) => {
    await worker.handoverHttp.post('/auth/handover/complete');
    expectApiError(await worker.handoverHttp.post('/punches', EMPTY_BATCH), 'Unauthenticated');
  });

  test('ends when an administrator stops it', async ({ company, worker }) => {
    await company.http.post(`/api/v1/devices/${worker.device.id}/stop-handover`);
    expectApiError(await worker.handoverHttp.post('/punches', EMPTY_BATCH), 'Unauthenticated');
  });

  test('does not expire', async ({ server, worker }) => {
    server.clock.advance(400 * DAY_MS);
    expect((await worker.handoverHttp.post('/punches', EMPTY_BATCH)).status).toBe(200);
  });
});

describe("the phone's token", () => {
  test('expires after 30 days', async ({ server, worker }) => {
    server.clock.advance(30 * DAY_MS);
    expectApiError(await worker.http.get('/me/state'), 'Unauthenticated');
  });

  test('is renewed by syncing', async ({ server, worker }) => {
    server.clock.advance(29 * DAY_MS);
    const { token } = await worker.getState();
    server.clock.advance(29 * DAY_MS);
    expect((await createHttpClient(server.url, token).get('/me/state')).status).toBe(200);
  });

  test('stays invalid when a deactivated person is activated again', async ({
    company,
    worker,
  }) => {
    await company.http.patch(`/api/v1/people/${worker.id}`, { active: false });
    await company.http.patch(`/api/v1/people/${worker.id}`, { active: true });
    expectApiError(await worker.http.get('/me/state'), 'Unauthenticated');
  });

  test('is refused without its signature', async ({ server, worker }) => {
    const unsignedToken = worker.token.replace(/[^.]+$/, '');
    expectApiError(
      await createHttpClient(server.url, unsignedToken).get('/me/state'),
      'Unauthenticated',
    );
  });
});

describe('the back office', () => {
  test('does not admit a worker', async ({ server, company }) => {
    const { email, password } = await company.createPerson();
    expectApiError(
      await server.http.post('/api/v1/session', { email, password }),
      'InvalidCredentials',
    );
  });

  test('refuses a token after sign-out', async ({ company }) => {
    await company.http.delete('/api/v1/session');
    expectApiError(await company.http.get('/api/v1/people'), 'Unauthenticated');
  });

  test('refuses the token of a demoted administrator', async ({ company }) => {
    await company.createPerson({ role: 'Admin' });
    await company.http.patch(`/api/v1/people/${company.administrator.id}`, { role: 'Worker' });
    expectApiError(await company.http.get('/api/v1/people'), 'Unauthenticated');
  });

  test('asks an administrator of two companies to choose', async ({ server, company }) => {
    const { email, password } = company.administrator;
    const secondCompany = await createTestCompany(server, { adminEmail: email });
    const { body } = await server.http.post('/api/v1/session', { email, password });
    expect(body).toMatchObject({ companies: [{ id: company.id }, { id: secondCompany.id }] });
  });
});
