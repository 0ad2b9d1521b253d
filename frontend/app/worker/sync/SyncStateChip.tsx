import type { SyncState } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/feedback/StatusChip';

const APPEARANCES = {
  Pending: { icon: 'cloud-upload-outline', tone: 'attention' },
  Synced: { icon: 'cloud-check-outline', tone: 'neutral' },
  Rejected: { icon: 'cloud-alert', tone: 'error' },
} as const;

export function SyncStateChip({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation('sync');
  return <StatusChip {...APPEARANCES[syncState]} label={t(`states.${syncState}`)} />;
}
