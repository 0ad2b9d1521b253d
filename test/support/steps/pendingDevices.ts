import type { Device, JoinCode, Page } from '@crewstamp/core/office';
import type { TestCompany } from '../company';
import { readBody } from '../httpClient';
import { createDeviceIdentity } from '../signIn';

/** Lets a new device ask to join `company` with a join code. */
export async function createPendingDevice(
  { http }: TestCompany,
  name = 'Pixel 8',
): Promise<Device> {
  const { joinCode } = await readBody(http.post<JoinCode>('/api/v1/join-code'));
  const { installId, code } = createDeviceIdentity();
  await readBody(http.post('/device/join', { installId, joinCode, name }));
  const { items } = await readBody(http.get<Page<Device>>(`/api/v1/devices?search=${code}`));
  return items[0]!;
}
