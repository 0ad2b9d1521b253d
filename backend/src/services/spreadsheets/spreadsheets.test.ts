import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { toAmountCell, toHoursCell, type Table } from './table';
import { writeCsv } from './writeCsv';
import { writeWorkbook } from './writeWorkbook';

const TABLE: Table = {
  header: ['Text', 'Number', 'Date'],
  rows: [
    ['Şükrü', toHoursCell(-50), { date: '2026-03-01' }],
    ['=1+1', toAmountCell(1235, 'JOD'), { localDateTime: '2026-07-01T09:00' }],
  ],
};

test('a CSV file keeps names intact, formulas as text and negative numbers as numbers', () => {
  expect(writeCsv(TABLE).toString()).toBe(
    `\uFEFFText,Number,Date\r\nŞükrü,-0.83,2026-03-01\r\n"'=1+1",1.235,2026-07-01 09:00\r\n`,
  );
});

test('a workbook holds text, real numbers and real dates', async () => {
  expect(await readSheet(await writeWorkbook([{ name: 'Sheet', ...TABLE }]))).toEqual([
    TABLE.header,
    ['Şükrü', -0.83, new Date('2026-03-01')],
    ['=1+1', 1.235, new Date('2026-07-01T09:00Z')],
  ]);
});
