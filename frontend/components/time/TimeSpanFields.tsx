import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '../forms/DateTimeFields';
import type { FieldProps } from '../forms/types';
import { FieldColumns } from '../layouts/FieldColumns';

/** Each value is `YYYY-MM-DDTHH:mm`. The date or the time can be empty. */
interface TimeSpan {
  startAt: string;
  endAt: string;
}

interface TimeSpanFieldsProps {
  value: TimeSpan;
  errors: Partial<Record<keyof TimeSpan, FieldProps<string>['error']>>;
  onChange: (value: TimeSpan) => void;
}

export function TimeSpanFields({
  value: { startAt, endAt },
  errors,
  onChange,
}: TimeSpanFieldsProps): ReactElement {
  const { t } = useTranslation('time');
  const [startDate = '', startTime = ''] = startAt.split('T');
  const [endDate = '', endTime = ''] = endAt.split('T');

  /** A span within one day moves as a whole. */
  function changeStartDate(date: string): void {
    onChange({
      startAt: `${date}T${startTime}`,
      endAt: endDate === startDate ? `${date}T${endTime}` : endAt,
    });
  }

  return (
    <>
      <FieldColumns>
        <DateField
          label={t('span.startDate')}
          value={startDate}
          error={startDate ? null : errors.startAt}
          onChange={changeStartDate}
        />
        <TimeField
          label={t('span.startTime')}
          value={startTime}
          error={startDate ? errors.startAt : null}
          onChange={(time) => onChange({ startAt: `${startDate}T${time}`, endAt })}
        />
      </FieldColumns>
      <FieldColumns>
        <DateField
          label={t('span.endDate')}
          value={endDate}
          error={endDate ? null : errors.endAt}
          onChange={(date) => onChange({ startAt, endAt: `${date}T${endTime}` })}
        />
        <TimeField
          label={t('span.endTime')}
          value={endTime}
          error={endDate ? errors.endAt : null}
          onChange={(time) => onChange({ startAt, endAt: `${endDate}T${time}` })}
        />
      </FieldColumns>
    </>
  );
}
