import type { WorkOrder } from '@crewstamp/core';
import { useFormat } from '../../../hooks/useFormat';

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Formats the scheduled window. A window that spans several days always shows its dates. */
export function useWindowText({ startAt, endAt }: WorkOrder, isDateHidden = false): string {
  const { formatDate, formatTime } = useFormat();
  const startDate = formatDate(startAt, 'shortWithWeekday');
  const endDate = formatDate(endAt, 'shortWithWeekday');
  if (startDate !== endDate) {
    return [`${startDate}, ${formatTime(startAt)}`, `${endDate}, ${formatTime(endAt)}`]
      .map(preventLineBreaks)
      .join(' – ');
  }
  const times = preventLineBreaks(`${formatTime(startAt)} – ${formatTime(endAt)}`);
  return isDateHidden ? times : `${startDate}, ${times}`;
}
