import { MAX_ORDERS_PER_SERIES, MAX_WEEK_COUNT } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../../components/forms/ChoiceChips';
import { DateField, TimeField } from '../../../../components/forms/DateTimeFields';
import { TextField } from '../../../../components/forms/TextField';
import { FieldColumns } from '../../../../components/layouts/FieldColumns';
import { MutedText } from '../../../../components/layouts/MutedText';
import { formatTimeZone } from '../../../../components/office/form/TimeZoneField';
import { parseDate } from '../../../../hooks/office/forms/formValues';
import { useOfficeSession } from '../../../../hooks/office/session';
import type { OfficeForm } from '../../../../hooks/office/forms/useOfficeForm';
import { getEndDate, type JobValues, type TimeValues } from './jobValues';

export type JobFields = Pick<OfficeForm<JobValues>, 'getFieldProps'>;

export function getTimeValues({ getFieldProps }: JobFields): TimeValues {
  return {
    startDate: getFieldProps('startDate').value,
    startAt: getFieldProps('startAt').value,
    endDate: getFieldProps('endDate').value,
    endAt: getFieldProps('endAt').value,
  };
}

export function TimeFields({ getFieldProps }: JobFields): ReactElement {
  const { t } = useTranslation('schedule');
  const { timeZone } = useOfficeSession().company;
  const values = getTimeValues({ getFieldProps });
  const startError = getFieldProps('startAt').error;
  const hasStartDate = parseDate(values.startDate) !== undefined;

  return (
    <>
      <FieldColumns>
        <DateField
          {...getFieldProps('startDate')}
          label={t('form.startDate')}
          error={hasStartDate ? null : startError}
        />
        <TimeField
          {...getFieldProps('startAt')}
          label={t('form.startTime')}
          error={values.startAt ? null : startError}
        />
      </FieldColumns>
      <FieldColumns>
        <DateField
          {...getFieldProps('endDate')}
          label={t('form.endDate')}
          value={getEndDate(values)}
        />
        <TimeField {...getFieldProps('endAt')} label={t('form.endTime')} />
      </FieldColumns>
      <MutedText variant="bodySmall">
        {t('timeZone', { timeZone: formatTimeZone(timeZone) })}
      </MutedText>
    </>
  );
}

export function RepeatFields({ getFieldProps }: JobFields): ReactElement {
  const { t } = useTranslation('schedule');
  const repeatProps = getFieldProps('repeat');
  const crewSize = getFieldProps('assigneeIds').value.length;
  const max = Math.min(MAX_WEEK_COUNT, Math.floor(MAX_ORDERS_PER_SERIES / crewSize));
  return (
    <FieldColumns>
      <ChoiceChips
        {...repeatProps}
        label={t('form.repeat')}
        options={[
          { value: 'once', label: t('form.once') },
          { value: 'weekly', label: t('form.weekly') },
        ]}
      />
      {repeatProps.value === 'weekly' && (
        <TextField
          {...getFieldProps('weekCount')}
          label={t('form.weekCount')}
          hint={t('form.weekCountHint', { max })}
          inputMode="numeric"
        />
      )}
    </FieldColumns>
  );
}
