import { NATIVE_REDIRECT_URI } from '@crewstamp/core';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './controllers/errorHandler';
import { mountRoutes } from './controllers/mountRoutes';
import { createRequestLogger } from './controllers/requestLog';
import { ROUTES } from './controllers/routeTable';
import type { ServerContext } from './services/context';
import { ApiError } from './services/errors';

function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The QR decoder is WebAssembly, and photos are read and shown through blob: URLs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Browsers apply form-action to the redirect that follows the sign-in form.
        formAction: ["'self'", publicUrl, new URL(NATIVE_REDIRECT_URI).protocol],
        upgradeInsecureRequests: null,
      },
    },
    // The sign-in popup reports to its opener.
    crossOriginOpenerPolicy: false,
  });
}

/** `webApp` serves the field app and the back office. */
export function createApp(context: ServerContext, webApp?: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLogger(context.logger));
  app.use(createSecurityHeaders(context.settings.publicUrl));
  mountRoutes(app, context, ROUTES);
  if (webApp) app.use(webApp);
  app.use(() => {
    throw new ApiError('NotFound');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
