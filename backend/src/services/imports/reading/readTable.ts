import {
  IGNORED_COLUMN,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportQuery,
  type ImportReport,
  type ImportResource,
} from '@crewstamp/core/office';
import { ApiError } from '../../errors';
import { truncateCell } from '../errors';
import { findHeaderRow, guessFields } from '../headers';
import { readCsv } from './readCsv';
import { readWorkbook, type SheetContent } from './readWorkbook';
import { assertRowLimit } from './sheetRows';

/** A zip archive, and the container of .xls files and of encrypted workbooks. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const TOTAL_LABEL_PATTERN =
  /^((grand )?totals?|sum|suma|soma|summe|gesamt|gesamtergebnis|разом|[ву]сього|сума|(загальний )?підсумок):?$/i;

/** The text of a row's mapped cells. An empty cell is absent. */
export type RowValues = Partial<Record<ImportField, string>>;

export interface TableRow {
  rowNumber: number;
  values: RowValues;
  hasExtraCells: boolean;
}

export interface Table extends Pick<ImportReport, 'columns' | 'sheet' | 'sheetNames'> {
  rows: TableRow[];
}

function parseColumnsOption(resource: ImportResource, option: string): (ImportField | null)[] {
  return option.split(',').map((name) => {
    const field = IMPORT_FIELDS[resource].find((candidate) => candidate === name);
    if (field || name === IGNORED_COLUMN) return field ?? null;
    throw new ApiError('InvalidInput', {
      message: `columns must list "${IGNORED_COLUMN}" or one of these for each column: ${IMPORT_FIELDS[resource].join(', ')}.`,
      fields: { columns: { code: 'Invalid' } },
    });
  });
}

/** True for a label such as "Total" followed by nothing but numbers. The label alone could be a name. */
function isTotalRow(cells: readonly string[]): boolean {
  const [label = '', ...sums] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(label) &&
    sums.length > 0 &&
    sums.every((sum) => /^-?[\d.,: ]+$/.test(sum))
  );
}

function getRowValues(columns: readonly ImportColumn[], cells: readonly string[]): RowValues {
  const values: RowValues = {};
  columns.forEach(({ field }, index) => {
    if (field && cells[index]) values[field] = cells[index];
  });
  return values;
}

/** Reads a CSV file or a workbook, finds its header and maps its columns to fields. */
export async function readTable(
  resource: ImportResource,
  file: Buffer,
  options: Pick<ImportQuery, 'columns' | 'sheet'>,
): Promise<Table> {
  const { rows, sheet, sheetNames }: SheetContent = WORKBOOK_SIGNATURES.includes(
    file.toString('hex', 0, 4),
  )
    ? await readWorkbook(resource, file, options.sheet)
    : { rows: readCsv(resource, file), sheet: null, sheetNames: [] };

  const headerIndex = findHeaderRow(resource, rows).index;
  const headers = rows[headerIndex]?.cells ?? [];
  // Reports that were printed in pages repeat their header.
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== headers[index]));
  if (isTotalRow(dataRows.at(-1)?.cells ?? [])) dataRows.pop();
  assertRowLimit(dataRows.length);

  const fields = options.columns
    ? parseColumnsOption(resource, options.columns)
    : guessFields(resource, headers);
  const columns = headers.map((header, index) => ({
    header: truncateCell(header),
    sample: truncateCell(dataRows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    field: fields[index] ?? null,
  }));
  return {
    sheet,
    sheetNames,
    columns,
    rows: dataRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      values: getRowValues(columns, cells),
      hasExtraCells: cells.findLastIndex(Boolean) >= headers.length,
    })),
  };
}
