import { readdir } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { pruneTileFiles } from '@crewstamp/backend/services/external/tileFiles';
import { createHttpTileSource } from '@crewstamp/backend/services/external/tileSource';
import { DAY_MS, SECOND_MS, TILE_MAX_AGE_MS } from '@crewstamp/core';
import type { OfficeSession } from '@crewstamp/core/office';
import { describe, expect, onTestFinished } from 'vitest';
import type { FakeServer } from '../support/servers/fakeServer';
import { createHttpClient, readBody, type HttpReply } from '../support/httpClient';
import { startLoopbackServer, TILE_PNG } from '../support/servers/loopbackServers';
import { expectApiError, test as serverTest } from '../support/serverTest';

interface TileFixtures {
  tileKey: string;
  getTile: (coordinates?: string, key?: string) => Promise<HttpReply>;
}

const TILE = '12/2200/1343';

const test = serverTest.extend<TileFixtures>({
  tileKey: async ({ worker }, provide) => provide((await worker.getState()).tileKey),
  getTile: ({ server, tileKey }, provide) =>
    provide((coordinates = TILE, key = tileKey) =>
      server.http.get(`/tiles/${coordinates}.png?key=${key}`),
    ),
});

test.override({ serverOptions: { environment: { LOG_LEVEL: 'silent' } } });

async function replaceSource(server: FakeServer, listener: RequestListener, timeoutMs?: number) {
  const source = await startLoopbackServer(listener);
  onTestFinished(source.close);
  server.context.tileSource = createHttpTileSource(
    { tileUrl: `${source.url}/{z}/{x}/{y}.png`, publicUrl: server.url },
    timeoutMs,
  );
}

function createResponder(status: number, contentType: string): RequestListener {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end('Access blocked');
}

describe('the tile key', () => {
  test('of a phone opens a tile', async ({ getTile }) => {
    const { headers, bytes } = await getTile();
    expect(headers['content-type']).toBe('image/png');
    expect(bytes).toEqual(TILE_PNG);
  });

  test('of an administrator opens a tile', async ({ company, getTile }) => {
    const { tileKey } = await readBody(company.http.get<OfficeSession>('/api/v1/session'));
    expect((await getTile(TILE, tileKey)).status).toBe(200);
  });

  test('is required', async ({ server, getTile }) => {
    expectApiError(await getTile(TILE, ''), 'Unauthenticated');
    expect(server.tileServer.requestedPaths).toEqual([]);
  });

  test('is refused with a wrong signature', async ({ tileKey, getTile }) => {
    expectApiError(await getTile(TILE, `${tileKey.slice(0, -8)}AAAAAAAA`), 'Unauthenticated');
  });

  test('opens no other route', async ({ server, tileKey }) => {
    expectApiError(await createHttpClient(server.url, tileKey).get('/sites'), 'Unauthenticated');
  });

  test('ends with sign-out', async ({ worker, getTile }) => {
    await readBody(worker.http.post('/auth/sign-out'));
    expectApiError(await getTile(), 'Unauthenticated');
  });

  test('ends when the device is revoked', async ({ company, worker, getTile }) => {
    await company.revokeDevice(worker.device);
    expectApiError(await getTile(), 'Unauthenticated');
  });

  test('ends when the person is deactivated', async ({ company, worker, getTile }) => {
    await readBody(company.http.patch(`/api/v1/people/${worker.id}`, { active: false }));
    expectApiError(await getTile(), 'Unauthenticated');
  });

  test('has its own rate limit', async ({ server, company, tileKey, getTile }) => {
    const { tilesPerKey } = server.context.rateLimiters;
    await tilesPerKey.consume(tileKey, tilesPerKey.points);
    const colleagueState = await (await company.createWorker()).getState();
    expectApiError(await getTile(), 'RateLimited');
    expect((await getTile(TILE, colleagueState.tileKey)).status).toBe(200);
  });
});

describe('tile coordinates', () => {
  test.for(['20/0/0', '2/4/0', '2/0/4'])('%s are not on the map', async (tile, { getTile }) => {
    expectApiError(await getTile(tile), 'NotFound');
  });

  test.for(['2/-1/0', '2/1.5/0', 'a/0/0'])('%s are invalid', async (tile, { getTile }) => {
    expectApiError(await getTile(tile), 'InvalidInput');
  });
});

describe('the tile source', () => {
  test('is told the name and address of the server', async ({ server, getTile }) => {
    let userAgent: string | undefined;
    await replaceSource(server, (request, response) => {
      userAgent = request.headers['user-agent'];
      response.end();
    });
    await getTile();
    expect(userAgent).toBe(`Crewstamp (+${server.url})`);
  });

  test('gets one request for concurrent views of a tile', async ({ server, getTile }) => {
    await Promise.all(Array.from({ length: 10 }, () => getTile()));
    expect(server.tileServer.requestedPaths).toEqual([`/${TILE}.png`]);
  });

  test('times out when it does not reply', async ({ server, getTile }) => {
    await replaceSource(server, () => undefined, 20);
    expectApiError(await getTile(), 'Unavailable');
  });
});

describe('the tile cache', () => {
  test('keeps a tile for at least 7 days', async ({ server, getTile }) => {
    await getTile();
    server.clock.advance(7 * DAY_MS);
    await getTile();
    expect(server.tileServer.requestedPaths).toHaveLength(1);
  });

  test('refreshes an expired tile', async ({ server, getTile }) => {
    await getTile();
    server.clock.advance(TILE_MAX_AGE_MS);
    await getTile();
    expect(server.tileServer.requestedPaths).toHaveLength(2);
  });

  test('serves an expired tile while the source is down', async ({ server, getTile }) => {
    await getTile();
    server.clock.advance(TILE_MAX_AGE_MS);
    await replaceSource(server, createResponder(502, 'text/plain'));
    expect((await getTile()).bytes).toEqual(TILE_PNG);
  });

  test.for([
    [403, 'image/png'],
    [200, 'text/html'],
  ] as const)('stores no %i reply of %s', async ([status, contentType], { server, getTile }) => {
    const { tileSource } = server.context;
    await replaceSource(server, createResponder(status, contentType));
    expectApiError(await getTile(), 'Unavailable');
    server.context.tileSource = tileSource;
    expect((await getTile()).bytes).toEqual(TILE_PNG);
  });

  test('evicts the oldest tiles beyond its size', async ({ server, getTile }) => {
    for (const tile of ['5/3/0', '5/1/0', '5/2/0']) {
      await getTile(tile);
      server.clock.advance(SECOND_MS);
    }
    await pruneTileFiles(server.dataDirectory, 2 * TILE_PNG.length);
    const fileNames = await readdir(path.join(server.dataDirectory, 'tiles'));
    expect(fileNames.sort()).toEqual(['5-1-0.png', '5-2-0.png']);
  });
});
