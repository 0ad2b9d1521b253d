import type { OfficeTimeEntry } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { QueryView } from '../../../components/office/QueryView';
import { RejectButton } from '../../../components/office/RejectButton';
import { CorrectionCard } from '../../../components/time/CorrectionCard';
import { useWorkOrder } from '../../../hooks/office/workOrders/schedule';
import {
  useEntryActions,
  useEntryHistory,
  useTimeEntry,
} from '../../../hooks/office/time/timeEntries';
import { useAction } from '../../../hooks/office/forms/useAction';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { AmendButton } from './AmendButton';
import { EntryStatusChip, FlagExplanations } from './entryChips';
import { PunchEvidenceList } from './PunchEvidenceList';
import { useEntryText } from './useEntryText';

interface EntryProps {
  entry: OfficeTimeEntry;
}

function EntryActions({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation(['timeEntries', 'office']);
  const { approveEntry, amendEntry, voidEntry } = useEntryActions();
  const approval = useAction(() => approveEntry(entry));
  const canApprove =
    entry.endAt !== null && (entry.status === 'Closed' || entry.status === 'NeedsReview');

  return (
    <>
      <ButtonRow>
        {entry.status !== 'Voided' && (
          <RejectButton
            label={t('void.action')}
            question={t('void.question')}
            message={t('void.message')}
            onReject={(reason) => voidEntry(entry, reason)}
          />
        )}
        <AmendButton
          userId={entry.userId}
          userName={entry.userName}
          timeZone={entry.timeZone}
          initial={entry}
          onAmend={(time) => amendEntry(entry, time)}
        />
        {canApprove && (
          <Button
            tone="working"
            icon="check"
            label={t('office:approve')}
            isLoading={approval.isRunning}
            onPress={approval.runAction}
          />
        )}
      </ButtonRow>
      <ErrorNotice message={approval.errorMessage} />
      {entry.exported && <MutedText>{t('exportedHint')}</MutedText>}
    </>
  );
}

function WorkOrderRow({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('timeEntries');
  const { data: order } = useWorkOrder(id);
  return order ? (
    <DetailRow icon="clipboard-text-outline" label={t('workOrder')} value={order.title} />
  ) : null;
}

function EntryHistory({ entry: { id, timeZone } }: EntryProps): ReactElement {
  const { t } = useTranslation('timeEntries');
  return (
    <QueryView query={useEntryHistory(id)}>
      {({ punches, corrections, siteNames }) => (
        <>
          {[...corrections].reverse().map((correction) => (
            <CorrectionCard
              key={correction.id}
              correction={correction}
              getSiteName={(siteId) => siteNames[siteId]}
              timeZone={timeZone}
            />
          ))}
          {punches.length > 0 && (
            <Card title={t('evidence.title')}>
              <PunchEvidenceList punches={punches} timeZone={timeZone} />
            </Card>
          )}
        </>
      )}
    </QueryView>
  );
}

export function TimeEntryScreen({ route }: OfficeScreenProps<'TimeEntry'>): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { capitalizeText, formatCalendarDate, formatDuration } = useFormat();
  const { formatTimeRange, describeClockChange } = useEntryText();

  return (
    <QueryView query={useTimeEntry(route.params.id)}>
      {(entry) => (
        <Screen>
          <PageHeading
            title={entry.userName}
            subtitle={capitalizeText(formatCalendarDate(entry.workDate, 'long'))}
            status={<EntryStatusChip status={entry.status} />}
          />
          <Card>
            {entry.siteName ? (
              <DetailRow icon="map-marker-outline" label={t('site')} value={entry.siteName} />
            ) : null}
            {entry.workOrderId ? <WorkOrderRow id={entry.workOrderId} /> : null}
            <DetailRow icon="clock-outline" label={t('time')} value={formatTimeRange(entry)}>
              <MutedText>{t('zoneHint', { zone: formatTimeZone(entry.timeZone) })}</MutedText>
            </DetailRow>
            {entry.endAt ? (
              <DetailRow
                icon="timer-outline"
                label={t('duration')}
                value={formatDuration(entry.minutes)}
              >
                {entry.clockChangeMinutes !== 0 && (
                  <MutedText>{describeClockChange(entry)}</MutedText>
                )}
              </DetailRow>
            ) : null}
            {entry.note ? (
              <DetailRow icon="note-text-outline" label={t('note')} value={entry.note} />
            ) : null}
            <EntryActions entry={entry} />
          </Card>
          {entry.flags.length > 0 && (
            <Card title={t('flags')}>
              <FlagExplanations flags={entry.flags} />
            </Card>
          )}
          <EntryHistory entry={entry} />
        </Screen>
      )}
    </QueryView>
  );
}
