import { isReviewFlag } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName, useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useCorrectionHistory } from '../../../hooks/worker/time/corrections';
import { useTimesheetEntry } from '../../../hooks/worker/time/timesheet';
import type { TimesheetEntry } from '../../../services/time/timesheet';
import type { WorkerNavigation, WorkerScreenProps } from '../routes';
import { EntryChips } from './EntryChips';
import { HistoryCard } from './HistoryCard';
import { NoteEditor } from './NoteEditor';
import { PunchReceipts } from './PunchReceipts';
import { useEntryText } from './useEntryText';

function EntryCorrections({ entry: { id, outPunchId } }: { entry: TimesheetEntry }): ReactElement {
  const { t } = useTranslation('timesheet');
  const navigation = useNavigation<WorkerNavigation>();
  const items = useCorrectionHistory().filter(
    ({ entryId }) => entryId && [id, outPunchId].includes(entryId),
  );
  return (
    <>
      <Button
        mode="tonal"
        icon="clock-edit-outline"
        label={t('report.wrong')}
        onPress={() => navigation.navigate('ReportTime', { entryId: id })}
      />
      {items.map((item) => (
        <HistoryCard key={item.id} item={item} />
      ))}
    </>
  );
}

function EntryDetails({ entry }: { entry: TimesheetEntry }): ReactElement {
  const { t } = useTranslation(['timesheet', 'time']);
  const { formatDate, capitalizeText } = useFormat();
  const { duration, clockIn, clockOut, clockChange } = useEntryText(entry);
  const siteName = useSiteName(entry.siteId);
  const outSiteName = useSiteName(entry.outSiteId);
  const orderTitle = useWorkOrderTitle(entry.workOrderId);
  const endedElsewhere = entry.outSiteId !== null && entry.outSiteId !== entry.siteId;

  return (
    <>
      <PageHeading
        title={duration}
        subtitle={capitalizeText(formatDate(entry.startAt, 'long'))}
        status={<EntryChips entry={entry} />}
      />
      <Card>
        <DetailRow icon="map-marker-outline" label={t('site')} value={siteName} />
        {orderTitle ? (
          <DetailRow icon="clipboard-text-outline" label={t('workOrder')} value={orderTitle} />
        ) : null}
        <DetailRow icon="login" label={t('time:types.In')} value={clockIn} />
        <DetailRow icon="logout" label={t('time:types.Out')} value={clockOut}>
          {endedElsewhere && <MutedText>{outSiteName}</MutedText>}
        </DetailRow>
      </Card>
      {clockChange ? <Notice icon="update" message={clockChange} /> : null}
      {entry.flags.map((flag) => (
        <Notice
          key={flag}
          tone={isReviewFlag(flag) && entry.needsReview ? 'attention' : 'neutral'}
          title={t(`time:flags.${flag}.label`)}
          message={t(`time:flags.${flag}.explanation`)}
        />
      ))}
      {entry.needsReview && <MutedText>{t('reviewHint')}</MutedText>}
      <EntryCorrections entry={entry} />
      <NoteEditor entry={entry} />
      <PunchReceipts entry={entry} />
    </>
  );
}

export function TimeEntryScreen({ route }: WorkerScreenProps<'TimeEntry'>): ReactElement {
  const { t } = useTranslation('timesheet');
  const entry = useTimesheetEntry(route.params.entryId);
  return (
    <Screen>
      {entry ? (
        <EntryDetails entry={entry} />
      ) : (
        <EmptyState
          icon="calendar-clock-outline"
          title={t('notFound')}
          message={t('notFoundHint')}
        />
      )}
    </Screen>
  );
}
