import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod/mini';
import { toApiError } from '../services/errorMapping';
import { ApiError } from '../services/errors';

/** The errors of Express and its body parsers. */
const clientErrorSchema = z.object({
  statusCode: z.number().check(z.gte(400), z.lt(500)),
  type: z.optional(z.string()),
  limit: z.optional(z.number()),
});

function convertError(error: unknown): ApiError {
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return toApiError(error);
  if (clientError.statusCode === 404) return new ApiError('NotFound');
  if (clientError.limit) {
    return new ApiError('PayloadTooLarge', {
      message: `The request body exceeds the limit of ${clientError.limit / 1e6} MB.`,
    });
  }
  const isInvalidJson = clientError.type === 'entity.parse.failed';
  return new ApiError('InvalidInput', {
    message: isInvalidJson ? 'The request body is not valid JSON.' : undefined,
  });
}

/** Logs `error`, sets the response's status and headers for it, and returns what may be shown. */
export function prepareErrorResponse(
  logger: Logger,
  error: unknown,
  request: Request,
  response: Response,
): ApiError {
  const apiError = convertError(error);
  // The route's pattern, because a URL can hold a code or a key.
  const details = { method: request.method, route: request.route?.path, code: apiError.code };
  if (apiError.status >= 500) logger.error({ ...details, err: apiError.cause }, 'request failed');
  else logger.debug(details, 'request refused');

  if (!response.headersSent) {
    response.status(apiError.status).setHeader('Cache-Control', 'no-store');
    if (apiError.retryAfterSeconds) response.setHeader('Retry-After', apiError.retryAfterSeconds);
  }
  return apiError;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, fields } = prepareErrorResponse(logger, error, request, response);
    if (response.headersSent) response.destroy();
    else response.type('json').json({ error: { code, message, fields } });
  };
}
