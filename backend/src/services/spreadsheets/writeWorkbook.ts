import { PassThrough } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { memoize } from '@crewstamp/core';
import type { Cell as ExcelCell } from 'exceljs';
import type { Cell, Table } from './table';

const COLUMN_WIDTH = 20;
const COMPRESSION_LEVEL = 6;
const ROWS_PER_YIELD = 20;

export interface Sheet extends Table {
  name: string;
}

/** The library serializes each style object that it has not seen, so cells share theirs. */
const getStyle = memoize((numFmt: string): ExcelCell['style'] => ({ numFmt }));

function toExcelCell(cell: NonNullable<Cell>): Pick<ExcelCell, 'value' | 'style'> {
  if (typeof cell !== 'object') return { value: cell, style: getStyle('General') };
  // Excel's dates have no time zone, and the library writes a Date's UTC fields.
  if ('date' in cell) return { value: new Date(cell.date), style: getStyle('yyyy-mm-dd') };
  if ('localDateTime' in cell)
    return { value: new Date(`${cell.localDateTime}Z`), style: getStyle('yyyy-mm-dd hh:mm') };
  const [, fraction = ''] = cell.decimal.split('.');
  return { value: Number(cell.decimal), style: getStyle((0).toFixed(fraction.length)) };
}

/** Writes an .xlsx file with real numbers and dates. Rows are compressed as they are read. */
export async function writeWorkbook(sheets: readonly Sheet[]): Promise<Buffer> {
  // Imported on demand, because the library is large and most threads never need it.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const chunks = stream.toArray();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    zip: { zlib: { level: COMPRESSION_LEVEL } },
  });

  for (const { name, header, rows } of sheets) {
    const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    worksheet.columns = header.map((title) => ({ header: title, width: COLUMN_WIDTH }));
    worksheet.getRow(1).font = { bold: true };
    for (const cells of rows) {
      const row = worksheet.addRow([]);
      for (const [index, cell] of cells.entries()) {
        if (cell !== null) Object.assign(row.getCell(index + 1), toExcelCell(cell));
      }
      row.commit();
      // The writer has no backpressure, so the event loop must run for the compressor to drain it.
      if (row.number % ROWS_PER_YIELD === 0) await yieldToEventLoop();
    }
    worksheet.commit();
  }
  await workbook.commit();
  return Buffer.concat(await chunks);
}
