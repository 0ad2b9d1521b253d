import { isWorkOrderOpen, type WorkOrder } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { DetailRow, DetailRows } from '../../../components/layouts/DetailRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { LinkCard, LinkRow } from '../../../components/lists/LinkCard';
import { SPACING } from '../../../constants/theme';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useClockState } from '../../../hooks/worker/time/clock';
import { useClientName, useWorkOrder, useWorkOrderSite } from '../../../hooks/worker/workOrders';
import { CallContactButton } from '../crew/CallContactButton';
import { CrewCard } from '../crew/CrewCard';
import type { WorkerNavigation, WorkerScreenProps } from '../routes';
import { PendingSignOffNotice, SignOffRow } from '../signOff/signOffProgress';
import { UnsentSignOffNotices } from '../signOff/UnsentSignOffNotices';
import { CompleteButton } from './CompleteButton';
import { useWindowText } from './useWindowText';
import { WorkOrderStatusChip } from './WorkOrderStatusChip';

function WorkOrderDetails({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation<WorkerNavigation>();
  const site = useWorkOrderSite(order);
  const windowText = useWindowText(order);
  const clientName = useClientName(order.clientId);
  const details = [
    { icon: 'domain', label: t('client'), value: clientName },
    { icon: 'text', label: t('description'), value: order.description },
    { icon: 'account-outline', label: t('contactNotes'), value: order.contactNotes },
    { icon: 'pound', label: t('reference'), value: order.externalRef },
  ] as const;

  function showOnMap(): void {
    navigation.navigate('Home', { screen: 'Map', params: { siteId: order.siteId } }, { pop: true });
  }

  return (
    <Card style={styles.details}>
      <DetailRow icon="clock-outline" label={t('window')} value={windowText} />
      {site && (
        <DetailRow icon="map-marker-outline" label={t('site')} value={site.name}>
          <MutedText selectable>{site.address}</MutedText>
          <Button
            mode="tonal"
            icon="map-outline"
            label={t('showOnMap')}
            style={styles.mapButton}
            onPress={showOnMap}
          />
        </DetailRow>
      )}
      <DetailRows details={details} />
    </Card>
  );
}

export function WorkOrderScreen({
  route,
  navigation,
}: WorkerScreenProps<'WorkOrder'>): ReactElement {
  const { t } = useTranslation('workOrders');
  const { workOrderId } = route.params;
  const { openClockInChoice } = usePunchFlow();
  const clockState = useClockState();
  const order = useWorkOrder(workOrderId);

  if (!order) {
    return (
      <Screen>
        <UnsentSignOffNotices />
        <EmptyState icon="clipboard-text-outline" title={t('missing')} message={t('missingHint')} />
      </Screen>
    );
  }

  const isCurrentJob =
    clockState.status === 'ClockedIn' && clockState.entry.workOrderId === workOrderId;
  const actions = (
    <ButtonRow isAlwaysFilled>
      <CompleteButton workOrderId={workOrderId} mode={isCurrentJob ? 'contained' : 'outlined'} />
      {!isCurrentJob && (
        <Button
          icon="play"
          label={t('start')}
          style={styles.startButton}
          onPress={() => openClockInChoice({ workOrderId })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen footer={isWorkOrderOpen(order) && actions}>
      <PageHeading title={order.title} status={<WorkOrderStatusChip status={order.status} />} />
      {order.status === 'Cancelled' && <Notice tone="attention" message={t('cancelledNotice')} />}
      {isCurrentJob && (
        <Notice tone="working" icon="timer-outline" message={t('clockedInNotice')} />
      )}
      <PendingSignOffNotice order={order} />
      <WorkOrderDetails order={order} />
      <CallContactButton order={order} />
      <CrewCard order={order} />
      <LinkCard>
        <SignOffRow order={order} />
        <LinkRow
          icon="receipt-text-plus-outline"
          label={t('addExpense')}
          onPress={() => navigation.navigate('Expense', { workOrderId })}
        />
        <LinkRow
          icon="car-outline"
          label={t('claimMileage')}
          onPress={() => navigation.navigate('Mileage', { workOrderId })}
        />
      </LinkCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg },
  // Leaves room on the same line for a long translation of Complete.
  startButton: { minWidth: '40%' },
  mapButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
