import type { CurrencyTotals } from '@crewstamp/core/office';
import { useFormat } from '../../useFormat';
import { useOfficeSession } from '../session';

/** Returns a function that lists one sum per currency. No sums read as zero in the company's currency. */
export function useFormatTotals(): (totals: CurrencyTotals) => string {
  const { formatMoney } = useFormat();
  const { company } = useOfficeSession();
  return (totals) =>
    totals.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(' + ') ||
    formatMoney(0, company.currency);
}
