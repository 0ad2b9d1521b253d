import { punchSchema, type PunchInput } from '@crewstamp/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { buildInPunch, buildOutPunch, createId } from '../../../test/support/steps/punches';
import { createEmptyRecords, type Queued } from '../store/records';
import { buildTimesheet } from './timesheet';

const SITE = { id: createId(), siteToken: 'token', lat: 0, lng: 0 };
// The clocks went back on the day before.
const NOW_MS = Date.parse('2026-10-26T12:00:00+01:00');

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

function buildShift(startAt: string, endAt: string): PunchInput[] {
  const inPunch = buildInPunch(SITE, startAt);
  return [inPunch, buildOutPunch(inPunch, endAt)];
}

function buildDays(punches: PunchInput[], verdict: Partial<Queued> = {}) {
  const records = createEmptyRecords(createId());
  for (const punch of punches.map((input) => punchSchema.parse(input))) {
    records.punches[punch.id] = {
      id: punch.id,
      createdAt: punch.at,
      syncState: 'Pending',
      rejection: null,
      punch,
      ...verdict,
    };
  }
  return buildTimesheet(records, NOW_MS);
}

test('the timesheet has 14 local days across a clock change', () => {
  const days = buildDays([]);
  expect(days).toHaveLength(14);
  expect(days[0]?.startAt).toBe('2026-10-25T23:00:00.000Z');
  expect(days[13]?.startAt).toBe('2026-10-12T22:00:00.000Z');
});

test('a night shift is listed under the date of its clock-in', () => {
  const days = buildDays(buildShift('2026-10-25T22:00:00+01:00', '2026-10-26T06:00:00+01:00'));
  expect(days[1]).toMatchObject({ totalMinutes: 480, entries: [{ endDayOffset: 1 }] });
});

test('an entry reports the clock change that it spans', () => {
  const days = buildDays(buildShift('2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00'));
  expect(days[2]?.entries).toMatchObject([{ minutes: 540, clockChangeMinutes: -60 }]);
});

test("a day's total adds the floored minutes of its entries", () => {
  const [today] = buildDays([
    ...buildShift('2026-10-26T07:00:00Z', '2026-10-26T07:10:50Z'),
    ...buildShift('2026-10-26T08:00:00Z', '2026-10-26T08:10:50Z'),
  ]);
  expect(today?.totalMinutes).toBe(20);
});

test('an open entry stays listed after 14 days', () => {
  const days = buildDays([buildInPunch(SITE, '2026-10-01T07:00:00Z')]);
  expect(days[14]?.entries).toMatchObject([{ flags: ['MissingClockOut'] }]);
});

test('a rejected punch is listed with its reason and makes no entry', () => {
  const rejection = { code: 'SiteInactive' };
  const [today] = buildDays([buildInPunch(SITE, '2026-10-26T07:00:00Z')], {
    syncState: 'Rejected',
    rejection,
  });
  expect(today).toMatchObject({ entries: [], rejectedPunches: [{ rejection }] });
});
