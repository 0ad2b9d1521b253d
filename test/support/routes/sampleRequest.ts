import type { Route } from '@crewstamp/backend/controllers/route';
import type { HttpClient, HttpReply } from '../httpClient';
import type { Seed } from './seedCompany';

export const JUNE = { from: '2026-06-01', to: '2026-06-30' };
/** The server ignores an empty value. The keys are present so that tests can mutate them. */
export const PAGE = { limit: 50, cursor: '', search: '' };

export interface SampleRequest {
  /** The path parameters, in the order of the route's path. */
  params?: unknown[];
  /** An array value repeats its key. */
  query?: object;
  body?: unknown;
}

/** Valid requests by `METHOD /path`. Equal seeds must give equal requests. */
export type SampleTable = Record<string, (seed: Seed) => SampleRequest>;

/** Leaves `%` unescaped, so that a value can hold an invalid percent-encoding. */
function encodeValue(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  // The conversion to UTF-8 replaces lone surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString()).replaceAll('%25', '%');
}

function encodeFields(fields: unknown): string {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) =>
      [value].flat().map((item) => `${encodeValue(key)}=${encodeValue(item)}`),
    )
    .join('&');
}

function encodeBody({ bodyFormat }: Route, body: unknown): Buffer | undefined {
  if (body === undefined || Buffer.isBuffer(body)) return body;
  return Buffer.from(bodyFormat === 'form' ? encodeFields(body) : JSON.stringify(body));
}

export function buildUrl(route: Route, { params = [], query }: SampleRequest): string {
  const pathValues = params.values();
  const path = route.path.replace(/:\w+/g, () => encodeValue(pathValues.next().value));
  return `${path}?${encodeFields(query)}`;
}

export function sendRequest(
  http: HttpClient,
  route: Route,
  request: SampleRequest,
): Promise<HttpReply> {
  const url = buildUrl(route, request);
  return route.method === 'get'
    ? http.get(url)
    : http[route.method](url, encodeBody(route, request.body));
}
