export const LANGUAGES = ['en', 'es', 'pt-BR', 'de', 'fr', 'pl', 'ro', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** Returns the first of the BCP 47 `preferredTags` that is among `languages`, or English. */
export function resolveLanguage(
  preferredTags: readonly string[],
  languages: readonly Language[] = LANGUAGES,
): Language {
  for (const tag of preferredTags) {
    const match = languages.find(
      (language) => getPrimarySubtag(language) === getPrimarySubtag(tag),
    );
    if (match) return match;
  }
  return 'en';
}
