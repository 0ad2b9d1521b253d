import Papa from 'papaparse';
import type { Cell, Table } from './table';

/** Text that a spreadsheet would evaluate. A negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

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

/** Writes UTF-8 with CRLF. Text that looks like a formula gets a leading apostrophe. */
export function writeCsv(
  { header, rows }: Table,
  { delimiter = ',', hasByteOrderMark = true }: CsvOptions = {},
): Buffer {
  function encodeRow(row: Cell[]): Buffer {
    const line = Papa.unparse([row.map(formatCell)], {
      delimiter,
      escapeFormulae: FORMULA_PATTERN,
    });
    return Buffer.from(`${line}\r\n`);
  }
  return Buffer.concat([
    Buffer.from(hasByteOrderMark ? Papa.BYTE_ORDER_MARK : ''),
    encodeRow(header),
    ...Array.from(rows, encodeRow),
  ]);
}
