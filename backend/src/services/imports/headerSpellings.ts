import type { ImportField, ImportResource } from '@crewstamp/core/office';
import de from './spellings/de.json';
import en from './spellings/en.json';
import es from './spellings/es.json';
import ptBr from './spellings/pt-BR.json';
import uk from './spellings/uk.json';

/**
 * The headers that name each field, separated by `|`. The first is the template's. When two columns
 * name one field, the earlier spelling wins. `sheetNames` lists the usual names of a workbook's sheet.
 */
type Spellings = { [Resource in ImportResource]: Record<ImportField<Resource>, string> } & {
  sheetNames: Record<ImportResource, string>;
};

export const IMPORT_LANGUAGES = ['en', 'es', 'pt-BR', 'de', 'uk'] as const;
type ImportLanguage = (typeof IMPORT_LANGUAGES)[number];

const SPELLINGS: Record<ImportLanguage, Spellings> = { en, es, 'pt-BR': ptBr, de, uk };

export function listHeaderSpellings(
  language: ImportLanguage,
  resource: ImportResource,
  field: ImportField,
): string[] {
  const spellingsByField: Partial<Record<ImportField, string>> = SPELLINGS[language][resource];
  return spellingsByField[field]?.split('|') ?? [];
}

export function listSheetNames(resource: ImportResource): string[] {
  return IMPORT_LANGUAGES.flatMap((language) =>
    SPELLINGS[language].sheetNames[resource].split('|'),
  );
}
