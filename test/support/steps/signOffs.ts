import type { SignOffSubmission } from '@crewstamp/core';
import type { JobReport } from '@crewstamp/core/office';
import type { TestCompany, TestWorker } from '../company';
import { createJpeg } from './expenses';
import { readBody } from '../httpClient';
import { createId } from './punches';

/** Builds a signed sign-off that names one before photo. */
export function buildSignOff(
  workOrderId: string,
  overrides: Partial<SignOffSubmission> = {},
): SignOffSubmission {
  return {
    id: createId(),
    workOrderId,
    at: '2026-06-15T10:00:00.000Z',
    checklist: [
      { text: 'Wrap the desks', isDone: true },
      { text: 'Return the keys', isDone: false },
    ],
    notes: 'One desk was already scratched.',
    photos: [{ id: createId(), stage: 'Before' }],
    customerName: 'Aoife Byrne',
    signature: [
      [
        [100, 300],
        [300, 100],
        [500, 320],
      ],
    ],
    ...overrides,
  };
}

/** Submits `signOff` and uploads its photos. */
export async function deliverSignOff(
  { http }: Pick<TestWorker, 'http'>,
  signOff: SignOffSubmission,
): Promise<SignOffSubmission> {
  await readBody(http.post('/sign-offs', signOff));
  for (const { id } of signOff.photos) {
    await readBody(
      http.put(`/sign-offs/${signOff.id}/photos/${id}`, await createJpeg(), {
        'Content-Type': 'image/jpeg',
      }),
    );
  }
  return signOff;
}

export function fetchJobReport(
  { http }: Pick<TestCompany, 'http'>,
  jobId: string,
): Promise<JobReport> {
  return readBody(http.get<JobReport>(`/api/v1/jobs/${jobId}/report`));
}
