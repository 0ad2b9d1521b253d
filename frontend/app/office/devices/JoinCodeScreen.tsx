import { formatJoinQr } from '@crewstamp/core';
import type { JoinCode } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { QrCode } from '../../../components/office/QrCode';
import { QueryView } from '../../../components/office/QueryView';
import {
  useCreateJoinCode,
  useDownloadJoinPoster,
  useJoinCode,
} from '../../../hooks/office/company/devices';
import { useOfficeSession } from '../../../hooks/office/session';
import { useAction } from '../../../hooks/office/forms/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { AppAddressCard } from './AppAddressCard';

function ValidJoinCode({ joinCode, expiresAt }: JoinCode): ReactElement {
  const { t } = useTranslation('devices');
  const { formatDateTime } = useFormat();
  const { company } = useOfficeSession();
  const createJoinCode = useCreateJoinCode();
  const downloadPoster = useDownloadJoinPoster();

  return (
    <Card>
      <QrCode text={formatJoinQr(joinCode)} label={t('join.imageLabel')} />
      <Text selectable variant="headlineMedium" style={[styles.centered, styles.code]}>
        {joinCode}
      </Text>
      <MutedText style={styles.centered}>
        {t('join.expiry', { time: formatDateTime(expiresAt, company.timeZone) })}
      </MutedText>
      <ButtonRow style={styles.actions}>
        <Button
          icon="printer-outline"
          label={t('join.print')}
          isLoading={downloadPoster.isPending}
          onPress={downloadPoster.mutate}
        />
        <ConfirmButton
          mode="outlined"
          label={t('join.replace')}
          question={t('join.replaceQuestion')}
          message={t('join.replaceMessage')}
          onConfirm={createJoinCode.mutateAsync}
        />
      </ButtonRow>
    </Card>
  );
}

function MissingJoinCode(): ReactElement {
  const { t } = useTranslation('devices');
  const creation = useAction(useCreateJoinCode().mutateAsync);

  return (
    <Card>
      <MutedText>{t('join.missing')}</MutedText>
      <ButtonRow>
        <Button
          icon="qrcode"
          label={t('join.create')}
          isLoading={creation.isRunning}
          onPress={creation.runAction}
        />
      </ButtonRow>
      <ErrorNotice message={creation.errorMessage} />
    </Card>
  );
}

export function JoinCodeScreen(): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <Screen>
      <PageHeading title={t('join.heading')} subtitle={t('join.message')} />
      <QueryView query={useJoinCode()}>
        {(code) => (code ? <ValidJoinCode {...code} /> : <MissingJoinCode />)}
      </QueryView>
      <AppAddressCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  code: { letterSpacing: 4 },
  actions: { justifyContent: 'center' },
});
