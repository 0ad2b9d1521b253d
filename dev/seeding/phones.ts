import { saveDevice, saveDeviceSync } from '@crewstamp/backend/data/company/devices';
import { startSession } from '@crewstamp/backend/services/access/sessions';
import type { TokenSubject } from '@crewstamp/backend/services/access/tokens';
import { getNow, type ServerContext } from '@crewstamp/backend/services/context';
import { buildPendingDevice } from '@crewstamp/backend/services/company/deviceActivation';
import { deriveDeviceCode } from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';

/** Registers a device and signs `person` in on it. Must be called inside a commit. */
export function insertSignedInPhone(
  context: ServerContext,
  person: Person,
  { installId, name }: { installId: string; name: string },
): TokenSubject & { deviceId: string } {
  const now = getNow(context);
  const device = buildPendingDevice(context, person.companyId, deriveDeviceCode(installId));
  saveDevice(context.database, { ...device, name, status: 'Registered', registeredAt: now });
  saveDeviceSync(context.database, { deviceId: device.id, userId: person.id, at: now });
  return { ...startSession(context, person, device.id), deviceId: device.id };
}
