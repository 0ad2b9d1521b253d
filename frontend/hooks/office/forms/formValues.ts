import { dateSchema, formatDecimalAmount, parseAmount, validateInput } from '@crewstamp/core';
import { localizeDecimal } from '../../../services/i18n/format';

/** Converts the text of an optional field. Blank text clears the value. */
export function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}

/** Parses a number with a decimal point or comma. Other text is returned for the schema to reject. */
export function parseDecimal(text: string): number | string {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : normalizedText;
}

/** Parses an optional amount to minor units. Other text is returned for the schema to reject. */
export function parseOptionalAmount(text: string, currency: string): number | string | null {
  if (text.trim() === '') return null;
  const result = parseAmount(text, currency);
  return 'error' in result ? text : result.amountMinor;
}

/** Returns the text of an amount field, with the decimal separator of `locale`. */
export function formatOptionalAmount(
  amountMinor: number | null,
  currency: string,
  locale: string,
): string {
  if (amountMinor === null) return '';
  return localizeDecimal(formatDecimalAmount(amountMinor, currency), locale);
}

/** Returns undefined unless `text`, from a field or the URL, is a valid `YYYY-MM-DD` date. */
export function parseDate(text: string | undefined): string | undefined {
  return validateInput(dateSchema, text).isValid ? text : undefined;
}
