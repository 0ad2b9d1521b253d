import type { Server } from 'node:http';
import { Router, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const PAGE_PATTERN = /^\/(app|office)(\/|$)/;
const METRO_PATH_PATTERN =
  /^\/(_expo|assets|icons|hot|message|symbolicate|open-stack-frame)(\/|$)|\.(bundle|map|ico|webmanifest)$/;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Replaces the service worker of an earlier `npm start` on this port, which would hide the dev app. */
const UNREGISTERING_SERVICE_WORKER = `
  skipWaiting();
  addEventListener('activate', async () => {
    await registration.unregister();
    for (const tab of await clients.matchAll()) tab.navigate(tab.url);
  });
`;

/** Sign-in returns only to `publicUrl`, so a page under the other loopback name could not sign in. */
function redirectLoopbackAlias(publicUrl: string): RequestHandler {
  const { hostname } = new URL(publicUrl);
  return (request, response, next) => {
    const isAlias =
      request.hostname !== hostname &&
      [request.hostname, hostname].every((name) => LOOPBACK_HOSTNAMES.includes(name));
    if (isAlias) response.redirect(publicUrl + request.originalUrl);
    else next();
  };
}

/** Serves the pages, bundles and hot-reload sockets of Metro on the origin of `server`. */
export function createMetroProxy(server: Server, metroUrl: string, publicUrl: string): Router {
  const proxy = createProxyMiddleware({
    target: metroUrl,
    pathFilter: (path) => PAGE_PATTERN.test(path) || METRO_PATH_PATTERN.test(path),
    on: {
      // Hot reloading evaluates code, which the production policy forbids.
      proxyRes: (_proxyResponse, _request, response) =>
        response.removeHeader('Content-Security-Policy'),
    },
  });
  server.on('upgrade', proxy.upgrade);

  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app'));
  router.get('/service-worker.js', (_request, response) =>
    response.type('js').send(UNREGISTERING_SERVICE_WORKER),
  );
  router.get(PAGE_PATTERN, redirectLoopbackAlias(publicUrl));
  router.use(proxy);
  return router;
}
