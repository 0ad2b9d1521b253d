import type { WorkOrder } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { useSnackbar } from '../../../contexts/SnackbarContext';

export function CallContactButton({ order }: { order: WorkOrder }): ReactElement | null {
  const { t } = useTranslation('crew');
  const showSnackbar = useSnackbar();
  const phone = order.contactPhone;
  if (!phone) return null;
  return (
    <Button
      mode="tonal"
      icon="phone-outline"
      label={t('call', { phone })}
      onPress={() =>
        Linking.openURL(`tel:${phone}`).catch(() => showSnackbar(t('callFailed', { phone })))
      }
    />
  );
}
