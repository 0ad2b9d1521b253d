import { expect, test } from 'vitest';
import { findMileageRate, measureTrip, priceDistance } from './mileage';
import { newMileageRateSchema, type MileageRate } from './mileageSchemas';

const RATE: MileageRate = {
  id: 'new',
  validFrom: '2026-01-01',
  unit: 'mi',
  rate: '0.725',
  currency: 'USD',
};
const NO_READINGS = { distanceTenths: null, odometerStartTenths: null, odometerEndTenths: null };

test.each([
  [1000, '0.725', 'USD', 7250],
  [10, '0.725', 'USD', 73],
  [10, '1.005', 'USD', 101],
  [425, '0.4415', 'EUR', 1876],
  [125, '15', 'JPY', 188],
  [33, '0.085', 'KWD', 281],
])('%i tenths at %s %s cost %i minor units', (distanceTenths, rate, currency, expected) => {
  expect(priceDistance(distanceTenths, 'mi', { ...RATE, rate, currency })).toBe(expected);
});

test('kilometres are converted to a rate per mile before rounding', () => {
  expect(priceDistance(1000, 'km', RATE)).toBe(4505);
});

test.each([
  ['2026-01-01', 'new'],
  ['2025-12-31', 'old'],
  ['2024-12-31', undefined],
])('the rate on %s is %s', (date, expectedId) => {
  expect(findMileageRate([RATE, { ...RATE, id: 'old', validFrom: '2025-01-01' }], date)?.id).toBe(
    expectedId,
  );
});

test.each([
  [{}, 'distanceTenths', 'Required'],
  [{ distanceTenths: 0 }, 'distanceTenths', 'DistanceOutOfRange'],
  [{ distanceTenths: 50_001 }, 'distanceTenths', 'DistanceOutOfRange'],
  [{ odometerStartTenths: 100 }, 'odometerEndTenths', 'Required'],
  [{ odometerStartTenths: 100, odometerEndTenths: 99 }, 'odometerEndTenths', 'OdometerBackwards'],
  [
    { odometerStartTenths: 0, odometerEndTenths: 482_100 },
    'odometerEndTenths',
    'DistanceOutOfRange',
  ],
])('the trip %j is refused at %s with %s', (readings, field, code) => {
  expect(measureTrip({ ...NO_READINGS, ...readings })).toMatchObject({
    fields: { [field]: { code } },
  });
});

test.each(['0', '0.0000', '-1', '0.72501', '1e3', '1,000.5'])(
  'the rate "%s" is refused',
  (rate) => {
    expect(newMileageRateSchema.safeParse({ ...RATE, rate }).success).toBe(false);
  },
);

test('a rate can have a decimal comma', () => {
  expect(newMileageRateSchema.parse({ ...RATE, rate: ' 0,725' }).rate).toBe('0.725');
});
