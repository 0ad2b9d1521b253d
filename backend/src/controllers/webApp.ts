import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts a 32-digit content hash in the name of each script and asset. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}[^/\\]*$/;

/** Serves the web build. The field app and the back office share one page and route in the browser. */
export function createWebAppRouter(buildDirectory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app'));
  router.get(['/app{/*path}', '/office{/*path}'], (request, _response, next) => {
    request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(buildDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        setHeaders(response, filePath) {
          const isImmutable = CONTENT_HASH_PATTERN.test(filePath);
          response.setHeader(
            'Cache-Control',
            isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  return router;
}
