import fc from 'fast-check';
import { addToInstant, HOUR_MS, SECOND_MS, type CountedPunch, type Punch } from '@crewstamp/core';

type TestPunch = Punch & CountedPunch;

export const LEAD_NAME = 'Lena Fischer';

/** Expands `hh:mm` or `hh:mm:ss.sss` to an instant on 15 June 2026. A full instant is normalised. */
export function parseTime(time: string): string {
  return new Date(time.includes('T') ? time : `2026-06-15T${time}Z`).toISOString();
}

export function buildIn(id: string, time: string, overrides: Partial<TestPunch> = {}): TestPunch {
  return {
    id,
    type: 'In',
    method: 'QR',
    at: parseTime(time),
    siteId: 'A',
    workOrderId: null,
    lat: 0,
    lng: 0,
    accuracyM: null,
    siteToken: null,
    inPunchId: null,
    reason: null,
    claimedAt: null,
    note: null,
    mocked: false,
    locationDisabled: false,
    clockJumpedBack: false,
    flags: [],
    ...overrides,
  };
}

export function buildOut(
  inPunchId: string,
  time: string,
  overrides: Partial<TestPunch> = {},
): TestPunch {
  return buildIn(`${inPunchId}-out`, time, { type: 'Out', inPunchId, ...overrides });
}

function formatPunchId(index: number): string {
  return `00000000-0000-7000-8000-${String(index).padStart(12, '0')}`;
}

/** Clusters at the limits of the merge window, a break and an entry, with a few wrong clocks. */
const instantArbitrary = fc
  .tuple(
    fc.constantFrom(0, 0, 0, 1, 2, 4, 7, 9, 13, 16, 18, 21, 48, -9000, 9000),
    fc.constantFrom(0, 0, 30, 60, 61, 110, 600, 1000),
  )
  .map(([hours, seconds]) =>
    addToInstant(parseTime('06:00'), hours * HOUR_MS + seconds * SECOND_MS),
  );

/** One person's punches at sites `A` and `B`. They need not alternate, and an Out can name any In. */
const ownPunchesArbitrary: fc.Arbitrary<TestPunch[]> = fc
  .array(
    fc.record({
      isIn: fc.boolean(),
      at: instantArbitrary,
      siteId: fc.constantFrom('A', 'A', 'B'),
      inReason: fc.constantFrom(null, 'Resume'),
      outReason: fc.constantFrom(null, 'Break', 'Forgot'),
      inSelector: fc.nat(100),
    }),
    { minLength: 1, maxLength: 14, size: 'max' },
  )
  .map((drafts) => {
    const inIds = drafts.flatMap(({ isIn }, index) => (isIn ? [formatPunchId(index)] : []));
    const missingInId = formatPunchId(drafts.length);
    return drafts.map(({ isIn, at, siteId, inReason, outReason, inSelector }, index) => {
      const id = formatPunchId(index);
      if (isIn) return buildIn(id, at, { siteId, reason: inReason });
      const inPunchId = inIds[inSelector % (inIds.length + 1)] ?? missingInId;
      const claimedAt = outReason === 'Forgot' ? addToInstant(at, -7 * HOUR_MS) : null;
      return buildOut(inPunchId, at, { id, siteId, reason: outReason, claimedAt });
    });
  });

/** Some punches are the lead's, and some Outs name no In. */
const crewPunchesArbitrary = ownPunchesArbitrary.chain((punches) =>
  fc.tuple(
    ...punches.map((punch) =>
      fc
        .record({
          leadName: fc.constantFrom(null, LEAD_NAME),
          inPunchId: fc.constantFrom(punch.inPunchId, punch.inPunchId, null),
        })
        .map((overrides) => ({ ...punch, ...overrides })),
    ),
  ),
);

export const punchesArbitrary: fc.Arbitrary<TestPunch[]> = fc.oneof(
  ownPunchesArbitrary,
  crewPunchesArbitrary,
);

/** Yields punches, and the same punches in another order with some repeated. */
export const deliveryArbitrary = punchesArbitrary.chain((punches) =>
  fc
    .subarray(punches)
    .map((repeats) => [...punches, ...repeats])
    .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }))
    .map((deliveredPunches) => ({ punches, deliveredPunches })),
);
