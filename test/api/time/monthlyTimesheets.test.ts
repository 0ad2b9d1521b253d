import { buffer } from 'node:stream/consumers';
import { streamMonthlyTimesheets } from '@crewstamp/backend/services/monthlyTimesheets/downloads';
import type { PunchInput } from '@crewstamp/core';
import type { OfficeSite } from '@crewstamp/core/office';
import { unzipSync } from 'fflate';
import { expect, vi } from 'vitest';
import { shareMonthlyTimesheet } from '../../../frontend/services/time/monthlyTimesheet';
import type { TestWorker } from '../../support/company';
import { readBody } from '../../support/httpClient';
import { readPdfPages } from '../../support/pdf';
import { test } from '../../support/phoneTest';
import { voidEntry } from '../../support/steps/corrections';
import { buildInPunch, buildOutPunch } from '../../support/steps/punches';
import { expectApiError } from '../../support/serverTest';

const SHARE_REQUEST = { month: '2026-06', language: 'en', fileName: 'june.pdf' } as const;

/** `start` and `end` are `MM-DDTHH:mm` in 2026, UTC. The company is in Berlin. */
function buildShift(
  site: OfficeSite,
  start: string,
  end: string,
  outOverrides?: Partial<PunchInput>,
): PunchInput[] {
  const inPunch = buildInPunch(site, `2026-${start}:00.000Z`);
  return [inPunch, buildOutPunch(inPunch, `2026-${end}:00.000Z`, outOverrides)];
}

async function readText(pdf: Uint8Array): Promise<string> {
  return (await readPdfPages(pdf)).join(' ');
}

async function readOwnTimesheet(worker: TestWorker, query = 'month=2026-06'): Promise<string> {
  return readText((await worker.http.get(`/me/timesheet?${query}`)).bytes);
}

test('a day shows its entries, its break and its total', async ({ site, worker }) => {
  await worker.sendPunches([
    ...buildShift(site, '06-02T06:00', '06-02T10:00', { method: 'Manual', reason: 'Break' }),
    ...buildShift(site, '06-02T10:30', '06-02T14:15'),
  ]);
  const text = await readOwnTimesheet(worker);
  expect(text).toContain(
    'Tue, Jun 2 Harbour Depot 8:00 AM 12:00 PM 0:30 4:00 Harbour Depot 12:30 PM 4:15 PM 3:45 7:45',
  );
  expect(text).toContain('Total 0:30 7:45');
});

test('a day that continues on the next page repeats its date', async ({ site, worker }) => {
  const hours = Array.from({ length: 16 }, (_, hour) => `06-02T${String(hour).padStart(2, '0')}`);
  await worker.sendPunches(
    hours.flatMap((hour) => [
      ...buildShift(site, `${hour}:00`, `${hour}:20`),
      ...buildShift(site, `${hour}:30`, `${hour}:50`),
    ]),
  );
  const pages = await readPdfPages((await worker.http.get('/me/timesheet?month=2026-06')).bytes);
  expect(pages[1]).toContain('Tue, Jun 2 Harbour Depot');
});

test('a month without time still has its signature line', async ({ worker }) => {
  expect(await readOwnTimesheet(worker)).toContain('Date and signature: Maria Silva');
});

test("an entry belongs to the month of its start in the person's zone", async ({
  company,
  site,
}) => {
  const worker = await company.createWorker({ timeZone: 'America/Chicago' });
  await worker.sendPunches(buildShift(site, '06-01T03:00', '06-01T07:00'));
  expect(await readOwnTimesheet(worker, 'month=2026-05')).toContain(
    'Sun, May 31 Harbour Depot 10:00 PM 2:00 AM +1 4:00',
  );
  expect(await readOwnTimesheet(worker)).toContain('Total 0:00 0:00');
});

test('a night in which the clocks change counts the elapsed time', async ({ site, worker }) => {
  await worker.sendPunches(buildShift(site, '03-28T21:00', '03-29T04:00'));
  expect(await readOwnTimesheet(worker, 'month=2026-03')).toContain(
    '(clocks changed) 10:00 PM 6:00 AM +1 7:00',
  );
});

