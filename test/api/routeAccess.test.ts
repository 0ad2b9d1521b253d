import type { Route } from '@crewstamp/backend/controllers/route';
import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { expect } from 'vitest';
import type { HttpClient } from '../support/httpClient';
import { createId } from '../support/punches';
import { test } from '../support/serverTest';

const PROTECTED_ROUTES = ROUTES.filter(({ access }) => access !== 'public');
const OFFICE_ROUTES = PROTECTED_ROUTES.filter(({ path }) => path.startsWith('/api/'));
const PHONE_ROUTES = PROTECTED_ROUTES.filter(
  ({ access }) => access === 'phone' || access === 'upload',
);

async function expectStatusOnAll(
  http: HttpClient,
  routes: Route[],
  expected: number,
): Promise<void> {
  expect(routes).not.toHaveLength(0);
  for (const { method, path } of routes) {
    const { status } = await http[method](path.replace(/:\w+/g, createId));
    expect(status, `${method} ${path}`).toBe(expected);
  }
}

test('every protected route refuses a request without a token', ({ server }) =>
  expectStatusOnAll(server.http, PROTECTED_ROUTES, 401));

test("a phone's token opens nothing in the office", ({ worker }) =>
  expectStatusOnAll(worker.http, OFFICE_ROUTES, 403));

test("an administrator's token opens no phone route", ({ company }) =>
  expectStatusOnAll(company.http, PHONE_ROUTES, 403));

test('an API key opens no phone route', async ({ company }) =>
  expectStatusOnAll((await company.createApiKey()).http, PHONE_ROUTES, 403));

test('a hand-over token reads nothing', ({ worker }) => {
  const phoneReads = PHONE_ROUTES.filter(({ method }) => method === 'get');
  return expectStatusOnAll(worker.handoverHttp, [...phoneReads, ...OFFICE_ROUTES], 403);
});
