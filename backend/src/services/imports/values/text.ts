import { APOSTROPHE_PATTERN, normalizeForSearch } from '@crewstamp/core';

/** Reduces a header or a choice to its letters and digits: `E-Mail *` equals `email`. */
export function normalizeLabel(text: string): string {
  return normalizeForSearch(text.normalize('NFKC'))
    .replace(APOSTROPHE_PATTERN, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Ignores case, spacing and the form of apostrophes. Müller and Muller stay two names. */
export function normalizeName(name: string): string {
  return name.normalize().toUpperCase().replace(/\s+/g, ' ').replace(APOSTROPHE_PATTERN, "'");
}

/** Joins the parts that have a value. Returns undefined when none has. */
export function joinParts(parts: (string | undefined)[], separator: string): string | undefined {
  return parts.filter(Boolean).join(separator) || undefined;
}
