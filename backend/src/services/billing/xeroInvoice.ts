import {
  formatStatementNumber,
  type BillingSettings,
  type StatementLine,
} from '@crewstamp/core/office';
import type { StoredStatement } from '../../data/billing/statements';
import { toAmountCell, type Cell } from '../spreadsheets/table';
import { writeCsv } from '../spreadsheets/writeCsv';
import { createStatementText } from './statementText';

/** The header of Xero's sales invoice template. */
const COLUMNS = [
  '*ContactName',
  'EmailAddress',
  'POAddressLine1',
  'POAddressLine2',
  'POAddressLine3',
  'POAddressLine4',
  'POCity',
  'PORegion',
  'POPostalCode',
  'POCountry',
  '*InvoiceNumber',
  'Reference',
  '*InvoiceDate',
  '*DueDate',
  'Total',
  'InventoryItemCode',
  '*Description',
  '*Quantity',
  '*UnitAmount',
  'Discount',
  '*AccountCode',
  '*TaxType',
  'TaxAmount',
  'TrackingName1',
  'TrackingOption1',
  'TrackingName2',
  'TrackingOption2',
  'Currency',
  'BrandingTheme',
] as const;

function formatInvoiceDate(date: string, { dateOrder }: BillingSettings): string {
  const [year, month, day] = date.split('-');
  return dateOrder === 'DayFirst' ? `${day}/${month}/${year}` : `${month}/${day}/${year}`;
}

/** Xero multiplies these two. Hours and rate are used only where their product is exactly the amount. */
function splitAmount({ minutes, hourlyRateMinor, amountMinor }: StatementLine): {
  quantity: number;
  unitAmountMinor: number;
} {
  const hasTwoDecimalHours = minutes !== 0 && (minutes * 100) % 60 === 0;
  return hasTwoDecimalHours && minutes * hourlyRateMinor === amountMinor * 60
    ? { quantity: Math.abs(minutes) / 60, unitAmountMinor: Math.sign(minutes) * hourlyRateMinor }
    : { quantity: 1, unitAmountMinor: amountMinor };
}

/** A Xero invoice has one currency, so a statement in several becomes one invoice for each. */
export function writeXeroInvoice(statement: StoredStatement): Buffer {
  const { settings } = statement;
  const text = createStatementText(statement.language);
  const number = formatStatementNumber(statement.number);
  const timeItems = statement.lines.map((line) => ({
    ...splitAmount(line),
    currency: line.currency,
    description: text.t('billing.invoiceLine', {
      work: text.describeLine(line),
      duration: text.formatDuration(line.minutes),
      rate: text.formatMoney(line.hourlyRateMinor, line.currency),
    }),
  }));
  const expenseItems = statement.expenses.map((expense) => ({
    quantity: 1,
    unitAmountMinor: expense.amountMinor,
    currency: expense.currency,
    description: `${text.describeExpense(expense)} · ${text.formatDate(expense.date)}`,
  }));

  const rows = [...timeItems, ...expenseItems]
    .sort((left, right) => left.currency.localeCompare(right.currency, 'en'))
    .map(({ description, quantity, unitAmountMinor, currency }) => {
      const cells: Partial<Record<(typeof COLUMNS)[number], Cell>> = {
        '*ContactName': statement.clientName,
        '*InvoiceNumber': statement.totals.length > 1 ? `${number}-${currency}` : number,
        Reference: text.formatDateRange(statement.firstDate, statement.lastDate),
        '*InvoiceDate': formatInvoiceDate(statement.issueDate, settings),
        '*DueDate': formatInvoiceDate(statement.dueDate, settings),
        '*Description': description,
        '*Quantity': quantity,
        '*UnitAmount': toAmountCell(unitAmountMinor, currency),
        '*AccountCode': settings.accountCode,
        '*TaxType': settings.taxType,
        Currency: currency,
      };
      return COLUMNS.map((column) => cells[column] ?? null);
    });
  return writeCsv({ header: [...COLUMNS], rows }, { hasByteOrderMark: false });
}
