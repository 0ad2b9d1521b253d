import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { createApp } from '@crewstamp/backend/app';
import { createWebAppRouter } from '@crewstamp/backend/controllers/webApp';
import { expect } from 'vitest';
import { startLoopbackServer } from '../../support/servers/loopbackServers';
import { test as serverTest } from '../../support/serverTest';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const SCRIPT_NAME = `index-${'a'.repeat(32)}.js`;
const SCRIPT = 'console.log("app");';

const test = serverTest.extend<{
  getHeaders(url: string, headers?: Record<string, string>): Promise<object>;
}>({
  getHeaders: async ({ server }, provide) => {
    const buildDirectory = createTemporaryDirectory();
    writeFileSync(path.join(buildDirectory, 'index.html'), '<!doctype html>');
    writeFileSync(path.join(buildDirectory, SCRIPT_NAME), SCRIPT);
    writeFileSync(path.join(buildDirectory, `${SCRIPT_NAME}.br`), brotliCompressSync(SCRIPT));
    const webServer = await startLoopbackServer(
      createApp(server.context, createWebAppRouter(buildDirectory)),
    );
    await provide(async (url, headers) =>
      Object.fromEntries((await fetch(webServer.url + url, { headers })).headers),
    );
    await webServer.close();
  },
});

test.for(['/app', '/health', '/auth/set-password', '/unknown'])(
  '%s has the security headers',
  async (url, { getHeaders }) => {
    expect(await getHeaders(url)).toMatchObject({
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
  },
);

test.for([
  ['/me/state', 'no-store'],
  ['/auth/set-password', 'no-store'],
  [`/missing-${SCRIPT_NAME}`, 'no-store'],
  ['/office/people', 'no-cache'],
  [`/${SCRIPT_NAME}`, 'public, max-age=31536000, immutable'],
] as const)('%s has Cache-Control %s', async ([url, expected], { getHeaders, worker }) => {
  expect(await getHeaders(url, { Authorization: `Bearer ${worker.token}` })).toMatchObject({
    'cache-control': expected,
  });
});

test('a script is served from its precompressed file', async ({ getHeaders }) => {
  expect(await getHeaders(`/${SCRIPT_NAME}`, { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
    'content-encoding': 'br',
    vary: 'Accept-Encoding',
  });
});

test('a long JSON reply is compressed', async ({ getHeaders, company }) => {
  await Promise.all(Array.from({ length: 5 }, () => company.createSite()));
  const headers = {
    Authorization: `Bearer ${company.administrator.token}`,
    'Accept-Encoding': 'gzip',
  };
  expect(await getHeaders('/api/v1/sites', headers)).toMatchObject({ 'content-encoding': 'gzip' });
});
