import { LANGUAGES, type Language } from '@crewstamp/core';
import { describe, expect, test } from 'vitest';
import { MESSAGES } from '../../backend/src/locales';
import type { Catalog } from '../../frontend/services/i18n/catalog';
import { fieldCatalog } from '../../frontend/services/i18n/fieldCatalog';
import { officeCatalog } from '../../frontend/services/office/officeCatalog';
import { indexTexts } from '../support/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;

interface TranslationSource {
  name: string;
  languages: readonly Language[];
  loadNamespaces(language: Language): Promise<object>;
}

async function loadCatalog({ english, loaders }: Catalog, language: Language): Promise<object> {
  if (language === 'en') return english;
  return (await loaders[language]?.()) ?? {};
}

const SOURCES: TranslationSource[] = [
  {
    name: 'field app',
    languages: LANGUAGES,
    loadNamespaces: (language) => loadCatalog(fieldCatalog, language),
  },
  {
    name: 'back office',
    languages: ['en', 'es', 'pt-BR', 'de', 'uk'],
    loadNamespaces: (language) => loadCatalog(officeCatalog, language),
  },
  {
    name: 'permissions file',
    languages: LANGUAGES,
    loadNamespaces: async (language) =>
      (await import(`../../frontend/locales/${language}/permissions.json`)).default,
  },
  { name: 'server', languages: LANGUAGES, loadNamespaces: async (language) => MESSAGES[language] },
];

/** Replaces the plural forms among `englishKeys` with those that `language` requires. */
function listExpectedKeys(englishKeys: string[], language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

describe.each(SOURCES)('the $name', ({ languages, loadNamespaces }) => {
  describe.each(languages)('in %s', async (language) => {
    const englishTexts = indexTexts(await loadNamespaces('en'));
    const texts = indexTexts(await loadNamespaces(language));
    const expectedKeys = listExpectedKeys([...englishTexts.keys()], language);

    test('has a text for every key and plural form', () => {
      expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([]);
    });

    test('has no surplus key', () => {
      expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
    });

    test('has the placeholders of the English texts', () => {
      for (const [key, text] of texts) {
        const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
        expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(englishText));
      }
    });
  });
});
