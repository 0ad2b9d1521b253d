import type { Language } from '@crewstamp/core';
import type { ImportField, ImportResource, SpreadsheetFormat } from '@crewstamp/core/office';
import { writeCsv } from '../spreadsheets/writeCsv';
import { writeWorkbook } from '../spreadsheets/writeWorkbook';
import { IMPORT_LANGUAGES, listHeaderSpellings } from './headerSpellings';

const TEMPLATE_FIELDS: { [Resource in ImportResource]: ImportField<Resource>[] } = {
  people: [
    'displayName',
    'email',
    'role',
    'phone',
    'language',
    'payrollNumber',
    'firm',
    'externalRef',
  ],
  clients: ['name', 'externalRef'],
  sites: ['name', 'clientId', 'address', 'lat', 'lng', 'radiusM', 'externalRef'],
  'work-orders': [
    'title',
    'siteId',
    'assigneeId',
    'date',
    'startAt',
    'endAt',
    'description',
    'checklist',
    'contactNotes',
    'contactPhone',
    'externalRef',
  ],
};

/** A template is a header row. It has no example rows, which could be imported by mistake. */
export async function createTemplate(
  resource: ImportResource,
  format: SpreadsheetFormat,
  language: Language,
): Promise<Buffer> {
  const headerLanguage = IMPORT_LANGUAGES.find((candidate) => candidate === language) ?? 'en';
  const header = TEMPLATE_FIELDS[resource].map(
    (field) => listHeaderSpellings(headerLanguage, resource, field)[0] ?? field,
  );
  const table = { header, rows: [] };
  return format === 'csv' ? writeCsv(table) : writeWorkbook([{ ...table, name: resource }]);
}