test('a correction shows what changed, why, who made it and when', async ({
  company,
  site,
  worker,
}) => {
  const [inResult] = await worker.sendPunches(buildShift(site, '06-02T06:00', '06-02T10:00'));
  await readBody(
    company.http.post(`/api/v1/time-entries/${inResult!.id}/amend`, {
      siteId: site.id,
      startAt: '2026-06-02T06:00:00Z',
      endAt: '2026-06-02T11:00:00Z',
      reason: 'Loaded the van',
    }),
  );
  expect(await readOwnTimesheet(worker)).toContain(
    [
      'Was: Tue, Jun 2, 8:00 AM – 12:00 PM, Harbour Depot',
      'Changed to: Tue, Jun 2, 8:00 AM – 1:00 PM, Harbour Depot',
      `Loaded the van ${company.administrator.displayName} Jun 15, 2026, 12:00 PM`,
    ].join(' '),
  );
});

test('a voided entry is listed as removed and adds no time', async ({ company, site, worker }) => {
  const [inResult] = await worker.sendPunches(buildShift(site, '06-02T06:00', '06-02T10:00'));
  await voidEntry(company, inResult!.id!, 'Day off');
  expect(await readOwnTimesheet(worker)).toMatch(/Total 0:00 0:00.*Removed: Tue, Jun 2/);
});

test("dates follow the reader's language", async ({ worker }) => {
  expect(await readOwnTimesheet(worker, 'month=2026-06&language=de')).toContain('Juni 2026');
});

test('the zip holds one PDF per person with time, also for equal names', async ({
  company,
  site,
}) => {
  await company.createPerson({ displayName: 'On Leave' });
  const expectedNames = [];
  for (const displayName of ['../Zoë Lee', 'Zoë Lee']) {
    const worker = await company.createWorker({ displayName });
    await worker.sendPunches(buildShift(site, '06-02T06:00', '06-02T10:00'));
    expectedNames.push(`2026-06-Zoë-Lee-${worker.id.slice(-8)}.pdf`);
  }
  const files = unzipSync(
    (await company.http.get('/api/v1/monthly-timesheets?month=2026-06')).bytes,
  );
  expect(Object.keys(files).sort()).toEqual(expectedNames.sort());
  expect(await readText(files[expectedNames[0]!]!)).toContain('Total 0:00 4:00');
});

test('the zip reports how many PDFs are finished', async ({ server, company, site }) => {
  for (const worker of [await company.createWorker(), await company.createWorker()])
    await worker.sendPunches(buildShift(site, '06-02T06:00', '06-02T10:00'));
  const reportProgress = vi.fn();
  const request = { companyId: company.id, month: '2026-06', language: 'en' } as const;
  await buffer(await streamMonthlyTimesheets(server.context, request, reportProgress));
  expect(reportProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test('the zip of a month without time is refused', async ({ company }) => {
  expectApiError(await company.http.get('/api/v1/monthly-timesheets?month=2026-06'), 'NotFound');
});

test("only the person's own company gets the PDF", async ({ company, otherCompany, worker }) => {
  const path = `/api/v1/people/${worker.id}/timesheet?month=2026-06`;
  expect(await readText((await company.http.get(path)).bytes)).toContain('Maria Silva');
  expectApiError(await otherCompany.http.get(path), 'NotFound');
});

test.for(['', '2026-13', '0000-01', '2026-06-01'])(
  'month=%s is invalid',
  async (month, { worker }) => {
    expectApiError(await worker.http.get(`/me/timesheet?month=${month}`), 'InvalidInput');
  },
);

test('the app shares the PDF that the server made', async ({ phone }) => {
  await shareMonthlyTimesheet(phone, SHARE_REQUEST);
  expect(await readText(phone.platform.fileSharer.sharedFiles.get('june.pdf')!)).toContain(
    'June 2026',
  );
});

test("the app does not share a captive portal's page", async ({ server, phone }) => {
  server.proxy.injectFault('GET /me/timesheet', { type: 'CaptivePortal' });
  await expect(shareMonthlyTimesheet(phone, SHARE_REQUEST)).rejects.toMatchObject({
    kind: 'Unreachable',
  });
});
