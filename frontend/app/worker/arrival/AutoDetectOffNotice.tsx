import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { PermissionButton } from '../../../components/buttons/PermissionButton';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import type { AutoDetect } from '../../../hooks/worker/sites/arrival';

interface AutoDetectOffNoticeProps {
  autoDetect: AutoDetect;
  /** Further buttons. */
  children?: ReactNode;
}

/** Says that a missing permission keeps auto-detect off, and leads through the prompts. */
export function AutoDetectOffNotice({
  autoDetect,
  children,
}: AutoDetectOffNoticeProps): ReactElement | null {
  const { t } = useTranslation('arrival');
  if (autoDetect.status !== 'NeedsPermission') return null;
  return (
    <>
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        title={t('autoDetect.off')}
        message={t(
          autoDetect.runsInBackground ? 'autoDetect.needsAlways' : 'autoDetect.needsLocation',
        )}
      >
        <PermissionButton
          label={t('autoDetect.turnOn')}
          status={autoDetect.permissions.geofencing ?? 'Undetermined'}
          onRequest={autoDetect.turnOn}
        />
        {children}
      </Notice>
      <ConfirmDialog
        isVisible={autoDetect.isExplanationVisible}
        title={t('autoDetect.explanation.title')}
        message={t('autoDetect.explanation.message')}
        confirmLabel={t('autoDetect.explanation.confirm')}
        cancelLabel={t('notNow')}
        onConfirm={autoDetect.acceptExplanation}
        onDismiss={autoDetect.dismissExplanation}
      >
        <Notice icon="shield-check-outline" message={t('autoDetect.explanation.privacy')} />
        <Text variant="bodyLarge">{t('autoDetect.explanation.nextStep')}</Text>
      </ConfirmDialog>
    </>
  );
}
