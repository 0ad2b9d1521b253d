import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseStatusChip } from '../../../components/expenses/ExpenseStatusChip';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { useFormat } from '../../../hooks/useFormat';
import type { ExpenseView } from '../../../services/expenses/expenseViews';
import { useAmountText, useExpenseName, useRejectReason } from './expenseText';

/** The amount and status of a submitted expense. */
export function ExpenseSummary({ expense }: { expense: ExpenseView }): ReactElement | null {
  const { t } = useTranslation('expenses');
  const { formatCalendarDate } = useFormat();
  const { status, fields, isPending } = expense;
  const name = useExpenseName(expense);
  const amountText = useAmountText(fields);
  const rejectReason = useRejectReason(expense);

  if (status === 'Draft') return null;
  if (status === 'Rejected')
    return <Notice tone="error" title={t('notices.rejected')} message={rejectReason ?? ''} />;

  return (
    <>
      <PageHeading
        title={amountText}
        subtitle={`${name} · ${formatCalendarDate(fields.date)}`}
        status={<ExpenseStatusChip status={status} />}
      />
      {isPending && (
        <Notice
          tone="attention"
          icon="cloud-upload-outline"
          message={t(fields.trip ? 'mileage.pending' : 'notices.pending')}
        />
      )}
      {!isPending && status === 'Submitted' && (
        <Notice
          icon="lock-outline"
          message={t(fields.trip ? 'mileage.received' : 'notices.received')}
        />
      )}
    </>
  );
}
