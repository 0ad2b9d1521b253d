import type { Device, DeviceChange, DevicesQuery, NewDevice, Page } from '@crewstamp/core/office';
import { disableHandover } from '../../data/access/sessions';
import {
  findDevice,
  findDeviceByCode,
  saveDevice,
  selectDevicesPage,
  type StoredDevice,
} from '../../data/company/devices';
import { recordAuditEvent, type AuditedChange } from '../audit';
import type { OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { buildPendingDevice } from './deviceActivation';
import { ApiError, createFieldError, requireRecord } from '../errors';

function toAuditSubject(device: Device): AuditedChange['subject'] {
  return { type: 'Device', id: device.id, name: device.code };
}

export function getDevice(context: ServerContext, caller: OfficeCaller, id: string): StoredDevice {
  return requireRecord(findDevice(context.database, caller.companyId, id));
}

export function listDevices(
  context: ServerContext,
  caller: OfficeCaller,
  query: DevicesQuery,
): Page<Device> {
  return selectDevicesPage(context.database, caller.companyId, query);
}

/** Must be called inside a commit. */
function writeDevice(
  context: ServerContext,
  caller: OfficeCaller,
  before: StoredDevice,
  change: DeviceChange,
): Device {
  const after = { ...before, ...change };
  if (before.status === 'Revoked' && after.status !== 'Revoked') {
    throw new ApiError('InvalidTransition', {
      message: 'Revocation is final. Register the new code that the device shows after its wipe.',
    });
  }
  if (after.status === 'Registered') after.registeredAt ??= getNow(context);
  saveDevice(context.database, after);
  recordAuditEvent(context, caller, { subject: toAuditSubject(after), before, after });
  return after;
}

/** Registers a code. Entering the code of the company's own pending device approves it. */
export function registerDevice(
  context: ServerContext,
  caller: OfficeCaller,
  { code, name }: NewDevice,
): Promise<Device> {
  return context.database.commit(() => {
    const device =
      findDeviceByCode(context.database, code) ??
      buildPendingDevice(context, caller.companyId, code);
    if (device.companyId !== caller.companyId) throw createFieldError('code', 'AlreadyUsed');
    return writeDevice(context, caller, device, {
      status: 'Registered',
      name: name ?? device.name,
    });
  });
}

export function updateDevice(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  change: DeviceChange,
): Promise<Device> {
  return context.database.commit(() =>
    writeDevice(context, caller, getDevice(context, caller, id), change),
  );
}

/** Approves all of `ids`, or none when one of them is unknown or revoked. */
export function approveDevices(
  context: ServerContext,
  caller: OfficeCaller,
  ids: readonly string[],
): Promise<void> {
  return context.database.commit(() => {
    for (const id of ids) {
      writeDevice(context, caller, getDevice(context, caller, id), { status: 'Registered' });
    }
  });
}

export function stopHandover(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<Device> {
  return context.database.commit(() => {
    const device = getDevice(context, caller, id);
    disableHandover(context.database, id);
    recordAuditEvent(context, caller, {
      subject: toAuditSubject(device),
      action: 'HandoverStopped',
    });
    return { ...device, canHandOver: false };
  });
}
