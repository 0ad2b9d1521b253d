import { markEntriesExported } from '@crewstamp/backend/data/time/approvedTime';
import type { OfficeTimeEntry } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import {
  buildCorrectedTime,
  getOfficeEntry,
  getPastInstant,
  sendPastShift,
  voidEntry,
} from '../../support/steps/corrections';
import type { FakeServer } from '../../support/servers/fakeServer';
import { readBody } from '../../support/httpClient';
import { buildInPunch } from '../../support/steps/punches';
import { expectApiError, test as serverTest } from '../../support/serverTest';

const PATH = '/api/v1/time-entries';
const APPROVAL = { status: 'Approved' };

const test = serverTest.extend<{ entryId: string }>({
  entryId: async ({ worker, site }, provide) =>
    provide(await sendPastShift(worker, site, ['08:00', '16:00'])),
});

function listApprovedTime({ context }: FakeServer): unknown[] {
  return context.database.getRows(
    'SELECT entry_id AS entryId, minutes, withdrawn, revision FROM approved_time ORDER BY rowid',
  );
}

test('an added entry is approved', async ({ server, company, worker, site }) => {
  const input = { ...buildCorrectedTime(site, '08:00', '10:00'), userId: worker.id };
  expect(await readBody(company.http.post(PATH, input))).toMatchObject({
    status: 'Approved',
    correction: 'Added',
  });
  expect(listApprovedTime(server)).toMatchObject([{ minutes: 120, revision: 1 }]);
});

test('a punch cannot take the id of an added entry', async ({ company, worker, site }) => {
  const input = { ...buildCorrectedTime(site, '08:00', '10:00'), userId: worker.id };
  const { id } = await readBody(company.http.post<OfficeTimeEntry>(PATH, input));
  const results = await worker.sendPunches([buildInPunch(site, getPastInstant('12:00'), { id })]);
  expect(results).toMatchObject([{ rejectReason: 'IdConflict' }]);
});

test('added time that overlaps an entry is refused', async ({ company, worker, site }) => {
  await sendPastShift(worker, site, ['08:00', '16:00']);
  const input = { ...buildCorrectedTime(site, '15:00', '17:00'), userId: worker.id };
  expectApiError(await company.http.post(PATH, input), 'InvalidInput', {
    startAt: { code: 'OverlapsTime' },
  });
});

test('an amendment leaves the punches as they were', async ({ company, site, entryId }) => {
  await company.http.post(`${PATH}/${entryId}/amend`, buildCorrectedTime(site, '07:00', '16:00'));
  expect(await readBody(company.http.get(`${PATH}/${entryId}/history`))).toMatchObject({
    punches: [{ at: getPastInstant('08:00') }, { at: getPastInstant('16:00') }],
    corrections: [
      { before: { startAt: getPastInstant('08:00') }, after: { startAt: getPastInstant('07:00') } },
    ],
  });
});

test('the worker sees who changed an entry older than the timesheet, and why', async ({
  company,
  worker,
  entryId,
}) => {
  await voidEntry(company, entryId, 'Day off');
  expect(await worker.getState()).toMatchObject({
    entries: [],
    corrections: [
      { kind: 'Voided', reason: 'Day off', actorName: company.administrator.displayName },
    ],
  });
});

test('each decision is audited', async ({ server, company, site, entryId }) => {
  await company.http.patch(`${PATH}/${entryId}`, APPROVAL);
  await company.http.post(`${PATH}/${entryId}/amend`, buildCorrectedTime(site, '07:00', '16:00'));
  await voidEntry(company, entryId, 'Day off');
  expect(
    server.context.database.getRows(
      'SELECT action FROM audit_events WHERE subject_id = @entryId ORDER BY rowid',
      { entryId },
    ),
  ).toEqual([{ action: 'Approved' }, { action: 'Amended' }, { action: 'Voided' }]);
});

test('a void needs a reason', async ({ company, entryId }) => {
  expectApiError(
    await company.http.post(`${PATH}/${entryId}/void`, { reason: ' ' }),
    'InvalidInput',
  );
});

