import type { Device } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { signOut } from '../../../frontend/services/access/signIn';
import { requestDataDeletion } from '../../../frontend/services/deletionRequest';
import { selectUnsentCount } from '../../../frontend/services/sync/queue';
import type { TestCompany } from '../../support/company';
import { readBody } from '../../support/httpClient';
import {
  getAccessStage,
  reconnectPhone,
  scanSiteCode,
  signInAs,
  test,
} from '../../support/phoneTest';
import { listOfficeEntries } from '../queries';

const HANDED_OVER_ENTRIES = [{ flags: ['HandedOver'], status: 'NeedsReview' }];

function stopHandover(company: TestCompany, { id }: Device): Promise<unknown> {
  return readBody(company.http.post(`/api/v1/devices/${id}/stop-handover`));
}

test.beforeEach(async ({ phone, site }) => {
  phone.platform.network.goOffline();
  await scanSiteCode(phone, 'In', site);
});

test("a signed-out user's queue is handed over", async ({ company, phone }) => {
  await signOut(phone);
  await reconnectPhone(phone);
  expect(await listOfficeEntries(company)).toMatchObject(HANDED_OVER_ENTRIES);
  expect([...phone.platform.storage.secrets.keys()]).toEqual(['installId']);
});

test("a deactivated user's queue is handed over", async ({ company, phone, person }) => {
  await readBody(company.http.patch(`/api/v1/people/${person.id}`, { active: false }));
  await reconnectPhone(phone);
  expect(await listOfficeEntries(company)).toMatchObject(HANDED_OVER_ENTRIES);
  expect(getAccessStage(phone)).toBe('SignIn');
});

test("a revoked device's queue is handed over", async ({ company, phone }) => {
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  expect(await listOfficeEntries(company)).toMatchObject(HANDED_OVER_ENTRIES);
});

test('a revoked device wipes itself and gets a new code', async ({ company, phone, person }) => {
  const { items, secrets, photos } = phone.platform.storage;
  photos.set('receipt.jpg', Buffer.from('receipt'));
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  expect([...items.keys()].filter((key) => key.includes(person.id))).toEqual([]);
  expect([...secrets.keys(), ...photos.keys()]).toEqual(['installId']);
  expect(phone.store.getState().deviceCode).not.toBe(phone.device.code);
});

test('a revoked device locks, but keeps a queue that it cannot deliver yet', async ({
  server,
  company,
  phone,
}) => {
  server.proxy.injectFault('POST /punches', { type: 'Fail', status: 503 });
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  expect(getAccessStage(phone)).toBe('Activation');
  expect(selectUnsentCount(phone.store.getState())).toBe(1);
});

test('a revoked device locks even when the status call fails', async ({
  server,
  company,
  phone,
}) => {
  server.proxy.injectFault('GET /device/status', { type: 'Refuse' });
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  expect(phone.store.getState().signedInUserId).toBeNull();
});

test("a proxy's 401 does not end a hand-over", async ({ server, company, phone }) => {
  server.proxy.injectFault('POST /', { type: 'Fail', status: 401 });
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  server.proxy.clearFaults();
  await phone.sync.runNow();
  expect(await listOfficeEntries(company)).toMatchObject(HANDED_OVER_ENTRIES);
});

test('an item that only a proxy refused is delivered before the wipe', async ({
  server,
  company,
  phone,
}) => {
  await requestDataDeletion(phone);
  server.proxy.injectFault('POST /deletion-requests', { type: 'Fail', status: 403 });
  await company.revokeDevice(phone.device);
  await reconnectPhone(phone);
  server.proxy.clearFaults();
  await phone.sync.runNow();
  expect(server.context.database.getValue('SELECT count(*) FROM deletion_requests')).toBe(1);
});

test('a revoked device whose hand-over was stopped wipes itself', async ({ company, phone }) => {
  await company.revokeDevice(phone.device);
  await stopHandover(company, phone.device);
  await reconnectPhone(phone);
  expect(await listOfficeEntries(company)).toEqual([]);
  expect(phone.store.getState().users).toEqual({});
});

test('after a stopped hand-over, signing in delivers the queue', async ({
  company,
  phone,
  person,
}) => {
  await signOut(phone);
  await stopHandover(company, phone.device);
  await reconnectPhone(phone);
  await signInAs(phone, person);
  expect(await listOfficeEntries(company)).toMatchObject([{ flags: [] }]);
});

test("one user's failing sync does not block another's hand-over", async ({
  server,
  company,
  phone,
}) => {
  server.proxy.injectFault('POST /punches', { type: 'Refuse' });
  await signOut(phone);
  await reconnectPhone(phone);
  await signInAs(phone, await company.createPerson());
  server.proxy.clearFaults();
  server.proxy.injectFault('GET /me/state', { type: 'Fail', status: 500 });
  await phone.sync.runNow();
  expect(await listOfficeEntries(company)).toMatchObject(HANDED_OVER_ENTRIES);
});
