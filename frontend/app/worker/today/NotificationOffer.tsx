import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useNotificationOffer } from '../../../hooks/worker/device/useNotificationOffer';

/** A notice and not a dialog, so that the system's prompt never stands before a punch. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation('arrival');
  const { isVisible, acceptOffer, declineOffer } = useNotificationOffer();
  if (!isVisible) return null;
  return (
    <Notice tone="neutral" icon="bell-outline" message={t('notificationOffer')}>
      <Button label={t('autoDetect.allowNotifications')} onPress={acceptOffer} />
      <Button mode="text" tone="neutral" label={t('notNow')} onPress={declineOffer} />
    </Notice>
  );
}
