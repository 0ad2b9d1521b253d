import { isDeepStrictEqual } from 'node:util';
import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { describe, expect } from 'vitest';
import {
  getRouteName,
  PROTECTED_SAMPLES,
  ROUTE_SAMPLES,
  type RouteSample,
} from '../../support/routes/routeSamples';
import type { SampleRequest } from '../../support/routes/sampleRequest';
import type { Seed } from '../../support/routes/seedCompany';
import { test } from './routeTest';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const AUTHENTICATED_CALLERS = [
  'worker',
  'handoverToken',
  'administrator',
  'readWriteKey',
  'readOnlyKey',
] as const;
const UNAUTHENTICATED_CALLERS = [
  ['anonymous', 'Unauthenticated'],
  ['deactivatedUser', 'Unauthenticated'],
  ['tileKey', 'Unauthenticated'],
  ['revokedDevice', 'DeviceRevoked'],
] as const;

const WORKER_SAMPLES = ROUTE_SAMPLES.filter(({ permittedCallers }) =>
  permittedCallers.includes('worker'),
);
/** Signing out changes no record of the company. */
const AUDITED_SAMPLES = ROUTE_SAMPLES.filter(
  ({ name, route, permittedCallers }) =>
    permittedCallers.includes('administrator') &&
    route.method !== 'get' &&
    name !== 'DELETE /api/v1/session',
);

function listIds(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(ID_PATTERN) ?? [];
}

function filterRowsByIds(rows: string[], ids: string[]): string[] {
  return rows.filter((row) => ids.some((id) => row.includes(id)));
}

/** The sample with each of its ids replaced by a foreign one, and with all of them replaced. */
function listForeignRequests(
  { buildRequest }: RouteSample,
  seed: Seed,
  foreignSeed: Seed,
): SampleRequest[] {
  const singleReplacements = Object.entries(foreignSeed.ids).map(([name, id]) => ({
    ...seed.ids,
    [name]: id,
  }));
  return [...singleReplacements, foreignSeed.ids].map((ids) => buildRequest({ ...seed, ids }));
}

function removeDuplicates(requests: SampleRequest[]): SampleRequest[] {
  return requests.filter(
    (request, index) => index === requests.findIndex((other) => isDeepStrictEqual(other, request)),
  );
}

/** A filter by one of the caller's own ids would hide a query that lacks the company's scope. */
function removeIdFilters(request: SampleRequest): SampleRequest {
  const fields = Object.entries(request.query ?? {}).filter(
    ([, value]) => listIds(value).length === 0,
  );
  return { ...request, query: Object.fromEntries(fields) };
}

test('every route has exactly one sample request in test/support/routes', () => {
  expect(ROUTE_SAMPLES.map(({ name }) => name).sort()).toEqual(ROUTES.map(getRouteName).sort());
});

describe('the sample succeeds for each permitted caller', () => {
  test.for(ROUTE_SAMPLES)('$name', async (sample, { seeded }) => {
    for (const caller of sample.permittedCallers) {
      const { status, bytes } = await seeded.runRequest(caller, sample);
      expect(status, `${caller}: ${bytes.subarray(0, 300)}`).toBeLessThan(400);
    }
  });
});

describe('every other caller is refused and changes nothing', () => {
  test.for(PROTECTED_SAMPLES)('$name', async (sample, { seeded }) => {
    const forbiddenCallers = AUTHENTICATED_CALLERS.filter(
      (caller) => !sample.permittedCallers.includes(caller),
    ).map((caller) => [caller, 'Forbidden'] as const);
    for (const [caller, code] of [...UNAUTHENTICATED_CALLERS, ...forbiddenCallers]) {
      const { body, changedRows } = await seeded.runRequest(caller, sample);
      expect({ body, changedRows }, caller).toEqual({
        body: { error: { code, message: expect.any(String) } },
        changedRows: [],
      });
    }
  });
});

describe("another company's records are not found, revealed, changed or referred to", () => {
  test.for(ROUTE_SAMPLES)('$name', async (sample, { seeded }) => {
    const { seed, foreignSeed, foreignRows } = seeded;
    const foreignIds = [...new Set(listIds(foreignRows))];
    const requests = [
      removeIdFilters(sample.buildRequest(seed)),
      ...listForeignRequests(sample, seed, foreignSeed),
    ];
    for (const request of removeDuplicates(requests)) {
      const { status, bytes, changedRows } = await seeded.runRequest(
        sample.permittedCallers[0],
        sample,
        request,
      );
      const requestJson = JSON.stringify(request);
      const unsentValues = [
        foreignSeed.company.name,
        foreignSeed.site.siteToken,
        ...foreignIds,
      ].filter((value) => !requestJson.includes(value));

      expect(
        unsentValues.filter((value) => bytes.includes(value)),
        requestJson,
      ).toEqual([]);
      expect(
        status < 400 ? filterRowsByIds(changedRows, foreignIds) : changedRows,
        requestJson,
      ).toEqual([]);
      if (listIds(request.params).some((id) => foreignIds.includes(id)))
        expect(status, requestJson).toBe(404);
    }
  });
});

describe("a new record cannot take the id of another company's record", () => {
  test.for(WORKER_SAMPLES.filter(({ route }) => route.body))(
    '$name',
    async (sample, { seeded }) => {
      const { seed, foreignSeed, foreignRows } = seeded;
      for (const name of [
        'entry',
        'rejectedPunch',
        'correctionRequest',
        'expense',
        'signOff',
      ] as const) {
        const request = sample.buildRequest({ ...seed, unusedId: foreignSeed.ids[name] });
        const { status, changedRows } = await seeded.runRequest('worker', sample, request);
        expect(status, name).toBeLessThan(500);
        expect(
          changedRows.filter((row) => foreignRows.includes(row)),
          name,
        ).toEqual([]);
      }
    },
  );
});

describe("a colleague neither finds nor changes a worker's records", () => {
  test.for(WORKER_SAMPLES)('$name', async (sample, { seeded }) => {
    const { ids } = seeded.seed;
    const privateIds = [
      ids.worker,
      ids.entry,
      ids.order,
      ids.expense,
      ids.incompleteExpense,
      ids.signOff,
      ids.correctionRequest,
      ids.deletionRequest,
    ];
    const request = sample.buildRequest(seeded.seed);
    const { status, bytes, changedRows } = await seeded.runRequest('colleague', sample);

    expect(privateIds.filter((id) => bytes.includes(id))).toEqual([]);
    expect(filterRowsByIds(changedRows, privateIds)).toEqual([]);
    if (listIds(request.params).some((id) => privateIds.includes(id))) expect(status).toBe(404);
  });
});

describe('a change by the office records an audit event', () => {
  test.for(AUDITED_SAMPLES)('$name', async (sample, { seeded }) => {
    const { changedRows } = await seeded.runRequest('administrator', sample);
    expect(changedRows).toContainEqual(expect.stringMatching(/^audit_events /));
  });
});
