export const LANGUAGES = ['en', 'es', 'pt-BR', 'de', 'fr', 'pl', 'ro', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** Returns the first supported language among BCP 47 `preferredTags`, or English. */
export function resolveLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const match = LANGUAGES.find(
      (language) => getPrimarySubtag(language) === getPrimarySubtag(tag),
    );
    if (match) return match;
  }
  return 'en';
}
