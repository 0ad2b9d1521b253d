import { cp } from 'node:fs/promises';
import { createApp } from '@crewstamp/backend/app';
import { openDatabase, type DatabaseSource } from '@crewstamp/backend/data/database';
import { createApiKey } from '@crewstamp/backend/services/access/apiKeys';
import { createOperatorCaller } from '@crewstamp/backend/services/callers';
import { createCompany } from '@crewstamp/backend/services/company/companies';
import { createContext, type ServerContext } from '@crewstamp/backend/services/context';
import {
  createExternalServices,
  type ExternalServices,
} from '@crewstamp/backend/services/external/index';
import { readSettings } from '@crewstamp/backend/settings';
import { createFrozenClock, type TestClock } from '../clock';
import { startLoopbackServer } from './loopbackServers';
import { startInfrastructure, type ServerOptions, type TestServer } from './testServer';

/** A Monday, 12:00 in Berlin. */
export const START_INSTANT = '2026-06-15T10:00:00.000Z';

export interface FakeServerOptions extends ServerOptions {
  services?: Partial<ExternalServices>;
  /** The server runs on a copy of this directory, and on its database file. */
  initialDataDirectory?: string;
}

export interface FakeServer extends TestServer {
  /** Stays at `START_INSTANT` until a test moves it. */
  clock: TestClock;
  context: ServerContext;
}

function serializeEmptyDatabase(): DatabaseSource {
  const database = openDatabase(':memory:');
  const source = database.getSource();
  database.close();
  return source;
}

/** Each server opens a copy, so the migrations run once per process. */
const EMPTY_DATABASE = serializeEmptyDatabase();

/**
 * Starts the real app in this process, on an in-memory database and without background jobs.
 * Jest cannot load the backend's ES modules; use `startServerProcess` there.
 */
export async function startFakeServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  const infrastructure = await startInfrastructure(options);
  const clock = createFrozenClock(START_INSTANT);
  const settings = readSettings({ LOG_LEVEL: 'error', ...infrastructure.environment });
  const services = {
    ...createExternalServices(settings),
    getTime: clock.getTime,
    ...options.services,
  };
  const { initialDataDirectory } = options;
  if (initialDataDirectory)
    await cp(initialDataDirectory, settings.dataDirectory, { recursive: true });
  const databaseSource = initialDataDirectory ? undefined : EMPTY_DATABASE;
  const context = createContext(settings, services, databaseSource);
  const appServer = await startLoopbackServer(createApp(context));
  infrastructure.proxy.setUpstreamUrl(appServer.url);

  return {
    ...infrastructure,
    clock,
    context,
    runCreateCompany: (company) => createCompany(context, company),
    runCreateApiKey: (companyId) =>
      createApiKey(context, createOperatorCaller(companyId), { name: 'Test', access: 'ReadWrite' }),
    async close() {
      await appServer.close();
      context.database.close();
      await infrastructure.close();
    },
  };
}
