import type { CurrencyTotals, ReportKind, WorkFigures } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import { PairedBarChart } from './PairedBarChart';

interface ReportChartsProps {
  kind: ReportKind;
  rows: (WorkFigures & { id: string; name: string })[];
}

export function ReportCharts({ kind, rows }: ReportChartsProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDuration, formatMoney } = useFormat();
  const { currency } = useOfficeSession().company;
  // One scale cannot hold several currencies. The table lists the others.
  const getAmount = (totals: CurrencyTotals): number =>
    totals.find((money) => money.currency === currency)?.amountMinor ?? 0;
  const comparedFigure = kind === 'plan' ? 'planned' : 'approved';

  const hoursChart = (
    <PairedBarChart
      title={t('charts.hours')}
      items={rows}
      series={[
        { label: t('figures.worked'), getValue: (row) => row.workedMinutes },
        {
          label: t(`figures.${comparedFigure}`),
          getValue: (row) => row[`${comparedFigure}Minutes`],
        },
      ]}
      formatValue={formatDuration}
    />
  );
  if (kind === 'plan') return hoursChart;

  return (
    <FieldColumns>
      {hoursChart}
      <PairedBarChart
        title={t('charts.money', { currency })}
        items={rows}
        series={[
          { label: t('figures.billableValue'), getValue: (row) => getAmount(row.billableValue) },
          { label: t('figures.expenses'), getValue: (row) => getAmount(row.expenses) },
        ]}
        formatValue={(amountMinor) => formatMoney(amountMinor, currency)}
      />
    </FieldColumns>
  );
}
