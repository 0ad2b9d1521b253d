import {
  RATE_FIELDS,
  sumPayMinutes,
  type ManualLine,
  type PayMinutes,
  type PayrollFormat,
  type PayrollLine,
} from '@crewstamp/core/office';
import type { PaySettings } from '../../../data/pay/batches';
import { adpFormat } from './adp';
import { sumAmounts, type FormatDefinition } from './format';
import { gustoFormat } from './gusto';
import { paychexFormat } from './paychex';
import { csvFormat, excelFormat } from './plain';
import { quickBooksFormat } from './quickBooks';

export const FORMATS: Record<PayrollFormat, FormatDefinition> = {
  Csv: csvFormat,
  Excel: excelFormat,
  Gusto: gustoFormat,
  Adp: adpFormat,
  Paychex: paychexFormat,
  QuickBooks: quickBooksFormat,
};

export function acceptsPayrollNumber(format: PayrollFormat, payrollNumber: string | null): boolean {
  return FORMATS[format].payrollNumberPattern?.test(payrollNumber ?? '') ?? true;
}

function hasNegativeTime(minutes: PayMinutes): boolean {
  return RATE_FIELDS.some((field) => minutes[field] < 0);
}

/** Divides one person's lines by whether `format` carries them. A subcontractor's are in neither part. */
export function partitionLines(
  lines: readonly PayrollLine[],
  format: PayrollFormat,
  { currency }: PaySettings,
): { carriedLines: PayrollLine[]; manualLines: ManualLine[] } {
  const { reimbursements, negativeFigures } = FORMATS[format];
  const employeeLines = lines.filter(({ firm }) => firm === null);
  const isTotalNegative = {
    Time: hasNegativeTime(sumPayMinutes(employeeLines)),
    Expense: sumAmounts(employeeLines.filter((line) => line.currency === currency)) < 0,
  };

  function findManualReason(line: PayrollLine): ManualLine['reason'] | null {
    if (line.type === 'Expense') {
      if (reimbursements === 'None') return 'Reimbursement';
      if (reimbursements === 'CompanyCurrency' && line.currency !== currency)
        return 'OtherCurrency';
    }
    const isNegative = line.amountMinor < 0 || hasNegativeTime(line);
    const isNetted = negativeFigures === 'Netted' && !isTotalNegative[line.type];
    return isNegative && negativeFigures !== 'Allowed' && !isNetted ? 'Negative' : null;
  }

  const carriedLines: PayrollLine[] = [];
  const manualLines: ManualLine[] = [];
  for (const line of employeeLines) {
    const reason = findManualReason(line);
    if (reason) manualLines.push({ ...line, reason });
    else carriedLines.push(line);
  }
  return { carriedLines, manualLines };
}
