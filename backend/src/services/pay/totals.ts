import { compareStrings } from '@crewstamp/core';
import {
  NO_MINUTES,
  sumPayMinutes,
  type PayrollLine,
  type PayrollTotals,
} from '@crewstamp/core/office';

export const NO_TOTALS: PayrollTotals = { ...NO_MINUTES, personCount: 0, reimbursements: [] };

/** Adds the lines of one person to `totals`. */
export function addPersonLines(
  totals: PayrollTotals,
  lines: readonly PayrollLine[],
): PayrollTotals {
  const amountsByCurrency = new Map<string, number>();
  for (const { currency, amountMinor } of [...totals.reimbursements, ...lines]) {
    if (currency)
      amountsByCurrency.set(currency, (amountsByCurrency.get(currency) ?? 0) + amountMinor);
  }
  const reimbursements = Array.from(amountsByCurrency, ([currency, amountMinor]) => ({
    currency,
    amountMinor,
  }));
  return {
    ...sumPayMinutes([totals, ...lines]),
    personCount: totals.personCount + (lines.length > 0 ? 1 : 0),
    reimbursements: reimbursements.sort((left, right) =>
      compareStrings(left.currency, right.currency),
    ),
  };
}
