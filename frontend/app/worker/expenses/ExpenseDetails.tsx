import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { DetailRow, DetailRows } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useClientName } from '../../../hooks/worker/workOrders';
import type { ExpenseView } from '../../../services/expenses/expenseViews';
import { CATEGORY_ICONS } from './categoryIcons';

/** The fields of a locked expense that `ExpenseSummary` does not show. */
export function ExpenseDetails({ expense }: { expense: ExpenseView }): ReactElement {
  const { t } = useTranslation(['expenses', 'timesheet']);
  const { formatTenths, formatRate, formatOdometer } = useMileageFormat();
  const { category, clientId, workOrderId, kind, paidBy, note } = expense.fields;
  const clientName = useClientName(clientId);
  const workOrderTitle = useWorkOrderTitle(workOrderId);
  const mileage = expense.submitted?.mileage;
  const payerName = kind === 'Invoiceable' && !mileage && paidBy ? t(`payers.${paidBy}`) : null;
  const details = [
    {
      icon: 'counter',
      label: t('mileage.methods.Odometer'),
      value: mileage && formatOdometer(mileage),
    },
    { icon: 'domain', label: t('fields.client'), value: clientName },
    { icon: 'clipboard-text-outline', label: t('timesheet:workOrder'), value: workOrderTitle },
    { icon: 'cash-multiple', label: t('fields.kind'), value: t(`kinds.${kind}`) },
    { icon: 'account-outline', label: t('fields.paidBy'), value: payerName },
    { icon: 'text', label: t('timesheet:note'), value: note },
  ] as const;

  return (
    <Card>
      <DetailRow
        icon={CATEGORY_ICONS[category]}
        label={t('fields.category')}
        value={t(`categories.${category}`)}
      >
        {mileage && (
          <MutedText>
            {t('mileage.calculation', {
              distance: formatTenths(mileage.distanceTenths, mileage.unit),
              rate: formatRate({
                rate: mileage.rate,
                unit: mileage.rateUnit,
                currency: expense.fields.currency,
              }),
            })}
          </MutedText>
        )}
      </DetailRow>
      <DetailRows details={details} />
    </Card>
  );
}
