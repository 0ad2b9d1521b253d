import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { CopyableText } from '../../../components/office/CopyableText';
import { usePlatform } from '../../../contexts/PlatformContext';

export function AppAddressCard(): ReactElement {
  const { t } = useTranslation('devices');
  const { serverUrl } = usePlatform();
  return (
    <Card title={t('appAddress.title')}>
      <MutedText>{t('appAddress.message')}</MutedText>
      <CopyableText text={`${serverUrl}/app`} copyLabel={t('appAddress.copy')} />
    </Card>
  );
}
