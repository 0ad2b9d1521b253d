import * as z from 'zod/mini';
import type { Schema } from '../validation/fieldErrors';
import { createRequiredTextSchema, dateSchema } from '../validation/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().check(z.trim(), z.refine(isTimeZone, 'InvalidTimeZone'));
export const passwordSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH), z.maxLength(MAX_PASSWORD_LENGTH));
export const externalRefSchema = createRequiredTextSchema(100);

/** Yields E.164. */
export const phoneSchema = z.string().check(
  z.overwrite((phone) => phone.replace(/[\s()./-]/g, '').replace(/^00/, '+')),
  z.regex(/^\+[1-9]\d{6,14}$/, 'InvalidPhone'),
);

export const DATE_ORDERS = ['DayFirst', 'MonthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];
export const spreadsheetFormatSchema = z._default(z.enum(SPREADSHEET_FORMATS), 'csv');

/** Both dates are inclusive. */
export const periodShape = { from: dateSchema, to: dateSchema };

export const hasOrderedDates = z.refine<{ from: string; to: string }>(
  ({ from, to }) => from <= to,
  {
    path: ['to'],
    error: 'EndBeforeStart',
  },
);

/** Splits a query parameter at its commas, and validates the parts with `listSchema`. */
export function createCommaSeparatedSchema(
  listSchema: Schema<string[], string[]>,
): Schema<string[], string> {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => text.split(',')),
    ),
    listSchema,
  );
}
