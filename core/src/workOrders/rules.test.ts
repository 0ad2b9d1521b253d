import { expect, test } from 'vitest';
import { applyProgress, findOrderForClockIn, isWorkOrderVisible } from './rules';
import type { WorkOrder } from './schemas';

const DAY = { from: '2026-06-15T00:00:00.000Z', to: '2026-06-16T00:00:00.000Z' };
const ORDER: WorkOrder = {
  id: 'order',
  externalRef: null,
  siteId: 'A',
  clientId: 'client',
  assigneeId: 'user',
  title: 'Move',
  description: '',
  contactNotes: '',
  startAt: '2026-06-15T08:00:00.000Z',
  endAt: '2026-06-17T16:00:00.000Z',
  status: 'Assigned',
  cancelledAt: null,
  updatedAt: DAY.from,
};

test.each([
  ['Assigned', 'InProgress', 'InProgress'],
  ['InProgress', 'Completed', 'Completed'],
  ['Completed', 'InProgress', 'Completed'],
  ['Cancelled', 'Completed', 'Cancelled'],
] as const)('an order that is %s and is reported %s is %s', (status, reportedStatus, expected) => {
  expect(applyProgress(status, reportedStatus)).toBe(expected);
});

test('a cancelled order is visible for 24 hours', () => {
  expect(isWorkOrderVisible({ cancelledAt: DAY.from }, Date.parse(DAY.to) - 1)).toBe(true);
  expect(isWorkOrderVisible({ cancelledAt: DAY.from }, Date.parse(DAY.to))).toBe(false);
});

test('a clock-in attaches the only open order at that site on that day', () => {
  const orders: WorkOrder[] = [
    { ...ORDER, siteId: 'B' },
    { ...ORDER, status: 'Completed' },
    { ...ORDER, startAt: DAY.to },
    ORDER,
  ];
  expect(findOrderForClockIn(orders, 'A', DAY)).toBe(ORDER);
});

test('a clock-in attaches no order when two are open', () => {
  expect(findOrderForClockIn([ORDER, { ...ORDER, id: 'other' }], 'A', DAY)).toBeUndefined();
});
