import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseStatusChip } from '../../../components/expenses/ExpenseStatusChip';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { QueryView } from '../../../components/office/QueryView';
import { useOfficeExpense } from '../../../hooks/office/expenses';
import type { OfficeScreenProps } from '../shell/section';
import { ExpenseCard } from './ExpenseCard';

export function OfficeExpenseScreen({ route }: OfficeScreenProps<'OfficeExpense'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useOfficeExpense(route.params.id)}>
      {(expense) => (
        <Screen width="wide">
          <PageHeading
            title={expense.userName}
            status={<ExpenseStatusChip status={expense.status} />}
          />
          {expense.rejectReason ? (
            <Notice tone="neutral" title={t('reason')} message={expense.rejectReason} />
          ) : null}
          <ExpenseCard key={expense.revision} expense={expense} />
        </Screen>
      )}
    </QueryView>
  );
}
