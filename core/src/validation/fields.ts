import * as z from 'zod/mini';
import { toInstant } from '../durations';
import { isCurrencyCode } from '../expenses/money';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import type { Schema } from './fieldErrors';

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.maxLength(maxLength));
}

export function createRequiredTextSchema(maxLength: number): z.ZodMiniString<string> {
  return createTextSchema(maxLength).check(z.minLength(1));
}

/** Accepts a missing or null value, and yields null for both. */
export function defaultToNull<Inner extends Schema>(
  schema: Inner,
): z.ZodMiniDefault<z.ZodMiniNullable<Inner>> {
  return z._default(z.nullable(schema), null);
}

// Dates and instants are compared as strings, which requires a four-digit year in every zone.
const hasSupportedYear = z.regex(/^(19|2\d)\d\d-/, { abort: true });

export const idSchema = z.guid().check(z.toLowerCase());
export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const reasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);
export const dateSchema = z.iso.date({ error: 'InvalidDate', abort: true }).check(hasSupportedYear);

/** Keeps the sender's offset, so the first ten characters are the sender's calendar date. */
export const localInstantSchema = z.iso
  .datetime({ offset: true, error: 'InvalidInstant', abort: true })
  .check(hasSupportedYear);

/** Yields UTC with milliseconds. */
export const instantSchema = localInstantSchema.check(
  z.overwrite((instant) => toInstant(Date.parse(instant))),
);

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));
export const currencySchema = z
  .string()
  .check(z.trim(), z.toUpperCase(), z.refine(isCurrencyCode, 'InvalidCurrency'));
export const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, { abort: true }),
    z.regex(z.regexes.email, 'InvalidEmail'),
  );

export const idParamsSchema = z.object({ id: idSchema });

/** The reply of a route that has no result. A captive portal's 200 does not match it. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
