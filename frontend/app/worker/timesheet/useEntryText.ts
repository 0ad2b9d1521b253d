import type { PunchMethod, PunchReason } from '@crewstamp/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import type { TimesheetEntry } from '../../../services/time/timesheet';

interface EntryText {
  timeRange: string;
  duration: string;
  /** Each method once, such as "QR / Manual". */
  methods: string;
  clockIn: string;
  clockOut: string;
  clockChange: string | null;
}

export function useEntryText(entry: TimesheetEntry): EntryText {
  const { t } = useTranslation(['timesheet', 'time']);
  const { formatTime, formatDuration } = useFormat();
  const { startAt, endAt, endDayOffset, inMethod, outMethod, clockChangeMinutes } = entry;
  const startTime = entry.flags.includes('MissingClockIn') ? null : formatTime(startAt);
  const endTime = endAt && formatTime(endAt) + (endDayOffset > 0 ? ` +${endDayOffset}` : '');

  function describePunch(
    time: string | null,
    method: PunchMethod | null,
    reason: PunchReason | null,
    leadName: string | null,
  ): string {
    if (time === null) return t('notRecorded');
    // A corrected time is not the one that the punch recorded.
    if (entry.correction) return time;
    return [
      time,
      method && t(`time:methods.${method}`),
      reason && t(`time:reasons.${reason}`),
      leadName && t('time:byLead', { name: leadName }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return {
    timeRange: `${startTime ?? '…'} – ${endTime ?? '…'}`,
    duration: endAt === null ? t('time:statuses.Open') : formatDuration(entry.minutes),
    methods: [...new Set([inMethod, outMethod])]
      .flatMap((method) => (method ? t(`time:methods.${method}`) : []))
      .join(' / '),
    clockIn: describePunch(startTime, inMethod, entry.inReason, entry.inLeadName),
    clockOut: describePunch(endTime, outMethod, entry.outReason, entry.outLeadName),
    clockChange:
      clockChangeMinutes === 0 ? null : t(clockChangeMinutes > 0 ? 'clocksForward' : 'clocksBack'),
  };
}
