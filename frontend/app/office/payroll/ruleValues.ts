// Converts between the pay rules' minutes and the text of the form's fields.
import type { PayLimits } from '@crewstamp/core/office';
import { parseDecimal } from '../../../hooks/office/forms/formValues';

export const MINUTES_PER_HOUR = 60;

/** The minutes in one unit of each field. */
export const LIMIT_UNITS = {
  weeklyOvertimeAfterMinutes: MINUTES_PER_HOUR,
  dailyOvertimeAfterMinutes: MINUTES_PER_HOUR,
  dailyDoubleAfterMinutes: MINUTES_PER_HOUR,
  seventhDayDoubleAfterMinutes: MINUTES_PER_HOUR,
  maxPaidBreakMinutes: 1,
  maxPaidTravelMinutes: 1,
  minRestMinutes: MINUTES_PER_HOUR,
  maxMinutesWithoutBreak: MINUTES_PER_HOUR,
  minBreakPartMinutes: 1,
};
export type LimitName = keyof typeof LIMIT_UNITS;
export const LIMIT_NAMES = Object.keys(LIMIT_UNITS) as LimitName[];
export const REQUIRED_BREAK_INDEXES = [0, 1] as const;

type LimitValues = Record<LimitName, string> & {
  requiredBreaks: { afterMinutes: string; breakMinutes: string }[];
};

/** Blank text switches the rule off. Other text that is no number is left for the schema to reject. */
function parseMinutes(text: string, minutesPerUnit: number): number | string | null {
  const value = parseDecimal(text);
  return typeof value === 'number' ? Math.round(value * minutesPerUnit) : value || null;
}

function mapLimits<Value>(getValue: (name: LimitName) => Value): Record<LimitName, Value> {
  return Object.fromEntries(LIMIT_NAMES.map((name) => [name, getValue(name)])) as Record<
    LimitName,
    Value
  >;
}

export function toLimitValues(limits: PayLimits, locale: string): LimitValues {
  function formatMinutes(minutes: number | null | undefined, minutesPerUnit: number): string {
    if (!minutes) return '';
    return (minutes / minutesPerUnit).toLocaleString(locale, {
      maximumFractionDigits: 2,
      useGrouping: false,
    });
  }

  return {
    ...mapLimits((name) => formatMinutes(limits[name], LIMIT_UNITS[name])),
    requiredBreaks: REQUIRED_BREAK_INDEXES.map((index) => ({
      afterMinutes: formatMinutes(limits.requiredBreaks[index]?.afterMinutes, MINUTES_PER_HOUR),
      breakMinutes: formatMinutes(limits.requiredBreaks[index]?.breakMinutes, 1),
    })),
  };
}

export function parseLimitValues(values: LimitValues): object {
  const rows = values.requiredBreaks.map((row) => ({
    afterMinutes: parseMinutes(row.afterMinutes, MINUTES_PER_HOUR),
    breakMinutes: parseMinutes(row.breakMinutes, 1),
  }));
  // Only blank rows at the end are dropped, so that an error's index is that of its row.
  const lastIndex = rows
    .map((row) => row.afterMinutes !== null || row.breakMinutes !== null)
    .lastIndexOf(true);
  return {
    ...mapLimits((name) => parseMinutes(values[name], LIMIT_UNITS[name])),
    requiredBreaks: rows.slice(0, lastIndex + 1),
  };
}
