import { stripVTControlCharacters } from 'node:util';
import { MAX_IMPORT_ROWS } from '@crewstamp/core';
import { ImportError } from '../errors';
import { HEADER_SEARCH_ROW_COUNT } from '../headers';

const MAX_COLUMN_COUNT = 200;

/** Control characters other than tabs and line breaks, lone surrogates, and invisible marks. */
const INVISIBLE_CHARACTERS =
  /(?![\t\n])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;

export interface SheetRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet program does. */
  rowNumber: number;
  cells: string[];
}

function cleanCell(text: string): string {
  return (
    text &&
    stripVTControlCharacters(text)
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/[\u00a0\u202f]/g, ' ')
      .trim()
      .normalize()
  );
}

export function assertRowLimit(dataRowCount: number): void {
  if (dataRowCount > MAX_IMPORT_ROWS)
    throw new ImportError('TooManyRows', { limit: MAX_IMPORT_ROWS });
}

/** Appends a row to `rows` unless it is empty or a rule such as `---`. Throws past a limit. */
export function appendRow(rows: SheetRow[], rowNumber: number, texts: readonly string[]): void {
  if (texts.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) {
    throw new ImportError('TooManyColumns', { limit: MAX_COLUMN_COUNT });
  }
  const cells = texts.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
  if (cells.some((cell) => /[\p{L}\p{N}]/u.test(cell))) rows.push({ rowNumber, cells });
  assertRowLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
}
