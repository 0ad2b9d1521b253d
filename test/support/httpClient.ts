import type { AxiosInstance, AxiosStatic, CreateAxiosDefaults } from 'axios';
import { requireFromProject } from './project';

// Under jest-expo, 'axios' resolves to the React Native build, which has no http adapter.
const axios: AxiosStatic = requireFromProject('axios/dist/node/axios.cjs');

type Headers = Record<string, string>;

export interface HttpReply<Body = unknown> {
  status: number;
  /** The names are in lower case. */
  headers: Headers;
  /** Parsed when the reply is JSON, otherwise its text. */
  body: Body;
  bytes: Buffer;
}

/** `body` is sent as JSON, unless it is a Buffer. */
type SendRequest = <Body = unknown>(
  path: string,
  body?: unknown,
  headers?: Headers,
) => Promise<HttpReply<Body>>;

/** Follows no redirect, and resolves for every status. */
export interface HttpClient extends Record<'post' | 'put' | 'patch' | 'delete', SendRequest> {
  get<Body = unknown>(path: string, headers?: Headers): Promise<HttpReply<Body>>;
  postForm(path: string, fields: Record<string, string>): Promise<HttpReply<string>>;
}

export function createNodeAxios(config: CreateAxiosDefaults): AxiosInstance {
  return axios.create({ adapter: 'http', proxy: false, maxRedirects: 0, ...config });
}

export function createHttpClient(serverUrl: string, bearer?: string): HttpClient {
  const instance = createNodeAxios({
    baseURL: serverUrl,
    headers: bearer ? { Authorization: `Bearer ${bearer}` } : {},
    responseType: 'arraybuffer',
    validateStatus: null,
  });

  function createSender(method: string): SendRequest {
    return async (url, data, headers) => {
      const response = await instance.request<Buffer>({ method, url, data, headers });
      const text = response.data.toString();
      const isJson = String(response.headers['content-type']).startsWith('application/json');
      return {
        status: response.status,
        headers: { ...response.headers } as Headers,
        body: isJson ? JSON.parse(text) : text,
        bytes: response.data,
      };
    };
  }

  const get = createSender('get');
  const post = createSender('post');
  return {
    get: (path, headers) => get(path, undefined, headers),
    post,
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
    postForm: (path, fields) =>
      post(path, fields, { 'Content-Type': 'application/x-www-form-urlencoded' }),
  };
}

/** Resolves to the body of a 2xx reply, and rejects for any other status. */
export async function readBody<Body>(request: Promise<HttpReply<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Expected a 2xx status; got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Resolves to the items of the first page of the list at `path`. */
export async function listItems<Item>(http: HttpClient, path: string): Promise<Item[]> {
  return (await readBody(http.get<{ items: Item[] }>(path))).items;
}
