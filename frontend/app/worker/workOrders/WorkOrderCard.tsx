import type { WorkOrder } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { SPACING } from '../../../constants/theme';
import { useWorkOrderSite } from '../../../hooks/worker/workOrders';
import type { WorkerNavigation } from '../routes';
import { useWindowText } from './useWindowText';
import { WorkOrderStatusChip } from './WorkOrderStatusChip';

interface WorkOrderCardProps {
  order: WorkOrder;
  isDateHidden?: boolean;
}

/** Memoized, because each punch re-renders the lists of cards. */
export const WorkOrderCard = memo(function WorkOrderCard({
  order,
  isDateHidden,
}: WorkOrderCardProps): ReactElement {
  const navigation = useNavigation<WorkerNavigation>();
  const site = useWorkOrderSite(order);
  const windowText = useWindowText(order, isDateHidden);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('WorkOrder', { workOrderId: order.id })}
    >
      <Row>
        <MutedText variant="labelLarge" style={styles.window}>
          {windowText}
        </MutedText>
        <WorkOrderStatusChip status={order.status} />
      </Row>
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="titleMedium">{order.title}</Text>
          {site && <MutedText numberOfLines={2}>{`${site.name} · ${site.address}`}</MutedText>}
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  window: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
