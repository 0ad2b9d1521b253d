import { PRESET_LIMITS } from '@crewstamp/core/office';
import { expect, test } from 'vitest';
import { parseLimitValues, toLimitValues } from './ruleValues';

const LIMITS = { ...PRESET_LIMITS.Germany, dailyOvertimeAfterMinutes: 510 };

test.for([
  ['en-US', '8.5'],
  ['de-DE', '8,5'],
] as const)('510 minutes are shown in %s as %s hours', ([locale, expected]) => {
  expect(toLimitValues(LIMITS, locale).dailyOvertimeAfterMinutes).toBe(expected);
});

test('values with a decimal comma parse to the original limits', () => {
  expect(parseLimitValues(toLimitValues(LIMITS, 'de-DE'))).toEqual(LIMITS);
});
