import { promisify } from 'node:util';
import { MAX_JSON_BYTES, type Acknowledgement } from '@crewstamp/core';
import compression from 'compression';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import type { ServerContext } from '../services/context';
import { parseInput } from '../services/errors';
import { hashSha256 } from '../services/identifiers';
import { authorizeRequest } from './authorize';
import { parseBody } from './parseBody';
import type { Route } from './route';

const MAX_FORM_BYTES = 10_000;
const ACKNOWLEDGEMENT: Acknowledgement = { ok: true };

function createBodyParser({ bodyFormat }: Route): ReturnType<typeof express.json> {
  // Each route has one format, so the Content-Type header is not consulted.
  const acceptsContentType = (): boolean => true;
  if (bodyFormat === 'form')
    return express.urlencoded({ type: acceptsContentType, limit: MAX_FORM_BYTES });
  if (bodyFormat) return express.raw({ type: acceptsContentType, limit: bodyFormat.maxBytes });
  return express.json({ type: acceptsContentType, limit: MAX_JSON_BYTES });
}

/** Sets the ETag, and ends the response with 304 when the caller has that version. */
function replyIfUnmodified(request: Request, response: Response, version: string): boolean {
  const etag = `W/"${version}"`;
  response.setHeader('ETag', etag);
  // Not `request.fresh`: fetch adds "Cache-Control: no-cache" to conditional requests, which defeats it.
  if (request.headers['if-none-match'] !== etag) return false;
  response.status(304).end();
  return true;
}

function createHandler(context: ServerContext, route: Route): RequestHandler {
  const readBody = promisify(createBodyParser(route));

  return async (request, response) => {
    response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
    // Before the body is read, so that an unauthenticated upload is not buffered.
    const caller = await authorizeRequest(context, route, request);
    if (
      typeof route.etag === 'object' &&
      replyIfUnmodified(request, response, route.etag.getVersion(context, caller))
    )
      return;
    if (route.body) await readBody(request, response);

    const result = await route.handle({
      context,
      caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, getNonEmptyParameters(request)),
      body: route.body && parseBody(route.body, request.body ?? {}),
      request,
      response,
    });
    if (route.produces) return;

    const json = JSON.stringify(route.reply ? route.reply.parse(result) : ACKNOWLEDGEMENT);
    if (route.etag === 'body' && replyIfUnmodified(request, response, hashSha256(json))) return;
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
  };
}

/** `?since=` means the same as no `since`. */
function getNonEmptyParameters(request: Request): object {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

export function mountRoutes(app: Express, context: ServerContext, routes: readonly Route[]): void {
  const compressResponse = compression();
  for (const route of routes) {
    const middleware = route.method === 'get' ? [compressResponse] : [];
    app[route.method](route.path, ...middleware, createHandler(context, route));
  }
}
