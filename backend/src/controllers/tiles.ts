import { MAX_TILE_ZOOM, SECOND_MS, TILE_MAX_AGE_MS } from '@crewstamp/core';
import * as z from 'zod/mini';
import { ApiError } from '../services/errors';
import { authorizeTileKey, getTile } from '../services/tiles';
import { defineRoute, type Route } from './route';

const indexSchema = z.pipe(z.coerce.number(), z.int().check(z.gte(0)));

export const tileRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tiles/:z/:x/:y.png',
    summary: 'Get a map tile',
    // A native tile layer cannot send headers, so `key` authorizes the request.
    access: 'public',
    params: z.object({ z: indexSchema, x: indexSchema, y: indexSchema }),
    query: z.object({ key: z._default(z.string(), '') }),
    produces: 'image/png',
    async handle({ context, params: tile, query, response }) {
      await authorizeTileKey(context, query.key);
      if (tile.z > MAX_TILE_ZOOM || Math.max(tile.x, tile.y) >= 2 ** tile.z) {
        throw new ApiError('NotFound', {
          message: `z must be at most ${MAX_TILE_ZOOM}, and x and y must be less than 2^z.`,
        });
      }
      const image = await getTile(context, tile);
      response
        .type('png')
        .set('Cache-Control', `private, max-age=${TILE_MAX_AGE_MS / SECOND_MS}`)
        .send(image);
    },
  }),
];
