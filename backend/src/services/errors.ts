import {
  API_ERRORS,
  describeFieldErrors,
  validateInput,
  type ApiErrorCode,
  type FieldErrorCode,
  type FieldErrors,
  type Schema,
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

export function createFieldError(field: string, code: FieldErrorCode): ApiError {
  return new ApiError(ERROR_CODES_BY_FIELD_ERROR[code] ?? 'InvalidInput', {
    fields: { [field]: { code } },
  });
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

export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = validateInput(schema, input);
  if (!result.isValid) throw new ApiError('InvalidInput', { fields: result.fields });
  return result.value;
}
