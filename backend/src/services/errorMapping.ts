import { isTransientDatabaseError } from '../data/database';
import { InvalidCursorError } from '../data/pagination';
import { ApiError, createFieldError, hasErrorCode } from './errors';

const STORAGE_RETRY_SECONDS = 5;

function isDiskFullError(error: unknown): boolean {
  return hasErrorCode(error, 'ENOSPC', 'EDQUOT', 'EFBIG');
}

/** Converts anything that a service can throw into an error that reveals no internals. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidCursorError) return createFieldError('cursor', 'Invalid');
  if (isTransientDatabaseError(error) || isDiskFullError(error)) {
    return new ApiError('Unavailable', { retryAfterSeconds: STORAGE_RETRY_SECONDS, cause: error });
  }
  return new ApiError('InternalError', { cause: error });
}
