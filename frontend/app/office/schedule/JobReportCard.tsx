import { PHOTO_STAGES, type ChecklistItem, type PhotoStage } from '@crewstamp/core';
import { listReceivedPhotoIds, type JobReport, type OfficeSignOff } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { PhotoButton } from '../../../components/photos/PhotoButton';
import { SignatureImage } from '../../../components/signature/SignatureImage';
import { SPACING } from '../../../constants/theme';
import {
  useDownloadJobReport,
  useJobReport,
  useJobReportPhoto,
} from '../../../hooks/office/workOrders/jobReports';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';

function ChecklistRow({ text, isDone }: ChecklistItem): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <Row>
      <Text variant="bodyLarge" style={styles.itemText}>
        {text}
      </Text>
      <StatusChip
        tone={isDone ? 'working' : 'attention'}
        label={t(isDone ? 'report.done' : 'report.notDone')}
      />
    </Row>
  );
}

function ReportPhoto({
  jobId,
  photoId,
  title,
}: {
  jobId: string;
  photoId: string;
  title: string;
}): ReactElement {
  const { t } = useTranslation('expenses');
  return (
    <PhotoButton
      title={title}
      image={useJobReportPhoto(jobId, photoId)}
      failureMessage={t('photos.unavailable')}
      style={styles.photo}
    />
  );
}

function StagePhotos({
  report,
  stage,
}: {
  report: JobReport;
  stage: PhotoStage;
}): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const photoIds = listReceivedPhotoIds(report, stage);
  if (photoIds.length === 0) return null;
  return (
    <DetailRow label={t(`signOff.stages.${stage}`)}>
      <Row style={styles.group}>
        {photoIds.map((photoId, index) => (
          <ReportPhoto
            key={photoId}
            jobId={report.jobId}
            photoId={photoId}
            title={t(`signOff.photoTitles.${stage}`, { number: index + 1 })}
          />
        ))}
      </Row>
    </DetailRow>
  );
}

function SignOffDetails({ signOff }: { signOff: OfficeSignOff }): ReactElement {
  const { t } = useTranslation(['schedule', 'workOrders', 'officeExpenses']);
  const { formatDateTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const { userName, at, notes, customerName, signature } = signOff;
  return (
    <>
      <DetailRow label={t('report.completedBy')} value={userName}>
        <MutedText>{formatDateTime(at, timeZone)}</MutedText>
      </DetailRow>
      {notes ? <DetailRow label={t('workOrders:signOff.notes')} value={notes} /> : null}
      {customerName ? (
        <DetailRow
          label={t(signature.length > 0 ? 'report.signedBy' : 'report.notSignedBy')}
          value={customerName}
        />
      ) : null}
      {signature.length > 0 && (
        <View style={styles.signature}>
          <SignatureImage signature={signature} label={t('workOrders:signOff.signature')} />
        </View>
      )}
      {signOff.missingPhotoIds.length > 0 && (
        <Notice tone="attention" message={t('report.photosMissing', { name: userName })} />
      )}
      {signOff.handedOver && (
        <Notice
          tone="attention"
          title={t('officeExpenses:warnings.HandedOver.title')}
          message={t('officeExpenses:warnings.HandedOver.message')}
        />
      )}
    </>
  );
}

/** Renders nothing until a worker has signed the job off. */
export function JobReportCard({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation(['schedule', 'common']);
  const { data: report, isError, refetch } = useJobReport(jobId);
  const download = useDownloadJobReport();

  if (!report && isError) {
    return (
      <Notice tone="error" message={t('report.loadFailed')}>
        <Button tone="error" label={t('common:retry')} onPress={() => void refetch()} />
      </Notice>
    );
  }
  if (!report || report.signOffs.length === 0) return null;

  return (
    <Card>
      <ButtonRow style={styles.header}>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {t('report.title')}
        </Text>
        <Button
          mode="tonal"
          icon="download"
          label={t('report.download')}
          isLoading={download.isPending}
          onPress={() => download.mutate(report)}
        />
      </ButtonRow>
      <Row style={styles.columns}>
        <View style={styles.column}>
          {report.signOffs.map((signOff) => (
            <SignOffDetails key={signOff.id} signOff={signOff} />
          ))}
        </View>
        <View style={styles.column}>
          {report.checklist.map((item) => (
            <ChecklistRow key={item.text} {...item} />
          ))}
          {PHOTO_STAGES.map((stage) => (
            <StagePhotos key={stage} report={report} stage={stage} />
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', columnGap: SPACING.lg },
  columns: { alignItems: 'flex-start', gap: SPACING.xl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: SPACING.md },
  group: { marginTop: SPACING.xs },
  itemText: { flex: 1 },
  photo: { width: 96, aspectRatio: 1 },
  signature: { maxWidth: 280 },
});
