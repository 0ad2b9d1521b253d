import { formatJoinQr } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/layouts/Notice';
import { Dialog } from '../../../components/modals/Dialog';
import { QrCode } from '../../../components/office/QrCode';
import { QueryView } from '../../../components/office/QueryView';
import { useCreateJoinCode, useJoinCode } from '../../../hooks/office/devices';
import { useOfficeSession } from '../../../hooks/office/session';
import { useDescribeError } from '../../../hooks/office/useDescribeError';
import { useFormat } from '../../../hooks/useFormat';

export function JoinCodeDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const { formatDateTime } = useFormat();
  const { company } = useOfficeSession();
  const describeError = useDescribeError();
  const query = useJoinCode();
  const createJoinCode = useCreateJoinCode();

  return (
    <Dialog
      isVisible
      title={t('join.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button mode="text" label={t('common:close')} onPress={onDismiss} />
          {query.isSuccess && (
            <Button
              mode={query.data ? 'outlined' : 'contained'}
              label={query.data ? t('join.replace') : t('join.create')}
              isLoading={createJoinCode.isPending}
              onPress={createJoinCode.mutate}
            />
          )}
        </>
      }
    >
      <MutedText>{t('join.message')}</MutedText>
      <QueryView query={query}>
        {(code) =>
          code && (
            <>
              <QrCode text={formatJoinQr(code.joinCode)} label={t('join.imageLabel')} />
              <Text selectable variant="headlineMedium" style={[styles.centered, styles.code]}>
                {code.joinCode}
              </Text>
              <MutedText style={styles.centered}>
                {t('join.expiry', { time: formatDateTime(code.expiresAt, company.timeZone) })}
              </MutedText>
            </>
          )
        }
      </QueryView>
      {createJoinCode.error && (
        <Notice tone="error" message={describeError(createJoinCode.error)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  code: { letterSpacing: 4 },
});
