import { addCalendarDays, dateSchema } from '@crewstamp/core';
import { officeWorkOrderSchema, type OfficeWorkOrder } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { MutedText } from '../../../components/layouts/MutedText';
import { RecordField } from '../../../components/office/form/RecordField';
import { formatTimeZone } from '../../../components/office/form/TimeZoneField';
import { TimeSpanFields } from '../../../components/time/TimeSpanFields';
import type { OptionSource } from '../../../hooks/office/api/recordOptions';
import { SITE_OPTIONS } from '../../../hooks/office/company/sites';
import type { CorrectionValues } from '../../../hooks/office/time/useCorrectionForm';
import type { OfficeForm } from '../../../hooks/office/forms/useOfficeForm';
import { useFormat } from '../../../hooks/useFormat';

/** Orders this many days before or after the start are offered. */
const ORDER_WINDOW_DAY_COUNT = 7;

interface CorrectionFieldsProps extends Pick<OfficeForm<CorrectionValues>, 'getFieldProps'> {
  userId: string | null;
  timeZone: string;
}

export function CorrectionFields({
  getFieldProps,
  userId,
  timeZone,
}: CorrectionFieldsProps): ReactElement {
  const { t } = useTranslation(['timeEntries', 'common']);
  const { formatDateTime } = useFormat();
  const site = getFieldProps('siteId');
  const order = getFieldProps('workOrderId');
  const start = getFieldProps('startAt');
  const end = getFieldProps('endAt');
  const date = dateSchema.safeParse(start.value.split('T')[0]).data;
  const orderOptions: OptionSource<OfficeWorkOrder> = {
    path: 'work-orders',
    params: {
      assigneeId: userId ?? undefined,
      siteId: site.value ?? undefined,
      from: date && addCalendarDays(date, -ORDER_WINDOW_DAY_COUNT),
      to: date && addCalendarDays(date, ORDER_WINDOW_DAY_COUNT),
    },
    schema: officeWorkOrderSchema,
    toOption: ({ id, title, startAt }) => ({
      value: id,
      label: title,
      description: formatDateTime(startAt, timeZone),
    }),
  };

  function changeSite(siteId: string): void {
    site.onChange(siteId);
    order.onChange(null);
  }

  return (
    <>
      <RecordField {...site} label={t('site')} source={SITE_OPTIONS} onChange={changeSite} />
      <TimeSpanFields
        value={{ startAt: start.value, endAt: end.value }}
        errors={{ startAt: start.error, endAt: end.error }}
        onChange={({ startAt, endAt }) => {
          start.onChange(startAt);
          end.onChange(endAt);
        }}
      />
      <MutedText variant="bodySmall">{t('zoneHint', { zone: formatTimeZone(timeZone) })}</MutedText>
      {userId && site.value ? (
        <RecordField
          {...order}
          label={t('workOrder')}
          hint={t('workOrderHint')}
          emptyMessage={t('noWorkOrders')}
          source={orderOptions}
          onClear={() => order.onChange(null)}
        />
      ) : null}
      <TextField
        {...getFieldProps('reason')}
        multiline
        label={t('common:reason')}
        hint={t('reasonHint')}
      />
    </>
  );
}
