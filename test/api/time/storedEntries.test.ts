import { listEntriesByExtent } from '@crewstamp/backend/data/time/entries';
import { listPunchesInRange } from '@crewstamp/backend/data/time/punches';
import { compareEntries, deriveEntries } from '@crewstamp/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { deliveryArbitrary } from '../../support/countedPunches';
import { createCrewJob } from '../../support/steps/crews';
import { test } from '../../support/serverTest';

const ALL_TIME = { from: '1900', to: '3000' };
const batchPlanArbitrary = fc.array(
  fc.record({ size: fc.integer({ min: 1, max: 4 }), phoneIndex: fc.nat(1) }),
  { minLength: 1 },
);

test(
  'stored entries equal a derivation over all punches, for any batching, order and repetition',
  { timeout: 180_000 },
  async ({ server, company, worker, site }) => {
    const { database, rateLimiters } = server.context;
    const phones = [worker, await company.signInWorker(worker)];
    const otherSite = await company.createSite();
    const lead = await company.createWorker();
    // The window covers the generated punches with a wrong clock too.
    const job = await createCrewJob(company, site, lead, [worker], {
      startAt: '2025-01-01T00:00:00Z',
      endAt: '2028-01-01T00:00:00Z',
    });

    const property = fc.asyncProperty(
      deliveryArbitrary,
      batchPlanArbitrary,
      async ({ punches, deliveredPunches }, batchPlan) => {
        const queue = deliveredPunches.map(({ siteId, ...punch }) => ({
          ...punch,
          siteToken: (siteId === 'A' ? site : otherSite).siteToken,
        }));
        for (let batchIndex = 0; queue.length > 0; batchIndex += 1) {
          const { size, phoneIndex } = batchPlan[batchIndex % batchPlan.length]!;
          const batch = queue.splice(0, size);
          const crewPunches = batch
            .filter(({ leadName }) => leadName)
            .map((punch) => ({ ...punch, ...job.getPunchFields(worker) }));
          await phones[phoneIndex]!.sendPunches(batch.filter(({ leadName }) => !leadName));
          if (crewPunches.length > 0) await lead.sendPunches(crewPunches);
          expect(
            listEntriesByExtent(database, worker.id, ALL_TIME).sort(compareEntries),
          ).toMatchObject(deriveEntries(listPunchesInRange(database, worker.id, ALL_TIME)));
        }
        expect(listPunchesInRange(database, worker.id, ALL_TIME)).toHaveLength(punches.length);
      },
    );
    property.beforeEach(async () => {
      for (const { device } of [...phones, lead])
        await rateLimiters.requestsPerDevice.delete(device.id);
      await database.commit(() => {
        database.run('DELETE FROM time_entries');
        database.run('DELETE FROM punches');
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  },
);
