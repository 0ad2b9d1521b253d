import type { PayrollTotals } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { useFormat } from '../../../hooks/useFormat';
import { MinuteFigures } from '../timesheets/MinuteFigures';

/** The totals of the employees, or of the subcontractors of `firm`. */
export function TotalsCard({
  totals,
  firm,
}: {
  totals: PayrollTotals;
  firm?: string;
}): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatMoney } = useFormat();
  const count = totals.personCount;
  return (
    <Card title={firm ? t('summary.firm', { firm, count }) : t('summary.employees', { count })}>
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
