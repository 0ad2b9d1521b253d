import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '../../../hooks/office/dates';
import { useDownloadTimesheets } from '../../../hooks/office/time/monthlyTimesheets';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { useCreateProgressId } from '../../../hooks/office/api/progress';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { Button } from '../../../components/buttons/Button';
import { MonthField } from '../../../components/forms/MonthField';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { RecordField } from '../../../components/office/form/RecordField';
import { TaskProgress } from '../../../components/office/TaskProgress';

function DownloadDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('proof');
  const currentMonth = useCompanyToday().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const [userId, setUserId] = useState<string | null>(null);
  const [abortController] = useState(() => new AbortController());
  const [progressId] = useState(useCreateProgressId());
  const download = useDownloadTimesheets(month, userId, progressId);
  const describeError = useDescribeError({ NotFound: t('office.emptyMonth') });

  function cancelDownload(): void {
    abortController.abort();
    onDismiss();
  }

  return (
    <ConfirmDialog
      isVisible
      isBackdropEnabled={!download.isPending}
      title={t('office.title')}
      message={t('office.message')}
      confirmLabel={t(userId ? 'office.downloadPdf' : 'office.downloadZip')}
      isLoading={download.isPending}
      errorMessage={download.error && describeError(download.error)}
      onConfirm={() => download.mutate(abortController.signal, { onSuccess: onDismiss })}
      onDismiss={cancelDownload}
    >
      <MonthField label={t('monthly.month')} value={month} max={currentMonth} onChange={setMonth} />
      <RecordField
        label={t('office.person')}
        hint={t('office.everyoneHint')}
        source={PERSON_OPTIONS}
        value={userId}
        onChange={setUserId}
        onClear={() => setUserId(null)}
      />
      {download.isPending && !userId && (
        <TaskProgress label={t('office.progress')} progressId={progressId} />
      )}
    </ConfirmDialog>
  );
}

export function MonthlyPdfsButton(): ReactElement {
  const { t } = useTranslation('proof');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        mode="tonal"
        icon="file-document-outline"
        label={t('office.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DownloadDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
