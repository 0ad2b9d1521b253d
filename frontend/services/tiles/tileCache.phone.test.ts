import { TILE_MAX_AGE_MS } from '@crewstamp/core';
import { File } from 'expo-file-system';
import { createNodeAxios } from '../../../test/support/httpClient';
import {
  startLoopbackServer,
  TILE_PNG,
  type LoopbackServer,
} from '../../../test/support/servers/loopbackServers';
import { system } from '../platform/system/system';
import { loadTile } from './loadTile';
import { tileStorage } from './tileStorage';

const TILE = { z: 12, x: 2200, y: 1343 };
const TILE_DATA_URI = `data:image/png;base64,${TILE_PNG.toString('base64')}`;

let server: LoopbackServer;
/** Null drops the connection. */
let responseBody: Buffer | string | null;
let requestCount: number;

function loadFromServer() {
  return loadTile(createNodeAxios({}), `${server.url}/{z}/{x}/{y}.png`, TILE);
}

/** Writes a file where `UrlTile` does. */
function writeNativeTile(content: Uint8Array | string) {
  const file = new File(`file://${tileStorage.getDirectoryPath()}/12/2200/1343`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

beforeAll(async () => {
  server = await startLoopbackServer((_request, response) => {
    requestCount += 1;
    if (responseBody === null) response.destroy();
    else response.end(responseBody);
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  responseBody = TILE_PNG;
  requestCount = 0;
  // The file times of expo-file-system's mock count up from 0.
  jest.spyOn(Date, 'now').mockReturnValue(0);
  await system.deleteAllFiles();
});

test('a viewed tile is downloaded once', async () => {
  await loadFromServer();
  expect(await loadFromServer()).toBe(TILE_DATA_URI);
  expect(requestCount).toBe(1);
});

test('an expired tile still shows when its download fails', async () => {
  await loadFromServer();
  jest.spyOn(Date, 'now').mockReturnValue(2 * TILE_MAX_AGE_MS);
  responseBody = null;
  expect(await loadFromServer()).toBe(TILE_DATA_URI);
  expect(requestCount).toBe(2);
});

test("a Wi-Fi portal's page is not stored as a tile", async () => {
  responseBody = '<html>Sign in to the network</html>';
  await expect(loadFromServer()).rejects.toThrow('not an image');
  expect(await tileStorage.read(TILE)).toBeNull();
});

test('pruning keeps a tile that UrlTile stored', async () => {
  const file = writeNativeTile(TILE_PNG);
  await tileStorage.prune(Infinity);
  expect(file.exists).toBe(true);
});

test.each(['{"error":{"code":"Unavailable"}}', ''])(
  'pruning deletes the error body %j that UrlTile stored',
  async (body) => {
    const file = writeNativeTile(body);
    expect(await tileStorage.prune(Infinity)).toEqual({ invalidCount: 1 });
    expect(file.exists).toBe(false);
  },
);

test('pruning evicts the oldest tiles beyond the size cap', async () => {
  const tiles = [3, 1, 2].map((x) => ({ ...TILE, x }));
  for (const tile of tiles) await tileStorage.write(tile, TILE_PNG);
  await tileStorage.prune(2 * TILE_PNG.length);
  const storedTiles = await Promise.all(tiles.map(tileStorage.read));
  expect(storedTiles.map(Boolean)).toEqual([false, true, true]);
});

test('wiping the device deletes the viewed tiles', async () => {
  await loadFromServer();
  await system.deleteAllFiles();
  expect(await tileStorage.read(TILE)).toBeNull();
});
