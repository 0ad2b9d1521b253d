import { expect, test } from 'vitest';
import { checkGeofence, measureDistanceM, rankSitesByDistance } from './geofence';

const METERS_PER_DEGREE = 111_319.49;
const GEOFENCE = { lat: 0, lng: 0, radiusM: 150 };

test.each([
  [149, null, true],
  [151, null, false],
  [179, 30, true],
  [181, 30, false],
  [249, 5000, true],
  [251, 5000, false],
  [400, 10, false],
])(
  '%i m from a 150 m geofence with accuracy %s is inside: %s',
  (distanceM, accuracyM, expected) => {
    const position = { lat: distanceM / METERS_PER_DEGREE, lng: 0, accuracyM };
    expect(checkGeofence(position, GEOFENCE).isInside).toBe(expected);
  },
);

test('a degree of longitude is half as long at 60 degrees north', () => {
  expect(measureDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 0.002 })).toBeCloseTo(111.3, 1);
});

test('distance is measured across the antimeridian', () => {
  expect(measureDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(
    111.3,
    1,
  );
});

test('sites are ranked nearest first', () => {
  const sites = [2, 0, -1].map((lat) => ({ ...GEOFENCE, lat }));
  const ranking = rankSitesByDistance({ lat: 0, lng: 0, accuracyM: null }, sites);
  expect(ranking.map(({ site }) => site.lat)).toEqual([0, -1, 2]);
});
