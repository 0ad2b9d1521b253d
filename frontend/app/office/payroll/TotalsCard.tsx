import type { PayrollTotals } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { useFormat } from '../../../hooks/useFormat';
import { MinuteFigures } from '../timesheets/MinuteFigures';

/** The totals of the employees. */
export function TotalsCard({ totals }: { totals: PayrollTotals }): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatMoney } = useFormat();
  return (
    <Card title={t('summary.employees', { count: totals.personCount })}>
      <MinuteFigures
        minutes={totals}
        otherFigures={totals.reimbursements.map(({ amountMinor, currency }) => ({
          label: t('summary.reimbursements', { currency }),
          value: formatMoney(amountMinor, currency),
        }))}
      />
    </Card>
  );
}
