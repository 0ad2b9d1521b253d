import type { Page, ReviewDecision, ReviewItem, SeenReviewItem } from '@crewstamp/core/office';
import { describe, expect } from 'vitest';
import type { TestCompany } from '../../support/company';
import {
  buildCorrectedTime,
  getOfficeEntry,
  getPastInstant,
  sendCorrectionRequest,
  sendPastShift,
} from '../../support/steps/corrections';
import { readBody, type HttpReply } from '../../support/httpClient';
import { buildInPunch, createId, moveNorth } from '../../support/steps/punches';
import { expectApiError, test } from '../../support/serverTest';

const PATH = '/api/v1/review-items';
const ACCEPT: ReviewDecision = { action: 'Accept' };
const REJECT: ReviewDecision = { action: 'Reject', reason: 'Not on the schedule' };

function getPage(company: TestCompany, query = ''): Promise<Page<ReviewItem>> {
  return readBody(company.http.get<Page<ReviewItem>>(`${PATH}?${query}`));
}

function decideRequest(
  company: TestCompany,
  id: string,
  decision: ReviewDecision,
): Promise<HttpReply> {
  const item: SeenReviewItem = { id, kind: 'Request' };
  return company.http.post(`${PATH}/decision`, { item, decision });
}

describe('an inbox with one item of each kind', () => {
  test.beforeEach(async ({ worker, site }) => {
    const position = moveNorth(site, 4200);
    await sendPastShift(worker, site, ['08:00', '12:00'], position);
    await sendCorrectionRequest(worker, buildCorrectedTime(site, '13:00', '14:00'));
    await worker.sendPunches([
      buildInPunch(site, getPastInstant('15:00'), { ...position, method: 'GPS' }),
    ]);
  });

  test('lists them oldest first, with their evidence', async ({ company, site }) => {
    const punch = { distanceM: 4200, site: { name: site.name } };
    expect((await getPage(company)).items).toMatchObject([
      { kind: 'Entry', entry: { minutes: 240 }, punches: [punch, punch] },
      { kind: 'Request', request: { reason: 'Dead battery' } },
      { kind: 'Punch', rejectReason: 'OutsideGeofence', punches: [punch] },
    ]);
  });

  test('is paged', async ({ company }) => {
    const { nextCursor } = await getPage(company, 'limit=2');
    expect(await getPage(company, `cursor=${nextCursor}`)).toMatchObject({
      items: [{ kind: 'Punch' }],
      nextCursor: null,
    });
  });

  test('is searched by name', async ({ company }) => {
    expect((await getPage(company, 'search=silva')).items).toHaveLength(3);
    expect((await getPage(company, 'search=nobody')).items).toEqual([]);
  });

  test('after accepting all, holds only the entry that the reinstated punch opened', async ({
    company,
  }) => {
    const { items } = await getPage(company);
    await company.http.post(`${PATH}/decisions`, { items, decision: ACCEPT });
    expect((await getPage(company)).items).toMatchObject([
      { kind: 'Entry', entry: { endAt: null } },
    ]);
  });

  test('after rejecting all, is empty and keeps the punch on record', async ({ company }) => {
    const { items } = await getPage(company);
    await company.http.post(`${PATH}/decisions`, { items, decision: REJECT });
    expect((await getPage(company)).items).toEqual([]);
    expect(await readBody(company.http.get('/api/v1/decision-counts'))).toMatchObject({
      entriesToReview: 0,
      rejectedPunches: 0,
      correctionRequests: 0,
    });
    expect(await readBody(company.http.get('/api/v1/rejected-punches'))).toMatchObject({
      items: [{ dismissReason: 'Not on the schedule' }],
    });
  });

  test('is closed to another company', async ({ company, otherCompany }) => {
    const { items } = await getPage(company);
    expect((await getPage(otherCompany)).items).toEqual([]);
    for (const decision of [ACCEPT, REJECT]) {
      expect(
        await readBody(otherCompany.http.post(`${PATH}/decisions`, { items, decision })),
      ).toEqual({
        results: items.map(({ id }) => ({ id, errorCode: 'NotFound' })),
      });
    }
  });
});

test('a malformed punch is listed with what is known of it', async ({ company, worker, site }) => {
  await worker.sendPunches([buildInPunch(site, 'invalid')]);
  expect((await getPage(company)).items).toMatchObject([
    { rejectReason: 'Malformed', punches: [{ type: 'In', at: null }] },
  ]);
});

