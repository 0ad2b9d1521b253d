import Supercluster from 'supercluster';
import { intersectsBounds } from './bounds';
import type { MapMarker, MapViewport } from './types';

/** Up to this many markers in view are all drawn as pins. */
export const MAX_UNCLUSTERED_COUNT = 60;

interface MarkerCluster extends Omit<MapMarker, 'title' | 'label'> {
  markerCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

interface MarkerIndex {
  findVisible(viewport: MapViewport): { pins: MapMarker[]; clusters: MarkerCluster[] };
}

/** Limits what a renderer draws to what fits on the screen, however long `markers` is. */
export function createMarkerIndex(markers: readonly MapMarker[]): MarkerIndex {
  // A cluster's properties are those of its marker with the lowest index.
  type Properties = { marker: MapMarker; index: number };
  const clusterIndex = new Supercluster<Properties, Properties>({
    radius: 64,
    extent: 256,
    reduce(accumulated, properties) {
      if (properties.index < accumulated.index) Object.assign(accumulated, properties);
    },
  }).load(
    markers.map((marker, index) => ({
      type: 'Feature',
      properties: { marker, index },
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );

  return {
    findVisible({ bounds, zoom }) {
      const visibleMarkers = markers.filter((marker) => intersectsBounds(marker, bounds));
      if (visibleMarkers.length <= MAX_UNCLUSTERED_COUNT) {
        return { pins: visibleMarkers, clusters: [] };
      }

      const pins: MapMarker[] = [];
      const clusters: MarkerCluster[] = [];
      const { west, south, east, north } = bounds;
      const features = clusterIndex.getClusters([west, south, east, north], zoom);
      for (const { properties, geometry } of features) {
        if (!('cluster' in properties)) {
          pins.push(properties.marker);
          continue;
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        clusters.push({
          id: `cluster-${properties.cluster_id}`,
          lat,
          lng,
          tone: properties.marker.tone,
          markerCount: properties.point_count,
          expansionZoom: clusterIndex.getClusterExpansionZoom(properties.cluster_id),
        });
      }
      return { pins, clusters };
    },
  };
}
