import type { CurrencyTotals } from '@crewstamp/core/office';
import { createBillingSteps, type BillingSteps } from '../../support/steps/billing';
import { test as serverTest } from '../../support/serverTest';

/** The client of `site` has a rate of 100.00 EUR. */
export const test = serverTest.extend<{ billing: BillingSteps }>({
  billing: async ({ company, site, worker }, provide) => {
    const billing = createBillingSteps(company, site, worker);
    await billing.setRate(10_000);
    await provide(billing);
  },
});

export function toEuroTotals(amountMinor: number): CurrencyTotals {
  return [{ amountMinor, currency: 'EUR' }];
}
