import { randomUUID } from 'node:crypto';
import { writeWorkbook } from '@crewstamp/backend/services/spreadsheets/writeWorkbook';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@crewstamp/core';
import { IMPORT_FIELDS, IMPORT_RESOURCES, type Progress } from '@crewstamp/core/office';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import { getFuzzOptions } from '../../support/badValues';
import { readBody } from '../../support/httpClient';
import { generateCsv, previewImport, runImport, sendImport } from '../../support/steps/imports';
import { expectApiError, test } from '../../support/serverTest';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function createWorkbook(editSheetXml = (xml: string) => xml): Promise<Buffer> {
  const entries = unzipSync(
    await writeWorkbook([{ name: 'Sheet1', header: ['name'], rows: [['Acme']] }]),
  );
  const sheetXml = editSheetXml(strFromU8(entries[SHEET_PATH]!));
  return Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) }, { level: 1 }));
}

test.for([
  ['NotUtf8', 'Windows-1252', Buffer.from('name\nMüller', 'latin1')],
  ['NotUtf8', 'UTF-16', Buffer.from('name\nAcme', 'utf16le')],
  ['UnreadableWorkbook', 'an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['NoRows', 'a header alone', 'name\n'],
  ['UnclosedQuote', 'an open quotation', 'name\n"Acme\nContoso'],
  ['ExtraCells', 'an unquoted delimiter', 'name,externalRef\nAcme, Inc.,1'],
  ['FormulaError', 'a failed formula', 'name;externalRef\nAcme;#BEZUG!'],
  ['FormulaError', 'a failed lookup in Cyrillic', 'name;externalRef\nAcme;#Н/Д'],
  ['DuplicateColumn', 'a repeated header cell', 'name,name\nAcme,Contoso'],
] as const)('%s is the reported cause for %s', async ([code, , file], { company }) => {
  const reply = await sendImport(company, 'clients', file);

  expectApiError(reply, 'InvalidInput');
  expect(reply.body.errors).toMatchObject([{ code }]);
});

test('a file over the size limit is refused', async ({ company }) => {
  expectApiError(
    await sendImport(company, 'clients', 'a'.repeat(MAX_IMPORT_BYTES + 1)),
    'PayloadTooLarge',
  );
});

test('a file over the row limit is refused with the limit', async ({ company }) => {
  const reply = await sendImport(
    company,
    'clients',
    generateCsv('name', MAX_IMPORT_ROWS + 1, String),
  );

  expectApiError(reply, 'PayloadTooLarge');
  expect(reply.body.errors[0]?.message).toBe('The file exceeds the limit of 50,000 rows.');
});

test('a workbook that unpacks to a huge size is refused', async ({ company }) => {
  const reply = await sendImport(
    company,
    'clients',
    await createWorkbook((xml) => xml.padEnd(65e6)),
  );

  expectApiError(reply, 'PayloadTooLarge');
  expect(reply.body.errors).toMatchObject([{ code: 'WorkbookTooLarge' }]);
});

test('a workbook that understates its unpacked size is refused', async ({ company }) => {
  const workbook = await createWorkbook((xml) => xml.padEnd(1e6));
  // In a central directory record, the unpacked size starts 22 bytes before the file name.
  workbook.writeUInt32LE(5000, workbook.lastIndexOf(SHEET_PATH) - 22);

  expect((await previewImport(company, 'clients', workbook)).errors).toMatchObject([
    { code: 'UnreadableWorkbook' },
  ]);
});

test('a workbook with a value in its farthest cell is refused', async ({ company }) => {
  const farRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const workbook = await createWorkbook((xml) => xml.replace('</sheetData>', `${farRow}$&`));

  expect((await sendImport(company, 'clients', workbook)).body.errors).toMatchObject([
    { code: 'SheetTooLarge' },
  ]);
});

test.for([
  [undefined, 'Acme'],
  ['Archive', 'Contoso'],
] as const)(
  'the sheet option %s selects the sheet that holds %s',
  async ([sheet, name], { company }) => {
    const workbook = await writeWorkbook([
      { name: 'Archive', header: ['name'], rows: [['Contoso']] },
      { name: 'Kunden', header: ['name'], rows: [['Acme']] },
    ]);

    expect(await runImport(company, 'clients', workbook, sheet && { sheet })).toMatchObject({
      sheetNames: ['Archive', 'Kunden'],
      preview: [{ name }],
    });
  },
);

test.for([
  ['en', 'csv'],
  ['es', 'xlsx'],
  ['pt-BR', 'csv'],
  ['de', 'xlsx'],
  ['uk', 'csv'],
])('every column of the %s %s templates is recognised', async ([language, format], { company }) => {
  for (const resource of IMPORT_RESOURCES) {
    const { bytes } = await company.http.get(
      `/api/v1/imports/${resource}/template?format=${format}&language=${language}`,
    );
    const { columns } = await previewImport(company, resource, bytes);
    const fields = new Set(columns.flatMap(({ field }) => field ?? []));

    expect(fields).toContain('externalRef');
    expect(fields.size).toBe(columns.length);
  }
});

test('the progress of a long file can be polled', async ({ company }) => {
  const progressId = randomUUID();
  const totalCounts = new Set<number>();
  let isRunning = true;
  const request = runImport(company, 'clients', generateCsv('name', MAX_IMPORT_ROWS, String), {
    progressId,
  }).finally(() => (isRunning = false));
  while (isRunning) {
    const progress = await readBody(company.http.get<Progress>(`/api/v1/progress/${progressId}`));
    totalCounts.add(progress.totalCount);
  }

  expect(await request).toMatchObject({ created: MAX_IMPORT_ROWS });
  expect(totalCounts).toContain(MAX_IMPORT_ROWS);
});

test('no cell content causes a server error', async ({ company, site }) => {
  const { email } = await company.createPerson();
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }).filter((text) => !text.includes('\0')),
    fc.stringMatching(/^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}( \d{1,2}:\d\d)?$/),
    fc.constantFrom(
      '',
      '24:00',
      '2999-12-31',
      '1e999',
      '__proto__',
      site.name,
      site.clientName,
      email,
    ),
  );
  const rows = fc.array(fc.array(cell, { minLength: 12, maxLength: 12 }), { minLength: 20 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...IMPORT_RESOURCES), rows, async (resource, cellRows) => {
      const fields = IMPORT_FIELDS[resource];
      const lines = [fields, ...cellRows].map((cells) =>
        cells
          .slice(0, fields.length)
          .map((text) => `"${text.replaceAll('"', '""')}"`)
          .join(),
      );
      expect((await sendImport(company, resource, lines.join('\n'), { dryRun: true })).status).toBe(
        200,
      );
    }),
    getFuzzOptions(40),
  );
});

