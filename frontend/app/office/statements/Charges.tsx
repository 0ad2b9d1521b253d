import {
  formatStatementNumber,
  sumByCurrency,
  type StatementCharges,
  type StatementLine,
} from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/layouts/SectionHeading';
import { KeyFigures } from '../../../components/office/KeyFigures';
import { LoadedList } from '../../../components/office/list/LoadedList';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { useFormat } from '../../../hooks/useFormat';

/** The totals, time lines and expenses of a statement or its preview. */
export function Charges({ charges }: { charges: StatementCharges }): ReactElement {
  const { t } = useTranslation(['statements', 'expenses']);
  const { formatCalendarDate, formatDuration, formatMoney } = useFormat();
  const formatTotals = useFormatTotals();
  const { lines, expenses, totals } = charges;
  const amountColumn = {
    title: t('amount'),
    isNumeric: true,
    renderCell: (charge: StatementCharges['totals'][number]) =>
      formatMoney(charge.amountMinor, charge.currency),
  };

  function describeLine({ orderTitle, correctedNumber }: StatementLine): string {
    const correction =
      correctedNumber && t('correction', { number: formatStatementNumber(correctedNumber) });
    return [orderTitle, correction].filter(Boolean).join('\n');
  }

  return (
    <>
      <KeyFigures
        figures={[
          { label: t('work'), value: formatTotals(sumByCurrency(lines)) },
          { label: t('expenses'), value: formatTotals(sumByCurrency(expenses)) },
          { label: t('total'), value: formatTotals(totals) },
        ]}
      />
      {lines.length > 0 && (
        <>
          <SectionHeading title={t('work')} />
          <LoadedList
            items={lines.map((line, index) => ({ ...line, id: String(index) }))}
            nameColumn={{
              title: t('site'),
              flex: 2,
              getName: (line) => line.siteName,
              getDescription: describeLine,
            }}
            columns={[
              {
                title: t('hours'),
                isNumeric: true,
                renderCell: (line) => formatDuration(line.minutes),
              },
              {
                title: t('hourlyRate'),
                isNumeric: true,
                renderCell: (line) => formatMoney(line.hourlyRateMinor, line.currency),
              },
              amountColumn,
            ]}
          />
        </>
      )}
      {expenses.length > 0 && (
        <>
          <SectionHeading title={t('expenses')} />
          <LoadedList
            items={expenses}
            nameColumn={{
              title: t('expenses:fields.supplier'),
              flex: 3,
              getName: (expense) => expense.supplier,
              getDescription: (expense) => t(`expenses:categories.${expense.category}`),
            }}
            columns={[
              {
                title: t('expenses:fields.date'),
                isNumeric: true,
                renderCell: (expense) => formatCalendarDate(expense.date),
              },
              amountColumn,
            ]}
          />
        </>
      )}
    </>
  );
}
