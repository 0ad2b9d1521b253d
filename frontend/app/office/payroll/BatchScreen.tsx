import type { PayrollBatch } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { QueryView } from '../../../components/office/QueryView';
import { usePayrollBatch, usePayrollDownload } from '../../../hooks/office/pay/payroll';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { usePeriodText } from '../timesheets/usePeriodText';
import { TotalsCard } from './TotalsCard';

function FileRow({
  batch,
  file,
}: {
  batch: PayrollBatch;
  file: PayrollBatch['files'][number];
}): ReactElement {
  const { t } = useTranslation('payroll');
  const download = usePayrollDownload(batch.id, file);
  const name = t(`files.${file.type}.name`);
  return (
    <ButtonRow>
      <View style={styles.fileText}>
        <Text variant="titleSmall">{name}</Text>
        <MutedText>{t(`files.${file.type}.description`)}</MutedText>
      </View>
      <Button
        mode={file.type === batch.format ? 'contained' : 'outlined'}
        icon="download"
        label={t('batch.download')}
        accessibilityLabel={t('batch.downloadFile', { name })}
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
    </ButtonRow>
  );
}

export function BatchScreen({ route }: OfficeScreenProps<'PayrollBatch'>): ReactElement {
  const { t } = useTranslation('payroll');
  const { formatDateTime } = useFormat();
  const { formatDates } = usePeriodText();
  const { timeZone } = useOfficeSession().company;
  return (
    <QueryView query={usePayrollBatch(route.params.id)}>
      {(batch) => (
        <Screen>
          <PageHeading
            title={formatDates(batch)}
            subtitle={t('batch.subtitle', {
              number: batch.number,
              time: formatDateTime(batch.createdAt, timeZone),
            })}
          />
          {batch.manualLineCount > 0 && (
            <Notice
              tone="attention"
              title={t('summary.manualLines', { count: batch.manualLineCount })}
              message={t('summary.manualLinesHint')}
            />
          )}
          <TotalsCard totals={batch.totals} />
          <Card title={t('batch.files')}>
            {batch.files.map((file) => (
              <FileRow key={file.type} batch={batch} file={file} />
            ))}
          </Card>
          <MutedText>{t('batch.permanence')}</MutedText>
        </Screen>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The button gets the spare width only when it wraps to a line of its own.
  fileText: { flexGrow: 1000, flexShrink: 1, flexBasis: 150 },
});
