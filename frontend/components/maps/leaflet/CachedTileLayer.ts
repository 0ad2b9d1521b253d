import { DomUtil, GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from 'react-leaflet';
import type { TileLayer } from '../../../hooks/useTileLayer';

class AsyncTileLayer extends GridLayer {
  constructor(private readonly loadTile: TileLayer['loadTile']) {
    // The zoom levels that a pinch passes through are not viewed, so they are not requested.
    super({ updateWhenZooming: false });
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const image = DomUtil.create('img');
    image.alt = '';
    // Leaflet keeps a failed tile hidden.
    const reportFailure = (): void => done(new Error(`Tile ${z}/${x}/${y} failed to load.`), image);
    image.onload = () => done(undefined, image);
    image.onerror = reportFailure;
    this.loadTile({ z, x, y }).then((dataUri) => {
      image.src = dataUri;
    }, reportFailure);
    return image;
  }
}

export function CachedTileLayer({ loadTile }: Pick<TileLayer, 'loadTile'>): null {
  const map = useMap();
  const loadCurrentTile = useEffectEvent(loadTile);
  useEffect(() => {
    const layer = new AsyncTileLayer((tile) => loadCurrentTile(tile)).addTo(map);
    return () => void layer.remove();
  }, [map]);
  return null;
}
