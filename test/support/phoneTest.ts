import type { Device } from '@crewstamp/core/office';
import { createFieldServices, startFieldServices } from '../../frontend/services/fieldServices';
import type { TestPerson } from './company';
import { createMemoryPlatform, type MemoryPlatform } from './platform/memoryPlatform';
import { test as serverTest } from './serverTest';
import { registerPhone, signInAs, type TestPhone } from './testPhone';

export * from './testPhone';

interface PhoneFixtures {
  /** Starts the app and waits for its first sync. The default `platform` is a new install. */
  startPhone(platform?: MemoryPlatform): Promise<TestPhone>;
  /** Stops `phone`, and starts the app again on its storage, offline. */
  restartOffline(phone: TestPhone): Promise<TestPhone>;
  person: TestPerson;
  /** Registered, signed in as `person`, and synced with `site`. */
  phone: TestPhone & { device: Device };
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
