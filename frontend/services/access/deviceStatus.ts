import { deviceStatusReplySchema, type DeviceStatus, type JoinRequest } from '@crewstamp/core';
import { createApiClient } from '../api/client';
import { toRequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import type { FieldState } from '../store/fieldState';
import { getInstallId } from './installId';

export type AccessStage = 'Loading' | 'LoadFailed' | 'Activation' | 'SignIn' | 'SignedIn';

export function selectDeviceStatus({ device, deviceCode }: FieldState): DeviceStatus {
  return device.registration?.deviceCode === deviceCode
    ? device.registration.status
    : 'Unregistered';
}

/** Decides which group of screens the app shows. */
export function selectAccessStage(state: FieldState): AccessStage {
  if (state.loadStatus === 'Loading') return 'Loading';
  if (state.loadStatus === 'Failed') return 'LoadFailed';
  if (state.isStatusForbidden || selectDeviceStatus(state) !== 'Registered') return 'Activation';
  return state.signedInUserId === null ? 'SignIn' : 'SignedIn';
}

async function saveDeviceStatus(
  { store, recordStore }: FieldContext,
  deviceCode: string,
  status: DeviceStatus,
): Promise<void> {
  const state = store.getState();
  // A wipe can replace the code while a request is in flight.
  if (state.deviceCode !== deviceCode || selectDeviceStatus(state) === status) return;
  await recordStore.writeDeviceRecord('registration', { deviceCode, status });
}

/** Asks the server for the device's status. Any 403 locks the app; only `Revoked` leads to a wipe. */
export async function refreshDeviceStatus(context: FieldContext): Promise<void> {
  const { platform, store } = context;
  const { deviceCode } = store.getState();
  let isStatusForbidden = false;
  try {
    const response = await createApiClient(platform).sendRequest({
      url: '/device/status',
      params: { code: deviceCode },
    });
    const status = deviceStatusReplySchema.safeParse(response.data).data?.status;
    isStatusForbidden = response.status === 403 && status !== 'Revoked';
    if (!status) throw toRequestFailure(response, platform.clock.getTime());
    await saveDeviceStatus(context, deviceCode, status);
  } finally {
    store.setState({ isStatusForbidden });
  }
}

/** Rejects with a `RequestFailure`, whose code is `InvalidJoinCode` for a wrong or expired code. */
export async function joinCompany(
  context: FieldContext,
  request: Omit<JoinRequest, 'installId'>,
): Promise<void> {
  const { deviceCode } = context.store.getState();
  const data: JoinRequest = { ...request, installId: await getInstallId(context) };
  const { status } = await createApiClient(context.platform).requestJson(deviceStatusReplySchema, {
    method: 'POST',
    url: '/device/join',
    data,
  });
  await saveDeviceStatus(context, deviceCode, status);
}
