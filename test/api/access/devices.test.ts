import { DAY_MS } from '@crewstamp/core';
import type { Device } from '@crewstamp/core/office';
import { expect } from 'vitest';
import { listItems, readBody } from '../../support/httpClient';
import { createJoinCode, createPendingDevice } from '../../support/steps/pendingDevices';
import { expectApiError, test } from '../../support/serverTest';
import { createDeviceIdentity } from '../../support/signIn';
import type { TestServer } from '../../support/servers/testServer';

function joinCompany(server: TestServer, joinCode: string, { installId } = createDeviceIdentity()) {
  return server.http.post('/device/join', { installId, joinCode, name: 'Pixel 8' });
}

function getStatus(server: TestServer, code: string) {
  return server.http.get(`/device/status?code=${code}`);
}

test('an unknown device is Unregistered', async ({ server }) => {
  expect(await readBody(getStatus(server, 'AB01CD11'))).toEqual({ status: 'Unregistered' });
});

test('a loosely typed code registers the device, and only its status is revealed', async ({
  server,
  company,
}) => {
  await company.registerDevice('abOI-cdLl');
  expect(await readBody(getStatus(server, 'AB01CD11'))).toEqual({ status: 'Registered' });
});

test('a device that joins is Pending until it is approved', async ({ server, company }) => {
  const identity = createDeviceIdentity();
  expect((await joinCompany(server, await createJoinCode(company), identity)).body).toEqual({
    status: 'Pending',
  });
  const items = await listItems<Device>(company.http, '/api/v1/devices?status=Pending');
  await company.http.patch(`/api/v1/devices/${items[0]!.id}`, { status: 'Registered' });
  expect((await getStatus(server, identity.code)).body).toEqual({ status: 'Registered' });
});

test('a join code is valid for 7 days', async ({ server, company }) => {
  const joinCode = await createJoinCode(company);
  server.clock.advance(7 * DAY_MS - 1);
  expect((await joinCompany(server, joinCode)).status).toBe(200);
  server.clock.advance(1);
  expectApiError(await joinCompany(server, joinCode), 'InvalidJoinCode');
});

test('a new join code replaces the previous one', async ({ server, company }) => {
  const previousCode = await createJoinCode(company);
  await createJoinCode(company);
  expectApiError(await joinCompany(server, previousCode), 'InvalidJoinCode');
});

test('the status of a revoked device is a 403 that says Revoked', async ({ server, company }) => {
  const device = await company.createDevice();
  await company.revokeDevice(device);
  expect(await getStatus(server, device.code)).toMatchObject({
    status: 403,
    body: { status: 'Revoked' },
  });
});

test('neither registering nor joining undoes a revocation', async ({ server, company }) => {
  const device = await company.createDevice();
  await company.revokeDevice(device);
  expectApiError(
    await company.http.post('/api/v1/devices', { code: device.code }),
    'InvalidTransition',
  );
  expect((await joinCompany(server, await createJoinCode(company), device)).body).toEqual({
    status: 'Revoked',
  });
});

test("a company cannot register another company's device", async ({ company, otherCompany }) => {
  const { code } = await company.createDevice();
  expectApiError(await otherCompany.http.post('/api/v1/devices', { code }), 'Conflict');
});

test('many devices are approved in one request', async ({ server, company }) => {
  const devices = [await createPendingDevice(company), await createPendingDevice(company)];
  await company.http.post('/api/v1/devices/approve', { ids: devices.map(({ id }) => id) });
  for (const { code } of devices) {
    expect((await getStatus(server, code)).body).toEqual({ status: 'Registered' });
  }
});

test("an approval that names another company's device approves none", async ({
  server,
  company,
  otherCompany,
}) => {
  const device = await createPendingDevice(company);
  const ids = [device.id, (await createPendingDevice(otherCompany)).id];
  expectApiError(await company.http.post('/api/v1/devices/approve', { ids }), 'NotFound');
  expect((await getStatus(server, device.code)).body).toEqual({ status: 'Pending' });
});
