import { expect, test } from 'vitest';
import { formatDecimalAmount, parseAmount } from './money';

test.each([
  ['12,50', 'EUR', 1250],
  ['12.50', 'EUR', 1250],
  ['12.5', 'EUR', 1250],
  [',5', 'EUR', 50],
  ['19.99', 'EUR', 1999],
  ['1.234,56', 'EUR', 123456],
  ['1,234.56', 'EUR', 123456],
  ['1\u202f234,56', 'EUR', 123456],
  ["1'234.56", 'CHF', 123456],
  ['1500', 'JPY', 1500],
  ['1,500', 'JPY', 1500],
  ['1.235', 'JOD', 1235],
  ['1500', 'HUF', 150000],
  ['1500', 'IDR', 150000],
])('%s %s is %i minor units', (text, currency, amountMinor) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinor });
});

test.each([
  ['1,234', 'EUR', 'AmountAmbiguous'],
  ['1.234', 'EUR', 'AmountAmbiguous'],
  ['1500.5', 'JPY', 'TooManyDecimals'],
  ['0.001', 'EUR', 'TooManyDecimals'],
  [' ', 'EUR', 'Required'],
  ['.', 'EUR', 'Invalid'],
  ['-5', 'EUR', 'Invalid'],
  ['1e3', 'EUR', 'Invalid'],
  ['1,2,3', 'EUR', 'Invalid'],
  ['99999999999999999999', 'EUR', 'AmountOutOfRange'],
])('%j %s is refused as %s', (text, currency, code) => {
  expect(parseAmount(text, currency)).toMatchObject({ error: { code } });
});

test.each([
  [1250, 'EUR', '12.50'],
  [-5, 'EUR', '-0.05'],
  [1500, 'JPY', '1500'],
  [1235, 'JOD', '1.235'],
])('%i minor units of %s are written %s', (amountMinor, currency, expected) => {
  expect(formatDecimalAmount(amountMinor, currency)).toBe(expected);
});
