// `npm run dev`: Metro, the dev server in front of it, and a watcher for core/.
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings } from '@crewstamp/backend/settings';
import getPort from 'get-port';
import { TEST_LOGINS } from '../demo/logins';
import { DEV_PATHS } from '../demoApi';
import { DEMO_DATA_DIRECTORY, DEV_DIRECTORY } from '../paths';
import { createProcessGroup, type ProcessGroup } from './processGroup';
import { waitForApp } from './readiness';
import { watchCore } from './watchCore';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const PUBLIC_DIRECTORY = 'generated/public';

const { resolve: resolveModule } = createRequire(import.meta.url);

function getLocalUrl(host: string | undefined, port: number): string {
  if (!host || WILDCARD_HOSTS.includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

function startMetro(group: ProcessGroup, port: number): void {
  // Expo refuses a public directory outside its project.
  cpSync(
    path.join(DEV_DIRECTORY, '../frontend/public'),
    path.join(DEV_DIRECTORY, PUBLIC_DIRECTORY),
    { recursive: true },
  );
  group.startNode(
    'Metro',
    [resolveModule('expo/bin/cli'), 'start', '--localhost', '--port', `${port}`],
    {
      cwd: DEV_DIRECTORY,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
        // Otherwise the first tap that opens a lazy screen waits seconds for Metro.
        EXPO_NO_METRO_LAZY: '1',
      },
    },
  );
}

function printAddresses(publicUrl: string): void {
  const logins = TEST_LOGINS.map(
    ({ role, email, password }) => `  ${role.padEnd(15)}${email.padEnd(23)}${password}`,
  );
  console.log(`
Crewstamp is ready.

  Field app      ${publicUrl}/app
  Back office    ${publicUrl}/office
  Inbox          ${publicUrl}${DEV_PATHS.inbox}

${logins.join('\n')}

Ctrl+C stops it. "npm run dev -- --reset" starts with new demo data.
`);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const { host, port: requestedPort } = readSettings(process.env);
  const port = await getPort({ host, port: requestedPort });
  if (requestedPort !== 0 && port !== requestedPort) {
    throw new Error(`Port ${requestedPort} is in use. Set PORT to another port.`);
  }
  const metroPort = await getPort({ host: '127.0.0.1' });
  const localUrl = getLocalUrl(process.env.HOST, port);
  const publicUrl = new URL(process.env.PUBLIC_URL || localUrl).origin;
  if (values.reset) rmSync(DEMO_DATA_DIRECTORY, { recursive: true, force: true });

  const group = createProcessGroup();
  watchCore(group.signal);
  startMetro(group, metroPort);
  group.startNode(
    'The server',
    [resolveModule('tsx/cli'), 'watch', '--clear-screen=false', 'dev/server/main.ts'],
    {
      cwd: path.dirname(DEV_DIRECTORY),
      env: {
        PORT: `${port}`,
        PUBLIC_URL: publicUrl,
        SMS_URL: localUrl + DEV_PATHS.sms,
        METRO_URL: `http://127.0.0.1:${metroPort}`,
      },
    },
  );

  console.log('Building the app. The first build takes about a minute.');
  await waitForApp(localUrl, group.signal);
  if (!group.signal.aborted) printAddresses(publicUrl);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
