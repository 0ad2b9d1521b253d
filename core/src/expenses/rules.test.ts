import { expect, test } from 'vitest';
import { findExpenseErrors, isExpenseEditable } from './rules';
import { SUBMITTED_EXPENSE_STATUSES } from './schemas';

// It is already 16 June in UTC.
const EXPENSE = {
  amountMinor: 1250,
  currency: 'EUR',
  date: '2026-06-15',
  kind: 'Reimbursement',
  paidBy: null,
  submittedAt: '2026-06-15T22:00:00-07:00',
} as const;

test.each([
  [1, 'EUR'],
  [9_999_999, 'EUR'],
  [99_999, 'JPY'],
  [10, 'JOD'],
])('%i minor units of %s are accepted', (amountMinor, currency) => {
  expect(findExpenseErrors({ ...EXPENSE, amountMinor, currency })).toEqual({});
});

test.each([
  [0, 'EUR'],
  [10_000_000, 'EUR'],
  [100_000, 'JPY'],
  [9, 'JOD'],
])('%i minor units of %s are out of range', (amountMinor, currency) => {
  expect(findExpenseErrors({ ...EXPENSE, amountMinor, currency })).toEqual({
    amountMinor: { code: 'AmountOutOfRange' },
  });
});

test('a receipt that is 90 days old is accepted', () => {
  expect(findExpenseErrors({ ...EXPENSE, date: '2026-03-17' })).toEqual({});
});

test('a receipt that is 91 days old is refused', () => {
  expect(findExpenseErrors({ ...EXPENSE, date: '2026-03-16' })).toEqual({
    date: { code: 'DateTooOld', limit: 90 },
  });
});

test("a receipt dated after the phone's date is refused", () => {
  expect(findExpenseErrors({ ...EXPENSE, date: '2026-06-16' })).toEqual({
    date: { code: 'InFuture' },
  });
});

test('an invoiceable expense must say who paid', () => {
  expect(findExpenseErrors({ ...EXPENSE, kind: 'Invoiceable' })).toEqual({
    paidBy: { code: 'Required' },
  });
});

test('only drafts and rejected expenses are editable', () => {
  const statuses = ['Draft', ...SUBMITTED_EXPENSE_STATUSES] as const;
  expect(statuses.filter(isExpenseEditable)).toEqual(['Draft', 'Rejected']);
});
