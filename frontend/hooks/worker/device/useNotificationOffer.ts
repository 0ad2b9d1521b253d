import { useStore } from 'zustand';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import { useFieldStore } from '../useFieldStore';

interface NotificationOfferState {
  /** True while the system can still prompt and the offer has not been answered on this device. */
  isVisible: boolean;
  acceptOffer(): Promise<void>;
  declineOffer(): Promise<void>;
}

export function useNotificationOffer(): NotificationOfferState {
  const { arrival, platform, recordStore } = useFieldServices();
  const status = useStore(arrival.permissions, ({ notifications }) => notifications);
  const isAnswered = useFieldStore(({ device }) => device.isNotificationOfferAnswered ?? false);

  function markAnswered(): Promise<void> {
    return recordStore.writeDeviceRecord('isNotificationOfferAnswered', true);
  }

  return {
    isVisible: !isAnswered && (status === 'Undetermined' || status === 'Denied'),
    async acceptOffer() {
      // First, because a browser prompts only during the tap.
      await platform.notifier.permission.request();
      await markAnswered();
      await arrival.refresh();
    },
    declineOffer: markAnswered,
  };
}
