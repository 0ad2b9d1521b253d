import { DAY_MS, HOUR_MS, MINUTE_MS, type Language } from '@crewstamp/core';
import { createInstance } from 'i18next';
import { afterEach, expect, test, vi } from 'vitest';
import common from '../../locales/en/common.json';
import { fieldCatalog } from './fieldCatalog';
import { createFormatter, localizeDecimal, type FormatSettings } from './format';

const t = await createInstance().init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: { common } },
});

function createTestFormatter(settings: Partial<FormatSettings> = {}) {
  return createFormatter(
    { locale: 'en-US', uses24HourClock: null, usesMiles: false, ...settings },
    t,
  );
}

async function createLocalizedFormatter(language: Language) {
  const namespaces = await fieldCatalog.loaders[language]?.();
  const translate = await createInstance().init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: { ...namespaces } },
  });
  return createFormatter({ locale: language, uses24HourClock: null, usesMiles: false }, translate);
}

afterEach(() => vi.unstubAllEnvs());

test('a time is shown in the given time zone', () => {
  expect(createTestFormatter().formatTime('2026-07-01T12:05:00Z', 'America/New_York')).toMatch(
    /^8:05\sAM$/,
  );
});

test('the 24-hour setting overrides the locale and starts the day at 00', () => {
  expect(
    createTestFormatter({ uses24HourClock: true }).formatTime('2026-07-01T00:05:00Z', 'UTC'),
  ).toBe('00:05');
});

test.each(['America/Los_Angeles', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a calendar date is not shifted in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(createTestFormatter().formatCalendarDate('2026-03-01')).toBe('Mar 1, 2026');
  },
);

test.each([
  [0, '0\u00a0min'],
  [59, '59\u00a0min'],
  [485, '8\u00a0h 05\u00a0min'],
  [-90, '−1\u00a0h 30\u00a0min'],
])('%i minutes are shown as %s', (minutes, expected) => {
  expect(createTestFormatter().formatDuration(minutes)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [59 * MINUTE_MS, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, '1 day ago'],
  [3 * DAY_MS, '3 days ago'],
])('an age of %i ms is shown as %s', (ageMs, expected) => {
  expect(createTestFormatter().formatTimeAgo(0, ageMs)).toBe(expected);
});

test.each([
  [400, false, '400\u00a0m'],
  [999.7, false, '1\u00a0km'],
  [400, true, '1,310\u00a0ft'],
  [4000, true, '2.5\u00a0mi'],
])('%d m with usesMiles=%s is shown as %s', (distanceM, usesMiles, expected) => {
  expect(createTestFormatter({ usesMiles }).formatDistance(distanceM)).toBe(expected);
});

test.each([
  [152, 'up', false, '152\u00a0m'],
  [400.2, 'up', false, '400\u00a0m'],
  [400.6, 'up', false, '401\u00a0m'],
  [155, 'down', false, '155\u00a0m'],
  [400, 'up', true, '1,350\u00a0ft'],
  [150, 'down', true, '450\u00a0ft'],
] as const)(
  '%d m rounded %s with usesMiles=%s is shown as %s',
  (distanceM, rounding, usesMiles, expected) => {
    expect(createTestFormatter({ usesMiles }).formatDistance(distanceM, rounding)).toBe(expected);
  },
);

test.each([
  ['USD', /^\$1,234\.56$/],
  ['JPY', /^¥123,456$/],
  ['HUF', /^HUF\s1,234\.56$/],
  ['KWD', /^KWD\s123\.456$/],
])('%s uses its ISO 4217 exponent', (currency, expected) => {
  expect(createTestFormatter().formatMoney(123456, currency)).toMatch(expected);
});

test.each([
  ['es-MX', 'domingo, 1 de marzo'],
  ['pt-BR', 'domingo, 1 de março'],
  ['de-DE', 'Sonntag, 1. März'],
  ['pl-PL', 'niedziela, 1 marca'],
])('a date in %s is shown as %s', (locale, expected) => {
  expect(createTestFormatter({ locale }).formatCalendarDate('2026-03-01', 'long')).toBe(expected);
});

test.each([
  ['es-MX', 'MXN', /^\$12,345\.67$/],
  ['pt-BR', 'BRL', /^R\$\s12\.345,67$/],
  ['de-DE', 'EUR', /^12\.345,67\s€$/],
  ['pl-PL', 'PLN', /^12\s345,67\szł$/],
])(
  'an amount in %s has the local separators and the symbol of %s',
  (locale, currency, expected) => {
    expect(createTestFormatter({ locale }).formatMoney(1234567, currency)).toMatch(expected);
  },
);

test.each([
  ['de', /^2,5\skm$/],
  ['uk', /^2,5\sкм$/],
] as const)('a distance in %s has the local separator and unit', async (language, expected) => {
  expect((await createLocalizedFormatter(language)).formatDistance(2500)).toMatch(expected);
});

test.each([
  [2, /^2\sдні тому$/],
  [5, /^5\sднів тому$/],
  [21, /^21\sдень тому$/],
])('an age of %i days takes its Ukrainian plural form', async (dayCount, expected) => {
  const formatter = await createLocalizedFormatter('uk');
  expect(formatter.formatTimeAgo(0, dayCount * DAY_MS)).toMatch(expected);
});

test.each([
  ['12.50', '12,50'],
  ['1.234,50', '1.234,50'],
  ['12.', '12.'],
])('the decimal text "%s" is "%s" in German', (text, expected) => {
  expect(localizeDecimal(text, 'de-DE')).toBe(expected);
});
