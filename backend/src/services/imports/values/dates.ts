import { addCalendarDays, normalizeForSearch } from '@crewstamp/core';
import type { DateOrder } from '@crewstamp/core/office';
import { isExists } from 'date-fns/isExists';
import { ImportError } from '../errors';
import { IMPORT_LANGUAGES } from '../headerSpellings';

/** A cell can hold a date, a time of day, or both. */
export interface DateTimeParts {
  /** `YYYY-MM-DD` */
  date?: string;
  /** Seconds since midnight on the wall clock. `24:00` is 86,400. */
  secondOfDay?: number;
  /** Absent for a wall-clock time. */
  offsetMinutes?: number;
}

const MAX_TEXT_LENGTH = 80;

/** Matches the time at the end of a cell: `8:30`, `T08:30:00.000+02:00`, `8h30`, `8 pm`, `8.30 Uhr`. */
const TIME_PATTERN = new RegExp(
  [
    String.raw`(?:^|\s|(?<=\d)t)(?<hour>\d{1,2})(?=[:.]\d|\s?(?:h|uhr|[ap]\.?\s?m))`,
    String.raw`(?:[:.h](?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?)?`,
    String.raw`\s?(?:h|uhr|(?<meridiem>[ap])\.?\s?m\.?)?`,
    String.raw`\s?(?<utc>z|utc|gmt)?(?:(?<sign>[+-])(?<offsetHour>0\d|1[0-4])(?::?(?<offsetMinute>[0-5]\d))?)?$`,
  ].join(''),
);
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
/** A date cell that lost its format shows the days since `EXCEL_EPOCH`. This range is 2009 to 2064. */
const EXCEL_SERIAL_PATTERN = /^([45]\d{4})(?:[.,](\d+))?$/;
export const EXCEL_EPOCH = '1899-12-30';
/** Either 00:25, or 06:00 as the fraction of a day that a time cell shows without its format. */
const AMBIGUOUS_TIME = '0.25';
const FILLER_WORDS = [
  'de',
  'del',
  'of',
  'at',
  'as',
  'a',
  'las',
  'um',
  'den',
  'st',
  'nd',
  'rd',
  'th',
  'року',
  'р',
  'об',
  'о',
];

