import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../durations';
import { buildIn, buildOut, parseTime } from '../../../../test/support/countedPunches';
import { decidePunch, getClockState, sumWorkedMs } from './clockState';
import { deriveEntries } from '../entries/entries';

const IN_PUNCH = buildIn('a', '08:00');
const OPEN_ENTRIES = deriveEntries([IN_PUNCH]);
const CLOSED_ENTRIES = deriveEntries([IN_PUNCH, buildOut('a', '12:00')]);
const BREAK_ENTRIES = deriveEntries([IN_PUNCH, buildOut('a', '12:00', { reason: 'Break' })]);

function parseEpochMs(time: string): number {
  return Date.parse(parseTime(time));
}

describe('getClockState', () => {
  test.each([
    ['Off', 'without entries', [], '09:00'],
    ['ClockedIn', 'after an In', OPEN_ENTRIES, '09:00'],
    ['ClockedIn', 'days after an In', OPEN_ENTRIES, '2026-06-20T09:00Z'],
    ['Off', 'after an Out', CLOSED_ENTRIES, '12:10'],
    ['OnBreak', '120 minutes into a break', BREAK_ENTRIES, '14:00'],
    ['Off', 'over 120 minutes into a break', BREAK_ENTRIES, '14:00:01'],
  ])('is %s %s', (expected, _name, entries, time) => {
    expect(getClockState(entries, parseEpochMs(time)).status).toBe(expected);
  });

  test('is Off after "End day" in a break', () => {
    expect(getClockState(BREAK_ENTRIES, parseEpochMs('12:10'), 'a-out').status).toBe('Off');
  });
});

describe('decidePunch', () => {
  test.each([
    ['a first In', 'Record', [], buildIn('b', '08:00')],
    ['an immediate Out', 'Record', OPEN_ENTRIES, buildOut('a', '08:00:05')],
    ['an In right after an Out', 'Record', CLOSED_ENTRIES, buildIn('b', '12:00:05')],
    ['a repeated In', 'Merge', OPEN_ENTRIES, buildIn('b', '08:00:00.300')],
    ['a repeated Out', 'Merge', CLOSED_ENTRIES, buildOut('a', '12:00:30')],
    ['an In while clocked in', 'RefuseAlreadyIn', OPEN_ENTRIES, buildIn('b', '08:01:01')],
    [
      'an immediate In at another site',
      'RefuseAlreadyIn',
      OPEN_ENTRIES,
      buildIn('b', '08:00:05', { siteId: 'B' }),
    ],
    ['an Out while clocked out', 'RefuseAlreadyOut', CLOSED_ENTRIES, buildOut('a', '12:01:01')],
  ])('answers %s with %s', (_name, expected, entries, punch) => {
    expect(decidePunch(entries, punch).action).toBe(expected);
  });
});

describe('sumWorkedMs', () => {
  const midnightMs = parseEpochMs('00:00');

  test('counts a night shift from midnight', () => {
    const entries = deriveEntries([buildIn('a', '2026-06-14T22:00Z')]);
    expect(sumWorkedMs(entries, midnightMs, parseEpochMs('01:30'))).toBe(90 * MINUTE_MS);
  });

  test('floors each closed entry before adding', () => {
    const entries = deriveEntries([
      IN_PUNCH,
      buildOut('a', '08:01:50'),
      buildIn('b', '09:00'),
      buildOut('b', '09:01:50'),
    ]);
    expect(sumWorkedMs(entries, midnightMs, parseEpochMs('10:00'))).toBe(2 * MINUTE_MS);
  });

  test('ignores entries that ended before the range', () => {
    expect(sumWorkedMs(CLOSED_ENTRIES, parseEpochMs('13:00'), parseEpochMs('14:00'))).toBe(0);
  });
});
