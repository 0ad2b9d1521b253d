import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useHasSynced } from '../../../hooks/worker/sync/syncStatus';
import { useClockState } from '../../../hooks/worker/time/clock';
import { useTodaysWorkOrders } from '../../../hooks/worker/workOrders';
import { WorkOrderCard } from './WorkOrderCard';

/** No more fit under the clock controls. The others render after the first paint. */
const INITIAL_ORDER_COUNT = 3;

function NoWorkOrders(): ReactElement {
  const { t } = useTranslation('workOrders');
  const isOff = useClockState().status === 'Off';
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t('today.empty')}
      message={isOff ? t('today.emptyHint') : undefined}
    />
  );
}

export function TodaysWorkOrders(): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const orders = useTodaysWorkOrders();
  const hasSynced = useHasSynced();
  const maxOrderCount = useDeferredValue(Infinity, INITIAL_ORDER_COUNT);

  if (orders.length === 0) return hasSynced ? <NoWorkOrders /> : null;

  return (
    <View style={styles.list}>
      <Text role="heading" aria-level={2} variant="titleMedium">
        {t('today.heading')}
      </Text>
      {orders.slice(0, maxOrderCount).map((order) => (
        <WorkOrderCard key={order.id} order={order} isDateHidden />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
