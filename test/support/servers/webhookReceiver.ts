import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { startLoopbackServer, type LoopbackServer } from './loopbackServers';

export interface WebhookReceiver extends LoopbackServer {
  requests: { headers: Record<string, string>; body: string }[];
  /** Answers 200 until a test replaces it. */
  sendResponse(response: ServerResponse): void;
}

export async function startWebhookReceiver(): Promise<WebhookReceiver> {
  const server = await startLoopbackServer(async (request, response) => {
    receiver.requests.push({
      headers: request.headers as Record<string, string>,
      body: await text(request),
    });
    receiver.sendResponse(response);
  });
  const receiver: WebhookReceiver = {
    ...server,
    requests: [],
    sendResponse: (response) => response.end(),
  };
  return receiver;
}
