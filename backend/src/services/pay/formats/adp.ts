import { sumPayMinutes } from '@crewstamp/core/office';
import { requireRecord } from '../../errors';
import { toHoursCell } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { toReimbursementCell, type FormatDefinition } from './format';

const HEADER = [
  'Co Code',
  'Batch ID',
  'File #',
  'Reg Hours',
  'O/T Hours',
  'Hours 3 Code',
  'Hours 3 Amount',
  'Earnings 3 Code',
  'Earnings 3 Amount',
];

/** The file must be ASCII. It holds only codes and numbers, which are validated to be so. */
export const adpFormat: FormatDefinition = {
  reimbursements: 'CompanyCurrency',
  negativeFigures: 'Netted',
  payrollNumberPattern: /^\w[\w.-]*$/,
  getFileName: ({ settings }) =>
    `PR${requireRecord(settings.codes.Adp).companyCode.padEnd(3, '_')}EPI.csv`,
  writeFile({ number, settings }, generateRows) {
    const codes = requireRecord(settings.codes.Adp);
    const rows = generateRows(({ payrollNumber }, lines) => {
      const { regularMinutes, overtimeMinutes, doubleMinutes } = sumPayMinutes(lines);
      const reimbursement = toReimbursementCell(lines, settings.currency);
      return [
        [
          codes.companyCode,
          number,
          payrollNumber,
          toHoursCell(regularMinutes),
          toHoursCell(overtimeMinutes),
          ...(doubleMinutes ? [codes.doubleTimeCode, toHoursCell(doubleMinutes)] : [null, null]),
          ...(reimbursement ? [codes.reimbursementCode, reimbursement] : [null, null]),
        ],
      ];
    });
    return generateCsv({ header: HEADER, rows }, { hasByteOrderMark: false });
  },
};
