import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildIn,
  buildOut,
  deliveryArbitrary,
  parseTime,
} from '../../../../test/support/countedPunches';
import { deriveEntries } from './entries';
import type { CountedPunch } from '../punches/merge';

function listFlags(...punches: CountedPunch[]): string[][] {
  return deriveEntries(punches).map(({ flags }) => flags);
}

test.each([
  ['2026-03-28T22:00+01:00', '2026-03-29T06:00+02:00', 420],
  ['2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00', 540],
  ['18:30', '2026-06-16T07:10Z', 760],
  ['08:00:50', '08:02:10', 1],
  ['08:00:00', '08:00:59.999', 0],
])('In %s and Out %s make one entry of %i minutes', (inTime, outTime, minutes) => {
  expect(deriveEntries([buildIn('a', inTime), buildOut('a', outTime)])).toMatchObject([
    { id: 'a', inPunchId: 'a', outPunchId: 'a-out', minutes, flags: [] },
  ]);
});

test('an Out that names a merged In closes the In that stayed', () => {
  const entries = deriveEntries([
    buildIn('a', '08:00'),
    buildIn('b', '08:00:30'),
    buildOut('b', '09:00'),
  ]);
  expect(entries).toMatchObject([{ id: 'a', minutes: 60, flags: [] }]);
});

test('a forgotten clock-out ends the entry at the claimed time', () => {
  const outPunch = buildOut('a', '22:00', { reason: 'Forgot', claimedAt: parseTime('16:00') });
  expect(deriveEntries([buildIn('a', '08:00'), outPunch])).toMatchObject([
    { endAt: parseTime('16:00'), minutes: 480 },
  ]);
});

test('any order and repetition of punches gives the same entries', () => {
  const property = fc.property(deliveryArbitrary, ({ punches, deliveredPunches }) => {
    expect(deriveEntries(deliveredPunches)).toEqual(deriveEntries(punches));
  });
  fc.assert(property, { seed: 1, numRuns: 4000 });
});

describe('flags', () => {
  test('an entry has the flags of both of its punches', () => {
    const inPunch = buildIn('a', '08:00', { flags: ['NoLocation'] });
    const outPunch = buildOut('a', '09:00', { flags: ['SyncedLate', 'NoLocation'] });
    expect(listFlags(inPunch, outPunch)).toEqual([['SyncedLate', 'NoLocation']]);
  });

  test('an Out before its In gives 0 minutes and ClockWrong', () => {
    expect(deriveEntries([buildIn('a', '08:00'), buildOut('a', '07:00')])).toMatchObject([
      { minutes: 0, flags: ['ClockWrong'] },
    ]);
  });

  test.each([
    ['16:00:00', []],
    ['16:00:01', ['MissingClockOut']],
  ])('an entry closed after %s has the flags %j', (outTime, expected) => {
    expect(listFlags(buildIn('a', '00:00'), buildOut('a', outTime))).toEqual([expected]);
  });

  test('an Out whose In has not arrived is MissingClockIn', () => {
    expect(deriveEntries([buildOut('a', '09:00')])).toMatchObject([
      { inPunchId: null, minutes: 0, flags: ['MissingClockIn'] },
    ]);
  });

  test('every entry that overlaps another is Overlap', () => {
    const shifts = [
      ['08:00', '16:00'],
      ['09:00', '10:00'],
      ['11:00', '12:00'],
      ['17:00', '18:00'],
    ] as const;
    const punches = shifts.flatMap(([start, end]) => [buildIn(start, start), buildOut(start, end)]);
    expect(listFlags(...punches)).toEqual([['Overlap'], ['Overlap'], ['Overlap'], []]);
  });

  test('of two Outs that name one In the earlier counts, with Overlap', () => {
    const punches = [
      buildIn('a', '08:00'),
      buildOut('a', '10:00', { id: 'later' }),
      buildOut('a', '09:00'),
    ];
    expect(deriveEntries(punches)).toMatchObject([{ minutes: 60, flags: ['Overlap'] }]);
  });

  test('a site switch at one instant is no overlap', () => {
    const punches = [
      buildIn('a', '08:00'),
      buildOut('a', '12:00'),
      buildIn('b', '12:00', { siteId: 'B' }),
    ];
    expect(listFlags(...punches)).toEqual([[], []]);
  });

  test.each([
    ['a break', 'Break', '14:00', 'A', []],
    ['a plain Out', null, '12:30', 'A', ['SelfReported']],
    ['a break of over 120 minutes', 'Break', '14:01', 'A', ['SelfReported']],
    ['a break at another site', 'Break', '12:30', 'B', ['SelfReported']],
  ] as const)('a Resume after %s', (_name, reason, resumeTime, siteId, expected) => {
    const resume = buildIn('b', resumeTime, { reason: 'Resume', siteId });
    expect(listFlags(buildIn('a', '08:00'), buildOut('a', '12:00', { reason }), resume)).toEqual([
      [],
      expected,
    ]);
  });
});
