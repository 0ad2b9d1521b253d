import { isWorkOrderOpen } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useSignOffDrafts } from '../../../hooks/worker/signOffs';
import { useWorkOrders } from '../../../hooks/worker/workOrders';
import type { WorkerNavigation } from '../routes';

/** Keeps the drafts reachable whose orders were completed, cancelled or reassigned meanwhile. */
export function UnsentSignOffNotices(): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation<WorkerNavigation>();
  const openOrderIds = useWorkOrders()
    .filter(isWorkOrderOpen)
    .map(({ id }) => id);
  const drafts = useSignOffDrafts().filter(
    ({ workOrderId }) => !openOrderIds.includes(workOrderId),
  );
  return (
    <>
      {drafts.map(({ id, workOrderId, orderTitle }) => (
        <Notice key={id} tone="attention" title={orderTitle} message={t('signOff.unsent')}>
          <Button
            label={t('signOff.continue')}
            onPress={() => navigation.navigate('SignOff', { workOrderId })}
          />
        </Notice>
      ))}
    </>
  );
}
