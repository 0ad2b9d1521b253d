import { useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useArrivalPrompt } from '../../../hooks/worker/sites/arrival';
import type { NotificationTarget } from '../../../services/platform/types';
import type { WorkerNavigation } from '../routes';
import { ArrivalPrompt } from './ArrivalPrompt';

function openTarget(navigation: WorkerNavigation, target: NotificationTarget): void {
  switch (target.screen) {
    case 'Arrival':
      return navigation.navigate('Arrival', { siteId: target.siteId });
    case 'WorkOrder':
      return navigation.navigate('WorkOrder', { workOrderId: target.workOrderId });
    case 'SyncQueue':
      return navigation.navigate('SyncQueue');
    case 'Today':
      return navigation.navigate('Home', { screen: 'Today' }, { pop: true });
  }
}

/** Opens the screen of a pressed notification, and shows the arrival prompt. Mount it after the stack. */
export function ArrivalListener(): ReactElement | null {
  const navigation = useNavigation<WorkerNavigation>();
  const { notifier } = usePlatform();
  const { site, dismiss } = useArrivalPrompt();
  const hasPushedScreen = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => Boolean(navigation.getState()?.index),
  );

  useEffect(
    () => notifier.onPress((target) => openTarget(navigation, target)),
    [notifier, navigation],
  );

  // A pushed screen is a task in progress, such as a scan or a form.
  if (!site || hasPushedScreen) return null;
  return (
    <ArrivalPrompt
      siteName={site.name}
      onAccept={() => navigation.navigate('Arrival', { siteId: site.id })}
      onDismiss={dismiss}
    />
  );
}
