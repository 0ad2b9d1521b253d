import { WORK_ORDER_STATUSES, type WorkOrder } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Text } from 'react-native-paper';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useStartOfToday } from '../../../hooks/worker/time/clock';
import { useWorkOrders } from '../../../hooks/worker/workOrders';
import { UnsentSignOffNotices } from '../signOff/UnsentSignOffNotices';
import { SyncedListEmptyState } from '../sync/SyncedListEmptyState';
import { WorkOrderCard } from './WorkOrderCard';

const FILTERS = ['All', ...WORK_ORDER_STATUSES] as const;

export function WorkOrdersScreen(): ReactElement {
  const { t } = useTranslation(['workOrders', 'clock']);
  const { formatDate, capitalizeText } = useFormat();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const startOfToday = useStartOfToday();
  const allOrders = useWorkOrders();
  const hasOrders = allOrders.length > 0;
  const orders = allOrders.filter(({ status }) => filter === 'All' || status === filter);
  const upcomingOrders = orders.filter(({ endAt }) => endAt > startOfToday);
  const earlierOrders = orders.filter(({ endAt }) => endAt <= startOfToday).reverse();
  const listedOrders = [...upcomingOrders, ...earlierOrders];

  function getGroupTitle({ startAt, endAt }: WorkOrder): string {
    if (endAt <= startOfToday) return t('list.earlier');
    const isToday = startAt < startOfToday || formatDate(startAt) === formatDate(startOfToday);
    if (isToday) return t('clock:screens.Today');
    return capitalizeText(formatDate(startAt, 'long'));
  }

  function renderOrder({ item: order, index }: ListRenderItemInfo<WorkOrder>): ReactElement {
    const groupTitle = getGroupTitle(order);
    const previousOrder = listedOrders[index - 1];
    const isFirstOfGroup = !previousOrder || getGroupTitle(previousOrder) !== groupTitle;
    return (
      <>
        {isFirstOfGroup && (
          <Text role="heading" aria-level={2} variant="titleMedium" style={styles.heading}>
            {groupTitle}
          </Text>
        )}
        <WorkOrderCard order={order} isDateHidden={order.endAt > startOfToday} />
      </>
    );
  }

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={listedOrders}
        renderItem={renderOrder}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <UnsentSignOffNotices />
            {hasOrders && (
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
            )}
          </>
        }
        ListEmptyComponent={
          <SyncedListEmptyState
            icon="clipboard-text-outline"
            title={t(hasOrders ? 'list.noMatches' : 'list.empty')}
            message={t(hasOrders ? 'list.noMatchesHint' : 'list.emptyHint')}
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
