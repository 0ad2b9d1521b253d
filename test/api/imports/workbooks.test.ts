import type { OfficeClient } from '@crewstamp/core/office';
import ExcelJS from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { listRecords, previewImport, runImport } from '../../support/steps/imports';
import { test } from '../../support/serverTest';

function createClientWorkbook(...names: string[]): ExcelJS.Workbook {
  const workbook = new ExcelJS.Workbook();
  for (const name of names)
    workbook.addWorksheet(name).addRows([
      ['name', 'ref'],
      [name, 2134],
    ]);
  return workbook;
}

/** Times are fractions of a day. */
function createOrderWorkbook(start: number, end: number): ExcelJS.Workbook {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet();
  sheet.addRow(['title', 'site', 'assignee', 'date', 'start', 'end']);
  sheet.addRow(['Move', 'Harbour Depot', 'Maria Silva', new Date('2026-07-01'), start, end]);
  for (const address of ['E2', 'F2']) sheet.getCell(address).numFmt = '[h]:mm';
  return workbook;
}

async function writeFile(
  workbook: ExcelJS.Workbook,
  editXml = (xml: string) => xml,
): Promise<Uint8Array> {
  const entries = Object.entries(unzipSync(new Uint8Array(await workbook.xlsx.writeBuffer())));
  return zipSync(
    Object.fromEntries(
      entries.map(([name, content]) => [name, strToU8(editXml(strFromU8(content)))]),
    ),
  );
}

test.for([
  ['00000', '02134'],
  ['00000\\-000', '00002-134'],
  ['"Ü&"0', 'Ü&2134'],
  ['#,##0.00', '2134'],
] as const)('a number with the format %s reads as %s', async ([format, expected], { company }) => {
  const workbook = createClientWorkbook('Acme');
  workbook.worksheets[0]!.getCell('B2').numFmt = format;
  await runImport(company, 'clients', await writeFile(workbook));

  expect(await listRecords<OfficeClient>(company, 'clients')).toMatchObject([
    { externalRef: expected },
  ]);
});

test('a hidden sheet is not chosen', async ({ company }) => {
  const workbook = createClientWorkbook('Contoso', 'Acme');
  workbook.worksheets[0]!.state = 'hidden';

  expect((await previewImport(company, 'clients', await writeFile(workbook))).sheet).toBe('Acme');
});

test('a chart sheet is omitted', async ({ company }) => {
  const file = await writeFile(createClientWorkbook('Chart', 'Acme'), (xml) =>
    xml.replace('relationships/worksheet', 'relationships/chartsheet'),
  );

  expect((await previewImport(company, 'clients', file)).sheetNames).toEqual(['Acme']);
});

test('the time 24:00 is the end of the day', async ({ company, site: _site, worker: _worker }) => {
  const file = await writeFile(createOrderWorkbook(0, 1));

  expect((await previewImport(company, 'work-orders', file)).preview).toMatchObject([
    { startAt: '2026-06-30T22:00:00.000Z', endAt: '2026-07-01T22:00:00.000Z' },
  ]);
});

test("LibreOffice's 1904 date system gives the same date", async ({
  company,
  site: _site,
  worker: _worker,
}) => {
  const workbook = createOrderWorkbook(0.5, 1);
  workbook.properties.date1904 = true;
  const file = await writeFile(workbook, (xml) => xml.replace('date1904="1"', 'date1904="true"'));

  expect((await previewImport(company, 'work-orders', file)).preview).toMatchObject([
    { startAt: '2026-07-01T10:00:00.000Z', endAt: '2026-07-01T22:00:00.000Z' },
  ]);
});

test.for([
  { D2: '2026-07-01', E2: '08:00:00', F2: '15:59:59.99999999999680450' },
  { D2: '2026-07-01T00:00:00', E2: '2026-07-01T08:00:00', F2: '2026-07-01T16:00:00.000Z' },
])(
  'the ISO 8601 date cells %j are wall-clock times',
  async (cells, { company, site: _site, worker: _worker }) => {
    const file = await writeFile(createOrderWorkbook(0, 1), (xml) =>
      xml.replace(
        /<c r="([D-F]2)".*?<\/c>/g,
        (_cell, address: keyof typeof cells) =>
          `<c r="${address}" t="d"><v>${cells[address]}</v></c>`,
      ),
    );

    expect((await previewImport(company, 'work-orders', file)).preview).toMatchObject([
      { startAt: '2026-07-01T06:00:00.000Z', endAt: '2026-07-01T14:00:00.000Z' },
    ]);
  },
);
