import { idParamsSchema, type Schema } from '@crewstamp/core';
import {
  createPageSchema,
  upsertQuerySchema,
  type Page,
  type UpsertQuery,
} from '@crewstamp/core/office';
import type { OfficeCaller } from '../../services/callers';
import type { ServerContext } from '../../services/context';
import { API_PREFIX, defineRoute, type Route } from '../route';

type Service<Arguments extends unknown[], Result> = (
  context: ServerContext,
  caller: OfficeCaller,
  ...input: Arguments
) => Result | Promise<Result>;

interface Resource<Item, Query, NewItem, Change> {
  /** The path segment under `/api/v1`, in the plural. */
  path: string;
  /** The singular with its article, for the API documentation. */
  itemName: string;
  itemSchema: Schema<Item>;
  get: Service<[id: string], NoInfer<Item>>;
  list: { query: Schema<Query>; run: Service<[query: Query], Page<NoInfer<Item>>> };
  create?: {
    body: Schema<NewItem>;
    run: Service<[input: NewItem, query?: UpsertQuery], NoInfer<Item>>;
    acceptsCreateOnly?: boolean;
  };
  update?: { body: Schema<Change>; run: Service<[id: string, change: Change], NoInfer<Item>> };
}

/** Defines the standard routes of a back-office resource: list, get, create and update. */
export function defineResourceRoutes<Item, Query, NewItem, Change>(
  resource: Resource<Item, Query, NewItem, Change>,
): Route[] {
  const { itemName, itemSchema, get, list, create, update } = resource;
  const path = `${API_PREFIX}/${resource.path}`;

  return [
    defineRoute({
      method: 'get',
      path,
      summary: `List ${resource.path.replaceAll('-', ' ')}`,
      access: 'office',
      query: list.query,
      reply: createPageSchema(itemSchema),
      handle: ({ context, caller, query }) => list.run(context, caller, query),
    }),
    defineRoute({
      method: 'get',
      path: `${path}/:id`,
      summary: `Get ${itemName}`,
      access: 'office',
      params: idParamsSchema,
      reply: itemSchema,
      handle: ({ context, caller, params }) => get(context, caller, params.id),
    }),
    create &&
      defineRoute({
        method: 'post',
        path,
        summary: `Create ${itemName}`,
        access: 'office',
        query: create.acceptsCreateOnly ? upsertQuerySchema : undefined,
        body: create.body,
        reply: itemSchema,
        status: 201,
        handle: ({ context, caller, body, query }) => create.run(context, caller, body, query),
      }),
    update &&
      defineRoute({
        method: 'patch',
        path: `${path}/:id`,
        summary: `Change ${itemName}`,
        access: 'office',
        params: idParamsSchema,
        body: update.body,
        reply: itemSchema,
        handle: ({ context, caller, params, body }) => update.run(context, caller, params.id, body),
      }),
  ].filter((route) => route !== undefined);
}
