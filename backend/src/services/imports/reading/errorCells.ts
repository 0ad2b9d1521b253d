import { unzipSync, zipSync } from 'fflate';

const ERROR_TYPE_PATTERN = /(<(?:\w{1,20}:)?c\s(?:[^<>]*?\s)?t=)["']e["']/g;

/** A workbook stores the English name. A CSV export has the name in the program's language. */
const ERROR_VALUE_PATTERN = /^#(?:N\/[AD]|NV|GETTING_DATA|[¡¿]?[\p{Lu}/0]{3,12}[!?])$/u;

/** True for the result of a failed formula, such as `#N/A` or `#REF!`. */
export function isErrorValue(text: string): boolean {
  return ERROR_VALUE_PATTERN.test(text);
}

export function hasErrorCells(sheetXml: string): boolean {
  return sheetXml.search(ERROR_TYPE_PATTERN) >= 0;
}

/** Gives error cells the text type, because read-excel-file returns them as empty. */
export function convertErrorCellsToText(file: Buffer): Buffer {
  const entries = unzipSync(file, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) });
  for (const [name, content] of Object.entries(entries)) {
    const xml = Buffer.from(content).toString('latin1');
    entries[name] = Buffer.from(xml.replace(ERROR_TYPE_PATTERN, '$1"str"'), 'latin1');
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}
