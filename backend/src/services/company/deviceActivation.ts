import { deriveDeviceCode, type DeviceStatus, type JoinRequest } from '@crewstamp/core';
import {
  findDeviceByCode,
  findValidJoinCodeBy,
  saveDevice,
  type StoredDevice,
} from '../../data/company/devices';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { createId, hashSha256 } from '../identifiers';
import { consumeRateLimit, limitFailures } from '../rateLimits';

export function buildPendingDevice(
  context: ServerContext,
  companyId: string,
  code: string,
): StoredDevice {
  return {
    id: createId(),
    companyId,
    code,
    name: null,
    status: 'Pending',
    installIdHash: null,
    createdAt: getNow(context),
    registeredAt: null,
    lastSyncAt: null,
    lastUserId: null,
    lastUserName: null,
    canHandOver: false,
  };
}

export async function getDeviceStatus(
  { database, rateLimiters }: ServerContext,
  code: string,
  address: string,
): Promise<DeviceStatus> {
  const device = findDeviceByCode(database, code);
  if (device) await consumeRateLimit(rateLimiters.statusChecksPerDevice, `${address}:${code}`);
  else await consumeRateLimit(rateLimiters.unknownDeviceChecksPerAddress, address);
  return device?.status ?? 'Unregistered';
}

export function requireRegisteredDevice(context: ServerContext, code: string): StoredDevice {
  const device = findDeviceByCode(context.database, code);
  if (device?.status !== 'Registered') throw new ApiError('DeviceNotRegistered');
  return device;
}

/** Stores the first install id that yields the device's code, and refuses any other. Must be called inside a commit. */
export function bindInstallId(
  context: ServerContext,
  device: StoredDevice,
  installId: string,
): void {
  const installIdHash = hashSha256(installId);
  const isBoundToOther = device.installIdHash !== null && device.installIdHash !== installIdHash;
  if (deriveDeviceCode(installId) !== device.code || isBoundToOther)
    throw new ApiError('DeviceMismatch');
  saveDevice(context.database, { ...device, installIdHash });
}

/** Makes an unregistered device Pending. A known device keeps its company and status. */
export async function joinCompany(
  context: ServerContext,
  request: JoinRequest,
  address: string,
): Promise<DeviceStatus> {
  const { database } = context;
  const joinCode = await limitFailures(context.rateLimiters, address, () =>
    findValidJoinCodeBy(database, 'code', request.joinCode, getNow(context)),
  );
  if (!joinCode) throw new ApiError('InvalidJoinCode');
  await consumeRateLimit(context.rateLimiters.joinsPerJoinCode, request.joinCode);

  return database.commit(() => {
    const code = deriveDeviceCode(request.installId);
    const device = findDeviceByCode(database, code) ?? {
      ...buildPendingDevice(context, joinCode.companyId, code),
      name: request.name,
    };
    bindInstallId(context, device, request.installId);
    return device.status;
  });
}
