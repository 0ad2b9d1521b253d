import {
  DAY_MS,
  formatDecimalAmount,
  getCurrencyExponent,
  HOUR_MS,
  memoize,
  MINUTE_MS,
} from '@crewstamp/core';
import type { TFunction } from 'i18next';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

/** Round a distance `up` and a radius `down`, so that a worker outside a geofence reads a larger distance. */
const FOOT_ROUNDINGS = {
  nearest: { round: Math.round, footStep: 10 },
  up: { round: Math.ceil, footStep: 50 },
  down: { round: Math.floor, footStep: 50 },
};

const DATE_STYLES = {
  /** Jan 9, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 9 */
  short: { month: 'short', day: 'numeric' },
  /** Sat, Jan 9 */
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, January 9 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** Saturday */
  longWeekday: { weekday: 'long' },
  /** Jan */
  month: { month: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** ISO 8601 text, epoch milliseconds or a Date. */
type Instant = string | number | Date;

export interface FormatSettings {
  /** A BCP 47 tag. */
  locale: string;
  /** Null selects the convention of `locale`. */
  uses24HourClock: boolean | null;
  usesMiles: boolean;
}

/** Where `timeZone` is omitted, the device's time zone applies. */
export interface Formatter extends FormatSettings {
  formatTime(instant: Instant, timeZone?: string): string;
  formatDate(instant: Instant, style?: DateStyle, timeZone?: string): string;
  formatDateTime(instant: Instant, timeZone?: string): string;
  /** Formats a `YYYY-MM-DD` date. No time zone shifts it. */
  formatCalendarDate(date: string, style?: DateStyle): string;
  formatDuration(totalMinutes: number): string;
  formatTimeAgo(instant: Instant, nowMs: number): string;
  formatDistance(distanceM: number, rounding?: keyof typeof FOOT_ROUNDINGS): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatMoney(amountMinor: number, currency: string): string;
  /** For a date that starts a line: most languages write weekdays and months in lower case. */
  capitalizeText(text: string): string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Gives text such as `12.50` the decimal separator of `locale`. Any other text is returned unchanged. */
export function localizeDecimal(text: string, locale: string): string {
  if (!/^\d+\.\d+$/.test(text)) return text;
  return text.replace('.', (0.5).toLocaleString(locale).charAt(1));
}

/** Without `locale`, the runtime's default locale applies. */
export function is24HourLocale(locale?: string): boolean {
  return !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
}

function getTimeOptions({ locale, uses24HourClock }: FormatSettings): Intl.DateTimeFormatOptions {
  const is24Hour = uses24HourClock ?? is24HourLocale(locale);
  return is24Hour
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function createFormatter(settings: FormatSettings, t: TFunction): Formatter {
  const timeOptions = getTimeOptions(settings);
  // Constructing an Intl formatter is slow, so each set of options is constructed once.
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(settings.locale, options),
    JSON.stringify,
  );
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(settings.locale, options),
    JSON.stringify,
  );
  const formatInstant = (instant: Instant, options: Intl.DateTimeFormatOptions): string =>
    getDateFormat(options).format(new Date(instant));
  const formatNumber = (value: number, maximumFractionDigits = 0): string =>
    getNumberFormat({ maximumFractionDigits }).format(value);

  return {
    ...settings,
    capitalizeText,
    formatNumber,
    formatTime: (instant, timeZone) => formatInstant(instant, { ...timeOptions, timeZone }),
    formatDate: (instant, style = 'medium', timeZone) =>
      formatInstant(instant, { ...DATE_STYLES[style], timeZone }),
    formatDateTime: (instant, timeZone) =>
      formatInstant(instant, { ...DATE_STYLES.medium, ...timeOptions, timeZone }),
    formatCalendarDate: (date, style = 'medium') =>
      formatInstant(`${date}T00:00:00Z`, { ...DATE_STYLES[style], timeZone: 'UTC' }),

    formatDuration(totalMinutes) {
      const sign = totalMinutes < 0 ? '−' : '';
      const hours = Math.floor(Math.abs(totalMinutes) / 60);
      const minutes = String(Math.floor(Math.abs(totalMinutes) % 60));
      if (hours === 0) return sign + t('units.minutes', { minutes });
      return sign + t('units.hoursMinutes', { hours, minutes: minutes.padStart(2, '0') });
    },

    formatTimeAgo(instant, nowMs) {
      const ageMs = nowMs - new Date(instant).getTime();
      if (ageMs < MINUTE_MS) return t('timeAgo.now');
      if (ageMs < HOUR_MS) return t('timeAgo.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('timeAgo.hours', { hours: Math.floor(ageMs / HOUR_MS) });
      return t('timeAgo.days', { count: Math.floor(ageMs / DAY_MS) });
    },

    formatDistance(distanceM, rounding = 'nearest') {
      if (settings.usesMiles) {
        const { round, footStep } = FOOT_ROUNDINGS[rounding];
        const feet = round(Math.round(distanceM / METERS_PER_FOOT) / footStep) * footStep;
        return distanceM < METERS_PER_MILE / 2
          ? t('units.feet', { value: formatNumber(feet) })
          : t('units.miles', { value: formatNumber(distanceM / METERS_PER_MILE, 1) });
      }
      const meters = Math.round(distanceM);
      return meters < 1000
        ? t('units.meters', { value: formatNumber(meters) })
        : t('units.kilometers', { value: formatNumber(distanceM / 1000, 1) });
    },

    formatMoney(amountMinor, currency) {
      const exponent = getCurrencyExponent(currency);
      return getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: exponent,
        maximumFractionDigits: exponent,
      }).format(Number(formatDecimalAmount(amountMinor, currency)));
    },
  };
}
