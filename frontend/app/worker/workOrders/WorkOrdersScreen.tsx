import { WORK_ORDER_STATUSES, type WorkOrder } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useStartOfToday } from '../../../hooks/worker/clock';
import { useWorkOrders } from '../../../hooks/worker/workOrders';
import { UnsentSignOffNotices } from '../signOff/signOffLinks';
import { WorkOrderCard } from './WorkOrderCard';

const FILTERS = ['All', ...WORK_ORDER_STATUSES] as const;

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation('workOrders');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const startOfToday = useStartOfToday();
  const orders = useWorkOrders().filter(({ status }) => filter === 'All' || status === filter);
  const upcomingOrders = orders.filter(({ endAt }) => endAt > startOfToday);
  const earlierOrders = orders.filter(({ endAt }) => endAt <= startOfToday).reverse();

  function renderOrder({ item: order }: { item: WorkOrder }): ReactElement {
    const isFirstOfGroup = order === upcomingOrders[0] || order === earlierOrders[0];
    return (
      <>
        {isFirstOfGroup && (
          <Text role="heading" aria-level={2} variant="titleMedium" style={styles.heading}>
            {t(order === upcomingOrders[0] ? 'list.upcoming' : 'list.earlier')}
          </Text>
        )}
        <WorkOrderCard order={order} />
      </>
    );
  }

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={[...upcomingOrders, ...earlierOrders]}
        renderItem={renderOrder}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <UnsentSignOffNotices />
            <ChoiceChips
              isLabelHidden
              label={t('list.filter')}
              value={filter}
              onChange={setFilter}
              options={FILTERS.map((value) => ({
                value,
                label: value === 'All' ? t('list.all') : t(`statuses.${value}`),
              }))}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t(filter === 'All' ? 'list.empty' : 'list.noMatches')}
            message={t(filter === 'All' ? 'list.emptyHint' : 'list.noMatchesHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  header: { gap: SPACING.md },
  heading: { marginVertical: SPACING.sm },
});
