import { timingSafeEqual } from 'node:crypto';
import { TILE_MAX_AGE_MS, type TileCoordinates } from '@crewstamp/core';
import { findSessionState } from '../data/access/sessions';
import { createTileKey } from './access/tokens';
import type { ServerContext } from './context';
import { ApiError } from './errors';
import { getTilePath, readTileFile, writeTileFile } from './external/tileFiles';
import { consumeRateLimit } from './rateLimits';

const SOURCE_RETRY_SECONDS = 30;

/** By file path. Concurrent requests for one tile share one read and one download. */
const pendingLoads = new Map<string, Promise<Buffer>>();

function isValidTileKey(context: ServerContext, key: string): boolean {
  const [sessionId = ''] = key.split('.');
  const actual = Buffer.from(key);
  const expected = Buffer.from(createTileKey(context, sessionId));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return false;

  const session = findSessionState(context.database, sessionId);
  if (!session?.signedIn || !session.userIsActive) return false;
  return session.deviceStatus ? session.deviceStatus === 'Registered' : session.role === 'Admin';
}

export async function authorizeTileKey(context: ServerContext, key: string): Promise<void> {
  if (!isValidTileKey(context, key)) {
    throw new ApiError('Unauthenticated', { message: 'key is missing, invalid or revoked.' });
  }
  await consumeRateLimit(context.rateLimiters.tilesPerKey, key);
}

async function loadTile(
  context: ServerContext,
  tile: TileCoordinates,
  filePath: string,
): Promise<Buffer> {
  const cached = await readTileFile(filePath);
  if (cached && context.getTime() - cached.fetchedAtMs < TILE_MAX_AGE_MS) return cached.image;

  try {
    const image = await context.tileSource.fetchTile(tile);
    await writeTileFile(filePath, { image, fetchedAtMs: context.getTime() }).catch(
      (error: unknown) => context.logger.warn({ err: error }, 'tile cache write failed'),
    );
    return image;
  } catch (cause) {
    if (cached) return cached.image;
    throw new ApiError('Unavailable', {
      message: 'The tile source is unavailable.',
      retryAfterSeconds: SOURCE_RETRY_SECONDS,
      cause,
    });
  }
}

/** Serves from the disk cache, and falls back to an expired tile while the source is down. */
export function getTile(context: ServerContext, tile: TileCoordinates): Promise<Buffer> {
  const filePath = getTilePath(context.settings.dataDirectory, tile);
  const load =
    pendingLoads.get(filePath) ??
    loadTile(context, tile, filePath).finally(() => pendingLoads.delete(filePath));
  pendingLoads.set(filePath, load);
  return load;
}
