import { TZDate } from '@date-fns/tz';
import { describe, expect, test } from 'vitest';
import { getElapsedMs, MINUTE_MS, toInstant } from '../../durations';
import { findGaps, type PayEntry, type PayInput } from './gaps';
import { calculatePay, NO_MINUTES, sumPayMinutes } from './minutes';
import { resolvePayRules, type PayPreset, type PayRules } from './rules';
import { findPayWarnings, getRequiredBreakMinutes } from './warnings';
import { createDayCalendar } from './workdays';

const TIME_ZONE = 'Europe/Berlin';
const BREAK = { outReason: 'Break' } as const;
const SITE_B = { siteId: 'B', outSiteId: 'B' };

function buildEntryBetween(
  startAt: string,
  endAt: string,
  overrides: Partial<PayEntry> = {},
): PayEntry {
  const minutes = Math.floor(getElapsedMs(startAt, endAt) / MINUTE_MS);
  return {
    id: startAt,
    startAt,
    endAt,
    minutes,
    siteId: 'A',
    outSiteId: 'A',
    outReason: null,
    ...overrides,
  };
}

/** `day` is a day of June 2026, which starts on a Monday. An hour of 24 or more is on the next day. */
function buildEntry(
  day: number,
  start: string,
  end: string,
  overrides?: Partial<PayEntry>,
): PayEntry {
  function getInstant(time: string): string {
    const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
    return toInstant(new TZDate(2026, 5, day, hours, minutes, seconds, TIME_ZONE).getTime());
  }
  return buildEntryBetween(getInstant(start), getInstant(end), overrides);
}

function buildDays(days: number[], start: string, end: string): PayEntry[] {
  return days.map((day) => buildEntry(day, start, end));
}

function buildInput(
  preset: PayPreset,
  entries: PayEntry[],
  overrides: Partial<PayRules> = {},
): PayInput {
  const rules = resolvePayRules({ preset, weekStartsOn: 1, ...overrides });
  return {
    entries,
    rules,
    travelMarks: [],
    workdays: createDayCalendar(TIME_ZONE, rules.workdayStartsAt),
  };
}

function expectMinutes(input: PayInput, expected: Partial<typeof NO_MINUTES>): void {
  const total = sumPayMinutes(calculatePay(input).map(({ minutes }) => minutes));
  expect(total).toEqual({ ...NO_MINUTES, ...expected });
}

describe('overtime', () => {
  test('US: weeks of 30 h and 50 h give 10 h of overtime', () => {
    const entries = [
      ...buildDays([1, 2, 3], '08:00', '18:00'),
      ...buildDays([8, 9, 10, 11, 12], '08:00', '18:00'),
    ];
    expectMinutes(buildInput('US', entries), { regularMinutes: 70 * 60, overtimeMinutes: 600 });
  });

  test('California: a 13 h day is 8 h regular, 4 h overtime and 1 h double', () => {
    expectMinutes(buildInput('California', [buildEntry(1, '06:00', '19:00')]), {
      regularMinutes: 480,
      overtimeMinutes: 240,
      doubleMinutes: 60,
    });
  });

  test('California: five 10 h days are 40 h regular and 10 h overtime', () => {
    expectMinutes(buildInput('California', buildDays([1, 2, 3, 4, 5], '08:00', '18:00')), {
      regularMinutes: 2400,
      overtimeMinutes: 600,
    });
  });

  test('California: the seventh day is overtime, and double after 8 h', () => {
    const entries = [
      ...buildDays([1, 2, 3, 4, 5, 6], '08:00', '10:00'),
      buildEntry(7, '08:00', '17:00'),
    ];
    expectMinutes(buildInput('California', entries), {
      regularMinutes: 720,
      overtimeMinutes: 480,
      doubleMinutes: 60,
    });
  });

  test('California: seven days across two workweeks have no seventh day', () => {
    expectMinutes(buildInput('California', buildDays([2, 3, 4, 5, 6, 7, 8], '08:00', '09:00')), {
      regularMinutes: 420,
    });
  });

  test('EU: there is overtime only once a weekly figure is set', () => {
    const entries = buildDays([1, 2, 3, 4, 5], '08:00', '18:00');
    expectMinutes(buildInput('EU', entries), { regularMinutes: 3000 });
    expectMinutes(buildInput('EU', entries, { weeklyOvertimeAfterMinutes: 2880 }), {
      regularMinutes: 2880,
      overtimeMinutes: 120,
    });
  });

  test('the minutes after the end of the workweek count in the next one', () => {
    const entries = [...buildDays([1, 2, 3, 4], '08:00', '18:00'), buildEntry(7, '22:00', '30:00')];
    expectMinutes(buildInput('US', entries), { regularMinutes: 46 * 60, overtimeMinutes: 120 });
  });

  test('the workweek starts on the day that the company sets', () => {
    expectMinutes(
      buildInput('US', buildDays([3, 4, 5, 6, 7], '08:00', '18:00'), { weekStartsOn: 0 }),
      { regularMinutes: 3000 },
    );
  });

  test('a workday that starts at noon keeps a night shift together', () => {
    const entries = [buildEntry(1, '20:00', '30:00')];
    expectMinutes(buildInput('California', entries), { regularMinutes: 600 });
    expectMinutes(buildInput('California', entries, { workdayStartsAt: '12:00' }), {
      regularMinutes: 480,
      overtimeMinutes: 120,
    });
  });

  test('no minute is lost when an entry is split in the middle of a minute', () => {
    expectMinutes(buildInput('US', [buildEntry(7, '23:58:30', '24:01:40')]), { regularMinutes: 3 });
  });

  test('the hour that the clocks repeat counts towards overtime', () => {
    const midnightToEight = buildEntryBetween(
      '2026-10-24T22:00:00.000Z',
      '2026-10-25T07:00:00.000Z',
    );
    expectMinutes(buildInput('California', [midnightToEight]), {
      regularMinutes: 480,
      overtimeMinutes: 60,
    });
  });
});

