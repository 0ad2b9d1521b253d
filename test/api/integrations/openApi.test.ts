import { ROUTES } from '@crewstamp/backend/controllers/routeTable';
import { expect } from 'vitest';
import { readBody } from '../../support/httpClient';
import { test } from '../../support/serverTest';

type Operation = { parameters?: { in: string; name: string }[] };
type OpenApiDocument = { paths: Record<string, Record<string, Operation>> };

const PATH = '/api/v1/openapi.json';

test('the OpenAPI document has an operation for every route', async ({ server }) => {
  const { paths } = await readBody(server.http.get<OpenApiDocument>(PATH));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
});

test('every operation declares its path and query parameters', async ({ server }) => {
  const { paths } = await readBody(server.http.get<OpenApiDocument>(PATH));
  for (const { path, method, query } of ROUTES) {
    const parameters = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method]?.parameters ?? [];
    const pathNames = parameters
      .filter((parameter) => parameter.in === 'path')
      .map(({ name }) => `:${name}`);
    expect(pathNames, path).toEqual([...(path.match(/:\w+/g) ?? [])]);
    expect(parameters.length > pathNames.length, path).toBe(query !== undefined);
  }
});

test("a request body carries its schema's rules", async ({ server }) => {
  const { paths } = await readBody(server.http.get<OpenApiDocument>(PATH));
  const schema = { required: ['name'], properties: { name: { maxLength: 120 } } };
  expect(paths['/api/v1/clients']?.post).toMatchObject({
    requestBody: { content: { 'application/json': { schema } } },
  });
});
