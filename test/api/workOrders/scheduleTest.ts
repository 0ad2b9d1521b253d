import type { TestPerson } from '../../support/company';
import { createScheduleClient, type ScheduleClient } from '../../support/steps/schedule';
import { test as serverTest } from '../../support/serverTest';

/** `colleague` sorts before `worker` by name. */
export const test = serverTest.extend<{ schedule: ScheduleClient; colleague: TestPerson }>({
  schedule: async ({ company, site, worker }, provide) =>
    provide(createScheduleClient(company, site, worker)),
  colleague: async ({ company }, provide) =>
    provide(await company.createPerson({ displayName: 'Jörg Brandt' })),
});
