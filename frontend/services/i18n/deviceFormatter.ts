import type { Language } from '@crewstamp/core';
import { getCalendars, getLocales } from 'expo-localization';
import { i18n } from '.';
import { createFormatter, is24HourLocale, type FormatSettings, type Formatter } from './format';

// Browsers report no measurement system, so the region decides there.
const REGIONS_WITH_MILES = ['US', 'GB'];

/** Combines the app's `language` with the device's regional settings. */
function getFormatSettings(language: Language): FormatSettings {
  const locales = getLocales();
  const { measurementSystem, regionCode } = locales[0];
  const [languageCode] = language.split('-');
  const matchingLocale = locales.find((locale) => locale.languageCode === languageCode);
  return {
    locale: matchingLocale?.regionCode ? `${languageCode}-${matchingLocale.regionCode}` : language,
    // Browsers report no clock setting. One with a 24-hour locale keeps that clock in English too.
    uses24HourClock: getCalendars()[0].uses24hourClock ?? (is24HourLocale() ? true : null),
    usesMiles: measurementSystem
      ? measurementSystem !== 'metric'
      : REGIONS_WITH_MILES.includes(regionCode ?? ''),
  };
}

/** The result is valid until the device's region, clock format or time zone changes. */
export function createDeviceFormatter(language: Language): Formatter {
  return createFormatter(getFormatSettings(language), i18n.getFixedT(language));
}
