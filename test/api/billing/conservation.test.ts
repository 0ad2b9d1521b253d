import { addToInstant, DAY_MS } from '@crewstamp/core';
import type { OfficeSite, Statement } from '@crewstamp/core/office';
import fc from 'fast-check';
import { expect } from 'vitest';
import { WORK_DATE } from '../../support/steps/billing';
import { expectApiError } from '../../support/serverTest';
import { test } from './billingTest';

const entryIndexArbitrary = fc.nat(3);
const siteIndexArbitrary = fc.constantFrom(0, 1);
const rateArbitrary = fc.integer({ min: 1, max: 20_000 });
const operationArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('Write'),
      entryIndex: entryIndexArbitrary,
      siteIndex: siteIndexArbitrary,
      minutes: fc.integer({ min: 1, max: 600 }),
    }),
  },
  fc.record({ type: fc.constant('Void'), entryIndex: entryIndexArbitrary }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('Bill'), siteIndex: siteIndexArbitrary }) },
);

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

test(
  'statements add up to exactly the approved minutes and their price',
  { timeout: 120_000 },
  async ({ billing, company }) => {
    async function createRatedSite(
      hourlyRateMinor: number,
    ): Promise<OfficeSite & { hourlyRateMinor: number }> {
      const { id: clientId } = await company.createClient({ hourlyRateMinor });
      return { ...(await company.createSite({ clientId })), hourlyRateMinor };
    }

    async function billClient({ clientId }: OfficeSite): Promise<Statement[]> {
      const reply = await company.http.post<Statement>('/api/v1/statements', { clientId });
      if (reply.status === 201) return [reply.body];
      expectApiError(reply, 'NothingToBill');
      return [];
    }

    const property = fc.asyncProperty(
      rateArbitrary,
      rateArbitrary,
      fc.array(operationArbitrary, { minLength: 10, maxLength: 24 }),
      async (firstRate, secondRate, operations) => {
        const sites = [
          await createRatedSite(firstRate),
          await createRatedSite(secondRate),
        ] as const;
        const { id: userId } = await company.createPerson();
        const entries = new Map<number, { id: string; siteId: string; minutes: number }>();
        const statements: Statement[] = [];

        for (const step of operations) {
          if (step.type === 'Bill') {
            statements.push(...(await billClient(sites[step.siteIndex])));
            continue;
          }
          const entry = entries.get(step.entryIndex);
          if (step.type === 'Void') {
            if (entry) await billing.voidTime(entry.id);
            entries.delete(step.entryIndex);
            continue;
          }
          const options = {
            userId,
            siteId: sites[step.siteIndex].id,
            startAt: addToInstant(WORK_DATE, step.entryIndex * DAY_MS),
          };
          if (entry) await billing.amendTime(entry.id, step.minutes, options);
          const id = entry?.id ?? (await billing.addTime(step.minutes, options));
          entries.set(step.entryIndex, { id, siteId: options.siteId, minutes: step.minutes });
        }

        for (const site of sites) {
          const lines = [...statements, ...(await billClient(site))]
            .filter(({ clientId }) => clientId === site.clientId)
            .flatMap(({ number, lines }) =>
              lines.map((line) => ({ ...line, originalNumber: line.correctedNumber ?? number })),
            );
          const approvedEntries = [...entries.values()].filter(({ siteId }) => siteId === site.id);
          expect(sumValues(lines.map((line) => line.minutes))).toBe(
            sumValues(approvedEntries.map((entry) => entry.minutes)),
          );

          // A line and its corrections together cost what their final minutes cost, rounded once.
          for (const { originalNumber } of lines) {
            const relatedLines = lines.filter((line) => line.originalNumber === originalNumber);
            const minutes = sumValues(relatedLines.map((line) => line.minutes));
            expect(sumValues(relatedLines.map((line) => line.amountMinor))).toBe(
              Math.round((minutes * site.hourlyRateMinor) / 60),
            );
          }
        }
      },
    );
    await fc.assert(property, { seed: 14, numRuns: 12 });
  },
);
