import { formatDecimalAmount, getCurrencyExponent, type Language } from '@crewstamp/core';
import {
  formatStatementNumber,
  type StatementExpense,
  type StatementLine,
} from '@crewstamp/core/office';
import { getTranslator, type Translate } from '../i18n';

/** The wording that a statement's PDF and Xero file share. */
export interface StatementText {
  t: Translate;
  formatDate(date: string): string;
  formatDateRange(firstDate: string, lastDate: string): string;
  formatDuration(minutes: number): string;
  formatMoney(amountMinor: number, currency: string): string;
  describeLine(line: StatementLine): string;
  describeExpense(expense: StatementExpense): string;
}

export function createStatementText(language: Language): StatementText {
  const t = getTranslator(language);
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  return {
    t,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatDateRange: (firstDate, lastDate) =>
      // Intl's thin spaces are not in every font.
      dateFormat.formatRange(new Date(firstDate), new Date(lastDate)).replace(/\s/g, ' '),
    formatDuration(totalMinutes) {
      const hours = Math.floor(Math.abs(totalMinutes) / 60);
      const minutes = String(Math.abs(totalMinutes) % 60).padStart(2, '0');
      return (totalMinutes < 0 ? '-' : '') + t('billing.duration', { hours, minutes });
    },
    formatMoney(amountMinor, currency) {
      const amount = Number(formatDecimalAmount(amountMinor, currency));
      const text = amount.toLocaleString(language, {
        style: 'currency',
        currency,
        minimumFractionDigits: getCurrencyExponent(currency),
      });
      // French groups digits with U+202F, for which the PDF's font has no glyph.
      return text.replaceAll('\u202f', '\u00a0');
    },
    describeLine({ siteName, orderTitle, correctedNumber }) {
      const work = orderTitle ? `${siteName} · ${orderTitle}` : siteName;
      if (correctedNumber === null) return work;
      return t('billing.correctionLine', { work, number: formatStatementNumber(correctedNumber) });
    },
    describeExpense: ({ category, supplier }) =>
      `${t(`billing.categories.${category}`)} · ${supplier}`,
  };
}
