import type { FieldError, ValidationResult } from '../validation/fieldErrors';
import type { DistanceUnit, MileageRate, Trip } from './mileageSchemas';
import { getCurrencyExponent } from './money';
import { findExpenseDateErrors, findExpenseErrors } from './rules';
import type { ExpenseContent, MileageClaim } from './schemas';

export const TENTHS_PER_UNIT = 10;
export const RATE_DECIMAL_PLACES = 4;
/** In the trip's unit. Catches an odometer reading that was typed as the distance. */
const MAX_TRIP_DISTANCE = 5000;
const MILLIMETERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1_000_000, mi: 1_609_344 };

/** Returns the rate that applies on `date`. `rates` must be sorted by `validFrom`, latest first. */
export function findMileageRate(
  rates: readonly MileageRate[],
  date: string,
): MileageRate | undefined {
  return rates.find(({ validFrom }) => validFrom <= date);
}

/** Returns minor currency units. Uses integer arithmetic and rounds once, half up. */
export function priceDistance(
  distanceTenths: number,
  unit: DistanceUnit,
  rate: Pick<MileageRate, 'rate' | 'unit' | 'currency'>,
): number {
  const [integer, fraction = ''] = rate.rate.split('.');
  const scaledRate = BigInt(integer + fraction.padEnd(RATE_DECIMAL_PLACES, '0'));
  const minorPerMajor = 10 ** getCurrencyExponent(rate.currency);
  const numerator =
    BigInt(distanceTenths) *
    BigInt(MILLIMETERS_PER_UNIT[unit]) *
    scaledRate *
    BigInt(minorPerMajor);
  const denominator = BigInt(
    TENTHS_PER_UNIT * MILLIMETERS_PER_UNIT[rate.unit] * 10 ** RATE_DECIMAL_PLACES,
  );
  return Number((numerator + denominator / BigInt(2)) / denominator);
}

function rejectField(field: keyof Trip, error: FieldError): ValidationResult<never> {
  return { isValid: false, fields: { [field]: error } };
}

/** Returns the distance of `trip` in tenths of its unit. */
export function measureTrip(trip: Omit<Trip, 'unit'>): ValidationResult<number> {
  const { distanceTenths, odometerStartTenths: start, odometerEndTenths: end } = trip;
  const maxTenths = MAX_TRIP_DISTANCE * TENTHS_PER_UNIT;
  const outOfRange: FieldError = { code: 'DistanceOutOfRange', limit: MAX_TRIP_DISTANCE };

  if (start === null && end === null) {
    if (distanceTenths === null) return rejectField('distanceTenths', { code: 'Required' });
    if (distanceTenths === 0 || distanceTenths > maxTenths)
      return rejectField('distanceTenths', outOfRange);
    return { isValid: true, value: distanceTenths };
  }
  if (start === null) return rejectField('odometerStartTenths', { code: 'Required' });
  if (end === null) return rejectField('odometerEndTenths', { code: 'Required' });
  if (end <= start) return rejectField('odometerEndTenths', { code: 'OdometerBackwards' });
  if (end - start > maxTenths) return rejectField('odometerEndTenths', outOfRange);
  return { isValid: true, value: end - start };
}

/** Converts `claim` into an expense at the rate on its date. Phone and server both call it. */
export function priceMileageClaim(
  claim: MileageClaim,
  rates: readonly MileageRate[],
): ValidationResult<ExpenseContent> {
  const rate = findMileageRate(rates, claim.date);
  const distance = measureTrip(claim);
  if (!rate || !distance.isValid) {
    return {
      isValid: false,
      fields: {
        ...(!rate && { date: { code: 'NoMileageRate' } }),
        ...findExpenseDateErrors(claim),
        ...(!distance.isValid && distance.fields),
      },
    };
  }

  const { unit, distanceTenths, odometerStartTenths, odometerEndTenths, ...common } = {
    ...claim,
    distanceTenths: distance.value,
  };
  const expense: ExpenseContent = {
    ...common,
    category: 'Mileage',
    supplier: `${distanceTenths / TENTHS_PER_UNIT} ${unit}`,
    amountMinor: priceDistance(distanceTenths, unit, rate),
    currency: rate.currency,
    paidBy: 'Worker',
    photoIds: [],
    mileage: {
      unit,
      distanceTenths,
      odometerStartTenths,
      odometerEndTenths,
      rate: rate.rate,
      rateUnit: rate.unit,
    },
  };
  const fields = findExpenseErrors(expense);
  return Object.keys(fields).length > 0
    ? { isValid: false, fields }
    : { isValid: true, value: expense };
}
