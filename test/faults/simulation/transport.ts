import { request as sendRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { AxiosInstance } from 'axios';

interface Reply {
  status: number;
  headers: Record<string, string>;
  data: string;
}

/** A request that a phone has sent. Only the first call of `resolve` or `reject` has an effect. */
export interface InFlightRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: Buffer | undefined;
  /** Set when the server has answered, but the reply has not reached the phone. */
  delayedReply?: Reply;
  resolve(reply: Reply): void;
  reject(): void;
}

/** Makes `httpClient` pass each request to `onRequest` instead of sending it. */
export function captureRequests(
  httpClient: AxiosInstance,
  onRequest: (request: InFlightRequest) => void,
): void {
  httpClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      onRequest({
        url: httpClient.getUri(config),
        method: config.method!,
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data && Buffer.from(config.data),
        resolve: (reply) => resolve({ ...reply, statusText: '', config }),
        reject: () => reject(new Error('Network Error')),
      });
    });
}

/** Sends the request to the real server over loopback, unless it has been answered. */
export async function forwardRequest({
  url,
  method,
  headers,
  body,
  delayedReply,
}: InFlightRequest): Promise<Reply> {
  if (delayedReply) return delayedReply;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    sendRequest(url, { method, headers }, resolve).on('error', reject).end(body);
  });
  const status = response.statusCode!;
  const data = await text(response);
  if (status >= 500) throw new Error(`${method} ${url} returned status ${status}: ${data}`);
  return { status, headers: response.headers as Record<string, string>, data };
}
