import Papa from 'papaparse';
import type { Cell, Table } from './table';

/** Text that a spreadsheet would evaluate. A negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

const CHUNK_LENGTH = 16_000;

interface CsvOptions {
  delimiter?: string;
  /** Without the mark, Excel does not read the file as UTF-8. */
  hasByteOrderMark?: boolean;
}

function formatCell(cell: Cell): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  if ('decimal' in cell) return cell.decimal;
  return 'date' in cell ? cell.date : cell.localDateTime.replace('T', ' ');
}

/** Yields the file in chunks, with CRLF. Text that looks like a formula gets a leading apostrophe. */
export function* generateCsv(
  { header, rows }: Table,
  { delimiter = ',', hasByteOrderMark = true }: CsvOptions = {},
): Generator<string> {
  function formatRow(row: Cell[]): string {
    const line = Papa.unparse([row.map(formatCell)], {
      delimiter,
      escapeFormulae: FORMULA_PATTERN,
    });
    return `${line}\r\n`;
  }
  let chunk = (hasByteOrderMark ? Papa.BYTE_ORDER_MARK : '') + formatRow(header);
  for (const row of rows) {
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
    chunk += formatRow(row);
  }
  yield chunk;
}

export function writeCsv(table: Table, options?: CsvOptions): Buffer {
  return Buffer.from([...generateCsv(table, options)].join(''));
}
