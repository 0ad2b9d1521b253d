import * as z from 'zod/mini';
import type { FieldErrors } from './fieldErrors';

/** Every error code of the API, with its HTTP status and default message. */
export const API_ERRORS = {
  InvalidInput: [400, 'The request is not valid.'],
  InvalidJoinCode: [400, 'joinCode is unknown or has expired.'],
  InvalidGrant: [400, 'code is unknown, expired or used, or codeVerifier does not match it.'],
  InvalidImage: [400, 'The body is not a JPEG image within the limits.'],
  Unauthenticated: [401, 'The bearer token is missing, invalid or expired.'],
  InvalidCredentials: [401, 'email or password is incorrect.'],
  Forbidden: [403, 'This token is not permitted to perform the request.'],
  DeviceNotRegistered: [403, 'The device is not registered.'],
  DeviceRevoked: [403, 'The device has been revoked.'],
  DeviceMismatch: [403, 'installId does not belong to this device.'],
  NotFound: [404, 'The record or route does not exist.'],
  Conflict: [409, 'The request conflicts with an existing record.'],
  InvalidTransition: [409, 'The current status of the record does not permit this change.'],
  LastAdministrator: [409, 'A company must keep at least one active administrator.'],
  EntryLocked: [409, 'The time entry has been approved or exported.'],
  OverlapsApprovedTime: [409, 'The time entry overlaps approved time of the same person.'],
  ExpenseLocked: [409, 'Only a rejected expense can be submitted again.'],
  PhotosMissing: [409, 'The photos of the expense have not all arrived.'],
  NothingToBill: [409, 'The client has no unbilled approved time or expense up to this date.'],
  RateMissing: [409, 'Some approved time has no hourly rate.'],
  ChargesChanged: [409, 'The unbilled charges have changed. Request the preview again.'],
  StatementTooLong: [409, 'The statement has too many entries. Pass an earlier date as to.'],
  PayRulesMissing: [409, 'The company has no payRules.'],
  PayrollCodesMissing: [409, 'The company has no payrollCodes for this format.'],
  PayrollNumbersMissing: [409, 'The format requires a payrollNumber for each person.'],
  PeriodClosed: [409, 'A payroll batch has already closed these dates.'],
  PayloadTooLarge: [413, 'The request exceeds a size limit.'],
  RateLimited: [429, 'Too many requests. Retry after the Retry-After interval.'],
  InternalError: [500, 'The server failed to process the request.'],
  Unavailable: [503, 'The service is temporarily unavailable. Retry the request.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.optional(
      z.record(z.string(), z.object({ code: z.string(), limit: z.optional(z.number()) })),
    ),
  }),
});

export interface ErrorDetails {
  code: ApiErrorCode;
  message: string;
  fields?: FieldErrors;
}

export function isApiErrorCode(code: string | null): code is ApiErrorCode {
  return code !== null && Object.keys(API_ERRORS).includes(code);
}

/** Returns null when `body` is not one of the server's errors, such as a proxy's HTML page. */
export function parseErrorReply(body: unknown): ErrorDetails | null {
  const result = errorReplySchema.safeParse(body);
  return result.success && isApiErrorCode(result.data.error.code)
    ? (result.data.error as ErrorDetails)
    : null;
}
