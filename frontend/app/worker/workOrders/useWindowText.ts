import type { WorkOrder } from '@crewstamp/core';
import { useFormat } from '../../../hooks/useFormat';

/** Formats the scheduled window. A window that spans several days always shows its dates. */
export function useWindowText({ startAt, endAt }: WorkOrder, isDateHidden = false): string {
  const { formatDate, formatTime } = useFormat();
  const startDate = formatDate(startAt, 'shortWithWeekday');
  const endDate = formatDate(endAt, 'shortWithWeekday');
  if (startDate !== endDate)
    return `${startDate}, ${formatTime(startAt)} –\n${endDate}, ${formatTime(endAt)}`;
  const times = `${formatTime(startAt)} – ${formatTime(endAt)}`;
  return isDateHidden ? times : `${startDate}\n${times}`;
}
