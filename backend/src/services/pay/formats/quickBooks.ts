import { formatHoursAndMinutes, RATE_FIELDS, type PayrollLine } from '@crewstamp/core/office';
import { format, parseISO } from 'date-fns';
import { requireRecord } from '../../errors';
import type { Cell } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { splitMinutes, type FormatDefinition } from './format';

const MAX_MINUTES_PER_ROW = 24 * 60 - 1;
const NOT_BILLABLE = 0;
const IIF_OPTIONS = { delimiter: '\t', hasByteOrderMark: false };
const TIMER_HEADER = [
  '!TIMERHDR',
  'VER',
  'REL',
  'COMPANYNAME',
  'IMPORTEDBEFORE',
  'FROMTIMER',
  'COMPANYCREATETIME',
];
const ACTIVITY_HEADER = [
  '!TIMEACT',
  'DATE',
  'JOB',
  'EMP',
  'ITEM',
  'PITEM',
  'DURATION',
  'PROJ',
  'NOTE',
  'BILLINGSTATUS',
];

/** A field of an IIF file can hold neither a tab nor a line break. */
function toSingleLine(text: string): string {
  return text.replace(/[\t\r\n]+/g, ' ');
}

/** Returns `Customer:Job`. A colon inside a name would add a level. */
function formatJob({ clientName, description }: PayrollLine): string {
  return [clientName, description].flatMap((name) => name?.replaceAll(':', ' ') ?? []).join(':');
}

export const quickBooksFormat: FormatDefinition = {
  reimbursements: 'None',
  negativeFigures: 'None',
  getFileName: ({ number }) => `payroll-${number}.iif`,
  *writeFile({ number, settings }, generateRows) {
    const codes = requireRecord(settings.codes.QuickBooks);
    const payrollItems = {
      regularMinutes: codes.regularItem,
      overtimeMinutes: codes.overtimeItem,
      doubleMinutes: codes.doubleTimeItem,
    };
    const timerRow = [
      'TIMERHDR',
      8,
      0,
      toSingleLine(codes.companyName),
      'N',
      'Y',
      codes.companyCreateTime,
    ];

    function toActivityRows(line: PayrollLine): Cell[][] {
      return RATE_FIELDS.flatMap((field) =>
        splitMinutes(line[field], MAX_MINUTES_PER_ROW).map((minutes) => [
          'TIMEACT',
          format(parseISO(line.date), 'MM/dd/yy'),
          ...[formatJob(line), line.displayName, codes.serviceItem, payrollItems[field]].map(
            toSingleLine,
          ),
          formatHoursAndMinutes(minutes),
          null,
          `Crewstamp batch ${number}`,
          NOT_BILLABLE,
        ]),
      );
    }

    const rows = generateRows((_person, lines) => lines.flatMap(toActivityRows));
    yield* generateCsv({ header: TIMER_HEADER, rows: [timerRow] }, IIF_OPTIONS);
    yield* generateCsv({ header: ACTIVITY_HEADER, rows }, IIF_OPTIONS);
  },
};