test('accepting a request closes a forgotten entry, also after its id changed', async ({
  company,
  worker,
  site,
}) => {
  const inPunch = buildInPunch(site, getPastInstant('08:00'));
  const earlierPunch = buildInPunch(site, getPastInstant('07:59:30'));
  await worker.sendPunches([inPunch]);
  const id = await sendCorrectionRequest(
    worker,
    buildCorrectedTime(site, '08:00', '16:00'),
    inPunch.id,
  );
  await worker.sendPunches([earlierPunch]);
  await readBody(decideRequest(company, id, ACCEPT));
  expect(await getOfficeEntry(company, earlierPunch.id)).toMatchObject({
    status: 'Approved',
    minutes: 480,
  });
});

test('a flagged entry with an open request is listed and counted once', async ({
  company,
  worker,
  site,
}) => {
  const inPunch = buildInPunch(site, getPastInstant('08:00'));
  await worker.sendPunches([inPunch]);
  await sendCorrectionRequest(worker, buildCorrectedTime(site, '08:00', '16:00'), inPunch.id);
  expect((await getPage(company)).items).toMatchObject([{ kind: 'Request' }]);
  expect(await readBody(company.http.get('/api/v1/decision-counts'))).toMatchObject({
    entriesToReview: 0,
    correctionRequests: 1,
  });
});

test('the worker sees why a punch was dismissed', async ({ company, worker, site }) => {
  const punch = buildInPunch(site, getPastInstant('08:00'), { siteToken: 'unknown' });
  await worker.sendPunches([punch]);
  await company.http.post(`${PATH}/decision`, {
    item: { id: punch.id, kind: 'Punch' },
    decision: REJECT,
  });
  expect((await worker.getState()).rejectedPunches).toMatchObject([
    { dismissReason: 'Not on the schedule' },
  ]);
});

test('a request that is sent again keeps its answer', async ({ company, worker, site }) => {
  const time = buildCorrectedTime(site, '08:00', '16:00');
  const id = await sendCorrectionRequest(worker, time);
  await decideRequest(company, id, REJECT);
  await readBody(worker.http.put(`/correction-requests/${id}`, time));
  expect((await worker.getState()).correctionRequests).toMatchObject([
    {
      status: 'Rejected',
      answer: 'Not on the schedule',
      decidedBy: company.administrator.displayName,
    },
  ]);
});

test('a request cannot be decided twice', async ({ company, worker, site }) => {
  const id = await sendCorrectionRequest(worker, buildCorrectedTime(site, '08:00', '16:00'));
  await decideRequest(company, id, ACCEPT);
  expectApiError(await decideRequest(company, id, ACCEPT), 'InvalidTransition');
});

test('of two requests for the same time, only one can be accepted', async ({
  company,
  worker,
  site,
}) => {
  const time = buildCorrectedTime(site, '08:00', '16:00');
  const firstId = await sendCorrectionRequest(worker, time);
  const secondId = await sendCorrectionRequest(worker, time);
  await decideRequest(company, firstId, ACCEPT);
  expectApiError(await decideRequest(company, secondId, ACCEPT), 'InvalidInput', {
    startAt: { code: 'OverlapsTime' },
  });
});

test("an amended request applies the office's times", async ({ company, worker, site }) => {
  const id = await sendCorrectionRequest(worker, buildCorrectedTime(site, '08:00', '16:00'));
  await company.http.post(
    `/api/v1/correction-requests/${id}/amend`,
    buildCorrectedTime(site, '08:00', '15:00'),
  );
  expect(await worker.getState()).toMatchObject({
    correctionRequests: [{ status: 'Amended', endAt: getPastInstant('16:00') }],
    corrections: [{ after: { endAt: getPastInstant('15:00') } }],
  });
});

test("a request cannot name a colleague's entry", async ({ company, worker, site }) => {
  const entryId = await sendPastShift(await company.createWorker(), site, ['08:00', '16:00']);
  const request = { ...buildCorrectedTime(site, '08:00', '09:00'), entryId };
  expectApiError(await worker.http.put(`/correction-requests/${createId()}`, request), 'NotFound');
});

describe('a reported entry whose id a late punch changed', () => {
  test.beforeEach(async ({ worker, site }) => {
    const entryId = await sendPastShift(worker, site, ['08:00:30', '12:00'], moveNorth(site, 4200));
    await sendCorrectionRequest(worker, buildCorrectedTime(site, '13:00', '17:00'), entryId);
    await worker.sendPunches([buildInPunch(site, getPastInstant('08:00'))]);
  });

  test('is listed only as its request', async ({ company }) => {
    expect((await getPage(company)).items).toMatchObject([
      { kind: 'Request', entry: { startAt: getPastInstant('08:00'), status: 'NeedsReview' } },
    ]);
  });

  test('is counted only as its request', async ({ company }) => {
    expect(await readBody(company.http.get('/api/v1/decision-counts'))).toMatchObject({
      entriesToReview: 0,
      correctionRequests: 1,
    });
  });
});
