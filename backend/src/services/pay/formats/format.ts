import type { PayrollLine } from '@crewstamp/core/office';
import type { DraftBatch } from '../../../data/pay/batches';
import { toAmountCell, type Cell } from '../../spreadsheets/table';

/** Maps the lines of one employee that the format carries to rows. */
export type MapPerson = (
  person: Pick<PayrollLine, 'displayName' | 'payrollNumber'>,
  lines: PayrollLine[],
) => Cell[][];

export interface FormatDefinition {
  reimbursements: 'AnyCurrency' | 'CompanyCurrency' | 'None';
  /** `Netted` is for a format of totals, which takes minus lines unless a total falls below zero. */
  negativeFigures: 'Allowed' | 'Netted' | 'None';
  /** Set when the format identifies people by their payroll number. */
  payrollNumberPattern?: RegExp;
  getFileName(batch: DraftBatch): string;
  writeFile(
    batch: DraftBatch,
    generateRows: (mapPerson: MapPerson) => Iterable<Cell[]>,
  ): Iterable<string | Buffer> | Promise<Buffer>;
}

/** `lines` must not mix currencies. */
export function sumAmounts(lines: readonly PayrollLine[]): number {
  return lines.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Returns an empty cell when there is nothing to repay. */
export function toReimbursementCell(lines: readonly PayrollLine[], currency: string): Cell {
  const amountMinor = sumAmounts(lines);
  return amountMinor === 0 ? null : toAmountCell(amountMinor, currency);
}

/** Splits `minutes` into parts that a row can hold. Zero has no parts. */
export function splitMinutes(minutes: number, maxMinutes: number): number[] {
  if (minutes === 0) return [];
  const part = Math.sign(minutes) * Math.min(Math.abs(minutes), maxMinutes);
  return [part, ...splitMinutes(minutes - part, maxMinutes)];
}
