import type { MapBounds, MapFocus } from './types';

const METERS_PER_DEGREE = 111_320;
/** Keeps the surrounding streets in view when the map fits a single point. */
const MIN_AREA_RADIUS_M = 150;
const FIT_PADDING_RATIO = 0.2;
const MAX_MERCATOR_LATITUDE = 85;
const WORLD_BOUNDS: MapBounds = { west: -130, south: -40, east: 50, north: 65 };

/** Extends each side by `ratio` of the span. */
export function padBounds({ west, south, east, north }: MapBounds, ratio: number): MapBounds {
  const lngPadding = (east - west) * ratio;
  const latPadding = (north - south) * ratio;
  return {
    west: Math.max(west - lngPadding, -180),
    south: Math.max(south - latPadding, -MAX_MERCATOR_LATITUDE),
    east: Math.min(east + lngPadding, 180),
    north: Math.min(north + latPadding, MAX_MERCATOR_LATITUDE),
  };
}

function getAreaBounds({ lat, lng, radiusM = 0 }: MapFocus['areas'][number]): MapBounds {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  };
}

export function intersectsBounds(area: MapFocus['areas'][number], bounds: MapBounds): boolean {
  const { west, south, east, north } = getAreaBounds(area);
  return (
    east >= bounds.west && west <= bounds.east && north >= bounds.south && south <= bounds.north
  );
}

export function getEnclosingBounds(
  areas: MapFocus['areas'],
  minRadiusM = MIN_AREA_RADIUS_M,
): MapBounds {
  if (areas.length === 0) return WORLD_BOUNDS;
  const bounds = areas
    .map((area) => getAreaBounds({ ...area, radiusM: Math.max(area.radiusM ?? 0, minRadiusM) }))
    .reduce((left, right) => ({
      west: Math.min(left.west, right.west),
      south: Math.min(left.south, right.south),
      east: Math.max(left.east, right.east),
      north: Math.max(left.north, right.north),
    }));
  return padBounds(bounds, FIT_PADDING_RATIO);
}
