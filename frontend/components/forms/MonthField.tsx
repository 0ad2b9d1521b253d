import { toInstant } from '@crewstamp/core';
import { useMemo, type ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { PickerField } from './PickerField';
import type { FieldProps, Option } from './types';

/** The default retention period of six years. */
const MONTH_COUNT = 72;

/** `value` and `max` are `YYYY-MM`. */
interface MonthFieldProps extends FieldProps<string> {
  max: string;
}

function listMonthOptions(latestMonth: string, locale: string): Option[] {
  const formatter = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const latest = new Date(`${latestMonth}-01T00:00:00Z`);
  return Array.from({ length: MONTH_COUNT }, (_value, index) => {
    const startMs = Date.UTC(latest.getUTCFullYear(), latest.getUTCMonth() - index);
    return { value: toInstant(startMs).slice(0, 7), label: formatter.format(startMs) };
  });
}

export function MonthField({ max, ...fieldProps }: MonthFieldProps): ReactElement {
  const { capitalizeText, locale } = useFormat();
  const options = useMemo(
    () =>
      listMonthOptions(max, locale).map(({ value, label }) => ({
        value,
        label: capitalizeText(label),
      })),
    [max, locale, capitalizeText],
  );
  return <PickerField {...fieldProps} options={options} />;
}
