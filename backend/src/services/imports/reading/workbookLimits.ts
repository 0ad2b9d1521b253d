import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ImportError } from '../errors';

const MAX_UNPACKED_MB = 64;
const MAX_ENTRY_COUNT = 2000;
const MAX_CELL_COUNT = 10_000_000;
/** The last row of a sheet in the .xlsx format. */
const MAX_ROW_NUMBER = 1_048_576;

/** Matches a row or cell tag, and captures its address and its other attributes. */
const ADDRESS_PATTERN =
  /<(?:\w{1,20}:)?(row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)([^<>]*)/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + Number.parseInt(letter, 36) - 9, 0);
}

/** The reader fills the rectangle from A1 to the farthest value, however few cells the XML has. */
function countSpannedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, tagName, letters = '', digits, attributes] of xml.matchAll(ADDRESS_PATTERN)) {
    const isValidAddress = letters.length <= 3 && Number(digits) <= MAX_ROW_NUMBER;
    if (!isValidAddress) throw new ImportError('UnreadableWorkbook');
    if (tagName === 'c' && !attributes?.endsWith('/')) {
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_MB * 1e6)
    throw new ImportError('WorkbookTooLarge', { limit: MAX_UNPACKED_MB });
}

/** Refuses a workbook that would take too much memory to read, without holding more than one entry. */
export async function assertWorkbookLimits(file: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(file);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw new ImportError('UnreadableWorkbook');
  let byteCount = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertUnpackedSize(byteCount);
    // The stream fails as soon as an entry yields more bytes than it declares.
    const content = await buffer(await archive.openReadStreamPromise(entry));
    if (!content.includes('sheetData')) continue;
    cellCount += countSpannedCells(content.toString('latin1'));
    if (cellCount > MAX_CELL_COUNT)
      throw new ImportError('SheetTooLarge', { limit: MAX_CELL_COUNT });
  }
}
