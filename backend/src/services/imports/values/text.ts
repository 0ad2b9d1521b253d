import { normalizeForSearch } from '@crewstamp/core';

/** Reduces a header or a choice to its letters and digits: `E-Mail *` equals `email`. */
export function normalizeLabel(text: string): string {
  return normalizeForSearch(text.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Ignores letter case and spacing. Diacritics count, because Müller and Muller are two names. */
export function normalizeName(name: string): string {
  return name.normalize().toUpperCase().replace(/\s+/g, ' ');
}

/** Joins the parts that have a value. Returns undefined when none has. */
export function joinParts(parts: (string | undefined)[], separator: string): string | undefined {
  return parts.filter(Boolean).join(separator) || undefined;
}
