import { formatSiteCode } from '@crewstamp/core';
import type { Device, OfficeSite } from '@crewstamp/core/office';
import { selectAccessStage, type AccessStage } from '../../frontend/services/access/deviceStatus';
import { signIn } from '../../frontend/services/access/signIn';
import { type FieldServices } from '../../frontend/services/fieldServices';
import { selectActiveRecords } from '../../frontend/services/store/fieldState';
import type { UserRecords } from '../../frontend/services/store/records';
import { punchAtSite, type SitePunchRequest } from '../../frontend/services/time/punchActions';
import type { PunchOutcome } from '../../frontend/services/time/recordPunches';
import { recognizeSiteCode } from '../../frontend/services/time/siteCodes';
import type { TestCompany } from './company';
import { type MemoryPlatform } from './platform/memoryPlatform';
import type { Credentials } from './signIn';

/** The field app's real services on the memory platform. */
export interface TestPhone extends FieldServices {
  platform: MemoryPlatform;
}

export async function registerPhone(company: TestCompany, phone: TestPhone): Promise<Device> {
  const device = await company.registerDevice(phone.store.getState().deviceCode);
  await phone.sync.runNow();
  return device;
}

export async function signInAs(phone: TestPhone, credentials: Credentials): Promise<void> {
  phone.platform.signInBrowser.credentials = credentials;
  await signIn(phone, 'en');
  await phone.sync.runNow();
}

export function reconnectPhone(phone: TestPhone): Promise<void> {
  phone.platform.network.goOnline();
  return phone.sync.runNow();
}

export function getAccessStage(phone: TestPhone): AccessStage {
  return selectAccessStage(phone.store.getState());
}

export function getRecords(phone: TestPhone): UserRecords {
  return selectActiveRecords(phone.store.getState());
}

export async function scanSiteCode(
  phone: TestPhone,
  direction: SitePunchRequest['direction'],
  { siteToken }: OfficeSite,
): Promise<PunchOutcome> {
  const code = await recognizeSiteCode(phone, [formatSiteCode(siteToken)]);
  if (!code) throw new Error(`siteToken "${siteToken}" was not recognised`);
  return punchAtSite(phone, { direction, proof: { ...code, method: 'QR' } });
}
