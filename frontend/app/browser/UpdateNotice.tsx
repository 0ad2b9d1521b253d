import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import type { OfflineCache } from '../../services/platform/types';

/** Belongs on a screen without a form, so that the reload cannot discard typed text. */
export function UpdateNotice({
  offlineCache,
}: {
  offlineCache: OfflineCache;
}): ReactElement | null {
  const { t } = useTranslation('access');
  const { isUpdateReady } = useStore(offlineCache.updateStore);
  if (!isUpdateReady) return null;
  return (
    <Notice tone="neutral" icon="update" title={t('update.title')} message={t('update.message')}>
      <Button label={t('update.apply')} onPress={() => window.location.reload()} />
    </Notice>
  );
}
