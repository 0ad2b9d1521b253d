import type { Job, OfficeWorkOrder } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/feedback/Notice';
import { useDoubleBookings } from '../../../../hooks/office/workOrders/schedule';
import { useOfficeSession } from '../../../../hooks/office/session';
import { useFormatTimeWindow } from '../orderDisplay';
import { getAssigneeIds, toTimeWindow } from './jobValues';
import { getTimeValues, type JobFields } from './TimeFields';

const MAX_NAMED_ORDERS = 3;

/** Returns the orders that the form's current values would overlap. */
export function useFormDoubleBookings({ getFieldProps }: JobFields, job?: Job): OfficeWorkOrder[] {
  const { timeZone } = useOfficeSession().company;
  const scope = getFieldProps('scope').value;
  const assigneeIds = getAssigneeIds({
    scope,
    assigneeId: getFieldProps('assigneeId').value,
    assigneeIds: getFieldProps('assigneeIds').value,
  });
  const newWeekCount =
    getFieldProps('repeat').value === 'weekly' ? getFieldProps('weekCount').value : 1;
  return useDoubleBookings({
    ...toTimeWindow(getTimeValues({ getFieldProps }), timeZone),
    assigneeIds: assigneeIds.join(','),
    weekCount: job && scope === 'Following' ? job.followingWeekCount + 1 : newWeekCount,
    jobId: job?.id,
  });
}

export function DoubleBookingNotice({ orders }: { orders: OfficeWorkOrder[] }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatTimeWindow = useFormatTimeWindow();
  const lines = orders.slice(0, MAX_NAMED_ORDERS).map((order) =>
    t('form.doubleBooking', {
      name: order.assigneeName,
      title: order.title,
      time: formatTimeWindow(order),
    }),
  );
  if (orders.length > lines.length) {
    lines.push(t('form.moreDoubleBookings', { count: orders.length - lines.length }));
  }
  return <Notice tone="attention" title={t('doubleBooked')} message={lines.join('\n\n')} />;
}
