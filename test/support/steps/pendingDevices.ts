import type { Device, JoinCode } from '@crewstamp/core/office';
import type { TestCompany } from '../company';
import { listItems, readBody } from '../httpClient';
import { createDeviceIdentity } from '../signIn';

export async function createJoinCode({ http }: Pick<TestCompany, 'http'>): Promise<string> {
  return (await readBody(http.post<JoinCode>('/api/v1/join-code'))).joinCode;
}

/** Lets a new device ask to join `company` with a join code. */
export async function createPendingDevice(
  { http }: TestCompany,
  name = 'Pixel 8',
): Promise<Device> {
  const joinCode = await createJoinCode({ http });
  const { installId, code } = createDeviceIdentity();
  await readBody(http.post('/device/join', { installId, joinCode, name }));
  const items = await listItems<Device>(http, `/api/v1/devices?search=${code}`);
  return items[0]!;
}
