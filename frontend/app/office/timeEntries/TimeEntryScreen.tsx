import type { PunchMethod, PunchReason, PunchType } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { QueryView } from '../../../components/office/QueryView';
import { useTimeEntry } from '../../../hooks/office/timeEntries';
import { useFormat } from '../../../hooks/useFormat';
import type { OfficeScreenProps } from '../shell/section';
import { EntryStatusChip, FlagExplanations } from './entryChips';
import { isStartMissing, useEntryText } from './useEntryText';

interface PunchRowProps {
  type: PunchType;
  at: string | null;
  timeZone: string;
  method: PunchMethod | null;
  reason: PunchReason | null;
}

function PunchRow({ type, at, timeZone, method, reason }: PunchRowProps): ReactElement {
  const { t } = useTranslation(['time', 'timeEntries']);
  const { formatDateTime } = useFormat();
  const parts = [
    at ? formatDateTime(at, timeZone) : t('timeEntries:notRecorded'),
    method && t(`methods.${method}`),
    reason && t(`reasons.${reason}`),
  ];
  return (
    <DetailRow
      icon={type === 'In' ? 'login' : 'logout'}
      label={t(`types.${type}`)}
      value={parts.filter(Boolean).join(' · ')}
    />
  );
}

export function TimeEntryScreen({ route }: OfficeScreenProps<'TimeEntry'>): ReactElement {
  const { t } = useTranslation('timeEntries');
  const { formatCalendarDate, formatDuration } = useFormat();
  const { describeClockChange } = useEntryText();

  return (
    <QueryView query={useTimeEntry(route.params.id)}>
      {(entry) => (
        <Screen>
          <PageHeading
            title={entry.userName}
            subtitle={formatCalendarDate(entry.workDate, 'long')}
            actions={<EntryStatusChip status={entry.status} />}
          />
          <Card>
            {entry.siteName ? (
              <DetailRow icon="map-marker-outline" label={t('site')} value={entry.siteName} />
            ) : null}
            <PunchRow
              type="In"
              at={isStartMissing(entry) ? null : entry.startAt}
              timeZone={entry.timeZone}
              method={entry.inMethod}
              reason={entry.inReason}
            />
            <PunchRow
              type="Out"
              at={entry.endAt}
              timeZone={entry.timeZone}
              method={entry.outMethod}
              reason={entry.outReason}
            />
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
            <DetailRow icon="earth" label={t('timeZone')} value={formatTimeZone(entry.timeZone)} />
            {entry.note ? (
              <DetailRow icon="note-text-outline" label={t('note')} value={entry.note} />
            ) : null}
          </Card>
          {entry.flags.length > 0 && (
            <Card title={t('flags')}>
              <FlagExplanations flags={entry.flags} />
            </Card>
          )}
        </Screen>
      )}
    </QueryView>
  );
}
