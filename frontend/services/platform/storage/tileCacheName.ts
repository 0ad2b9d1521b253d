/** Names the map's tile cache: a directory under `Paths.cache`, or a browser's Cache Storage entry. */
export const TILE_CACHE_NAME = 'tiles';
