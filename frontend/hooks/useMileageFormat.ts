import {
  getCurrencyExponent,
  RATE_DECIMAL_PLACES,
  TENTHS_PER_UNIT,
  type DistanceUnit,
  type ExpenseContent,
  type MileageRate,
} from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

interface MileageFormatter {
  formatTenths(tenths: number, unit: DistanceUnit): string;
  formatRate(rate: Pick<MileageRate, 'rate' | 'unit' | 'currency'>): string;
  /** Returns an empty string for a trip without odometer readings. */
  formatOdometer(mileage: NonNullable<ExpenseContent['mileage']>): string;
  /** Returns a receipt's supplier, or "Mileage" with the distance. */
  formatExpenseName(expense: Pick<ExpenseContent, 'supplier' | 'mileage'>): string;
}

export function useMileageFormat(): MileageFormatter {
  const { t } = useTranslation(['expenses', 'common']);
  const { locale, formatNumber } = useFormat();

  function formatTenths(tenths: number, unit: DistanceUnit): string {
    const value = formatNumber(tenths / TENTHS_PER_UNIT, 1);
    return t(unit === 'km' ? 'common:units.kilometers' : 'common:units.miles', { value });
  }

  return {
    formatTenths,
    formatRate({ rate, unit, currency }) {
      const amount = Number(rate).toLocaleString(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: getCurrencyExponent(currency),
        maximumFractionDigits: RATE_DECIMAL_PLACES,
      });
      return t(`mileage.ratePer.${unit}`, { amount });
    },
    formatOdometer: ({ odometerStartTenths, odometerEndTenths, unit }) =>
      [odometerStartTenths, odometerEndTenths]
        .filter((tenths) => tenths !== null)
        .map((tenths) => formatTenths(tenths, unit))
        .join(' – '),
    formatExpenseName: ({ supplier, mileage }) =>
      mileage
        ? t('mileage.name', { distance: formatTenths(mileage.distanceTenths, mileage.unit) })
        : supplier,
  };
}
