import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { usePlatform } from '../../../contexts/PlatformContext';
import { usePermission } from '../../../hooks/worker/device/usePermission';

/** Offers the location permission after a punch, so that its prompt never stands before a scan. */
export function LocationRequest(): ReactElement | null {
  const { t } = useTranslation('clock');
  const { status, request } = usePermission(usePlatform().locator.permission);
  if (status !== 'Undetermined') return null;
  return (
    <Notice icon="map-marker-outline" message={t('location.request')}>
      <Button label={t('location.allow')} onPress={request} />
    </Notice>
  );
}
