import {
  findMileageRate,
  measureTrip,
  mileageClaimSchema,
  parseFixedPoint,
  priceMileageClaim,
  TENTHS_PER_UNIT,
  validateInput,
  type ExpenseContent,
  type FieldErrors,
  type Mileage,
  type MileageClaim,
  type MileageRate,
  type Trip,
  type ValidationResult,
} from '@crewstamp/core';
import type { TripFields, UserRecords } from '../store/records';
import { selectServerState } from '../store/selectors';

type Readings = Omit<Trip, 'unit'>;

const NO_RATES: MileageRate[] = [];

export const EMPTY_TRIP: TripFields = {
  method: 'Distance',
  distanceText: '',
  odometerStartText: '',
  odometerEndText: '',
};

export function selectMileageRates(records: UserRecords): MileageRate[] {
  return selectServerState(records)?.mileageRates ?? NO_RATES;
}

export function toTripFields(mileage: Mileage): TripFields {
  const formatTenths = (tenths: number | null): string =>
    tenths === null ? '' : String(tenths / TENTHS_PER_UNIT);
  return {
    method: mileage.odometerStartTenths === null ? 'Distance' : 'Odometer',
    distanceText: formatTenths(mileage.distanceTenths),
    odometerStartText: formatTenths(mileage.odometerStartTenths),
    odometerEndText: formatTenths(mileage.odometerEndTenths),
  };
}

/** Parses the texts of the chosen method. The errors are keyed by the fields of `Trip`. */
export function parseTripFields(
  trip: TripFields,
): ValidationResult<Readings & { distanceTenths: number }> {
  const errors: FieldErrors = {};
  function parseTenths(field: keyof Readings, text: string): number | null {
    const result = parseFixedPoint(text, 1);
    if ('value' in result) return result.value;
    errors[field] = result.error.code === 'Required' ? result.error : { code: 'InvalidDistance' };
    return null;
  }

  const isOdometer = trip.method === 'Odometer';
  const readings = {
    distanceTenths: isOdometer ? null : parseTenths('distanceTenths', trip.distanceText),
    odometerStartTenths: isOdometer
      ? parseTenths('odometerStartTenths', trip.odometerStartText)
      : null,
    odometerEndTenths: isOdometer ? parseTenths('odometerEndTenths', trip.odometerEndText) : null,
  };
  if (Object.keys(errors).length > 0) return { isValid: false, fields: errors };
  const distance = measureTrip(readings);
  return distance.isValid
    ? { isValid: true, value: { ...readings, distanceTenths: distance.value } }
    : distance;
}

/** Prices a claim at the stored `rates`, or reports the errors of its fields. The server prices it again. */
export function validateMileageClaim(
  input: Omit<MileageClaim, keyof Trip | 'clientId'> & { clientId: string | null },
  trip: TripFields,
  rates: readonly MileageRate[],
): ValidationResult<ExpenseContent> {
  const rate = findMileageRate(rates, input.date);
  if (!rate)
    return {
      isValid: false,
      fields: { date: { code: input.date ? 'NoMileageRate' : 'Required' } },
    };

  const readings = parseTripFields(trip);
  const claim = validateInput(mileageClaimSchema, {
    ...input,
    ...(readings.isValid && readings.value),
    unit: rate.unit,
  });
  if (readings.isValid && claim.isValid) return priceMileageClaim(claim.value, rates);
  return {
    isValid: false,
    fields: { ...(!claim.isValid && claim.fields), ...(!readings.isValid && readings.fields) },
  };
}
