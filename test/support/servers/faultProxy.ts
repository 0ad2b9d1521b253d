import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { startLoopbackServer, type LoopbackServer } from './loopbackServers';

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms</h1>';

export type Fault =
  /** Forwards the request after `delayMs`. */
  | { type: 'Delay'; delayMs: number }
  /** Forwards the request once `until` resolves. */
  | { type: 'Hold'; until: Promise<unknown> }
  /** Answers with `status` and the JSON `body`, without forwarding. */
  | { type: 'Fail'; status: number; retryAfterSeconds?: number; body?: unknown }
  /** Resets the connection without forwarding. */
  | { type: 'Refuse' }
  /** Lets the server process the request, then resets the connection. */
  | { type: 'DropReply' }
  /** Answers 200 with an HTML page, without forwarding. */
  | { type: 'CaptivePortal' };

interface FaultRule {
  route: string;
  fault: Fault;
  remainingCount: number;
}

export interface FaultProxy extends LoopbackServer {
  /** Every request received so far, oldest first, in the form `POST /punches`. */
  requests: string[];
  /**
   * Applies `fault` to the next `count` requests (default: all) that start with `route`, such as
   * `POST /punches`. The route `*` matches every request. The earliest matching rule applies.
   */
  injectFault(route: string, fault: Fault, count?: number): void;
  clearFaults(): void;
  setUpstreamUrl(url: string): void;
}

function forwardRequest(upstreamUrl: string, request: IncomingMessage): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const { method, headers, url: path } = request;
    const upstreamRequest = sendRequest(
      upstreamUrl,
      { method, headers, path, agent: false },
      resolve,
    );
    request.on('error', (error) => upstreamRequest.destroy(error));
    request.pipe(upstreamRequest.on('error', reject).on('close', () => request.resume()));
  });
}

export async function answerRequest(
  upstreamUrl: string,
  fault: Fault | undefined,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<unknown> {
  switch (fault?.type) {
    case 'Refuse':
      return response.destroy();
    case 'CaptivePortal':
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end(CAPTIVE_PORTAL_PAGE);
    case 'Fail':
      if (fault.retryAfterSeconds) response.setHeader('Retry-After', fault.retryAfterSeconds);
      response.writeHead(fault.status, { 'Content-Type': 'application/json' });
      return response.end(JSON.stringify(fault.body ?? {}));
    case 'Delay':
      await sleep(fault.delayMs, undefined, { ref: false });
      break;
    case 'Hold':
      await fault.until;
  }
  const reply = await forwardRequest(upstreamUrl, request);
  if (fault?.type === 'DropReply') {
    reply.resume();
    return response.destroy();
  }
  const { 'keep-alive': keepAlive, ...headers } = reply.headers;
  return pipeline(reply, response.writeHead(reply.statusCode!, headers));
}

/** Starts a reverse proxy that forwards every request until a test injects a fault. */
export async function startFaultProxy(): Promise<FaultProxy> {
  const requests: string[] = [];
  let rules: FaultRule[] = [];
  let upstreamUrl = '';

  function takeFault(requestLine: string): Fault | undefined {
    rules = rules.filter(({ remainingCount }) => remainingCount > 0);
    const rule = rules.find(({ route }) => route === '*' || requestLine.startsWith(route));
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  const server = await startLoopbackServer((request, response) => {
    const requestLine = `${request.method} ${request.url!.split('?')[0]}`;
    requests.push(requestLine);
    answerRequest(upstreamUrl, takeFault(requestLine), request, response).catch(() =>
      response.destroy(),
    );
  });

  return {
    ...server,
    requests,
    injectFault(route, fault, count = Infinity) {
      rules.push({ route, fault, remainingCount: count });
    },
    clearFaults() {
      rules = [];
    },
    setUpstreamUrl(url) {
      upstreamUrl = url;
    },
  };
}
