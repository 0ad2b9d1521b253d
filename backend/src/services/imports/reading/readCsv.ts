import { isUtf8 } from 'node:buffer';
import type { ImportResource } from '@crewstamp/core/office';
import Papa from 'papaparse';
import { ImportError } from '../errors';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '../headers';
import { appendRow, type SheetRow } from './sheetRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;

/**
 * Chooses the delimiter that yields the best header. Papa Parse's own guess counts cells, which
 * title rows and decimal commas mislead.
 */
function chooseDelimiter(resource: ImportResource, sample: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' })
      .data.slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((cells) => ({ cells }));
    const { index, matchCount } = findHeaderRow(resource, rows);
    const width = rows[index]?.cells.length ?? 0;
    const regularRowCount = rows.filter(({ cells }) => cells.length === width).length;
    return { delimiter, matchCount, regularCellCount: width * regularRowCount };
  });
  candidates.sort(
    (left, right) =>
      right.matchCount - left.matchCount || right.regularCellCount - left.regularCellCount,
  );
  return candidates[0]?.delimiter;
}

export function readCsv(resource: ImportResource, file: Buffer): SheetRow[] {
  // UTF-16 without a byte-order mark can be valid UTF-8, but its first character has a zero byte.
  if (!isUtf8(file) || file.subarray(0, 2).includes(0)) throw new ImportError('NotUtf8');
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(resource, text.trimStart().slice(0, SAMPLE_LENGTH)),
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) throw new ImportError('UnclosedQuote', { row: rowNumber });
      appendRow(rows, rowNumber, data);
    },
  });
  return rows;
}