test('an amendment restores a voided entry', async ({ company, site, entryId }) => {
  await voidEntry(company, entryId, 'Day off');
  await company.http.post(`${PATH}/${entryId}/amend`, buildCorrectedTime(site, '08:00', '16:00'));
  expect(await getOfficeEntry(company, entryId)).toMatchObject({
    status: 'Approved',
    minutes: 480,
  });
});

test('another company cannot read or change an entry', async ({
  otherCompany,
  worker,
  entryId,
}) => {
  const { http } = otherCompany;
  const time = buildCorrectedTime(await otherCompany.createSite(), '05:00', '06:00');
  expectApiError(await http.post(PATH, { ...time, userId: worker.id }), 'NotFound');
  expectApiError(await http.get(`${PATH}/${entryId}/history`), 'NotFound');
  expectApiError(await http.patch(`${PATH}/${entryId}`, APPROVAL), 'NotFound');
  expectApiError(await http.post(`${PATH}/${entryId}/amend`, time), 'NotFound');
  expectApiError(await http.post(`${PATH}/${entryId}/void`, time), 'NotFound');
});

test('an entry that changed since it was seen is not approved', async ({
  company,
  worker,
  site,
  entryId,
}) => {
  const { version } = await getOfficeEntry(company, entryId);
  await worker.sendPunches([
    buildInPunch(site, getPastInstant('12:00'), { type: 'Out', inPunchId: entryId }),
  ]);
  expectApiError(
    await company.http.patch(`${PATH}/${entryId}`, { ...APPROVAL, version }),
    'InvalidTransition',
  );
});

test('of two overlapping entries, only one can be approved', async ({
  company,
  worker,
  site,
  entryId,
}) => {
  const entries = [{ id: entryId }, { id: await sendPastShift(worker, site, ['09:00', '10:00']) }];
  expect(await readBody(company.http.post(`${PATH}/approvals`, { entries }))).toMatchObject({
    results: [{ errorCode: null }, { errorCode: 'OverlapsApprovedTime' }],
  });
});

describe('an approved entry', () => {
  test.beforeEach(async ({ company, entryId }) => {
    await readBody(company.http.patch(`${PATH}/${entryId}`, APPROVAL));
  });

  test('is withdrawn by a void', async ({ server, company, entryId }) => {
    await voidEntry(company, entryId, 'Day off');
    expect(await getOfficeEntry(company, entryId)).toMatchObject({ status: 'Voided', minutes: 0 });
    expect(listApprovedTime(server)).toMatchObject([{ withdrawn: 1, revision: 2 }]);
  });

  test('returns to review after a late punch, and keeps its approved time', async ({
    server,
    company,
    worker,
    site,
    entryId,
  }) => {
    await worker.sendPunches([
      buildInPunch(site, getPastInstant('15:59:30'), { type: 'Out', inPunchId: entryId }),
    ]);
    expect(await getOfficeEntry(company, entryId)).toMatchObject({
      status: 'NeedsReview',
      minutes: 479,
      flags: ['SyncedLate', 'ChangedAfterApproval'],
    });
    expect(listApprovedTime(server)).toMatchObject([{ minutes: 480, withdrawn: 0, revision: 1 }]);
  });

  test('is withdrawn when its successor is approved', async ({
    server,
    company,
    worker,
    site,
    entryId,
  }) => {
    const earlierPunch = buildInPunch(site, getPastInstant('07:59'));
    await worker.sendPunches([earlierPunch]);
    await company.http.patch(`${PATH}/${earlierPunch.id}`, APPROVAL);
    expect(listApprovedTime(server)).toEqual([
      { entryId, minutes: 480, withdrawn: 1, revision: 2 },
      { entryId: earlierPunch.id, minutes: 481, withdrawn: 0, revision: 1 },
    ]);
  });

  test.for([
    [1, 'Approved'],
    [2, 'Exported'],
  ] as const)(
    'at revision 2, marked as exported at revision %i, is %s',
    async ([revision, status], { server, company, site, entryId }) => {
      const { database } = server.context;
      await company.http.post(
        `${PATH}/${entryId}/amend`,
        buildCorrectedTime(site, '07:00', '16:00'),
      );
      await database.commit(() => markEntriesExported(database, [{ entryId, revision }]));
      expect(await getOfficeEntry(company, entryId)).toMatchObject({ status });
    },
  );
});
