import type { ExpenseSubmission } from '@crewstamp/core';
import sharp from 'sharp';
import type { TestCompany, TestWorker } from '../company';
import { readBody } from '../httpClient';
import { createId } from './punches';

/** Builds a fuel receipt of 12.50 EUR that names one photo and is dated on `submittedAt`. */
export function buildExpense(
  clientId: string,
  submittedAt: string,
  overrides: Partial<ExpenseSubmission> = {},
): ExpenseSubmission {
  return {
    id: createId(),
    clientId,
    workOrderId: null,
    supplier: 'City Fuel',
    amountMinor: 1250,
    currency: 'EUR',
    date: submittedAt.slice(0, 10),
    category: 'Fuel',
    kind: 'Reimbursement',
    paidBy: null,
    note: null,
    photoIds: [createId()],
    submittedAt,
    revision: 1,
    ...overrides,
  };
}

export function createJpeg({ width = 600, height = 800, color = 'ivory' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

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

export async function createApprovedExpense(
  { http }: Pick<TestCompany, 'http'>,
  worker: TestWorker,
  expense: ExpenseSubmission,
): Promise<string> {
  await submitWithPhotos(worker, expense);
  await readBody(http.patch(`/api/v1/expenses/${expense.id}`, { status: 'Approved' }));
  return expense.id;
}
