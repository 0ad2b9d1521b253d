import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { parseErrorReply } from '@crewstamp/core';
import { zipSync } from 'fflate';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createTestCompany, type TestCompany, type TestWorker } from '../../support/company';
import { sendPastShift } from '../../support/steps/corrections';
import { buildExpense, createJpeg } from '../../support/steps/expenses';
import { readBody, type HttpReply } from '../../support/httpClient';
import { generateCsv, sendImport } from '../../support/steps/imports';
import { setPayRules } from '../../support/steps/payroll';
import { createId, punchShift } from '../../support/steps/punches';
import { startServerProcess, type ServerProcess } from '../../support/servers/serverProcess';
import { buildSignOff } from '../../support/steps/signOffs';

const MAX_HEAP_MB = 160;
const MEGABYTE = 1_000_000;

let server: ServerProcess;
let company: TestCompany;
let worker: TestWorker;
let photoPath: string;

beforeAll(async () => {
  server = await startServerProcess({
    environment: { NODE_OPTIONS: `--max-old-space-size=${MAX_HEAP_MB}` },
  });
  company = await createTestCompany(server);
  worker = await company.createWorker();
  const site = await company.createSite();
  const expense = buildExpense(site.clientId, server.clock.getInstant());
  await readBody(worker.http.post('/expenses', expense));
  photoPath = `/expenses/${expense.id}/photos/${expense.photoIds[0]}`;
  await setPayRules(company, { preset: 'US' });
  await sendPastShift(worker, site, ['08:00', '16:00']);
});

afterEach(async () => {
  expect((await server.http.get('/health')).status).toBe(200);
});

afterAll(() => server.close());

function expectRefusal(
  { status, body }: HttpReply,
  expectedStatus: number,
  limitText: string,
): void {
  expect({ status, body }).toMatchObject({
    status: expectedStatus,
    body: { error: { message: expect.stringContaining(limitText) } },
  });
}

/** A gzip stream can hold several members, so this unpacks to 500 MB without allocating them. */
function createOversizedGzip(): Buffer {
  return Buffer.concat(Array(500).fill(gzipSync(Buffer.alloc(MEGABYTE, ' '))));
}

test('a batch of 501 punches is refused', async () => {
  const batch = { sentAt: server.clock.getInstant(), punches: Array(501).fill({}) };
  expectRefusal(await worker.http.post('/punches', batch), 413, '500 items');
});

test('JSON over 1 MB is refused', async () => {
  expectRefusal(await worker.http.post('/punches', Buffer.alloc(MEGABYTE + 1, ' ')), 413, '1 MB');
});

test('a photo over 1.5 MB is refused', async () => {
  expectRefusal(await worker.http.put(photoPath, Buffer.alloc(1.5 * MEGABYTE + 1)), 413, '1.5 MB');
});

test('an import over 10 MB is refused', async () => {
  expectRefusal(
    await sendImport(company, 'clients', Buffer.alloc(10 * MEGABYTE + 1, 'a')),
    413,
    '10 MB',
  );
});

test.for([50_001, 2_000_000])('an import of %i rows is refused', async (rowCount) => {
  expectRefusal(
    await sendImport(
      company,
      'clients',
      generateCsv('Name', rowCount, () => 'a'),
    ),
    413,
    '50,000',
  );
});

test('a JPEG that declares 65,000 px a side is refused', async () => {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(65_000, frameOffset + 5);
  jpeg.writeUInt16BE(65_000, frameOffset + 7);
  expectRefusal(await worker.http.put(photoPath, jpeg), 400, '1600 px');
});

test('a workbook that unpacks to over 64 MB is refused', async () => {
  const workbook = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(65 * MEGABYTE) },
    { level: 1 },
  );
  expectRefusal(await sendImport(company, 'clients', workbook), 413, '64 MB');
});

test('gzipped JSON is limited by its unpacked size', async () => {
  expectRefusal(
    await server.http.post('/api/v1/session', createOversizedGzip(), {
      'Content-Encoding': 'gzip',
    }),
    413,
    '1 MB',
  );
});

test('a gzipped file is limited by its unpacked size', async () => {
  expectRefusal(
    await worker.http.put(photoPath, createOversizedGzip(), { 'Content-Encoding': 'gzip' }),
    413,
    '1.5 MB',
  );
});

test('a Brotli body is limited by its unpacked size', async () => {
  const body = brotliCompressSync(Buffer.alloc(50 * MEGABYTE), {
    params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
  });
  expectRefusal(
    await server.http.post('/api/v1/session', body, { 'Content-Encoding': 'br' }),
    413,
    '1 MB',
  );
});

test('a list of 20,000 ids is refused', async () => {
  expectRefusal(
    await company.http.post('/api/v1/devices/approve', { ids: Array(20_000).fill(createId()) }),
    400,
    '500 items',
  );
});

test.for([
  'reports/hours',
  'reports/work',
  'reports/work/file',
  'time-entries',
  'work-orders',
  'expenses',
  'audit-events',
])('%s serves the longest date range', async (path) => {
  expect((await company.http.get(`/api/v1/${path}?from=1900-01-01&to=2999-12-31`)).status).toBe(
    200,
  );
});

test.for([
  ['a wrong type', 0],
  ['an invalid position', [-1, -1]],
])('a signature of 120,000 points with %s is refused', async ([, point]) => {
  const signature = Array(120).fill(Array(1000).fill(point));
  expectRefusal(
    await worker.http.post('/sign-offs', buildSignOff(createId(), { signature })),
    413,
    '25,000 values',
  );
});

test('a refusal names at most 100 fields', async () => {
  const signOff = buildSignOff(createId(), { signature: [Array(4000).fill([-1, -1])] });
  const { body } = await worker.http.post('/sign-offs', signOff);
  expect(Object.keys(parseErrorReply(body)?.fields ?? {})).toHaveLength(100);
});

test('reports are served after a shift whose clock-in is dated 1970', async () => {
  const person = await company.createWorker();
  const times = { startAt: '1970-01-01T08:00:00Z', endAt: '2026-05-02T16:00:00Z' };
  await punchShift(person, await company.createSite(), times);
  for (const path of [
    'reports/hours?from=1900-01-01&to=2999-12-31',
    'reports/work?from=1900-01-01&to=2999-12-31',
    'timesheets?from=1970-01-01&to=1970-01-31',
    'payroll-previews/Csv?from=2026-05-01&to=2026-05-07',
  ]) {
    expect((await company.http.get(`/api/v1/${path}`)).status, path).toBe(200);
  }
});
