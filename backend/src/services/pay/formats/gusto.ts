import { RATE_FIELDS, sumPayMinutes } from '@crewstamp/core/office';
import { toHoursCell } from '../../spreadsheets/table';
import { generateCsv } from '../../spreadsheets/writeCsv';
import { toReimbursementCell, type FormatDefinition } from './format';

const HEADER = [
  'last_name',
  'first_name',
  'gusto_employee_id',
  'regular_hours',
  'overtime_hours',
  'double_overtime_hours',
  'reimbursement',
];

/** The last name is what precedes a comma, or else the last word. */
function splitName(displayName: string): [lastName: string, firstName: string] {
  const [beforeComma = '', ...afterComma] = displayName.split(',');
  if (afterComma.length > 0) return [beforeComma.trim(), afterComma.join(',').trim()];
  const words = displayName.split(/\s+/);
  return [words.at(-1) ?? '', words.slice(0, -1).join(' ')];
}

export const gustoFormat: FormatDefinition = {
  reimbursements: 'CompanyCurrency',
  negativeFigures: 'Netted',
  getFileName: ({ number }) => `payroll-${number}-gusto.csv`,
  writeFile({ settings }, generateRows) {
    const rows = generateRows(({ displayName, payrollNumber }, lines) => {
      const minutes = sumPayMinutes(lines);
      // A zero overwrites the value in Gusto, which would erase the hours of someone who does not clock.
      const hasTime = lines.some(({ type }) => type === 'Time');
      const hours = RATE_FIELDS.map((field) => (hasTime ? toHoursCell(minutes[field]) : null));
      return [
        [
          ...splitName(displayName),
          payrollNumber,
          ...hours,
          toReimbursementCell(lines, settings.currency),
        ],
      ];
    });
    return generateCsv({ header: HEADER, rows });
  },
};
