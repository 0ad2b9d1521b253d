import { MINUTE_MS, type TileCoordinates } from '@crewstamp/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../contexts/PlatformContext';
import { loadTile } from '../services/tiles/loadTile';
import { tileStorage } from '../services/tiles/tileStorage';

const MAX_CACHE_BYTES = 40_000_000;
const PRUNE_INTERVAL_MS = 2 * MINUTE_MS;

export interface TileLayer {
  /** Changes when the visible tiles must be loaded again. */
  key: string;
  urlTemplate: string;
  cachePath: string | undefined;
  isOnline: boolean;
  /** Resolves to a data URI. For Leaflet: `UrlTile` downloads to `cachePath` by itself. */
  loadTile: (tile: TileCoordinates) => Promise<string>;
}

/** Supplies a map's tiles, and keeps the device's tile cache in bounds while the map is shown. */
export function useTileLayer(tileKey: string | null): TileLayer {
  const { serverUrl, httpClient, network } = usePlatform();
  const [isOnline, setIsOnline] = useState(true);
  const [invalidTileCount, setInvalidTileCount] = useState(0);
  const urlTemplate = `${serverUrl}/tiles/{z}/{x}/{y}.png?key=${tileKey ?? ''}`;

  useEffect(() => network.subscribe(setIsOnline), [network]);

  useFocusEffect(
    useCallback(() => {
      function pruneCache(): void {
        tileStorage.prune(MAX_CACHE_BYTES).then(
          ({ invalidCount }) => setInvalidTileCount((count) => count + invalidCount),
          (error: unknown) => console.warn('Failed to prune the tile cache', error),
        );
      }
      pruneCache();
      const timer = setInterval(pruneCache, PRUNE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return {
    key: `${tileKey}:${isOnline}:${invalidTileCount}`,
    urlTemplate,
    cachePath: tileStorage.getDirectoryPath(),
    isOnline,
    loadTile: (tile) => loadTile(httpClient, urlTemplate, tile),
  };
}
