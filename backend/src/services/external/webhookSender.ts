import type { Readable } from 'node:stream';
import { SECOND_MS } from '@crewstamp/core';
import type { WebhookDelivery } from '@crewstamp/core/office';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { Settings } from '../../settings';

const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

export interface WebhookRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

export type WebhookResult = Pick<WebhookDelivery, 'responseStatus' | 'failure'>;

export interface WebhookSender {
  /** Never rejects: a failure is part of the result. */
  sendWebhook(request: WebhookRequest): Promise<WebhookResult>;
}

function classifyStatus(status: number): WebhookResult['failure'] {
  if (status < 300) return null;
  return status < 400 ? 'Redirect' : 'ErrorStatus';
}

/** request-filtering-agent gives its errors neither a class nor a code. */
function classifyError(error: unknown): WebhookResult['failure'] {
  return /DNS lookup .* is not allowed/.test(String(error)) ? 'PrivateAddress' : 'Unreachable';
}

export function createHttpWebhookSender({ allowPrivateWebhooks }: Settings): WebhookSender {
  // The agents check the address of each connection, so a DNS record that changes cannot evade them.
  const agentOptions = { allowPrivateIPAddress: allowPrivateWebhooks };
  const httpClient = axios.create({
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would check only the proxy's address.
    proxy: false,
    maxRedirects: 0,
    responseType: 'stream',
    decompress: false,
    validateStatus: null,
    headers: { 'Content-Type': 'application/json', 'User-Agent': 'Crewstamp-Webhooks' },
  });

  return {
    async sendWebhook({ url, headers, body }) {
      const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
      try {
        const response = await httpClient.post<Readable>(url, Buffer.from(body), {
          headers,
          signal,
        });
        // Only the status counts. The body is never read, so its size does not matter.
        response.data.destroy();
        return { responseStatus: response.status, failure: classifyStatus(response.status) };
      } catch (error) {
        return { responseStatus: null, failure: signal.aborted ? 'Timeout' : classifyError(error) };
      }
    },
  };
}
