import { HOUR_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import {
  requestCorrection,
  selectCorrectionRequests,
  validateCorrectionRequest,
} from '../../../frontend/services/time/correctionRequests';
import { selectEntries } from '../../../frontend/services/time/entries';
import { buildCorrectedTime } from '../../support/steps/corrections';
import { readBody } from '../../support/httpClient';
import { getRecords, reconnectPhone, scanSiteCode, test } from '../../support/phoneTest';

test('an offline request survives a restart, is delivered and gets its answer', async ({
  server,
  company,
  phone,
  site,
  restartOffline,
}) => {
  phone.platform.network.goOffline();
  await requestCorrection(phone, {
    entryId: null,
    siteId: site.id,
    startAt: server.clock.getInstant(-2 * HOUR_MS),
    endAt: server.clock.getInstant(-HOUR_MS),
    reason: 'Dead battery',
  });
  const restarted = await restartOffline(phone);
  const [request] = selectCorrectionRequests(getRecords(restarted));
  expect(request).toMatchObject({ status: 'Open', syncState: 'Pending' });

  await reconnectPhone(restarted);
  const item = { id: request!.id, kind: 'Request' };
  await readBody(
    company.http.post('/api/v1/review-items/decision', { item, decision: { action: 'Accept' } }),
  );
  await restarted.sync.runNow();
  expect(selectCorrectionRequests(getRecords(restarted))).toMatchObject([{ status: 'Accepted' }]);
  expect(selectEntries(getRecords(restarted))).toMatchObject([{ minutes: 60, status: 'Approved' }]);
});

test('a request that the server refuses is kept with the reason', async ({
  company,
  person,
  phone,
  site,
}) => {
  const time = buildCorrectedTime(site, '08:00', '16:00');
  await readBody(company.http.post('/api/v1/time-entries', { ...time, userId: person.id }));
  await requestCorrection(phone, { ...time, entryId: null });
  await phone.sync.runNow();
  expect(selectCorrectionRequests(getRecords(phone))).toMatchObject([
    { syncState: 'Rejected', rejection: { fields: { startAt: { code: 'OverlapsTime' } } } },
  ]);
});

test('the phone refuses time that overlaps an unsent entry', async ({ server, phone, site }) => {
  phone.platform.network.goOffline();
  await scanSiteCode(phone, 'In', site);
  const endAt = server.clock.getInstant(HOUR_MS);
  const input = {
    siteId: site.id,
    startAt: server.clock.getInstant(-HOUR_MS),
    endAt,
    reason: 'Early start',
  };
  expect(validateCorrectionRequest(getRecords(phone), input, Date.parse(endAt))).toEqual({
    isValid: false,
    fields: { endAt: { code: 'OverlapsTime' } },
  });
});
