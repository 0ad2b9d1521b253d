import { addCalendarDays, type FieldError } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDate } from '../../../hooks/office/forms/formValues';
import { useListParams } from '../../../hooks/office/listState';
import { useCompanyToday, useFormatDateRange } from '../../../hooks/office/dates';
import { useFormat } from '../../../hooks/useFormat';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { DateField } from '../../forms/DateTimeFields';
import { FieldColumns } from '../../layouts/FieldColumns';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { FilterChip } from './FilterChip';

/** Inclusive `YYYY-MM-DD` dates. An empty string leaves that end open. */
interface DateRange {
  from: string;
  to: string;
}

const PRESETS = [
  { name: 'today', fromOffset: 0, toOffset: 0 },
  { name: 'yesterday', fromOffset: -1, toOffset: -1 },
  { name: 'last7Days', fromOffset: -6, toOffset: 0 },
  { name: 'last30Days', fromOffset: -29, toOffset: 0 },
] as const;

function getDateError(date: string): FieldError | undefined {
  return date === '' || parseDate(date) ? undefined : { code: 'InvalidDate' };
}

interface DateRangeDialogProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onDismiss: () => void;
}

function DateRangeDialog({ initialRange, onApply, onDismiss }: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation('office');
  const today = useCompanyToday();
  const [{ from, to }, setRange] = useState(initialRange);
  const [errors, setErrors] = useState<{ from?: FieldError; to?: FieldError }>({});
  const presets = PRESETS.map(({ name, fromOffset, toOffset }) => ({
    value: name,
    label: t(`dates.${name}`),
    from: addCalendarDays(today, fromOffset),
    to: addCalendarDays(today, toOffset),
  }));

  function applyRange(): void {
    const orderError = to && to < from ? ({ code: 'EndBeforeStart' } as const) : undefined;
    const nextErrors = { from: getDateError(from), to: getDateError(to) ?? orderError };
    setErrors(nextErrors);
    if (!nextErrors.from && !nextErrors.to) onApply({ from, to });
  }

  function applyPreset(name: string): void {
    const preset = presets.find(({ value }) => value === name);
    if (preset) onApply(preset);
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('dates.label')}
      confirmLabel={t('dates.apply')}
      onConfirm={applyRange}
      onDismiss={onDismiss}
    >
      <ChoiceChips
        isLabelHidden
        isAlwaysFilled
        label={t('dates.presets')}
        options={presets}
        value={presets.find((preset) => preset.from === from && preset.to === to)?.value ?? null}
        onChange={applyPreset}
      />
      <FieldColumns>
        <DateField
          label={t('dates.from')}
          value={from}
          error={errors.from}
          onChange={(date) => setRange({ from: date, to })}
        />
        <DateField
          label={t('dates.to')}
          value={to}
          error={errors.to}
          onChange={(date) => setRange({ from, to: date })}
        />
      </FieldColumns>
    </ConfirmDialog>
  );
}

/** Sets the parameters `from` and `to`. */
export function DateRangeFilter(): ReactElement {
  const { t } = useTranslation('office');
  const { formatCalendarDate } = useFormat();
  const formatDateRange = useFormatDateRange();
  const [params, setParams] = useListParams();
  const range = { from: parseDate(params.from) ?? '', to: parseDate(params.to) ?? '' };
  const isActive = params.from !== undefined || params.to !== undefined;

  function formatRange(): string {
    const { from, to } = range;
    if (!from) return to ? t('dates.until', { date: formatCalendarDate(to) }) : '…';
    return to ? formatDateRange(range) : t('dates.since', { date: formatCalendarDate(from) });
  }

  return (
    <FilterChip
      label={t('dates.label')}
      valueLabel={isActive ? formatRange() : undefined}
      onRemove={() => setParams({ from: undefined, to: undefined })}
      renderEditor={(closeEditor) => (
        <DateRangeDialog
          initialRange={range}
          onDismiss={closeEditor}
          onApply={({ from, to }) => {
            closeEditor();
            setParams({ from: from || undefined, to: to || undefined });
          }}
        />
      )}
    />
  );
}
