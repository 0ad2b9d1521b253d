import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { validateClaimedEnd } from './claimedEnd';

const START_AT = '2026-06-15T08:00:00+02:00';
const NOW_MS = Date.parse('2026-06-16T07:00:00+02:00');

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

test("the end is read in the phone's time zone", () => {
  const result = validateClaimedEnd({ date: '2026-06-15', time: '17:00' }, START_AT, NOW_MS);
  expect(result).toEqual({ isValid: true, value: '2026-06-15T15:00:00.000Z' });
});

test.each([
  ['', '17:00', 'date', 'Required'],
  ['2026-13-01', '17:00', 'date', 'InvalidDate'],
  ['2026-06-15', '', 'time', 'Required'],
  ['2026-06-15', '08:00', 'time', 'EndBeforeStart'],
  ['2026-06-16', '07:01', 'time', 'InFuture'],
])('date "%s" with time "%s" gives the %s the error %s', (date, time, field, code) => {
  const result = validateClaimedEnd({ date, time }, START_AT, NOW_MS);
  expect(result).toEqual({ isValid: false, fields: { [field]: { code } } });
});
