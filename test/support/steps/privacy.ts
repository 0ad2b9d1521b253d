import type { TestCompany, TestWorker } from '../company';
import { readBody } from '../httpClient';
import { createId } from './punches';

/** Resolves to the id that was sent. */
export async function requestDeletion({ http }: TestWorker): Promise<string> {
  const id = createId();
  await readBody(http.post('/deletion-requests', { id }));
  return id;
}

/** Sends a deletion request of `worker`, and completes it. */
export async function eraseWorker({ http }: TestCompany, worker: TestWorker): Promise<void> {
  const id = await requestDeletion(worker);
  await readBody(http.patch(`/api/v1/deletion-requests/${id}`, { status: 'Done' }));
}
