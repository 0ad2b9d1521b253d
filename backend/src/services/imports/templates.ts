import type { Language } from '@crewstamp/core';
import type { ImportField, ImportResource, TemplateFormat } from '@crewstamp/core/office';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { IMPORT_LANGUAGES, listHeaderSpellings } from './headerSpellings';

const COLUMN_WIDTH = 24;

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
    'contactNotes',
    'externalRef',
  ],
};

/** A template is a header row. It has no example rows, which could be imported by mistake. */
export async function createTemplate(
  resource: ImportResource,
  format: TemplateFormat,
  language: Language,
): Promise<Buffer | string> {
  const headerLanguage = IMPORT_LANGUAGES.find((candidate) => candidate === language) ?? 'en';
  const headers = TEMPLATE_FIELDS[resource].map(
    (field) => listHeaderSpellings(headerLanguage, resource, field)[0] ?? field,
  );
  // Without the byte-order mark, Excel neither reads nor saves the file as UTF-8.
  if (format === 'csv') return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers])}\r\n`;
  return writeXlsxFile([headers.map((value) => ({ value, fontWeight: 'bold' as const }))], {
    columns: headers.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
