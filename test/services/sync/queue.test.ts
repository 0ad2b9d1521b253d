import { MINUTE_MS } from '@crewstamp/core';
import { describe, expect, vi } from 'vitest';
import {
  requestDataDeletion,
  selectDeletionRequestState,
} from '../../../frontend/services/deletionRequest';
import { discardItem, resendItem } from '../../../frontend/services/sync/queue';
import { selectSyncStatus } from '../../../frontend/services/sync/syncStatus';
import { saveEntryNote, selectEntries } from '../../../frontend/services/time/entries';
import { clockOutAway } from '../../../frontend/services/time/punchActions';
import type { Fault } from '../../support/servers/faultProxy';
import { readBody } from '../../support/httpClient';
import { getRecords, reconnectPhone, scanSiteCode, test } from '../../support/phoneTest';
import { createId } from '../../support/steps/punches';
import { listOfficeEntries, listQueueItems } from '../queries';

test('an offline punch survives a restart and is delivered', async ({
  company,
  phone,
  site,
  restartOffline,
}) => {
  phone.platform.network.goOffline();
  await scanSiteCode(phone, 'In', site);
  const restarted = await restartOffline(phone);
  expect(selectSyncStatus(restarted.store.getState())).toEqual({
    activity: 'Offline',
    pendingCount: 1,
    rejectedCount: 0,
  });

  await reconnectPhone(restarted);
  expect(listQueueItems(restarted)).toEqual([]);
  expect(await listOfficeEntries(company)).toHaveLength(1);
});

test('a corrupt record does not hide the rest of the queue', async ({
  phone,
  person,
  site,
  restartOffline,
}) => {
  const warn = vi.spyOn(console, 'warn').mockReturnValueOnce();
  phone.platform.network.goOffline();
  phone.platform.storage.items.set(`user/${person.id}/serverState/current`, '{"etag":');
  await scanSiteCode(phone, 'In', site);
  expect(listQueueItems(await restartOffline(phone))).toHaveLength(1);
  expect(warn).toHaveBeenCalledOnce();
});

test.for<Fault>([
  { type: 'Refuse' },
  { type: 'DropReply' },
  { type: 'CaptivePortal' },
  { type: 'Fail', status: 200, body: { results: [] } },
  { type: 'Fail', status: 400 },
])(
  'a punch stays Pending after %j, and then arrives once',
  async (fault, { server, company, phone, site }) => {
    server.proxy.injectFault('POST /punches', fault);
    await scanSiteCode(phone, 'In', site);
    await phone.sync.runNow();
    expect(listQueueItems(phone)).toMatchObject([{ syncState: 'Pending' }]);

    server.proxy.clearFaults();
    await phone.sync.runNow();
    expect(await listOfficeEntries(company)).toHaveLength(1);
  },
);

test.for([
  [200, 'Pending'],
  [408, 'Pending'],
  [429, 'Pending'],
  [503, 'Pending'],
  [422, 'Rejected'],
] as const)(
  'an empty reply with status %i leaves a change %s',
  async ([status, syncState], { server, phone }) => {
    server.proxy.injectFault('POST /deletion-requests', { type: 'Fail', status });
    await requestDataDeletion(phone);
    await phone.sync.runNow();
    expect(listQueueItems(phone)).toMatchObject([{ syncState }]);
  },
);

test('a rejected change can be sent again', async ({ server, phone }) => {
  server.proxy.injectFault('POST /deletion-requests', { type: 'Fail', status: 400 }, 1);
  await requestDataDeletion(phone);
  await phone.sync.runNow();
  await resendItem(phone, listQueueItems(phone)[0]!);
  await phone.sync.runNow();
  expect(selectDeletionRequestState(getRecords(phone))).toBe('Sent');
});

test('a rejected change can be discarded', async ({ phone }) => {
  await saveEntryNote(phone, createId(), 'No such entry');
  await phone.sync.runNow();
  await discardItem(phone, listQueueItems(phone)[0]!.id);
  expect(listQueueItems(phone)).toEqual([]);
});

test('an offline deletion request is Queued', async ({ phone }) => {
  phone.platform.network.goOffline();
  await requestDataDeletion(phone);
  expect(selectDeletionRequestState(getRecords(phone))).toBe('Queued');
});

test('the last note wins, even when the clock went back', async ({
  server,
  company,
  phone,
  site,
}) => {
  phone.platform.network.goOffline();
  await scanSiteCode(phone, 'In', site);
  const entryId = selectEntries(getRecords(phone))[0]!.id;
  await saveEntryNote(phone, entryId, 'First');
  phone.platform.clock.setTime(server.clock.getInstant(-MINUTE_MS));
  await saveEntryNote(phone, entryId, 'Second');
  expect(selectEntries(getRecords(phone))).toMatchObject([{ note: 'Second' }]);

  await reconnectPhone(phone);
  expect(await listOfficeEntries(company)).toMatchObject([{ note: 'Second' }]);
});

describe('a punch with a replaced token', () => {
  const REJECTED_ITEMS = [{ syncState: 'Rejected', rejection: { code: 'SiteTokenReplaced' } }];

  test.beforeEach(async ({ server, company, phone, site }) => {
    phone.platform.network.goOffline();
    await readBody(company.http.post(`/api/v1/sites/${site.id}/replace-token`));
    server.clock.advance(MINUTE_MS);
    await scanSiteCode(phone, 'In', site);
    server.clock.advance(3 * MINUTE_MS);
    await clockOutAway(phone, 'Called away');
    await reconnectPhone(phone);
  });

  test('is rejected alone, with its reason', ({ phone }) => {
    expect(listQueueItems(phone)).toMatchObject(REJECTED_ITEMS);
  });

  test('can be sent again', async ({ server, phone }) => {
    server.proxy.requests.length = 0;
    await resendItem(phone, listQueueItems(phone)[0]!);
    await phone.sync.runNow();
    expect(server.proxy.requests).toContain('POST /punches');
    expect(listQueueItems(phone)).toMatchObject(REJECTED_ITEMS);
  });

  test('counts once the office reinstates it', async ({ company, phone }) => {
    const { id } = listQueueItems(phone)[0]!;
    await readBody(company.http.post(`/api/v1/rejected-punches/${id}/reinstate`));
    await phone.sync.runNow();
    expect(listQueueItems(phone)).toEqual([]);
    expect(selectEntries(getRecords(phone))).toMatchObject([{ id, minutes: 3 }]);
  });
});
