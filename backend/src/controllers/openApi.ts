import { acknowledgementSchema, errorReplySchema, type Schema } from '@crewstamp/core';
import type {
  ZodOpenApiContentObject,
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import * as z from 'zod/mini';
import { API_PREFIX, defineRoute, type Access, type Route } from './route';

const SECURITY_SCHEMES = {
  apiKey: { type: 'http', scheme: 'bearer', description: 'An API key' },
  administratorToken: { type: 'http', scheme: 'bearer', description: 'From POST /api/v1/session' },
  phoneToken: { type: 'http', scheme: 'bearer', description: '`token` from POST /auth/token' },
  handoverToken: {
    type: 'http',
    scheme: 'bearer',
    description: '`handoverToken` from POST /auth/token',
  },
} as const;

const SCHEMES_BY_ACCESS: Record<Access, (keyof typeof SECURITY_SCHEMES)[]> = {
  public: [],
  phone: ['phoneToken'],
  upload: ['phoneToken', 'handoverToken'],
  office: ['apiKey', 'administratorToken'],
  administrator: ['administratorToken'],
};

function toObjectSchema(schema: Schema | undefined): z.ZodMiniObject | undefined {
  return schema instanceof z.ZodMiniObject ? schema : undefined;
}

function describeRequestBody({ body, bodyFormat }: Route): ZodOpenApiContentObject {
  if (!bodyFormat) return { 'application/json': { schema: body } };
  if (bodyFormat === 'form') return { 'application/x-www-form-urlencoded': { schema: body } };
  return Object.fromEntries(bodyFormat.contentTypes.map((contentType) => [contentType, {}]));
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const resource = new RegExp(`^${API_PREFIX}/([\\w-]+)`).exec(route.path)?.[1];
  return {
    summary: route.summary,
    tags: [resource ?? 'phones'],
    security: SCHEMES_BY_ACCESS[route.access].map((scheme) => ({ [scheme]: [] })),
    requestParams: {
      ...(route.params && { path: toObjectSchema(route.params) }),
      ...(route.query && { query: toObjectSchema(route.query) }),
    },
    requestBody: route.body && { required: true, content: describeRequestBody(route) },
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content: route.produces
          ? { [route.produces]: {} }
          : { 'application/json': { schema: route.reply ?? acknowledgementSchema } },
      },
      ...(route.etag && { 304: { description: 'The version in If-None-Match is current' } }),
      default: {
        description: 'An error',
        content: { 'application/json': { schema: errorReplySchema } },
      },
    },
  };
}

function describePaths(routes: readonly Route[]): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return paths;
}

async function generateOpenApiJson(): Promise<string> {
  // Imported on demand: the route table imports this module, and zod-openapi loads all of zod.
  const { ROUTES } = await import('./routeTable');
  const { createDocument } = await import('zod-openapi');
  return JSON.stringify(
    createDocument({
      openapi: '3.1.0',
      info: { title: 'Crewstamp API', version: '1' },
      paths: describePaths(ROUTES),
      components: { securitySchemes: SECURITY_SCHEMES, schemas: { Error: errorReplySchema } },
    }),
  );
}

let openApiJson: Promise<string> | undefined;

export const openApiRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/openapi.json`,
    summary: 'Get this OpenAPI document',
    access: 'public',
    produces: 'application/json',
    async handle({ response }) {
      openApiJson ??= generateOpenApiJson();
      response.type('json').send(await openApiJson);
    },
  }),
];
