import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { DecisionCard } from '../../../components/office/DecisionCard';
import { useDevices, useSaveDevice } from '../../../hooks/office/company/devices';
import { useFormat } from '../../../hooks/useFormat';

const MAX_CARD_COUNT = 3;

/** A card for each of the newest requests to join. The list below approves many at once. */
export function PendingDevices(): ReactElement | null {
  const { t } = useTranslation('devices');
  const { formatTimeAgo } = useFormat();
  const saveDevice = useSaveDevice();
  const { data: page, dataUpdatedAt } = useDevices({
    status: 'Pending',
    limit: MAX_CARD_COUNT,
  });
  if (!page) return null;

  return (
    <>
      {page.items.map(({ id, name, code, createdAt }) => (
        <DecisionCard
          key={id}
          icon="cellphone-link"
          title={t('pending.title', { name: name ?? code })}
          subtitle={t('pending.subtitle', { code, time: formatTimeAgo(createdAt, dataUpdatedAt) })}
          onApprove={() => saveDevice.mutateAsync({ id, data: { status: 'Registered' } })}
          rejection={{
            question: t('pending.rejectQuestion', { name: name ?? code }),
            message: t('pending.rejectMessage'),
            isReasonOmitted: true,
            onReject: () => saveDevice.mutateAsync({ id, data: { status: 'Revoked' } }),
          }}
        />
      ))}
      {page.nextCursor ? <Notice message={t('pending.more')} /> : null}
    </>
  );
}
