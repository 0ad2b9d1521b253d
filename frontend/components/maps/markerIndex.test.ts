import { expect, test } from 'vitest';
import { getEnclosingBounds } from './bounds';
import { createMarkerIndex } from './markerIndex';
import type { MapMarker } from './types';

/** A grid of 40 by 50 sites, about 500 m apart. */
const MARKERS = Array.from({ length: 2000 }, (_, index): MapMarker => ({
  id: `site-${index}`,
  title: `Site ${index}`,
  tone: index === 0 ? 'primary' : 'neutral',
  lat: 52.4 + Math.floor(index / 40) * 0.005,
  lng: 13.2 + (index % 40) * 0.008,
}));
const CITY_VIEWPORT = { bounds: getEnclosingBounds(MARKERS), zoom: 10 };

test('2,000 sites in view are drawn as a few markers that count every site', () => {
  const { pins, clusters } = createMarkerIndex(MARKERS).findVisible(CITY_VIEWPORT);
  expect(pins.length + clusters.length).toBeLessThan(60);
  expect(clusters.reduce((count, cluster) => count + cluster.markerCount, pins.length)).toBe(2000);
});

test('a cluster takes the tone of its first marker', () => {
  const { clusters } = createMarkerIndex(MARKERS).findVisible(CITY_VIEWPORT);
  expect(clusters.filter(({ tone }) => tone === 'primary')).toHaveLength(1);
});

test('sites outside the view are not drawn', () => {
  const visibleMarkers = MARKERS.slice(0, 2);
  const viewport = { bounds: getEnclosingBounds(visibleMarkers), zoom: 15 };
  expect(createMarkerIndex(MARKERS).findVisible(viewport)).toEqual({
    pins: visibleMarkers,
    clusters: [],
  });
});
