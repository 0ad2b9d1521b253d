import type { ExpenseDecision, OfficeExpense } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { DecisionCard } from '../../../components/office/DecisionCard';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { isApprovable, useDecideExpense } from '../../../hooks/office/expenses';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import { ExpenseEvidence } from './ExpenseEvidence';

/** An expense with the decisions that its status allows. */
export function ExpenseCard({ expense }: { expense: OfficeExpense }): ReactElement {
  const { t } = useTranslation('officeExpenses');
  const { formatMoney } = useFormat();
  const { formatExpenseName } = useMileageFormat();
  const showSnackbar = useSnackbar();
  const { mutateAsync } = useDecideExpense();
  const { id, revision, status, userName } = expense;
  const title = `${formatMoney(expense.amountMinor, expense.currency)} · ${formatExpenseName(expense)}`;

  async function decideExpense(decision: ExpenseDecision): Promise<void> {
    await mutateAsync({ id, data: { ...decision, revision } });
    showSnackbar(t(`decided.${decision.status}`, { title }));
  }

  if (status === 'Rejected' || status === 'Exported') {
    return (
      <Card title={title}>
        <ExpenseEvidence expense={expense} />
      </Card>
    );
  }

  return (
    <DecisionCard
      icon={expense.mileage ? 'car-outline' : 'receipt-text-outline'}
      title={title}
      subtitle={t('submittedBy', { name: userName })}
      onApprove={isApprovable(expense) ? () => decideExpense({ status: 'Approved' }) : undefined}
      rejection={{
        question: t('reject.question'),
        message: t('reject.message', { name: userName }),
        onReject: (reason) => decideExpense({ status: 'Rejected', reason }),
      }}
    >
      <ExpenseEvidence expense={expense} />
    </DecisionCard>
  );
}
