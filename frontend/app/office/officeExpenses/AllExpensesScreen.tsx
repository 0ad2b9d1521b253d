import { SUBMITTED_EXPENSE_STATUSES } from '@crewstamp/core';
import type { OfficeExpense } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseStatusChip } from '../../../components/expenses/ExpenseStatusChip';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Row } from '../../../components/layouts/Row';
import { Screen } from '../../../components/layouts/Screen';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { DateRangeFilter } from '../../../components/office/list/DateRangeFilter';
import { OptionFilter, RecordFilter } from '../../../components/office/list/filters';
import { ResourceList } from '../../../components/office/list/ResourceList';
import { CLIENT_OPTIONS } from '../../../hooks/office/company/clients';
import { isApprovable, listWarnings, useOfficeExpenses } from '../../../hooks/office/expenses';
import { useListState } from '../../../hooks/office/listState';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { useFormat } from '../../../hooks/useFormat';
import { useMileageFormat } from '../../../hooks/useMileageFormat';
import type { OfficeScreenProps } from '../shell/section';
import { ApproveManyButton } from './ApproveManyButton';

function ExpenseFilters(): ReactElement {
  const { t } = useTranslation(['expenses', 'officeExpenses', 'office']);
  return (
    <>
      <DateRangeFilter />
      <RecordFilter name="userId" label={t('officeExpenses:person')} source={PERSON_OPTIONS} />
      <RecordFilter name="clientId" label={t('fields.client')} source={CLIENT_OPTIONS} />
      <OptionFilter
        name="status"
        label={t('office:status')}
        options={SUBMITTED_EXPENSE_STATUSES.map((value) => ({
          value,
          label: t(`statuses.${value}`),
        }))}
      />
    </>
  );
}

function StatusCell({ expense }: { expense: OfficeExpense }): ReactElement {
  const { t } = useTranslation('officeExpenses');
  return (
    <Row>
      <ExpenseStatusChip status={expense.status} />
      {listWarnings(expense).map((warning) => (
        <StatusChip key={warning} tone="attention" label={t(`warnings.${warning}.title`)} />
      ))}
    </Row>
  );
}

export function AllExpensesScreen({ navigation }: OfficeScreenProps<'AllExpenses'>): ReactElement {
  const { t } = useTranslation(['officeExpenses', 'expenses', 'office']);
  const { formatCalendarDate, formatMoney } = useFormat();
  const { formatExpenseName } = useMileageFormat();
  const list = useListState();
  const query = useOfficeExpenses(list.queryParams);

  return (
    <Screen width="wide">
      <PageHeading title={t('all.heading')} subtitle={t('all.subtitle')} />
      <ResourceList
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={<ExpenseFilters />}
        nameColumn={{
          title: t('expenses:fields.supplier'),
          flex: 1.8,
          getName: formatExpenseName,
          getDescription: (expense) => expense.clientName,
        }}
        columns={[
          { title: t('person'), flex: 1.8, renderCell: (expense) => expense.userName },
          {
            title: t('expenses:fields.date'),
            defaultOrder: 'desc',
            renderCell: (expense) => formatCalendarDate(expense.date),
          },
          {
            title: t('expenses:fields.amount'),
            isNumeric: true,
            renderCell: (expense) => formatMoney(expense.amountMinor, expense.currency),
          },
          {
            title: t('office:status'),
            flex: 2.4,
            isFullWidth: true,
            renderCell: (expense) => <StatusCell expense={expense} />,
          },
        ]}
        onOpen={({ id }) => navigation.navigate('OfficeExpense', { id })}
        isSelectable={isApprovable}
        renderBulkActions={(expenses, clearSelection) => (
          <ApproveManyButton
            label={t('many.selected', { total: expenses.length })}
            expenses={expenses}
            onApproved={clearSelection}
          />
        )}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('all.empty'),
          message: t('emptyHint'),
        }}
      />
    </Screen>
  );
}
