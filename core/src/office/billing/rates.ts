import * as z from 'zod/mini';

const MAX_HOURLY_RATE_MINOR = 999_999_999;

/** Per person and hour, in minor units of the company's currency. 0 bills time without a charge. */
export const hourlyRateSchema = z.int().check(z.gte(0), z.lte(MAX_HOURLY_RATE_MINOR));

/** Returns the price of `minutes` in minor units, rounded half up. */
export function priceMinutes(minutes: number, hourlyRateMinor: number): number {
  return Math.round((minutes * hourlyRateMinor) / 60);
}

/** One sum per currency. */
export const currencyTotalsSchema = z.array(
  z.object({ amountMinor: z.number(), currency: z.string() }),
);
export type CurrencyTotals = z.infer<typeof currencyTotalsSchema>;

export function sumByCurrency(amounts: Readonly<CurrencyTotals>): CurrencyTotals {
  const totals = new Map<string, number>();
  for (const { amountMinor, currency } of amounts)
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  return [...totals].map(([currency, amountMinor]) => ({ amountMinor, currency }));
}
