import { resolveLanguage } from '@crewstamp/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars, Weekday } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, TimePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../../hooks/useFormat';
import { FieldButton } from './FieldButton';
import { registerPickerTranslations } from './pickerTranslations';
import type { DateFieldProps, TimeFieldProps } from './types';

registerPickerTranslations();

function parseOptionalDate(date: string | undefined): Date | undefined {
  return date ? parseISO(date) : undefined;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const [{ firstWeekday }] = useCalendars();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="calendar-blank-outline"
        value={value && formatCalendarDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={resolveLanguage([i18n.language])}
          label={fieldProps.label}
          saveLabel={t('done')}
          date={parseOptionalDate(value)}
          validRange={{ startDate: parseOptionalDate(min), endDate: parseOptionalDate(max) }}
          startWeekOnMonday={firstWeekday === Weekday.MONDAY}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ date }) => {
            setIsOpen(false);
            if (date) onChange(lightFormat(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </>
  );
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatTime, uses24HourClock } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const utcTime = value ? new Date(`1970-01-01T${value}:00Z`) : undefined;

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="clock-outline"
        value={utcTime && formatTime(utcTime, 'UTC')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          locale={resolveLanguage([i18n.language])}
          label={fieldProps.label}
          cancelLabel={t('cancel')}
          confirmLabel={t('done')}
          hours={utcTime?.getUTCHours()}
          minutes={utcTime?.getUTCMinutes()}
          use24HourClock={uses24HourClock ?? undefined}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsOpen(false);
            onChange([hours, minutes].map((part) => String(part).padStart(2, '0')).join(':'));
          }}
        />
      )}
    </>
  );
}
