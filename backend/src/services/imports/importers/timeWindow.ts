import { addCalendarDays, addToInstant, memoize, MINUTE_MS, SECOND_MS } from '@crewstamp/core';
import { getInstantOfLocalTime } from '@crewstamp/core/office';
import { findCompany } from '../../../data/company/companies';
import { requireRecord } from '../../errors';
import { ImportError } from '../errors';
import type { RowValues } from '../reading/readTable';
import { inferDateOrder, parseDateTime, type DateTimeParts } from '../values/dates';
import { parseCell, type ImporterContext } from './importer';

const DATE_TIME_FIELDS = ['date', 'startAt', 'endDate', 'endAt'] as const;

/** An end time this far before the start time is on the next day: 22:00 to 06:00, but not 9:00 to 5:00. */
const MIN_OVERNIGHT_GAP_SECONDS = 8 * 3600;

/** Where these currencies are used, people put the month first, also when they type dots. */
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];

type TimeWindowParsers = Record<'startAt' | 'endAt', (values: RowValues) => string>;

/** Combines the date and time columns of a work order. A time without an offset is in the company's zone. */
export function createTimeWindowParsers(context: ImporterContext): TimeWindowParsers {
  const { database, caller, table } = context;
  const { timeZone, currency } = requireRecord(findCompany(database, caller.companyId));
  const areDotsDayFirst = !MONTH_FIRST_CURRENCIES.includes(currency);
  const dateOrder =
    context.dateOrder ??
    inferDateOrder(
      new Set(
        table.rows.flatMap(({ values }) => DATE_TIME_FIELDS.map((field) => values[field] ?? '')),
      ),
    );
  // A schedule repeats few dates and times, and time zone arithmetic is slow.
  const parseText = memoize((text: string) => parseDateTime(text, dateOrder, { areDotsDayFirst }));
  const getZonedInstant = memoize((local: string) =>
    getInstantOfLocalTime(local.slice(0, 10), local.slice(11), timeZone),
  );

  function readParts(
    values: RowValues,
    timeField: 'startAt' | 'endAt',
    dateField: 'date' | 'endDate',
  ): DateTimeParts {
    // A workbook's date cell reads as midnight, which must not replace an empty time cell.
    const hasTimeColumn = table.columns.some(({ field }) => field === timeField);
    const parts = parseCell(values, hasTimeColumn ? timeField : dateField, parseText);
    return { ...parts, date: parts?.date ?? parseCell(values, dateField, parseText)?.date };
  }

  function convertToInstant(date: string, { secondOfDay, offsetMinutes }: DateTimeParts): string {
    if (secondOfDay === undefined) throw new ImportError('TimeMissing');
    const wallClock = addToInstant(date, secondOfDay * SECOND_MS);
    if (offsetMinutes !== undefined) return addToInstant(wallClock, -offsetMinutes * MINUTE_MS);
    return addToInstant(getZonedInstant(wallClock.slice(0, 16)), (secondOfDay % 60) * SECOND_MS);
  }

  function readStart(values: RowValues): DateTimeParts & { date: string } {
    const { date, secondOfDay, offsetMinutes } = readParts(values, 'startAt', 'date');
    if (!date) throw new ImportError('DateMissing', { field: 'startAt' });
    return { date, secondOfDay, offsetMinutes };
  }

  return {
    startAt(values) {
      const start = readStart(values);
      return convertToInstant(start.date, start);
    },
    endAt(values) {
      const end = readParts(values, 'endAt', 'endDate');
      if (end.date) return convertToInstant(end.date, end);
      const start = readStart(values);
      const isOvernight =
        (start.secondOfDay ?? 0) - (end.secondOfDay ?? 0) >= MIN_OVERNIGHT_GAP_SECONDS;
      return convertToInstant(isOvernight ? addCalendarDays(start.date, 1) : start.date, end);
    },
  };
}