test('no damaged file causes a server error', async ({ company }) => {
  const workbook = await createWorkbook();
  const damagedWorkbook = fc
    .tuple(fc.nat(workbook.length - 1), fc.nat(255))
    .map(([index, byte]) => Uint8Array.from(workbook).with(index, byte));
  const damagedCsv = fc.stringMatching(/^(name|[",;\t\n\r a]){0,30}$/);

  await fc.assert(
    fc.asyncProperty(fc.oneof(damagedWorkbook, damagedCsv, fc.uint8Array()), async (file) => {
      expect((await sendImport(company, 'clients', file)).status).toBeLessThan(500);
    }),
  );
});

test('an error cell is reported with its row and column', async ({ company }) => {
  const file = await createWorkbook((xml) =>
    xml.replace(/<c r="A2".*?<\/c>/, '<c r="A2" t="e"><f>NA()</f><v>#N/A</v></c>'),
  );

  expect((await previewImport(company, 'clients', file)).errors).toMatchObject([
    { code: 'FormulaError', row: 2, column: 'name', value: '#N/A' },
  ]);
});

test('a company in the United States is asked about a dotted date', async ({
  company,
  site,
  worker,
}) => {
  await readBody(company.http.patch('/api/v1/company', { currency: 'USD' }));
  const csv = `title,site,assignee,date,start,end\nMove,${site.id},${worker.id},03.04.2099,8:00,9:00`;

  expect((await previewImport(company, 'work-orders', csv)).errors).toMatchObject([
    { code: 'AmbiguousDate' },
  ]);
});
