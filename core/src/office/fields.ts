import * as z from 'zod/mini';
import { createRequiredTextSchema } from '../validation/fields';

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
