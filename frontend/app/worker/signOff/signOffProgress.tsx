import { isWorkOrderOpen, type WorkOrder } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { LinkRow } from '../../../components/lists/LinkCard';
import { useSignOffProgress } from '../../../hooks/worker/signOffs';
import type { WorkerNavigation } from '../routes';

/** Shows while the submitted sign-off of `order` is still on the phone. */
export function PendingSignOffNotice({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const { isUnsent } = useSignOffProgress(order);
  if (!isUnsent) return null;
  return <Notice tone="attention" icon="cloud-upload-outline" message={t('signOff.pending')} />;
}

/** Opens the sign-off of `order` while it can be edited. */
export function SignOffRow({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation<WorkerNavigation>();
  const { hasDraft, isUnsent, checklist } = useSignOffProgress(order);
  if (isUnsent || (!hasDraft && !isWorkOrderOpen(order))) return null;

  const progress = {
    done: checklist.filter(({ isDone }) => isDone).length,
    total: checklist.length,
  };
  return (
    <LinkRow
      icon="draw-pen"
      label={t(hasDraft ? 'signOff.continue' : 'signOff.start')}
      description={progress.total > 0 ? t('signOff.progress', progress) : t('signOff.contents')}
      onPress={() => navigation.navigate('SignOff', { workOrderId: order.id })}
    />
  );
}
