import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildIn,
  buildOut,
  deliveryArbitrary,
  parseTime,
} from '../../../../test/support/countedPunches';
import { addToInstant, HOUR_MS } from '../../durations';
import { getClockState, sumWorkedMs } from '../punches/clockState';
import { findCorrectionErrors, type RecordedCorrection } from './corrections';
import { deriveEntries, traceEntries } from '../entries/entries';
import type { TimeEntry } from '../entries/schemas';
import type { CountedPunch } from '../punches/merge';
import { overlayPunches } from '../entries/overlay';

const SHIFT = [buildIn('a', '08:00'), buildOut('a', '16:00')];

/** Builds the office's correction of one entry of `punches`. Without `times` it voids the entry. */
function buildCorrection(
  punches: CountedPunch[],
  entryId: string,
  times?: [string, string],
  sequence = 1,
): RecordedCorrection {
  const trace = traceEntries(punches, []).find(({ entry }) => entry.id === entryId);
  const kind = times ? 'Amended' : 'Voided';
  return {
    id: `correction-${sequence}`,
    sequence,
    entryId,
    kind: trace ? kind : 'Added',
    before: trace?.entry ?? null,
    after: times ? { startAt: parseTime(times[0]), endAt: parseTime(times[1]), siteId: 'A' } : null,
    seenPunchTimes: trace?.punchTimes ?? [],
    seenCorrectionCount: 0,
    reason: 'Test',
    actorName: 'Office',
    at: parseTime('20:00'),
  };
}

test('an added entry needs no punches', () => {
  expect(deriveEntries([], [buildCorrection([], 'x', ['08:00', '09:30'])])).toMatchObject([
    { id: 'x', minutes: 90, correction: 'Added', flags: [] },
  ]);
});

test('an amendment supplies a missing In', () => {
  const punches = [buildOut('a', '16:00')];
  const correction = buildCorrection(punches, 'a-out', ['08:00', '16:00']);
  expect(deriveEntries(punches, [correction])).toMatchObject([{ minutes: 480, flags: [] }]);
});

test('voiding one of two overlapping entries clears the overlap of both', () => {
  const punches = [...SHIFT, buildIn('b', '09:00'), buildOut('b', '10:00')];
  expect(deriveEntries(punches, [buildCorrection(punches, 'b')])).toMatchObject([
    { minutes: 480, flags: [] },
    { minutes: 0, flags: [], correction: 'Voided' },
  ]);
});

test('a correction survives a late double tap that replaces the id of its entry', () => {
  const correction = buildCorrection(SHIFT, 'a', ['07:00', '16:00']);
  expect(deriveEntries([...SHIFT, buildIn('early', '07:59:30')], [correction])).toMatchObject([
    { id: 'early', minutes: 540, flags: [] },
  ]);
});

test.for([
  ['16:00:30', []],
  ['18:00', ['CorrectionConflict']],
] as const)('a late Out at %s on an entry closed at 16:00 gives flags %j', ([time, flags]) => {
  const punches = [buildIn('a', '08:00')];
  const correction = buildCorrection(punches, 'a', ['08:00', '16:00']);
  expect(deriveEntries([...punches, buildOut('a', time)], [correction])).toMatchObject([
    { minutes: 480, flags },
  ]);
});

test('a void does not hide the time of a punch that arrives later', () => {
  const correction = buildCorrection([buildOut('a', '16:00')], 'a-out');
  expect(deriveEntries(SHIFT, [correction])).toMatchObject([
    { minutes: 480, correction: null, flags: ['CorrectionConflict'] },
  ]);
});

test('merging an amended entry with a voided one needs review', () => {
  const punches = [...SHIFT, buildIn('b', '08:01:30'), buildOut('b', '16:00')];
  const corrections = [
    buildCorrection(punches, 'b', ['08:00', '16:00']),
    buildCorrection(punches, 'a', undefined, 2),
  ];
  expect(deriveEntries([...punches, buildIn('bridge', '08:00:45')], corrections)).toMatchObject([
    { minutes: 480, flags: ['CorrectionConflict'] },
  ]);
});

test('any order of punches and corrections gives the same entries, and drops no correction', () => {
  const property = fc.property(
    deliveryArbitrary,
    fc.nat(14),
    ({ punches, deliveredPunches }, seenCount) => {
      const seenPunches = deliveredPunches.slice(0, seenCount);
      const corrections = deriveEntries(seenPunches).map(({ id, startAt }, index) =>
        buildCorrection(
          seenPunches,
          id,
          index % 2 ? undefined : [startAt, addToInstant(startAt, HOUR_MS)],
          index,
        ),
      );
      const traces = traceEntries(deliveredPunches, [...corrections].reverse());
      expect(traces).toEqual(traceEntries(punches, corrections));
      expect(traces.flatMap((trace) => trace.corrections)).toHaveLength(corrections.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.for([
  ['06:00', '08:00', null],
  ['16:00', '20:00', null],
  ['07:00', '08:01', { endAt: { code: 'OverlapsTime' } }],
  ['15:59', '17:00', { startAt: { code: 'OverlapsTime' } }],
  ['18:00', '18:00', { endAt: { code: 'EndBeforeStart' } }],
  ['18:00', '20:01', { endAt: { code: 'InFuture' } }],
  ['21:00', '22:00', { startAt: { code: 'InFuture' } }],
  ['2026-06-13T06:00Z', '07:00', { endAt: { code: 'DurationTooLong', limit: 36 } }],
] as const)('beside a shift from 08:00 to 16:00, %s to %s gives %j', ([start, end, expected]) => {
  const times = { startAt: parseTime(start), endAt: parseTime(end) };
  expect(findCorrectionErrors(times, deriveEntries(SHIFT), Date.parse(parseTime('20:00')))).toEqual(
    expected,
  );
});

test('a clock-in on the phone does not overlap an entry that the office closed', () => {
  const punches = [buildIn('a', '08:00')];
  const serverEntries = deriveEntries(punches, [
    buildCorrection(punches, 'a', ['08:00', '12:00']),
  ]).map((entry): TimeEntry => ({ ...entry, userId: 'u', status: 'Approved', exported: false }));
  expect(overlayPunches('u', serverEntries, [...punches, buildIn('b', '13:00')])).toMatchObject([
    { id: 'a', minutes: 240, status: 'Approved' },
    { id: 'b', endAt: null, flags: [] },
  ]);
});

test("a voided entry adds nothing to the day's total", () => {
  const entries = deriveEntries(SHIFT, [buildCorrection(SHIFT, 'a')]);
  expect(sumWorkedMs(entries, 0, Date.parse(parseTime('20:00')))).toBe(0);
});

test('voiding the open entry sets the clock state to Off', () => {
  const punches = [buildIn('a', '08:00')];
  const entries = deriveEntries(punches, [buildCorrection(punches, 'a')]);
  expect(getClockState(entries, Date.parse(parseTime('09:00')))).toEqual({ status: 'Off' });
});
