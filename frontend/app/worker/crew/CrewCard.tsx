import { isLedByAssignee, type WorkOrder } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/layouts/Card';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { CrewClockButton } from './CrewClockButton';
import { sortLeadFirst } from './sortLeadFirst';

export function CrewCard({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('crew');
  if (!order.crew) return null;
  return (
    <Card title={t('title')}>
      {sortLeadFirst(order.crew).map(({ userId, name, isLead }) => (
        <Row key={userId} style={styles.member}>
          <Text variant="bodyLarge" style={styles.name}>
            {userId === order.assigneeId ? t('you') : name}
          </Text>
          {isLead && <StatusChip tone="primary" icon="star" label={t('lead')} />}
        </Row>
      ))}
      {isLedByAssignee(order) && <CrewClockButton workOrderId={order.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
