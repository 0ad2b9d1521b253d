import { formatDecimalAmount } from '@crewstamp/core';

export type Cell =
  | string
  | number
  | null
  /** Decimal text such as `-12.50`. Its decimal places are kept. */
  | { decimal: string }
  /** `YYYY-MM-DD` */
  | { date: string }
  /** A wall-clock time, `YYYY-MM-DDTHH:mm`. */
  | { localDateTime: string };

export interface Table {
  header: string[];
  /** Read once, so a generator keeps a large table out of memory. */
  rows: Iterable<Cell[]>;
}

/** Returns decimal hours with two places. */
export function toHoursCell(minutes: number): Cell {
  return { decimal: (minutes / 60).toFixed(2) };
}

export function toAmountCell(amountMinor: number, currency: string): Cell {
  return { decimal: formatDecimalAmount(amountMinor, currency) };
}
