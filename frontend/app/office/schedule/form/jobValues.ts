import { addCalendarDays, isWorkOrderOpen } from '@crewstamp/core';
import {
  getInstantOfLocalTime,
  getLocalDate,
  getLocalTime,
  type Company,
  type JobChange,
  type NewJob,
  type OfficeWorkOrder,
  type TimeWindow,
} from '@crewstamp/core/office';
import {
  formatOptionalAmount,
  parseDate,
  parseDecimal,
  parseOptionalAmount,
} from '../../../../hooks/office/forms/formValues';
import type { ChangeScope } from '../../../../hooks/office/workOrders/schedule';

/** `startAt` and `endAt` hold `HH:mm`. They have the API's names so that its errors reach them. */
export interface TimeValues {
  startDate: string;
  startAt: string;
  endAt: string;
  /** Empty while the job ends at the first `endAt` after its start. */
  endDate: string;
}

export interface JobValues extends TimeValues {
  scope: ChangeScope;
  title: string;
  siteId: string | null;
  repeat: 'once' | 'weekly';
  weekCount: string;
  /** Replaces `assigneeIds` when the scope is `Order`. */
  assigneeId: string;
  assigneeIds: string[];
  leadId: string | null;
  description: string;
  checklist: string;
  contactNotes: string;
  /** Typed in major units. */
  hourlyRateMinor: string;
  contactPhone: string;
}

export function getEndDate({ startDate, startAt, endAt, endDate }: TimeValues): string {
  if (endDate || !parseDate(startDate)) return endDate;
  return endAt && endAt < startAt ? addCalendarDays(startDate, 1) : startDate;
}

/** An incomplete date or time yields an empty instant. */
export function toTimeWindow(values: TimeValues, timeZone: string): TimeWindow {
  const toInstant = (date: string, time: string): string =>
    parseDate(date) && time ? getInstantOfLocalTime(date, time, timeZone) : '';
  return {
    startAt: toInstant(values.startDate, values.startAt),
    endAt: toInstant(getEndDate(values), values.endAt),
  };
}

export function createJobValues(startDate: string, assigneeIds: string[]): JobValues {
  return {
    scope: 'Job',
    title: '',
    siteId: null,
    startDate,
    startAt: '08:00',
    endAt: '16:00',
    endDate: '',
    repeat: 'once',
    weekCount: '4',
    assigneeId: '',
    assigneeIds,
    description: '',
    checklist: '',
    contactNotes: '',
    hourlyRateMinor: '',
    contactPhone: '',
    leadId: null,
  };
}

export function readOrderValues(
  order: OfficeWorkOrder,
  assigneeIds: string[],
  { timeZone, currency }: Company,
  locale: string,
): JobValues {
  const { title, siteId, assigneeId, description, contactNotes } = order;
  const values: JobValues = {
    ...createJobValues(getLocalDate(order.startAt, timeZone), assigneeIds),
    // A change to a job skips its completed and cancelled orders.
    scope: isWorkOrderOpen(order) ? 'Job' : 'Order',
    title,
    siteId,
    assigneeId,
    description,
    contactNotes,
    checklist: order.checklist ?? '',
    contactPhone: order.contactPhone ?? '',
    leadId: order.leadId,
    hourlyRateMinor: formatOptionalAmount(order.hourlyRateMinor, currency, locale),
    startAt: getLocalTime(order.startAt, timeZone),
    endAt: getLocalTime(order.endAt, timeZone),
  };
  const endDate = getLocalDate(order.endAt, timeZone);
  return endDate === getEndDate(values) ? values : { ...values, endDate };
}

export function getAssigneeIds({
  scope,
  assigneeId,
  assigneeIds,
}: Pick<JobValues, 'scope' | 'assigneeId' | 'assigneeIds'>): string[] {
  return scope === 'Order' ? [assigneeId] : assigneeIds;
}

/** Returns the input of `newJobSchema`. */
export function toJobInput(
  values: JobValues,
  { timeZone, currency }: Company,
): Record<keyof NewJob, unknown> {
  return {
    ...values,
    ...toTimeWindow(values, timeZone),
    assigneeIds: getAssigneeIds(values),
    hourlyRateMinor: parseOptionalAmount(values.hourlyRateMinor, currency),
    leadId: values.assigneeIds.find((id) => id === values.leadId) ?? null,
    contactPhone: values.contactPhone.trim() || null,
    weekCount: values.repeat === 'weekly' ? parseDecimal(values.weekCount) : 1,
  };
}

/** Omits the unedited fields, so that other orders of the job keep their own values for them. */
export function getJobChange(before: Record<keyof NewJob, unknown>, after: NewJob): JobChange {
  const isEdited = (name: keyof NewJob): boolean =>
    JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  const names = (
    [
      'title',
      'siteId',
      'assigneeIds',
      'leadId',
      'description',
      'contactNotes',
      'hourlyRateMinor',
      'contactPhone',
      'checklist',
    ] as const
  ).filter(isEdited);
  const { startAt, endAt } = after;
  return {
    ...Object.fromEntries(names.map((name) => [name, after[name]])),
    ...(isEdited('startAt') || isEdited('endAt') ? { startAt, endAt } : {}),
  };
}
