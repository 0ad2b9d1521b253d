import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layouts/Screen';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useClockState, useIsLongShift } from '../../../hooks/worker/time/clock';
import { useHasSynced, useSyncStatus } from '../../../hooks/worker/sync/syncStatus';
import { UpdateNotice } from '../../browser/UpdateNotice';
import { AutoDetectNotice } from '../arrival/AutoDetectNotice';
import { TodaysCrew } from '../crew/TodaysCrew';
import type { WorkerNavigation } from '../routes';
import { TodaysWorkOrders } from '../workOrders/TodaysWorkOrders';
import { BreakControls, PunchControls } from './ClockControls';
import { NotificationOffer } from './NotificationOffer';
import { StatusCard } from './StatusCard';

function SyncNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<WorkerNavigation>();
  const hasSynced = useHasSynced();
  const { activity, pendingCount, rejectedCount } = useSyncStatus();

  if (!hasSynced) {
    const isWaiting = activity === 'Offline' || activity === 'Retrying';
    return (
      <Notice
        tone="neutral"
        icon="cloud-sync-outline"
        message={t(isWaiting ? 'firstSyncWaiting' : 'firstSync')}
      />
    );
  }
  if (rejectedCount > 0) {
    return (
      <Notice tone="error" message={t('rejectedNotice', { count: rejectedCount })}>
        <Button tone="error" label={t('seeWhy')} onPress={() => navigation.navigate('SyncQueue')} />
      </Notice>
    );
  }
  if (activity !== 'Offline') return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={pendingCount > 0 ? t('pendingCount', { count: pendingCount }) : undefined}
      message={t('problems.Offline')}
    />
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const navigation = useNavigation<WorkerNavigation>();
  const { offlineCache } = usePlatform();
  const state = useClockState();
  const isLongShift = useIsLongShift(state);

  // Notices follow the controls, so that they never move a button under the worker's thumb.
  return (
    <Screen>
      <StatusCard state={state} />
      {state.status === 'OnBreak' ? (
        <BreakControls />
      ) : (
        <PunchControls direction={state.status === 'Off' ? 'In' : 'Out'} />
      )}
      <TodaysCrew state={state} />
      {isLongShift && (
        <Notice tone="attention" message={t('longShift.message')}>
          <Button
            tone="attention"
            label={t('longShift.enterEndTime')}
            onPress={() => navigation.navigate('ForgotClockOut')}
          />
        </Notice>
      )}
      <SyncNotice />
      {offlineCache && <UpdateNotice offlineCache={offlineCache} />}
      {state.status === 'ClockedIn' && !isLongShift && <NotificationOffer />}
      <TodaysWorkOrders />
      <AutoDetectNotice />
    </Screen>
  );
}
