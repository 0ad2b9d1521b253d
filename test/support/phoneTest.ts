import { formatSiteCode } from '@crewstamp/core';
import type { Device, OfficeSite } from '@crewstamp/core/office';
import { selectAccessStage, type AccessStage } from '../../frontend/services/access/deviceStatus';
import { signIn } from '../../frontend/services/access/signIn';
import {
  createFieldServices,
  startFieldServices,
  type FieldServices,
} from '../../frontend/services/fieldServices';
import { selectActiveRecords } from '../../frontend/services/store/fieldState';
import type { UserRecords } from '../../frontend/services/store/records';
import { punchAtSite, type SitePunchRequest } from '../../frontend/services/time/punchActions';
import type { PunchOutcome } from '../../frontend/services/time/recordPunches';
import { recogniseSiteCode } from '../../frontend/services/time/siteCodes';
import type { TestCompany, TestPerson } from './company';
import { createMemoryPlatform, type MemoryPlatform } from './memoryPlatform';
import { test as serverTest } from './serverTest';
import type { Credentials } from './signIn';

/** The field app's real services on the memory platform. */
export interface TestPhone extends FieldServices {
  platform: MemoryPlatform;
}

interface PhoneFixtures {
  /** Starts the app and waits for its first sync. The default `platform` is a new install. */
  startPhone(platform?: MemoryPlatform): Promise<TestPhone>;
  /** Stops `phone`, and starts the app again on its storage, offline. */
  restartOffline(phone: TestPhone): Promise<TestPhone>;
  person: TestPerson;
  /** Registered, signed in as `person`, and synced with `site`. */
  phone: TestPhone & { device: Device };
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
  const code = await recogniseSiteCode(phone, [formatSiteCode(siteToken)]);
  if (!code) throw new Error(`siteToken "${siteToken}" was not recognised`);
  return punchAtSite(phone, { direction, proof: { ...code, method: 'QR' } });
}

export const test = serverTest.extend<PhoneFixtures>({
  startPhone: async ({ server }, provide) => {
    const stopFunctions: (() => void)[] = [];
    await provide(async (platform = createMemoryPlatform(server)) => {
      const phone = { ...createFieldServices(platform), platform };
      stopFunctions.push(startFieldServices(phone));
      await phone.sync.runNow();
      return phone;
    });
    for (const stopPhone of stopFunctions) stopPhone();
  },
  restartOffline: ({ server, startPhone }, provide) =>
    provide((phone) => {
      phone.sync.stop();
      const platform = createMemoryPlatform(server, phone.platform.storage);
      platform.network.goOffline();
      return startPhone(platform);
    }),
  person: async ({ company }, provide) => provide(await company.createPerson()),
  phone: async ({ company, site, person, startPhone }, provide) => {
    const phone = await startPhone();
    const device = await registerPhone(company, phone);
    phone.platform.locator.setPosition(site);
    await signInAs(phone, person);
    await provide({ ...phone, device });
  },
});
