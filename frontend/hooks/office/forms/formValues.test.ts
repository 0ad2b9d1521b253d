import { expect, test } from 'vitest';
import { formatOptionalAmount, parseDecimal, parseOptionalAmount } from './formValues';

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

test.each([
  ['EUR', 'en-US', '485.00'],
  ['EUR', 'de-DE', '485,00'],
  ['KWD', 'de-DE', '48,500'],
  ['JPY', 'de-DE', '48500'],
])('an amount in %s is shown in %s as "%s", which parses back', (currency, locale, expected) => {
  expect(formatOptionalAmount(48500, currency, locale)).toBe(expected);
  expect(parseOptionalAmount(expected, currency)).toBe(48500);
});
