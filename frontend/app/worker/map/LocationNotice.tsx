import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PermissionButton } from '../../../components/buttons/PermissionButton';
import { Notice } from '../../../components/feedback/Notice';
import type { LivePosition } from '../../../hooks/worker/device/useLivePosition';

/** Says why there is no position, and offers the remedy. */
export function LocationNotice({
  failure,
  permissionStatus,
  retry,
}: LivePosition): ReactElement | null {
  const { t } = useTranslation(['clock', 'map', 'common']);
  if (!failure) return null;
  if (failure === 'Denied') {
    return (
      <Notice icon="map-marker-off-outline" message={t('map:locationDenied')}>
        <PermissionButton
          label={t('location.allow')}
          status={permissionStatus ?? 'Undetermined'}
          onRequest={retry}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="attention"
      icon="map-marker-off-outline"
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
    >
      <Button tone="attention" label={t('common:retry')} onPress={retry} />
    </Notice>
  );
}
