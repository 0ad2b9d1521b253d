import type { ExpenseSubmission } from '@crewstamp/core';
import sharp from 'sharp';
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
