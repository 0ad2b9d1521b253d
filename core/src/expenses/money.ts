import { data as currencies } from 'currency-codes';
import type { FieldError } from '../validation/fieldErrors';

// ISO 4217 exponents. Those of Intl differ for HUF, IDR and others.
const EXPONENTS = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES: readonly string[] = [...EXPONENTS.keys()];

type ParsedAmount = { amountMinor: number } | { error: FieldError };

export function isCurrencyCode(code: string): boolean {
  return EXPONENTS.has(code);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENTS.get(currency);
  if (exponent === undefined) throw new RangeError(`currency "${currency}" is not in ISO 4217`);
  return exponent;
}

/** Each notation captures the integer part, with its group separators, and the fraction. */
const NOTATIONS = [
  /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
];

/**
 * Parses a typed number with a decimal point or comma, without floating-point arithmetic. `value` is
 * that number times 10 to the power of `exponent`.
 */
export function parseFixedPoint(
  text: string,
  exponent: number,
): { value: number } | { error: FieldError } {
  const normalizedText = text.trim().replace(/[\s'’]/g, ' ');
  if (normalizedText === '') return { error: { code: 'Required' } };

  const readings = NOTATIONS.flatMap((notation) => {
    const [, integer, fraction = ''] = notation.exec(normalizedText) ?? [];
    return integer === undefined ? [] : { integer: integer.replace(/\D/g, ''), fraction };
  });
  const decimalReading = readings.find(({ fraction }) => fraction !== '');
  const wholeReading = readings.find(({ integer, fraction }) => integer !== '' && fraction === '');

  // "1,234" has both readings. Only an exponent of 0 or 3 selects one.
  if (decimalReading && wholeReading && exponent !== 0 && exponent !== 3) {
    return { error: { code: 'AmountAmbiguous' } };
  }
  const reading =
    exponent === 0 ? (wholeReading ?? decimalReading) : (decimalReading ?? wholeReading);
  if (!reading) return { error: { code: 'Invalid' } };
  if (/[1-9]/.test(reading.fraction.slice(exponent)))
    return { error: { code: 'TooManyDecimals', limit: exponent } };

  const value = Number(reading.integer + reading.fraction.slice(0, exponent).padEnd(exponent, '0'));
  return Number.isSafeInteger(value) ? { value } : { error: { code: 'AmountOutOfRange' } };
}

export function parseAmount(text: string, currency: string): ParsedAmount {
  const result = parseFixedPoint(text, getCurrencyExponent(currency));
  return 'error' in result ? result : { amountMinor: result.value };
}

/** Formats minor units as plain decimal text: 1250 EUR is "12.50". */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const unsigned =
    exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return amountMinor < 0 ? `-${unsigned}` : unsigned;
}
