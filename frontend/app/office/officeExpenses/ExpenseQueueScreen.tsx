import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { RecordFilter } from '../../../components/office/list/filters';
import { PagedView } from '../../../components/office/list/PagedView';
import { listWarnings, useOfficeExpenses } from '../../../hooks/office/expenses';
import { useListState } from '../../../hooks/office/listState';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import type { OfficeScreenProps } from '../shell/section';
import { ApproveManyButton } from './ApproveManyButton';
import { ExpenseCard } from './ExpenseCard';

/** Smaller than a list's page, because each card downloads its photos. */
const PAGE_SIZE = 10;

export function ExpenseQueueScreen({
  navigation,
}: OfficeScreenProps<'ExpenseQueue'>): ReactElement {
  const { t } = useTranslation('officeExpenses');
  const list = useListState();
  const query = useOfficeExpenses({
    ...list.queryParams,
    status: 'Submitted',
    order: 'asc',
    limit: PAGE_SIZE,
  });
  const expensesWithoutWarnings =
    query.data?.items.filter((expense) => listWarnings(expense).length === 0) ?? [];

  return (
    <Screen width="wide">
      <PageHeading
        title={t('queue.heading')}
        subtitle={t('queue.subtitle')}
        actions={
          <>
            <Button
              mode="tonal"
              icon="format-list-bulleted"
              label={t('all.title')}
              onPress={() => navigation.navigate('AllExpenses')}
            />
            <Button
              mode="tonal"
              icon="car-outline"
              label={t('rates.title')}
              onPress={() => navigation.navigate('MileageRates')}
            />
            {expensesWithoutWarnings.length > 1 && (
              <ApproveManyButton
                label={t('many.withoutWarnings', { total: expensesWithoutWarnings.length })}
                expenses={expensesWithoutWarnings}
              />
            )}
          </>
        }
      />
      <PagedView
        list={list}
        query={query}
        searchLabel={t('search')}
        filters={<RecordFilter name="userId" label={t('person')} source={PERSON_OPTIONS} />}
        emptyState={{
          icon: 'check-all',
          tone: 'working',
          title: t('queue.empty'),
          message: t('emptyHint'),
        }}
      >
        {(expenses) =>
          expenses.map((expense) => (
            <ExpenseCard key={`${expense.id}/${expense.revision}`} expense={expense} />
          ))
        }
      </PagedView>
    </Screen>
  );
}
