import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useHasSynced } from '../../../hooks/worker/sync/syncStatus';
import { useTodaysWorkOrders } from '../../../hooks/worker/workOrders';
import { WorkOrderCard } from './WorkOrderCard';

export function TodaysWorkOrders(): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const orders = useTodaysWorkOrders();
  const hasSynced = useHasSynced();

  if (orders.length === 0) {
    return hasSynced ? (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('today.empty')}
        message={t('today.emptyHint')}
      />
    ) : null;
  }

  return (
    <View style={styles.list}>
      <Text role="heading" aria-level={2} variant="titleMedium">
        {t('today.heading')}
      </Text>
      {orders.map((order) => (
        <WorkOrderCard key={order.id} order={order} isDateHidden />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