describe('breaks and travel', () => {
  const longGapEntries = [buildEntry(1, '08:00', '10:00'), buildEntry(1, '12:01', '13:01', SITE_B)];
  const travelMarks = [{ from: longGapEntries[0]!.endAt, to: longGapEntries[1]!.startAt }];

  test('US: 08:00 to 16:30 with breaks of 15 and 30 minutes is 8 h', () => {
    const entries = [
      buildEntry(1, '08:00', '10:00', BREAK),
      buildEntry(1, '10:15', '12:00', BREAK),
      buildEntry(1, '12:30', '16:30'),
    ];
    expectMinutes(buildInput('US', entries), { regularMinutes: 480, paidBreakMinutes: 15 });
  });

  test('US: 40 minutes between two sites are paid as travel', () => {
    const entries = [buildEntry(1, '08:00', '11:00'), buildEntry(1, '11:40', '16:00', SITE_B)];
    expectMinutes(buildInput('US', entries), { regularMinutes: 480, travelMinutes: 40 });
  });

  test('Plain pays neither breaks nor travel', () => {
    const entries = [
      buildEntry(1, '08:00', '09:00', BREAK),
      buildEntry(1, '09:10', '10:10'),
      buildEntry(1, '11:00', '12:00', SITE_B),
    ];
    expectMinutes(buildInput('Plain', entries), { regularMinutes: 180 });
  });

  test('paid travel counts towards overtime', () => {
    const entries = [buildEntry(1, '08:00', '12:00'), buildEntry(1, '13:00', '17:00', SITE_B)];
    expectMinutes(buildInput('California', entries), {
      regularMinutes: 480,
      overtimeMinutes: 60,
      travelMinutes: 60,
    });
  });

  test('a break between two sites is not travel', () => {
    const entries = [
      buildEntry(1, '08:00', '09:00', BREAK),
      buildEntry(1, '10:00', '11:00', SITE_B),
    ];
    expectMinutes(buildInput('US', entries), { regularMinutes: 120 });
  });

  test('a gap of 121 minutes between two sites is an unpaid gap', () => {
    expect(findGaps(buildInput('US', longGapEntries))[1]?.gap).toMatchObject({
      type: 'UnpaidGap',
      minutes: 121,
    });
  });

  test('a gap that is marked as travel is paid', () => {
    expectMinutes(
      { ...buildInput('US', longGapEntries), travelMarks },
      { regularMinutes: 301, travelMinutes: 121 },
    );
  });

  test('a gap that has grown beyond its mark is unpaid again', () => {
    const entries = [buildEntry(1, '08:00', '09:00'), longGapEntries[1]!];
    expectMinutes({ ...buildInput('US', entries), travelMarks }, { regularMinutes: 120 });
  });
});

describe('warnings', () => {
  test('EU: out at 22:00 and in at 07:00 is a rest that is 2 h short', () => {
    const entries = [buildEntry(1, '18:00', '22:00'), buildEntry(2, '07:00', '11:00')];
    expect(findPayWarnings(buildInput('EU', entries))).toEqual([
      { type: 'ShortRest', entryId: entries[1]!.id, minutes: 120 },
    ]);
  });

  test('EU: the pause of a split shift is not a short rest', () => {
    expect(
      findPayWarnings(
        buildInput('EU', [buildEntry(1, '06:00', '09:00'), buildEntry(1, '16:00', '19:00')]),
      ),
    ).toEqual([]);
  });

  test('EU: a break after midnight is not a short rest', () => {
    expect(
      findPayWarnings(
        buildInput('EU', [buildEntry(1, '22:00', '26:00', BREAK), buildEntry(2, '02:30', '06:00')]),
      ),
    ).toEqual([]);
  });

  test('EU: travel does not interrupt work without a break', () => {
    const entries = [buildEntry(1, '08:00', '11:00'), buildEntry(1, '11:30', '14:01', SITE_B)];
    expect(findPayWarnings(buildInput('EU', entries))).toMatchObject([
      { type: 'NoBreak', minutes: 361 },
    ]);
  });

  test.each([
    [360, 0],
    [361, 30],
    [541, 45],
  ])('Germany: %i minutes of work need %i minutes of breaks', (workMinutes, expected) => {
    expect(getRequiredBreakMinutes(buildInput('Germany', []).rules, workMinutes)).toBe(expected);
  });

  test('Germany: a pause of under 15 minutes does not count as a break', () => {
    const entries = [
      buildEntry(1, '08:00', '10:00', BREAK),
      buildEntry(1, '10:10', '12:00', BREAK),
      buildEntry(1, '12:20', '16:00'),
    ];
    expect(findPayWarnings(buildInput('Germany', entries))).toMatchObject([
      { type: 'ShortBreaks', minutes: 10 },
    ]);
  });
});
