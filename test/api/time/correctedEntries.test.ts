import { listCorrectionsOfUser } from '@crewstamp/backend/data/time/corrections';
import { listEntriesByExtent } from '@crewstamp/backend/data/time/entries';
import { listPunchesInRange } from '@crewstamp/backend/data/time/punches';
import {
  addToInstant,
  compareEntries,
  deriveEntries,
  HOUR_MS,
  type DerivedEntry,
} from '@crewstamp/core';
import { createOperatorCaller } from '@crewstamp/backend/services/callers';
import { ApiError } from '@crewstamp/backend/services/errors';
import { approveTimeEntries } from '@crewstamp/backend/services/time/approval';
import {
  addTimeEntry,
  amendTimeEntry,
  voidTimeEntry,
} from '@crewstamp/backend/services/time/corrections';
import fc from 'fast-check';
import { expect } from 'vitest';
import { deliveryArbitrary } from '../../support/countedPunches';
import { test } from '../../support/serverTest';

const ALL_TIME = { from: '1900', to: '3000' };
const officeStepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('approve', 'amend', 'add', 'void'),
    entryIndex: fc.nat(20),
    offsetHours: fc.constantFrom(-30, -1, 0, 3),
  }),
  { maxLength: 16, size: 'max' },
);

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError) || error.code === 'NotFound') throw error;
}

test(
  'under any mix of late punches and office decisions, approved time ends equal to the entries',
  { timeout: 180_000 },
  async ({ server: { context }, company, worker, site }) => {
    const { database, rateLimiters } = context;
    const caller = createOperatorCaller(company.id);
    const otherSite = await company.createSite();
    const listEntries = () =>
      listEntriesByExtent(database, worker.id, ALL_TIME).sort(compareEntries);

    function createActions({ id, startAt }: DerivedEntry, offsetHours: number) {
      const time = {
        siteId: site.id,
        startAt: addToInstant(startAt, offsetHours * HOUR_MS),
        endAt: addToInstant(startAt, (offsetHours + 1) * HOUR_MS),
        reason: 'Test',
      };
      return {
        approve: () => approveTimeEntries(context, caller, [{ id }]),
        amend: () => amendTimeEntry(context, caller, id, time),
        add: () => addTimeEntry(context, caller, { ...time, userId: worker.id }),
        void: () => voidTimeEntry(context, caller, id, time),
      };
    }

    function expectFullDerivation(): void {
      const storedEntries = listEntries().map((entry) => ({
        ...entry,
        flags: entry.flags.filter((flag) => flag !== 'ChangedAfterApproval'),
      }));
      expect(storedEntries).toMatchObject(
        deriveEntries(
          listPunchesInRange(database, worker.id, ALL_TIME),
          listCorrectionsOfUser(database, worker.id, ALL_TIME.from),
        ),
      );
    }

    const property = fc.asyncProperty(
      deliveryArbitrary,
      officeStepsArbitrary,
      async ({ deliveredPunches }, steps) => {
        for (const [index, { siteId, ...punch }] of deliveredPunches.entries()) {
          await worker.sendPunches([
            { ...punch, siteToken: (siteId === 'A' ? site : otherSite).siteToken },
          ]);
          const step = steps[index];
          if (step) {
            const entries = listEntries();
            const actions = createActions(
              entries[step.entryIndex % entries.length]!,
              step.offsetHours,
            );
            await actions[step.action]().catch(ignoreRefusal);
          }
          expectFullDerivation();
        }

        for (const { id, errorCode } of await approveTimeEntries(context, caller, listEntries())) {
          if (errorCode) await voidTimeEntry(context, caller, id, { reason: 'Test' });
        }
        expect(
          database.getRows(
            'SELECT entry_id AS id, minutes FROM approved_time WHERE NOT withdrawn ORDER BY start_at, entry_id',
          ),
        ).toEqual(
          listEntries()
            .filter(({ status }) => status !== 'Voided')
            .map(({ id, minutes }) => ({ id, minutes })),
        );
      },
    );
    property.beforeEach(async () => {
      await rateLimiters.requestsPerDevice.delete(worker.device.id);
      await database.commit(() => {
        for (const table of ['approved_time', 'corrections', 'time_entries', 'punches'])
          database.run(`DELETE FROM ${table}`);
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  },
);
