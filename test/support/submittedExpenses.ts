import type { ExpenseSubmission } from '@crewstamp/core';
import type { TestWorker } from './company';
import { createJpeg } from './expenses';
import { readBody } from './httpClient';

let photoCount = 0;

/** Submits `expense` and uploads its photos. Unless `jpeg` is given, no two photos are equal. */
export async function submitWithPhotos(
  { http }: Pick<TestWorker, 'http'>,
  expense: ExpenseSubmission,
  jpeg?: Buffer,
): Promise<ExpenseSubmission> {
  await readBody(http.post('/expenses', expense));
  for (const photoId of expense.photoIds) {
    photoCount += 1;
    const body = jpeg ?? (await createJpeg({ width: 60 + photoCount, height: 80 }));
    await readBody(
      http.put(`/expenses/${expense.id}/photos/${photoId}`, body, { 'Content-Type': 'image/jpeg' }),
    );
  }
  return expense;
}
