import fc from 'fast-check';
import {
  badDateArbitrary,
  badNumberArbitrary,
  badTextArbitrary,
  badValueArbitrary,
} from '../../support/badValues';
import type { SampleRequest } from '../../support/routes/sampleRequest';

export const DATE_PATTERN = /^\d{4}-\d\d(-\d\d)?(?=T|$)/;

export interface Field {
  path: string[];
  value: unknown;
}

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
}

function listDescendants({ path, value }: Field): Field[] {
  if (!isContainer(value)) return [];
  return Object.entries(value)
    .map(([key, child]): Field => ({ path: [...path, key], value: child }))
    .flatMap((field) => [field, ...listDescendants(field)]);
}

/** Lists each path parameter, the query, the body, and every value nested in them. */
export function listFields(request: SampleRequest): Field[] {
  return listDescendants({ path: [], value: { query: {}, ...request } }).filter(
    ({ value }) => value !== request.params,
  );
}

function replaceValue(container: unknown, [key, ...path]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const children = container as Record<string, unknown>;
  const child = replaceValue(children[key], path, value);
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : { ...children, [key]: child };
}

export function replaceField(request: SampleRequest, { path, value }: Field): SampleRequest {
  return replaceValue(request, path, value) as SampleRequest;
}

/** Values of the type of `value`, which pass more of the validation than arbitrary ones. */
function createSimilarArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return badNumberArbitrary;
  if (Buffer.isBuffer(value))
    return fc.nat(value.length).map((length) => value.subarray(0, length));
  if (Array.isArray(value))
    return fc.constantFrom(2, 501).map((length) => Array(length).fill(value[0]));
  if (isContainer(value))
    return badTextArbitrary.map((key) => ({ ...value, [key]: { isPolluted: true } }));
  if (typeof value === 'string' && DATE_PATTERN.test(value))
    return badDateArbitrary.map((date) =>
      value.replace(DATE_PATTERN, (match) => date.slice(0, match.length)),
    );
  return badTextArbitrary;
}

export function createMutationArbitrary(fields: Field[]): fc.Arbitrary<Field> {
  return fc.constantFrom(...fields).chain(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { weight: 2, arbitrary: createSimilarArbitrary(value) },
        { weight: 1, arbitrary: badValueArbitrary },
      ),
    }),
  );
}
