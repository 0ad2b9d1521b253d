import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per request. URLs, headers and bodies hold secrets and positions, and are left out. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const details = {
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(details, response.writableEnded ? 'request completed' : 'request aborted');
    });
    next();
  };
}
