import { MINUTE_MS } from '@crewstamp/core';
import { expect } from 'vitest';
import { requestDataDeletion } from '../../../frontend/services/deletionRequest';
import { selectSitesById } from '../../../frontend/services/store/selectors';
import { runSync } from '../../../frontend/services/sync/runSync';
import { saveEntryNote, selectEntries } from '../../../frontend/services/time/entries';
import type { Fault } from '../../support/servers/faultProxy';
import { getRecords, scanSiteCode, test, type TestPhone } from '../../support/phoneTest';
import { listQueueItems } from '../queries';

const INTERNAL_ERROR: Fault = {
  type: 'Fail',
  status: 500,
  body: { error: { code: 'InternalError', message: 'Internal error' } },
};

test.beforeEach(async ({ phone, site }) => {
  phone.sync.stop();
  await scanSiteCode(phone, 'In', site);
});

function expectFailedRun(phone: TestPhone): Promise<void> {
  return expect(runSync(phone, phone.punchLocator)).rejects.toMatchObject({ kind: 'ServerBusy' });
}

function saveNote(phone: TestPhone, note: string): Promise<void> {
  return saveEntryNote(phone, selectEntries(getRecords(phone))[0]!.id, note);
}

test('a failing push does not block the pull', async ({ server, company, phone }) => {
  const newSite = await company.createSite({ name: 'North Yard' });
  server.proxy.injectFault('POST /punches', INTERNAL_ERROR);
  await expectFailedRun(phone);
  expect(selectSitesById(getRecords(phone)).has(newSite.id)).toBe(true);
});

test('a failing punch does not block the rest of its batch', async ({ server, phone, site }) => {
  server.clock.advance(5 * MINUTE_MS);
  await scanSiteCode(phone, 'Out', site);
  // The batch fails, and then its first punch alone.
  server.proxy.injectFault('POST /punches', INTERNAL_ERROR, 2);
  await expectFailedRun(phone);
  expect(listQueueItems(phone)).toMatchObject([{ syncState: 'Pending', punch: { type: 'In' } }]);
});

test('a failing punch does not block an unrelated change', async ({ server, phone }) => {
  await requestDataDeletion(phone);
  server.proxy.injectFault('POST /punches', INTERNAL_ERROR);
  await expectFailedRun(phone);
  expect(listQueueItems(phone)).toMatchObject([{ kind: 'Punch' }]);
});

test('a note waits for the failing punch of its entry', async ({ server, phone }) => {
  await saveNote(phone, 'Gate was locked');
  server.proxy.injectFault('POST /punches', INTERNAL_ERROR);
  await expectFailedRun(phone);
  expect(listQueueItems(phone)).toMatchObject([{ syncState: 'Pending' }, { syncState: 'Pending' }]);
});

test('a note waits for a failing earlier note on its entry', async ({ server, phone }) => {
  await saveNote(phone, 'First');
  await saveNote(phone, 'Second');
  server.proxy.injectFault('PUT /time-entries', INTERNAL_ERROR, 1);
  await expectFailedRun(phone);
  expect(listQueueItems(phone)).toMatchObject([{ kind: 'Change' }, { kind: 'Change' }]);
});

test('a Retry-After ends the run at once', async ({ server, phone }) => {
  await requestDataDeletion(phone);
  server.proxy.injectFault('POST /punches', { type: 'Fail', status: 503, retryAfterSeconds: 60 });
  await expectFailedRun(phone);
  expect(server.proxy.requests).not.toContain('POST /deletion-requests');
});
