import type { Language } from '@crewstamp/core';

/** Returns a function that formats an ISO 8601 date or instant with glyphs of the PDF font. */
export function createDateFormat(
  language: Language,
  options: Intl.DateTimeFormatOptions,
): (value: string) => string {
  const { format } = new Intl.DateTimeFormat(language, options);
  // Some Node versions put U+202F before AM and PM, and the font has no glyph for it.
  return (value) => format(new Date(value)).replaceAll('\u202f', ' ');
}
