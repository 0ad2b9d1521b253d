import {
  getPaidMinutes,
  MINUTE_FIELDS,
  type PayrollLine,
  type PayrollTotals,
} from '@crewstamp/core/office';
import type { DraftBatch } from '../../../data/pay/batches';
import { toAmountCell, toHoursCell, type Cell } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { writeWorkbook } from '../../spreadsheets/writeWorkbook';
import { addPersonLines, NO_TOTALS } from '../totals';
import type { FormatDefinition, MapPerson } from './format';

/** In the order of `MINUTE_FIELDS`. */
const TIME_TITLES = [
  'Regular',
  'Overtime',
  'Double time',
  'Included travel',
  'Included paid break',
];
const AMOUNT_HEADER = ['Reimbursement', 'Currency'];

export const LINE_HEADER = [
  'Batch',
  'Name',
  'Payroll number',
  'Type',
  'Date',
  'Start',
  'End',
  'Client',
  'Site or supplier',
  'Paid hours',
  ...TIME_TITLES.map((title) => `${title} minutes`),
  ...AMOUNT_HEADER,
];

export const TOTALS_HEADER = [
  'Paid hours',
  ...TIME_TITLES.map((title) => `${title} hours`),
  ...AMOUNT_HEADER,
];

function toAmountCells(amount?: Pick<PayrollLine, 'amountMinor' | 'currency'>): Cell[] {
  return amount?.currency
    ? [toAmountCell(amount.amountMinor, amount.currency), amount.currency]
    : [null, null];
}

export function toLineRow(line: PayrollLine, batch: DraftBatch): Cell[] {
  return [
    batch.number,
    line.displayName,
    line.payrollNumber,
    line.date < batch.from ? `${line.type} adjustment` : line.type,
    { date: line.date },
    line.localStart && { localDateTime: line.localStart },
    line.localEnd && { localDateTime: line.localEnd },
    line.clientName,
    line.description,
    toHoursCell(getPaidMinutes(line)),
    ...MINUTE_FIELDS.map((field) => line[field]),
    ...toAmountCells(line),
  ];
}

/** Each currency after the first gets a row of its own, without hours. */
export function toTotalsRows(nameCells: Cell[], totals: PayrollTotals): Cell[][] {
  const hours = [getPaidMinutes(totals), ...MINUTE_FIELDS.map((field) => totals[field])].map(
    toHoursCell,
  );
  const [firstAmount, ...otherAmounts] = totals.reimbursements;
  return [
    [...nameCells, ...hours, ...toAmountCells(firstAmount)],
    ...otherAmounts.map((amount) => [
      ...nameCells,
      ...hours.map(() => null),
      ...toAmountCells(amount),
    ]),
  ];
}

function createLineMapper(batch: DraftBatch): MapPerson {
  return (_person, lines) => lines.map((line) => toLineRow(line, batch));
}

const mapPersonTotals: MapPerson = ({ displayName, payrollNumber }, lines) =>
  toTotalsRows([displayName, payrollNumber], addPersonLines(NO_TOTALS, lines));

export const csvFormat: FormatDefinition = {
  reimbursements: 'AnyCurrency',
  negativeFigures: 'Allowed',
  getFileName: ({ number }) => `payroll-${number}.csv`,
  writeFile: (batch, generateRows) =>
    generateCsv({ header: LINE_HEADER, rows: generateRows(createLineMapper(batch)) }),
};

export const excelFormat: FormatDefinition = {
  ...csvFormat,
  getFileName: ({ number }) => `payroll-${number}.xlsx`,
  writeFile: (batch, generateRows) =>
    writeWorkbook([
      {
        name: 'Totals',
        header: ['Name', 'Payroll number', ...TOTALS_HEADER],
        rows: generateRows(mapPersonTotals),
      },
      { name: 'Lines', header: LINE_HEADER, rows: generateRows(createLineMapper(batch)) },
    ]),
};
