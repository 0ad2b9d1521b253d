import fc from 'fast-check';

/** `FUZZ_SEED` and `FUZZ_SCALE` choose other values, and that many times more of them. */
export function getFuzzOptions(runCount: number): { seed: number; numRuns: number } {
  return {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1),
  };
}

const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString'];

function encodeCursor(text: string): string {
  return Buffer.from(text).toString('base64url');
}

export const badNumberArbitrary = fc.constantFrom(
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  -(2 ** 63),
  1e308,
  5e-324,
);

export const badDateArbitrary = fc.constantFrom(
  '0000-01-01',
  '1900-01-01',
  '1969-12-31',
  '2000-01-01',
  '2026-02-30',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
);

export const badTextArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...PROTOTYPE_KEYS,
      '',
      ' ',
      '\0',
      'abc\0def',
      '\ud800',
      'abc\udfff',
      'a\r\nb: c',
      '%',
      '%E0%A4',
      '"abc* OR (',
      "';--",
      '{{name}} $t(key)',
      '😀'.repeat(50),
      '9'.repeat(400),
      encodeCursor('id|\0'),
      encodeCursor('1e999|1e999'),
      encodeCursor('{}'),
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

export const badValueArbitrary: fc.Arbitrary<unknown> = fc.oneof(
  badTextArbitrary,
  badNumberArbitrary,
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], ['a', 'b']),
  fc.constantFrom(...PROTOTYPE_KEYS).map((key) => ({ [key]: { isPolluted: true } })),
  fc.jsonValue({ maxDepth: 2 }),
);
