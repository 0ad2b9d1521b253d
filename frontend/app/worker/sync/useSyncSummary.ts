import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/icons/Icon';
import type { Tone } from '../../../constants/theme';
import { useSyncStatus } from '../../../hooks/worker/sync/syncStatus';

interface SyncSummary {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Pending and rejected items together. */
  itemCount: number;
}

const APPEARANCES = {
  Idle: { icon: 'cloud-check-outline', tone: 'working' },
  Syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  Offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  Retrying: { icon: 'cloud-clock-outline', tone: 'attention' },
  Rejected: { icon: 'cloud-alert', tone: 'error' },
} as const;

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { activity, pendingCount, rejectedCount } = useSyncStatus();
  const counts = [
    ...(pendingCount > 0 ? [t('pendingCount', { count: pendingCount })] : []),
    ...(rejectedCount > 0 ? [t('rejectedCount', { count: rejectedCount })] : []),
  ];
  return {
    ...APPEARANCES[rejectedCount > 0 ? 'Rejected' : activity],
    label: counts.join(', ') || t(`activities.${activity}`),
    itemCount: pendingCount + rejectedCount,
  };
}
