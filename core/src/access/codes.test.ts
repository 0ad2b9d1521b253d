import { expect, test } from 'vitest';
import {
  deriveCodeChallenge,
  deriveDeviceCode,
  formatJoinQr,
  normalizeShortCode,
  parseJoinQr,
} from './codes';

test('a device code is the first 40 bits of the SHA-256 of the install id, in Crockford base32', () => {
  expect(deriveDeviceCode('ab'.repeat(32))).toBe('4WD42EYK');
});

test.each(['ab01-cd11', ' AB01 CD11 ', 'abOI–cdLl'])(
  'the typed code %j is AB01CD11',
  (typedCode) => {
    expect(normalizeShortCode(typedCode)).toBe('AB01CD11');
  },
);

test('a join QR code yields its join code', () => {
  expect(parseJoinQr(formatJoinQr('AB01CD11'))).toBe('AB01CD11');
});

test.each(['AB01CD11', 'site:AB01CD11', 'join:AB01CD11?server=other'])(
  '%j is not a join QR code',
  (text) => {
    expect(parseJoinQr(text)).toBeNull();
  },
);

test('the code challenge matches the example of RFC 7636', () => {
  expect(deriveCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});
