import { formatHoursAndMinutes, RATE_FIELDS, type PayrollLine } from '@crewstamp/core/office';
import anyAscii from 'any-ascii';
import { format, parseISO } from 'date-fns';
import iconv from 'iconv-lite';
import { requireRecord } from '../../errors';
import type { Cell, Table } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { splitMinutes, type FormatDefinition } from './format';

const MAX_MINUTES_PER_ROW = 24 * 60 - 1;
const NOT_BILLABLE = 0;
/** QuickBooks Desktop does not read UTF-8. */
const ENCODING = 'windows-1252';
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

/** Transliterates a character that `ENCODING` lacks, because question marks would make names equal. */
function toEncodable(character: string): string {
  const isEncodable = iconv.decode(iconv.encode(character, ENCODING), ENCODING) === character;
  return isEncodable ? character : anyAscii(character);
}

/** A field of an IIF file can hold neither a tab nor a line break. */
function toIifField(text: string): string {
  return text
    .normalize()
    .replace(/\P{ASCII}/gu, toEncodable)
    .replace(/[\t\r\n]+/g, ' ');
}

function* generateIif(table: Table): Generator<Buffer> {
  for (const chunk of generateCsv(table, IIF_OPTIONS)) yield iconv.encode(chunk, ENCODING);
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
      toIifField(codes.companyName),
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
            toIifField,
          ),
          formatHoursAndMinutes(minutes),
          null,
          `Crewstamp batch ${number}`,
          NOT_BILLABLE,
        ]),
      );
    }

    const rows = generateRows((_person, lines) => lines.flatMap(toActivityRows));
    yield* generateIif({ header: TIMER_HEADER, rows: [timerRow] });
    yield* generateIif({ header: ACTIVITY_HEADER, rows });
  },
};
