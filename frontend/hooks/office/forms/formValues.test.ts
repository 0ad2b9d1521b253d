import { expect, test } from 'vitest';
import { parseDecimal } from './formValues';

test.each([
  ['40.7', 40.7],
  [' 40,7 ', 40.7],
  ['−74', -74],
])('"%s" is parsed as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '0x10', '1e3', '40.7, -74'])('"%s" is not parsed as a number', (text) => {
  expect(parseDecimal(text)).toBeTypeOf('string');
});
