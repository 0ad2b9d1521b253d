import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NewCompany } from '@crewstamp/core/office';
import { startSmtpInbox, type SmtpInbox } from '../../../dev/server/smtpInbox';
import type { ReadableClock } from '../clock';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { createHttpClient, type HttpClient } from '../httpClient';
import {
  startSmsGateway,
  startTileServer,
  type SmsGateway,
  type TileServer,
} from './loopbackServers';

export interface ServerOptions {
  /** Overrides environment variables. An empty value unsets one: `{ SMTP_URL: '' }`. */
  environment?: Record<string, string>;
  /** Points `SMS_URL` at `smsGateway`. */
  enableSms?: boolean;
}

/** The loopback services and the data directory that a server under test depends on. */
interface ServerInfrastructure {
  /** The address of `proxy`, which is also `PUBLIC_URL`. */
  url: string;
  /** A client without a bearer token. */
  http: HttpClient;
  proxy: FaultProxy;
  inbox: SmtpInbox;
  smsGateway: SmsGateway;
  tileServer: TileServer;
  dataDirectory: string;
  environment: Record<string, string>;
  close(): Promise<void>;
}

/** What `startFakeServer` and `startServerProcess` have in common. */
export interface TestServer extends ServerInfrastructure {
  clock: ReadableClock;
  runCreateCompany(company: NewCompany): Promise<{ companyId: string; setupUrl: string }>;
  runCreateApiKey(companyId: string): Promise<{ key: string }>;
}

export async function startInfrastructure(options: ServerOptions): Promise<ServerInfrastructure> {
  const [proxy, inbox, smsGateway, tileServer, dataDirectory] = await Promise.all([
    startFaultProxy(),
    startSmtpInbox(),
    startSmsGateway(),
    startTileServer(),
    mkdtemp(path.join(tmpdir(), 'crewstamp-test-')),
  ]);
  return {
    url: proxy.url,
    http: createHttpClient(proxy.url),
    proxy,
    inbox,
    smsGateway,
    tileServer,
    dataDirectory,
    environment: {
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: proxy.url,
      DATA_DIR: dataDirectory,
      SMTP_URL: inbox.url,
      SMS_URL: options.enableSms ? smsGateway.url : '',
      TILE_URL: `${tileServer.url}/{z}/{x}/{y}.png`,
      ...options.environment,
    },
    async close() {
      await Promise.all([proxy, inbox, smsGateway, tileServer].map((server) => server.close()));
      await rm(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
