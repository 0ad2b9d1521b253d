import { API_ERRORS, type ApiErrorCode, type FieldErrors } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { expect, test as baseTest } from 'vitest';
import { createTestCompany, type TestCompany, type TestWorker } from './company';
import { startFakeServer, type FakeServer, type FakeServerOptions } from './servers/fakeServer';
import type { HttpReply } from './httpClient';

interface ServerFixtures {
  /** Change it for a suite with `test.override({ serverOptions })`. */
  serverOptions: FakeServerOptions;
  server: FakeServer;
  company: TestCompany;
  otherCompany: TestCompany;
  site: OfficeSite;
  worker: TestWorker;
}

/** Vitest's `test`. Each test gets a new server, and only the fixtures that it names. */
export const test = baseTest.extend<ServerFixtures>({
  serverOptions: {},
  server: async ({ serverOptions }, provide) => {
    const server = await startFakeServer(serverOptions);
    await provide(server);
    await server.close();
  },
  company: async ({ server }, provide) => provide(await createTestCompany(server)),
  otherCompany: async ({ server }, provide) =>
    provide(await createTestCompany(server, { name: 'Bright Cleaners' })),
  site: async ({ company }, provide) => provide(await company.createSite()),
  worker: async ({ company }, provide) => provide(await company.createWorker()),
});

/** Asserts that `reply` is the API error `code`, with that code's HTTP status. */
export function expectApiError(
  { status, body }: HttpReply,
  code: ApiErrorCode,
  fields?: FieldErrors,
): void {
  expect({ status, body }).toMatchObject({
    status: API_ERRORS[code][0],
    body: { error: { code, ...(fields && { fields }) } },
  });
}
