// The real server with stand-ins. dev/launcher/ starts it and restarts it on each change.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '@crewstamp/backend/app';
import { startBackgroundJobs } from '@crewstamp/backend/services/backgroundJobs';
import { createContext } from '@crewstamp/backend/services/context';
import { createExternalServices } from '@crewstamp/backend/services/external/index';
import { readSettings } from '@crewstamp/backend/settings';
import { MINUTE_MS } from '@crewstamp/core';
import { Router } from 'express';
import { advanceDemo, deleteOutdatedDemo } from '../demo';
import { DEMO_DATA_DIRECTORY } from '../paths';
import { createDemoRouter } from './demoRouter';
import { addDrawnFallback, drawnTileSource } from './drawnTiles';
import { createInboxRouter } from './inboxRouter';
import { createMetroProxy } from './metroProxy';
import { startSmtpInbox } from './smtpInbox';

const metroUrl = process.env.METRO_URL;
if (!metroUrl) throw new Error('METRO_URL is not set. Start this server with `npm run dev`.');

const inbox = createInboxRouter();
const smtpInbox = await startSmtpInbox(inbox.addMessage);
const settings = readSettings({
  LOG_LEVEL: 'warn',
  ...process.env,
  DATA_DIR: DEMO_DATA_DIRECTORY,
  SMTP_URL: smtpInbox.url,
});
const externalServices = createExternalServices(settings);
const tileSource =
  process.env.OFFLINE === '1' ? drawnTileSource : addDrawnFallback(externalServices.tileSource);

deleteOutdatedDemo(settings.dataDirectory);
const context = createContext(settings, { ...externalServices, tileSource });
const demo = await advanceDemo(context);
setInterval(() => advanceDemo(context).catch(console.error), MINUTE_MS);
startBackgroundJobs(context);

const server = createServer();
const webApp = Router().use(
  inbox.router,
  createDemoRouter(context, demo),
  createMetroProxy(server, metroUrl, settings.publicUrl),
);
server.on('request', createApp(context, webApp));
await once(server.listen(settings.port, settings.host), 'listening');
