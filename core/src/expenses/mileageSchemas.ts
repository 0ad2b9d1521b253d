import * as z from 'zod/mini';
import { dateSchema, defaultToNull } from '../validation/fields';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const newMileageRateSchema = z.object({
  /** The rate applies from this date until the next rate's. */
  validFrom: dateSchema,
  unit: z.enum(DISTANCE_UNITS),
  /** Major currency units per `unit`, as decimal text with up to four places, such as "0.725". */
  rate: z.string().check(
    z.trim(),
    z.overwrite((text) => text.replace(',', '.')),
    z.regex(/^(?=.*[1-9])\d{1,5}(\.\d{1,4})?$/, 'InvalidRate'),
  ),
});
export type NewMileageRate = z.infer<typeof newMileageRateSchema>;

export const mileageRateSchema = z.extend(newMileageRateSchema, {
  id: z.string(),
  /** The company's currency when the rate was set. */
  currency: z.string(),
});
export type MileageRate = z.infer<typeof mileageRateSchema>;

/** In tenths of the trip's unit. */
const tenthsSchema = defaultToNull(z.int().check(z.gte(0)));

/** Holds a distance or both odometer readings. The readings take precedence. */
export const tripSchema = z.object({
  unit: z.enum(DISTANCE_UNITS),
  distanceTenths: tenthsSchema,
  odometerStartTenths: tenthsSchema,
  odometerEndTenths: tenthsSchema,
});
export type Trip = z.infer<typeof tripSchema>;

/** A trip with the rate at which it was priced. */
export const mileageSchema = z.extend(tripSchema, {
  distanceTenths: z.int(),
  rate: z.string(),
  rateUnit: z.enum(DISTANCE_UNITS),
});
export type Mileage = z.infer<typeof mileageSchema>;