/** Also removes an apostrophe inside a word, which `п’ятниця` has in one of three forms. */
function normalizeDateText(text: string): string {
  return normalizeForSearch(text).replace(/(?<=\p{L})['’ʼ](?=\p{L})/gu, '');
}

/** Lists each date's names for `unit`: alone, and beside a day, where Ukrainian declines the month. */
function listWordsByDate(unit: 'month' | 'weekday', dates: Date[]): string[][] {
  const formats = IMPORT_LANGUAGES.flatMap((language) =>
    ['long', 'short'].flatMap((style) => [
      new Intl.DateTimeFormat(language, { [unit]: style }),
      new Intl.DateTimeFormat(language, { [unit]: style, day: 'numeric' }),
    ]),
  );
  return dates.map((date) =>
    formats
      .flatMap((format) => format.formatToParts(date))
      .filter(({ type }) => type === unit)
      .flatMap(({ value }) => normalizeDateText(value).match(/\p{L}+/gu) ?? []),
  );
}

const MONTH_WORDS = listWordsByDate(
  'month',
  Array.from({ length: 12 }, (_, index) => new Date(2026, index, 15)),
);
const WEEKDAY_WORDS = listWordsByDate(
  'weekday',
  Array.from({ length: 7 }, (_, index) => new Date(2026, 0, 10 + index)),
);
const IGNORED_WORDS = new Set([...FILLER_WORDS, ...WEEKDAY_WORDS.flat()]);

function formatDate(yearText: string, month: number, day: number): string {
  const year = Number(yearText.padStart(4, '20'));
  if (year < 1900 || year > 2999 || !isExists(year, month - 1, day))
    throw new ImportError('UnreadableDate');
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** Parses `3 April 2026`, `Friday, April 3rd, 2026`, `03-Apr-26` and `3 de abril de 2026`. */
function parseDateWithMonthName(text: string): string {
  const words = text.match(/\p{L}+/gu) ?? [];
  const months = words.map((word) => MONTH_WORDS.findIndex((names) => names.includes(word)) + 1);
  // The last one, because Spanish abbreviates Tuesday as "mar".
  const month = months.findLast((candidate) => candidate > 0);
  const hasUnknownWord = words.some((word, index) => !months[index] && !IGNORED_WORDS.has(word));
  const numbers = text.match(/\d+/g) ?? [];
  const [day, year = ''] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  if (!month || hasUnknownWord || numbers.length !== 2 || ![2, 4].includes(year.length)) {
    throw new ImportError('UnreadableDate');
  }
  return formatDate(year, month, Number(day));
}

function parseDate(
  text: string,
  dateOrder: DateOrder | undefined,
  areDotsDayFirst: boolean,
): string {
  const yearFirstParts = YEAR_FIRST_PATTERN.exec(text)?.filter(Boolean);
  if (yearFirstParts) {
    const [, year = '', month, day] = yearFirstParts;
    return formatDate(year, Number(month), Number(day));
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (!yearLastMatch) return parseDateWithMonthName(text);

  const [, firstText, separator, secondText, year = ''] = yearLastMatch;
  const [first, second] = [Number(firstText), Number(secondText)];
  if (dateOrder === 'MonthFirst') return formatDate(year, first, second);
  const isDayFirst =
    dateOrder === 'DayFirst' || (separator === '.' && areDotsDayFirst) || first === second;
  if (!isDayFirst && Math.min(first, second) <= 12) throw new ImportError('AmbiguousDate');
  return formatDate(year, second, first);
}

function parseTime(groups: Record<string, string | undefined>): DateTimeParts {
  const { minute = 0, second = 0, meridiem, utc, sign, offsetHour = 0, offsetMinute = 0 } = groups;
  const clockHour = Number(groups.hour);
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const secondOfDay = hour * 3600 + Number(minute) * 60 + Number(second);
  if (secondOfDay > 24 * 3600 || (meridiem && clockHour > 12))
    throw new ImportError('UnreadableDate');
  if (!utc && !sign) return { secondOfDay };
  const offsetMinutes = Number(offsetHour) * 60 + Number(offsetMinute);
  return { secondOfDay, offsetMinutes: sign === '-' ? -offsetMinutes : offsetMinutes };
}

function splitDateTime(cell: string): { dateText: string; timeGroups?: Record<string, string> } {
  const text = normalizeDateText(cell.slice(0, MAX_TEXT_LENGTH)).replace(/\s+/g, ' ');
  const timeMatch = TIME_PATTERN.exec(text);
  const dateText = text
    .slice(0, timeMatch?.index)
    .replace(/[ ,]+$/, '')
    // The Ukrainian word for "year" after a date, as in "03.04.2026 р.".
    .replace(/(?<=\d) ?(?:року|р\.?)$/, '')
    // A weekday before a numeric date, as in "Fr., 03.04.2026".
    .replace(/^(\p{L}+)[., ]+(?=\d+[-/.]\d+[-/.])/u, (prefix, word) =>
      IGNORED_WORDS.has(word) ? '' : prefix,
    );
  return { dateText, timeGroups: timeMatch?.groups };
}

/** `areDotsDayFirst` settles `03.04.2026` when `dateOrder` is undefined. */
export function parseDateTime(
  cell: string,
  dateOrder: DateOrder | undefined,
  { areDotsDayFirst = true } = {},
): DateTimeParts {
  const [, dayCount, fraction] = EXCEL_SERIAL_PATTERN.exec(cell) ?? [];
  if (dayCount) {
    return {
      date: addCalendarDays(EXCEL_EPOCH, Number(dayCount)),
      secondOfDay: fraction ? Math.round(Number(`0.${fraction}`) * 24 * 60) * 60 : undefined,
    };
  }
  const { dateText, timeGroups } = splitDateTime(cell);
  // Without a date, "08:00-12:00" is a range and not a time with an offset.
  const isTimeOfDay = timeGroups && !timeGroups.sign && cell !== AMBIGUOUS_TIME;
  if (cell.length > MAX_TEXT_LENGTH || (!dateText && !isTimeOfDay))
    throw new ImportError('UnreadableDate');
  return {
    date: dateText ? parseDate(dateText, dateOrder, areDotsDayFirst) : undefined,
    ...(timeGroups && parseTime(timeGroups)),
  };
}

/** Returns the order that dates such as 14/04/2026 prove. Undefined when none does, or they disagree. */
export function inferDateOrder(cells: Iterable<string>): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = YEAR_LAST_PATTERN.exec(splitDateTime(cell).dateText) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) provenOrders.add('DayFirst');
    if (Number(second) > 12 && Number(first) <= 12) provenOrders.add('MonthFirst');
  }
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}
