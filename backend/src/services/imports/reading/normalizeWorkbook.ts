// read-excel-file ignores error cells, number formats and the visibility of sheets, and misreads ISO dates.
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { format as formatNumber } from 'numfmt';
import { SaxesParser } from 'saxes';
import { EXCEL_EPOCH } from '../values/dates';
import { assertUnpackedSize } from './workbookLimits';

const ERROR_TYPE_PATTERN = /(<(?:\w{1,20}:)?c\s(?:[^<>]*?\s)?t=)["']e["']/g;
/** Captures the address, the style index, any formula and the value of a cell that holds an integer. */
const INTEGER_CELL_PATTERN =
  /<c (r="\w+") s="(\d+)"(?: t="n")?>(<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<v>(\d{1,15})(?:\.0)?<\/v>/g;
/** A format that makes a code of a number, by padding or a prefix: `00000`, `00000\-000`, `"P-"0`. */
const CODE_FORMAT_PATTERN = /^(?:"[^"]*"|\\\S|[-+0])+0$/;
const MAX_CODE_FORMAT_LENGTH = 30;
/** Captures an ISO 8601 date cell up to its value, and the date and the time of a value without a zone. */
const ISO_TIME_CELL_PATTERN =
  /(\st=["']d["'][^<>]{0,100}>(?:<f\b[^<>]*(?:\/>|>[^<]*<\/f>))?<(?:\w{1,20}:)?v>)(\d{4}-\d\d-\d\d)?T?(\d\d:[\d:.]+)(?=<)/g;

interface NormalizedWorkbook {
  file: Buffer;
  hiddenSheetNames: string[];
}

/** Lists the attributes of each child of the element `parentName`. */
function listChildAttributes(
  xml: Uint8Array | undefined,
  parentName: string,
): Record<string, string | undefined>[] {
  if (!xml) return [];
  const children: Record<string, string>[] = [];
  const openNames: string[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (openNames.at(-1) === parentName) children.push(attributes);
    openNames.push(name.replace(/^\w+:/, ''));
  });
  parser.on('closetag', () => openNames.pop());
  // The reader decides whether the workbook is readable.
  parser.on('error', () => undefined);
  parser.write(strFromU8(xml)).close();
  return children;
}

/** Returns, by style index, the number format if it is that of a code. */
function listCodeFormats(stylesXml: Uint8Array | undefined): (string | undefined)[] {
  const formatsById = new Map(
    listChildAttributes(stylesXml, 'numFmts')
      .filter(
        ({ formatCode = '' }) =>
          formatCode.length <= MAX_CODE_FORMAT_LENGTH && CODE_FORMAT_PATTERN.test(formatCode),
      )
      .map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return listChildAttributes(stylesXml, 'cellXfs').map(({ numFmtId }) => formatsById.get(numFmtId));
}

/** Returns a function that gives the codes of a sheet the text that a spreadsheet program shows. */
function createCodeConverter(
  codeFormats: readonly (string | undefined)[],
): (sheetXml: string) => string {
  if (!codeFormats.some(Boolean)) return (sheetXml) => sheetXml;
  let addedByteCount = 0;
  return (sheetXml) =>
    sheetXml.replace(INTEGER_CELL_PATTERN, (cell, address, styleIndex, formula = '', digits) => {
      const format = codeFormats[Number(styleIndex)];
      if (!format) return cell;
      const escapedText = formatNumber(format, Number(digits)).replace(
        /\W/gu,
        (character) => `&#${character.codePointAt(0)};`,
      );
      addedByteCount += escapedText.length;
      assertUnpackedSize(addedByteCount);
      return `<c ${address} t="str">${formula}<v>${escapedText}</v>`;
    });
}

/** The reader calls `new Date`, which refuses a time without a date and applies the server's time zone. */
function convertIsoTimesToUtc(sheetXml: string): string {
  return sheetXml.replace(
    ISO_TIME_CELL_PATTERN,
    (_match, cellStart, date = EXCEL_EPOCH, time) => `${cellStart}${date}T${time}Z`,
  );
}

/** `file` must have passed `assertWorkbookLimits`. */
export function normalizeWorkbook(file: Buffer): NormalizedWorkbook {
  const entries = unzipSync(file, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) });
  const hiddenSheetNames = listChildAttributes(entries['xl/workbook.xml'], 'sheets')
    .filter(({ state = 'visible' }) => state !== 'visible')
    .map(({ name = '' }) => name);
  const convertCodes = createCodeConverter(listCodeFormats(entries['xl/styles.xml']));

  let isChanged = false;
  for (const [name, content] of Object.entries(entries)) {
    const xml = Buffer.from(content).toString('latin1');
    const normalizedXml = convertIsoTimesToUtc(convertCodes(xml))
      .replace(ERROR_TYPE_PATTERN, '$1"str"')
      // LibreOffice's spelling, with which the reader would return every date four years early.
      .replace(' date1904="true"', ' date1904="1"');
    if (normalizedXml === xml) continue;
    entries[name] = Buffer.from(normalizedXml, 'latin1');
    isChanged = true;
  }
  return { file: isChanged ? Buffer.from(zipSync(entries, { level: 0 })) : file, hiddenSheetNames };
}
