import { HOUR_MS } from '@crewstamp/core';
import type { OfficeTimeEntry } from '@crewstamp/core/office';
import { expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import { START_INSTANT } from '../../support/servers/fakeServer';
import { listItems } from '../../support/httpClient';
import { buildInPunch, punchShift } from '../../support/steps/punches';
import { test } from '../../support/serverTest';

function listEntries(company: TestCompany, query: string): Promise<OfficeTimeEntry[]> {
  return listItems(company.http, `/api/v1/time-entries?${query}`);
}

test.for([
  ['Europe/Berlin', '2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00', 420, 60],
  ['Europe/Berlin', '2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00', 540, -60],
  ['Europe/Berlin', '2026-06-01T18:30:00+02:00', '2026-06-02T07:10:00+02:00', 760, 0],
  ['America/Chicago', '2026-01-15T17:00:00-06:00', '2026-01-15T19:00:00-06:00', 120, 0],
  ['Asia/Kathmandu', '2026-01-15T00:00:00+05:45', '2026-01-15T01:00:00+05:45', 60, 0],
  ['America/Port-au-Prince', '2026-01-15T23:59:00-05:00', '2026-01-16T00:59:00-05:00', 60, 0],
] as const)(
  'in %s, %s to %s is %i minutes under the date of the In',
  async ([timeZone, startAt, endAt, minutes, clockChangeMinutes], { company, worker, site }) => {
    await company.http.patch('/api/v1/company', { timeZone });
    await punchShift(worker, site, { startAt, endAt });
    const workDate = startAt.slice(0, 10);
    expect(await listEntries(company, `from=${workDate}&to=${workDate}`)).toMatchObject([
      { workDate, minutes, clockChangeMinutes },
    ]);
  },
);

test("a person's zone takes precedence over the company's", async ({ company, worker, site }) => {
  const chicagoWorker = await company.createWorker({ timeZone: 'America/Chicago' });
  for (const person of [worker, chicagoWorker])
    await punchShift(person, site, {
      startAt: '2026-06-02T01:00:00Z',
      endAt: '2026-06-02T02:00:00Z',
    });
  expect(await listEntries(company, 'to=2026-06-01')).toMatchObject([
    { userId: chicagoWorker.id, workDate: '2026-06-01' },
  ]);
  expect(await listEntries(company, 'from=2026-06-02')).toMatchObject([
    { userId: worker.id, workDate: '2026-06-02' },
  ]);
});

test('entries are filtered by person, site and search text', async ({ company, worker, site }) => {
  const colleague = await company.createWorker({ displayName: 'Łukasz Nowak' });
  const otherSite = await company.createSite();
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  await colleague.sendPunches([buildInPunch(otherSite, START_INSTANT)]);
  for (const query of [`userId=${colleague.id}`, `siteId=${otherSite.id}`, 'search=lukasz']) {
    expect(await listEntries(company, query), query).toMatchObject([{ userName: 'Łukasz Nowak' }]);
  }
});

test('an open entry needs review after 16 hours and stays open', async ({
  server,
  company,
  worker,
  site,
}) => {
  await worker.sendPunches([buildInPunch(site, START_INSTANT)]);
  server.clock.advance(16 * HOUR_MS);
  expect(await listEntries(company, 'status=NeedsReview')).toEqual([]);
  server.clock.advance(1);
  expect(await listEntries(company, 'status=NeedsReview')).toMatchObject([
    { endAt: null, flags: ['MissingClockOut'] },
  ]);
});
