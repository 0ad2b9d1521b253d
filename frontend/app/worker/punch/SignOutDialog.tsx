import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useSignOut } from '../../../hooks/worker/access';
import { useClockState } from '../../../hooks/worker/time/clock';
import { useSyncStatus } from '../../../hooks/worker/sync/syncStatus';

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['access', 'common', 'errors']);
  const signOut = useSignOut();
  const { pendingCount } = useSyncStatus();
  const isClockedIn = useClockState().status === 'ClockedIn';
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ConfirmDialog
      isVisible
      title={t('signOut.title')}
      message={t(isClockedIn ? 'signOut.clockedIn' : 'signOut.message')}
      confirmLabel={t('common:signOut')}
      errorMessage={hasFailed ? t('errors:unknown') : null}
      onConfirm={() => signOut().catch(() => setHasFailed(true))}
      onDismiss={onDismiss}
    >
      {pendingCount > 0 && (
        <Notice
          tone="attention"
          icon="cloud-upload-outline"
          message={t('unsent', { count: pendingCount })}
        />
      )}
    </ConfirmDialog>
  );
}
