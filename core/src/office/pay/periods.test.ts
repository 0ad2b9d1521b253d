import { expect, test } from 'vitest';
import { getIsoWeek, getPayPeriod } from './periods';
import { resolvePayRules } from './rules';

test.each([
  ['Weekly', '2026-06-14', '2026-06-08', '2026-06-14'],
  ['Fortnightly', '2026-06-21', '2026-06-08', '2026-06-21'],
  ['Fortnightly', '2026-06-07', '2026-05-25', '2026-06-07'],
  ['TwiceMonthly', '2028-02-15', '2028-02-01', '2028-02-15'],
  ['TwiceMonthly', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['Monthly', '2026-12-31', '2026-12-01', '2026-12-31'],
] as const)('the %s period of %s runs from %s to %s', (payPeriod, date, from, to) => {
  const rules = resolvePayRules({
    preset: 'US',
    weekStartsOn: 1,
    payPeriod,
    fortnightStartDate: '2026-06-10',
  });
  expect(getPayPeriod(rules, date)).toEqual({ from, to });
});

test.each([
  ['2027-01-01', 53, 2026],
  ['2027-01-04', 1, 2027],
  ['2024-12-30', 1, 2025],
])('%s is in ISO week %i of %i', (date, week, year) => {
  expect(getIsoWeek(date)).toEqual({ week, year });
});
