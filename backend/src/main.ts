import { once } from 'node:events';
import path from 'node:path';
import { SECOND_MS } from '@crewstamp/core';
import { createApp } from './app';
import { createWebAppRouter } from './controllers/webApp';
import { createHttpServer, drainServer } from './httpServer';
import { startBackgroundJobs } from './services/backgroundJobs';
import { createContext } from './services/context';
import { createExternalServices } from './services/external';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../frontend/dist');

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const context = createContext(settings, createExternalServices(settings));
  const server = createHttpServer(createApp(context, createWebAppRouter(WEB_BUILD_DIRECTORY)));
  await once(server.listen(settings.port, settings.host), 'listening');
  const stopBackgroundJobs = startBackgroundJobs(context);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info({ address: server.address(), publicUrl: settings.publicUrl }, 'listening');

  await stopSignal;
  context.logger.info('shutting down');
  await Promise.all([drainServer(server, SHUTDOWN_TIMEOUT_MS), stopBackgroundJobs()]);
  context.database.close();
  // A task thread whose client was disconnected would keep the process alive for minutes.
  setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
