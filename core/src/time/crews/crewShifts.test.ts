import { describe, expect, test } from 'vitest';
import { buildIn, buildOut, LEAD_NAME, parseTime } from '../../../../test/support/countedPunches';
import { deriveEntries } from '../entries/entries';
import type { CountedPunch } from '../punches/merge';

const BY_LEAD = { leadName: LEAD_NAME, workOrderId: 'order' };
const UNLINKED = { inPunchId: null };
const OWN_IN = buildIn('own', '07:58');
const LEAD_IN = buildIn('lead', '08:03', BY_LEAD);
const LEAD_OUT = buildOut('lead', '16:00', BY_LEAD);
const LEAD_DAY_WITH_BREAK = [
  LEAD_IN,
  buildOut('lead', '12:00', { ...BY_LEAD, reason: 'Break' }),
  buildIn('lead-resume', '12:30', { ...BY_LEAD, reason: 'Resume' }),
  buildOut('lead-resume', '16:00', BY_LEAD),
];

/** Formats each entry as `hh:mm-hh:mm`, followed by its flags. */
function describeEntries(...punches: CountedPunch[]): string[] {
  return deriveEntries(punches).map(({ startAt, endAt, flags }) =>
    [`${startAt.slice(11, 16)}-${endAt?.slice(11, 16) ?? ''}`, ...flags].join(' '),
  );
}

describe('nothing needs review when', () => {
  test('both clock the same arrival, and the earlier counts', () => {
    expect(describeEntries(OWN_IN, LEAD_IN)).toEqual(['07:58-']);
  });

  test.each(['15:55', '16:05'])('both clock the same departure, the member at %s', (time) => {
    expect(describeEntries(OWN_IN, LEAD_IN, LEAD_OUT, buildOut('own', time))).toEqual([
      `07:58-${time}`,
    ]);
  });

  test("the lead ends the member's own entry", () => {
    expect(describeEntries(OWN_IN, { ...LEAD_OUT, ...UNLINKED })).toEqual(['07:58-16:00']);
  });

  test.each(['lead', null])(
    "the member's Out with inPunchId %s ends the lead's entry",
    (inPunchId) => {
      expect(describeEntries(LEAD_IN, buildOut('own', '15:00', { inPunchId }))).toEqual([
        '08:03-15:00',
      ]);
    },
  );

  test("the lead's break falls inside the member's own In and Out", () => {
    expect(describeEntries(...LEAD_DAY_WITH_BREAK, OWN_IN, buildOut('own', '16:04'))).toEqual([
      '07:58-12:00',
      '12:30-16:04',
    ]);
  });

  test('both take the same break', () => {
    const ownDay = [
      OWN_IN,
      buildOut('own', '12:03', { reason: 'Break' }),
      buildIn('own-resume', '12:34', { reason: 'Resume' }),
      buildOut('own-resume', '16:04'),
    ];
    expect(describeEntries(...LEAD_DAY_WITH_BREAK, ...ownDay)).toEqual([
      '07:58-12:03',
      '12:30-16:04',
    ]);
  });
});

describe('the office reviews it when', () => {
  test.each(['12:00', '20:00'])("the member leaves at %s, hours from the lead's Out", (time) => {
    expect(describeEntries(OWN_IN, LEAD_IN, LEAD_OUT, buildOut('own', time))).toEqual([
      `07:58-${time} CrewConflict`,
    ]);
  });

  test.each([
    ['12:00', ['08:03-12:00 CrewConflict']],
    ['18:00', ['08:03-18:00 CrewConflict']],
    ['20:00', ['08:03-16:00', '20:00-20:00 MissingClockIn']],
  ])('a member whose phone says Off leaves at %s', (time, expected) => {
    expect(describeEntries(LEAD_IN, LEAD_OUT, buildOut('own', time, UNLINKED))).toEqual(expected);
  });

  test('the lead resumes work for a member who has left', () => {
    expect(describeEntries(...LEAD_DAY_WITH_BREAK, OWN_IN, buildOut('own', '11:00'))).toEqual([
      '07:58-11:00 CrewConflict',
      '12:30-16:00 CrewConflict',
    ]);
  });

  test.each(['10:00', '15:00'])("the member arrives at %s, hours after the lead's In", (time) => {
    const ownDay = [buildIn('own', time), buildOut('own', '16:00')];
    expect(describeEntries(LEAD_IN, LEAD_OUT, ...ownDay)).toEqual(['08:03-16:00 CrewConflict']);
  });

  test('the two arrivals are at different sites', () => {
    expect(describeEntries({ ...OWN_IN, siteId: 'B' }, LEAD_IN)).toEqual(['07:58- CrewConflict']);
  });

  test("the lead's Out and In leave a gap in the member's own day", () => {
    const leadDay = [
      LEAD_IN,
      buildOut('lead', '11:00', BY_LEAD),
      buildIn('next', '14:00', BY_LEAD),
    ];
    expect(describeEntries(...leadDay, OWN_IN, buildOut('own', '16:00'))).toEqual([
      '07:58-11:00 CrewConflict',
      '14:00-16:00',
    ]);
  });

  test("the lead's Out ends an entry of the previous evening", () => {
    const leadOut = buildOut('lead', '09:00', { ...BY_LEAD, ...UNLINKED });
    expect(describeEntries(buildIn('own', '2026-06-14T18:00Z'), leadOut)).toEqual([
      '18:00-09:00 CrewConflict',
    ]);
  });
});

test.each([
  ['08:00', ['08:00-', '08:03-16:00']],
  ['22:00', ['22:00- Overlap', '08:03-16:00 Overlap']],
])("an entry forgotten yesterday at %s is not joined to today's arrival", (time, expected) => {
  const forgottenIn = buildIn('own', `2026-06-14T${time}Z`);
  expect(describeEntries(forgottenIn, LEAD_IN, LEAD_OUT)).toEqual(expected);
});

test("reporting yesterday's end leaves today's crew entry open", () => {
  const claimedAt = parseTime('2026-06-14T17:00Z');
  const yesterday = [
    buildIn('own', '2026-06-14T08:00Z'),
    buildOut('own', '09:00', { reason: 'Forgot', claimedAt }),
  ];
  expect(describeEntries(...yesterday, LEAD_IN)).toEqual(['08:00-17:00 MissingClockOut', '08:03-']);
});

test("an entry names the lead for the lead's punch only, and takes the lead's order", () => {
  expect(deriveEntries([OWN_IN, LEAD_IN, LEAD_OUT])).toMatchObject([
    { inLeadName: null, outLeadName: LEAD_NAME, workOrderId: 'order' },
  ]);
});
