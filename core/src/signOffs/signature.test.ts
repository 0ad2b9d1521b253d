import { expect, test } from 'vitest';
import {
  appendStroke,
  MAX_SIGNATURE_POINT_COUNT,
  SIGNATURE_HEIGHT,
  signatureSchema,
  toSignaturePath,
  toSignaturePoint,
  type SignaturePoint,
} from './signature';

const OVERLONG_STROKE = Array.from(
  { length: MAX_SIGNATURE_POINT_COUNT + 1 },
  (): SignaturePoint => [1, 1],
);

test('a position is scaled from the pad to the grid', () => {
  expect(toSignaturePoint(150, 50.1, 300)).toEqual([450, 150]);
});

test('a position outside the pad is clamped to its edge', () => {
  expect(toSignaturePoint(-20, 900, 300)).toEqual([0, SIGNATURE_HEIGHT]);
});

test('a signature with too many points is refused', () => {
  expect(signatureSchema.safeParse([OVERLONG_STROKE]).success).toBe(false);
});

test('drawing past the point limit leaves a valid signature', () => {
  const signature = appendStroke(appendStroke([], OVERLONG_STROKE), [[2, 2]]);
  expect(signatureSchema.safeParse(signature).success).toBe(true);
});

test('a tap is drawn as a segment without length', () => {
  expect(toSignaturePath([[[3, 4]]])).toBe('M3 4L3 4');
});
