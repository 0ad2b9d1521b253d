import type { WorkOrderStatus } from '@crewstamp/core';
import { getLocalDate, type TimeWindow } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/icons/Icon';
import { StatusChip } from '../../../components/feedback/StatusChip';
import type { Tone } from '../../../constants/theme';
import { useOfficeSession } from '../../../hooks/office/session';
import { useFormat } from '../../../hooks/useFormat';
import type { DateStyle } from '../../../services/i18n/format';

export const STATUS_APPEARANCES: Record<WorkOrderStatus, { tone: Tone; icon: IconName }> = {
  Assigned: { tone: 'primary', icon: 'calendar-check-outline' },
  InProgress: { tone: 'working', icon: 'play-circle-outline' },
  Completed: { tone: 'neutral', icon: 'check-circle-outline' },
  Cancelled: { tone: 'error', icon: 'cancel' },
};

export function OrderStatusChip({ status }: { status: WorkOrderStatus }): ReactElement {
  const { t } = useTranslation(['schedule', 'workOrders']);
  return <StatusChip {...STATUS_APPEARANCES[status]} label={t(`workOrders:statuses.${status}`)} />;
}

/** Returns a function that formats a window in the company's time zone: "Mon, Jan 4, 08:00 – 16:00". */
export function useFormatTimeWindow(
  dateStyle: DateStyle = 'shortWithWeekday',
): (timeWindow: TimeWindow) => string {
  const { t } = useTranslation('schedule');
  const { formatDate, formatTime } = useFormat();
  const { timeZone } = useOfficeSession().company;
  const formatWithDate = (instant: string): string =>
    `${formatDate(instant, dateStyle, timeZone)}, ${formatTime(instant, timeZone)}`;

  return ({ startAt, endAt }) => {
    const isSameDay = getLocalDate(startAt, timeZone) === getLocalDate(endAt, timeZone);
    const end = isSameDay ? formatTime(endAt, timeZone) : formatWithDate(endAt);
    return t('range', { start: formatWithDate(startAt), end });
  };
}
