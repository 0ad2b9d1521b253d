import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { CopyableText } from '../../../components/office/CopyableText';
import { useNfcWriter } from '../../../hooks/office/company/useNfcWriter';

const STATUS_TONES = {
  Waiting: 'primary',
  Written: 'working',
  Denied: 'error',
  Failed: 'error',
} as const;

export function NfcTagCard({ siteCode }: { siteCode: string }): ReactElement {
  const { t } = useTranslation(['sites', 'common']);
  const { isSupported, status, writeTag, cancelWrite } = useNfcWriter();

  return (
    <Card title={t('nfc.title')}>
      <MutedText>{isSupported ? t('nfc.message') : t('nfc.unsupportedMessage')}</MutedText>
      <CopyableText text={siteCode} copyLabel={t('nfc.copy')} />
      {status !== 'Idle' && (
        <Notice tone={STATUS_TONES[status]} message={t(`nfc.statuses.${status}`)} />
      )}
      {status === 'Waiting' ? (
        <Button mode="outlined" label={t('common:cancel')} onPress={cancelWrite} />
      ) : (
        isSupported && (
          <Button icon="nfc" label={t('nfc.write')} onPress={() => writeTag(siteCode)} />
        )
      )}
    </Card>
  );
}
