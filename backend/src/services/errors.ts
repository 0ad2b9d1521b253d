import {
  API_ERRORS,
  describeFieldErrors,
  validateInput,
  type ApiErrorCode,
  type FieldErrorCode,
  type FieldErrors,
  type Schema,
  type ValidationResult,
} from '@crewstamp/core';

interface ApiErrorOptions {
  message?: string;
  fields?: FieldErrors;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal whose code, message and fields are safe to send to the caller. */
export class ApiError extends Error {
  readonly status: number;
  readonly fields?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ApiErrorCode,
    { message, fields, retryAfterSeconds, cause }: ApiErrorOptions = {},
  ) {
    const [status, defaultMessage] = API_ERRORS[code];
    super(message ?? (fields ? describeFieldErrors(fields) : defaultMessage), { cause });
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const ERROR_CODES_BY_FIELD_ERROR: Partial<Record<FieldErrorCode, ApiErrorCode>> = {
  NotFound: 'NotFound',
  AlreadyUsed: 'Conflict',
};

export function createFieldError(field: string, code: FieldErrorCode, limit?: number): ApiError {
  return new ApiError(ERROR_CODES_BY_FIELD_ERROR[code] ?? 'InvalidInput', {
    fields: { [field]: { code, limit } },
  });
}

export function assertNoFieldErrors(fields: FieldErrors | null): void {
  if (fields && Object.keys(fields).length > 0) throw new ApiError('InvalidInput', { fields });
}

/** Throws a 404 for a missing record. `field` names the body field that referred to it. */
export function requireRecord<Value>(record: Value | undefined, field?: string): Value {
  if (record !== undefined) return record;
  throw field ? createFieldError(field, 'NotFound') : new ApiError('NotFound');
}

/** Throws a 409 when `holder`, the record that has the value of `field`, is not the record `ownId`. */
export function assertUnique(
  field: string,
  holder: { id: string } | undefined,
  ownId: string,
): void {
  if (holder && holder.id !== ownId) throw createFieldError(field, 'AlreadyUsed');
}

export function requireValidValue<Value>(result: ValidationResult<Value>): Value {
  if (!result.isValid) throw new ApiError('InvalidInput', { fields: result.fields });
  return result.value;
}

export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  return requireValidValue(validateInput(schema, input));
}

/** True for a Node error whose `code` is one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
