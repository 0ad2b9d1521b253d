import { deriveDeviceCode } from '@crewstamp/core';
import { expect } from 'vitest';
import { joinCompany, selectDeviceStatus } from '../../../frontend/services/access/deviceStatus';
import { getAccessStage, registerPhone, test } from '../../support/phoneTest';
import { createJoinCode } from '../../support/steps/pendingDevices';

test('a new install shows the code of its 256-bit install id', async ({ startPhone }) => {
  const phone = await startPhone();
  const installId = phone.platform.storage.secrets.get('installId')!;
  expect(installId).toMatch(/^[0-9a-f]{64}$/);
  expect(phone.store.getState().deviceCode).toBe(deriveDeviceCode(installId));
  expect(getAccessStage(phone)).toBe('Activation');
});

test('a registered device moves to Sign-in', async ({ company, startPhone }) => {
  const phone = await startPhone();
  await registerPhone(company, phone);
  expect(getAccessStage(phone)).toBe('SignIn');
});

test('a restart without a network keeps the user signed in', async ({ phone, restartOffline }) => {
  expect(getAccessStage(await restartOffline(phone))).toBe('SignedIn');
});

test('a keychain read that throws costs neither identity nor session', async ({
  phone,
  restartOffline,
}) => {
  const { storage } = phone.platform;
  storage.beforeAccess = ({ store, operation }) => {
    if (store === 'secrets' && operation === 'read') throw new Error('The keychain is locked');
  };
  const restarted = await restartOffline(phone);
  expect(getAccessStage(restarted)).toBe('LoadFailed');

  storage.beforeAccess = undefined;
  await restarted.ensureLoaded();
  expect(restarted.store.getState().deviceCode).toBe(phone.device.code);
  expect(getAccessStage(restarted)).toBe('SignedIn');
});

test('a join code makes the device Pending', async ({ company, startPhone }) => {
  const phone = await startPhone();
  const joinCode = await createJoinCode(company);
  await joinCompany(phone, { joinCode, name: 'Van 2' });
  expect(selectDeviceStatus(phone.store.getState())).toBe('Pending');
});

test('a wrong join code is refused', async ({ startPhone }) => {
  const joining = joinCompany(await startPhone(), { joinCode: 'AAAAAAAA', name: 'Van 2' });
  await expect(joining).rejects.toMatchObject({ details: { code: 'InvalidJoinCode' } });
});

test("a proxy's 403 on the status call locks the app without a wipe", async ({ server, phone }) => {
  server.proxy.injectFault('GET /device/status', { type: 'Fail', status: 403 }, 1);
  await phone.sync.runNow();
  expect(getAccessStage(phone)).toBe('Activation');

  await phone.sync.runNow();
  expect(getAccessStage(phone)).toBe('SignedIn');
});
