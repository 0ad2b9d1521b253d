import type { Schema } from '@crewstamp/core';
import type { Request, Response } from 'express';
import type { AdministratorCaller, ApiKeyCaller, PhoneCaller } from '../services/callers';
import type { ServerContext } from '../services/context';

export const API_PREFIX = '/api/v1';

export interface CallerByAccess {
  public: null;
  /** A signed-in phone. */
  phone: PhoneCaller;
  /** A signed-in phone, or the hand-over token of one. */
  upload: PhoneCaller;
  /** An administrator or an API key. A read-only key is limited to GET. */
  office: AdministratorCaller | ApiKeyCaller;
  administrator: AdministratorCaller;
}
export type Access = keyof CallerByAccess;

export interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  context: ServerContext;
  caller: CallerByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: RouteAccess;
  /** The reply holds a code or URL that permits writing, so a read-only key is refused. */
  revealsSecret?: boolean;
  params?: Schema<Params>;
  query?: Schema<Query>;
  body?: Schema<Body>;
  /** Defaults to JSON. A binary body reaches the handler as a Buffer. */
  bodyFormat?: 'form' | { contentTypes: string[]; maxBytes: number };
  /** The handler's result is sent as JSON, stripped of any field that this schema does not list. */
  reply?: Schema<Reply>;
  /** The content type of a handler that writes the response itself. With neither, the reply is `{ ok: true }`. */
  produces?: string;
  /** Defaults to 200. */
  status?: number;
  /** Enables 304 replies, by a hash of the body or by a version that is cheaper to get than the body. */
  etag?:
    'body' | { getVersion(context: ServerContext, caller: CallerByAccess[RouteAccess]): string };
  handle(
    input: RouteInput<RouteAccess, Params, Query, Body>,
  ): NoInfer<Reply> | Promise<NoInfer<Reply>>;
}

/** Types `handle` from the route's access level and schemas. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Reply = void>(
  route: Route<RouteAccess, Params, Query, Body, Reply>,
): Route {
  return route;
}

export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown';
}
