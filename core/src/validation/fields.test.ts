import { expect, test } from 'vitest';
import { validateInput, type FieldError, type Schema } from './fieldErrors';
import {
  currencySchema,
  dateSchema,
  emailSchema,
  instantSchema,
  latitudeSchema,
  nameSchema,
} from './fields';

test.each<[string, string, Schema]>([
  ['2026-07-01T08:00:00+02:00', '2026-07-01T06:00:00.000Z', instantSchema],
  [' Maria@Example.com ', 'maria@example.com', emailSchema],
  ['eur', 'EUR', currencySchema],
])('%j is normalised to %j', (input, value, schema) => {
  expect(validateInput(schema, input)).toEqual({ isValid: true, value });
});

test.each<[unknown, FieldError, Schema]>([
  ['yesterday', { code: 'InvalidInstant' }, instantSchema],
  ['2026-07-01T08:00:00', { code: 'InvalidInstant' }, instantSchema],
  ['9999-12-31T23:00:00-10:00', { code: 'InvalidInstant' }, instantSchema],
  ['2026-02-30', { code: 'InvalidDate' }, dateSchema],
  ['maria', { code: 'InvalidEmail' }, emailSchema],
  ['EURO', { code: 'InvalidCurrency' }, currencySchema],
  ['  ', { code: 'Required' }, nameSchema],
  [91, { code: 'TooLarge', limit: 90 }, latitudeSchema],
])('%j is refused with %j', (input, error, schema) => {
  expect(validateInput(schema, input)).toEqual({ isValid: false, fields: { body: error } });
});
