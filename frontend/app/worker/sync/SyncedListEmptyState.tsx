import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '../../../components/feedback/EmptyState';
import { useHasSynced } from '../../../hooks/worker/sync/syncStatus';

/** Before the first sync, says that the list is not loaded, because the server may have items. */
export function SyncedListEmptyState(props: EmptyStateProps): ReactElement {
  const { t } = useTranslation('sync');
  const hasSynced = useHasSynced();
  if (hasSynced) return <EmptyState {...props} />;
  return (
    <EmptyState icon="cloud-sync-outline" title={t('notLoaded')} message={t('notLoadedHint')} />
  );
}
