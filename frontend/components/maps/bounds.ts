import type { Coordinates } from '@crewstamp/core';
import type { MapArea, MapBounds } from './types';

const METERS_PER_DEGREE = 111_320;
/** Keeps the surrounding streets in view when the map fits a single point. */
const MIN_AREA_RADIUS_M = 150;
const FIT_PADDING_RATIO = 0.12;
const MAX_MERCATOR_LATITUDE = 85;
const DEFAULT_BOUNDS: MapBounds = { west: -130, south: -40, east: 50, north: 65 };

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

function createBounds({ lat, lng }: Coordinates, latRadius: number, lngRadius: number): MapBounds {
  return {
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  };
}

function getAreaBounds(area: MapArea): MapBounds {
  const latRadius = (area.radiusM ?? 0) / METERS_PER_DEGREE;
  return createBounds(area, latRadius, latRadius / Math.cos((area.lat * Math.PI) / 180));
}

export function intersectsBounds(area: MapArea, bounds: MapBounds): boolean {
  const { west, south, east, north } = getAreaBounds(area);
  return (
    east >= bounds.west && west <= bounds.east && north >= bounds.south && south <= bounds.north
  );
}

export function getEnclosingBounds(areas: readonly MapArea[]): MapBounds {
  if (areas.length === 0) return DEFAULT_BOUNDS;
  const bounds = areas
    .map((area) =>
      getAreaBounds({ ...area, radiusM: Math.max(area.radiusM ?? 0, MIN_AREA_RADIUS_M) }),
    )
    .reduce((left, right) => ({
      west: Math.min(left.west, right.west),
      south: Math.min(left.south, right.south),
      east: Math.max(left.east, right.east),
      north: Math.max(left.north, right.north),
    }));
  return padBounds(bounds, FIT_PADDING_RATIO);
}

/** Returns `bounds` centred on `center` and magnified by `levelCount` zoom levels. */
export function zoomBounds(bounds: MapBounds, center: Coordinates, levelCount: number): MapBounds {
  const lngRadius = (bounds.east - bounds.west) / 2 ** (levelCount + 1);
  const latRadius = (bounds.north - bounds.south) / 2 ** (levelCount + 1);
  return createBounds(center, latRadius, lngRadius);
}
