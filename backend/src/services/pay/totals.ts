import { compareStrings } from '@crewstamp/core';
import {
  NO_MINUTES,
  sumByCurrency,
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
  const amounts = lines.flatMap(({ currency, amountMinor }) =>
    currency ? { currency, amountMinor } : [],
  );
  const reimbursements = sumByCurrency([...totals.reimbursements, ...amounts]);
  return {
    ...sumPayMinutes([totals, ...lines]),
    personCount: totals.personCount + (lines.length > 0 ? 1 : 0),
    reimbursements: reimbursements.sort((left, right) =>
      compareStrings(left.currency, right.currency),
    ),
  };
}
