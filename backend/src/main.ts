import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { SECOND_MS } from '@crewstamp/core';
import { createApp } from './app';
import { createWebAppRouter } from './controllers/webApp';
import { startBackgroundJobs } from './services/backgroundJobs';
import { createContext } from './services/context';
import { createExternalServices } from './services/external';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
/**
 * Longer than the idle timeout of clients and proxies. With Node's 5 s, the timer can fire just after
 * a long commit and reset a connection whose next request is still unread.
 */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;
const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../frontend/dist');

/** Stops listening, and resolves when the running requests have been answered or have timed out. */
async function drainServer(server: Server): Promise<void> {
  // `close` alone leaves a keep-alive connection open when it is busy at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const context = createContext(settings, createExternalServices(settings));
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, createWebAppRouter(WEB_BUILD_DIRECTORY)),
  );
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopBackgroundJobs = startBackgroundJobs(context);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info({ address: server.address(), publicUrl: settings.publicUrl }, 'listening');

  await stopSignal;
  context.logger.info('shutting down');
  await Promise.all([drainServer(server), stopBackgroundJobs()]);
  context.database.close();
  // A task thread whose client was disconnected would keep the process alive for minutes.
  setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
