import type { FakeServer } from '../../support/servers/fakeServer';
import { readBody, type HttpClient, type HttpReply } from '../../support/httpClient';
import { createId } from '../../support/steps/punches';
import { test as serverTest } from '../../support/serverTest';

interface TestDeletionRequest {
  path: string;
  /** `http` defaults to the administrator's. */
  complete(http?: HttpClient): Promise<HttpReply>;
}

/** Adds `request`, an open deletion request of `worker`. */
export const test = serverTest.extend<{ request: TestDeletionRequest }>({
  request: async ({ company, worker }, provide) => {
    const id = createId();
    await readBody(worker.http.post('/deletion-requests', { id }));
    const path = `/api/v1/deletion-requests/${id}`;
    await provide({
      path,
      complete: (http = company.http) => http.patch(path, { status: 'Done' }),
    });
  },
});

/** Searches every table, so that a table added later cannot keep personal data unnoticed. */
export function listTablesContaining(
  { context: { database } }: FakeServer,
  value: string | number,
): string[] {
  return database
    .getRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
    .map(({ name }) => name)
    .filter((name) =>
      JSON.stringify(database.getRows(`SELECT * FROM ${name}`))
        .toLowerCase()
        .includes(String(value).toLowerCase()),
    );
}
