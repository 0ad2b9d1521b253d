import { SECOND_MS, toInstant } from '@crewstamp/core';
import type { ImportReport, ImportResource } from '@crewstamp/core/office';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { ImportError } from '../errors';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '../headers';
import { listSheetNames } from '../headerSpellings';
import { normalizeLabel } from '../values/text';
import { normalizeWorkbook } from './normalizeWorkbook';
import { appendRow, type SheetRow } from './sheetRows';
import { assertWorkbookLimits } from './workbookLimits';

/** Excel keeps 15 significant digits. The rest is floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** A time without a date is stored on the first day of the workbook's calendar, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const ENDS_OF_FIRST_DAY = ['1899-12-31T00:00:00', '1904-01-02T00:00:00'];

export interface SheetContent extends Pick<ImportReport, 'sheet' | 'sheetNames'> {
  rows: SheetRow[];
}

/** Converts a typed cell to the text that a CSV file would hold. */
function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) return String(value ?? '');
  // The UTC fields hold the wall-clock time. As a fraction of a day, 08:00 can be 07:59:59.999.
  const text = toInstant(Math.round(value.getTime() / SECOND_MS) * SECOND_MS).replace('.000Z', '');
  if (ENDS_OF_FIRST_DAY.includes(text)) return '24:00:00';
  return value.getUTCFullYear() > LAST_EPOCH_YEAR ? text.replace('T', ' ') : text.slice(-8);
}

function chooseSheet(resource: ImportResource, sheets: Sheet[]): Sheet | undefined {
  const usualNames = listSheetNames(resource).map(normalizeLabel);
  const hasKnownHeader = ({ data }: Sheet): boolean => {
    const rows = data
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((values) => ({ cells: values.map(formatCell) }));
    return findHeaderRow(resource, rows).matchCount > 0;
  };
  return (
    sheets.find(({ sheet }) => usualNames.includes(normalizeLabel(sheet))) ??
    sheets.find(hasKnownHeader) ??
    sheets[0]
  );
}

async function readSheets(file: Buffer): Promise<(Sheet & { isHidden: boolean })[]> {
  try {
    await assertWorkbookLimits(file);
    const workbook = normalizeWorkbook(file);
    // A chart sheet has no `data`, although its type says so.
    return (await readXlsxFile(workbook.file))
      .filter(({ data }) => data !== undefined)
      .map((sheet) => ({ ...sheet, isHidden: workbook.hiddenSheetNames.includes(sheet.sheet) }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('UnreadableWorkbook');
  }
}

export async function readWorkbook(
  resource: ImportResource,
  file: Buffer,
  sheetName: string | undefined,
): Promise<SheetContent> {
  const sheets = await readSheets(file);
  const selectedSheet = sheetName
    ? sheets.find(({ sheet }) => sheet === sheetName)
    : chooseSheet(
        resource,
        sheets.filter(({ isHidden }) => !isHidden),
      );
  if (!selectedSheet) throw new ImportError(sheetName ? 'SheetNotFound' : 'NoRows');

  const rows: SheetRow[] = [];
  selectedSheet.data.forEach((values, index) => appendRow(rows, index + 1, values.map(formatCell)));
  return { rows, sheet: selectedSheet.sheet, sheetNames: sheets.map(({ sheet }) => sheet) };
}
