import { countEntryMinutes, type EntryTimes } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { DetailRow } from '../layouts/DetailRow';
import { MutedText } from '../layouts/MutedText';

interface TimesRowProps {
  label: string;
  times: EntryTimes;
  siteName: string | null | undefined;
  /** Defaults to the device's time zone. */
  timeZone?: string;
}

/** A span of work: its times and length, above its date and site. */
export function TimesRow({
  label,
  times: { startAt, endAt },
  siteName,
  timeZone,
}: TimesRowProps): ReactElement {
  const { formatDate, formatTime, formatDuration } = useFormat();
  const [startDate, endDate] = [startAt, endAt ?? startAt].map((instant) =>
    formatDate(instant, 'shortWithWeekday', timeZone),
  );
  const dates = startDate === endDate ? startDate : `${startDate} – ${endDate}`;
  const end = endAt
    ? `${formatTime(endAt, timeZone)} · ${formatDuration(countEntryMinutes(startAt, endAt))}`
    : '…';

  return (
    <DetailRow label={label} value={`${formatTime(startAt, timeZone)} – ${end}`}>
      <MutedText>{[dates, siteName].filter(Boolean).join(' · ')}</MutedText>
    </DetailRow>
  );
}
