import { errorReplySchema, SECOND_MS, type FieldErrors } from '@crewstamp/core';
import type { AxiosResponse } from 'axios';

/** Only `Refused` says anything about the item that was sent. */
type FailureKind = 'Unreachable' | 'ServerBusy' | 'Unauthenticated' | 'DeviceRevoked' | 'Refused';

interface FailureDetails {
  /** The server's error code. Absent when something else answered, such as a proxy. */
  code?: string;
  fields?: FieldErrors;
  retryAfterMs?: number;
}

export class RequestFailure extends Error {
  readonly kind: FailureKind;
  readonly details: FailureDetails;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(`Request failed with kind=${kind}, code=${details.code ?? 'none'}`);
    this.kind = kind;
    this.details = details;
  }
}

export function isRequestFailure(error: unknown, kind: FailureKind): error is RequestFailure {
  return error instanceof RequestFailure && error.kind === kind;
}

function getFailureKind(status: number, code: string | undefined): FailureKind {
  if (status === 401) return 'Unauthenticated';
  if (code === 'DeviceRevoked') return 'DeviceRevoked';
  if (status === 408 || status === 429 || status >= 500) return 'ServerBusy';
  // Below 400, the reply is not ours: a captive portal answered.
  return status >= 400 ? 'Refused' : 'Unreachable';
}

/** Retry-After holds either seconds or an HTTP date. */
function parseRetryAfter(header: string, nowMs: number): number | undefined {
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return delayMs > 0 ? delayMs : undefined;
}

/** Classifies a response that is not the expected reply. */
export function toRequestFailure(response: AxiosResponse, nowMs: number): RequestFailure {
  const error = errorReplySchema.safeParse(response.data).data?.error;
  return new RequestFailure(getFailureKind(response.status, error?.code), {
    code: error?.code,
    fields: error?.fields as FieldErrors | undefined,
    retryAfterMs: parseRetryAfter(String(response.headers['retry-after']), nowMs),
  });
}
