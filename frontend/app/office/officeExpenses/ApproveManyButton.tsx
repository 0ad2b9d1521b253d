import { sumByCurrency, type OfficeExpense } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useFormatTotals } from '../../../hooks/office/billing/useFormatTotals';
import { useApproveExpenses } from '../../../hooks/office/expenses';

interface ApproveManyButtonProps {
  label: string;
  expenses: OfficeExpense[];
  onApproved?: () => void;
}

export function ApproveManyButton({
  label,
  expenses,
  onApproved,
}: ApproveManyButtonProps): ReactElement {
  const { t } = useTranslation('officeExpenses');
  const formatTotals = useFormatTotals();
  const showSnackbar = useSnackbar();
  const { mutateAsync } = useApproveExpenses();

  async function approveExpenses(): Promise<void> {
    const { results } = await mutateAsync(expenses);
    const count = results.filter(({ errorCode }) => errorCode === null).length;
    showSnackbar(
      count === results.length
        ? t('many.approved', { count })
        : t('many.partlyApproved', { approved: count, total: results.length }),
    );
    onApproved?.();
  }

  return (
    <ConfirmButton
      // A refresh that changes the batch closes the dialog, so that nothing unseen is approved.
      key={expenses.map(({ id, revision }) => `${id}/${revision}`).join()}
      tone="working"
      icon="check-all"
      label={label}
      isDisabled={expenses.length === 0}
      question={t('many.question', { count: expenses.length })}
      message={t('many.total', { total: formatTotals(sumByCurrency(expenses)) })}
      onConfirm={approveExpenses}
    />
  );
}
