import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { SECOND_MS } from '@crewstamp/core';
import { createApp } from './app';
import { createWebAppRouter } from './controllers/webApp';
import { startBackgroundJobs } from './services/backgroundJobs';
import { createContext } from './services/context';
import { createExternalServices } from './services/external';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
/**
 * Longer than the idle timeout of clients and proxies. With Node's 5 s, the timer can fire just after
 * a long commit and reset a connection whose next request is still unread.
 */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;
const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../frontend/dist');

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const context = createContext(settings, createExternalServices(settings));
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, createWebAppRouter(WEB_BUILD_DIRECTORY)),
  );
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopBackgroundJobs = startBackgroundJobs(context);
  context.logger.info({ address: server.address(), publicUrl: settings.publicUrl }, 'listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info('shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
  await stopBackgroundJobs();
  context.database.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
