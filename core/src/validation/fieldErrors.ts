import type * as z from 'zod/mini';

const MAX_REPORTED_ISSUES = 100;

/** Stable codes, which the apps translate, with the wording that API replies use. */
export const FIELD_ERROR_MESSAGES = {
  Required: 'is required',
  Invalid: 'is not valid',
  InvalidEmail: 'must be an e-mail address',
  InvalidPhone: 'must be a phone number with its country code, such as +15551234567',
  InvalidInstant: 'must be an ISO 8601 date and time with an offset',
  InvalidDate: 'must be a date in the form YYYY-MM-DD',
  InvalidTimeZone: 'must be an IANA time zone, such as Europe/Berlin',
  InvalidCurrency: 'must be an ISO 4217 currency code',
  TooShort: 'must have at least {limit} characters',
  TooLong: 'must have at most {limit} characters',
  TooSmall: 'must be at least {limit}',
  TooLarge: 'must be at most {limit}',
  TooMany: 'must have at most {limit} items',
  AlreadyUsed: 'is already in use',
  NotFound: 'does not exist',
  Inactive: 'is deactivated',
  NotAssignable: 'must be a worker or a subcontractor',
  AlreadyOnJob: 'is already on this job',
  NotOnJob: 'must be on the crew of this job',
  EndBeforeStart: 'must be after the start',
  InFuture: 'must not be in the future',
  OverlapsTime: 'overlaps another time entry of this person',
  DurationTooLong: 'must be at most {limit} hours after the start',
  DateTooOld: 'must be at most {limit} days back',
  PayPeriodTooLong: 'must end a period of at most 31 days',
  AmountAmbiguous: 'could mean two amounts',
  AmountOutOfRange: 'must be between 0.01 and 99,999.99',
  TooManyDecimals: 'must have at most {limit} decimal places',
  InvalidRate: 'must be a decimal number above 0 with at most 4 decimal places, such as "0.725"',
  InvalidDistance: 'must be a number with at most 1 decimal place',
  DistanceOutOfRange: 'must give a distance between 0.1 and {limit} kilometres or miles',
  OdometerBackwards: 'must be greater than odometerStartTenths',
  NoMileageRate: 'has no mileage rate',
  PhotoRequired: 'must name at least one receipt photo',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERROR_MESSAGES;

export interface FieldError {
  code: FieldErrorCode;
  limit?: number;
}

/** Keyed by the dotted path of the field. */
export type FieldErrors = Record<string, FieldError>;

export type Schema<Output = unknown, Input = unknown> = z.ZodMiniType<Output, Input>;

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fields: FieldErrors };

/** A schema selects a specific code by using it as the message of a check. */
export function isFieldErrorCode(message: string): message is FieldErrorCode {
  return Object.keys(FIELD_ERROR_MESSAGES).includes(message);
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const isEmpty = issue.input === undefined || issue.input === null || issue.input === '';
  if (isEmpty) return { code: 'Required' };
  if (isFieldErrorCode(issue.message)) return { code: issue.message };
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return { code: 'Required' };
    return {
      code: issue.origin === 'string' ? 'TooShort' : 'TooSmall',
      limit: Number(issue.minimum),
    };
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'array') return { code: 'TooMany', limit };
    return { code: issue.origin === 'string' ? 'TooLong' : 'TooLarge', limit };
  }
  return { code: 'Invalid' };
}

/** Parses `input` and reports the first error of each field. Forms and the server both call it. */
export function validateInput<Value>(
  schema: Schema<Value>,
  input: unknown,
): ValidationResult<Value> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { isValid: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= toFieldError(issue);
  }
  return { isValid: false, fields };
}

export function describeFieldErrors(fields: FieldErrors): string {
  return Object.entries(fields)
    .map(
      ([path, { code, limit }]) =>
        `${path} ${FIELD_ERROR_MESSAGES[code].replace('{limit}', String(limit))}.`,
    )
    .join(' ');
}
