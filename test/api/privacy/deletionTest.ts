import type { HttpClient, HttpReply } from '../../support/httpClient';
import { requestDeletion } from '../../support/steps/privacy';
import { test as serverTest } from '../../support/serverTest';

interface TestDeletionRequest {
  path: string;
  /** `http` defaults to the administrator's. */
  complete(http?: HttpClient): Promise<HttpReply>;
}

/** Adds `request`, an open deletion request of `worker`. */
export const test = serverTest.extend<{ request: TestDeletionRequest }>({
  request: async ({ company, worker }, provide) => {
    const id = await requestDeletion(worker);
    const path = `/api/v1/deletion-requests/${id}`;
    await provide({
      path,
      complete: (http = company.http) => http.patch(path, { status: 'Done' }),
    });
  },
});
