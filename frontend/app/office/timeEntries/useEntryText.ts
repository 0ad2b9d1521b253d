import { DAY_MS, getElapsedMs } from '@crewstamp/core';
import { getLocalDate, type OfficeTimeEntry } from '@crewstamp/core/office';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

type EntryTimes = Pick<
  OfficeTimeEntry,
  'inPunchId' | 'startAt' | 'endAt' | 'timeZone' | 'workDate'
>;

interface EntryText {
  /** Such as "22:00 – 06:00 +1", in the entry's time zone. */
  formatTimeRange: (entry: EntryTimes) => string;
  /** Returns null unless the clocks changed during the entry. */
  describeClockChange: (entry: OfficeTimeEntry) => string | null;
}

function isStartMissing({ inPunchId, startAt, endAt }: EntryTimes): boolean {
  return inPunchId === null && startAt === endAt;
}

export function useEntryText(): EntryText {
  const { t } = useTranslation('timeEntries');
  const { formatTime, formatDuration } = useFormat();

  return {
    formatTimeRange(entry) {
      const { startAt, endAt, timeZone, workDate } = entry;
      const start = formatTime(startAt, timeZone);
      if (endAt === null) return t('range.since', { start });
      const end = formatTime(endAt, timeZone);
      if (isStartMissing(entry)) return t('range.until', { end });
      const dayCount = getElapsedMs(workDate, getLocalDate(endAt, timeZone)) / DAY_MS;
      return dayCount > 0
        ? t('range.overnight', { start, end, dayCount })
        : t('range.sameDay', { start, end });
    },

    describeClockChange({ clockChangeMinutes }) {
      if (clockChangeMinutes === 0) return null;
      const duration = formatDuration(Math.abs(clockChangeMinutes));
      return clockChangeMinutes > 0
        ? t('clocksForward', { duration })
        : t('clocksBack', { duration });
    },
  };
}
