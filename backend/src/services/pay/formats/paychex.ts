import { RATE_FIELDS, sumPayMinutes, type PayrollLine } from '@crewstamp/core/office';
import { format, parseISO } from 'date-fns';
import type { DraftBatch } from '../../../data/pay/batches';
import { requireRecord } from '../../errors';
import { toHoursCell, type Cell } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { splitMinutes, toReimbursementCell, type FormatDefinition } from './format';

const MAX_MINUTES_PER_ROW = 999 * 60;
const HEADER = [
  'Client ID',
  'Worker ID',
  'Org',
  'Job Number',
  'Pay Component',
  'Rate',
  'Rate Number',
  'Hours',
  'Units',
  'Line Date',
  'Amount',
  'Check Seq Number',
  'Override State',
  'Override Local',
  'Override Local Jurisdiction',
  'Labor Override',
] as const;

type Row = Partial<Record<(typeof HEADER)[number], Cell>>;

function sumByComponent(lines: readonly PayrollLine[], { settings }: DraftBatch): Row[] {
  const codes = requireRecord(settings.codes.Paychex);
  const components = {
    regularMinutes: codes.regularComponent,
    overtimeMinutes: codes.overtimeComponent,
    doubleMinutes: codes.doubleTimeComponent,
  };
  const totals = sumPayMinutes(lines);
  const rows: Row[] = RATE_FIELDS.flatMap((field) =>
    splitMinutes(totals[field], MAX_MINUTES_PER_ROW).map((minutes) => ({
      'Pay Component': components[field],
      Hours: toHoursCell(minutes),
    })),
  );
  const reimbursement = toReimbursementCell(lines, settings.currency);
  if (reimbursement)
    rows.push({ 'Pay Component': codes.reimbursementComponent, Amount: reimbursement });
  return rows.map((row) => ({ ...row, 'Client ID': codes.clientId }));
}

export const paychexFormat: FormatDefinition = {
  reimbursements: 'CompanyCurrency',
  negativeFigures: 'Allowed',
  payrollNumberPattern: /^\w[\w.-]{0,9}$/,
  getFileName: ({ number }) => `payroll-${number}-paychex.csv`,
  writeFile(batch, generateRows) {
    // An adjustment keeps its own date. The period's lines are summed under its last day.
    const getLineDate = ({ date }: PayrollLine): string => (date < batch.from ? date : batch.to);
    const rows = generateRows(({ payrollNumber }, lines) =>
      [...new Set(lines.map(getLineDate))].flatMap((date) => {
        const sharedCells: Row = {
          'Worker ID': payrollNumber,
          'Line Date': format(parseISO(date), 'MM/dd/yyyy'),
        };
        const dateLines = lines.filter((line) => getLineDate(line) === date);
        return sumByComponent(dateLines, batch).map((row) =>
          HEADER.map((column) => row[column] ?? sharedCells[column] ?? null),
        );
      }),
    );
    return generateCsv({ header: [...HEADER], rows }, { hasByteOrderMark: false });
  },
};
