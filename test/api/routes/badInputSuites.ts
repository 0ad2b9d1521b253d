import fc from 'fast-check';
import { describe, expect, onTestFinished } from 'vitest';
import { getFuzzOptions } from '../../support/badValues';
import type { HttpReply } from '../../support/httpClient';
import { createId } from '../../support/steps/punches';
import { PROTECTED_SAMPLES, READ_SAMPLES, ROUTE_SAMPLES } from '../../support/routes/routeSamples';
import { sendRequest } from '../../support/routes/sampleRequest';
import {
  createMutationArbitrary,
  DATE_PATTERN,
  listFields,
  replaceField,
  type Field,
} from './mutations';
import { test } from './routeTest';

const RUNS_PER_FIELD = 2;
const STACK_FRAME_PATTERN = /\.[cm]?[jt]s:\d+:\d+/;
const FREE_TEXT_KEY_PATTERN =
  /^(name|displayName|customerName|title|address|supplier|notes?|reason|text|paymentNote)$/;

/** Completing the deletion request would sign the worker out. */
const WRITE_SAMPLES = PROTECTED_SAMPLES.filter(
  ({ name, route }) => route.body && name !== 'PATCH /api/v1/deletion-requests/:id',
);

function expectNoServerError({ status, bytes }: HttpReply, label: string): void {
  expect(status, label).toBeLessThan(500);
  expect(bytes.toString('latin1'), label).not.toMatch(STACK_FRAME_PATTERN);
}

function setYear(fields: Field[], year: string): Field[] {
  return fields
    .filter(({ value }) => typeof value === 'string' && DATE_PATTERN.test(value))
    .map(({ path, value }) => ({ path, value: String(value).replace(/^\d{4}/, year) }));
}

function setFreeText(fields: Field[], value: string): Field[] {
  return fields
    .filter(({ path }) => FREE_TEXT_KEY_PATTERN.test(path.at(-1)!))
    .map(({ path }) => ({ path, value }));
}

describe('a request with one bad field causes no server error', () => {
  test.for(ROUTE_SAMPLES)('$name', async (sample, { seeded }) => {
    const request = sample.buildRequest(seeded.seed);
    const fields = listFields(request);
    const { seed, numRuns } = getFuzzOptions(RUNS_PER_FIELD * fields.length);
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(fields), async (mutation) => {
        const http = seeded.callers[sample.permittedCallers[0]];
        const reply = await sendRequest(http, sample.route, replaceField(request, mutation));
        seeded.restoreState();
        expectNoServerError(reply, sample.name);
        expect({}).not.toHaveProperty('isPolluted');
      }),
      // Routes with equal fields get different values.
      { seed: seed + ROUTE_SAMPLES.indexOf(sample), numRuns, unbiased: true },
    );
  });
});

describe('every read still works after writes with', () => {
  test.for<[string, (fields: Field[]) => Field[]]>([
    [
      'control characters and a lone surrogate',
      (fields) => setFreeText(fields, 'a\0"\r\n/\ud800%😀'),
    ],
    ['dates in 1900', (fields) => setYear(fields, '1900')],
    ['dates in 2999', (fields) => setYear(fields, '2999')],
  ])('%s', async ([, listMutations], { seeded: { seed, callers, restoreState } }) => {
    onTestFinished(restoreState);
    for (const { name, route, permittedCallers, buildRequest } of WRITE_SAMPLES) {
      const request = buildRequest({ ...seed, unusedId: createId() });
      const mutatedRequest = listMutations(listFields(request)).reduce(replaceField, request);
      expectNoServerError(
        await sendRequest(callers[permittedCallers[0]], route, mutatedRequest),
        name,
      );
    }
    for (const { name, route, permittedCallers, buildRequest } of READ_SAMPLES) {
      const { status } = await sendRequest(callers[permittedCallers[0]], route, buildRequest(seed));
      // A period that the writes have closed has no payroll preview.
      expect.soft(status, name).toBeOneOf([200, 409]);
    }
  });
});
